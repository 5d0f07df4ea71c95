import { useCallback, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { SessionForm } from '@/components/log/SessionForm';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import type { ScreenProps } from '@/navigation/types';
import type { ServiceContext } from '@/services/context';
import { loadSessionForm } from '@/services/sessions/sessionForm';
import { useSettingsStore } from '@/stores/settingsStore';

const SKELETON_HEIGHTS = [36, 74, 70, 106, 160, 160];

export function LogSessionScreen({ route }: ScreenProps<'LogSession'>): ReactElement {
  const { sessionId, template } = route.params ?? {};
  const units = useSettingsStore((settings) => settings.units);
  const state = useScreenData(
    useCallback(
      (context: ServiceContext) => loadSessionForm(context, units, sessionId),
      [units, sessionId],
    ),
  );
  const title = sessionId === undefined ? 'Log session' : 'Edit session';

  // The form has its own frame, because its header and footer depend on its values.
  if (state.data) return <SessionForm title={title} data={state.data} template={template} />;
  return (
    <Screen header={<StackHeader title={title} isModal />}>
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {() => null}
      </DataView>
    </Screen>
  );
}
