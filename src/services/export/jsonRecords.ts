import type { CheckIn } from '@/models/checkIn';
import type { ReadinessDay } from '@/models/readiness';
import type { Interval } from '@/models/time';

import type { ExportedSession } from './exportedSessions';

// Each record lists its fields, so that a column added later stays private until it is named here.

export function toIsoTime(instant: number): string {
  return new Date(instant).toISOString();
}

/** These loads are a biometric multiplied by known factors, so they would disclose it. */
function isBiometricLoad({ loadMethod }: ExportedSession): boolean {
  return loadMethod === 'heartRate' || loadMethod === 'energy';
}

export function toSessionRecord(session: ExportedSession, includesBiometrics: boolean): object {
  return {
    id: session.id,
    name: session.name,
    activityType: session.activityType,
    sport: session.sport,
    splitDay: session.splitDayName,
    start: toIsoTime(session.start),
    localDate: session.localDate,
    utcOffsetMin: session.utcOffsetMin,
    durationMin: session.durationMin,
    rpe: session.rpe,
    feel: session.feel,
    load: !includesBiometrics && isBiometricLoad(session) ? null : session.load,
    loadMethod: session.loadMethod,
    ...(includesBiometrics && { avgHr: session.avgHr, energyKcal: session.energyKcal }),
    muscles: session.muscles,
    patterns: session.patterns,
    equipment: session.equipment,
    notes: session.notes,
    topSets: session.topSets.map(({ exercise, weightKg, reps, setCount, e1rm, isPR }) => ({
      exercise,
      weightKg,
      reps,
      setCount,
      e1rm,
      isPR,
    })),
  };
}

export function toCheckInRecord(checkIn: CheckIn, includesBiometrics: boolean): object {
  return {
    date: checkIn.date,
    feel: checkIn.feel,
    soreness: checkIn.soreness,
    stress: checkIn.stress,
    isSick: checkIn.isSick,
    flaggedMuscles: checkIn.flaggedMuscles,
    ...(includesBiometrics && { sleepMin: checkIn.sleepMin }),
  };
}

export function toDayRecord({ date, hrv, rhr, sleep, load, readiness }: ReadinessDay): object {
  return {
    date,
    hrvMs: hrv.value,
    rhrBpm: rhr.value,
    sleepMin: sleep.value,
    loadAcute: load.acute,
    loadChronic: load.chronic,
    acwr: load.acwr,
    score: readiness?.score,
    band: readiness?.band,
    components: readiness?.components,
  };
}

/** For samples and health workouts, which are biometric as a whole. */
export function toIntervalRecord(row: Interval): object {
  return { ...row, start: toIsoTime(row.start), end: toIsoTime(row.end) };
}
