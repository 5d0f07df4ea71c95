import type { SimulatedSession } from '@/models/coaching';
import { HOUR_MS } from '@/utils/time';

import { decideToday } from '../decision';
import { simulateSession } from '../simulation';
import { createSimulationTemplate, describeConflict, selectMuscles } from '../simulatorInput';
import { buildSnapshot, getStart, SCHEDULE } from './buildSnapshot';

const LEG_SESSION: SimulatedSession = {
  activityType: 'strength',
  durationMin: 90,
  rpe: 9,
  muscles: { quads: 'primary', calves: 'supporting' },
  splitDayId: 'Legs',
};

test('without any data, tomorrow starts from 50 and loses 0.7 per 100 load', () => {
  expect(simulateSession(buildSnapshot(), SCHEDULE, LEG_SESSION)).toMatchObject({
    load: 810,
    ifResting: { score: 50, acwr: null },
    withSession: { score: 44, acwr: null },
  });
});

test('three tenths of today’s signals carry over, and the check-in ratings do not', () => {
  const snapshot = buildSnapshot({ checkIn: { sleepMin: 300, feel: 1 } });

  expect(simulateSession(snapshot, SCHEDULE, LEG_SESSION).ifResting.score).toBe(47);
});

test('tomorrow’s load ratio and its penalty include the session', () => {
  const sessions = Array.from({ length: 28 }, (_, index) => ({
    ...getStart(index + 1),
    durationMin: 20,
    rpe: 5,
  }));

  const { ifResting, withSession } = simulateSession(
    buildSnapshot({ sessions }),
    SCHEDULE,
    LEG_SESSION,
  );

  expect(ifResting).toEqual({ score: 51, acwr: 600 / 675 });
  expect(withSession).toEqual({ score: 33, acwr: 1410 / 877.5 });
});

test('a muscle’s ready time counts from the end of the session', () => {
  const { muscles, endsAt } = simulateSession(buildSnapshot(), SCHEDULE, {
    ...LEG_SESSION,
    durationMin: 60,
    rpe: 8,
  });

  expect(muscles[0]).toMatchObject({
    muscle: 'quads',
    recoveryPct: 20,
    readyAt: endsAt + 48 * HOUR_MS,
  });
});

test('mobility projects no muscle fatigue', () => {
  expect(
    simulateSession(buildSnapshot(), SCHEDULE, { ...LEG_SESSION, activityType: 'mobility' })
      .muscles,
  ).toEqual([]);
});

test('the day after the simulated one is ready if it shares no muscle', () => {
  expect(simulateSession(buildSnapshot(), SCHEDULE, LEG_SESSION).nextDay).toMatchObject({
    day: { name: 'Push' },
    unreadyMuscle: null,
  });
});

test('the next day is blocked by a muscle that the session fatigues', () => {
  const { nextDay } = simulateSession(buildSnapshot(), SCHEDULE, {
    ...LEG_SESSION,
    muscles: { triceps: 'primary' },
  });

  expect(nextDay?.unreadyMuscle?.state.muscle).toBe('triceps');
});

test('the next day starts tomorrow when the usual start precedes wake time', () => {
  const sessions = [2, 4, 7, 9].map((daysAgo) => getStart(daysAgo, '06:00'));

  const { nextDay } = simulateSession(buildSnapshot({ sessions }), SCHEDULE, LEG_SESSION);

  expect(nextDay?.plannedAt).toBe(getStart(-1, '06:00').start);
});

test('removing all of a split day’s muscles clears the split day', () => {
  const { splitDays } = buildSnapshot();

  expect(selectMuscles(LEG_SESSION, { calves: 'primary' }, splitDays).splitDayId).toBe('Legs');
  expect(selectMuscles(LEG_SESSION, { chest: 'primary' }, splitDays).splitDayId).toBeNull();
});

test('training the muscle that the briefing rests is reported as a conflict', () => {
  const snapshot = buildSnapshot({ recovery: { chest: 40 } });
  const input: SimulatedSession = { ...LEG_SESSION, rpe: 6, muscles: { chest: 'primary' } };

  expect(describeConflict(snapshot, decideToday(snapshot, SCHEDULE), input)).toBe(
    'Today’s advice is to rest your chest.',
  );
});

test('the log form gets no earlier exercises while a muscle is flagged', () => {
  const snapshot = buildSnapshot({ checkIn: { flaggedMuscles: ['hamstrings'] } });

  expect(createSimulationTemplate(snapshot, LEG_SESSION).topSets).toEqual([]);
});
