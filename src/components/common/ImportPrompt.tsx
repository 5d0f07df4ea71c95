import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';

/** Offers the CSV import on the screens that are empty without a history. */
export function ImportPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="tray-arrow-down"
        title="Bring your history"
        subtitle="From Strong, Hevy or FitNotes"
        onPress={() => navigation.navigate('Import')}
      />
    </ListCard>
  );
}
