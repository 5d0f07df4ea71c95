import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { ActivityTypeChips } from '@/components/common/ActivityTypeChips';
import { Screen } from '@/components/ui';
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
import type { ActivityType } from '@/models/activity';
import type { SessionTemplate } from '@/models/session';
import type { SessionFormData } from '@/models/sessionForm';
import { useSettingsStore } from '@/stores/settingsStore';
import { spacing } from '@/theme/tokens';
import { toLocalDate } from '@/utils/time';

import { DiscardDialog } from './DiscardDialog';
import { DraftBanner } from './DraftBanner';
import { AnchorContext, useFieldScroll } from './FieldAnchor';
import { FieldKeypad } from './FieldKeypad';
import { FormHeader } from './FormHeader';
import { SaveBar } from './SaveBar';
import { SessionFields } from './SessionFields';
import type { FormProps, StableFormProps } from './formProps';

interface SessionFormProps {
  title: string;
  data: SessionFormData;
  template: SessionTemplate | undefined;
}

const NO_ERRORS: DraftErrors = new Map();

export function SessionForm({ title, data, template }: SessionFormProps): ReactElement {
  const birthYear = useSettingsStore((settings) => settings.birthYear);
  const { draft, updateDraft, changeActivityType, ...draftState } = useSessionDraft(data, template);
  const exit = useSessionExit(draft, draftState.clearStoredDraft);
  const { anchorViews, scrollRef, contentRef, scrollToField } = useFieldScroll();
  const [activeField, setActiveField] = useState<NumericField | null>(null);
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const isEditing = draft.sessionId !== null;
  const input = toSessionInput(draft, data);
  const errors = validateDraft(draft, data);
  const sections = useMemo(
    () => getFormSections(draft.activityType, data.storedSession),
    [draft.activityType, data.storedSession],
  );

  const activateField = useCallback((field: NumericField | null) => {
    if (field) Keyboard.dismiss();
    setActiveField(field);
  }, []);

  const selectType = useCallback(
    (activityType: ActivityType) => {
      setActiveField(null);
      changeActivityType(activityType);
    },
    [changeActivityType],
  );

  useEffect(() => {
    if (activeField) scrollToField(getFieldId(activeField));
  }, [activeField, scrollToField]);

  function submitDraft(): void {
    const [firstError] = errors;
    if (!firstError) {
      void exit.saveInput(input);
      return;
    }
    const [fieldId, message] = firstError;
    Keyboard.dismiss();
    setIsShowingErrors(true);
    scrollToField(fieldId);
    AccessibilityInfo.announceForAccessibility(message);
  }

  const stableProps: StableFormProps = { data, sections, updateDraft, activateField };
  const form: FormProps = {
    ...stableProps,
    draft,
    errors: isShowingErrors && errors.size > 0 ? errors : NO_ERRORS,
    activeField,
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <FormHeader
          {...stableProps}
          title={title}
          activityType={draft.activityType}
          splitDayId={draft.splitDayId}
        />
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
              now={data.now}
              changedAt={draftState.restoredChangedAt}
              newSessionDate={isEditing ? null : toLocalDate(input.start)}
              draftName={input.name}
              hasTemplate={template !== undefined}
              onReset={() => {
                activateField(null);
                draftState.resetDraft();
              }}
            />
          )}
          <ActivityTypeChips value={draft.activityType} onChange={selectType} />
          <SessionFields {...form} />
        </View>
      </AnchorContext>
      <DiscardDialog exit={exit} isEditing={isEditing} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
