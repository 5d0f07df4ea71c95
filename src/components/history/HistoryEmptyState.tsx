import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ImportPrompt } from '@/components/common/ImportPrompt';
import { Button, EmptyState, Stack, type IconName } from '@/components/ui';
import type { HistoryBrowser, HistorySelection } from '@/hooks/useHistoryBrowser';
import { ACTIVITY_LABELS } from '@/models/activity';

interface LogPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

function LogPrompt({ icon, title, message }: LogPromptProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Stack gap="md">
      <EmptyState illustration={icon} title={title} message={message}>
        <Button label="Log a session" onPress={() => navigation.navigate('LogSession')} />
      </EmptyState>
      <ImportPrompt />
    </Stack>
  );
}

function describeMissingSessions({ activityType, query, weekOffset }: HistorySelection): string {
  const subject = activityType
    ? `${ACTIVITY_LABELS[activityType].toLowerCase()} session`
    : 'session';
  if (query?.trim()) return `No ${subject} has “${query.trim()}” in its name, notes or exercises.`;
  return `You have no ${subject}s ${weekOffset < 0 && query === null ? 'up to that week' : 'yet'}.`;
}

/** Says why the list is empty, and offers the action that fills it. */
export function HistoryEmptyState({
  selection,
  updateSelection,
  recap,
}: HistoryBrowser): ReactElement {
  const { view, activityType, weekOffset } = selection;
  const query = selection.query?.trim();
  const isFiltered = Boolean(query) || activityType !== undefined || weekOffset < 0;

  if (recap.data?.firstSessionDate === null || (view === 'sessions' && !isFiltered)) {
    return (
      <LogPrompt
        icon="history"
        title="No sessions yet"
        message="Log your first session to start your weekly recap and personal records."
      />
    );
  }
  if (view === 'records' && !query) {
    return (
      <LogPrompt
        icon="trophy-outline"
        title="No records yet"
        message="Add a top set to a session. Tonus estimates your one-rep max and tells you when you beat it."
      />
    );
  }
  return (
    <EmptyState
      illustration="magnify"
      title="Nothing found"
      message={
        view === 'records'
          ? `No exercise you have logged matches “${query}”.`
          : describeMissingSessions(selection)
      }
    >
      <Button
        label={`Show all ${view}`}
        variant="secondary"
        onPress={() => updateSelection({ query: null, activityType: undefined, weekOffset: 0 })}
      />
    </EmptyState>
  );
}
