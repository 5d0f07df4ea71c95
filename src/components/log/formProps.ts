import type { DraftErrors } from '@/domain/log/draftInput';
import type { FormSections } from '@/domain/log/formSections';
import type { NumericField } from '@/domain/log/numericFields';
import type { UpdateDraft } from '@/hooks/useSessionDraft';
import type { SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';

/** The props that keep their identity while the user types. */
export interface StableFormProps {
  data: SessionFormData;
  sections: FormSections;
  updateDraft: UpdateDraft;
  /** Opens the keypad on `field`, or closes it for null. */
  activateField: (field: NumericField | null) => void;
}

export interface FormProps extends StableFormProps {
  draft: SessionDraft;
  /** Empty until the first attempt to save. */
  errors: DraftErrors;
  /** The field that the keypad edits. */
  activeField: NumericField | null;
}

/** A memoised section takes only the draft values `Key`, so that other changes do not render it. */
export type SectionProps<Key extends keyof SessionDraft> = StableFormProps &
  Pick<SessionDraft, Key>;
