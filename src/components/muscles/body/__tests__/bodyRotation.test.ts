import { durationsMs } from '@/theme/tokens';

import { BodyRotation } from '../bodyRotation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('inertia starts at the speed of the drag', () => {
  const rotation = new BodyRotation(false);
  rotation.startInertia(5);
  jest.advanceTimersByTime(1);
  expect(rotation.getYaw() / 0.001).toBeCloseTo(5, 1);
});

test('inertia comes to rest', () => {
  const rotation = new BodyRotation(false);
  rotation.startInertia(5);
  expect(rotation.isAnimating()).toBe(true);
  jest.advanceTimersByTime(durationsMs.slow);
  expect(rotation.isAnimating()).toBe(false);
});

test('a drag takes over an animation without a jump', () => {
  const rotation = new BodyRotation(false);
  rotation.rotateTo(2);
  jest.advanceTimersByTime(100);
  const interruptedYaw = rotation.getYaw();
  rotation.rotateBy(0.1);
  jest.advanceTimersByTime(durationsMs.slow);
  expect(rotation.getYaw()).toBeCloseTo(interruptedYaw + 0.1);
});

test('turning to the front after several turns takes the shorter way', () => {
  const rotation = new BodyRotation(false);
  rotation.rotateBy(4 * Math.PI - 0.5);
  rotation.rotateTo(0);
  jest.advanceTimersByTime(durationsMs.slow);
  expect(rotation.getYaw()).toBeCloseTo(4 * Math.PI);
});

test('reduced motion turns at once and has no inertia', () => {
  const rotation = new BodyRotation(true);
  rotation.rotateTo(2);
  rotation.startInertia(5);
  expect([rotation.getYaw(), rotation.isAnimating()]).toEqual([2, false]);
});
