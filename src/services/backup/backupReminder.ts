import { findChangeInterval } from '@/database/changeTimeQueries';
import type { Settings } from '@/models/settings';
import type { ServiceContext } from '@/services/context';
import { DAY_MS } from '@/utils/time';

const REMINDER_INTERVAL_MS = 30 * DAY_MS;

/**
 * The reminder is due when a session or check-in is newer than the last backup, and the interval
 * has passed since that backup, the last dismissal and the first record.
 */
export async function isBackupReminderDue(
  context: ServiceContext,
  settings: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>,
): Promise<boolean> {
  const cutoff = context.getNow() - REMINDER_INTERVAL_MS;
  const lastBackupAt = settings.lastBackupAt ?? -Infinity;
  if (Math.max(lastBackupAt, settings.backupReminderDismissedAt ?? -Infinity) > cutoff) {
    return false;
  }

  const changes = await context.database.read(findChangeInterval);
  return changes !== null && changes.start <= cutoff && changes.end > lastBackupAt;
}
