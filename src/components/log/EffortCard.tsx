import { memo, type ReactElement } from 'react';

import { Card, EffortScale } from '@/components/ui';
import { setDraftValues } from '@/domain/log/draftChanges';

import type { SectionProps } from './formProps';

export const EffortCard = memo(function EffortCard({
  rpe,
  updateDraft,
}: SectionProps<'rpe'>): ReactElement {
  function changeRpe(value: number | null): void {
    updateDraft((draft) => setDraftValues(draft, { rpe: value }));
  }
  return (
    <Card>
      <EffortScale value={rpe} onChange={changeRpe} onClear={() => changeRpe(null)} />
    </Card>
  );
});
