import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { ProgressDialog } from '@/components/data/ProgressDialog';
import { Button, EmptyState, Screen, Text } from '@/components/ui';
import { useLogPicker, type PickedLog } from '@/hooks/useLogPicker';

import { ExportSteps } from './ExportSteps';

export function ImportStart({ onPicked }: { onPicked: (picked: PickedLog) => void }): ReactElement {
  const { run, progress, refusal } = useLogPicker(onPicked);
  return (
    <Screen
      // Remounting scrolls to the top, where a refusal appears.
      key={refusal?.message}
      header={<StackHeader title="Import" />}
      footer={
        <>
          <Button label={refusal ? 'Choose another file' : 'Choose a CSV file'} onPress={run} />
          <Text variant="detail" align="center">
            You see a preview before anything is saved.
          </Text>
        </>
      }
    >
      {refusal ? (
        <EmptyState
          illustration="file-alert-outline"
          tone="red"
          title={`Couldn’t import ${refusal.fileName}`}
          message={refusal.message}
        />
      ) : (
        <EmptyState
          illustration="tray-arrow-down"
          title="Start with your full history"
          message="Your past workouts give you records, muscle familiarity and training load from day one. The file never leaves this phone."
        />
      )}
      <ExportSteps />
      <ProgressDialog progress={progress} />
    </Screen>
  );
}
