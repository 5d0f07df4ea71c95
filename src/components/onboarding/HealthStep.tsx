import type { ReactElement } from 'react';

import { HEALTH_KIND_ICONS } from '@/components/common/healthIcons';
import { Button, ListCard, ListRow, showToast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { HEALTH_KIND_LABELS, HEALTH_KINDS, type HealthKind } from '@/models/health';
import { requestHealthAccess } from '@/stores/syncStore';

import { OnboardingStep, type StepNavigation } from './OnboardingStep';

const REASONS: Record<HealthKind, string> = {
  hrv: 'The strongest input to your readiness',
  sleep: 'Credits a full night and flags a short one',
  rhr: 'Rises when you’re run down',
  workout: 'Counts runs and rides without typing',
  hr: 'Measures how hard each workout was',
  energy: 'Stands in when a workout has no heart rate',
};

export function HealthStep({
  navigation,
  onNext,
}: {
  navigation: StepNavigation;
  onNext: () => void;
}): ReactElement {
  const context = useAppContext();
  const { displayName } = context.healthSource;
  const connect = useAction(async () => {
    if (!(await requestHealthAccess(context))) {
      showToast('No health access, so Tonus will use your check-ins and sessions.', 'info');
    }
    onNext();
  }, `${displayName} couldn’t be opened.`);

  const footer = (
    <>
      <Button label="Allow access" isBusy={connect.isRunning} onPress={connect.run} />
      <Button label="Continue without a watch" variant="link" onPress={onNext} />
    </>
  );
  return (
    <OnboardingStep
      navigation={navigation}
      title="Connect your watch"
      message={`Tonus reads these from ${displayName} and never writes to it. A watch worn overnight gives the best score.`}
      footer={footer}
    >
      <ListCard>
        {HEALTH_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={HEALTH_KIND_ICONS[kind]}
            title={HEALTH_KIND_LABELS[kind]}
            subtitle={REASONS[kind]}
          />
        ))}
      </ListCard>
    </OnboardingStep>
  );
}
