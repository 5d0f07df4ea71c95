import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { FigureRow } from '@/components/common/FigureRow';
import { getSessionIcon } from '@/components/common/sessionIcons';
import { RECORD_LABELS, RecordBadge } from '@/components/records/RecordBadge';
import { Badge } from '@/components/ui';
import { isMissingMuscles } from '@/domain/history/missingMuscles';
import { useAppContext } from '@/hooks/useAppContext';
import type { SessionListItem } from '@/models/history';
import type { LocalDate } from '@/models/time';
import { capitalizeText, formatNumber, formatRelativeDate } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

const ADD_MUSCLES_LABEL = 'Add muscles';

function listFacts(session: SessionListItem, today: LocalDate): string[] {
  const facts = [
    capitalizeText(formatRelativeDate(session.localDate, today)),
    `${session.isDurationEstimated ? 'about ' : ''}${session.durationMin} min`,
  ];
  if (session.rpe !== null) facts.push(`RPE ${session.rpe}`);
  else if (session.avgHr) facts.push(`${session.avgHr} bpm`);
  return facts;
}

/** A row for a `ListCard` that opens the session. Memoised, because each page rebuilds the list. */
export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: SessionListItem;
}): ReactElement {
  const navigation = useNavigation();
  const facts = listFacts(session, toLocalDate(useAppContext().getNow()));
  const load = formatNumber(session.load);
  const needsMuscles = isMissingMuscles(session);
  const labelParts = [session.name, ...facts, `load ${load}`];
  if (session.hasRecord) labelParts.push(RECORD_LABELS.current);
  if (needsMuscles) labelParts.push(ADD_MUSCLES_LABEL);

  return (
    <FigureRow
      icon={getSessionIcon(session)}
      title={session.name}
      facts={facts}
      value={load}
      unit="load"
      accessibilityLabel={labelParts.join(', ')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      {session.hasRecord && <RecordBadge status="current" />}
      {needsMuscles && <Badge label={ADD_MUSCLES_LABEL} tone="accent" icon="plus" />}
    </FigureRow>
  );
});
