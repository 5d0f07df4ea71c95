import { useState, type ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ExercisePicker } from '@/components/exercises/ExercisePicker';
import { Button, IconButton, ListRow, Row, Stack, Text } from '@/components/ui';
import { truncateText } from '@/domain/import/cells';
import { suggestSearchQuery } from '@/domain/import/searchSuggestion';
import type { Exercise } from '@/models/exercise';
import type { UnmatchedExercise } from '@/models/import';
import { formatCount, formatNumber } from '@/utils/format';

/** The list is ordered by use, and a long log has hundreds of names that were used once. */
const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;
/** Leaves the sheet room for its results. */
const MAX_TITLE_NAME_LENGTH = 40;

interface UnmatchedExercisesProps {
  unmatchedExercises: readonly UnmatchedExercise[];
  exercisesByName: ReadonlyMap<string, Exercise>;
  onChange: (name: string, exercise: Exercise | null) => void;
}

export function UnmatchedExercises({
  unmatchedExercises,
  exercisesByName,
  onChange,
}: UnmatchedExercisesProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const [openName, setOpenName] = useState<string | null>(null);
  if (unmatchedExercises.length === 0) return null;
  const hiddenCount = unmatchedExercises.length - visibleCount;

  function renderRow({ name, sessionCount }: UnmatchedExercise): ReactElement {
    const exercise = exercisesByName.get(name);
    const subtitle = exercise
      ? `Counts as ${exercise.name}`
      : `${formatCount(sessionCount, 'session')} · Kept as custom`;
    return (
      <Row key={name} gap="none">
        <Stack isFlexible>
          <ListRow
            title={name}
            subtitle={subtitle}
            accessibilityLabel={`Match ${name}, ${subtitle}`}
            hasChevron={false}
            value={
              <Text variant="label" color={exercise ? 'green' : 'accent'}>
                {exercise ? 'Matched' : 'Match'}
              </Text>
            }
            onPress={() => setOpenName(name)}
          />
        </Stack>
        {exercise && (
          <IconButton
            icon="close"
            accessibilityLabel={`Keep ${name} as custom`}
            isPlain
            onPress={() => onChange(name, null)}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <ListSection
        title={formatCount(unmatchedExercises.length, 'unfamiliar exercise')}
        footnote="A matched exercise shares its muscles and records, in later imports too. You can edit a custom one at any time."
      >
        {unmatchedExercises.slice(0, visibleCount).map(renderRow)}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${formatNumber(Math.min(hiddenCount, PAGE_SIZE))} more`}
            variant="link"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListSection>
      {openName !== null && (
        <ExercisePicker
          isOpen
          title={`Match “${truncateText(openName, MAX_TITLE_NAME_LENGTH)}”`}
          initialQuery={suggestSearchQuery(openName)}
          onSelect={(exercise) => {
            onChange(openName, exercise);
            setOpenName(null);
          }}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
