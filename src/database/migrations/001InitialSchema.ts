// Column names equal the model's field names. Lists and muscle roles are JSON columns, because
// they are always read with their row.
export const INITIAL_SCHEMA = `
CREATE TABLE split_days (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  position INTEGER NOT NULL,
  muscles TEXT NOT NULL
) STRICT;

CREATE TABLE day_choices (
  date TEXT PRIMARY KEY,
  splitDayId TEXT NOT NULL REFERENCES split_days (id) ON DELETE CASCADE,
  chosenAt INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  activityType TEXT NOT NULL,
  name TEXT NOT NULL,
  sport TEXT,
  start INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  utcOffsetMin INTEGER NOT NULL,
  durationMin INTEGER NOT NULL,
  rpe INTEGER,
  feel INTEGER,
  notes TEXT NOT NULL,
  muscles TEXT NOT NULL,
  patterns TEXT NOT NULL,
  equipment TEXT NOT NULL,
  avgHr INTEGER,
  energyKcal INTEGER,
  load INTEGER NOT NULL,
  loadMethod TEXT NOT NULL,
  healthWorkoutId TEXT,
  splitDayId TEXT REFERENCES split_days (id) ON DELETE SET NULL,
  splitAssignedAt INTEGER,
  origin TEXT NOT NULL,
  isUserEdited INTEGER NOT NULL,
  isDurationEstimated INTEGER NOT NULL,
  isStartEstimated INTEGER NOT NULL,
  importKey TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_start ON sessions (start, id);
CREATE INDEX sessions_by_date ON sessions (localDate, load);
CREATE INDEX sessions_by_update ON sessions (updatedAt);
CREATE INDEX sessions_by_split_day ON sessions (splitDayId, splitAssignedAt);

CREATE TABLE top_sets (
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  sessionStart INTEGER NOT NULL,
  exerciseId TEXT NOT NULL,
  exercise TEXT NOT NULL,
  weightKg REAL NOT NULL,
  reps INTEGER NOT NULL,
  setCount INTEGER NOT NULL,
  e1rm REAL,
  isPR INTEGER NOT NULL,
  PRIMARY KEY (sessionId, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX top_sets_by_exercise ON top_sets (exerciseId, sessionStart, e1rm);
CREATE INDEX top_sets_records ON top_sets (exerciseId, sessionStart, e1rm) WHERE isPR = 1;
CREATE INDEX top_sets_without_e1rm ON top_sets (exerciseId, weightKg, reps, sessionStart DESC) WHERE e1rm IS NULL;

CREATE TABLE custom_exercises (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  muscles TEXT NOT NULL,
  pattern TEXT,
  equipment TEXT,
  isAssisted INTEGER NOT NULL
) STRICT;

CREATE TABLE exercise_aliases (
  normalizedName TEXT PRIMARY KEY,
  exerciseId TEXT NOT NULL
) STRICT;

CREATE TABLE check_ins (
  date TEXT PRIMARY KEY,
  feel INTEGER NOT NULL,
  soreness INTEGER NOT NULL,
  stress INTEGER NOT NULL,
  sleepMin INTEGER,
  isSick INTEGER NOT NULL,
  flaggedMuscles TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE samples (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  start INTEGER NOT NULL,
  "end" INTEGER NOT NULL,
  value REAL NOT NULL,
  source TEXT NOT NULL,
  sleepStage TEXT,
  hrvMetric TEXT,
  utcOffsetMin INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT;
CREATE INDEX samples_by_start ON samples (kind, start);

CREATE TABLE daily_signals (
  date TEXT PRIMARY KEY,
  hrvMs REAL,
  hrvSeriesId TEXT,
  sleepMin INTEGER,
  sleepSeriesId TEXT,
  rhrBpm REAL,
  rhrSeriesId TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE health_workouts (
  id TEXT PRIMARY KEY,
  sport TEXT NOT NULL,
  start INTEGER NOT NULL,
  "end" INTEGER NOT NULL,
  source TEXT NOT NULL,
  utcOffsetMin INTEGER NOT NULL,
  avgHr REAL,
  energyKcal REAL,
  sessionId TEXT REFERENCES sessions (id) ON DELETE SET NULL
) STRICT;
CREATE INDEX health_workouts_by_start ON health_workouts (start);
CREATE INDEX health_workouts_by_session ON health_workouts (sessionId)
`;
