import { formatRelativeDate } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

export function describeLastBackup(lastBackupAt: number | null, now: number): string {
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup created ${formatRelativeDate(toLocalDate(lastBackupAt), toLocalDate(now))}`;
}
