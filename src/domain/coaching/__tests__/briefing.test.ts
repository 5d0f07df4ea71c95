import fc from 'fast-check';

import type { DailySignals } from '@/models/health';
import { MUSCLES } from '@/models/muscle';
import { setRegionalFormat } from '@/utils/format';
import { addDays, toTimeOfDay } from '@/utils/time';
import { TODAY } from '@dev/testing/builders';

import { buildBriefing } from '../briefing';
import { decideToday, isTrainingDecision } from '../decision';
import { buildForecast } from '../forecast';
import { listSessionOptions } from '../sessionOptions';
import {
  buildSnapshot,
  getStart,
  SCHEDULE,
  setAllMuscles,
  type SnapshotOptions,
} from './buildSnapshot';

beforeAll(() => setRegionalFormat({ locale: 'en-GB', uses24HourClock: true }));

function getText(options: SnapshotOptions): string {
  const { headline, sentences } = buildBriefing(buildSnapshot(options), SCHEDULE);
  return `${headline}. ${sentences.join(' ')}`;
}

/** Steady days that end today, whose own values are `todayValues`. */
function buildSignals(dayCount: number, todayValues: Partial<DailySignals> = {}): DailySignals[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => ({
    date: addDays(TODAY, -daysAgo),
    hrvMs: 60,
    hrvSeriesId: 'watch',
    rhrBpm: 52,
    rhrSeriesId: 'watch',
    sleepMin: 450,
    sleepSeriesId: 'watch',
    ...(daysAgo === 0 && todayValues),
  }));
}

function buildSessions(daysAgoList: number[], time?: string) {
  return daysAgoList.map((daysAgo) => ({
    ...getStart(daysAgo, time),
    muscles: { neck: 'primary' as const },
  }));
}

test('a high score is explained in the user’s own numbers', () => {
  expect(getText({ signals: buildSignals(10, { hrvMs: 66 }) })).toMatch(
    /^A strong day for Push\. HRV is up at 66 ms \(usual 60\)\. .*RPE 9/,
  );
});

test('a reading that rounds to its baseline shows a decimal', () => {
  expect(getText({ signals: buildSignals(10, { rhrBpm: 52.4 }) })).toContain(
    'raised at 52.4 bpm (usual 52.0)',
  );
});

test('opposing signals are both named on a normal day', () => {
  expect(getText({ signals: buildSignals(10, { hrvMs: 63, sleepMin: 360 }) })).toContain(
    'You slept only 6 h, but HRV is up',
  );
});

test('calibration states its progress', () => {
  expect(getText({ signals: buildSignals(5) })).toContain(
    'still learning your normal (4 of 7 days)',
  );
});

test('manual mode names the check-in as the source', () => {
  expect(getText({ checkIn: { soreness: 5 } })).toContain(
    'your 45 comes from your check-in and training: you’re very sore.',
  );
});

test('a day without any input is not attributed to training load', () => {
  expect(getText({ sessions: buildSessions([3]) })).toContain('your score stays at a neutral 50');
});

test('without a score the briefing says so and follows the plan', () => {
  expect(getText({})).toMatch(/^Push, as planned\. There’s no score yet/);
});

test('a load spike is named', () => {
  expect(getText({ sessions: buildSessions([1, 2, 3, 4, 14, 21, 28]) })).toContain(
    'your last 7 days held 2.3 times your usual load',
  );
});

test('a load spike after a break is explained as a return to training', () => {
  expect(getText({ sessions: buildSessions([1, 3, 5, 23, 28]) })).toContain(
    'your return to training after 18 days off',
  );
});

test('the first session after a break starts below the old weights', () => {
  expect(getText({ sessions: buildSessions([19]) })).toMatch(
    /^Ease back in with Push\..*After 19 days without lifting/,
  );
});

test('a finished day names the session, the slowest muscle and the next day', () => {
  expect(getText({ time: '18:30', sessions: [{ ...getStart(0), splitDayId: 'Push' }] })).toBe(
    'Push done, now recover. You put in 1 h at RPE 8, for a load of 480. Your chest is at 20% and should be ready Saturday evening. Next up is Pull.',
  );
});

test('every flagged muscle of the planned day is named', () => {
  expect(getText({ checkIn: { flaggedMuscles: ['chest', 'triceps'] } })).toContain(
    'You marked your chest and triceps as sore or injured',
  );
});

test('a flagged muscle outside the planned day is named', () => {
  expect(getText({ checkIn: { flaggedMuscles: ['lower_back'] } })).toContain(
    'leave out anything that works your lower back',
  );
});

test('a fatigued muscle is rested along with a flagged one', () => {
  expect(
    getText({
      recovery: { chest: 40, lats: 79, quads: 79 },
      checkIn: { flaggedMuscles: ['triceps'] },
    }),
  ).toMatch(/^Rest your chest and triceps today\..*chest is 40% recovered and you marked/);
});

test('the headline names the day when more than two of its muscles need rest', () => {
  expect(getText({ recovery: setAllMuscles(30) })).toMatch(/^Leave Push for another day/);
});

test.each([
  ['ends when the muscle is ready', 60, '(ready this afternoon), so until then take'],
  ['lasts all day on a low score', 35, '(ready this afternoon), so take'],
])('a lighter limit %s', (_title, score, expectedText) => {
  const sessions = [{ ...getStart(2, '07:00'), durationMin: 70 }];

  expect(getText({ scores: [score], sessions })).toContain(expectedText);
});

test('a morning routine is accepted beside the forecast’s best hour', () => {
  expect(getText({ time: '07:15', sessions: buildSessions([2, 4, 7, 9], '07:30') })).toContain(
    'Your usual 07:30 is fine, though your best window is around 15:00',
  );
});

test('a usual start before wake time has passed by the afternoon', () => {
  expect(getText({ time: '14:00', sessions: buildSessions([2, 4, 7, 9], '06:00') })).toContain(
    'It’s later than your usual 06:00',
  );
});

test('the usual start time appears from the fourth session', () => {
  expect(getText({ sessions: buildSessions([2, 4, 7]) })).not.toContain('17:30');
  expect(getText({ sessions: buildSessions([2, 4, 7, 9]) })).toContain(
    'Your usual 17:30 is in today’s best window',
  );
});

test('an imported session without a time sets no usual start', () => {
  const snapshot = buildSnapshot({ sessions: buildSessions([2, 4, 7, 9]) });
  const sessions = snapshot.sessions.map((session) => ({ ...session, isStartEstimated: true }));

  expect(buildBriefing({ ...snapshot, sessions }, SCHEDULE).sentences.join()).not.toContain(
    '17:30',
  );
});

test('a weekday without sessions is named as a usual day off', () => {
  expect(getText({ sessions: buildSessions([3, 10, 17, 24]) })).toContain(
    'Thursday is usually a day off',
  );
});

const optionsArbitrary = fc.record({
  time: fc.integer({ min: 0, max: 1439 }).map(toTimeOfDay),
  scores: fc.array(fc.integer({ min: 0, max: 100 }), { maxLength: 3 }),
  recovery: fc.dictionary(fc.constantFrom(...MUSCLES), fc.integer({ min: 0, max: 100 })),
  checkIn: fc.record({
    isSick: fc.constantFrom(false, false, false, true),
    flaggedMuscles: fc.subarray([...MUSCLES], { maxLength: 4 }),
  }),
  sessions: fc
    .array(fc.integer({ min: 0, max: 40 }), { maxLength: 8 })
    .map((daysAgoList) => buildSessions(daysAgoList, '00:00')),
});

test('every briefing has at most three sentences and no raw value', () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      expect(buildBriefing(buildSnapshot(options), SCHEDULE).sentences.length).toBeLessThanOrEqual(
        3,
      );
      expect(getText(options)).not.toMatch(/undefined|null|NaN|_/);
    }),
  );
});

test('the forecast and guidance never contradict the decision', () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const snapshot = buildSnapshot(options);
      const decision = decideToday(snapshot, SCHEDULE);
      const marker = buildForecast(snapshot, SCHEDULE)?.marker;
      const maxRpe = isTrainingDecision(decision) ? decision.maxRpe : 3;

      if (marker) {
        expect(['keepLight', 'trainNow', 'trainLater'].includes(marker)).toBe(
          isTrainingDecision(decision),
        );
      }
      if (marker === 'keepLight') expect(maxRpe).toBe(6);
      for (const option of listSessionOptions(snapshot, decision)) {
        expect(option.maxRpe).toBeLessThanOrEqual(maxRpe);
        expect(
          option.muscles.filter((muscle) => options.checkIn.flaggedMuscles.includes(muscle)),
        ).toEqual([]);
      }
    }),
  );
});
