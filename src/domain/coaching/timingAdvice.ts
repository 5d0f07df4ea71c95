import type { SleepSchedule } from '@/models/settings';
import type { TodaySnapshot } from '@/models/today';
import { formatDate, formatDuration, formatTime } from '@/utils/format';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { buildForecast, isNearBest, type Forecast } from './forecast';
import { findRoutine } from './routine';
import { getWakingDay, type WakingDay } from './wakingDay';

/** Within this span of the usual start, it is "about" that time. */
const USUAL_START_TOLERANCE_MS = 30 * MINUTE_MS;

/** Returns a clause such as "bedtime is in 1 h 30 min". */
export function describeBedtime({ bedAt }: WakingDay, now: number): string {
  if (now >= bedAt) return `it’s past your ${formatTime(bedAt)} bedtime`;
  return `bedtime is in ${formatDuration(Math.ceil((bedAt - now) / MINUTE_MS))}`;
}

function describeBestTime({ marker, bestHour }: Forecast): string {
  return marker === 'trainNow'
    ? 'now is a good time to start'
    : `your best window is around ${formatTime(bestHour.start)}`;
}

function compareWithUsualStart(forecast: Forecast, usualStart: number, now: number): string {
  const usualTime = formatTime(usualStart);
  const usualHour = forecast.hours.find(({ start }) => usualStart < start + HOUR_MS);
  const isUsualNearBest = usualHour !== undefined && isNearBest(usualHour, forecast.bestHour);

  if (forecast.marker === 'trainLater') {
    if (isUsualNearBest && usualStart > now) {
      return `Your usual ${usualTime} is in today’s best window.`;
    }
    // Starting early costs only the few points of the time-of-day term.
    const isUsualEarly =
      usualStart >= now - USUAL_START_TOLERANCE_MS && usualStart < forecast.bestHour.start;
    return isUsualEarly
      ? `Your usual ${usualTime} is fine, though ${describeBestTime(forecast)}.`
      : `You usually start around ${usualTime}, but ${describeBestTime(forecast)}.`;
  }
  if (Math.abs(usualStart - now) <= USUAL_START_TOLERANCE_MS) {
    return `It’s about your usual ${usualTime} start, and a good time to go.`;
  }
  if (usualStart < now) {
    return `It’s later than your usual ${usualTime}, but still a good time to start.`;
  }
  return isUsualNearBest
    ? `Now is a good time, and so is your usual ${usualTime}.`
    : `Now is a better time to start than your usual ${usualTime}.`;
}

/** Returns one sentence on when to train, in agreement with the forecast's marker. */
export function describeTiming(snapshot: TodaySnapshot, schedule: SleepSchedule): string | null {
  const { now, day } = snapshot;
  const wakingDay = getWakingDay(now, schedule);
  if (wakingDay.phase === 'pastBedtime') {
    return `As ${describeBedtime(wakingDay, now)}, turning in is the better choice.`;
  }
  if (wakingDay.phase === 'late') return `Keep it short, as ${describeBedtime(wakingDay, now)}.`;

  const routine = findRoutine(snapshot, wakingDay);
  const forecast = buildForecast(snapshot, schedule);
  if (routine?.isUsualDayOff) {
    const dayOff = `${formatDate(day.date, 'weekday')} is usually a day off for you`;
    return forecast ? `${dayOff}, but if you train, ${describeBestTime(forecast)}.` : `${dayOff}.`;
  }
  if (!forecast) return routine && `You usually start around ${formatTime(routine.usualStart)}.`;
  if (!routine) return `By the forecast, ${describeBestTime(forecast)}.`;
  return compareWithUsualStart(forecast, routine.usualStart, now);
}
