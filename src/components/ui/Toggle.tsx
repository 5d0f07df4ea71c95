import { Switch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';

import { colors } from '@/theme/tokens';

interface ToggleProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_COLORS = { false: colors.outline, true: colors.accentDark };

export function Toggle({ accessibilityLabel, value, onChange }: ToggleProps): ReactElement {
  return (
    <Switch
      aria-label={accessibilityLabel}
      value={value}
      onValueChange={onChange}
      trackColor={TRACK_COLORS}
      thumbColor={colors.text}
      ios_backgroundColor={colors.raised}
    />
  );
}
