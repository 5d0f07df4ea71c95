import { useCallback, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { SummaryContent } from '@/components/log/summary/SummaryContent';
import { Button, EmptyState, Row, Screen, Stack } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import type { ScreenProps } from '@/navigation/types';
import type { ServiceContext } from '@/services/context';
import { loadSessionSummary } from '@/services/sessions/sessionSummary';

const SKELETON_HEIGHTS = [200, 78, 260];

export function SessionSummaryScreen({
  route,
  navigation,
}: ScreenProps<'SessionSummary'>): ReactElement {
  const { sessionId } = route.params;
  const state = useScreenData(
    useCallback((context: ServiceContext) => loadSessionSummary(context, sessionId), [sessionId]),
  );
  return (
    <Screen
      footer={
        <Row align="stretch">
          <Stack justify="center">
            <Button
              label="Edit"
              icon="pencil-outline"
              variant="secondary"
              isDisabled={!state.data}
              onPress={() => navigation.navigate('LogSession', { sessionId })}
            />
          </Stack>
          <Stack isFlexible>
            {/* To the tabs: the Guidance or Simulator below now describes a finished decision. */}
            <Button label="Done" onPress={navigation.popToTop} />
          </Stack>
        </Row>
      }
    >
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(summary) =>
          summary ? (
            <SummaryContent {...summary} />
          ) : (
            <EmptyState
              illustration="trash-can-outline"
              title="Session deleted"
              message="It no longer counts towards your load or records."
            />
          )
        }
      </DataView>
    </Screen>
  );
}
