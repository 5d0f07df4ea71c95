import { foldKeyword, parseNumber } from './cells';
import {
  WEIGHT_COLUMNS,
  type CellReader,
  type Header,
  type LogFormat,
  type RowKind,
} from './logFormat';

const SET_COLUMNS: LogFormat['columns'] = {
  ...WEIGHT_COLUMNS,
  exercise: ['Exercise'],
  reps: ['Reps'],
  distance: ['Distance'],
  time: ['Time'],
};

/**
 * FitNotes for Android does not quote names, so a comma in one shifts the later cells. A
 * spreadsheet pads the header and the other rows to that width, which hides the surplus.
 */
function joinExerciseCells(cells: string[], { names, indexes }: Header): string[] {
  const exercise = indexes.get('exercise') ?? 0;
  const category = indexes.get('category');
  if (category !== exercise + 1) return cells;
  const surplusCount = Math.max(0, cells.length - names.length);
  for (let shift = surplusCount; shift === surplusCount || names.at(-1) === ''; shift++) {
    const [categoryCell, weightCell] = cells.slice(category + shift, category + shift + 2);
    if (categoryCell === undefined || weightCell === undefined) break;
    if (parseNumber(categoryCell.trim()) || parseNumber(weightCell.trim()) === null) continue;
    const name = cells.slice(exercise, category + shift).join(',');
    return [...cells.slice(0, exercise), name, ...cells.slice(category + shift)];
  }
  return cells;
}

/** One date per row and no set types: FitNotes for Android, and FitNotes 2 for iOS. */
export const FITNOTES_DAILY_FORMAT: LogFormat = {
  source: 'FitNotes',
  columns: {
    ...SET_COLUMNS,
    start: ['Date'],
    category: ['Category'],
    exerciseNote: ['Comment', 'Notes'],
  },
  requiredFields: ['start', 'exercise', 'category', 'reps'],
  classifyRow: () => 'working',
  realignCells: joinExerciseCells,
};

/** Spreadsheets save booleans in their own language. */
const TRUE_KEYWORDS = [
  'true',
  '1',
  'yes',
  'wahr',
  'vrai',
  'verdadero',
  'verdadeiro',
  'vero',
  'waar',
  'dogru',
];
const FALSE_KEYWORDS = ['false', '0', 'no', '', 'falsch', 'faux', 'falso', 'onwaar', 'yanlis'];
/** The equipment that makes a different lift of the same name. */
const DISTINCT_EQUIPMENT = /barbell|dumbbell|machine|cable|kettlebell|smith|band/i;

function classifyWorkoutRow(getCell: CellReader): RowKind | null {
  if (foldKeyword(getCell('status')) === 'notstarted') return 'notStarted';
  const isWarmUp = foldKeyword(getCell('setType'));
  if (FALSE_KEYWORDS.includes(isWarmUp)) return 'working';
  return TRUE_KEYWORDS.includes(isWarmUp) ? 'warmUp' : null;
}

function getNameWithEquipment(getCell: CellReader): string {
  const name = getCell('exercise');
  const equipment = getCell('equipment');
  const isSuffixNeeded =
    name !== '' && DISTINCT_EQUIPMENT.test(equipment) && !DISTINCT_EQUIPMENT.test(name);
  return isSuffixNeeded ? `${name} (${equipment})` : name;
}

/** `FitNotesWorkouts.csv`: named workouts with a start and an end. */
export const FITNOTES_WORKOUTS_FORMAT: LogFormat = {
  source: 'FitNotes',
  columns: {
    ...SET_COLUMNS,
    start: ['StartTime'],
    end: ['EndTime'],
    title: ['Name'],
    equipment: ['Equipment'],
    category: ['Categories'],
    exerciseNote: ['Note'],
    setType: ['IsWarmup'],
    status: ['Status'],
    rpe: ['RPE'],
  },
  requiredFields: ['start', 'exercise', 'setType', 'status', 'reps'],
  classifyRow: classifyWorkoutRow,
  getExerciseName: getNameWithEquipment,
};
