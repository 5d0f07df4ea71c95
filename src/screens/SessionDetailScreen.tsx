import { useCallback, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { NotFoundState } from '@/components/common/NotFoundState';
import { StackHeader } from '@/components/common/StackHeader';
import { SessionDetailContent } from '@/components/history/SessionDetailContent';
import { Button, Row, Screen } from '@/components/ui';
import { createRepeatTemplate } from '@/domain/history/repeatTemplate';
import { useScreenData } from '@/hooks/useScreenData';
import type { ScreenProps } from '@/navigation/types';
import type { ServiceContext } from '@/services/context';
import { loadSessionDetail } from '@/services/sessions/sessionDetail';

const SKELETON_HEIGHTS = [34, 236, 74, 280];

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const state = useScreenData(
    useCallback((context: ServiceContext) => loadSessionDetail(context, sessionId), [sessionId]),
  );
  const loadedDetail = state.data;
  const editSession = (): void => navigation.navigate('LogSession', { sessionId });

  return (
    <Screen
      header={<StackHeader title="Session" />}
      footer={
        loadedDetail && (
          <Row isWrapping>
            <Button
              label="Edit"
              icon="pencil-outline"
              variant="secondary"
              isFlexible
              onPress={editSession}
            />
            <Button
              label="Log again"
              isFlexible
              onPress={() =>
                navigation.navigate('LogSession', { template: createRepeatTemplate(loadedDetail) })
              }
            />
          </Row>
        )
      }
    >
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(detail) =>
          detail ? (
            <SessionDetailContent detail={detail} onEdit={editSession} />
          ) : (
            <NotFoundState
              illustration="trash-can-outline"
              title="Session deleted"
              message="This session is no longer in your history."
            />
          )
        }
      </DataView>
    </Screen>
  );
}
