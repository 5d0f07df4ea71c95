import { HRV_POINTS_PER_SD, MAX_Z_SCORE } from '@/domain/readiness/score';
import { BASELINE_DAYS } from '@/domain/signals/baseline';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const HRV_ARTICLE: Article = {
  title: 'Heart rate variability',
  summary: 'What it tells a lifter.',
  sections: [
    {
      heading: 'The gaps between beats',
      paragraphs: [
        'Your heart does not tick like a clock. The time from one beat to the next keeps changing, and HRV puts a number on that change, in milliseconds.',
        'There are two common ways to calculate it. RMSSD looks at the difference between neighbouring beats and mainly reflects the parasympathetic, or resting, side of your nervous system. SDNN is the overall spread of the gaps. Apple Health stores SDNN and Health Connect stores RMSSD.',
      ],
    },
    {
      heading: 'Compare only with yourself',
      paragraphs: [
        'What counts as normal depends on how long the recording lasts (Shaffer and Ginsberg 2017), so a friend’s number or an online table says little about yours.',
        `Tonus averages your readings during sleep and compares the result with your previous ${BASELINE_DAYS} days. Each standard deviation above your average adds ${HRV_POINTS_PER_SD} points, and each one below takes ${HRV_POINTS_PER_SD} away. No night counts for more than ${MAX_Z_SCORE} standard deviations, which limits the effect of an odd reading.`,
      ],
    },
    {
      heading: 'What the research shows',
      paragraphs: [
        'People who adjusted their endurance training to their HRV ended up with a bigger rise in HRV than people on a set plan. Their lead in fitness was small and could have been chance (Manresa-Rocamora 2021). That evidence does not come from lifting.',
        'Nor is HRV a reading of your muscles. A small study followed ten trained men after leg press sessions, and their HRV did not clearly track either their strength or a blood marker of muscle damage (Thamm 2019). Your HRV may look fine while your legs are not, which is why Tonus tracks each muscle separately.',
      ],
    },
  ],
  estimates: `The ${HRV_POINTS_PER_SD} points per standard deviation, the limit of ${MAX_Z_SCORE} and the ${BASELINE_DAYS}-day window are Tonus’s own estimates.`,
  sources: [
    SOURCES.hrvMetrics,
    SOURCES.hrvGuidedTraining,
    SOURCES.hrvAfterLifting,
    SOURCES.sdnnAndRmssd,
  ],
};
