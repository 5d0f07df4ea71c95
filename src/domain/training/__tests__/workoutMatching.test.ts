import type { ActivityType } from '@/models/activity';
import type { Sport } from '@/models/sport';
import { parseLocalTime } from '@dev/testing/builders';
import { buildWorkout } from '@dev/testing/healthSync';

import { findMatchingSession, findMatchingWorkout } from '../workoutMatching';

const session = {
  activityType: 'strength',
  start: parseLocalTime('2027-01-13T18:00'),
  durationMin: 60,
} as const;

function buildZonedWorkout(time: string, durationMin: number, sport: Sport = 'strength') {
  return { ...buildWorkout(`2027-01-13T${time}`, durationMin, { sport }), utcOffsetMin: 60 };
}

it.each<[ActivityType, Sport, boolean]>([
  ['strength', 'pilates', true],
  ['strength', 'running', false],
  ['cardio', 'cycling', true],
  ['hybrid', 'strength', true],
  ['cardio', 'hiit', true],
  ['hybrid', 'yoga', false],
  ['cooldown', 'yoga', true],
  ['mobility', 'strength', false],
])('a %s session and a simultaneous %s workout match: %s', (activityType, sport, isMatch) => {
  const workout = buildZonedWorkout('18:00', 60, sport);
  expect(findMatchingWorkout({ ...session, activityType }, [workout]) === workout).toBe(isMatch);
});

it.each([
  ['18:40', 60, true],
  ['18:41', 60, false],
  ['18:10', 19, false],
  ['17:00', 180, true],
  ['17:00', 181, false],
])('needs a third of the longer one: from %s for %i min is %s', (time, durationMin, isMatch) => {
  const workout = buildZonedWorkout(time, durationMin);
  expect(findMatchingWorkout(session, [workout]) === workout).toBe(isMatch);
});

it('prefers the greatest overlap', () => {
  const workouts = [buildZonedWorkout('18:30', 60), buildZonedWorkout('18:05', 60)];
  expect(findMatchingWorkout(session, workouts)).toBe(workouts[1]);
});

describe('a session without a time', () => {
  const untimed = {
    ...session,
    start: parseLocalTime('2027-01-13T12:00'),
    localDate: '2027-01-13',
    isStartEstimated: true,
  };

  it("matches its date's longest strength workout", () => {
    const workouts = [buildZonedWorkout('07:00', 20), buildZonedWorkout('20:00', 70)];
    expect(findMatchingWorkout(untimed, workouts)).toBe(workouts[1]);
  });

  it('does not match another sport that overlaps its assumed start', () => {
    expect(
      findMatchingWorkout(untimed, [buildZonedWorkout('12:00', 60, 'tennis')]),
    ).toBeUndefined();
  });

  it('yields to a session that overlaps the workout', () => {
    expect(findMatchingSession(buildZonedWorkout('18:40', 60), [untimed, session])).toBe(session);
  });
});
