import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text } from '@/components/ui';
import type { Session } from '@/models/session';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '@/theme/tokens';
import { formatNumber } from '@/utils/format';

import { EMPTY_VALUE } from './fieldLabels';

interface SaveBarProps {
  /** Null while it cannot be calculated. */
  load: Pick<Session, 'load' | 'loadMethod'> | null;
  label: string;
  isSaving: boolean;
  onSave: () => void;
}

export function SaveBar({ load, label, isSaving, onSave }: SaveBarProps): ReactElement {
  const caption = load?.loadMethod === 'estimatedRpe' ? 'Est. load' : 'Load';
  const value = load ? formatNumber(load.load) : EMPTY_VALUE;
  return (
    <Row gap="lg">
      <Stack accessible aria-label={`${caption} ${value}`} aria-live="polite" style={styles.load}>
        <Text variant="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {caption}
        </Text>
        <Text variant="figure" isTabular maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {value}
        </Text>
      </Stack>
      <Stack isFlexible>
        <Button label={label} isBusy={isSaving} onPress={onSave} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ load: { minWidth: spacing.xxxl } });
