import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { getReadingGap } from '@/domain/signals/readingGap';
import type { HealthKind } from '@/models/health';
import type { LatestReading } from '@/models/healthSync';
import type { LocalDate } from '@/models/time';

import { ReadingRow } from './ReadingRow';
import { describeReadingGap } from './readingGapText';
import type { HealthConnection } from './useHealthConnection';

interface ReadingListProps {
  caption: string;
  kinds: readonly HealthKind[];
  readings: Record<HealthKind, LatestReading>;
  connection: HealthConnection;
  today: LocalDate;
}

export function ReadingList({
  caption,
  kinds,
  readings,
  connection,
  today,
}: ReadingListProps): ReactElement {
  function explainGap(kind: HealthKind): string | null {
    if (connection.firstSyncProgress !== null) return 'Waiting for the first sync.';
    const gap = getReadingGap(kind, readings[kind], connection, today);
    return gap && describeReadingGap(kind, gap, connection.storeName);
  }

  return (
    <ListSection title={caption}>
      {kinds.map((kind) => (
        <ReadingRow
          key={kind}
          kind={kind}
          latest={readings[kind].latest}
          explanation={explainGap(kind)}
          today={today}
        />
      ))}
    </ListSection>
  );
}
