import { useCallback, useState } from 'react';

import type { WorkoutLog } from '@/domain/import/workoutLog';
import type { Exercise } from '@/models/exercise';
import type { ImportAnswers, ImportSummary } from '@/models/import';
import type { ServiceContext } from '@/services/context';
import { previewImport, saveImport } from '@/services/import/importCsv';

import { useAppContext } from './useAppContext';
import { useLongAction, type LongAction } from './useLongAction';
import { useScreenData, type ScreenData } from './useScreenData';

interface ImportPreviewState {
  /** Ignores the mappings, so that a mapped name stays in the list of unmatched ones. */
  preview: ScreenData<ImportSummary>;
  answers: ImportAnswers;
  updateAnswers: (changes: ImportAnswers) => void;
  exercisesByName: ReadonlyMap<string, Exercise>;
  /** Null keeps `name` as a custom exercise. */
  mapExercise: (name: string, exercise: Exercise | null) => void;
  save: LongAction;
}

export function useImportPreview(
  log: WorkoutLog,
  onImported: (summary: ImportSummary) => void,
): ImportPreviewState {
  const context = useAppContext();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [exercisesByName, setExercisesByName] = useState(new Map<string, Exercise>());
  const preview = useScreenData(
    useCallback(
      (services: ServiceContext) => previewImport(services, log, answers),
      [log, answers],
    ),
  );

  function mapExercise(name: string, exercise: Exercise | null): void {
    const mappings = new Map(exercisesByName);
    if (exercise) mappings.set(name, exercise);
    else mappings.delete(name);
    setExercisesByName(mappings);
  }

  const save = useLongAction(async (trackProgress) => {
    const exerciseIdsByName = new Map([...exercisesByName].map(([name, { id }]) => [name, id]));
    const summary = await trackProgress('Importing your sessions', (onProgress) =>
      saveImport(context, log, { ...answers, exerciseIdsByName }, onProgress),
    );
    onImported(summary);
  }, 'Nothing was imported. Try again.');

  return {
    preview,
    answers,
    updateAnswers: (changes) => setAnswers({ ...answers, ...changes }),
    exercisesByName,
    mapExercise,
    save,
  };
}
