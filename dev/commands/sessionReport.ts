import { roundE1rm } from '@/domain/training/records';
import type { ServiceContext } from '@/services/context';
import { loadAllSessions } from '@dev/node/storedSessions';

export async function reportSessions(context: ServiceContext): Promise<object[]> {
  return (await loadAllSessions(context)).map((session) => ({
    start: new Date(session.start).toISOString(),
    localDate: session.localDate,
    name: session.name,
    activityType: session.activityType,
    durationMin: session.durationMin,
    rpe: session.rpe,
    load: session.load,
    loadMethod: session.loadMethod,
    muscles: session.muscles,
    topSets: session.topSets.map(({ exercise, weightKg, reps, setCount, e1rm, isPR }) => ({
      exercise,
      weightKg,
      reps,
      setCount,
      e1rm: e1rm === null ? null : roundE1rm(e1rm),
      isPR,
    })),
  }));
}
