import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListSection } from '@/components/common/ListSection';
import { Stack, Text } from '@/components/ui';
import { ACTIVITY_LABELS } from '@/models/activity';
import { EQUIPMENT_LABELS, PATTERN_LABELS } from '@/models/exercise';
import { listMuscles, MUSCLE_LABELS, type MuscleRole } from '@/models/muscle';
import type { Session } from '@/models/session';
import { SPORT_DEFINITIONS } from '@/models/sport';
import { spacing } from '@/theme/tokens';

import { describeOrigin } from './sessionText';

function listFacts(session: Session): [label: string, values: string[]][] {
  const listMuscleLabels = (role: MuscleRole): string[] =>
    listMuscles(session.muscles, role).map((muscle) => MUSCLE_LABELS[muscle]);
  const activityLabels = new Set([ACTIVITY_LABELS[session.activityType]]);
  if (session.sport) activityLabels.add(SPORT_DEFINITIONS[session.sport].label);
  return [
    ['Activity', [...activityLabels]],
    ['Primary muscles', listMuscleLabels('primary')],
    ['Supporting muscles', listMuscleLabels('supporting')],
    ['Movement patterns', session.patterns.map((pattern) => PATTERN_LABELS[pattern])],
    ['Equipment', session.equipment.map((equipment) => EQUIPMENT_LABELS[equipment])],
    ['Source', [describeOrigin(session)]],
  ];
}

/** The session's descriptive fields; an empty one is omitted. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  return (
    <ListSection title="Details">
      {listFacts(session)
        .filter(([, values]) => values.length > 0)
        .map(([label, values]) => (
          <Stack key={label} accessible style={styles.fact}>
            <Text variant="detail">{label}</Text>
            <Text color="text">{values.join(', ')}</Text>
          </Stack>
        ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: spacing.md },
});
