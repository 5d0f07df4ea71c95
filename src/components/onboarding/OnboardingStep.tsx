import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Row, Screen, Stack, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

export interface StepNavigation {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onSkip: () => void;
}

interface OnboardingStepProps {
  navigation: StepNavigation;
  illustration?: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
  footer: ReactNode;
}

function StepHeader({ stepIndex, stepCount, onBack, onSkip }: StepNavigation): ReactElement {
  return (
    <Row style={styles.header}>
      <Row isFlexible>
        {stepIndex > 0 && (
          <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={onBack} />
        )}
      </Row>
      <Row
        gap="xs"
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
        ))}
      </Row>
      <Row isFlexible justify="flex-end">
        <Button label="Skip" accessibilityLabel="Skip setup" variant="link" onPress={onSkip} />
      </Row>
    </Row>
  );
}

export function OnboardingStep({
  navigation,
  illustration,
  title,
  message,
  children,
  footer,
}: OnboardingStepProps): ReactElement {
  const align = illustration ? 'center' : 'left';
  return (
    <Screen header={<StepHeader {...navigation} />} footer={footer}>
      {illustration}
      <Stack gap="sm" style={styles.introduction}>
        <Text variant="screenTitle" role="heading" align={align}>
          {title}
        </Text>
        <Text variant="article" color="textSecondary" align={align}>
          {message}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, minHeight: sizes.listRow },
  step: {
    width: spacing.xl,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  reachedStep: { backgroundColor: colors.accent },
  introduction: { paddingVertical: spacing.sm },
});
