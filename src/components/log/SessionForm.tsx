import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/common/StackHeader';
import { Card, EffortScale, Screen } from '@/components/ui';
import { setDraftValues } from '@/domain/log/draftChanges';
import {
  calculateDraftLoad,
  toSessionInput,
  validateDraft,
  type DraftErrors,
} from '@/domain/log/draftInput';
import { getFormSections } from '@/domain/log/formSections';
import { getFieldId, type NumericField } from '@/domain/log/numericFields';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { useSessionExit } from '@/hooks/useSessionExit';
import type { SessionTemplate } from '@/models/session';
import type { SessionFormData } from '@/models/sessionForm';
import { useSettingsStore } from '@/stores/settingsStore';
import { spacing } from '@/theme/tokens';

import { ActivityTypeChips } from './ActivityTypeChips';
import { DetailCards } from './DetailCards';
import { DiscardDialog } from './DiscardDialog';
import { DraftBanner } from './DraftBanner';
import { ExerciseList } from './ExerciseList';
import { AnchorContext, useFieldScroll } from './FieldAnchor';
import { FieldKeypad } from './FieldKeypad';
import { MeasurementTiles } from './MeasurementTiles';
import { MusclesCard } from './MusclesCard';
import { RepeatButton } from './RepeatButton';
import { SaveBar } from './SaveBar';
import { SourceCard } from './SourceCard';
import type { FormProps } from './formProps';

interface SessionFormProps {
  title: string;
  data: SessionFormData;
  template: SessionTemplate | undefined;
}

const NO_ERRORS: DraftErrors = new Map();

export function SessionForm({ title, data, template }: SessionFormProps): ReactElement {
  const birthYear = useSettingsStore((settings) => settings.birthYear);
  const { draft, updateDraft, ...draftState } = useSessionDraft(data, template);
  const exit = useSessionExit(draft, draftState.clearStoredDraft);
  const { anchorViews, scrollRef, contentRef, scrollToField } = useFieldScroll();
  const [activeField, setActiveField] = useState<NumericField | null>(null);
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const isEditing = draft.sessionId !== null;
  const errors = validateDraft(draft, data);

  const activateField = useCallback((field: NumericField | null) => {
    if (field) Keyboard.dismiss();
    setActiveField(field);
  }, []);

  useEffect(() => {
    if (activeField) scrollToField(getFieldId(activeField));
  }, [activeField, scrollToField]);

  function submitDraft(): void {
    const [firstError] = errors;
    if (!firstError) {
      void exit.saveInput(toSessionInput(draft, data));
      return;
    }
    const [fieldId, message] = firstError;
    Keyboard.dismiss();
    setIsShowingErrors(true);
    scrollToField(fieldId);
    AccessibilityInfo.announceForAccessibility(message);
  }

  const form: FormProps = {
    data,
    draft,
    sections: getFormSections(draft.activityType, data.storedSession),
    errors: isShowingErrors && errors.size > 0 ? errors : NO_ERRORS,
    activeField,
    updateDraft,
    activateField,
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader title={title} isModal>
          <RepeatButton {...form} />
        </StackHeader>
      }
      footer={
        activeField ? (
          <FieldKeypad {...form} field={activeField} />
        ) : (
          <SaveBar
            load={calculateDraftLoad(draft, data, errors, birthYear)}
            label={isEditing ? 'Save changes' : 'Save session'}
            isSaving={exit.isSaving}
            onSave={submitDraft}
          />
        )
      }
    >
      <AnchorContext value={anchorViews}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {draftState.restoredChangedAt !== null && (
            <DraftBanner
              {...form}
              changedAt={draftState.restoredChangedAt}
              hasTemplate={template !== undefined}
              onReset={() => {
                activateField(null);
                draftState.resetDraft();
              }}
            />
          )}
          <ActivityTypeChips
            value={draft.activityType}
            onChange={(activityType) => {
              activateField(null);
              draftState.changeActivityType(activityType);
            }}
          />
          <SourceCard {...form} />
          <MeasurementTiles {...form} />
          <Card>
            <EffortScale
              value={draft.rpe}
              onChange={(rpe) => updateDraft((previous) => setDraftValues(previous, { rpe }))}
              onClear={() => updateDraft((previous) => setDraftValues(previous, { rpe: null }))}
            />
          </Card>
          {form.sections.hasExercises && <ExerciseList {...form} />}
          <MusclesCard {...form} />
          <DetailCards {...form} />
        </View>
      </AnchorContext>
      <DiscardDialog exit={exit} isEditing={isEditing} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
