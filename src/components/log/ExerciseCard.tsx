import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  IconButton,
  Row,
  Stack,
  Text,
  useIsExtraCompact,
} from '@/components/ui';
import { addSet } from '@/domain/log/draftExercises';
import { previewE1rm, type E1rmPreview } from '@/domain/log/e1rmPreview';
import type { SetField } from '@/domain/log/numericFields';
import type { Exercise } from '@/models/exercise';
import type { DraftExercise } from '@/models/sessionDraft';
import type { ExerciseHistory } from '@/models/sessionForm';
import type { WeightUnit } from '@/models/settings';
import { sizes, spacing } from '@/theme/tokens';
import { formatE1rm, formatE1rmValue, formatSet } from '@/utils/formatSets';

import { SetRow } from './SetRow';
import type { FormProps } from './formProps';

interface ExerciseCardProps extends Pick<FormProps, 'errors' | 'updateDraft' | 'activateField'> {
  entry: DraftExercise;
  exerciseIndex: number;
  /** Undefined while loading, like `history`. */
  exercise: Exercise | undefined;
  history: ExerciseHistory | undefined;
  unit: WeightUnit;
  /** Null unless the keypad edits one of this card's sets. */
  activeField: SetField | null;
  onRemove: (exerciseIndex: number) => void;
}

function describeLastSets(history: ExerciseHistory | undefined, unit: WeightUnit): string {
  // A space keeps the line's height until the history has loaded.
  if (!history) return ' ';
  if (history.lastSets.length === 0) return 'First time';
  return `Last time ${history.lastSets.map((topSet) => formatSet(topSet, unit)).join(', ')}`;
}

function E1rmHint({ preview, unit }: { preview: E1rmPreview; unit: WeightUnit }): ReactElement {
  const label = `${formatE1rmValue(preview.e1rm, unit)} e1RM`;
  const recordNote = preview.isRecord ? ', would be a PR' : '';
  return (
    <Stack accessible aria-label={`Estimated 1RM ${formatE1rm(preview.e1rm, unit)}${recordNote}`}>
      {preview.isRecord ? (
        <Badge label={label} tone="amber" icon="trophy" />
      ) : (
        <Text variant="detail" style={styles.plainHint}>
          {label}
        </Text>
      )}
    </Stack>
  );
}

export const ExerciseCard = memo(function ExerciseCard({
  entry,
  exerciseIndex,
  exercise,
  history,
  activeField,
  onRemove,
  ...rowProps
}: ExerciseCardProps): ReactElement {
  const { unit, updateDraft } = rowProps;
  const name = exercise?.name ?? entry.name;
  const preview = previewE1rm(entry.sets, unit, exercise, history);
  const hint = preview && <E1rmHint preview={preview} unit={unit} />;
  const isHintBelow = useIsExtraCompact();
  return (
    <Card gap="sm" style={styles.card}>
      <Stack>
        <Row style={styles.titleRow}>
          <Text variant="rowTitle" role="heading" numberOfLines={2} isFlexible>
            {name}
          </Text>
          {!isHintBelow && hint}
        </Row>
        <Text variant="detail">{describeLastSets(history, unit)}</Text>
        {isHintBelow && <Row>{hint}</Row>}
      </Stack>
      <Stack>
        <Stack gap="sm">
          {entry.sets.map((draftSet, setIndex) => (
            <SetRow
              key={setIndex}
              label={entry.sets.length > 1 ? `${name} set ${setIndex + 1}` : name}
              draftSet={draftSet}
              exerciseIndex={exerciseIndex}
              setIndex={setIndex}
              activeKey={activeField?.setIndex === setIndex ? activeField.key : null}
              {...rowProps}
            />
          ))}
        </Stack>
        <Row justify="space-between" style={styles.actions}>
          <Button
            label="Add set"
            icon="plus"
            variant="link"
            accessibilityLabel={`Add a set of ${name}`}
            onPress={() => updateDraft((draft) => addSet(draft, exerciseIndex))}
          />
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={`Remove from ${name}`}
            isPlain
            onPress={() => onRemove(exerciseIndex)}
          />
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xxs },
  // As tall as the badge, so that the steppers do not move when the PR badge appears.
  titleRow: { minHeight: sizes.touchTarget - spacing.lg },
  // The badge's padding, so that both forms of the hint have the same height.
  plainHint: { paddingVertical: spacing.xs },
  actions: { marginRight: -spacing.md },
});
