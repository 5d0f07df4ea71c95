import { MAX_ENTERED_SLEEP_MIN } from '@/models/checkIn';
import { clampNumber } from '@/utils/math';

export const SLEEP_STEP_MIN = 15;

/** Returns the multiple of `SLEEP_STEP_MIN` nearest to `sleepMin` that a check-in accepts. */
export function roundEnteredSleep(sleepMin: number): number {
  const roundedMin = Math.round(sleepMin / SLEEP_STEP_MIN) * SLEEP_STEP_MIN;
  return clampNumber(roundedMin, 0, MAX_ENTERED_SLEEP_MIN);
}
