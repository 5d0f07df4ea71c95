import { existsSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { UserError } from '@/models/userError';
import { createBackup } from '@/services/backup/createBackup';
import { inspectBackup, restoreBackup } from '@/services/backup/restoreBackup';
import type { ServiceContext } from '@/services/context';

export async function writeBackupFile(context: ServiceContext, filePath: string): Promise<void> {
  await writeFile(filePath, (await createBackup(context)).text);
}

/** Returns the user's message if the file is refused, otherwise null. */
export async function restoreBackupFile(
  context: ServiceContext,
  filePath: string,
): Promise<string | null> {
  if (!existsSync(filePath)) throw new UserError(`No such file: ${filePath}`);
  const file = {
    name: path.basename(filePath),
    sizeBytes: statSync(filePath).size,
    readText: () => readFile(filePath, 'utf8'),
  };
  try {
    await restoreBackup(context, await inspectBackup(context, file));
    return null;
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}
