import { DEFAULT_SPLIT_PRESET } from '@/data/splitPresets';
import { calculateMuscleStates } from '@/domain/muscles/muscleStates';
import { buildReadinessDays } from '@/domain/readiness/readinessDays';
import { getBand } from '@/domain/readiness/score';
import { findLimitingMuscle, resolvePlan } from '@/domain/training/plan';
import { buildSession } from '@/domain/training/sessionBuilder';
import { sumDailyLoads } from '@/domain/training/workload';
import { NEUTRAL_CHECK_IN, type CheckInInput } from '@/models/checkIn';
import type { DailySignals } from '@/models/health';
import { MUSCLES, type Muscle } from '@/models/muscle';
import type { ReadinessDay } from '@/models/readiness';
import type { SessionInput } from '@/models/session';
import type { SleepSchedule } from '@/models/settings';
import type { TodaySnapshot } from '@/models/today';
import { addDays, getTrailingRange, toLocalDate } from '@/utils/time';
import { buildSessionInput, parseLocalTime, TODAY } from '@dev/testing/builders';

export const SCHEDULE: SleepSchedule = { wakeTime: '07:00', sleepTime: '23:00' };

/** Push, Pull and Legs, each with its name as id. */
const SPLIT_DAYS = DEFAULT_SPLIT_PRESET.days.map((day) => ({ ...day, id: day.name }));

export interface SnapshotOptions {
  date?: string;
  time?: string;
  /** Replace the calculated scores; the last is today's. */
  scores?: number[];
  /** Replace the calculated recovery percentages. */
  recovery?: Partial<Record<Muscle, number>>;
  checkIn?: Partial<CheckInInput>;
  sessions?: Partial<SessionInput>[];
  signals?: DailySignals[];
}

/** Returns a session's start field, `daysAgo` before `TODAY`. */
export function getStart(daysAgo: number, time = '17:30'): { start: number } {
  return { start: parseLocalTime(`${addDays(TODAY, -daysAgo)}T${time}`) };
}

export function setAllMuscles(recoveryPct: number): Partial<Record<Muscle, number>> {
  return Object.fromEntries(MUSCLES.map((muscle) => [muscle, recoveryPct]));
}

function replaceScore(day: ReadinessDay, score: number | undefined): ReadinessDay {
  if (score === undefined) return day;
  const components = { hrv: 0, rhr: 0, sleep: 0, load: 0, modifiers: 0 };
  const readiness = { components, activeModifiers: [], isPartial: true, ...day.readiness };
  return {
    ...day,
    readiness: { ...readiness, score, scoreBeforeModifiers: score, band: getBand(score) },
  };
}

/** By default 08:00 on `TODAY`, with no data and Push planned. */
export function buildSnapshot(options: SnapshotOptions = {}): TodaySnapshot {
  const now = parseLocalTime(`${options.date ?? TODAY}T${options.time ?? '08:00'}`);
  const today = toLocalDate(now);
  const sessions = (options.sessions ?? [])
    .map((fields, index) =>
      buildSession(buildSessionInput(fields), {
        id: `session-${index}`,
        origin: 'form',
        now,
        birthYear: null,
      }),
    )
    .sort((left, right) => left.start - right.start);
  const checkIns = options.checkIn
    ? [{ ...NEUTRAL_CHECK_IN, ...options.checkIn, date: today, createdAt: now }]
    : [];
  const history = { signals: options.signals ?? [], checkIns, dailyLoads: sumDailyLoads(sessions) };
  const days = buildReadinessDays(history, getTrailingRange(today, 3), today).map((day, index) =>
    replaceScore(day, options.scores?.at(index - 3)),
  );

  const muscles = calculateMuscleStates(sessions, now);
  for (const [muscle, recoveryPct] of Object.entries(options.recovery ?? {})) {
    Object.assign(muscles[muscle as Muscle], { recoveryPct, fatigue: 100 - recoveryPct });
  }
  const splitDays = SPLIT_DAYS.map((day) => ({
    ...day,
    lastAssignedAt:
      sessions.filter(({ splitDayId }) => splitDayId === day.id).at(-1)?.start ?? null,
  }));
  const plan = resolvePlan(
    splitDays,
    undefined,
    sessions.filter(({ localDate }) => localDate === today),
  );
  const limitingMuscle = findLimitingMuscle(plan.day, muscles);
  return {
    now,
    day: days[2]!,
    previousDays: days.slice(0, 2),
    sessions,
    muscles,
    splitDays,
    plan,
    limitingMuscle,
  };
}
