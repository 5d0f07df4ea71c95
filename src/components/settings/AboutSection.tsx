import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, Text } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';

import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useAppContext();
  return (
    <SettingsSection title="About">
      <ListRow
        icon="shield-lock-outline"
        title="Privacy"
        subtitle="Everything stays on this phone"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow icon="information-outline" title="Version" trailing={<Text>{appVersion}</Text>} />
    </SettingsSection>
  );
}
