import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, Icon, IconButton, ListRow, Row, Stack, Text, TextField } from '@/components/ui';
import { searchExercises } from '@/domain/exercises/exerciseSearch';
import type { Exercise } from '@/models/exercise';
import type { ExerciseLibrary } from '@/services/exerciseLibrary';
import { spacing } from '@/theme/tokens';

import { describeExercise } from './describeExercise';

interface ExerciseSearchProps {
  library: ExerciseLibrary;
  initialQuery?: string | undefined;
  excludedId?: string;
  onSelect: (exercise: Exercise) => void;
  /** Offers to create an exercise with the query as its name. */
  onCreate?: ((name: string) => void) | undefined;
  /** Offers to edit each custom exercise. */
  onEdit?: ((exercise: Exercise) => void) | undefined;
}

/** Anchoring to a row would scroll past better matches that a new query puts above it. */
const ROW_ANCHORING = { disabled: true };

/** A search field over a virtualised list that fills its parent. */
export function ExerciseSearch({
  library: { index, recentIds },
  initialQuery = '',
  excludedId,
  onSelect,
  onCreate,
  onEdit,
}: ExerciseSearchProps): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const name = query.trim();
  const exercises = useMemo(
    () => searchExercises(index, name, recentIds).filter(({ id }) => id !== excludedId),
    [index, name, recentIds, excludedId],
  );
  const createRow = onCreate && !index.findByName(name) && (
    <ListRow
      icon="plus"
      title={name === '' ? 'Create an exercise' : `Create “${name}”`}
      onPress={() => onCreate(name)}
    />
  );

  const listRef = useRef<FlashListRef<Exercise>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [name]);

  const renderExercise = useCallback(
    ({ item: exercise }: { item: Exercise }): ReactElement => {
      const isRecent = recentIds.includes(exercise.id);
      return (
        <Row gap="none">
          <Stack isFlexible>
            <ListRow
              title={exercise.name}
              subtitle={describeExercise(exercise)}
              accessibilityLabel={exercise.name}
              trailing={isRecent && <Icon name="history" />}
              hasChevron={false}
              onPress={() => onSelect(exercise)}
            />
          </Stack>
          {onEdit && index.isCustom(exercise.id) && (
            <IconButton
              icon="pencil-outline"
              accessibilityLabel={`Edit ${exercise.name}`}
              isPlain
              onPress={() => onEdit(exercise)}
            />
          )}
        </Row>
      );
    },
    [index, recentIds, onSelect, onEdit],
  );

  return (
    <Stack isFlexible gap="xs">
      <TextField
        label="Search exercises"
        isLabelHidden
        icon="magnify"
        placeholder="Name, muscle or equipment"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {createRow}
      <FlashList
        ref={listRef}
        data={exercises}
        keyExtractor={(exercise) => exercise.id}
        renderItem={renderExercise}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text align="center" style={styles.emptyText}>
            No exercise matches “{name}”. Try fewer words.
          </Text>
        }
        maintainVisibleContentPosition={ROW_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ emptyText: { paddingVertical: spacing.xl } });
