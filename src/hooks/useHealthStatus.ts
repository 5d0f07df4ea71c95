import { getHealthStatus } from '@/domain/signals/healthStatus';
import type { HealthStatus } from '@/models/healthSync';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSyncStore } from '@/stores/syncStore';

export function useHealthStatus(): HealthStatus {
  const isAuthorized = useSettingsStore((settings) => settings.healthAuthorized);
  return useSyncStore(({ record, errorMessage }) =>
    errorMessage === null ? getHealthStatus(record, isAuthorized) : 'failed',
  );
}
