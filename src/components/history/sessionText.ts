import {
  ESTIMATED_RPE,
  getSessionInterval,
  KCAL_PER_LOAD_UNIT,
} from '@/domain/training/sessionLoad';
import type { Session } from '@/models/session';
import { formatDate, formatNumber, formatTime } from '@/utils/format';
import { getUtcOffsetMin, toTimeOfDay } from '@/utils/time';

/** Returns, for example, "UTC+9" or "UTC−3:30". */
function formatUtcOffset(utcOffsetMin: number): string {
  if (utcOffsetMin === 0) return 'UTC';
  const magnitude = toTimeOfDay(Math.abs(utcOffsetMin)).replace(/^0|:00$/g, '');
  return `UTC${utcOffsetMin > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns the wall-clock times where the session took place, naming a zone that is not the phone's. */
export function describeSessionTime(session: Session): string {
  const { start, utcOffsetMin } = session;
  const startTime = formatTime(start, utcOffsetMin);
  const zone = utcOffsetMin === getUtcOffsetMin(start) ? '' : ` (${formatUtcOffset(utcOffsetMin)})`;
  if (session.isStartEstimated) return `Start estimated as ${startTime}${zone}`;
  if (session.isDurationEstimated) return `Started at ${startTime}${zone}`;
  return `${startTime} – ${formatTime(getSessionInterval(session).end, utcOffsetMin)}${zone}`;
}

export function describeSessionDate({ localDate }: Session): string {
  return `${formatDate(localDate, 'weekday')}, ${formatDate(localDate, 'withYear')}`;
}

/** Says how the session's load was calculated. */
export function describeLoadMethod(session: Session): string {
  const { activityType, durationMin, rpe, avgHr, energyKcal } = session;
  switch (session.loadMethod) {
    case 'rpe':
      return `${durationMin} min × RPE ${rpe}`;
    case 'estimatedRpe':
      return `${durationMin} min × estimated RPE ${ESTIMATED_RPE[activityType]}`;
    case 'heartRate':
      return `From heart rate: ${durationMin} min at ${avgHr} bpm`;
    case 'energy':
      return `From energy: ${formatNumber(energyKcal ?? 0)} kcal ÷ ${KCAL_PER_LOAD_UNIT}`;
  }
}

export function describeOrigin({ origin, healthWorkoutId, isUserEdited }: Session): string {
  const source = {
    form: 'Logged in Tonus',
    health: 'From your health data',
    import: 'Imported from a file',
  }[origin];
  const editNote = origin !== 'form' && isUserEdited ? ', edited by you' : '';
  const workoutNote =
    origin !== 'health' && healthWorkoutId !== null ? ', with a health workout attached' : '';
  return source + editNote + workoutNote;
}
