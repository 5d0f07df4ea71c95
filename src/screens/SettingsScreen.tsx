import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { ListCard, ListRow, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ListCard>
        <ListRow title="Training split" onPress={() => navigation.navigate('SplitEditor')} />
        <ListRow title="Custom exercises" onPress={() => navigation.navigate('CustomExercises')} />
        <ListRow title="Health data" onPress={() => navigation.navigate('HealthData')} />
        <ListRow title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow title="Import workouts" onPress={() => navigation.navigate('Import')} />
      </ListCard>
    </Screen>
  );
}
