import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/tokens';

import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'display' | 'figure' | 'cardTitle' | 'rowTitle';
  color?: ColorName;
}

/** A number with a smaller, secondary unit. */
export function Figure({ value, unit, variant = 'figure', color }: FigureProps): ReactElement {
  return (
    <Text variant={variant} color={color}>
      {value}
      {unit && ' '}
      {unit && (
        <Text variant="detail" style={{ letterSpacing: 0 }}>
          {unit}
        </Text>
      )}
    </Text>
  );
}
