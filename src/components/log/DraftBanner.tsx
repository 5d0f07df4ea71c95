import { useState, type ReactElement } from 'react';

import { Banner, ConfirmDialog } from '@/components/ui';
import { resolveDraftStart } from '@/domain/log/draftTime';
import { formatRelativeDate, formatRelativeDateTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

import type { FormProps } from './formProps';

interface DraftBannerProps extends FormProps {
  changedAt: number;
  /** The draft is shown in place of a session that another screen passed. */
  hasTemplate: boolean;
  onReset: () => void;
}

/** Says that the form opened on a draft, and warns when that draft is not for today. */
export function DraftBanner({
  data,
  draft,
  changedAt,
  hasTemplate,
  onReset,
}: DraftBannerProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const today = toLocalDate(data.now);
  const date = toLocalDate(resolveDraftStart(draft, data.now));
  const isPastDay = draft.sessionId === null && date !== today;
  const advice = hasTemplate
    ? 'Finish it, or start over with the session you just chose.'
    : 'Carry on where you left off.';
  return (
    <>
      <Banner
        icon="file-restore-outline"
        tone={isPastDay ? 'amber' : 'accent'}
        title={`Draft from ${formatRelativeDateTime(changedAt, data.now)}`}
        message={
          isPastDay
            ? `It will be logged for ${formatRelativeDate(date, today)}. Change the start if that’s wrong.`
            : advice
        }
        action={{ label: 'Start over', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard this draft?"
        message="Everything you entered in it will be lost."
        confirmLabel="Discard draft"
        onConfirm={onReset}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
