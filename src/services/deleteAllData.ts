import { compactDatabase, deleteAllRows } from '@/database/snapshotRepository';
import { UserError } from '@/models/userError';
import { describeError } from '@/utils/errors';

import type { ServiceContext } from './context';
import { removeStoredValues } from './storedValues';

/** Holds the step that an unfinished deletion runs next. Only the `rows` step deletes records. */
const PENDING_STEP_KEY = 'tonus.pendingDeletion';
type DeletionStep = 'rows' | 'storedValues' | 'files';

function savePendingStep({ storage }: ServiceContext, step: DeletionStep): Promise<void> {
  return storage.setItem(PENDING_STEP_KEY, step);
}

async function deleteRows(context: ServiceContext): Promise<void> {
  try {
    await context.database.write(deleteAllRows);
    await savePendingStep(context, 'storedValues');
  } catch (error) {
    // The app stays in use after this failure, so the next launch must not delete its records.
    await context.storage.removeItem(PENDING_STEP_KEY);
    throw error;
  }
}

async function deleteStoredValues(context: ServiceContext): Promise<void> {
  await removeStoredValues(context.storage, PENDING_STEP_KEY);
  await savePendingStep(context, 'files');
}

async function deleteFileRemnants(context: ServiceContext): Promise<void> {
  await context.files.deleteTemporaryFiles();
  await context.database.read(compactDatabase);
  await context.storage.removeItem(PENDING_STEP_KEY);
}

/** Runs the remaining steps of a deletion that has started, if there is one. */
export async function resumePendingDeletion(context: ServiceContext): Promise<void> {
  const step = (await context.storage.getItem(PENDING_STEP_KEY)) as DeletionStep | null;
  if (step === null) return;
  if (step === 'rows') await deleteRows(context);
  try {
    if (step !== 'files') await deleteStoredValues(context);
    await deleteFileRemnants(context);
  } catch (error) {
    const summary = 'Your history was deleted. Tonus will clear what’s left when it next opens.';
    throw new UserError(describeError(error, summary), { cause: error });
  }
}

/** Deletes every row, stored value and temporary file. No health sync may run meanwhile. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  await savePendingStep(context, 'rows');
  await resumePendingDeletion(context);
}
