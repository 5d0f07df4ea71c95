import { normalizeExerciseName } from '@/domain/exercises/exerciseName';
import { SKIP_REASONS } from '@/models/import';
import { UserError } from '@/models/userError';
import { mapToRecord } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';

import { cleanName, cleanNote, parseDurationSec, truncateText } from './cells';
import { detectDateOrder } from './dateOrder';
import type { FileLayout } from './fileLayout';
import type { CellReader, Field } from './logFormat';
import { findSkipReason, parseSetValues, type SetValues } from './rowParser';
import { parseTimestamp, type Timestamp } from './timestamps';
import type { ExerciseHints, LoggedSession, LoggedSet, WorkoutLog } from './workoutLog';

const MAX_QUOTED_LENGTH = 40;

/** Groups the rows of any format into sessions, and counts the rows that are not sets. */
export class LogCollector {
  private readonly sessionsByKey = new Map<string, LoggedSession>();
  private readonly hintsByExercise = new Map<string, ExerciseHints>();
  private readonly skippedRowCounts = mapToRecord(SKIP_REASONS, () => 0);
  private readonly timestampsByText = new Map<string, Timestamp | null>();
  private readonly getTimestamp = memoizeByKey(parseTimestamp, this.timestampsByText);
  private readonly getHints = memoizeByKey(
    (): ExerciseHints => ({ category: '', hasDistance: false, hasWeight: false }),
    this.hintsByExercise,
  );
  private readonly getCleanName = memoizeByKey(cleanName);
  /** Letter case and punctuation do not make another workout. */
  private readonly getTitleKey = memoizeByKey(normalizeExerciseName);
  private unreadableRowMessage: string | null = null;
  private unitlessSet: LoggedSet | null = null;
  private lastSession: LoggedSession | undefined;
  private cells: string[] = [];
  /** As a spreadsheet numbers the current row. */
  rowNumber: number;

  constructor(private readonly layout: FileLayout) {
    this.rowNumber = layout.headerRowNumber;
  }

  private readonly getCell: CellReader = (field) => {
    const index = this.layout.header.indexes.get(field);
    return index === undefined ? '' : (this.cells[index]?.trim() ?? '');
  };

  addRow(cells: string[]): void {
    const { format, header } = this.layout;
    this.rowNumber++;
    if (cells.every((cell) => cell.trim() === '')) return;
    this.cells = format.realignCells?.(cells, header) ?? cells;
    if (this.cells.length > header.names.length) {
      return this.rejectRow('has more cells than the header has columns');
    }

    const start = this.getTimestamp(this.getCell('start'));
    if (!start) return this.rejectCell('start');
    const kind = format.classifyRow(this.getCell);
    if (!kind) return this.rejectCell('setType');
    const exercise = this.getCleanName(
      format.getExerciseName?.(this.getCell) ?? this.getCell('exercise'),
    );
    if (kind !== 'working' && kind !== 'warmUp') {
      this.skippedRowCounts[kind]++;
      this.addNotes(this.getSession(start), exercise);
      return;
    }

    if (exercise === '') return this.rejectCell('exercise');
    const values = parseSetValues(this.getCell, header.delimiter);
    if ('invalidField' in values) return this.rejectCell(values.invalidField);
    const session = this.getSession(start);
    this.addNotes(session, exercise);
    this.addHints(exercise, values);
    if (kind === 'working') return this.addWorkingRow(session, exercise, values);
    this.skippedRowCounts.warmUp++;
    session.warmUpExercises.add(exercise);
  }

  /** Throws a `UserError` if the file has no session. */
  buildLog(): WorkoutLog {
    const { source } = this.layout.format;
    const sessions = [...this.sessionsByKey.values()].filter(
      (session) => session.exercises.size + session.warmUpExercises.size > 0,
    );
    if (sessions.length === 0) {
      throw new UserError(
        this.unreadableRowMessage
          ? `No workout in this ${source} export could be read. ${this.unreadableRowMessage}`
          : `This ${source} export has no workouts in it.`,
      );
    }
    const { hintsByExercise, skippedRowCounts, unreadableRowMessage, unitlessSet } = this;
    return {
      source,
      sessions,
      hintsByExercise,
      skippedRowCounts,
      unreadableRowMessage,
      unitlessSet,
      ...detectDateOrder(this.timestampsByText),
    };
  }

  private rejectRow(problem: string): void {
    this.skippedRowCounts.unreadable++;
    this.unreadableRowMessage ??= `Row ${this.rowNumber} ${problem}.`;
  }

  private rejectCell(field: Field): void {
    const { names, indexes } = this.layout.header;
    const value = truncateText(this.getCell(field), MAX_QUOTED_LENGTH);
    const column = names[indexes.get(field) ?? 0];
    this.rejectRow(`has ${value === '' ? 'nothing' : `“${value}”`} in the ${column} column`);
  }

  private getSession(start: Timestamp): LoggedSession {
    const title = this.getCleanName(this.getCell('title'));
    // A session's rows are nearly always adjacent, which saves building a key for each.
    if (this.lastSession?.start === start && this.lastSession.title === title) {
      return this.lastSession;
    }
    const key = `${start.dates['day-first']}|${start.dates['month-first']}|${start.secondOfDay}|${this.getTitleKey(title)}`;
    const session: LoggedSession = this.sessionsByKey.get(key) ?? {
      start,
      end: this.getTimestamp(this.getCell('end')),
      durationSec: parseDurationSec(this.getCell('duration')),
      title,
      notes: new Set(),
      sets: [],
      timedRowSeconds: [],
      setRpes: [],
      exercises: new Set(),
      warmUpExercises: new Set(),
    };
    this.sessionsByKey.set(key, session);
    this.lastSession = session;
    return session;
  }

  private addNotes({ notes }: LoggedSession, exercise: string): void {
    const workoutNote = this.getCell('workoutNote');
    if (workoutNote) notes.add(cleanNote(workoutNote));
    const exerciseNote = this.getCell('exerciseNote');
    if (exerciseNote) {
      notes.add(cleanNote(exercise ? `${exercise}: ${exerciseNote}` : exerciseNote));
    }
  }

  private addHints(exercise: string, { hasDistance, weight }: SetValues): void {
    const hints = this.getHints(exercise);
    hints.category ||= this.getCell('category');
    hints.hasDistance ||= hasDistance;
    hints.hasWeight ||= weight !== 0;
  }

  private addWorkingRow(session: LoggedSession, exercise: string, values: SetValues): void {
    session.exercises.add(exercise);
    if (values.rpe !== null) session.setRpes.push(values.rpe);
    const skipReason = findSkipReason(values);
    if (skipReason) {
      this.skippedRowCounts[skipReason]++;
      if (skipReason === 'timed') session.timedRowSeconds.push(values.seconds);
      return;
    }
    const set = { exercise, weight: values.weight, unit: values.unit, reps: values.reps };
    session.sets.push(set);
    if (!set.unit && Math.abs(set.weight) > Math.abs(this.unitlessSet?.weight ?? 0)) {
      this.unitlessSet = set;
    }
  }
}
