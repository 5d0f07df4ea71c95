import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
  useIsCompact,
  useIsExtraCompact,
} from '@/components/ui';
import { MUSCLE_LABELS, type Muscle, type MuscleState } from '@/models/muscle';
import { sizes, spacing, type Tone } from '@/theme/tokens';
import { formatRelativeDateTime } from '@/utils/format';

import { getRecoveryTone } from './recoveryTone';

interface MuscleBarRowProps {
  muscle: Muscle;
  subtitle: string;
  /** The bar's length, from 0 to 1. */
  share: number;
  tone: Tone;
  valueText: string;
  /** Shown after the name. */
  badge?: ReactNode;
  onPress?: () => void;
  /** Defaults to whether the row is pressable. */
  hasChevron?: boolean;
}

export function MuscleBarRow({
  muscle,
  subtitle,
  share,
  tone,
  valueText,
  badge,
  onPress,
  hasChevron = onPress !== undefined,
}: MuscleBarRowProps): ReactElement {
  const isCompact = useIsCompact();
  const isBarBelow = useIsExtraCompact();
  const bar = <ProgressBar share={share} tone={tone} />;
  const value = (
    <Text variant="label" align="right" style={styles.value}>
      {valueText}
    </Text>
  );
  const trailing = isCompact ? (
    // One column leaves the name and subtitle a line each.
    <Stack gap="xs">
      {value}
      {bar}
    </Stack>
  ) : (
    <>
      <View style={styles.bar}>{bar}</View>
      {value}
    </>
  );
  const content = (
    <>
      <Stack isFlexible>
        <Row isWrapping gap="xs">
          <Text variant="label">{MUSCLE_LABELS[muscle]}</Text>
          {badge}
        </Row>
        <Text variant="detail">{subtitle}</Text>
        {isBarBelow && (
          <Row>
            <Stack isFlexible>{bar}</Stack>
            {value}
          </Row>
        )}
      </Stack>
      {!isBarBelow && trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

function describeReadyTime(readyAt: number | null, now: number): string {
  return readyAt === null ? 'Ready' : `Ready ${formatRelativeDateTime(readyAt, now)}`;
}

interface MuscleRecoveryRowProps extends Partial<
  Pick<MuscleBarRowProps, 'subtitle' | 'badge' | 'onPress' | 'hasChevron'>
> {
  state: MuscleState;
  now: number;
}

/** A muscle's recovery, by default with its ready time. */
export function MuscleRecoveryRow({
  state,
  now,
  subtitle = describeReadyTime(state.readyAt, now),
  ...props
}: MuscleRecoveryRowProps): ReactElement {
  return (
    <MuscleBarRow
      muscle={state.muscle}
      subtitle={subtitle}
      share={state.recoveryPct / 100}
      tone={getRecoveryTone(state.recoveryPct)}
      valueText={`${state.recoveryPct}%`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.sm,
  },
  bar: { width: '24%' },
  value: { minWidth: sizes.touchTarget },
});
