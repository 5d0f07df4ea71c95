import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import type { BackupRestore } from '@/hooks/useBackupRestore';
import { hasRows } from '@/models/snapshot';
import { formatDate, formatTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

import { DataComparison } from './DataComparison';
import { ProgressDialog } from './ProgressDialog';

/** Shows the current step of a restore: progress, a refusal or the confirmation. */
export function RestoreDialogs({ restore }: { restore: BackupRestore }): ReactElement {
  const { step } = restore;
  if (step.status === 'idle') return <ProgressDialog progress={restore.progress} />;

  if (step.status === 'refused') {
    return (
      <ConfirmDialog
        isOpen
        title="Can’t restore this file"
        message={`${step.message} Nothing on this phone was changed.`}
        confirmLabel="Choose another"
        cancelLabel="Close"
        isDestructive={false}
        onConfirm={restore.chooseFile}
        onCancel={restore.cancelRestore}
      />
    );
  }

  const { createdAt, summary } = step.backup;
  const origin = `Created ${formatDate(toLocalDate(createdAt), 'withYear')} at ${formatTime(createdAt)}.`;
  const hasPhoneData = hasRows(step.phoneSummary.rowCounts);
  return (
    <ConfirmDialog
      isOpen
      title="Restore this backup?"
      message={
        hasPhoneData
          ? `${origin} It replaces all data and settings on this phone. This can’t be undone.`
          : `${origin} Your history, split and settings will be copied to this phone.`
      }
      confirmLabel={hasPhoneData ? 'Replace my data' : 'Restore'}
      isDestructive={hasPhoneData}
      onConfirm={restore.confirmRestore}
      onCancel={restore.cancelRestore}
    >
      <DataComparison phone={step.phoneSummary} backup={summary} />
    </ConfirmDialog>
  );
}
