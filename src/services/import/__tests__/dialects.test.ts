import { parseWorkoutLog } from '@/services/import/readWorkoutLog';
import { toKilograms } from '@/utils/units';
import { parseLocalTime } from '@dev/testing/builders';
import { buildFitNotesCsv, importIntoEmptyDatabase } from '@dev/testing/importFiles';

const STRONG_START = '2026-08-26 18:00:00';
const BENCH = 'Bench Press (Barbell)';
const HEVY_ROW = `"Push","26 Aug 2026, 18:00","26 Aug 2026, 19:02","","${BENCH}",,"",0,"normal",100,5,,,`;

function buildHevyHeader(weight: string, distance: string): string {
  return `"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","${weight}","reps","${distance}","duration_seconds","rpe"`;
}

/** Each file holds one bench press of 100 × 5 on 26 August 2026. A null unit is not stated. */
const DIALECTS = [
  [
    'Strong 2015, kg',
    'kg',
    '18:00',
    10,
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
    `${STRONG_START},Push,${BENCH},0,100,5,0,0,`,
  ],
  [
    'Strong 2015, lb',
    'lb',
    '18:00',
    10,
    'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds',
    `${STRONG_START},Push,${BENCH},1,100,5,0,0`,
  ],
  [
    'Strong iOS 2019',
    null,
    '18:00',
    10,
    'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes',
    `${STRONG_START},Push,${BENCH},1,100,5,0,0,,`,
  ],
  [
    'Strong iOS',
    null,
    '18:00',
    62,
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,RPE',
    `${STRONG_START},"Push",1h 2m,"${BENCH}",D,100.0,5.0,0,0.0,`,
  ],
  [
    'Strong iOS, German',
    null,
    '18:00',
    62,
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    `${STRONG_START},Push,1h 2min,${BENCH},F,100,5,0,0,,,\n${STRONG_START},Push,1h 2min,${BENCH},Ruhezeit,0,0,0,90,,,`,
  ],
  [
    'Strong iOS, French',
    null,
    '18:00',
    62,
    "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
    `${STRONG_START},Push,1h 2min,${BENCH},É,100,5,0,0,,,`,
  ],
  [
    'Strong Android, old',
    'lb',
    '18:00',
    10,
    'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes',
    `${STRONG_START};"Push";"${BENCH}";1;100;lbs;5;;;;0;"";""`,
  ],
  [
    'Strong Android, new',
    'kg',
    '18:00',
    62,
    '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
    `"1";"${STRONG_START}";"Push";"3720";"${BENCH}";"1";"100.0";"5";"";"";"";"";""`,
  ],
  [
    'Hevy, kg and miles',
    'kg',
    '18:00',
    62,
    buildHevyHeader('weight_kg', 'distance_miles'),
    HEVY_ROW,
  ],
  ['Hevy, lb and km', 'lb', '18:00', 62, buildHevyHeader('weight_lbs', 'distance_km'), HEVY_ROW],
  [
    'FitNotes Android, old',
    'lb',
    '12:00',
    10,
    'Date,Exercise,Category,Weight (lbs),Reps,Distance,Distance Unit,Time',
    '2026-08-26,Flat Barbell Bench Press,Chest,100.0,5,,,',
  ],
  [
    'FitNotes Android, new',
    'kg',
    '12:00',
    10,
    'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment',
    '2026-08-26,Flat Barbell Bench Press,Chest,100.0,kgs,5,,,,"Easy, fast"',
  ],
  [
    'FitNotes workouts',
    null,
    '18:00',
    62,
    'Name,StartTime,EndTime,BodyWeight,Exercise,Equipment,Reps,Weight,Time,Distance,Status,IsWarmup,RPE,RIR,Categories,Note',
    'Push,2026-08-26T16:00:00Z,2026-08-26T17:02:00Z,,Bench Press,Barbell,5,"100,0",,,Done,false,,,Chest,',
  ],
  [
    'FitNotes 2',
    'lb',
    '12:00',
    10,
    'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind',
    '2026-08-26,Barbell Bench Press,Chest,,100,5,,,,,wr',
  ],
] as const;

describe.each(DIALECTS)('%s', (dialect, unit, time, durationMin, header, rows) => {
  const text = `${header}\n${rows}\n`;

  it('names its app, and asks for the unit only if it has none', async () => {
    const log = await parseWorkoutLog(text);
    expect([log.source, log.unitlessSet !== null]).toEqual([
      dialect.split(/[ ,]/)[0],
      unit === null,
    ]);
  });

  it('imports its session', async () => {
    const { sessions } = await importIntoEmptyDatabase(text, { unit: 'lb' });
    expect(sessions).toMatchObject([
      {
        start: parseLocalTime(`2026-08-26T${time}`),
        durationMin,
        muscles: { chest: 'primary' },
        topSets: [{ weightKg: toKilograms(100, unit ?? 'lb'), reps: 5, setCount: 1 }],
      },
    ]);
  });
});

describe('FitNotes for Android', () => {
  it('joins a name that contains commas', async () => {
    const { sessions } = await importIntoEmptyDatabase(
      buildFitNotesCsv('2026-08-26,Squat, Low Bar, Belt,Legs,140,kgs,3,,,'),
    );
    expect(sessions[0]?.topSets).toMatchObject([
      { exercise: 'Squat, Low Bar, Belt', weightKg: 140, reps: 3 },
    ]);
  });

  it('joins such a name after a spreadsheet padded the other rows', async () => {
    const [header] = buildFitNotesCsv().split('\n');
    const rows = [
      '2026-08-26,Squat, Low Bar,Legs,140,kgs,3,,,',
      '2026-08-26,Deadlift,Back,180,kgs,1,,,,',
    ];
    const { sessions } = await importIntoEmptyDatabase([`${header},`, ...rows].join('\n'));
    expect(sessions[0]?.topSets.map(({ exercise }) => exercise)).toEqual([
      'Squat, Low Bar',
      'Deadlift',
    ]);
  });

  it('reads an inch mark as text', async () => {
    const { sessions } = await importIntoEmptyDatabase(
      buildFitNotesCsv(
        '2026-08-26,Box Jump 24",Legs,,,5,,,',
        '2026-08-26,2" Deficit Pull,Back,90,kgs,5,,,',
      ),
    );
    expect(sessions[0]?.topSets.map(({ exercise }) => exercise)).toEqual([
      'Box Jump 24"',
      '2" Deficit Pull',
    ]);
  });
});

describe('FitNotes workouts', () => {
  function buildCsv(...rows: string[]): string {
    const header = 'StartTime,Exercise,Equipment,Reps,Weight,Status,IsWarmup';
    return [header, ...rows].join('\n');
  }

  it('drops warm-ups, and a workout that was never started', async () => {
    const { summary } = await importIntoEmptyDatabase(
      buildCsv(
        '2026-08-26T16:00:00Z,Squat,Barbell,5,60,Done,true',
        '2026-08-26T16:00:00Z,Squat,Barbell,4,100,Failed,false',
        '2026-08-28T16:00:00Z,Squat,Barbell,5,100,NotStarted,false',
      ),
    );
    expect(summary).toMatchObject({
      sessionCount: 1,
      setCount: 1,
      skippedRowCounts: { warmUp: 1, notStarted: 1 },
    });
  });

  it('tells two lifts of one name apart by their equipment', async () => {
    const { sessions } = await importIntoEmptyDatabase(
      buildCsv(
        '2026-08-26T16:00:00Z,Bench Press,Barbell,5,100,Done,false',
        '2026-08-26T16:00:00Z,Bench Press,Dumbbell,5,30,Done,false',
      ),
    );
    expect(sessions[0]).toMatchObject({ equipment: ['barbell', 'dumbbell'] });
  });
});
