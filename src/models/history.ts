import type { ActivityType } from './activity';
import type { Exercise } from './exercise';
import type { DailyLoad } from './readiness';
import type { RecordSet } from './records';
import type { Session, TopSet } from './session';
import type { SplitDay } from './split';
import type { DateRange, LocalDate } from './time';

/** What a list row shows. `SessionOverview` and `Session` both satisfy it. */
export interface SessionListItem
  extends
    Pick<
      Session,
      | 'id'
      | 'activityType'
      | 'name'
      | 'start'
      | 'localDate'
      | 'durationMin'
      | 'rpe'
      | 'load'
      | 'muscles'
    >,
    Partial<Pick<Session, 'sport' | 'avgHr' | 'isDurationEstimated'>> {
  /** The session holds the current record of an exercise. */
  hasRecord?: boolean;
}

export interface HistoryFilter {
  /** Each word must occur in the name, the notes or an exercise. */
  query?: string;
  activityType?: ActivityType | undefined;
  /** Omits sessions dated later. */
  lastDate?: LocalDate | undefined;
}

/** The sort key of a page's last session. `id` orders sessions with equal starts. */
export type HistoryCursor = Pick<Session, 'start' | 'id'>;

export interface HistoryPage {
  /** Newest first. */
  sessions: SessionListItem[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

export interface WeeklyRecap {
  week: DateRange;
  today: LocalDate;
  /** Monday to Sunday; a rest day has load 0. */
  dailyLoads: DailyLoad[];
  sessionCount: number;
  totalLoad: number;
  /** Over the sessions whose RPE the user gave. */
  averageRpe: number | null;
  averageReadiness: number | null;
  /** On the same weekdays of the previous week; null when those had no load. */
  loadChangePct: number | null;
  /** The date of the first session ever; null with an empty history. */
  firstSessionDate: LocalDate | null;
}

export interface LoggedExercise {
  exercise: Pick<Exercise, 'id' | 'name' | 'isAssisted'>;
  topSets: TopSet[];
  /** At most one of `topSets` is a PR. */
  record: RecordSet | undefined;
}

export interface SessionDetail {
  session: Session;
  /** In the order of each exercise's first set. */
  exercises: LoggedExercise[];
  splitDays: SplitDay[];
}
