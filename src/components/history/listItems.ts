import { METRIC_LABELS } from '@/components/records/recordText';
import type { SessionListItem } from '@/models/history';
import { RECORD_METRICS, type ExerciseBest } from '@/models/records';
import type { LocalDate } from '@/models/time';
import { groupByKey } from '@/utils/collections';
import { getWeekRange } from '@/utils/time';

import { findWeekName, formatWeekDates } from './weekText';

type RowContent =
  | { type: 'session'; key: string; session: SessionListItem }
  | { type: 'best'; key: string; best: ExerciseBest };

/** A virtualised list is flat, so each row carries its position within its section's card. */
export type ListItem =
  | { type: 'heading'; key: string; title: string }
  | (RowContent & { isFirst: boolean; isLast: boolean });

function buildSection(title: string, rows: readonly RowContent[]): ListItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', key: title, title },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/** Groups `sessions` by week. */
export function buildSessionItems(
  sessions: readonly SessionListItem[],
  today: LocalDate,
): ListItem[] {
  const sessionsByMonday = groupByKey(sessions, ({ localDate }) => getWeekRange(localDate).from);
  return [...sessionsByMonday].flatMap(([monday, weekSessions]) => {
    const week = getWeekRange(monday);
    return buildSection(
      findWeekName(week, today) ?? formatWeekDates(week, today),
      weekSessions.map((session) => ({ type: 'session', key: session.id, session })),
    );
  });
}

/** Groups `bests` by metric. */
export function buildRecordItems(bests: readonly ExerciseBest[]): ListItem[] {
  return RECORD_METRICS.flatMap((metric) =>
    buildSection(
      METRIC_LABELS[metric],
      bests
        .filter((best) => best.metric === metric)
        .map((best) => ({ type: 'best', key: `${metric}-${best.exercise.id}`, best })),
    ),
  );
}
