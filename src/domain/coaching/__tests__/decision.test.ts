import { decideToday } from '../decision';
import {
  buildSnapshot,
  getStart,
  SCHEDULE,
  setAllMuscles,
  type SnapshotOptions,
} from './buildSnapshot';

const NO_OTHER_DAY_READY = { lats: 79, quads: 79 };

test.each<[string, SnapshotOptions, object]>([
  [
    'being sick means rest, whatever the score',
    { scores: [90], checkIn: { isSick: true } },
    { kind: 'sick' },
  ],
  [
    'a low score under 3 hours before bedtime protects sleep',
    { scores: [39], time: '20:01' },
    { kind: 'protectSleep' },
  ],
  [
    'a low score 3 hours before bedtime does not protect sleep yet',
    { scores: [39], time: '20:00' },
    { kind: 'lighter', cause: 'lowScore' },
  ],
  [
    'a low score just after bedtime protects sleep',
    { scores: [39], time: '23:30' },
    { kind: 'protectSleep' },
  ],
  [
    'a low score just before wake time does not protect sleep',
    { scores: [39], time: '06:30' },
    { kind: 'lighter', cause: 'lowScore' },
  ],
  [
    'protecting sleep precedes a finished day',
    { scores: [39], time: '21:00', sessions: [getStart(0)] },
    { kind: 'protectSleep' },
  ],
  [
    'a strength session finishes the day',
    { scores: [20], time: '19:00', sessions: [getStart(0)] },
    { kind: 'done' },
  ],
  [
    'a run does not finish the day',
    { time: '19:00', sessions: [{ ...getStart(0), activityType: 'cardio', muscles: {} }] },
    { kind: 'asPlanned' },
  ],
  [
    'an evening session still finishes the day after midnight',
    { time: '00:30', sessions: [getStart(1, '22:00')] },
    { kind: 'done' },
  ],
  [
    'an evening session no longer finishes the day after mid-sleep',
    { time: '03:00', sessions: [{ ...getStart(1, '22:00'), muscles: { neck: 'primary' } }] },
    { kind: 'asPlanned' },
  ],
  [
    'the session with the highest load represents a finished day',
    { time: '19:00', sessions: [getStart(0, '08:00'), { ...getStart(0), durationMin: 10 }] },
    { kind: 'done', session: { durationMin: 60 } },
  ],
  ['a score below 25 means rest', { scores: [24] }, { kind: 'rest', cause: 'veryLowScore' }],
  ['a third low day means rest', { scores: [39, 39, 39] }, { kind: 'rest', cause: 'lowStreak' }],
  [
    'a second low day only lightens the session',
    { scores: [40, 39, 25] },
    { kind: 'lighter', cause: 'lowScore', maxRpe: 6 },
  ],
  [
    'a muscle below 60% swaps to the next ready day',
    { recovery: { chest: 59 } },
    { kind: 'swap', day: { name: 'Pull' }, maxRpe: 8 },
  ],
  [
    'a swap passes over a day that is not fully ready',
    { recovery: { chest: 59, lats: 79 } },
    { kind: 'swap', day: { name: 'Legs' } },
  ],
  [
    'a swap on a low day keeps the lighter limit',
    { scores: [35], recovery: { chest: 59 } },
    { kind: 'swap', maxRpe: 6 },
  ],
  [
    'a flagged muscle swaps to a day without flags',
    { checkIn: { flaggedMuscles: ['triceps', 'biceps'] } },
    { kind: 'swap', day: { name: 'Legs' }, limit: { flaggedMuscles: ['triceps'] } },
  ],
  [
    'a muscle below 50% is rested when no day is ready',
    { recovery: { chest: 49, ...NO_OTHER_DAY_READY } },
    { kind: 'restMuscle', limit: { recoveringMuscle: { muscle: 'chest' } } },
  ],
  [
    'a day whose muscles are all flagged is rested',
    {
      recovery: NO_OTHER_DAY_READY,
      checkIn: { flaggedMuscles: ['chest', 'front_delts', 'side_delts', 'triceps'] },
    },
    { kind: 'restMuscle' },
  ],
  [
    'a muscle at 50% lightens the session when no day is ready',
    { recovery: setAllMuscles(50) },
    { kind: 'lighter', cause: 'muscle', maxRpe: 6 },
  ],
  [
    'a muscle at 60% lightens the session despite a high score',
    { scores: [90], recovery: { chest: 60 } },
    { kind: 'lighter', cause: 'muscle', maxRpe: 6 },
  ],
  [
    'a flagged muscle lightens the session when no day is ready',
    { recovery: NO_OTHER_DAY_READY, checkIn: { flaggedMuscles: ['triceps'] } },
    { kind: 'lighter', cause: 'muscle' },
  ],
  [
    'a late session is lighter despite a high score',
    { scores: [90], time: '21:00' },
    { kind: 'lighter', cause: 'bedtime', maxRpe: 6 },
  ],
  [
    'a score of 70 means push',
    { scores: [70], recovery: { chest: 80 } },
    { kind: 'push', maxRpe: 9 },
  ],
  ['a score of 69 means train as planned', { scores: [69] }, { kind: 'asPlanned', maxRpe: 8 }],
  ['a score of 40 means train as planned', { scores: [40] }, { kind: 'asPlanned', maxRpe: 8 }],
  ['no score means train as planned', {}, { kind: 'asPlanned', day: { name: 'Push' } }],
])('%s', (_title, options, expected) => {
  expect(decideToday(buildSnapshot(options), SCHEDULE)).toMatchObject(expected);
});

test('a session before midnight still finishes a waking day that runs past midnight', () => {
  const snapshot = buildSnapshot({ time: '02:00', sessions: [getStart(1, '21:00')] });

  expect(decideToday(snapshot, { wakeTime: '16:00', sleepTime: '08:00' }).kind).toBe('done');
});
