import type { ServiceContext } from '@/services/context';
import { loadMuscleOverview } from '@/services/muscles';

export async function reportMuscles(context: ServiceContext): Promise<object[]> {
  const { muscles, sets28d } = await loadMuscleOverview(context);
  return Object.values(muscles).map(({ muscle, recoveryPct, readyAt, familiarity }) => ({
    muscle,
    recoveryPct,
    readyAt: readyAt === null ? null : new Date(readyAt).toISOString(),
    familiarity,
    sets28d: sets28d[muscle],
  }));
}
