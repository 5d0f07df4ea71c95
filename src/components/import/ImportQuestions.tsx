import type { ReactElement } from 'react';

import { Card, ListRow, Stack, Text, type Option } from '@/components/ui';
import type { WorkoutLog } from '@/domain/import/workoutLog';
import { DATE_ORDERS, type DateOrder, type ImportAnswers } from '@/models/import';
import type { WeightUnit } from '@/models/settings';
import { formatDate, formatNumber } from '@/utils/format';
import { WEIGHT_FRACTION_DIGITS } from '@/utils/units';

const UNIT_OPTIONS: readonly Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
};

interface QuestionProps<Value> {
  title: string;
  message: string;
  /** Each with what the quoted value means if it is chosen. */
  options: readonly (Option<Value> & { example: string | undefined })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Has no default answer: a wrong guess would falsify every session. */
function Question<Value extends string>({
  title,
  message,
  options,
  value,
  onChange,
}: QuestionProps<Value>): ReactElement {
  return (
    <Card gap="xs">
      <Text variant="rowTitle" role="heading" color={value ? 'text' : 'accent'}>
        {title}
      </Text>
      <Text>{message}</Text>
      <Stack role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            value={<Text>{option.example}</Text>}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Card>
  );
}

interface ImportQuestionsProps {
  log: WorkoutLog;
  answers: ImportAnswers;
  /** False when there is nothing to import. */
  isUnitNeeded: boolean;
  onChange: (changes: ImportAnswers) => void;
}

/** Asks only what the file leaves open. */
export function ImportQuestions({
  log,
  answers,
  isUnitNeeded,
  onChange,
}: ImportQuestionsProps): ReactElement {
  const { ambiguousDate, unitlessSet } = log;
  const weightText = formatNumber(unitlessSet?.weight ?? 0, WEIGHT_FRACTION_DIGITS, 0);
  return (
    <>
      {ambiguousDate && (
        <Question
          title="Which way round are the dates?"
          message={`“${ambiguousDate.text}” can be read either way.`}
          options={DATE_ORDERS.map((order) => {
            const date = ambiguousDate.dates[order];
            return {
              value: order,
              label: DATE_ORDER_LABELS[order],
              example: date ? formatDate(date, 'withYear') : undefined,
            };
          })}
          value={answers.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {unitlessSet && isUnitNeeded && (
        <Question
          title="Which unit did you log in?"
          message={`The file doesn’t say. Its heaviest set is ${weightText} on ${unitlessSet.exercise}.`}
          options={UNIT_OPTIONS.map((option) => ({
            ...option,
            example: `${weightText} ${option.value}`,
          }))}
          value={answers.unit}
          onChange={(unit) => onChange({ unit })}
        />
      )}
    </>
  );
}
