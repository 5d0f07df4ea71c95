import type { Muscle } from '@/models/muscle';

/** CSS colours. */
export type MuscleColoring = Record<Muscle, string>;

export interface ViewPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** Returns the muscle drawn at `point` of the canvas, in points from its top left corner. */
export type PickMuscle = (point: ViewPoint) => Muscle | null;
