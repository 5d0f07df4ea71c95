import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ListRow } from '@/components/ui';
import type { ExerciseDetail } from '@/models/records';
import { useSettingsStore } from '@/stores/settingsStore';
import { groupByKey } from '@/utils/collections';
import { capitalizeText, formatRelativeDate } from '@/utils/format';
import { formatSet } from '@/utils/formatSets';

export function RecentSets({
  recentSets,
  today,
}: Pick<ExerciseDetail, 'recentSets' | 'today'>): ReactElement {
  const navigation = useNavigation();
  const units = useSettingsStore((settings) => settings.units);
  const setsBySession = groupByKey(recentSets, (topSet) => topSet.sessionId);
  return (
    <ListSection title="Recent sessions">
      {[...setsBySession].map(([sessionId, topSets]) => (
        <ListRow
          key={sessionId}
          title={capitalizeText(formatRelativeDate(topSets[0]?.date ?? today, today))}
          subtitle={topSets.map((topSet) => formatSet(topSet, units)).join(' · ')}
          onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        />
      ))}
    </ListSection>
  );
}
