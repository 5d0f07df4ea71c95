import { foldKeyword } from './cells';
import { WEIGHT_COLUMNS, type LogFormat, type RowKind } from './logFormat';

const KINDS_BY_SET_TYPE = new Map<string, RowKind>([
  ['', 'working'],
  ['normal', 'working'],
  ['failure', 'working'],
  ['dropset', 'working'],
  ['warmup', 'warmUp'],
]);

export const HEVY_FORMAT: LogFormat = {
  source: 'Hevy',
  columns: {
    ...WEIGHT_COLUMNS,
    start: ['start_time'],
    end: ['end_time'],
    title: ['title'],
    workoutNote: ['description'],
    exercise: ['exercise_title'],
    exerciseNote: ['exercise_notes'],
    setType: ['set_type'],
    reps: ['reps'],
    rpe: ['rpe'],
    distance: ['distance_km', 'distance_miles'],
    time: ['duration_seconds'],
  },
  requiredFields: ['start', 'exercise', 'setType', 'reps'],
  classifyRow: (getCell) => KINDS_BY_SET_TYPE.get(foldKeyword(getCell('setType'))) ?? null,
};
