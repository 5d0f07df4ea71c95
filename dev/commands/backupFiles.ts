import { writeFile } from 'node:fs/promises';

import { UserError } from '@/models/userError';
import type { PickedFile } from '@/platform/fileAccess';
import { createBackup } from '@/services/backup/createBackup';
import { inspectBackup, restoreBackup } from '@/services/backup/restoreBackup';
import type { ServiceContext } from '@/services/context';
import { describeError } from '@/utils/errors';

export async function writeBackupFile(context: ServiceContext, filePath: string): Promise<void> {
  const { text } = await createBackup(context);
  await writeFile(filePath, text).catch((error: unknown) => {
    throw new UserError(describeError(error, `Cannot write ${filePath}`), { cause: error });
  });
}

/** Returns the user's message if the file is refused, otherwise null. */
export async function restoreBackupFile(
  context: ServiceContext,
  file: PickedFile,
): Promise<string | null> {
  try {
    await restoreBackup(context, await inspectBackup(context, file));
    return null;
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}
