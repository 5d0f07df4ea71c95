import { memo, type ReactElement } from 'react';

import { Card, RatingScale, TextField } from '@/components/ui';
import { setDraftValues } from '@/domain/log/draftChanges';
import type { DraftErrors } from '@/domain/log/draftInput';
import { RATING_LABELS } from '@/models/checkIn';

import { FieldAnchor } from './FieldAnchor';
import type { SectionProps, StableFormProps } from './formProps';

interface NotesCardProps extends SectionProps<'feel' | 'name' | 'notes'> {
  /** The name that saving uses while `name` is empty. */
  defaultName: string;
  errors: DraftErrors;
}

interface DraftTextFieldProps extends StableFormProps {
  fieldKey: 'name' | 'notes';
  label: string;
  placeholder: string;
  value: string;
  error: string | undefined;
}

const FeelScale = memo(function FeelScale({
  feel,
  updateDraft,
}: SectionProps<'feel'>): ReactElement {
  return (
    <RatingScale
      label="Feel"
      descriptions={RATING_LABELS.feel}
      value={feel}
      onChange={(rating) =>
        updateDraft((draft) => setDraftValues(draft, { feel: rating === feel ? null : rating }))
      }
    />
  );
});

const DraftTextField = memo(function DraftTextField({
  fieldKey,
  label,
  placeholder,
  value,
  error,
  updateDraft,
  activateField,
}: DraftTextFieldProps): ReactElement {
  const isMultiline = fieldKey === 'notes';
  return (
    <FieldAnchor fieldId={fieldKey}>
      <TextField
        label={label}
        placeholder={placeholder}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        value={value}
        error={error}
        onFocus={() => activateField(null)}
        onChangeText={(text) => updateDraft((draft) => setDraftValues(draft, { [fieldKey]: text }))}
      />
    </FieldAnchor>
  );
});

/** Feel, name and notes. */
export const NotesCard = memo(function NotesCard({
  feel,
  name,
  notes,
  defaultName,
  errors,
  ...form
}: NotesCardProps): ReactElement {
  return (
    <Card gap="lg">
      <FeelScale {...form} feel={feel} />
      <DraftTextField
        {...form}
        fieldKey="name"
        label="Name"
        placeholder={defaultName}
        value={name}
        error={errors.get('name')}
      />
      <DraftTextField
        {...form}
        fieldKey="notes"
        label="Notes"
        placeholder="Cues, aches, what to try next time"
        value={notes}
        error={errors.get('notes')}
      />
    </Card>
  );
});
