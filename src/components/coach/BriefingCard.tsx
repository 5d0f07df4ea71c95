import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, CardHeader, showToast, Stack, Text } from '@/components/ui';
import { buildBriefing } from '@/domain/coaching/briefing';
import { getBriefingAction, type BriefingAction } from '@/domain/coaching/briefingAction';
import { decideToday, isTrainingDecision } from '@/domain/coaching/decision';
import { getWakingDay } from '@/domain/coaching/wakingDay';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSleepSchedule } from '@/hooks/useSleepSchedule';
import type { SessionOption } from '@/models/coaching';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { loadOptionTemplate } from '@/services/guidance';
import { chooseDayForToday } from '@/services/split';
import { spacing } from '@/theme/tokens';

function BriefingButton({
  action,
  isPrimary,
}: {
  action: BriefingAction;
  isPrimary: boolean;
}): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const swap = useAction(async (day: SplitDay) => {
    await chooseDayForToday(context, day.id);
    showToast(`Today is now ${day.name}`);
  }, 'Today’s plan couldn’t be changed.');

  const logOption = useAction(async (option: SessionOption) => {
    navigation.navigate('LogSession', { template: await loadOptionTemplate(context, option) });
  }, 'Your usual exercises couldn’t be read.');

  function handlePress(): void {
    if (action.kind === 'swap') void swap.run(action.day);
    else if (action.kind === 'logOption') void logOption.run(action.option);
    else if (action.kind === 'logDay') {
      navigation.navigate('LogSession', { template: action.template });
    } else if (action.kind === 'addMuscles') {
      navigation.navigate('LogSession', { sessionId: action.sessionId });
    } else navigation.navigate('Tabs', { screen: 'Muscles' });
  }

  return (
    <Button
      label={action.label}
      variant={isPrimary ? 'primary' : 'secondary'}
      isBusy={swap.isRunning || logOption.isRunning}
      onPress={handlePress}
    />
  );
}

export function BriefingCard({ snapshot }: { snapshot: TodaySnapshot }): ReactElement {
  const schedule = useSleepSchedule();
  const decision = decideToday(snapshot, schedule);
  const { headline, sentences } = buildBriefing(snapshot, schedule);
  const action = getBriefingAction(snapshot, decision);
  const isTrainingAdvised =
    isTrainingDecision(decision) && getWakingDay(snapshot.now, schedule).phase !== 'pastBedtime';
  return (
    <Card gap="sm" style={styles.card}>
      <Stack gap="xs">
        <CardHeader caption="Coach briefing" color="accent" />
        <Text variant="cardTitle">{headline}</Text>
        <Text>{sentences.join(' ')}</Text>
      </Stack>
      {action && (
        <BriefingButton
          action={action}
          isPrimary={isTrainingAdvised || action.kind === 'addMuscles'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md } });
