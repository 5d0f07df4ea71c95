import { useState } from 'react';

import type { WorkoutLog } from '@/domain/import/workoutLog';
import { readWorkoutLog } from '@/services/import/readWorkoutLog';
import { describeError } from '@/utils/errors';

import { useAppContext } from './useAppContext';
import { useLongAction, type LongAction } from './useLongAction';

export interface PickedLog {
  fileName: string;
  log: WorkoutLog;
}

interface Refusal {
  fileName: string;
  message: string;
}

/** Picks and parses a file. A refusal stays in state, because it is too long for a toast. */
export function useLogPicker(
  onPicked: (picked: PickedLog) => void,
): LongAction & { refusal: Refusal | null } {
  const context = useAppContext();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const action = useLongAction(async (trackProgress) => {
    const file = await context.files.pickFile();
    if (!file) return;
    setRefusal(null);
    try {
      const log = await trackProgress('Reading your file', (onProgress) =>
        readWorkoutLog(context, file, onProgress),
      );
      onPicked({ fileName: file.name, log });
    } catch (error) {
      setRefusal({ fileName: file.name, message: describeError(error, 'It couldn’t be read.') });
    }
  }, 'The file couldn’t be opened.');

  return { ...action, refusal };
}
