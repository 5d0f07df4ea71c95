import { resolveInstant, parseTimestamp } from '@/domain/import/timestamps';
import { parseLocalTime } from '@dev/testing/builders';

function parseInstant(text: string): number | null {
  const timestamp = parseTimestamp(text);
  return timestamp && resolveInstant(timestamp, 'day-first');
}

it.each([
  ['2025-08-26 08:50:13', '2025-08-26T08:50:13'],
  ['2025-08-26T08:50:13', '2025-08-26T08:50:13'],
  ['2025/08/26 8:50', '2025-08-26T08:50'],
  ['2025-08-26T06:50:00.000Z', '2025-08-26T08:50'],
  ['2025-08-26T01:50:00-05:00', '2025-08-26T08:50'],
  ['26/8/2025 08:50', '2025-08-26T08:50'],
  ['8/26/25 8:50', '2025-08-26T08:50'],
  ['26.08.2025 08:50', '2025-08-26T08:50'],
  ['26-Aug-25 08:50', '2025-08-26T08:50'],
  ['45895.3680555556', '2025-08-26T08:50'],
  ['7 Aug 2024, 07:42', '2024-08-07T07:42'],
  ['Apr 12, 2026, 12:29 PM', '2026-04-12T12:29'],
  ['Apr 12, 2026, 12:29 AM', '2026-04-12T00:29'],
  ['Apr 12, 2026, 6:05\u202fPM', '2026-04-12T18:05'],
  ['01 Okt. 2000, 10:25', '2000-10-01T10:25'],
  ['3. März 2026, 10:25', '2026-03-03T10:25'],
  ['3 juil. 2026, 10:25', '2026-07-03T10:25'],
  ['3 sept 2026, 10:25', '2026-09-03T10:25'],
  ['3 ene 2026, 10:25', '2026-01-03T10:25'],
  ['3 giu 2026, 10:25', '2026-06-03T10:25'],
  ['5 Out 2026, 07:34', '2026-10-05T07:34'],
  ['5 de mai. de 2026, 07:34', '2026-05-05T07:34'],
  ['3 mrt. 2026, 10:25', '2026-03-03T10:25'],
  ['11 Şub 2026, 13:05', '2026-02-11T13:05'],
  ['11 Kasım 2026, 13:05', '2026-11-11T13:05'],
])('reads %s as %s', (text, expected) => {
  expect(parseInstant(text)).toBe(parseLocalTime(expected));
});

it.each([
  '',
  'Total',
  '31 Feb 2026, 10:00',
  '13/13/2026',
  '2026-01-01 25:00',
  '3 Xyz 2026',
  '0026-01-01',
])('rejects %j', (text) => {
  expect(parseTimestamp(text)).toBeNull();
});

it('keeps both readings of a numeric date that fits both orders', () => {
  expect(parseTimestamp('3/4/2026')).toEqual({
    dates: { 'day-first': '2026-04-03', 'month-first': '2026-03-04' },
    secondOfDay: null,
    utcOffsetMin: null,
  });
});
