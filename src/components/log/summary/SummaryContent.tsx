import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListSection } from '@/components/common/ListSection';
import { LoggedExerciseRow } from '@/components/history/LoggedExerciseRow';
import { describeLoadMethod } from '@/components/history/sessionText';
import { Card, Figure, Row, Stack, Text } from '@/components/ui';
import type { SessionSummary } from '@/services/sessions/sessionSummary';
import { spacing } from '@/theme/tokens';
import { formatCount, formatNumber, formatRelativeDateTime } from '@/utils/format';

import { Celebration } from './Celebration';
import { MuscleEffectsCard } from './MuscleEffectsCard';
import { NewRecordCard } from './NewRecordCard';
import { NextUpCard } from './NextUpCard';

export function SummaryContent(summary: SessionSummary): ReactElement {
  const { session, exercises, today } = summary;
  const recordCount = exercises.filter(({ record }) => record?.status === 'current').length;
  const load = formatNumber(session.load);
  return (
    <>
      <Stack align="center" gap="md" style={styles.header}>
        <Celebration isRecord={recordCount > 0} />
        <Stack gap="xs">
          <Text variant="screenTitle" align="center" role="heading">
            {recordCount > 0 ? formatCount(recordCount, 'new record') : 'Session saved'}
          </Text>
          <Text align="center" numberOfLines={3}>
            {session.name} · {formatRelativeDateTime(session.start, today.now)}
          </Text>
        </Stack>
      </Stack>
      <Card accessible aria-label={`Session load ${load}, ${describeLoadMethod(session)}`}>
        <Row gap="md">
          <Stack isFlexible gap="xxs">
            <Text variant="caption">Session load</Text>
            <Text>{describeLoadMethod(session)}</Text>
          </Stack>
          <Figure variant="display" value={load} />
        </Row>
      </Card>
      {exercises.map(
        ({ exercise, record }) =>
          record && <NewRecordCard key={exercise.id} name={exercise.name} record={record} />,
      )}
      <MuscleEffectsCard {...summary} />
      <NextUpCard today={today} />
      {exercises.length > 0 && (
        <ListSection title="Top sets">
          {exercises.map((logged) => (
            <LoggedExerciseRow key={logged.exercise.id} {...logged} record={undefined} />
          ))}
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xl, paddingBottom: spacing.md } });
