import fc from 'fast-check';

import { calculateMuscleStates } from '@/domain/muscles/muscleStates';
import { HOUR_MS } from '@/utils/time';
import { NOW } from '@dev/testing/builders';

/** A 60-minute session that ended `hoursAgo`. */
function buildSession(hoursAgo, fields = {}) {
  return {
    id: `session-${hoursAgo}`,
    activityType: 'strength',
    start: NOW - (hoursAgo + 1) * HOUR_MS,
    durationMin: 60,
    load: 480,
    muscles: { chest: 'primary', triceps: 'supporting' },
    ...fields,
  };
}

function buildLightSessions(sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession(24 * (index + 10), { load: 1 }),
  );
}

test('primary muscles take the whole load and supporting muscles 40%', () => {
  const { chest, triceps, quads } = calculateMuscleStates([buildSession(0)], NOW);
  expect([chest.recoveryPct, triceps.recoveryPct, quads.recoveryPct]).toEqual([20, 68, 100]);
});

test.each([
  [3, 'new', 48],
  [4, 'familiar', 36],
  [8, 'familiar', 36],
  [9, 'trained', 28],
])(
  'with %d sessions a muscle is %s and ready after %d hours',
  (sessionCount, familiarity, hours) => {
    const { chest } = calculateMuscleStates(
      [...buildLightSessions(sessionCount - 1), buildSession(0)],
      NOW,
    );
    expect(chest).toMatchObject({ familiarity, readyAt: NOW + hours * HOUR_MS });
  },
);

test('the ready time uses uncapped fatigue', () => {
  expect(calculateMuscleStates([buildSession(0, { load: 960 })], NOW).chest).toMatchObject({
    recoveryPct: 0,
    readyAt: NOW + 72 * HOUR_MS,
  });
});

test('fatigue is undecayed until the session ends', () => {
  expect(calculateMuscleStates([buildSession(-0.5)], NOW).chest.fatigue).toBe(480);
});

test('a ready muscle has no ready time', () => {
  expect(calculateMuscleStates([buildSession(48)], NOW).chest).toMatchObject({
    recoveryPct: 80,
    readyAt: null,
  });
});

test('mobility adds no fatigue and no familiarity', () => {
  expect(
    calculateMuscleStates([buildSession(0, { activityType: 'mobility' })], NOW).chest,
  ).toMatchObject({ fatigue: 0, sessionCount28d: 0 });
});

const sessionHistory = fc
  .array(fc.record({ hoursAgo: fc.integer({ min: 1, max: 50 * 24 }), load: fc.nat(1500) }), {
    maxLength: 30,
  })
  .map((sessions) => sessions.map(({ hoursAgo, load }) => buildSession(hoursAgo, { load })));

test('recovery never falls during rest', () => {
  fc.assert(
    fc.property(sessionHistory, fc.nat(30 * 24), (sessions, restHours) => {
      const later = calculateMuscleStates(sessions, NOW + restHours * HOUR_MS);
      expect(later.chest.recoveryPct).toBeGreaterThanOrEqual(
        calculateMuscleStates(sessions, NOW).chest.recoveryPct,
      );
    }),
  );
});

test('recovery never rises from training', () => {
  fc.assert(
    fc.property(sessionHistory, fc.nat(500), (sessions, load) => {
      const trained = calculateMuscleStates([...sessions, buildSession(0, { load })], NOW);
      expect(trained.chest.recoveryPct).toBeLessThanOrEqual(
        calculateMuscleStates(sessions, NOW).chest.recoveryPct,
      );
    }),
  );
});
