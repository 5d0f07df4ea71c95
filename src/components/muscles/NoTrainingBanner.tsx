import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

export function NoTrainingBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      icon="arm-flex-outline"
      tone="accent"
      title="Nothing to recover from"
      message="Log a session, and the muscles you train light up here."
      action={{ label: 'Log one', onPress: () => navigation.navigate('LogSession') }}
    />
  );
}
