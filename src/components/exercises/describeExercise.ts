import { EQUIPMENT_LABELS, type Exercise } from '@/models/exercise';
import { listMuscles, MUSCLE_LABELS } from '@/models/muscle';

/** Returns, for example, "Lats, Upper back · Barbell". */
export function describeExercise({ muscles, equipment }: Exercise): string {
  const primaryMuscles = listMuscles(muscles, 'primary');
  const shownMuscles = primaryMuscles.length > 0 ? primaryMuscles : listMuscles(muscles);
  const muscleText = shownMuscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ');
  return [muscleText || 'No muscles set', equipment && EQUIPMENT_LABELS[equipment]]
    .filter(Boolean)
    .join(' · ');
}
