import type { ReactElement } from 'react';

import { Row, Text } from '@/components/ui';

/** A null `value` could not be calculated from the days available. */
export function ReadoutRow({
  label,
  value,
}: {
  label: string;
  value: string | null;
}): ReactElement {
  return (
    <Row justify="space-between" isWrapping accessible>
      <Text>{label}</Text>
      <Text variant="label" color={value ? 'text' : 'textSecondary'} isTabular>
        {value ?? 'Not enough days'}
      </Text>
    </Row>
  );
}
