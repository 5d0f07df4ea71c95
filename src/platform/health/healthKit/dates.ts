import { utcOffsetSchema } from '@/models/time';
import { MINUTE_MS } from '@/utils/time';

import type { HealthKitMetadata } from './client';

const formattersByZone = new Map<string, Intl.DateTimeFormat | null>();

/** Parses `2027-01-11T07:00:00.000+0100`. ECMAScript requires a colon in the offset. */
export function parseHealthKitDate(text: string): number {
  return Date.parse(text.replace(/([+-]\d{2})(\d{2})$/, '$1:$2'));
}

/** Returns null for an unknown `timeZone`: the name comes from the app that wrote the record. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/**
 * Returns the offset of the record's own zone at `instant`, or null if it has none. The offset in
 * a date string is that of the phone's current zone, not the record's.
 */
export function getRecordUtcOffsetMin(
  metadata: HealthKitMetadata | null | undefined,
  instant: number,
): number | null {
  const timeZone = metadata?.HKTimeZone;
  if (!timeZone) return null;
  if (!formattersByZone.has(timeZone)) formattersByZone.set(timeZone, createFormatter(timeZone));

  // Numeric fields only: support for `timeZoneName: 'longOffset'` varies between Intl engines.
  const fields = formattersByZone.get(timeZone)?.format(instant).match(/\d+/g);
  if (!fields) return null;
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // Some engines format midnight as hour 24.
  const wallClockMin = Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS;
  return utcOffsetSchema.safeParse(wallClockMin - Math.floor(instant / MINUTE_MS)).data ?? null;
}
