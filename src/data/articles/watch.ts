import { BASELINE_DAYS, MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const WATCH_ARTICLE: Article = {
  title: 'Good data from your watch',
  summary: 'Four habits that help.',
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
        `There is more than one way to calculate HRV, and what counts as normal depends on the length of the recording (Shaffer and Ginsberg 2017). Tonus therefore keeps a separate range for each source. A new source needs ${MIN_BASELINE_DAYS} days before its range appears, and ${BASELINE_DAYS} to fill it.`,
      ],
    },
    {
      heading: 'Fill in what it can’t see',
      paragraphs: [
        'Some watches never share HRV or resting heart rate, and Tonus works with whatever arrives. Add your muscles and RPE to imported strength workouts, because they arrive with neither. Mark sick days in the check-in to keep them out of your ranges. And do check in: a review of 56 studies found that athletes’ own ratings moved with their training load more closely than objective measures did (Saw 2016).',
      ],
    },
  ],
  estimates: `The ${MIN_BASELINE_DAYS}-day minimum and the ${BASELINE_DAYS}-day window are Tonus’s own choices.`,
  sources: [SOURCES.hrvMetrics, SOURCES.sdnnAndRmssd, SOURCES.selfReports],
};
