import type { DraftErrors } from '@/domain/log/draftInput';
import type { FormSections } from '@/domain/log/formSections';
import type { NumericField } from '@/domain/log/numericFields';
import type { UpdateDraft } from '@/hooks/useSessionDraft';
import type { SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';

/** What every section of the log form receives. */
export interface FormProps {
  data: SessionFormData;
  draft: SessionDraft;
  sections: FormSections;
  /** Empty until the first attempt to save. */
  errors: DraftErrors;
  /** The field that the keypad edits. */
  activeField: NumericField | null;
  updateDraft: UpdateDraft;
  /** Opens the keypad on `field`, or closes it for null. Has a stable identity. */
  activateField: (field: NumericField | null) => void;
}
