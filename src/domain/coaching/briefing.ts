import type { Briefing } from '@/models/coaching';
import type { SleepSchedule } from '@/models/settings';
import type { TodaySnapshot } from '@/models/today';

import { decideToday, isTrainingDecision } from './decision';
import { buildRestBriefing } from './restBriefing';
import { buildTrainingBriefing } from './trainingBriefing';
import { getWakingDay } from './wakingDay';

/** Returns today's decision as a headline and at most three sentences. */
export function buildBriefing(snapshot: TodaySnapshot, schedule: SleepSchedule): Briefing {
  const decision = decideToday(snapshot, schedule);
  return isTrainingDecision(decision)
    ? buildTrainingBriefing(snapshot, decision, schedule)
    : buildRestBriefing(snapshot, decision, getWakingDay(snapshot.now, schedule));
}
