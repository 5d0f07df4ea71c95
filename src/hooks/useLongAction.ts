import { useState } from 'react';

import { yieldToEventLoop } from '@/utils/async';
import type { ProgressListener } from '@/utils/progress';

import { useAction } from './useAction';

export interface TaskProgress {
  title: string;
  /** From 0 to 1. */
  share: number;
}

/** Runs `task`, and publishes its progress under `title` until it settles. */
type ProgressTracker = <Result>(
  title: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

export interface LongAction {
  run: () => Promise<void>;
  /** Null except during a tracked task. */
  progress: TaskProgress | null;
}

/** A `useAction` whose slow steps report progress; a picker or share sheet needs none. */
export function useLongAction(
  action: (trackProgress: ProgressTracker) => Promise<unknown>,
  failureSummary: string,
): LongAction {
  const [progress, setProgress] = useState<TaskProgress | null>(null);

  const trackProgress: ProgressTracker = async (title, task) => {
    setProgress({ title, share: 0 });
    try {
      await yieldToEventLoop();
      return await task((share) => setProgress({ title, share }));
    } finally {
      setProgress(null);
    }
  };

  const { run } = useAction(() => action(trackProgress), failureSummary);
  return { run, progress };
}
