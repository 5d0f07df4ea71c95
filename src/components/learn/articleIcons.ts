import type { IconName } from '@/components/ui';
import type { ArticleId } from '@/models/article';

export const ARTICLE_ICONS: Record<ArticleId, IconName> = {
  score: 'gauge',
  hrv: 'heart-pulse',
  rhr: 'heart-outline',
  sleep: 'weather-night',
  watch: 'watch',
  load: 'weight-lifter',
  acwr: 'scale-balance',
  recovery: 'arm-flex-outline',
  doms: 'lightning-bolt-outline',
  records: 'trophy-outline',
};
