import type { ReactElement } from 'react';

import { ListCard, SelectRow, showToast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { SessionDetail } from '@/models/history';
import { reassignSplitDay } from '@/services/sessions/reassignSplitDay';

/** A picker value must be a string, and no split day has an empty id. */
const NO_DAY = '';

export function SplitDayPicker({
  session,
  splitDays,
}: Pick<SessionDetail, 'session' | 'splitDays'>): ReactElement {
  const context = useAppContext();
  const reassign = useAction(async (value: string) => {
    const nextDay = await reassignSplitDay(context, session.id, value === NO_DAY ? null : value);
    if (nextDay) showToast(`Next up: ${nextDay.name}`);
  }, 'The split day couldn’t be changed.');

  return (
    <ListCard>
      <SelectRow
        title="Split day"
        icon="calendar-sync-outline"
        options={[
          ...splitDays.map((day) => ({ value: day.id, label: day.name })),
          { value: NO_DAY, label: 'Not part of my split' },
        ]}
        value={session.splitDayId ?? NO_DAY}
        onChange={reassign.run}
      />
    </ListCard>
  );
}
