import { LATE_WINDOW_MS } from '@/domain/coaching/wakingDay';
import { SLEEP_TERM } from '@/domain/readiness/score';
import type { Article } from '@/models/article';
import { HOUR_MS } from '@/utils/time';

import { SOURCES } from './sources';

const TARGET_HOURS = SLEEP_TERM.targetMin / 60;
const LATE_WINDOW_HOURS = LATE_WINDOW_MS / HOUR_MS;

export const SLEEP_ARTICLE: Article = {
  title: 'Sleep and training',
  summary: 'What a short night costs you.',
  sections: [
    {
      heading: 'How much you need',
      paragraphs: [
        'The American Academy of Sleep Medicine advises adults to sleep seven hours or more on a regular basis.',
        'Short nights can show up in training. A review pooled 69 publications in which people had no more than six hours of sleep, and found their physical performance 7.6% worse on average (Craven 2022). The results varied widely and 89% of the participants were men, so your own figure may be quite different.',
      ],
    },
    {
      heading: 'What Tonus counts',
      paragraphs: [
        'Tonus counts time asleep, not time in bed. It takes your longest sleep of the day, subtracts the time you lay awake, and files it under the date you woke. Naps are not added. If your watch missed the night or got it wrong, enter your hours in the check-in and they replace the recording.',
        `Unlike HRV, sleep is scored against a fixed target, so getting used to short nights does not make them free. The effect stops at ${SLEEP_TERM.maxPoints} points either way.`,
      ],
      rows: [
        [`${TARGET_HOURS - 1} hours`, `−${SLEEP_TERM.pointsPerHour} points`],
        [`${TARGET_HOURS} hours`, 'No change'],
        [`${TARGET_HOURS + 1} hours`, `+${SLEEP_TERM.pointsPerHour} points`],
      ],
    },
    {
      heading: 'Training in the evening',
      paragraphs: [
        'On the whole, healthy people slept no worse after an evening workout. The possible exception was a hard one that finished in the last hour before bed (Stutz 2019).',
        `Tonus is more cautious than that. In the last ${LATE_WINDOW_HOURS} hours before your bedtime, the forecast falls and the briefing suggests a lighter session. If your score is already low, it tells you to protect your sleep instead.`,
      ],
    },
    {
      heading: 'Find your own pattern',
      paragraphs: [
        'Averages from studies only go so far. With enough nights recorded, Trends compares the mornings after your shortest and longest nights, and tells you when the difference is clear.',
      ],
    },
  ],
  estimates: `The ${TARGET_HOURS}-hour target, the ${SLEEP_TERM.pointsPerHour} points per hour, the ${LATE_WINDOW_HOURS}-hour window and the cost of late training are Tonus’s own estimates.`,
  sources: [SOURCES.sleepDuration, SOURCES.sleepLoss, SOURCES.eveningExercise],
};
