import type { Sample, SleepStage } from '@/models/health';
import type { SleepSchedule } from '@/models/settings';
import type { Interval, LocalDate } from '@/models/time';
import { compareText, findMaxBy, groupByKey } from '@/utils/collections';
import {
  countMinutesUntil,
  DAY_MIN,
  getMinuteOfDay,
  MINUTE_MS,
  parseTimeOfDay,
  toLocalDate,
} from '@/utils/time';

/** Trackers split one night at long awakenings; the gap itself is not counted. */
const MAX_EPISODE_GAP_MS = 120 * MINUTE_MS;
/** A shorter episode outside the usual sleep window is a nap. */
const MIN_UNSCHEDULED_SLEEP_MS = 180 * MINUTE_MS;
/** Staged data is more precise, so it wins unless it misses much of the night. */
const MIN_STAGED_SHARE = 0.8;

const DETAILED_STAGES: readonly (SleepStage | null)[] = ['light', 'deep', 'rem'];

interface ZonedInterval extends Interval {
  utcOffsetMin: number;
}

export interface SleepEpisode extends ZonedInterval {
  source: string;
  asleepMs: number;
  hasStages: boolean;
}

/** `intervals` must be sorted by start. */
function mergeIntervals(intervals: readonly ZonedInterval[]): ZonedInterval[] {
  const merged: ZonedInterval[] = [];
  for (const { start, end, utcOffsetMin } of intervals) {
    const previous = merged.at(-1);
    if (!previous || start > previous.end) merged.push({ start, end, utcOffsetMin });
    else if (end > previous.end) Object.assign(previous, { end, utcOffsetMin });
  }
  return merged;
}

/** Both lists must be sorted and free of overlaps. */
function subtractIntervals(
  intervals: readonly ZonedInterval[],
  exclusions: readonly Interval[],
): ZonedInterval[] {
  const remainder: ZonedInterval[] = [];
  let exclusionIndex = 0;
  for (const interval of intervals) {
    let start = interval.start;
    let exclusion = exclusions[exclusionIndex];
    while (exclusion && exclusion.start < interval.end) {
      if (exclusion.start > start) remainder.push({ ...interval, start, end: exclusion.start });
      start = Math.max(start, exclusion.end);
      // An exclusion that extends past this interval also applies to the next one.
      if (exclusion.end > interval.end) break;
      exclusionIndex += 1;
      exclusion = exclusions[exclusionIndex];
    }
    if (start < interval.end) remainder.push({ ...interval, start });
  }
  return remainder;
}

function buildEpisodes(source: string, samples: readonly Sample[]): SleepEpisode[] {
  const asleep = samples.filter(
    ({ sleepStage }) => sleepStage !== 'awake' && sleepStage !== 'inBed',
  );
  const awake = samples.filter(({ sleepStage }) => sleepStage === 'awake');
  const staged = samples.filter(({ sleepStage }) => DETAILED_STAGES.includes(sleepStage));

  const episodes: SleepEpisode[] = [];
  for (const { start, end, utcOffsetMin } of subtractIntervals(
    mergeIntervals(asleep),
    mergeIntervals(awake),
  )) {
    const episode = episodes.at(-1);
    if (episode && start - episode.end <= MAX_EPISODE_GAP_MS) {
      Object.assign(episode, { end, utcOffsetMin, asleepMs: episode.asleepMs + end - start });
    } else {
      episodes.push({ source, start, end, utcOffsetMin, asleepMs: end - start, hasStages: false });
    }
  }

  let episodeIndex = 0;
  for (const sample of staged) {
    let episode = episodes[episodeIndex];
    while (episode && episode.end <= sample.start) {
      episodeIndex += 1;
      episode = episodes[episodeIndex];
    }
    if (episode && episode.start < sample.end) episode.hasStages = true;
  }
  return episodes;
}

function overlapsSleepWindow(episode: SleepEpisode, schedule: SleepSchedule): boolean {
  const bedMinute = parseTimeOfDay(schedule.sleepTime);
  const windowMin = countMinutesUntil(bedMinute, parseTimeOfDay(schedule.wakeTime));
  const minutesAfterBedtime = countMinutesUntil(
    bedMinute,
    getMinuteOfDay(episode.start, episode.utcOffsetMin),
  );
  const spanMin = (episode.end - episode.start) / MINUTE_MS;
  return minutesAfterBedtime < windowMin || minutesAfterBedtime + spanMin > DAY_MIN;
}

function findLongestEpisode(episodes: readonly SleepEpisode[]): SleepEpisode | undefined {
  return findMaxBy(episodes, (episode) => episode.asleepMs);
}

function chooseMainEpisode(episodes: readonly SleepEpisode[]): SleepEpisode | undefined {
  // Stages decide between sources, never between two episodes of one source.
  const candidates = [...groupByKey(episodes, (episode) => episode.source).values()].flatMap(
    (sourceEpisodes) => findLongestEpisode(sourceEpisodes) ?? [],
  );
  const longest = findLongestEpisode(candidates);
  const longestStaged = findLongestEpisode(candidates.filter((episode) => episode.hasStages));
  if (longest && longestStaged && longestStaged.asleepMs >= MIN_STAGED_SHARE * longest.asleepMs) {
    return longestStaged;
  }
  return longest;
}

/** Returns each date's main sleep, from one source. `samples` must be sleep, sorted by start. */
export function findMainSleeps(
  samples: readonly Sample[],
  schedule: SleepSchedule,
): Map<LocalDate, SleepEpisode> {
  const episodes = [...groupByKey(samples, (sample) => sample.source)]
    .flatMap(([source, sourceSamples]) => buildEpisodes(source, sourceSamples))
    .filter(
      (episode) =>
        episode.asleepMs >= MIN_UNSCHEDULED_SLEEP_MS || overlapsSleepWindow(episode, schedule),
    )
    .sort((left, right) => compareText(left.source, right.source));

  const mainSleeps = new Map<LocalDate, SleepEpisode>();
  for (const [date, dateEpisodes] of groupByKey(episodes, (episode) =>
    toLocalDate(episode.end, episode.utcOffsetMin),
  )) {
    const mainEpisode = chooseMainEpisode(dateEpisodes);
    if (mainEpisode) mainSleeps.set(date, mainEpisode);
  }
  return mainSleeps;
}
