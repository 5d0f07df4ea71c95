import type { HealthStatus, SyncRecord } from '@/models/healthSync';
import { DAY_MS } from '@/utils/time';

/** A worn watch writes something every day, so 7 days without a record mean that no data arrives. */
const NO_DATA_AFTER_MS = 7 * DAY_MS;

export function getHealthStatus(record: SyncRecord, isAuthorized: boolean): HealthStatus {
  const accessStatus = record.access?.status;
  if (accessStatus === 'unavailable') return 'unavailable';
  if (accessStatus === 'denied') return isAuthorized ? 'revoked' : 'notConnected';
  if (!isAuthorized) return 'notConnected';
  if (Object.keys(record.failures).length > 0) return 'failed';
  if (record.completedAt === null) return 'connected';
  const hasRecentData =
    record.newestRecordAt !== null &&
    record.completedAt - record.newestRecordAt <= NO_DATA_AFTER_MS;
  return hasRecentData ? 'connected' : 'noData';
}
