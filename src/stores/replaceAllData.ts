import type { ServiceContext } from '@/services/context';

import { hydrateStores } from './hydrateStores';
import { runWithoutHealthSync } from './syncStore';

/** Runs a restore or a deletion with no sync in progress, then reloads every store. */
export function replaceAllData(context: ServiceContext, task: () => Promise<void>): Promise<void> {
  return runWithoutHealthSync(async () => {
    try {
      await task();
    } finally {
      // A task that fails after its commit has still changed the data.
      await hydrateStores(context);
    }
  });
}
