import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ListRow, Text } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useAppContext();
  return (
    <ListSection title="About">
      <ListRow
        icon="shield-lock-outline"
        title="Privacy"
        subtitle="Everything stays on this phone"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow icon="information-outline" title="Version" value={<Text>{appVersion}</Text>} />
    </ListSection>
  );
}
