import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { Banner, Card, CardHeader, Text } from '@/components/ui';
import { isMissingMuscles } from '@/domain/history/missingMuscles';
import type { SessionDetail } from '@/models/history';

import { DeleteSessionButton } from './DeleteSessionButton';
import { LoggedExerciseRow } from './LoggedExerciseRow';
import { SessionFacts } from './SessionFacts';
import { SessionOverviewCard } from './SessionOverviewCard';
import { SplitDayPicker } from './SplitDayPicker';

interface SessionDetailContentProps {
  detail: SessionDetail;
  onEdit: () => void;
}

export function SessionDetailContent({ detail, onEdit }: SessionDetailContentProps): ReactElement {
  const { session, exercises, splitDays } = detail;
  const notes = session.notes.trim();
  return (
    <>
      <Text variant="screenTitle" role="heading">
        {session.name}
      </Text>
      {isMissingMuscles(session) && (
        <Banner
          icon="arm-flex-outline"
          tone="accent"
          title="What did you train?"
          message="Muscle recovery leaves this workout out until you say."
          action={{ label: 'Add muscles', onPress: onEdit }}
        />
      )}
      <SessionOverviewCard session={session} />
      <SplitDayPicker session={session} splitDays={splitDays} />
      {notes !== '' && (
        <Card gap="xs">
          <CardHeader caption="Notes" />
          <Text color="text" selectable>
            {notes}
          </Text>
        </Card>
      )}
      {exercises.length > 0 && (
        <ListSection title="Top sets">
          {exercises.map((logged) => (
            <LoggedExerciseRow key={logged.exercise.id} {...logged} />
          ))}
        </ListSection>
      )}
      <SessionFacts session={session} />
      <DeleteSessionButton detail={detail} />
    </>
  );
}
