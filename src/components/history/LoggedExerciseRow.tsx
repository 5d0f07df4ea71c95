import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordBadge } from '@/components/records/RecordBadge';
import { Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import type { LoggedExercise } from '@/models/history';
import type { RecordSet } from '@/models/records';
import type { TopSet } from '@/models/session';
import { useSettingsStore } from '@/stores/settingsStore';
import { sizes, spacing } from '@/theme/tokens';
import { formatE1rm, formatE1rmGain, formatSet } from '@/utils/formatSets';

interface SetLineProps {
  topSet: TopSet;
  isAssisted: boolean;
  /** Set when `topSet` is a PR. */
  record: RecordSet | undefined;
}

function SetLine({ topSet, isAssisted, record }: SetLineProps): ReactElement {
  const units = useSettingsStore((settings) => settings.units);
  const assistanceNote = isAssisted && topSet.weightKg > 0 ? ' (assisted)' : '';
  return (
    <Stack gap="xs">
      <Row justify="space-between" isWrapping>
        <Text color="text">{formatSet(topSet, units) + assistanceNote}</Text>
        {topSet.e1rm !== null && (
          <Text variant="detail">{formatE1rm(topSet.e1rm, units)} e1RM</Text>
        )}
      </Row>
      {record && (
        <Row isWrapping>
          <RecordBadge status={record.status} />
          <Text variant="detail">
            {record.previousE1rm === null
              ? 'First record'
              : `${formatE1rmGain(record.e1rm, record.previousE1rm, units)} on your previous best`}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

/** One exercise of a session with its sets. It opens the exercise's records. */
export function LoggedExerciseRow({ exercise, topSets, record }: LoggedExercise): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      style={styles.row}
    >
      <Row>
        <Text variant="rowTitle" isFlexible>
          {exercise.name}
        </Text>
        <Icon name="chevron-right" />
      </Row>
      {topSets.map((topSet) => (
        <SetLine
          key={topSet.position}
          topSet={topSet}
          isAssisted={exercise.isAssisted}
          record={record?.position === topSet.position ? record : undefined}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, minHeight: sizes.listRow, paddingVertical: spacing.md },
});
