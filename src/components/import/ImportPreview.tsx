import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { ProgressDialog } from '@/components/data/ProgressDialog';
import { Button, ConfirmDialog, EmptyState, Screen, Text } from '@/components/ui';
import { useImportPreview } from '@/hooks/useImportPreview';
import type { PickedLog } from '@/hooks/useLogPicker';
import type { ImportSummary } from '@/models/import';
import { findMissingAnswer } from '@/services/import/importCsv';
import { formatCount } from '@/utils/format';

import { ImportQuestions } from './ImportQuestions';
import { SummaryCard } from './SummaryCard';
import { SummaryDetails } from './SummaryDetails';
import { UnmatchedExercises } from './UnmatchedExercises';

const SKELETON_HEIGHTS = [220, 180, 140];
const MISSING_ANSWER_HINTS = {
  dateOrder: 'First choose which way round the dates are.',
  unit: 'First choose kilograms or pounds.',
};

interface ImportPreviewProps {
  picked: PickedLog;
  onImported: (summary: ImportSummary) => void;
  onCancel: () => void;
}

function NothingToImport({ duplicateSessionCount }: ImportSummary): ReactElement {
  const message =
    duplicateSessionCount > 0
      ? `Tonus already has ${formatCount(duplicateSessionCount, 'session')} from this file. A later export adds only the new ones.`
      : 'Every session in this file is dated in the future. Check the date on this phone.';
  return (
    <EmptyState
      illustration={duplicateSessionCount > 0 ? 'check-all' : 'calendar-alert'}
      title="Nothing new to import"
      message={message}
    />
  );
}

export function ImportPreview({
  picked: { fileName, log },
  onImported,
  onCancel,
}: ImportPreviewProps): ReactElement {
  const { preview, answers, updateAnswers, exercisesByName, mapExercise, save } = useImportPreview(
    log,
    onImported,
  );
  const [isDiscarding, setIsDiscarding] = useState(false);
  const missingQuestion = findMissingAnswer(log, answers)?.question;
  const areDatesKnown = missingQuestion !== 'dateOrder';
  const sessionCount = preview.data?.sessionCount;
  const isEmpty = sessionCount === 0 && areDatesKnown;

  // Every way back leads to the choice of file, not out of the screen.
  usePreventRemove(true, () => {
    if (save.progress) return;
    if (exercisesByName.size > 0) setIsDiscarding(true);
    else onCancel();
  });

  const footer = isEmpty ? (
    <Button label="Choose another file" variant="secondary" onPress={onCancel} />
  ) : (
    <>
      <Button
        label={sessionCount ? `Import ${formatCount(sessionCount, 'session')}` : 'Import'}
        isDisabled={!sessionCount || missingQuestion !== undefined}
        onPress={save.run}
      />
      <Text variant="detail" align="center">
        {missingQuestion
          ? MISSING_ANSWER_HINTS[missingQuestion]
          : 'Nothing you’ve logged is overwritten.'}
      </Text>
    </>
  );

  return (
    <Screen header={<StackHeader title="Review import" />} footer={footer}>
      <DataView state={preview} skeletonHeights={SKELETON_HEIGHTS}>
        {(summary) => (
          <>
            {isEmpty ? (
              <NothingToImport {...summary} />
            ) : (
              <SummaryCard
                source={log.source}
                fileName={fileName}
                summary={summary}
                areDatesKnown={areDatesKnown}
              />
            )}
            <ImportQuestions
              log={log}
              answers={answers}
              isUnitNeeded={!isEmpty}
              onChange={updateAnswers}
            />
            <UnmatchedExercises
              unmatchedExercises={summary.unmatchedExercises}
              exercisesByName={exercisesByName}
              onChange={mapExercise}
            />
            <SummaryDetails summary={summary} unreadableRowMessage={log.unreadableRowMessage} />
          </>
        )}
      </DataView>
      <ProgressDialog progress={save.progress} />
      <ConfirmDialog
        isOpen={isDiscarding}
        title="Discard this import?"
        message="Your exercise matches haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep reviewing"
        onConfirm={onCancel}
        onCancel={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
