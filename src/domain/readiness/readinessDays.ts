import { BASELINE_DAYS, calculateReading, type Observation } from '@/domain/signals/baseline';
import {
  calculateLoadState,
  CHRONIC_DAYS,
  indexDailyLoads,
  LOAD_LOOKBACK_DAYS,
  type LoadsByDay,
} from '@/domain/training/workload';
import type { CheckIn } from '@/models/checkIn';
import type { SignalKind } from '@/models/health';
import type { ReadinessDay, ReadinessHistory } from '@/models/readiness';
import type { DateRange, LocalDate } from '@/models/time';
import { addDays, listDates, toDayNumber } from '@/utils/time';

import { calculateReadiness, type ScoreInputs } from './score';

const ENTERED_SLEEP_SERIES_ID = 'entered';

/** Returns the dates of health values and check-ins, and of sessions, that scoring `range` reads. */
export function getHistoryRanges(range: DateRange): { signals: DateRange; loads: DateRange } {
  return {
    signals: { from: addDays(range.from, -BASELINE_DAYS), to: range.to },
    loads: { from: addDays(range.from, -LOAD_LOOKBACK_DAYS), to: range.to },
  };
}

/** Every array has one slot per date, starting at the timeline's first day. */
interface Timeline extends Record<SignalKind, (Observation | undefined)[]> {
  checkIns: (CheckIn | undefined)[];
}

function buildTimeline(history: ReadinessHistory, firstDayNumber: number): Timeline {
  const timeline: Timeline = { hrv: [], rhr: [], sleep: [], checkIns: [] };

  function addObservation(
    kind: SignalKind,
    dayIndex: number,
    value: number | null,
    seriesId: string | null,
  ): void {
    if (value === null) return;
    timeline[kind][dayIndex] = {
      value,
      seriesId,
      isSick: timeline.checkIns[dayIndex]?.isSick ?? false,
    };
  }

  for (const checkIn of history.checkIns) {
    const dayIndex = toDayNumber(checkIn.date) - firstDayNumber;
    timeline.checkIns[dayIndex] = checkIn;
    addObservation('sleep', dayIndex, checkIn.sleepMin, ENTERED_SLEEP_SERIES_ID);
  }
  for (const signals of history.signals) {
    const dayIndex = toDayNumber(signals.date) - firstDayNumber;
    addObservation('hrv', dayIndex, signals.hrvMs, signals.hrvSeriesId);
    addObservation('rhr', dayIndex, signals.rhrBpm, signals.rhrSeriesId);
    if (!timeline.sleep[dayIndex]) {
      addObservation('sleep', dayIndex, signals.sleepMin, signals.sleepSeriesId);
    }
  }
  return timeline;
}

function hasScore(inputs: ScoreInputs, loadsByDay: LoadsByDay, dayNumber: number): boolean {
  if (
    (inputs.hrv.value ??
      inputs.rhr.value ??
      inputs.yesterdayRhr ??
      inputs.sleep.value ??
      inputs.checkIn) !== null
  ) {
    return true;
  }
  for (let daysAgo = 0; daysAgo < CHRONIC_DAYS; daysAgo += 1) {
    if (loadsByDay.has(dayNumber - daysAgo)) return true;
  }
  return false;
}

/** Scores every date of `range`. `history` must cover `getHistoryRanges(range)`. */
export function buildReadinessDays(
  history: ReadinessHistory,
  range: DateRange,
  today: LocalDate,
): ReadinessDay[] {
  const firstDayNumber = toDayNumber(range.from) - BASELINE_DAYS;
  const timeline = buildTimeline(history, firstDayNumber);
  const loadsByDay = indexDailyLoads(history.dailyLoads);

  return listDates(range).map((date, rangeIndex) => {
    const dayIndex = BASELINE_DAYS + rangeIndex;
    const dayNumber = firstDayNumber + dayIndex;
    // Watches write resting heart rate late in the day.
    const usesYesterdayRhr = date === today && !timeline.rhr[dayIndex];
    const day: ReadinessDay = {
      date,
      hrv: calculateReading('hrv', timeline.hrv, dayIndex),
      rhr: calculateReading('rhr', timeline.rhr, dayIndex),
      yesterdayRhr: usesYesterdayRhr ? (timeline.rhr[dayIndex - 1]?.value ?? null) : null,
      sleep: calculateReading('sleep', timeline.sleep, dayIndex),
      load: calculateLoadState(loadsByDay, dayNumber),
      dayLoad: loadsByDay.get(dayNumber) ?? 0,
      checkIn: timeline.checkIns[dayIndex] ?? null,
      readiness: null,
    };
    if (hasScore(day, loadsByDay, dayNumber)) day.readiness = calculateReadiness(day);
    return day;
  });
}
