import type { ServiceContext } from '@/services/context';
import { loadToday } from '@/services/today';

export async function reportMuscles(context: ServiceContext): Promise<object[]> {
  const { muscles } = await loadToday(context);
  return Object.values(muscles).map(({ muscle, recoveryPct, readyAt, familiarity }) => ({
    muscle,
    recoveryPct,
    readyAt: readyAt === null ? null : new Date(readyAt).toISOString(),
    familiarity,
  }));
}
