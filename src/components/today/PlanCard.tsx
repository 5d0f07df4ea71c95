import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRecoveryTone } from '@/components/common/recoveryTone';
import { Button, Card, Row, Stack, Text, Touchable } from '@/components/ui';
import {
  decideToday,
  filterFlaggedMuscles,
  findCompletedSession,
  type Decision,
} from '@/domain/coaching/decision';
import { getWakingDay } from '@/domain/coaching/wakingDay';
import { useSleepSchedule } from '@/hooks/useSleepSchedule';
import { MUSCLE_LABELS } from '@/models/muscle';
import type { TodaySnapshot } from '@/models/today';
import { sizes, spacing } from '@/theme/tokens';
import { capitalizeText } from '@/utils/format';

import { DayChoiceSheet } from './DayChoiceSheet';
import { WeekStrip } from './WeekStrip';

/** Says how the briefing's decision changes the planned day, if it does. */
function describePlanChange(decision: Decision): string | null {
  switch (decision.kind) {
    case 'sick':
    case 'protectSleep':
    case 'rest':
    case 'restMuscle':
      return 'Better left for another day';
    case 'swap':
      return `${capitalizeText(decision.day.name)} suits today better`;
    case 'lighter':
      return `Go lighter, up to RPE ${decision.maxRpe}`;
    default:
      return null;
  }
}

/** A flagged muscle takes precedence, because it limits the day at any recovery percentage. */
function LimitingMuscle({ snapshot }: { snapshot: TodaySnapshot }): ReactElement | null {
  const navigation = useNavigation();
  const [flaggedMuscle] = filterFlaggedMuscles(snapshot, snapshot.plan.day?.muscles ?? []);
  const state = flaggedMuscle ? snapshot.muscles[flaggedMuscle] : snapshot.limitingMuscle;
  if (!state) return null;
  const { muscle, recoveryPct } = state;
  if (!flaggedMuscle && recoveryPct === 100) {
    return (
      <Text variant="label" color="green">
        All muscles ready
      </Text>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('MuscleDetail', { muscle })}
      style={styles.limitingMuscle}
    >
      <Text variant="detail">{flaggedMuscle ? 'Sore or injured' : 'Limiting muscle'}</Text>
      <Text variant="label" color={flaggedMuscle ? 'red' : getRecoveryTone(recoveryPct)}>
        {MUSCLE_LABELS[muscle]}
        {!flaggedMuscle && ` ${recoveryPct}%`}
      </Text>
    </Touchable>
  );
}

export function PlanCard({ snapshot }: { snapshot: TodaySnapshot }): ReactElement {
  const navigation = useNavigation();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const schedule = useSleepSchedule();
  const isDone = findCompletedSession(snapshot, getWakingDay(snapshot.now, schedule)) !== undefined;
  // Once today is done the card shows the next day, to which today's decision does not apply.
  const planChange = isDone ? null : describePlanChange(decideToday(snapshot, schedule));

  return (
    <Card style={styles.card}>
      <Stack>
        <Row justify="space-between" style={styles.header}>
          <Text variant="caption" role="heading" isFlexible>
            {isDone ? 'Done today · next up' : 'Today’s plan'}
          </Text>
          {!isDone && (
            <Button
              label="Change"
              accessibilityLabel="Change today’s plan"
              variant="link"
              onPress={() => setIsChoosingDay(true)}
            />
          )}
        </Row>
        <Row justify="space-between" isWrapping>
          <Text variant="screenTitle" style={styles.dayName}>
            {snapshot.plan.day?.name ?? 'No split yet'}
          </Text>
          <LimitingMuscle snapshot={snapshot} />
        </Row>
        {planChange && (
          <Text variant="detailStrong" color="amber">
            {planChange}
          </Text>
        )}
      </Stack>
      <WeekStrip today={snapshot.day.date} sessions={snapshot.sessions} />
      <Row isWrapping>
        <Button
          label="Guidance"
          icon="compass-outline"
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('Guidance')}
        />
        <Button
          label="Simulator"
          icon="tune-variant"
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('Simulator')}
        />
      </Row>
      {isChoosingDay && (
        <DayChoiceSheet snapshot={snapshot} onClose={() => setIsChoosingDay(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  dayName: { flexShrink: 1 },
  limitingMuscle: {
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
