import type { IconName } from '@/components/ui';
import { HEALTH_KIND_LABELS } from '@/models/health';
import { SYNC_KINDS, type SyncOutcome } from '@/models/healthSync';
import type { Tone } from '@/theme/tokens';
import { formatList } from '@/utils/format';

export interface HealthNotice {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

interface HealthState extends SyncOutcome {
  errorMessage: string | null;
  storeName: string;
}

const MANUAL_MODE = { icon: 'watch', tone: 'amber', title: 'Manual mode' } as const;
const MANUAL_SCORE = 'Your score uses check-ins and sessions.';
const APPLE_HEALTH_STEPS = 'In the Health app, tap your picture, then Apps, Tonus and Turn On All.';

function describeFailures({ record: { failures }, storeName }: HealthState): string {
  if (Object.values(failures).includes('quota')) {
    return `${storeName} is limiting how much Tonus can read. Try again later.`;
  }
  const labels = SYNC_KINDS.filter((kind) => failures[kind]).map((kind) =>
    kind === 'hrv' ? HEALTH_KIND_LABELS.hrv : HEALTH_KIND_LABELS[kind].toLowerCase(),
  );
  return `${storeName} didn’t send your ${formatList(labels)}. Earlier readings are kept.`;
}

function describeUnavailable({ record: { access }, storeName }: HealthState): string {
  return access?.status === 'unavailable' && access.reason === 'updateRequired'
    ? `Install or update ${storeName} to use your watch’s data. ${MANUAL_SCORE}`
    : `${storeName} isn’t available on this phone. ${MANUAL_SCORE}`;
}

function describeNoData({ record: { access }, storeName }: HealthState): string {
  // iOS does not reveal a denial, so the text has to cover both causes.
  return access?.status === 'unknown'
    ? `Access is off, or nothing was recorded this week. ${APPLE_HEALTH_STEPS}`
    : `${storeName} has sent nothing this week. Check that your watch’s app shares with it.`;
}

/** Returns what keeps health data from arriving, or null if nothing does. */
export function getHealthNotice(state: HealthState): HealthNotice | null {
  switch (state.status) {
    case 'connected':
      return null;
    case 'notConnected':
      return { ...MANUAL_MODE, message: `No health data is reaching Tonus. ${MANUAL_SCORE}` };
    case 'revoked':
      return {
        ...MANUAL_MODE,
        message: `Access was turned off in ${state.storeName}. Earlier readings are kept.`,
      };
    case 'unavailable':
      return { ...MANUAL_MODE, message: describeUnavailable(state) };
    case 'noData':
      return { ...MANUAL_MODE, message: describeNoData(state) };
    case 'failed':
      return {
        icon: 'sync-alert',
        tone: 'red',
        title: 'Sync didn’t finish',
        message: state.errorMessage ?? describeFailures(state),
      };
  }
}
