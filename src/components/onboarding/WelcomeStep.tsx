import type { ReactElement } from 'react';

import { RestoreBackupButton } from '@/components/data/RestoreBackupButton';
import { PrivacyPoints } from '@/components/health/PrivacyPoints';
import { Button, Icon, Ring, Stack } from '@/components/ui';
import { sizes } from '@/theme/tokens';

import { OnboardingStep, type StepNavigation } from './OnboardingStep';

const LOGO_RING_SHARE = 0.78;

export function WelcomeStep({
  navigation,
  onNext,
}: {
  navigation: StepNavigation;
  onNext: () => void;
}): ReactElement {
  const logo = (
    <Stack align="center">
      <Ring
        size={sizes.ringMedium}
        share={LOGO_RING_SHARE}
        tone="accent"
        accessibilityLabel="Tonus"
      >
        <Icon name="dumbbell" size="hero" color="text" />
      </Ring>
    </Stack>
  );
  const footer = (
    <>
      <Button label="Get started" onPress={onNext} />
      <RestoreBackupButton />
    </>
  );
  return (
    <OnboardingStep
      navigation={navigation}
      illustration={logo}
      title="Know when to push"
      message="Tonus turns your sleep, heart and training into one decision for today."
      footer={footer}
    >
      <PrivacyPoints />
    </OnboardingStep>
  );
}
