import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/screens/HistoryScreen';
import { MusclesScreen } from '@/screens/MusclesScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { TrendsScreen } from '@/screens/TrendsScreen';

import { TabBar } from './TabBar';
import { renderScreenLayout } from './screenLayout';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Muscles" component={MusclesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
    </Tab.Navigator>
  );
}
