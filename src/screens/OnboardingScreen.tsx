import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ImportPrompt } from '@/components/common/ImportPrompt';
import { HealthStep } from '@/components/onboarding/HealthStep';
import { OnboardingStep, type StepNavigation } from '@/components/onboarding/OnboardingStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { SplitEditor } from '@/components/split/SplitEditor';
import { Button, useBackHandler } from '@/components/ui';
import { DEFAULT_SPLIT_PRESET } from '@/data/splitPresets';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { createPresetDays, saveSplit } from '@/services/split';
import { updateSettings } from '@/stores/settingsStore';

const STEPS = ['welcome', 'health', 'split'] as const;

export function OnboardingScreen(): ReactElement {
  const context = useAppContext();
  const [stepIndex, setStepIndex] = useState(0);
  const [splitDays, setSplitDays] = useState(() => createPresetDays(context, DEFAULT_SPLIT_PRESET));
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackHandler(showPreviousStep, useIsFocused() && stepIndex > 0);

  const finish = useAction(async () => {
    await saveSplit(context, splitDays);
    await updateSettings(context, { isOnboarded: true });
  }, 'Your setup couldn’t be saved.');

  const navigation: StepNavigation = {
    stepIndex,
    stepCount: STEPS.length,
    onBack: showPreviousStep,
    onSkip: finish.run,
  };
  const step = STEPS[stepIndex];
  if (step === 'welcome') return <WelcomeStep navigation={navigation} onNext={showNextStep} />;
  if (step === 'health') return <HealthStep navigation={navigation} onNext={showNextStep} />;
  return (
    <OnboardingStep
      navigation={navigation}
      title="How do you train?"
      message="Tonus plans these days in turn, whenever you train. You can change them at any time."
      footer={<Button label="Finish setup" isBusy={finish.isRunning} onPress={finish.run} />}
    >
      <SplitEditor days={splitDays} onChange={setSplitDays} />
      <ImportPrompt />
    </OnboardingStep>
  );
}
