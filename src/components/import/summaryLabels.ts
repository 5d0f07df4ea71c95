import { MINUTES_PER_SET } from '@/domain/import/sessionNormalizer';
import { ESTIMATED_START_MINUTE_OF_DAY } from '@/domain/import/sessionStarts';
import type { Adjustment, SkipReason } from '@/models/import';
import { SESSION_LIMITS } from '@/models/session';
import type { DateRange } from '@/models/time';
import { formatDate, formatMinuteOfDay, formatNumber } from '@/utils/format';

/** These lose a real set, which the user may want to correct in the file first. */
export const WARNING_REASONS: readonly SkipReason[] = ['unreadable', 'future', 'tooHeavy'];

export interface CountLabel {
  title: string;
  subtitle: string;
}

export function getSkipLabels(unreadableRowMessage: string | null): Record<SkipReason, CountLabel> {
  return {
    unreadable: { title: 'Unreadable rows', subtitle: unreadableRowMessage ?? '' },
    future: {
      title: 'Dated in the future',
      subtitle: 'Check the dates in the file and on this phone',
    },
    tooHeavy: {
      title: `Over ${formatNumber(SESSION_LIMITS.weight.max)} kg`,
      subtitle: 'A typo would stand as your record',
    },
    tooManyReps: {
      title: `Over ${SESSION_LIMITS.reps.max} reps`,
      subtitle: 'Their muscles still count',
    },
    warmUp: { title: 'Warm-ups', subtitle: 'Only working sets count' },
    timed: { title: 'Timed and distance sets', subtitle: 'Their muscles still count' },
    noReps: { title: 'Sets without reps', subtitle: 'Their muscles still count' },
    notStarted: { title: 'Sets not started', subtitle: 'Planned, but never done' },
    rest: { title: 'Rest timers', subtitle: 'These aren’t sets' },
    note: { title: 'Note rows', subtitle: 'Kept in the session’s notes' },
  };
}

export function getAdjustmentLabels(): Record<Adjustment, CountLabel> {
  return {
    estimatedStart: {
      title: 'Sessions without a start time',
      subtitle: `Placed at ${formatMinuteOfDay(ESTIMATED_START_MINUTE_OF_DAY)}`,
    },
    estimatedDuration: {
      title: 'Sessions without a duration',
      subtitle: `Missing or unlikely, so estimated at ${MINUTES_PER_SET} min a set`,
    },
    estimatedRpe: {
      title: 'Sessions without RPE',
      subtitle: 'Their load assumes a typical effort',
    },
    negativeWeight: { title: 'Sets with a negative weight', subtitle: 'Saved as bodyweight sets' },
    partialReps: { title: 'Sets with a partial rep', subtitle: 'Rounded down to full reps' },
    shortenedText: {
      title: 'Sessions with very long text',
      subtitle: 'A name or the notes are shortened',
    },
  };
}

export function formatImportRange({ from, to }: DateRange): string {
  const start = formatDate(from, 'withYear');
  return from === to ? start : `${start} – ${formatDate(to, 'withYear')}`;
}
