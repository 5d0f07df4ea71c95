import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, Icon, SegmentedRing, useIsCompact } from '@/components/ui';
import { MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import { sizes } from '@/theme/tokens';

export function NoScoreCard({ onCheckIn }: { onCheckIn: () => void }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const ring = (
    <SegmentedRing
      size={isCompact ? sizes.ringSmall : sizes.ringLarge}
      segmentCount={MIN_BASELINE_DAYS}
      filledCount={0}
      accessibilityLabel="No readiness score"
    >
      <Icon name="white-balance-sunny" size={isCompact ? 'lg' : 'hero'} color="accent" />
    </SegmentedRing>
  );
  return (
    <EmptyState
      illustration={ring}
      title="No score yet"
      message="Tell Tonus how you feel, or log a session to see which muscles need rest."
    >
      <Button label="Check in" onPress={onCheckIn} />
      <Button
        label="Log a session"
        variant="secondary"
        onPress={() => navigation.navigate('LogSession')}
      />
    </EmptyState>
  );
}
