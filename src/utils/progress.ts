import { yieldToEventLoop } from './async';

/** Receives the completed share of an operation, from 0 to 1. */
export type ProgressListener = (share: number) => void;

/** Returns a function that adds completed items, reports the share and lets the UI render it. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener | undefined,
): (itemCount: number) => Promise<void> {
  let completedCount = 0;
  return (itemCount) => {
    completedCount += itemCount;
    onProgress?.(completedCount / totalCount);
    return yieldToEventLoop();
  };
}
