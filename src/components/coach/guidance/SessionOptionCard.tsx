import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { joinFacts } from '@/components/common/joinFacts';
import { getSessionIcon } from '@/components/common/sessionIcons';
import {
  Badge,
  Button,
  Card,
  CardHeader,
  Divider,
  IconTile,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { createOptionTemplate } from '@/domain/coaching/optionTemplate';
import { formatLogLabel } from '@/domain/coaching/phrases';
import { ACTIVITY_LABELS } from '@/models/activity';
import type { SessionOption, UsualExercise } from '@/models/coaching';
import { useSettingsStore } from '@/stores/settingsStore';
import { findMaxBy } from '@/utils/collections';
import { formatDuration } from '@/utils/format';
import { formatSingleSet } from '@/utils/formatSets';

import { MuscleBadges } from './MuscleBadges';

function UsualExerciseRow({ exercise, latestSets }: UsualExercise): ReactElement {
  const units = useSettingsStore((settings) => settings.units);
  const topSet = findMaxBy(latestSets, ({ weightKg }) => weightKg);
  return (
    <Row accessible justify="space-between" gap="xs" isWrapping>
      <Text color="text">{exercise.name}</Text>
      {topSet && (
        <Text variant="detail" isTabular>
          {formatSingleSet(topSet, units)}
        </Text>
      )}
    </Row>
  );
}

interface SessionOptionCardProps {
  option: SessionOption;
  exercises: readonly UsualExercise[];
  isRecommended: boolean;
}

export function SessionOptionCard({
  option,
  exercises,
  isRecommended,
}: SessionOptionCardProps): ReactElement {
  const navigation = useNavigation();
  const { title, reason, activityType, muscles, durationMin, maxRpe } = option;
  const typeLabel = ACTIVITY_LABELS[activityType];
  const facts = [
    ...(typeLabel === title ? [] : [typeLabel]),
    formatDuration(durationMin),
    `up to RPE ${maxRpe}`,
  ];
  return (
    <Card>
      <Row gap="md">
        <IconTile name={getSessionIcon(option)} />
        <Stack isFlexible>
          <Row justify="space-between" isWrapping gap="xs">
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
            {isRecommended && <Badge label="Best fit" tone="green" />}
          </Row>
          <Text variant="detail">{joinFacts(facts)}</Text>
        </Stack>
      </Row>
      <Text>{reason}</Text>
      {muscles.length > 0 && <MuscleBadges muscles={muscles} />}
      {exercises.length > 0 && (
        <>
          <Divider />
          <Stack gap="xs">
            <CardHeader caption="Usual exercises">
              <Text variant="detail">Last time</Text>
            </CardHeader>
            {exercises.map((usual) => (
              <UsualExerciseRow key={usual.exercise.id} {...usual} />
            ))}
          </Stack>
        </>
      )}
      <Button
        label={formatLogLabel(option)}
        variant={isRecommended ? 'primary' : 'secondary'}
        onPress={() =>
          navigation.navigate('LogSession', { template: createOptionTemplate(option, exercises) })
        }
      />
    </Card>
  );
}
