import { HEALTH_KIND_ICONS } from '@/components/common/healthIcons';
import type { IconName } from '@/components/ui';
import type { ArticleId } from '@/models/article';
import type { ComponentKey } from '@/models/readiness';

/** What a contributor row and its explanation say about one day. */
export interface ContributorText {
  summary: string;
  /** The user's own numbers. */
  facts: { label: string; value: string }[];
  explanation: string;
}

export const CONTRIBUTORS: Record<
  ComponentKey,
  { label: string; icon: IconName; articleId: ArticleId }
> = {
  hrv: { label: 'HRV', icon: HEALTH_KIND_ICONS.hrv, articleId: 'hrv' },
  rhr: { label: 'Resting heart rate', icon: HEALTH_KIND_ICONS.rhr, articleId: 'rhr' },
  sleep: { label: 'Sleep', icon: HEALTH_KIND_ICONS.sleep, articleId: 'sleep' },
  load: { label: 'Training load', icon: 'weight-lifter', articleId: 'acwr' },
  modifiers: { label: 'Check-in', icon: 'emoticon-happy-outline', articleId: 'score' },
};

export function getPointsColor(points: number): 'green' | 'red' | 'textSecondary' {
  if (points === 0) return 'textSecondary';
  return points > 0 ? 'green' : 'red';
}
