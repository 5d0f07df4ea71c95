import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
    <Row accessible>
      <Text isFlexible>{label}</Text>
      <Text
        variant="label"
        color={value ? 'text' : 'textSecondary'}
        align="right"
        isTabular
        style={styles.value}
      >
        {value ?? 'Too few days'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '68%' } });
