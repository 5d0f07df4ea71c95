import { createBackup } from '@/services/backup/createBackup';
import { updateSettings } from '@/stores/settingsStore';

import { useAppContext } from './useAppContext';
import { useLongAction, type LongAction } from './useLongAction';

export function useBackupCreation(): LongAction {
  const context = useAppContext();
  return useLongAction(async (trackProgress) => {
    const lastBackupAt = context.getNow();
    const file = await trackProgress('Creating your backup', (onProgress) =>
      createBackup(context, onProgress),
    );
    // Neither platform reports whether the user saved the file or cancelled the sheet.
    await context.files.shareFile(file);
    await updateSettings(context, { lastBackupAt });
  }, 'Your backup couldn’t be created.');
}
