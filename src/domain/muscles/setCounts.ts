import { MUSCLES, type Muscle, type MuscleRole, type MuscleRoles } from '@/models/muscle';
import { mapToRecord } from '@/utils/collections';
import { sumValues } from '@/utils/math';

const ROLE_SET_SHARES: Record<MuscleRole, number> = { primary: 1, supporting: 0.5 };

export type MuscleSetCounts = Record<Muscle, number>;

/** Sums each muscle's role-weighted sets and rounds the total. */
export function countMuscleSets(
  exercises: readonly { muscles: MuscleRoles; setCount: number }[],
): MuscleSetCounts {
  return mapToRecord(MUSCLES, (muscle) => {
    const weightedCounts = exercises.map(({ muscles, setCount }) => {
      const role = muscles[muscle];
      return role ? setCount * ROLE_SET_SHARES[role] : 0;
    });
    return Math.round(sumValues(weightedCounts));
  });
}
