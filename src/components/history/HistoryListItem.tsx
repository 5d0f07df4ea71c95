import type { ReactElement } from 'react';

import { ListCardSlice } from '@/components/common/ListCardSlice';
import { SectionHeading } from '@/components/common/ListSection';
import { ExerciseBestRow } from '@/components/records/ExerciseBestRow';

import { SessionRow } from './SessionRow';
import type { ListItem } from './listItems';

export function HistoryListItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'heading') return <SectionHeading title={item.title} />;
  return (
    <ListCardSlice isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'session' ? (
        <SessionRow session={item.session} />
      ) : (
        <ExerciseBestRow best={item.best} />
      )}
    </ListCardSlice>
  );
}
