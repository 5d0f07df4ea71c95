import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeExercise } from '@/components/exercises/describeExercise';
import { Button, EmptyState, ListCard, ListRow, Stack, Text } from '@/components/ui';
import type { ExerciseDetail } from '@/models/records';

import { ProgressCard } from './ProgressCard';
import { RecentSets } from './RecentSets';
import { RecordHistory } from './RecordHistory';

export function ExerciseDetailContent({ detail }: { detail: ExerciseDetail }): ReactElement {
  const navigation = useNavigation();
  const { exercise, progress, records, recentSets, today } = detail;
  return (
    <>
      <Stack>
        <Text variant="screenTitle" role="heading">
          {exercise.name}
        </Text>
        <Text>{describeExercise(exercise)}</Text>
      </Stack>
      {progress.map((entry) => (
        <ProgressCard key={entry.metric} progress={entry} records={records} today={today} />
      ))}
      {records.length > 0 && <RecordHistory records={records} today={today} />}
      {recentSets.length > 0 ? (
        <RecentSets recentSets={recentSets} today={today} />
      ) : (
        <EmptyState
          illustration="trophy-outline"
          title="No sets yet"
          message="Add this exercise to a session to start its records."
        >
          <Button label="Log a session" onPress={() => navigation.navigate('LogSession')} />
        </EmptyState>
      )}
      <ListCard>
        <ListRow
          icon="book-open-outline"
          title="How records work"
          subtitle="Which sets get an estimated 1RM, and why"
          onPress={() => navigation.navigate('Article', { articleId: 'records' })}
        />
      </ListCard>
    </>
  );
}
