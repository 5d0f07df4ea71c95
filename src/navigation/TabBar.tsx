import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentGradient, Icon, Text, Touchable, type IconName } from '@/components/ui';
import {
  addAlpha,
  colors,
  FIXED_LAYOUT_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorName,
} from '@/theme/tokens';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'white-balance-sunny',
  Muscles: 'arm-flex',
  History: 'history',
  Trends: 'chart-line',
};

const LINE_COLORS = [colors.border, addAlpha(colors.accent, 0.6), colors.border] as const;

function TabLabel({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <Text
      variant="detailStrong"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
    >
      {label}
    </Text>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textSecondary';

    function handlePress(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size="lg" color={color} />
        <TabLabel label={route.name} color={color} />
      </Touchable>
    );
  });
  const middleIndex = tabs.length / 2;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <LinearGradient colors={LINE_COLORS} start={[0, 0]} end={[1, 0]} style={styles.line} />
      {tabs.slice(0, middleIndex)}
      <Touchable
        aria-label="Log"
        onPress={() => navigation.navigate('LogSession')}
        style={[styles.tab, styles.raisedTab]}
      >
        <AccentGradient style={styles.logButton}>
          <Icon name="plus" size="xl" color="onAccent" />
        </AccentGradient>
        <TabLabel label="Log" color="textSecondary" />
      </Touchable>
      {tabs.slice(middleIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.page },
  line: { position: 'absolute', top: 0, left: 0, right: 0, height: sizes.stroke },
  tab: {
    flex: 1,
    minHeight: sizes.listRow,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  raisedTab: { marginTop: -spacing.xl },
  logButton: {
    width: sizes.logButton,
    height: sizes.logButton,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.accentGlow,
  },
});
