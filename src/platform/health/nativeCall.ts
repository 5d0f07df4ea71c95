import type { HealthReadFailure } from '@/models/healthSync';

import { HealthReadError } from './healthSource';

const QUERY_TIMEOUT_MS = 30_000;
/** A permission prompt stays open until the user answers it. */
export const PROMPT_TIMEOUT_MS = 600_000;

/** The fields that HealthKit callback errors and Health Connect rejections share. */
export interface NativeError {
  code?: string;
  message?: string;
}

type NativeCaller = <T>(name: string, call: () => Promise<T>, timeoutMs?: number) => Promise<T>;

/** Returns a function that runs a native call with a timeout and rejects with `HealthReadError`. */
export function createNativeCaller(
  classifyError: (error: NativeError) => HealthReadFailure,
): NativeCaller {
  return async (name, call, timeoutMs = QUERY_TIMEOUT_MS) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new HealthReadError('timeout', `${name} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
    });
    try {
      return await Promise.race([call(), timeout]);
    } catch (cause) {
      if (cause instanceof HealthReadError) throw cause;
      const error = cause as NativeError;
      throw new HealthReadError(classifyError(error), `${name} failed: ${error.message}`, {
        cause,
      });
    } finally {
      clearTimeout(timer);
    }
  };
}
