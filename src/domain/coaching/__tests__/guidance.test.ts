import { decideToday } from '../decision';
import { listRecoveringMuscles, rankReadyMuscles } from '../readyMuscles';
import { listSessionOptions } from '../sessionOptions';
import {
  buildSnapshot,
  getStart,
  SCHEDULE,
  setAllMuscles,
  type SnapshotOptions,
} from './buildSnapshot';

function listOptions(options: SnapshotOptions) {
  const snapshot = buildSnapshot(options);
  return listSessionOptions(snapshot, decideToday(snapshot, SCHEDULE));
}

function listTitles(options: SnapshotOptions): string[] {
  return listOptions(options).map(({ title }) => title);
}

test('ready muscles rank by plan, then by lowest recent load', () => {
  const sessions = [{ ...getStart(10), muscles: { chest: 'primary', lats: 'primary' } as const }];

  const muscles = rankReadyMuscles(buildSnapshot({ sessions }));

  expect(muscles.slice(0, 4)).toEqual(['front_delts', 'side_delts', 'triceps', 'chest']);
  expect(muscles.at(-1)).toBe('lats');
});

test('a muscle is ready from 80%', () => {
  expect(rankReadyMuscles(buildSnapshot({ recovery: { ...setAllMuscles(79), lats: 80 } }))).toEqual(
    ['lats'],
  );
});

test('the planned day leads, followed by another ready day and cardio', () => {
  expect(listTitles({})).toEqual(['Push', 'Pull', 'Easy cardio']);
});

test('the day to swap to leads', () => {
  expect(listTitles({ recovery: { chest: 40 } })[0]).toBe('Pull');
});

test('a rested muscle gives way to the ready ones', () => {
  const [option] = listOptions({
    recovery: { ...setAllMuscles(40), biceps: 90, calves: 90, neck: 100 },
  });

  expect(option).toMatchObject({ splitDayId: null, muscles: ['biceps', 'calves'] });
});

test('a walk and mobility remain when nothing is ready', () => {
  expect(listTitles({ recovery: setAllMuscles(30) })).toEqual(['Easy walk', 'Mobility']);
});

test('a lighter session takes three quarters of the day’s usual duration', () => {
  const sessions = [
    { ...getStart(12), splitDayId: 'Push', durationMin: 80 },
    { ...getStart(10), splitDayId: 'Legs', durationMin: 30 },
  ];

  expect(listOptions({ scores: [35], sessions })[0]).toMatchObject({
    title: 'Push',
    durationMin: 60,
    maxRpe: 6,
  });
});

test('a swap on a low day is as short as a lighter session', () => {
  expect(listOptions({ scores: [35], recovery: { chest: 40 } })[0]).toMatchObject({
    title: 'Pull',
    durationMin: 45,
  });
});

test('no option after a swap trains the planned day’s muscles', () => {
  const muscles = listOptions({ recovery: { chest: 40 } }).flatMap((option) => option.muscles);

  expect(muscles).not.toContain('front_delts');
});

test('a flagged muscle is not listed as recovering', () => {
  const snapshot = buildSnapshot({
    recovery: { chest: 40 },
    checkIn: { flaggedMuscles: ['lats'] },
  });

  expect(listRecoveringMuscles(snapshot)).toMatchObject([{ muscle: 'chest' }]);
});
