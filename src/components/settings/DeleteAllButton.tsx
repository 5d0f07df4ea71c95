import { useState, type ReactElement } from 'react';

import { describeLastBackup } from '@/components/data/backupLabels';
import { Banner, Button, ConfirmDialog, showToast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { DataSummary } from '@/models/backup';
import { loadDataSummary } from '@/services/dataSummary';
import { deleteAllData } from '@/services/deleteAllData';
import { replaceAllData } from '@/stores/replaceAllData';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatCount } from '@/utils/format';

const BACKUP_WARNINGS = {
  withoutBackup: 'Only a backup file can bring your data back.',
  // A backup counts as created even if its share sheet was cancelled.
  withBackup: 'Check that you saved that file. Nothing else can bring your data back.',
};

function describeDeletion({ rowCounts }: DataSummary): string {
  const history = `${formatCount(rowCounts.sessions, 'session')}, ${formatCount(rowCounts.checkIns, 'check-in')}`;
  return `This removes ${history}, your split, settings and saved health readings from Tonus. Your phone’s health app isn’t changed.`;
}

export function DeleteAllButton(): ReactElement {
  const context = useAppContext();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  // Set while the confirmation is open.
  const [summary, setSummary] = useState<DataSummary | null>(null);

  const request = useAction(
    async () => setSummary(await loadDataSummary(context)),
    'Your data couldn’t be read.',
  );
  const deletion = useAction(async () => {
    try {
      await replaceAllData(context, () => deleteAllData(context));
      showToast('All data deleted');
    } finally {
      setSummary(null);
    }
  }, 'Your data couldn’t be deleted.');

  return (
    <>
      <Button
        label="Delete all data"
        variant="danger"
        icon="trash-can-outline"
        onPress={request.run}
      />
      {summary && (
        <ConfirmDialog
          isOpen
          title="Delete all data?"
          message={describeDeletion(summary)}
          confirmLabel="Delete everything"
          isBusy={deletion.isRunning}
          onConfirm={deletion.run}
          onCancel={() => setSummary(null)}
        >
          <Banner
            icon="alert-outline"
            title={describeLastBackup(lastBackupAt, context.getNow())}
            message={
              lastBackupAt === null ? BACKUP_WARNINGS.withoutBackup : BACKUP_WARNINGS.withBackup
            }
          />
        </ConfirmDialog>
      )}
    </>
  );
}
