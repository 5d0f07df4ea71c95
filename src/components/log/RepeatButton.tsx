import { useState, type ReactElement } from 'react';

import { joinFacts } from '@/components/common/joinFacts';
import { getSessionIcon } from '@/components/common/sessionIcons';
import { Chip, IconButton, ListRow, Sheet, Stack, Text, useIsCompact } from '@/components/ui';
import { listRepeatableSessions, repeatSession } from '@/domain/log/createDraft';
import type { SessionWithSets } from '@/models/session';
import { capitalizeText, formatCount, formatDuration, formatRelativeDate } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

import type { SectionProps } from './formProps';

const LABEL = 'Repeat last';

function describeSession(session: SessionWithSets, now: number): string {
  const exerciseCount = new Set(session.topSets.map(({ exerciseId }) => exerciseId)).size;
  return joinFacts([
    capitalizeText(formatRelativeDate(session.localDate, toLocalDate(now))),
    formatDuration(session.durationMin),
    ...(exerciseCount > 0 ? [formatCount(exerciseCount, 'exercise')] : []),
  ]);
}

/** Offers the latest session of each kind. Absent until there is one. */
export function RepeatButton({
  data,
  activityType,
  splitDayId,
  updateDraft,
  activateField,
}: SectionProps<'activityType' | 'splitDayId'>): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = useIsCompact();
  if (data.recentSessions.length === 0) return null;

  function openSheet(): void {
    activateField(null);
    setIsOpen(true);
  }

  function selectSession(session: SessionWithSets): void {
    setIsOpen(false);
    updateDraft((previous) => repeatSession(previous, session, data));
  }

  return (
    <>
      {isCompact ? (
        <IconButton icon="repeat" accessibilityLabel={LABEL} onPress={openSheet} />
      ) : (
        <Chip label={LABEL} icon="repeat" onPress={openSheet} />
      )}
      <Sheet title={LABEL} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>Replaces the exercises, muscles, duration and effort in this form.</Text>
        <Stack>
          {listRepeatableSessions({ activityType, splitDayId }, data).map((session) => (
            <ListRow
              key={session.id}
              icon={getSessionIcon(session)}
              title={session.name}
              subtitle={describeSession(session, data.now)}
              onPress={() => selectSession(session)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
