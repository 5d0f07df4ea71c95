import { ACTIVITY_LABELS } from '@/models/activity';
import { EQUIPMENT_LABELS, PATTERN_LABELS } from '@/models/exercise';
import { listMuscles, MUSCLE_LABELS, type MuscleRole } from '@/models/muscle';
import type { LoadMethod, TopSet } from '@/models/session';
import type { Settings, WeightUnit } from '@/models/settings';
import { SPORT_DEFINITIONS } from '@/models/sport';
import { roundNumber } from '@/utils/math';
import { getMinuteOfDay, toTimeOfDay } from '@/utils/time';
import { E1RM_FRACTION_DIGITS, fromKilograms, WEIGHT_FRACTION_DIGITS } from '@/utils/units';

import type { ExportedSession } from './exportedSessions';

/** Maps each header to the function that returns a session's cell. */
type CsvColumns = Record<string, (session: ExportedSession) => string | number | null>;

const LIST_SEPARATOR = '; ';

const LOAD_METHOD_LABELS: Record<LoadMethod, string> = {
  rpe: 'RPE',
  estimatedRpe: 'Estimated RPE',
  heartRate: 'Heart rate',
  energy: 'Energy',
};

const BIOMETRIC_COLUMNS: CsvColumns = {
  'Average heart rate (bpm)': (session) => session.avgHr,
  'Energy (kcal)': (session) => session.energyKcal,
};

function formatUtcOffset(utcOffsetMin: number): string {
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${toTimeOfDay(Math.abs(utcOffsetMin))}`;
}

function joinLabels<Key extends string>(keys: Key[], labels: Record<Key, string>): string {
  return keys.map((key) => labels[key]).join(LIST_SEPARATOR);
}

function formatMuscles({ muscles }: ExportedSession, role: MuscleRole): string {
  return joinLabels(listMuscles(muscles, role), MUSCLE_LABELS);
}

function formatTopSet({ exercise, setCount, weightKg, reps }: TopSet, unit: WeightUnit): string {
  return `${exercise} ${setCount} × ${roundNumber(fromKilograms(weightKg, unit), WEIGHT_FRACTION_DIGITS)} × ${reps}`;
}

function formatRecords(topSets: readonly TopSet[], unit: WeightUnit): string {
  return topSets
    .flatMap(({ exercise, e1rm, isPR }) =>
      isPR && e1rm !== null
        ? `${exercise} ${roundNumber(fromKilograms(e1rm, unit), E1RM_FRACTION_DIGITS)}`
        : [],
    )
    .join(LIST_SEPARATOR);
}

/** Dates and numbers ignore the phone's locale, so that files from different phones combine. */
export function createCsvColumns({
  units,
  includeBiometricsInExport,
}: Pick<Settings, 'units' | 'includeBiometricsInExport'>): CsvColumns {
  return {
    Date: (session) => session.localDate,
    'Start time': ({ start, utcOffsetMin }) => toTimeOfDay(getMinuteOfDay(start, utcOffsetMin)),
    'Time zone': (session) => formatUtcOffset(session.utcOffsetMin),
    Name: (session) => session.name,
    Type: (session) => ACTIVITY_LABELS[session.activityType],
    Sport: ({ sport }) => sport && SPORT_DEFINITIONS[sport].label,
    'Split day': (session) => session.splitDayName,
    'Duration (min)': (session) => session.durationMin,
    'RPE (1-10)': (session) => session.rpe,
    'Feel (1-5)': (session) => session.feel,
    Load: (session) => session.load,
    'Load from': (session) => LOAD_METHOD_LABELS[session.loadMethod],
    ...(includeBiometricsInExport && BIOMETRIC_COLUMNS),
    'Primary muscles': (session) => formatMuscles(session, 'primary'),
    'Supporting muscles': (session) => formatMuscles(session, 'supporting'),
    'Movement patterns': (session) => joinLabels(session.patterns, PATTERN_LABELS),
    Equipment: (session) => joinLabels(session.equipment, EQUIPMENT_LABELS),
    [`Top sets (sets × ${units} × reps)`]: ({ topSets }) =>
      topSets.map((topSet) => formatTopSet(topSet, units)).join(LIST_SEPARATOR),
    [`PRs (e1RM in ${units})`]: ({ topSets }) => formatRecords(topSets, units),
    Notes: (session) => session.notes,
  };
}
