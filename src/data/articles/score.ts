import { REST_BELOW_SCORE } from '@/domain/coaching/decision';
import {
  BAND_THRESHOLDS,
  FEEL_POINTS,
  HRV_POINTS_PER_SD,
  LOAD_TERM,
  MAX_SCORE,
  NORMAL_SCORE,
  RHR_POINTS_PER_SD,
  SLEEP_TERM,
  SORENESS_TERM,
} from '@/domain/readiness/score';
import { BASELINE_DAYS, MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const SCORE_ARTICLE: Article = {
  title: 'How your score works',
  summary: `Why ${NORMAL_SCORE} is a normal day.`,
  sections: [
    {
      heading: `Every morning starts at ${NORMAL_SCORE}`,
      paragraphs: [
        `Readiness runs from 0 to ${MAX_SCORE}, but it is not an exam mark. A score of ${NORMAL_SCORE} says that this morning looks like your other mornings, so train as planned. Below ${BAND_THRESHOLDS.moderate} is low, and ${BAND_THRESHOLDS.high} or more is high.`,
      ],
    },
    {
      heading: 'Five things move it',
      paragraphs: [
        `HRV and resting heart rate are compared with your previous ${BASELINE_DAYS} days. The unit is the standard deviation (SD): roughly how far you stray from your average on an ordinary day. The bars on Today always add up to your distance from ${NORMAL_SCORE}.`,
      ],
      rows: [
        ['HRV', `+${HRV_POINTS_PER_SD} per SD above usual`],
        ['Resting heart rate', `−${RHR_POINTS_PER_SD} per SD above usual`],
        ['Sleep', `Up to ±${SLEEP_TERM.maxPoints}`],
        ['Training load', `Down to −${LOAD_TERM.maxPenalty}`],
        [
          'Check-in',
          `Feel and stress ±${Math.max(...FEEL_POINTS)} each, soreness −${-SORENESS_TERM.points}`,
        ],
      ],
    },
    {
      heading: 'When something is missing',
      paragraphs: [
        `A missing signal adds nothing and takes nothing away, and the score is marked partial. HRV and resting heart rate also count for nothing until Tonus has ${MIN_BASELINE_DAYS} days to compare them with. Today’s training never changes this morning’s score.`,
      ],
    },
    {
      heading: 'Your own verdict counts',
      paragraphs: [
        'In a review of 56 studies, what athletes reported about themselves followed their training load better than objective measures did, and the two generally did not agree (Saw 2016). So check in honestly, and don’t be surprised when you and your watch differ.',
        `After one low morning, Tonus suggests a lighter session. It suggests rest after a run of them, or when your score is below ${REST_BELOW_SCORE}.`,
      ],
    },
  ],
  estimates:
    'The weights, the bands, the limit for rest and the hourly forecast are Tonus’s own estimates. No study has tested this score.',
  sources: [SOURCES.selfReports],
};
