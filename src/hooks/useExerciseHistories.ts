import { useCallback } from 'react';

import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import type { TopSet } from '@/models/session';
import type { SessionDraft } from '@/models/sessionDraft';
import type { ServiceContext } from '@/services/context';
import {
  loadExerciseHistories,
  type ExerciseHistories,
} from '@/services/sessions/exerciseHistories';

import { useAppContext } from './useAppContext';
import { useScreenData, type ScreenData } from './useScreenData';

interface ExerciseHistoriesState extends ScreenData<ExerciseHistories> {
  /** Loads last time's sets of an exercise that is not in the draft yet, with a current index. */
  loadLastSets: (name: string) => Promise<{ index: ExerciseIndex; lastSets: TopSet[] }>;
}

/** Loads what came before the draft's start for each of its exercises. */
export function useExerciseHistories(
  draft: Pick<SessionDraft, 'exercises' | 'sessionId' | 'start'>,
): ExerciseHistoriesState {
  const context = useAppContext();
  const before = draft.start ?? Number.MAX_SAFE_INTEGER;
  const excludedSessionId = draft.sessionId;
  // Serialised, so that typing in a set does not change the loader's identity.
  const namesJson = JSON.stringify(draft.exercises.map(({ name }) => name));

  const state = useScreenData(
    useCallback(
      (serviceContext: ServiceContext) =>
        loadExerciseHistories(serviceContext, JSON.parse(namesJson) as string[], {
          before,
          excludedSessionId,
        }),
      [namesJson, before, excludedSessionId],
    ),
  );

  return {
    ...state,
    async loadLastSets(name) {
      const cutoff = { before, excludedSessionId };
      const { index, histories } = await loadExerciseHistories(context, [name], cutoff);
      return { index, lastSets: histories.get(name)?.lastSets ?? [] };
    },
  };
}
