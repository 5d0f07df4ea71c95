import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Row, Stack, Text } from '@/components/ui';
import { MAX_SCORE } from '@/domain/readiness/score';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import {
  COMPONENT_KEYS,
  type ComponentKey,
  type Modifier,
  type Readiness,
  type ReadinessDay,
} from '@/models/readiness';
import { useSyncStore } from '@/stores/syncStore';
import { spacing } from '@/theme/tokens';
import { capitalizeText, formatSigned } from '@/utils/format';

import { ContributorRow } from './ContributorRow';
import { ContributorSheet } from './ContributorSheet';
import { ReadinessSummary } from './ReadinessSummary';
import { describeContributor } from './contributorText';

/** The minimum scale, so that a small component does not fill its bar. */
const MIN_SCALE_POINTS = 16;

function ModifierList({ modifiers }: { modifiers: readonly Modifier[] }): ReactElement {
  return (
    <Row isWrapping accessible style={styles.footnote}>
      <Text variant="caption">Modifiers</Text>
      {modifiers.map(({ key, points }) => (
        <Badge
          key={key}
          label={`${capitalizeText(key)} ${formatSigned(points)}`}
          tone={points > 0 ? 'green' : 'red'}
        />
      ))}
    </Row>
  );
}

interface ReadinessCardProps {
  day: ReadinessDay;
  readiness: Readiness;
  now: number;
  onCheckIn: () => void;
}

export function ReadinessCard({
  day,
  readiness,
  now,
  onCheckIn,
}: ReadinessCardProps): ReactElement {
  const sync = { status: useHealthStatus(), record: useSyncStore(({ record }) => record) };
  const [openKey, setOpenKey] = useState<ComponentKey | null>(null);
  const { score, components, activeModifiers } = readiness;
  const scalePoints = Math.max(MIN_SCALE_POINTS, ...Object.values(components).map(Math.abs));

  return (
    <Card gap="xs" style={styles.card}>
      <Stack gap="sm">
        <ReadinessSummary day={day} readiness={readiness} now={now} />
        <Divider />
      </Stack>
      <Stack>
        {COMPONENT_KEYS.map((key) => (
          <ContributorRow
            key={key}
            componentKey={key}
            summary={describeContributor(key, day, sync).summary}
            points={components[key]}
            scalePoints={scalePoints}
            onPress={() => setOpenKey(key)}
          />
        ))}
      </Stack>
      {(score === 0 || score === MAX_SCORE) && (
        <Text variant="detail" style={styles.footnote}>
          The score stops at {score}, so the points are scaled to fit.
        </Text>
      )}
      {activeModifiers.length > 0 && <ModifierList modifiers={activeModifiers} />}
      {openKey && (
        <ContributorSheet
          componentKey={openKey}
          points={components[openKey]}
          text={describeContributor(openKey, day, sync)}
          onClose={() => setOpenKey(null)}
          onCheckIn={() => {
            setOpenKey(null);
            onCheckIn();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tighter than other cards, so that the briefing's button is on the first screen.
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  footnote: { paddingBottom: spacing.sm },
});
