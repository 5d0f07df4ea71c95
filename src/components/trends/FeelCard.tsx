import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Card, CardHeader, Stack, Text } from '@/components/ui';
import { MIN_AGREEMENT_CHECK_INS } from '@/domain/trends/agreement';
import type { Agreement, Trends } from '@/models/trend';
import { formatCount } from '@/utils/format';

import { FeelScatter } from './FeelScatter';

const AGREEMENT_TEXT: Record<Agreement, { title: string; message: string }> = {
  tooFewCheckIns: {
    title: 'Too early to compare',
    message: `With ${MIN_AGREEMENT_CHECK_INS} check-ins in this range, Tonus shows how well your score matches how you feel.`,
  },
  constantScore: {
    title: 'Nothing to compare yet',
    message:
      'Before your check-in, your score was the same every time. Sleep, HRV and resting heart rate make it move.',
  },
  constantFeel: {
    title: 'Nothing to compare yet',
    message: 'You gave the same rating every time. Use the whole scale to see a pattern.',
  },
  close: {
    title: 'They agree closely',
    message: 'You usually felt better on the mornings with a higher score.',
  },
  loose: {
    title: 'They agree loosely',
    message: 'You tended to feel better on higher scores, with plenty of exceptions.',
  },
  none: {
    title: 'They tell different stories',
    message: 'Your score said little about how you felt. That is common, so weigh both.',
  },
  opposite: {
    title: 'They tend to disagree',
    message: 'You tended to feel better on lower scores. When they clash, trust how you feel.',
  },
};

export function FeelCard({
  feelPoints,
  agreement,
}: Pick<Trends, 'feelPoints' | 'agreement'>): ReactElement {
  const navigation = useNavigation();
  const { title, message } = AGREEMENT_TEXT[agreement];
  return (
    <Card>
      <CardHeader caption="Feel vs score">
        <Text variant="detail">{formatCount(feelPoints.length, 'check-in')}</Text>
      </CardHeader>
      <Stack gap="xxs">
        <Text variant="cardTitle">{title}</Text>
        <Text>{message}</Text>
      </Stack>
      {feelPoints.length > 0 ? (
        <Stack gap="xs">
          <FeelScatter points={feelPoints} />
          <Text variant="detail">Each dot is a morning, at its score before the check-in.</Text>
        </Stack>
      ) : (
        <Button
          label="Check in"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      )}
    </Card>
  );
}
