import { memo, type ReactElement } from 'react';

import { ListCard } from '@/components/ui';
import { setDraftValues } from '@/domain/log/draftChanges';
import { EQUIPMENT_LABELS, PATTERN_LABELS } from '@/models/exercise';

import { MultiSelectRow } from './MultiSelectRow';
import { SportRow } from './SportRow';
import type { SectionProps } from './formProps';

/** Movement patterns, equipment and, where it is only a detail, the sport. */
export const MovementCard = memo(function MovementCard(
  props: SectionProps<'activityType' | 'sport' | 'patterns' | 'equipment'>,
): ReactElement {
  const { sections, updateDraft } = props;
  return (
    <ListCard>
      <MultiSelectRow
        title="Movement patterns"
        icon="swap-vertical"
        labels={PATTERN_LABELS}
        values={props.patterns}
        onChange={(patterns) => updateDraft((draft) => setDraftValues(draft, { patterns }))}
      />
      <MultiSelectRow
        title="Equipment"
        icon="weight"
        labels={EQUIPMENT_LABELS}
        values={props.equipment}
        onChange={(equipment) => updateDraft((draft) => setDraftValues(draft, { equipment }))}
      />
      {sections.sportPosition === 'details' && <SportRow {...props} />}
    </ListCard>
  );
});
