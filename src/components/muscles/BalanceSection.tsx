import type { ReactElement } from 'react';

import { MuscleBarRow } from '@/components/common/MuscleBarRow';
import { Card, CardHeader, Chip, ChipGroup, ListCard, Row, Text } from '@/components/ui';
import type { MuscleBalance } from '@/domain/muscles/balance';
import { FAMILIARITY_DAYS } from '@/domain/muscles/fatigue';
import { MUSCLE_LABELS } from '@/models/muscle';
import type { MuscleOverview } from '@/services/muscles';
import { formatCount } from '@/utils/format';

import { BalanceRatio } from './BalanceRatio';
import { MuscleListItem, type MuscleListProps } from './MuscleListItem';
import { formatShare } from './muscleText';

interface BalanceSectionProps extends MuscleListProps {
  overview: MuscleOverview;
  balance: MuscleBalance;
}

export function BalanceSection({
  overview: { muscles, sets28d },
  balance: { shares, untrainedMuscles, pushShare, upperShare },
  selectedMuscle,
  onChoose,
}: BalanceSectionProps): ReactElement {
  return (
    <>
      {upperShare !== null && (
        <Card>
          <Row gap="xl" align="flex-end">
            {pushShare !== null && <BalanceRatio labels={['Push', 'Pull']} share={pushShare} />}
            <BalanceRatio labels={['Upper', 'Lower']} share={upperShare} />
          </Row>
        </Card>
      )}
      <ListCard>
        {shares.map(({ muscle, share, relativeShare }) => (
          <MuscleListItem key={muscle} muscle={muscle} isSelected={muscle === selectedMuscle}>
            <MuscleBarRow
              muscle={muscle}
              subtitle={`${formatCount(sets28d[muscle], 'set')} · ${formatCount(muscles[muscle].sessionCount28d, 'session')}`}
              share={relativeShare}
              tone="accent"
              valueText={formatShare(share)}
              hasChevron={false}
              onPress={() => onChoose(muscle)}
            />
          </MuscleListItem>
        ))}
      </ListCard>
      {untrainedMuscles.length > 0 && (
        <Card gap="sm">
          <CardHeader caption={`Not trained in ${FAMILIARITY_DAYS} days`} />
          <ChipGroup>
            {untrainedMuscles.map((muscle) => (
              <Chip
                key={muscle}
                label={MUSCLE_LABELS[muscle]}
                isSelected={muscle === selectedMuscle}
                onPress={() => onChoose(muscle)}
              />
            ))}
          </ChipGroup>
        </Card>
      )}
      <Text variant="detail" align="center">
        Percentages and ratios compare training load. A set counts as half for a supporting muscle.
      </Text>
    </>
  );
}
