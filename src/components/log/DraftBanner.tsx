import { useState, type ReactElement } from 'react';

import { Banner, ConfirmDialog } from '@/components/ui';
import type { LocalDate } from '@/models/time';
import { formatRelativeDate, formatRelativeDateTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

interface DraftBannerProps {
  now: number;
  changedAt: number;
  /** The date that saving would give the session; null for an edit. */
  newSessionDate: LocalDate | null;
  draftName: string;
  /** The draft is shown in place of a session that another screen passed. */
  hasTemplate: boolean;
  onReset: () => void;
}

/**
 * Says that the form opened on a draft, and warns when that draft is not for today. With a
 * template, it opens by asking which of the two to log.
 */
export function DraftBanner({
  now,
  changedAt,
  newSessionDate,
  draftName,
  hasTemplate,
  onReset,
}: DraftBannerProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(hasTemplate);
  const today = toLocalDate(now);
  const isPastDay = newSessionDate !== null && newSessionDate !== today;
  const changeTime = formatRelativeDateTime(changedAt, now);
  const dialogText = hasTemplate
    ? {
        title: 'You have an unsaved session',
        message: `“${draftName}” is still a draft from ${changeTime}. Finish it first, or replace it with the session you just chose.`,
        confirmLabel: 'Replace draft',
        cancelLabel: 'Finish draft',
      }
    : {
        title: 'Discard this draft?',
        message: 'Everything you entered in it will be lost.',
        confirmLabel: 'Discard draft',
      };
  return (
    <>
      <Banner
        icon="file-restore-outline"
        tone={isPastDay ? 'amber' : 'accent'}
        title={`Draft from ${changeTime}`}
        message={
          isPastDay
            ? `It will be logged for ${formatRelativeDate(newSessionDate, today)}. Change the start if that’s wrong.`
            : 'Carry on where you left off.'
        }
        action={{
          label: hasTemplate ? 'Replace' : 'Start over',
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmDialog
        {...dialogText}
        isOpen={isConfirming}
        onConfirm={onReset}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
