import type { Interval } from '@/models/time';

/** Ranges are half-open, so adjacent reads never return the same record twice. */
export function startsInRange(record: Interval, range: Interval): boolean {
  return record.start >= range.start && record.start < range.end;
}
