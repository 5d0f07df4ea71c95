import type { TodaySnapshot } from '@/models/today';

export function ForecastCard(_props: { snapshot: TodaySnapshot }): null {
  return null;
}
