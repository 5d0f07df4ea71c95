import type { ReactElement } from 'react';

import { Button, Card, Divider, IconTile, Row, Stack, Text } from '@/components/ui';
import { isHealthReadable } from '@/domain/signals/readingGap';
import { formatRelativeDateTime } from '@/utils/format';

import { FirstSyncCard } from './FirstSyncCard';
import type { HealthConnection } from './useHealthConnection';

interface ConnectionCardProps {
  connection: HealthConnection;
  now: number;
}

export function ConnectionCard({ connection, now }: ConnectionCardProps): ReactElement {
  const { accessAction, status, notice, record, storeName, firstSyncProgress } = connection;
  if (firstSyncProgress !== null) {
    return <FirstSyncCard storeName={storeName} progress={firstSyncProgress} />;
  }
  return (
    <Card aria-live="polite">
      <Row gap="md">
        <IconTile name={notice?.icon ?? 'check'} tone={notice?.tone ?? 'green'} />
        <Stack isFlexible>
          <Text variant="rowTitle">{notice?.title ?? `Connected to ${storeName}`}</Text>
          <Text variant="detail">
            {record.completedAt === null
              ? 'Never synced'
              : `Last sync ${formatRelativeDateTime(record.completedAt, now)}`}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Text>{notice?.message ?? 'Tonus syncs each time you open it.'}</Text>
      {accessAction && isHealthReadable(status) && (
        <Button label="Manage access" variant="secondary" onPress={accessAction.run} />
      )}
    </Card>
  );
}
