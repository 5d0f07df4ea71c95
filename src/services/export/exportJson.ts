import type { Sql } from '@/database/connection';
import { selectSnapshot } from '@/database/snapshotRepository';
import type { Snapshot } from '@/models/snapshot';
import type { LocalDate } from '@/models/time';
import type { SharedFile } from '@/platform/fileAccess';
import type { ServiceContext } from '@/services/context';
import { readReadinessDays } from '@/services/readinessDays';
import { storedSettings } from '@/services/storedValues';
import type { ProgressListener } from '@/utils/progress';
import { toLocalDate } from '@/utils/time';

import { listExportedSessions, SESSION_TABLE_KEYS } from './exportedSessions';
import {
  toCheckInRecord,
  toDayRecord,
  toIntervalRecord,
  toIsoTime,
  toSessionRecord,
} from './jsonRecords';

export const EXPORT_FORMAT = 'tonus-export';
const EXPORT_FORMAT_VERSION = 1;

const EXPORTED_TABLE_KEYS = [...SESSION_TABLE_KEYS, 'checkIns', 'customExercises'] as const;

async function readBiometrics(
  sql: Sql,
  { sessions, checkIns }: Snapshot<'sessions' | 'checkIns'>,
  today: LocalDate,
): Promise<object> {
  const { samples, healthWorkouts } = await selectSnapshot(sql, ['samples', 'healthWorkouts']);
  const firstDate = [
    ...sessions.map((session) => session.localDate),
    ...checkIns.map((checkIn) => checkIn.date),
    ...samples.map((sample) => sample.localDate),
  ].reduce((earliest, date) => (date < earliest ? date : earliest), today);
  const days = await readReadinessDays(sql, { from: firstDate, to: today }, today);
  return {
    days: days.filter((day) => day.readiness !== null).map(toDayRecord),
    samples: samples.sort((left, right) => left.start - right.start).map(toIntervalRecord),
    healthWorkouts: healthWorkouts
      .sort((left, right) => left.start - right.start)
      .map(toIntervalRecord),
  };
}

/** Returns the user's records as a JSON file, with biometrics only if the stored setting is on. */
export async function createJsonExport(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<SharedFile> {
  const settings = await storedSettings.load(context.storage);
  const { units, wakeTime, sleepTime, birthYear } = settings;
  const includesBiometrics = settings.includeBiometricsInExport;
  const now = context.getNow();
  const today = toLocalDate(now);

  const document = await context.database.read(async (sql) => {
    const snapshot = await selectSnapshot(sql, EXPORTED_TABLE_KEYS, onProgress);
    return {
      format: EXPORT_FORMAT,
      formatVersion: EXPORT_FORMAT_VERSION,
      appVersion: context.appVersion,
      exportedAt: toIsoTime(now),
      settings: { units, wakeTime, sleepTime, ...(includesBiometrics && { birthYear }) },
      split: snapshot.splitDays
        .sort((left, right) => left.position - right.position)
        .map(({ name, muscles }) => ({ name, muscles })),
      customExercises: snapshot.customExercises,
      sessions: listExportedSessions(snapshot).map((session) =>
        toSessionRecord(session, includesBiometrics),
      ),
      checkIns: snapshot.checkIns.map((checkIn) => toCheckInRecord(checkIn, includesBiometrics)),
      ...(includesBiometrics && { biometrics: await readBiometrics(sql, snapshot, today) }),
    };
  });
  return {
    name: `${EXPORT_FORMAT}-${today}.json`,
    type: 'json',
    text: JSON.stringify(document, null, 2),
  };
}
