import { BASELINE_DAYS, MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const WATCH_ARTICLE: Article = {
  title: 'Good data from your watch',
  summary: 'Four habits for reliable readings.',
  sections: [
    {
      heading: 'Wear it to bed',
      paragraphs: [
        'One night gives Tonus your sleep and the HRV readings it prefers. Without overnight readings it falls back on those taken before noon, and keeps a separate range for them. Charge your watch while you shower or eat, so that it lasts until morning. A missed night does no harm: it leaves a gap in the chart and a partial score.',
      ],
    },
    {
      heading: 'Let it sync first',
      paragraphs: [
        'Tonus never talks to your watch. It reads what the watch’s own app has saved to Apple Health or Health Connect. If last night is missing, open that app, wait for it to sync, and come back. Check that it is allowed to write sleep, HRV and resting heart rate, and that Tonus is allowed to read them.',
      ],
    },
    {
      heading: 'Stay with one device',
      paragraphs: [
        `Devices calculate HRV in different ways, and values from recordings of different lengths cannot be swapped for each other (Shaffer and Ginsberg 2017). Tonus therefore never mixes sources. A new watch starts a new range, which needs ${MIN_BASELINE_DAYS} days to appear and ${BASELINE_DAYS} to fill.`,
      ],
    },
    {
      heading: 'Fill in what it can’t see',
      paragraphs: [
        'Some watches never share HRV or resting heart rate, and Tonus works with whatever arrives. Add your muscles and RPE to imported strength workouts, because a watch knows neither. Mark sick days in the check-in to keep them out of your ranges. And do check in: self-reports followed training load better than objective measures in a review of 56 studies (Saw 2016).',
      ],
    },
  ],
  estimates: `The ${MIN_BASELINE_DAYS}-day minimum and the ${BASELINE_DAYS}-day window are Tonus’s own choices.`,
  sources: [SOURCES.hrvMetrics, SOURCES.selfReports],
};
