import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupPayloadSchema,
  type BackupPayload,
} from '@/models/backup';
import { UserError } from '@/models/userError';
import type { ServiceContext } from '@/services/context';
import { EXPORT_FORMAT } from '@/services/export/exportJson';
import { yieldToEventLoop } from '@/utils/async';

import { REFUSALS } from './refusals';

/** `format` is a file's first member, so even a truncated file identifies itself. */
const BACKUP_START_PATTERN = new RegExp(`^\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`);

/** Returns `payload` as JSON, with the SHA-256 of that JSON appended as the member `sha256`. */
export async function serializeBackup(
  context: Pick<ServiceContext, 'hashText'>,
  payload: BackupPayload,
): Promise<string> {
  const payloadText = JSON.stringify(payload);
  return `${payloadText.slice(0, -1)},"sha256":"${await context.hashText(payloadText)}"}`;
}

function isNewerVersion(version: string, otherVersion: string): boolean {
  const otherParts = otherVersion.split('.').map((part) => parseInt(part, 10));
  const difference = version
    .split('.', 3)
    .map((part, index) => parseInt(part, 10) - (otherParts[index] ?? 0))
    .find((partDifference) => partDifference !== 0);
  return difference !== undefined && difference > 0;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const message = BACKUP_START_PATTERN.test(text) ? REFUSALS.truncated : REFUSALS.foreign;
    throw new UserError(message, { cause: error });
  }
}

function parseDocument(fileText: string): Record<string, unknown> {
  // Trimming also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') throw new UserError(REFUSALS.emptyFile);
  const document = parseJson(text) as Record<string, unknown> | null;
  if (document?.format === EXPORT_FORMAT) throw new UserError(REFUSALS.exportFile);
  if (document?.format !== BACKUP_FORMAT) throw new UserError(REFUSALS.foreign);
  return document;
}

/** Checks the format, versions, checksum and structure of `fileText`, but not its rows. */
export async function parseBackup(
  context: Pick<ServiceContext, 'hashText' | 'appVersion'>,
  fileText: string,
): Promise<BackupPayload> {
  const { sha256, ...payload } = parseDocument(fileText);

  // Versions come first, because a newer format may define its checksum differently.
  const header = backupHeaderSchema.safeParse(payload).data;
  if (
    header &&
    (header.formatVersion > BACKUP_FORMAT_VERSION ||
      isNewerVersion(header.appVersion, context.appVersion))
  ) {
    throw new UserError(REFUSALS.newer);
  }

  await yieldToEventLoop();
  // Hashing the parsed value accepts a file that an editor only indented or re-encoded.
  if ((await context.hashText(JSON.stringify(payload))) !== sha256) {
    throw new UserError(REFUSALS.edited);
  }

  const result = backupPayloadSchema.safeParse(payload);
  if (!result.success) throw new UserError(REFUSALS.invalidStructure, { cause: result.error });
  return result.data;
}
