import { isTodaySession } from '@/domain/training/plan';
import type { SessionOverview } from '@/models/session';
import type { SleepSchedule } from '@/models/settings';
import type { LocalDate } from '@/models/time';
import type { TodaySnapshot } from '@/models/today';
import { addDays, HOUR_MS, parseTimeOfDay, toInstant, toLocalDate } from '@/utils/time';

/** Training that starts less than this long before bedtime counts as late (estimate). */
export const LATE_WINDOW_MS = 3 * HOUR_MS;

/** `pastBedtime` and `beforeWake` are the two halves of the usual sleep window. */
type DayPhase = 'daytime' | 'late' | 'pastBedtime' | 'beforeWake';

/** The span from the latest usual wake time to the bedtime that follows it. */
export interface WakingDay {
  wakeAt: number;
  bedAt: number;
  /** Halfway between `bedAt` and `nextWakeAt`. */
  midSleepAt: number;
  nextWakeAt: number;
  phase: DayPhase;
}

/** Resolves wall-clock times per date, so a daylight-saving change moves neither of them. */
export function getWakingDay(now: number, schedule: SleepSchedule): WakingDay {
  const wakeMinute = parseTimeOfDay(schedule.wakeTime);
  const bedMinute = parseTimeOfDay(schedule.sleepTime);
  const today = toLocalDate(now);
  const wakeDate: LocalDate = toInstant(today, wakeMinute) <= now ? today : addDays(today, -1);
  const nextDate = addDays(wakeDate, 1);
  const bedAt = toInstant(bedMinute > wakeMinute ? wakeDate : nextDate, bedMinute);
  const nextWakeAt = toInstant(nextDate, wakeMinute);
  const midSleepAt = (bedAt + nextWakeAt) / 2;
  return {
    wakeAt: toInstant(wakeDate, wakeMinute),
    bedAt,
    midSleepAt,
    nextWakeAt,
    phase: getDayPhase(now, bedAt, midSleepAt),
  };
}

function getDayPhase(now: number, bedAt: number, midSleepAt: number): DayPhase {
  if (now < bedAt) return bedAt - now < LATE_WINDOW_MS ? 'late' : 'daytime';
  return now < midSleepAt ? 'pastBedtime' : 'beforeWake';
}

export function isNearBedtime({ phase }: WakingDay): boolean {
  return phase === 'late' || phase === 'pastBedtime';
}

export function isAwakePhase({ phase }: WakingDay): boolean {
  return phase === 'daytime' || phase === 'late';
}

/** Returns today's sessions and, between midnight and mid-sleep, those since the last wake time. */
export function listCurrentSessions(
  { sessions, day }: TodaySnapshot,
  wakingDay: WakingDay,
): SessionOverview[] {
  const earliestStart = wakingDay.phase === 'beforeWake' ? Infinity : wakingDay.wakeAt;
  return sessions.filter(
    (session) => isTodaySession(session, day.date) || session.start >= earliestStart,
  );
}
