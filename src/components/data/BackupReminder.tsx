import { useCallback, type ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useBackupCreation } from '@/hooks/useBackupCreation';
import { useScreenData } from '@/hooks/useScreenData';
import { isBackupReminderDue } from '@/services/backup/backupReminder';
import type { ServiceContext } from '@/services/context';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { ProgressDialog } from './ProgressDialog';
import { describeLastBackup } from './backupLabels';

export function BackupReminder(): ReactElement | null {
  const context = useAppContext();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  const backupReminderDismissedAt = useSettingsStore(
    (settings) => settings.backupReminderDismissedAt,
  );
  const { data: isDue } = useScreenData(
    useCallback(
      (serviceContext: ServiceContext) =>
        isBackupReminderDue(serviceContext, { lastBackupAt, backupReminderDismissedAt }),
      [lastBackupAt, backupReminderDismissedAt],
    ),
  );
  const backup = useBackupCreation();
  const dismissal = useAction(
    () => updateSettings(context, { backupReminderDismissedAt: context.getNow() }),
    'The reminder couldn’t be dismissed.',
  );

  if (!isDue) return null;
  return (
    <>
      <Banner
        icon="content-save-outline"
        tone="accent"
        title="Back up your training"
        message={`${describeLastBackup(lastBackupAt, context.getNow())}. Your latest entries exist only on this phone.`}
        action={{ label: 'Back up now', onPress: backup.run }}
        onDismiss={dismissal.run}
      />
      <ProgressDialog progress={backup.progress} />
    </>
  );
}
