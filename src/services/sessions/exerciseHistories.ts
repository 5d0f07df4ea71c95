import { selectBestE1rms, selectLastSets, type HistoryCutoff } from '@/database/sessionFormQueries';
import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import type { ExerciseHistory } from '@/models/sessionForm';
import type { ServiceContext } from '@/services/context';
import { readExerciseIndex } from '@/services/exerciseIndex';

export interface ExerciseHistories {
  index: ExerciseIndex;
  /** By each of the requested names. */
  histories: Map<string, ExerciseHistory>;
}

/** Loads last time's sets and the best e1RM of the exercises that `names` resolve to. */
export function loadExerciseHistories(
  context: ServiceContext,
  names: readonly string[],
  cutoff: HistoryCutoff,
): Promise<ExerciseHistories> {
  return context.database.read(async (sql) => {
    const index = await readExerciseIndex(sql);
    const exerciseIds = names.flatMap((name) => index.findByName(name)?.id ?? []);
    const lastSets = await selectLastSets(sql, exerciseIds, cutoff);
    const bestE1rms = await selectBestE1rms(sql, exerciseIds, cutoff);

    function getHistory(name: string): ExerciseHistory {
      const exercise = index.findByName(name);
      return {
        lastSets: lastSets.filter(({ exerciseId }) => exerciseId === exercise?.id),
        bestE1rm: (exercise && bestE1rms.get(exercise.id)) ?? null,
      };
    }
    return { index, histories: new Map(names.map((name) => [name, getHistory(name)])) };
  });
}
