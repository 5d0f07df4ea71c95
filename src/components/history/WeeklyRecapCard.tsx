import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  Card,
  createHorizontalPan,
  Divider,
  Icon,
  playSelectionHaptic,
  Row,
  Text,
  type IconName,
} from '@/components/ui';
import type { WeeklyRecap } from '@/models/history';
import { formatNumber } from '@/utils/format';

import { DailyLoadBars } from './DailyLoadBars';
import { StatGrid, type Stat } from './StatGrid';
import { WeekPicker } from './WeekPicker';
import { describeLoadChange } from './weekText';

interface WeeklyRecapCardProps {
  recap: WeeklyRecap;
  weekOffset: number;
  onChangeWeek: (weekOffset: number) => void;
}

const SWIPE_DISTANCE = { activation: 16, completion: 48 };

function listStats({ sessionCount, totalLoad, averageRpe, averageReadiness }: WeeklyRecap): Stat[] {
  return [
    { label: sessionCount === 1 ? 'Session' : 'Sessions', value: formatNumber(sessionCount) },
    { label: 'Total load', value: formatNumber(totalLoad) },
    { label: 'Avg RPE', value: averageRpe === null ? null : formatNumber(averageRpe, 1) },
    {
      label: 'Avg readiness',
      value: averageReadiness === null ? null : formatNumber(averageReadiness),
    },
  ];
}

function getChangeIcon({ sessionCount, loadChangePct }: WeeklyRecap): IconName {
  if (sessionCount === 0 || !loadChangePct) return 'trending-neutral';
  return loadChangePct > 0 ? 'trending-up' : 'trending-down';
}

export function WeeklyRecapCard({
  recap,
  weekOffset,
  onChangeWeek,
}: WeeklyRecapCardProps): ReactElement {
  function selectWeek(offset: number): void {
    playSelectionHaptic();
    onChangeWeek(offset);
  }

  const hasPreviousWeek = (recap.firstSessionDate ?? recap.today) < recap.week.from;
  const showPreviousWeek = hasPreviousWeek ? () => selectWeek(weekOffset - 1) : undefined;
  const showNextWeek = weekOffset < 0 ? () => selectWeek(weekOffset + 1) : undefined;

  const swipe = createHorizontalPan(SWIPE_DISTANCE.activation).onEnd(
    ({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE.completion) return;
      if (translationX > 0) showPreviousWeek?.();
      else showNextWeek?.();
    },
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Card>
          <WeekPicker
            week={recap.week}
            today={recap.today}
            onPrevious={showPreviousWeek}
            onNext={showNextWeek}
            onReset={() => selectWeek(0)}
          />
          <DailyLoadBars dailyLoads={recap.dailyLoads} today={recap.today} />
          <Divider />
          <StatGrid stats={listStats(recap)} />
          <Row>
            <Icon name={getChangeIcon(recap)} size="sm" color="accent" />
            <Text variant="detail" isFlexible>
              {describeLoadChange(recap)}
            </Text>
          </Row>
        </Card>
      </View>
    </GestureDetector>
  );
}
