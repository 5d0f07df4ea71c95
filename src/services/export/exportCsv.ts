import Papa from 'papaparse';

import { selectSnapshot } from '@/database/snapshotRepository';
import { UserError } from '@/models/userError';
import type { SharedFile } from '@/platform/fileAccess';
import type { ServiceContext } from '@/services/context';
import { storedSettings } from '@/services/storedValues';
import type { ProgressListener } from '@/utils/progress';
import { toLocalDate } from '@/utils/time';

import { createCsvColumns } from './csvColumns';
import { listExportedSessions, SESSION_TABLE_KEYS } from './exportedSessions';

/** Papa Parse's default pattern misses a formula that has leading spaces or spans several lines. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Returns a CSV file with one row per session, in the units of the stored settings. */
export async function createCsvExport(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<SharedFile> {
  const settings = await storedSettings.load(context.storage);
  const snapshot = await context.database.read((sql) =>
    selectSnapshot(sql, SESSION_TABLE_KEYS, onProgress),
  );
  if (snapshot.sessions.length === 0) {
    throw new UserError('There are no sessions to export yet. Log or import one first.');
  }

  const columns = createCsvColumns(settings);
  const rows = listExportedSessions(snapshot).map((session) =>
    Object.values(columns).map((getCell) => getCell(session)),
  );
  const csv = Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PATTERN });
  return {
    name: `tonus-sessions-${toLocalDate(context.getNow())}.csv`,
    type: 'csv',
    // Excel reads a file as UTF-8 only if it starts with a byte order mark.
    text: Papa.BYTE_ORDER_MARK + csv,
  };
}
