import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAutoRefresh } from '@/hooks/useAutoRefresh';
import { usePrivacyLink } from '@/hooks/usePrivacyLink';
import { ArticleScreen } from '@/screens/ArticleScreen';
import { CustomExercisesScreen } from '@/screens/CustomExercisesScreen';
import { ExerciseDetailScreen } from '@/screens/ExerciseDetailScreen';
import { GuidanceScreen } from '@/screens/GuidanceScreen';
import { HealthDataScreen } from '@/screens/HealthDataScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { LearnScreen } from '@/screens/LearnScreen';
import { LogSessionScreen } from '@/screens/LogSessionScreen';
import { MuscleDetailScreen } from '@/screens/MuscleDetailScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SessionDetailScreen } from '@/screens/SessionDetailScreen';
import { SessionSummaryScreen } from '@/screens/SessionSummaryScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SimulatorScreen } from '@/screens/SimulatorScreen';
import { SplitEditorScreen } from '@/screens/SplitEditorScreen';
import { TrendDetailScreen } from '@/screens/TrendDetailScreen';
import { useSettingsStore } from '@/stores/settingsStore';

import { TabNavigator } from './TabNavigator';
import { renderScreenLayout } from './screenLayout';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Not a native modal presentation: on iOS that would cover sheets, dialogs and toasts.
const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);
  useAutoRefresh();
  usePrivacyLink();

  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="LogSession" component={LogSessionScreen} options={SLIDE_UP} />
          <Stack.Screen
            name="SessionSummary"
            component={SessionSummaryScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
          <Stack.Screen name="CustomExercises" component={CustomExercisesScreen} />
          <Stack.Screen name="MuscleDetail" component={MuscleDetailScreen} />
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
          <Stack.Screen name="Simulator" component={SimulatorScreen} />
          <Stack.Screen name="TrendDetail" component={TrendDetailScreen} />
          <Stack.Screen name="Learn" component={LearnScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SplitEditor" component={SplitEditorScreen} />
          <Stack.Screen name="HealthData" component={HealthDataScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
