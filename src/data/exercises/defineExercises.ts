import type { Equipment, Exercise, MovementPattern } from '@/models/exercise';
import { createMuscleRoles, type Muscle } from '@/models/muscle';

export interface CatalogueEntry {
  exercise: Exercise;
  aliases: readonly string[];
}

interface Movement {
  pattern: MovementPattern | null;
  primary?: readonly Muscle[];
  supporting?: readonly Muscle[];
  isAssisted?: boolean;
}

/**
 * `id` is stored with every top set and must never change. `aliases` need not cover word order,
 * plurals, abbreviations or the variant's own equipment, because name lookup folds those.
 */
type Variant = [id: string, name: string, equipment: Equipment | null, ...aliases: string[]];

/** Expands the `variants` of one movement, which share their pattern and muscles. */
export function defineExercises(
  { pattern, primary = [], supporting = [], isAssisted = false }: Movement,
  ...variants: Variant[]
): CatalogueEntry[] {
  const muscles = createMuscleRoles(primary, supporting);
  return variants.map(([id, name, equipment, ...aliases]) => ({
    exercise: { id, name, muscles, pattern, equipment, isAssisted },
    aliases,
  }));
}
