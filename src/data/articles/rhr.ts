import { RHR_POINTS_PER_SD } from '@/domain/readiness/score';
import { BASELINE_DAYS, MIN_BASELINE_DAYS, RHR_SD_FLOOR_BPM } from '@/domain/signals/baseline';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

const EXAMPLE = { meanBpm: 54, sdBpm: 2 };

export const RHR_ARTICLE: Article = {
  title: 'Resting heart rate',
  summary: 'How beats become points.',
  sections: [
    {
      heading: 'One number a day',
      paragraphs: [
        'Resting heart rate is how many times your heart beats in a minute when you are still. Your watch works it out and Tonus reads the result. Watches often write it late or revise it during the day, so Tonus keeps the latest value for each date.',
        'Until today’s value arrives, your score borrows yesterday’s and says so. The chart never borrows: it shows only the days that have a reading of their own.',
      ],
    },
    {
      heading: 'How it becomes points',
      paragraphs: [
        `Once it has ${MIN_BASELINE_DAYS} earlier readings, Tonus compares each morning with your previous ${BASELINE_DAYS} days. Every standard deviation above your average costs ${RHR_POINTS_PER_SD} points, and every one below earns the same. Suppose you average ${EXAMPLE.meanBpm} bpm and typically vary by ${EXAMPLE.sdBpm}:`,
      ],
      rows: [
        [`${EXAMPLE.meanBpm - EXAMPLE.sdBpm} bpm`, `+${RHR_POINTS_PER_SD} points`],
        [`${EXAMPLE.meanBpm} bpm`, 'No change'],
        [`${EXAMPLE.meanBpm + 2 * EXAMPLE.sdBpm} bpm`, `−${2 * RHR_POINTS_PER_SD} points`],
      ],
    },
    {
      heading: 'Reading it sensibly',
      paragraphs: [
        `A very steady month would make a single beat look dramatic, so Tonus always assumes you vary by at least ${RHR_SD_FLOOR_BPM} bpm. Days that you mark as sick stay out of your average.`,
        'A reading above your range says that the day is unusual for you, not why. Look at your sleep, your recent sessions and how you feel before you change the plan. Across 56 studies, athletes’ own reports followed training load better than objective measures did (Saw 2016).',
      ],
    },
    {
      heading: 'Follow the longer view',
      paragraphs: [
        'Your range moves with you, so a slow drift over months is easy to miss in the score. To see one, open the chart in Trends, choose a long range and follow the average. If your readings start to come from another source, the range starts again, because it may not measure the same way.',
      ],
    },
  ],
  estimates: `The ${RHR_POINTS_PER_SD} points per standard deviation, the ${BASELINE_DAYS}-day window and the ${RHR_SD_FLOOR_BPM} bpm minimum are Tonus’s own estimates.`,
  sources: [SOURCES.selfReports],
};
