import type { ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionButton } from '@/components/health/ConnectionButton';
import { ConnectionCard } from '@/components/health/ConnectionCard';
import { ReadingList } from '@/components/health/ReadingList';
import { useHealthConnection } from '@/components/health/useHealthConnection';
import { ListCard, ListRow, Screen } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import { useScreenData } from '@/hooks/useScreenData';
import { SIGNAL_KINDS } from '@/models/health';
import type { ScreenProps } from '@/navigation/types';
import { loadLatestReadings } from '@/services/healthSync/latestReadings';
import { toLocalDate } from '@/utils/time';

const SKELETON_HEIGHTS = [226, 226];
const READING_GROUPS = [
  { caption: 'For your readiness', kinds: SIGNAL_KINDS },
  { caption: 'For your training load', kinds: ['workout', 'hr', 'energy'] },
] as const;

export function HealthDataScreen({ navigation }: ScreenProps<'HealthData'>): ReactElement {
  const now = useAppContext().getNow();
  const connection = useHealthConnection();
  const state = useScreenData(loadLatestReadings);

  return (
    <Screen
      header={<StackHeader title="Health data" />}
      footer={<ConnectionButton connection={connection} />}
    >
      <ConnectionCard connection={connection} now={now} />
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(readings) =>
          READING_GROUPS.map((group) => (
            <ReadingList
              key={group.caption}
              {...group}
              readings={readings}
              connection={connection}
              today={toLocalDate(now)}
            />
          ))
        }
      </DataView>
      <ListCard>
        <ListRow
          icon="watch"
          title="What a watch adds"
          subtitle="And how to get each reading"
          onPress={() => navigation.navigate('Article', { articleId: 'watch' })}
        />
      </ListCard>
    </Screen>
  );
}
