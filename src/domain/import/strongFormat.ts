import { foldKeyword, parseNumber } from './cells';
import { WEIGHT_COLUMNS, type CellReader, type LogFormat, type RowKind } from './logFormat';

/** `Set Order` holds a number, a letter for the set type, or a translated word for a non-set row. */
function classifyRow(getCell: CellReader): RowKind | null {
  const setOrder = getCell('setType');
  if (parseNumber(setOrder) !== null) return 'working';
  const keyword = foldKeyword(setOrder);
  if (keyword === 'w') return 'warmUp';
  // D is a drop set; F and the French É are sets to failure.
  if (keyword.length === 1) return 'working';
  if (keyword === 'note') return 'note';
  // A rest row has no reps, so a word beside reps is a damaged cell.
  return parseNumber(getCell('reps')) ? null : 'rest';
}

export const STRONG_FORMAT: LogFormat = {
  source: 'Strong',
  columns: {
    ...WEIGHT_COLUMNS,
    start: ['Date', 'Datum'],
    title: ['Workout Name', 'Nom de l’entraînement'],
    duration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée'],
    workoutNote: ['Workout Notes', 'Workout-Notizen', 'Notes d’entraînement'],
    exercise: ['Exercise Name', 'Name der Übung', 'Nom de l’exercice'],
    exerciseNote: ['Notes', 'Notizen'],
    setType: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série'],
    reps: ['Reps', 'Wiederh.'],
    rpe: ['RPE'],
    distance: ['Distance', 'Distance (meters)', 'km', 'mi', 'Entfernung'],
    time: ['Seconds', 'Sekunden', 'Secondes'],
  },
  requiredFields: ['start', 'exercise', 'setType', 'reps'],
  classifyRow,
};
