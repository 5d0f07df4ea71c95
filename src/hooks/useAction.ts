import { useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import { invalidateScreenData } from '@/stores/revisionStore';
import { describeError } from '@/utils/errors';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps a user action that writes. A second call while it runs is ignored, success refreshes
 * every screen, and a failure shows a toast that starts with `failureSummary`.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureSummary: string,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
      invalidateScreenData();
    } catch (error) {
      showToast(describeError(error, failureSummary), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
