import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog, ProgressBar, Stack, Text, useBackHandler } from '@/components/ui';
import type { TaskProgress } from '@/hooks/useLongAction';
import { spacing } from '@/theme/tokens';

function ignoreBack(): void {}

/** Blocks the screen and Android's Back action while `progress` is set. */
export function ProgressDialog({
  progress,
}: {
  progress: TaskProgress | null;
}): ReactElement | null {
  useBackHandler(ignoreBack, progress !== null);
  if (!progress) return null;
  return (
    <Dialog accessibilityLabel={progress.title}>
      <Stack gap="lg" style={styles.content}>
        <Stack gap="xs">
          <Text variant="cardTitle" role="heading">
            {progress.title}
          </Text>
          <Text>Keep Tonus open until this finishes.</Text>
        </Stack>
        <ProgressBar share={progress.share} accessibilityLabel={progress.title} />
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl },
});
