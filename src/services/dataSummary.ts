import { selectDataSummary } from '@/database/snapshotRepository';
import type { DataSummary } from '@/models/backup';

import type { ServiceContext } from './context';

export function loadDataSummary(context: ServiceContext): Promise<DataSummary> {
  return context.database.read(selectDataSummary);
}
