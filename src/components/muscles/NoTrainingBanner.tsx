import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { FAMILIARITY_DAYS } from '@/domain/muscles/fatigue';

export function NoTrainingBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      icon="arm-flex-outline"
      tone="accent"
      title={`No muscles logged in ${FAMILIARITY_DAYS} days`}
      message="Log a session, and the muscles you train light up here."
      action={{ label: 'Log one', onPress: () => navigation.navigate('LogSession') }}
    />
  );
}
