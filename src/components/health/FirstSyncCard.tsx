import type { ReactElement } from 'react';

import { Card, Icon, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { formatNumber } from '@/utils/format';

interface FirstSyncCardProps {
  storeName: string;
  /** From 0 to 1. */
  progress: number;
}

export function FirstSyncCard({ storeName, progress }: FirstSyncCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Icon name="sync" size="lg" color="accent" />
        <Stack isFlexible>
          <Text variant="label">Reading your history</Text>
          <Text variant="detail">From {storeName}, newest first</Text>
        </Stack>
        <Text variant="label" color="accent" isTabular>
          {formatNumber(progress * 100)}%
        </Text>
      </Row>
      <ProgressBar share={progress} accessibilityLabel="First health sync" />
    </Card>
  );
}
