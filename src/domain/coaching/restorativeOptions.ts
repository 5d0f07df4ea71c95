import type { SessionOption } from '@/models/coaching';
import { SPORT_DEFINITIONS } from '@/models/sport';
import type { TodaySnapshot } from '@/models/today';

import { isMuscleAvailable, type RestDecision } from './decision';

// Durations and effort limits are the app's own estimates.
const WITHOUT_MUSCLES = {
  sport: null,
  splitDayId: null,
  muscles: [],
} satisfies Partial<SessionOption>;

export const MOBILITY_OPTION: SessionOption = {
  ...WITHOUT_MUSCLES,
  title: 'Mobility',
  reason: 'Keeps you moving and adds no muscle fatigue.',
  activityType: 'mobility',
  durationMin: 20,
  maxRpe: 3,
};

const COOLDOWN_OPTION: SessionOption = {
  ...WITHOUT_MUSCLES,
  title: 'Cooldown',
  reason: 'A few quiet minutes of stretching and slow breathing.',
  activityType: 'cooldown',
  durationMin: 10,
  maxRpe: 2,
};

const WALK_OPTION: SessionOption = {
  ...WITHOUT_MUSCLES,
  title: 'Easy walk',
  reason: 'Light movement that leaves your muscles to recover.',
  activityType: 'cardio',
  sport: 'walking',
  durationMin: 30,
  maxRpe: 3,
};

export const CARDIO_MUSCLES = SPORT_DEFINITIONS.running.supportingMuscles ?? [];

const CARDIO_OPTION: SessionOption = {
  ...WITHOUT_MUSCLES,
  title: 'Easy cardio',
  reason: 'Your legs are ready for a run or ride at a pace you can talk at.',
  activityType: 'cardio',
  muscles: [...CARDIO_MUSCLES],
  durationMin: 30,
  maxRpe: 5,
};

/** Falls back to a walk while a muscle that running uses is not available. */
export function selectCardioOption(snapshot: TodaySnapshot): SessionOption {
  return CARDIO_MUSCLES.every((muscle) => isMuscleAvailable(snapshot, muscle))
    ? CARDIO_OPTION
    : WALK_OPTION;
}

export const REST_OPTIONS: Record<RestDecision['kind'], readonly SessionOption[]> = {
  sick: [
    {
      ...COOLDOWN_OPTION,
      title: 'Gentle stretching',
      reason: 'Only if you feel up to it. Rest comes first.',
    },
    {
      ...WALK_OPTION,
      title: 'Short walk',
      reason: 'Only without a fever, and only if you feel up to it.',
      durationMin: 15,
      maxRpe: 2,
    },
  ],
  protectSleep: [COOLDOWN_OPTION, MOBILITY_OPTION],
  done: [COOLDOWN_OPTION, MOBILITY_OPTION, WALK_OPTION],
  rest: [MOBILITY_OPTION, WALK_OPTION],
};
