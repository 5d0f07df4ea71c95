import { useMemo, useState, type ReactElement } from 'react';

import { Badge, Card, CardHeader, IconTile, Row, Stack, Text } from '@/components/ui';
import { buildForecast, type Forecast, type ForecastMarker } from '@/domain/coaching/forecast';
import { getWakingDay, type WakingDay } from '@/domain/coaching/wakingDay';
import { useSleepSchedule } from '@/hooks/useSleepSchedule';
import type { TodaySnapshot } from '@/models/today';
import type { Tone } from '@/theme/tokens';
import { formatTime } from '@/utils/format';

import { ForecastStrip } from './ForecastStrip';

const MARKERS: Record<ForecastMarker, { label: string; tone: Tone }> = {
  protectSleep: { label: 'Protect sleep', tone: 'red' },
  done: { label: 'Done for today', tone: 'accent' },
  rest: { label: 'Rest today', tone: 'amber' },
  keepLight: { label: 'Keep it light', tone: 'amber' },
  trainNow: { label: 'Train now', tone: 'green' },
  trainLater: { label: 'Best around', tone: 'green' },
};

function HourlyForecast({ forecast }: { forecast: Forecast }): ReactElement {
  const { hours, currentHour, bestHour, marker } = forecast;
  const [selectedStart, setSelectedStart] = useState<number | null>(null);
  const selectedHour = hours.find((hour) => hour.start === selectedStart);
  const { label, tone } = MARKERS[marker];
  const isBestLater = marker === 'trainLater';
  const markedHours = isBestLater ? [currentHour, bestHour] : [currentHour];
  return (
    <Card gap="sm">
      <CardHeader caption="Forecast">
        <Badge tone={tone} label={isBestLater ? `${label} ${formatTime(bestHour.start)}` : label} />
      </CardHeader>
      <ForecastStrip
        forecast={forecast}
        highlightedHours={selectedHour ? [selectedHour] : markedHours}
        selectedHour={selectedHour}
        onSelect={(hour) => setSelectedStart(hour.start)}
      />
      <Text variant="detail" color={selectedHour && 'text'}>
        {selectedHour
          ? `About ${selectedHour.score} at ${formatTime(selectedHour.start)}`
          : 'An estimate. Touch an hour to see its value.'}
      </Text>
    </Card>
  );
}

function SleepWindowNotice({ wakingDay }: { wakingDay: WakingDay }): ReactElement {
  const isPastBedtime = wakingDay.phase === 'pastBedtime';
  return (
    <Card>
      <CardHeader caption="Forecast" />
      <Row gap="md">
        <IconTile name={isPastBedtime ? 'weather-night' : 'weather-sunset-up'} />
        <Stack isFlexible>
          <Text variant="rowTitle">
            {isPastBedtime ? 'It’s past your bedtime' : 'You’re up early'}
          </Text>
          <Text variant="detail">
            Your next forecast starts at {formatTime(wakingDay.nextWakeAt)}, your usual wake time.
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** `snapshot` must have a score. */
export function ForecastCard({ snapshot }: { snapshot: TodaySnapshot }): ReactElement {
  const schedule = useSleepSchedule();
  const forecast = useMemo(() => buildForecast(snapshot, schedule), [snapshot, schedule]);
  if (forecast) return <HourlyForecast forecast={forecast} />;
  return <SleepWindowNotice wakingDay={getWakingDay(snapshot.now, schedule)} />;
}
