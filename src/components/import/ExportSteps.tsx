import { useState, type ReactElement } from 'react';

import { Badge, Card, CardHeader, Row, SegmentedControl, Text } from '@/components/ui';
import { IMPORT_SOURCES, type ImportSource } from '@/models/import';

const SOURCE_OPTIONS = IMPORT_SOURCES.map((source) => ({ value: source, label: source }));

const EXPORT_STEPS: Record<ImportSource, readonly string[]> = {
  Strong: ['Open Profile, then Settings.', 'Tap Export Workouts or Export Data.'],
  Hevy: ['Open Profile, then Settings.', 'Tap Export & Import Data, then Export Workouts.'],
  FitNotes: ['Open Settings.', 'Tap Spreadsheet Export and choose your workout data.'],
};
const LAST_STEP = 'Save the file, then choose it below.';

export function ExportSteps(): ReactElement {
  const [source, setSource] = useState<ImportSource>('Strong');
  return (
    <>
      <SegmentedControl
        accessibilityLabel="App to export from"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
      <Card>
        <CardHeader caption={`Export from ${source}`} />
        {[...EXPORT_STEPS[source], LAST_STEP].map((step, index) => (
          <Row key={step} gap="md">
            <Badge label={String(index + 1)} tone="accent" />
            <Text color="text" isFlexible>
              {step}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
