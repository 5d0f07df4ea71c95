import type { SleepSchedule } from '@/models/settings';
import { getMinuteOfDay } from '@/utils/time';

import { buildForecast } from '../forecast';
import { buildSnapshot, getStart, SCHEDULE, type SnapshotOptions } from './buildSnapshot';

function getForecast(options: SnapshotOptions, schedule: SleepSchedule = SCHEDULE) {
  const forecast = buildForecast(buildSnapshot({ scores: [60], ...options }), schedule);
  const hours = forecast?.hours.map(({ start }) => getMinuteOfDay(start) / 60);
  return {
    marker: forecast?.marker,
    hours,
    bestHour: forecast && getMinuteOfDay(forecast.bestHour.start) / 60,
    scoresByHour: Object.fromEntries(
      forecast?.hours.map(({ score }, index) => [hours?.[index], score]) ?? [],
    ),
  };
}

test('there is one value for each hour from the current one to bedtime', () => {
  expect(getForecast({ time: '19:40' }).hours).toEqual([19, 20, 21, 22, 23]);
});

test('the score gains 3 on the plateau and loses 15 at bedtime', () => {
  expect(getForecast({ time: '07:00' }).scoresByHour).toMatchObject({
    7: 60,
    17: 63,
    20: 60,
    23: 45,
  });
});

test('a session costs a fiftieth of its load, halving every 6 hours', () => {
  const sessions = [{ ...getStart(0, '10:00'), durationMin: 60, rpe: 10 }];

  // Time of day adds 1.4 at 11:00 and 3 at 17:00.
  expect(getForecast({ time: '11:00', sessions }).scoresByHour).toMatchObject({ 11: 49, 17: 57 });
});

test('a value never falls below 0', () => {
  expect(getForecast({ scores: [5] }).scoresByHour[23]).toBe(0);
});

test('a bedtime after midnight extends the hours into the next date', () => {
  expect(getForecast({ time: '22:10' }, { wakeTime: '09:00', sleepTime: '01:30' }).hours).toEqual([
    22, 23, 0, 1,
  ]);
});

test('after midnight the forecast ends at that night’s bedtime', () => {
  expect(getForecast({ time: '00:20' }, { wakeTime: '09:00', sleepTime: '01:30' })).toMatchObject({
    hours: [0, 1],
    marker: 'keepLight',
  });
});

test('a night shift peaks during the night and ends in the morning', () => {
  const { bestHour, hours } = getForecast(
    { time: '17:00' },
    { wakeTime: '16:00', sleepTime: '08:00' },
  );

  expect(bestHour).toBe(2);
  expect(hours?.at(-1)).toBe(8);
});

test('a night shift has no forecast at noon', () => {
  expect(
    getForecast({ time: '12:00' }, { wakeTime: '16:00', sleepTime: '08:00' }).hours,
  ).toBeUndefined();
});

test.each([
  ['omits the skipped hour', '2027-03-28', [0, 1, 3, 4, 5]],
  ['includes the repeated hour', '2027-10-31', [0, 1, 2, 2, 3, 4, 5]],
])('a daylight-saving night %s', (_title, date, expectedHours) => {
  expect(
    getForecast({ date, time: '00:00' }, { wakeTime: '13:00', sleepTime: '05:00' }).hours,
  ).toEqual(expectedHours);
});

test('a daylight-saving day keeps the wall-clock wake time and bedtime', () => {
  expect(getForecast({ date: '2027-03-28', time: '07:00' })).toEqual(
    getForecast({ time: '07:00' }),
  );
});

test.each(['23:00', '06:59'])('there is no forecast at %s, inside the sleep window', (time) => {
  expect(getForecast({ time }).hours).toBeUndefined();
});

test('equally good hours resolve to the usual start', () => {
  const sessions = [1, 2, 3, 4].map((daysAgo) => getStart(daysAgo, '16:00'));

  expect(getForecast({ sessions }).bestHour).toBe(16);
});

test.each<[string, SnapshotOptions]>([
  ['protectSleep', { scores: [39], time: '21:00', sessions: [getStart(0)] }],
  ['done', { time: '21:00', sessions: [getStart(0)], checkIn: { isSick: true } }],
  ['rest', { time: '21:00', checkIn: { isSick: true } }],
  ['keepLight', { time: '21:00' }],
  ['trainNow', { time: '12:00' }],
  ['trainLater', { time: '08:00' }],
])('the first matching marker is %s', (expectedMarker, options) => {
  expect(getForecast(options).marker).toBe(expectedMarker);
});
