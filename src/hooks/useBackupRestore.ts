import { useState } from 'react';

import { playSuccessHaptic, showToast } from '@/components/ui';
import type { Backup, DataSummary } from '@/models/backup';
import { inspectBackup, restoreBackup } from '@/services/backup/restoreBackup';
import { loadDataSummary } from '@/services/dataSummary';
import { replaceAllData } from '@/stores/replaceAllData';
import { startHealthSync } from '@/stores/syncStore';
import { describeError } from '@/utils/errors';

import { useAppContext } from './useAppContext';
import { useLongAction, type TaskProgress } from './useLongAction';

type RestoreStep =
  | { status: 'idle' }
  | { status: 'refused'; message: string }
  | { status: 'confirming'; backup: Backup; phoneSummary: DataSummary };

export interface BackupRestore {
  step: RestoreStep;
  progress: TaskProgress | null;
  chooseFile: () => void;
  confirmRestore: () => void;
  cancelRestore: () => void;
}

const IDLE: RestoreStep = { status: 'idle' };

/** Picks and validates a backup file, and restores it once the user confirms. */
export function useBackupRestore(): BackupRestore {
  const context = useAppContext();
  const [step, setStep] = useState<RestoreStep>(IDLE);

  const inspection = useLongAction(async (trackProgress) => {
    setStep(IDLE);
    const file = await context.files.pickFile();
    if (!file) return;
    try {
      const backup = await trackProgress('Checking your backup', (onProgress) =>
        inspectBackup(context, file, onProgress),
      );
      setStep({ status: 'confirming', backup, phoneSummary: await loadDataSummary(context) });
    } catch (error) {
      setStep({ status: 'refused', message: describeError(error, 'This file couldn’t be read.') });
    }
  }, 'The file couldn’t be opened.');

  const restoration = useLongAction(async (trackProgress) => {
    if (step.status !== 'confirming') return;
    setStep(IDLE);
    await trackProgress('Restoring your backup', (onProgress) =>
      replaceAllData(context, () => restoreBackup(context, step.backup, onProgress)),
    );
    playSuccessHaptic();
    showToast('Backup restored');
    void startHealthSync(context);
  }, 'The backup couldn’t be restored. Your data is unchanged.');

  return {
    step,
    progress: inspection.progress ?? restoration.progress,
    chooseFile: inspection.run,
    confirmRestore: restoration.run,
    cancelRestore: () => setStep(IDLE),
  };
}
