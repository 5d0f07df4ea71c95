import type { TodaySnapshot } from '@/models/today';

export function BriefingCard(_props: { snapshot: TodaySnapshot }): null {
  return null;
}
