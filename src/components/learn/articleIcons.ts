import { HEALTH_KIND_ICONS } from '@/components/common/healthIcons';
import type { IconName } from '@/components/ui';
import type { ArticleId } from '@/models/article';

export const ARTICLE_ICONS: Record<ArticleId, IconName> = {
  score: 'gauge',
  hrv: HEALTH_KIND_ICONS.hrv,
  rhr: HEALTH_KIND_ICONS.rhr,
  sleep: HEALTH_KIND_ICONS.sleep,
  watch: 'watch',
  load: 'weight-lifter',
  acwr: 'scale-balance',
  recovery: 'arm-flex-outline',
  doms: 'lightning-bolt-outline',
  records: 'trophy-outline',
};
