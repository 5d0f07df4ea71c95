import type { ReadingGap } from '@/domain/signals/readingGap';
import type { HealthKind } from '@/models/health';

const SUPPLY_HINTS: Record<HealthKind, string> = {
  hrv: 'Wear your watch to bed. Some watches never share HRV.',
  sleep: 'Wear your watch to bed, or enter your hours in the check-in.',
  rhr: 'Wear your watch through the day. Some watches never share it.',
  workout: 'Record one on your watch and it becomes a session here.',
  hr: 'Wear your watch during a workout.',
  energy: 'Record a workout on a watch that counts calories.',
};

/** Returns why `kind` has no current value, and what would supply one. */
export function describeReadingGap(kind: HealthKind, gap: ReadingGap, storeName: string): string {
  switch (gap) {
    case 'noAccess':
      return `Needs access to ${storeName}.`;
    case 'notGranted':
      return `Not shared with Tonus. Turn it on in ${storeName}.`;
    case 'failed':
      return 'The last read failed. Sync to try again.';
    case 'unusable':
      return kind === 'sleep'
        ? `Only time in bed or a nap was recorded. ${SUPPLY_HINTS.sleep}`
        : 'Only daytime readings arrived, and those don’t show recovery. Wear your watch to bed.';
    case 'stale':
      return `Nothing newer yet. Open your watch’s app so it updates ${storeName}.`;
    case 'missing':
      return `Nothing received. ${SUPPLY_HINTS[kind]}`;
    case 'missingOrDenied':
      return `Nothing received, so check it’s on for Tonus in ${storeName}. ${SUPPLY_HINTS[kind]}`;
  }
}
