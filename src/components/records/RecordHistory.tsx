import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { FigureRow } from '@/components/common/FigureRow';
import { ListSection } from '@/components/common/ListSection';
import { Badge, Button } from '@/components/ui';
import type { ExerciseDetail, RecordSet } from '@/models/records';
import type { LocalDate } from '@/models/time';
import { useSettingsStore } from '@/stores/settingsStore';
import { capitalizeText, formatRelativeDate } from '@/utils/format';
import { formatE1rmGain, formatE1rmValue, formatSingleSet } from '@/utils/formatSets';

import { RECORD_LABELS } from './RecordBadge';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

function RecordRow({ record, today }: { record: RecordSet; today: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const units = useSettingsStore((settings) => settings.units);
  const { e1rm, previousE1rm, status } = record;
  const title = formatSingleSet(record, units);
  const date = capitalizeText(formatRelativeDate(record.date, today));
  const value = formatE1rmValue(e1rm, units);
  const gain = previousE1rm === null ? 'First' : formatE1rmGain(e1rm, previousE1rm, units);
  return (
    <FigureRow
      title={title}
      facts={[date, RECORD_LABELS[status]]}
      value={value}
      unit={units}
      accessibilityLabel={`${RECORD_LABELS[status]}, ${value} ${units}, ${gain}, ${title}, ${date}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: record.sessionId })}
    >
      <Badge label={gain} tone={previousE1rm === null ? undefined : 'green'} />
    </FigureRow>
  );
}

export function RecordHistory({
  records,
  today,
}: Pick<ExerciseDetail, 'records' | 'today'>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <ListSection title="PR history">
      {records.slice(0, rowCount).map((record) => (
        <RecordRow key={record.sessionId} record={record} today={today} />
      ))}
      {records.length > rowCount && (
        <Button
          label="Show earlier PRs"
          variant="link"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListSection>
  );
}
