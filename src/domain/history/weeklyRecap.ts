import type { WeeklyRecap } from '@/models/history';
import type { ReadinessDay } from '@/models/readiness';
import type { SessionOverview } from '@/models/session';
import type { DateRange, LocalDate } from '@/models/time';
import { calculateMean, roundNumber, sumValues } from '@/utils/math';
import { addDays, listDates, WEEK_DAYS } from '@/utils/time';

interface RecapInputs extends Pick<WeeklyRecap, 'week' | 'today' | 'firstSessionDate'> {
  /** The sessions of `week` and of the week before it. */
  sessions: readonly SessionOverview[];
  /** The dates of `week` up to today. */
  readinessDays: readonly ReadinessDay[];
}

export function shiftWeek({ from, to }: DateRange, weekCount: number): DateRange {
  return { from: addDays(from, weekCount * WEEK_DAYS), to: addDays(to, weekCount * WEEK_DAYS) };
}

function filterSessions(
  sessions: readonly SessionOverview[],
  { from, to }: DateRange,
): SessionOverview[] {
  return sessions.filter(({ localDate }) => localDate >= from && localDate <= to);
}

function sumLoad(sessions: readonly SessionOverview[], range: DateRange): number {
  return sumValues(filterSessions(sessions, range).map((session) => session.load));
}

function calculateMeanOrNull(values: readonly number[]): number | null {
  return values.length > 0 ? calculateMean(values) : null;
}

/** Today counts once it has a session, so that training still to come does not read as a drop. */
function getLastElapsedDate({ week, today, sessions }: RecapInputs): LocalDate {
  if (week.to < today) return week.to;
  return sessions.some((session) => session.localDate === today) ? today : addDays(today, -1);
}

function calculateLoadChangePct(inputs: RecapInputs): number | null {
  const elapsedRange = { from: inputs.week.from, to: getLastElapsedDate(inputs) };
  const previousLoad = sumLoad(inputs.sessions, shiftWeek(elapsedRange, -1));
  if (previousLoad === 0) return null;
  return roundNumber((sumLoad(inputs.sessions, elapsedRange) / previousLoad - 1) * 100);
}

export function buildWeeklyRecap(inputs: RecapInputs): WeeklyRecap {
  const { week, today, firstSessionDate, readinessDays } = inputs;
  const sessions = filterSessions(inputs.sessions, week);
  return {
    week,
    today,
    firstSessionDate,
    dailyLoads: listDates(week).map((date) => ({
      date,
      load: sumLoad(sessions, { from: date, to: date }),
    })),
    sessionCount: sessions.length,
    totalLoad: sumLoad(sessions, week),
    averageRpe: calculateMeanOrNull(sessions.flatMap((session) => session.rpe ?? [])),
    averageReadiness: calculateMeanOrNull(
      readinessDays.flatMap((day) => day.readiness?.score ?? []),
    ),
    loadChangePct: calculateLoadChangePct(inputs),
  };
}
