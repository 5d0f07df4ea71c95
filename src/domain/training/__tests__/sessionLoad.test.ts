import { calculateSessionLoad } from '@/domain/training/sessionLoad';
import { buildSessionInput } from '@dev/testing/builders';

test.each([
  [{ activityType: 'strength', rpe: 8, avgHr: 152 }, 480, 'rpe'],
  [{ activityType: 'cardio', rpe: 3, avgHr: 152, energyKcal: 640 }, 480, 'heartRate'],
  [{ activityType: 'cardio', rpe: 3, energyKcal: 645 }, 65, 'energy'],
  [{ activityType: 'cardio', rpe: 3 }, 180, 'rpe'],
  [{ activityType: 'hybrid', rpe: 6, avgHr: 152 }, 360, 'rpe'],
  [{ activityType: 'hybrid', rpe: null, avgHr: 152 }, 480, 'heartRate'],
  [{ activityType: 'strength', rpe: null, avgHr: 152 }, 420, 'estimatedRpe'],
  [{ activityType: 'core', rpe: null }, 300, 'estimatedRpe'],
  [{ activityType: 'mobility', rpe: null }, 120, 'estimatedRpe'],
])('60 minutes with %j is load %d by %s', (fields, load, loadMethod) => {
  expect(calculateSessionLoad(buildSessionInput(fields), null)).toEqual({ load, loadMethod });
});

test('a birth year sets the maximum heart rate to 220 minus the age', () => {
  expect(
    calculateSessionLoad(buildSessionInput({ activityType: 'cardio', avgHr: 144 }), 1987).load,
  ).toBe(480);
});
