import { MAX_BACKUP_MEGABYTES } from '@/models/backup';
import type { TableKey } from '@/models/snapshot';
import { UserError } from '@/models/userError';

export const REFUSALS = {
  oversized: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  emptyFile: 'This file is empty. If it’s in cloud storage, download it and try again.',
  foreign: 'This file isn’t a Tonus backup. A backup’s name starts with “tonus-backup”.',
  exportFile: 'This is a Tonus export, not a backup. Only a backup can be restored.',
  truncated: 'This backup is incomplete or damaged. Download or copy it again.',
  edited: 'This backup was edited or damaged after it was created: its checksum doesn’t match.',
  newer: 'This backup was created by a newer version of Tonus. Update the app to restore it.',
  invalidStructure:
    'This backup is damaged: its settings or part of its data are missing or invalid.',
  noRows: 'This backup is empty: it holds no sessions, check-ins or split.',
} as const;

const TABLE_LABELS: Record<TableKey, string> = {
  splitDays: 'split days',
  dayChoices: 'planned days',
  customExercises: 'custom exercises',
  exerciseAliases: 'exercise names',
  sessions: 'sessions',
  topSets: 'top sets',
  checkIns: 'check-ins',
  samples: 'health readings',
  dailySignals: 'daily health values',
  healthWorkouts: 'health workouts',
};

const TABLE_FAULTS = {
  columns: 'are in an unknown layout',
  count: 'are incomplete',
  row: 'contain an invalid entry',
  duplicate: 'contain a duplicate',
  reference: 'refer to something that isn’t in the file',
} as const;

export function createTableRefusal(
  key: TableKey,
  fault: keyof typeof TABLE_FAULTS,
  options?: ErrorOptions,
): UserError {
  return new UserError(
    `This backup is damaged: its ${TABLE_LABELS[key]} ${TABLE_FAULTS[fault]}.`,
    options,
  );
}
