import type { ReactElement } from 'react';

import { Button, ListCard, ListRow, showToast, type IconName } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { HEALTH_KIND_LABELS, HEALTH_KINDS, type HealthKind } from '@/models/health';
import { requestHealthAccess } from '@/stores/syncStore';

import { OnboardingStep, type StepNavigation } from './OnboardingStep';

const REASONS: Record<HealthKind, { icon: IconName; reason: string }> = {
  hrv: { icon: 'heart-pulse', reason: 'The strongest input to your readiness' },
  sleep: { icon: 'weather-night', reason: 'Credits a full night and flags a short one' },
  rhr: { icon: 'heart-outline', reason: 'Rises when you’re run down' },
  workout: { icon: 'run', reason: 'Counts runs and rides without typing' },
  hr: { icon: 'pulse', reason: 'Measures how hard each workout was' },
  energy: { icon: 'fire', reason: 'Stands in when a workout has no heart rate' },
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
    if (!(await requestHealthAccess(context)))
      showToast('No health access, so Tonus will use your check-ins and sessions.', 'info');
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
            icon={REASONS[kind].icon}
            title={HEALTH_KIND_LABELS[kind]}
            subtitle={REASONS[kind].reason}
          />
        ))}
      </ListCard>
    </OnboardingStep>
  );
}
