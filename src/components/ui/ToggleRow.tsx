import { Switch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_COLORS = { false: colors.outline, true: colors.accentDark };

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={TRACK_COLORS}
              thumbColor={colors.text}
              ios_backgroundColor={colors.raised}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
