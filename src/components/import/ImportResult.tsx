import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Button, EmptyState, ListCard, ListRow, Screen } from '@/components/ui';
import type { ImportSource, ImportSummary } from '@/models/import';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatCount } from '@/utils/format';

import { SummaryCard } from './SummaryCard';

interface ImportResultProps {
  source: ImportSource;
  fileName: string;
  summary: ImportSummary;
}

export function ImportResult(props: ImportResultProps): ReactElement {
  const navigation = useNavigation();
  // During onboarding, History and the custom exercises are not routes yet.
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);
  const customCount = props.summary.unmatchedExercises.length;

  const footer = isOnboarded ? (
    <Button
      label="See your history"
      onPress={() => navigation.navigate('Tabs', { screen: 'History' }, { pop: true })}
    />
  ) : (
    <Button label="Continue setup" onPress={navigation.goBack} />
  );

  return (
    <Screen header={<StackHeader title="Import" />} footer={footer}>
      <EmptyState
        illustration="check-bold"
        tone="green"
        title="Your history is in"
        message="Records, muscle recovery and training load now include these sessions."
      />
      <SummaryCard {...props} />
      {isOnboarded && customCount > 0 && (
        <ListCard>
          <ListRow
            icon="pencil-outline"
            title={formatCount(customCount, 'new custom exercise')}
            subtitle="Set muscles, rename or merge"
            onPress={() => navigation.navigate('CustomExercises')}
          />
        </ListCard>
      )}
    </Screen>
  );
}
