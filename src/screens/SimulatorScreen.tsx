import { useState, type ReactElement } from 'react';

import { SimulatorContent } from '@/components/coach/simulator/SimulatorContent';
import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { Button, Screen, Text } from '@/components/ui';
import { decideToday } from '@/domain/coaching/decision';
import { createInitialInput, createSimulationTemplate } from '@/domain/coaching/simulatorInput';
import { useScreenData } from '@/hooks/useScreenData';
import { useSleepSchedule } from '@/hooks/useSleepSchedule';
import type { SimulatedSession } from '@/models/coaching';
import type { ScreenProps } from '@/navigation/types';
import { loadToday } from '@/services/today';

const SKELETON_HEIGHTS = [244, 176, 256];

export function SimulatorScreen({ navigation }: ScreenProps<'Simulator'>): ReactElement {
  const state = useScreenData(loadToday);
  const schedule = useSleepSchedule();
  const [editedInput, setEditedInput] = useState<SimulatedSession>();
  const input =
    state.data &&
    (editedInput ?? createInitialInput(state.data, decideToday(state.data, schedule)));
  const template = input && state.data && createSimulationTemplate(state.data, input);

  const footer = template && (
    <>
      <Button
        label="Log this session"
        onPress={() => navigation.navigate('LogSession', { template })}
      />
      <Text variant="detail" align="center">
        Nothing here is saved.
      </Text>
    </>
  );
  return (
    <Screen header={<StackHeader title="Simulator" />} footer={footer}>
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(snapshot) =>
          input && <SimulatorContent snapshot={snapshot} input={input} onChange={setEditedInput} />
        }
      </DataView>
    </Screen>
  );
}
