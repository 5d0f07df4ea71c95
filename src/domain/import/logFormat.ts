import type { ImportSource } from '@/models/import';

/** What a column means, whatever its app calls it. */
export type Field =
  | 'start'
  | 'end'
  | 'duration'
  | 'title'
  | 'workoutNote'
  | 'exercise'
  | 'equipment'
  | 'category'
  | 'exerciseNote'
  | 'setType'
  | 'status'
  | 'weight'
  | 'weightKg'
  | 'weightLb'
  | 'weightUnit'
  | 'reps'
  | 'rpe'
  | 'distance'
  | 'time';

export const WEIGHT_FIELDS = ['weight', 'weightKg', 'weightLb'] as const;

/** Returns the trimmed cell of the current row, or an empty string if the column is absent. */
export type CellReader = (field: Field) => string;

export type RowKind = 'working' | 'warmUp' | 'rest' | 'note' | 'notStarted';

export interface Header {
  /** As written, with any empty names that a spreadsheet appended. */
  names: readonly string[];
  indexes: ReadonlyMap<Field, number>;
  delimiter: string;
}

/** Everything that is particular to one app's export. */
export interface LogFormat {
  source: ImportSource;
  /** The names of each column, matched by `foldKeyword`. Messages quote the first. */
  columns: Partial<Record<Field, readonly string[]>>;
  /** Every format also requires one of `WEIGHT_FIELDS`. */
  requiredFields: readonly Field[];
  /** Returns null if the `setType` cell is not recognised. */
  classifyRow(getCell: CellReader): RowKind | null;
  /** Defaults to the `exercise` cell. */
  getExerciseName?(getCell: CellReader): string;
  /** Repairs a row that the app wrote as invalid CSV; returns `cells` if it cannot. */
  realignCells?(cells: string[], header: Header): string[];
}

/** The three apps name their weight columns alike. */
export const WEIGHT_COLUMNS: LogFormat['columns'] = {
  weight: ['Weight', 'Gewicht', 'Poids'],
  weightKg: ['Weight (kg)', 'Weight (kgs)', 'kg'],
  weightLb: ['Weight (lb)', 'Weight (lbs)', 'lb', 'lbs'],
  weightUnit: ['Weight Unit'],
};
