import type { ReactElement } from 'react';

import { Figure } from '@/components/ui';
import type { TrendMetric } from '@/models/trend';

import { METRIC_DEFINITIONS } from './metricDefinitions';
import { formatTrendNumber } from './trendText';

interface TrendFigureProps {
  metric: TrendMetric;
  value: number;
  variant?: 'display' | 'figure';
}

const MINUTES_SUFFIX = ' min';

export function TrendFigure({ metric, value, variant }: TrendFigureProps): ReactElement {
  const text = formatTrendNumber(metric, value);
  if (text.endsWith(MINUTES_SUFFIX)) {
    return <Figure value={text.replace(MINUTES_SUFFIX, '')} unit="min" variant={variant} />;
  }
  return <Figure value={text} unit={METRIC_DEFINITIONS[metric].unit} variant={variant} />;
}
