import type { ReadinessDay } from '@/models/readiness';

/**
 * Returns the baseline days collected while no supplied signal has a baseline yet, otherwise
 * null. A signal that the watch never supplies does not count, so calibration always ends.
 */
export function getCalibrationDayCount(day: ReadinessDay): number | null {
  const suppliedReadings = [day.hrv, day.rhr].filter((reading) => reading.value !== null);
  if (day.yesterdayRhr !== null) suppliedReadings.push(day.rhr);
  if (suppliedReadings.length === 0 || suppliedReadings.some((reading) => reading.baseline)) {
    return null;
  }
  return Math.max(...suppliedReadings.map((reading) => reading.baselineDayCount));
}
