import { z } from 'zod';

import { checkInSchema } from './checkIn';
import { exerciseAliasSchema, exerciseSchema } from './exercise';
import { healthWorkoutSchema, sampleSchema, type DailySignals } from './health';
import { sessionSchema, topSetSchema } from './session';
import { dayChoiceSchema, splitDaySchema } from './split';
import { localDateSchema } from './time';

const dailySignalsSchema: z.ZodType<DailySignals> = z.object({
  date: localDateSchema,
  hrvMs: z.number().nullable(),
  hrvSeriesId: z.string().nullable(),
  sleepMin: z.int().nullable(),
  sleepSeriesId: z.string().nullable(),
  rhrBpm: z.number().nullable(),
  rhrSeriesId: z.string().nullable(),
});

/** Every table of the database. A table follows the tables that it references. */
export const ROW_SCHEMAS = {
  splitDays: splitDaySchema.extend({ position: z.int().nonnegative() }),
  dayChoices: dayChoiceSchema,
  customExercises: exerciseSchema,
  exerciseAliases: exerciseAliasSchema,
  sessions: sessionSchema,
  topSets: topSetSchema,
  checkIns: checkInSchema,
  samples: sampleSchema,
  dailySignals: dailySignalsSchema,
  healthWorkouts: healthWorkoutSchema,
};

export type TableKey = keyof typeof ROW_SCHEMAS;
export const TABLE_KEYS = Object.keys(ROW_SCHEMAS) as TableKey[];

export type TableRow<Key extends TableKey> = z.infer<(typeof ROW_SCHEMAS)[Key]>;

/** The rows of whole tables at one instant. */
export type Snapshot<Keys extends TableKey = TableKey> = { [Key in Keys]: TableRow<Key>[] };

export type RowCounts = Record<TableKey, number>;

export function hasRows(rowCounts: RowCounts): boolean {
  return Object.values(rowCounts).some((rowCount) => rowCount > 0);
}
