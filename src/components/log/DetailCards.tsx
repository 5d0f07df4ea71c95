import type { ReactElement } from 'react';

import { Card, ListCard, RatingScale, TextField } from '@/components/ui';
import { getDefaultSessionName } from '@/domain/log/createDraft';
import { setDraftValues } from '@/domain/log/draftChanges';
import { RATING_LABELS } from '@/models/checkIn';
import { EQUIPMENT_LABELS, PATTERN_LABELS } from '@/models/exercise';
import type { DraftValues } from '@/models/sessionDraft';

import { FieldAnchor } from './FieldAnchor';
import { MultiSelectRow } from './MultiSelectRow';
import { SportRow } from './SportRow';
import type { FormProps } from './formProps';

/** The optional fields: patterns, equipment, feel, name and notes. */
export function DetailCards(form: FormProps): ReactElement {
  const { data, draft, sections, errors, updateDraft, activateField } = form;
  const splitDayId = sections.hasSplitDay ? draft.splitDayId : null;

  function changeValues(changes: Partial<DraftValues>): void {
    updateDraft((previous) => setDraftValues(previous, changes));
  }

  return (
    <>
      {sections.hasExercises && (
        <ListCard>
          <MultiSelectRow
            title="Movement patterns"
            icon="swap-vertical"
            labels={PATTERN_LABELS}
            values={draft.patterns}
            onChange={(patterns) => changeValues({ patterns })}
          />
          <MultiSelectRow
            title="Equipment"
            icon="weight"
            labels={EQUIPMENT_LABELS}
            values={draft.equipment}
            onChange={(equipment) => changeValues({ equipment })}
          />
          {sections.sportPosition === 'details' && <SportRow {...form} />}
        </ListCard>
      )}
      <Card gap="lg">
        <RatingScale
          label="Feel"
          descriptions={RATING_LABELS.feel}
          value={draft.feel}
          onChange={(feel) => changeValues({ feel: feel === draft.feel ? null : feel })}
        />
        <FieldAnchor fieldId="name">
          <TextField
            label="Name"
            placeholder={getDefaultSessionName({ ...draft, splitDayId }, data.splitDays)}
            returnKeyType="done"
            value={draft.name}
            error={errors.get('name')}
            onFocus={() => activateField(null)}
            onChangeText={(name) => changeValues({ name })}
          />
        </FieldAnchor>
        <FieldAnchor fieldId="notes">
          <TextField
            label="Notes"
            placeholder="Cues, aches, what to try next time"
            multiline
            value={draft.notes}
            error={errors.get('notes')}
            onFocus={() => activateField(null)}
            onChangeText={(notes) => changeValues({ notes })}
          />
        </FieldAnchor>
      </Card>
    </>
  );
}
