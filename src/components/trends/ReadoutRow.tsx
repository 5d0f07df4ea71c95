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
    <Row accessible justify="space-between" gap="xs" isWrapping>
      <Text>{label}</Text>
      <Text variant="label" color={value ? 'text' : 'textSecondary'} isTabular>
        {value ?? 'Too few days'}
      </Text>
    </Row>
  );
}
