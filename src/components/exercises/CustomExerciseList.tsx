import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCardSlice } from '@/components/common/ListCardSlice';
import { EmptyState, ListRow, Text } from '@/components/ui';
import { searchExercises } from '@/domain/exercises/exerciseSearch';
import type { Exercise } from '@/models/exercise';
import { hasMuscles } from '@/models/muscle';
import type { ExerciseLibrary } from '@/services/exerciseLibrary';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/format';

import { describeExercise } from './describeExercise';

interface CustomExerciseListProps {
  library: ExerciseLibrary;
  onSelect: (exercise: Exercise) => void;
}

export function CustomExerciseList({
  library: { index, sessionCounts },
  onSelect,
}: CustomExerciseListProps): ReactElement {
  const exercises = searchExercises(index, '', []).filter(({ id }) => index.isCustom(id));
  if (exercises.length === 0) {
    return (
      <EmptyState
        illustration="dumbbell"
        title="No custom exercises"
        message="If a lift isn’t in the catalogue, create it here or while you log. Unknown names from an import appear here too."
      />
    );
  }
  return (
    <FlashList
      data={exercises}
      keyExtractor={(exercise) => exercise.id}
      ListHeaderComponent={
        <Text style={styles.introduction}>
          Rename an exercise or merge it into another. Its sets and PRs go with it.
        </Text>
      }
      renderItem={({ item: exercise, index: rowIndex }) => (
        <ListCardSlice isFirst={rowIndex === 0} isLast={rowIndex === exercises.length - 1}>
          <ListRow
            icon="dumbbell"
            tone={hasMuscles(exercise.muscles) ? 'accent' : 'amber'}
            title={exercise.name}
            subtitle={`${describeExercise(exercise)} · ${formatCount(sessionCounts.get(exercise.id) ?? 0, 'session')}`}
            onPress={() => onSelect(exercise)}
          />
        </ListCardSlice>
      )}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: spacing.md } });
