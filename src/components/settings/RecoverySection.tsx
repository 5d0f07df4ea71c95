import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ProgressDialog } from '@/components/data/ProgressDialog';
import { ListRow } from '@/components/ui';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import type { HealthStatus } from '@/models/healthSync';
import { useSettingsStore } from '@/stores/settingsStore';

import { BirthYearRow } from './BirthYearRow';
import { TimeRow } from './TimeRow';
import { useProfileUpdate } from './useProfileUpdate';

const HEALTH_STATUS_LABELS: Record<HealthStatus, string> = {
  connected: 'Connected',
  notConnected: 'Not connected',
  revoked: 'Access turned off',
  unavailable: 'Not available on this phone',
  noData: 'No recent data',
  failed: 'The last update failed',
};

export function RecoverySection(): ReactElement {
  const navigation = useNavigation();
  const healthStatus = useHealthStatus();
  const { wakeTime, sleepTime, birthYear } = useSettingsStore();
  const { changeSleepSchedule, changeBirthYear, progress } = useProfileUpdate();
  return (
    <>
      <ListSection
        title="Recovery"
        footnote="Your usual times shape the forecast. Birth year is optional: it estimates your maximum heart rate for cardio load."
      >
        <ListRow
          icon="heart-pulse"
          tone={healthStatus === 'connected' ? 'accent' : 'amber'}
          title="Health data"
          subtitle={HEALTH_STATUS_LABELS[healthStatus]}
          onPress={() => navigation.navigate('HealthData')}
        />
        <TimeRow
          icon="weather-sunset-up"
          title="Wake time"
          value={wakeTime}
          onChange={(time) => changeSleepSchedule({ wakeTime: time, sleepTime })}
        />
        <TimeRow
          icon="weather-night"
          title="Bedtime"
          value={sleepTime}
          onChange={(time) => changeSleepSchedule({ wakeTime, sleepTime: time })}
        />
        <BirthYearRow value={birthYear} onChange={changeBirthYear} />
      </ListSection>
      <ProgressDialog progress={progress} />
    </>
  );
}
