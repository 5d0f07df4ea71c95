import { SLEEP_TERM } from '@/domain/readiness/score';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

const TARGET_HOURS = SLEEP_TERM.targetMin / 60;

export const SLEEP_ARTICLE: Article = {
  title: 'Sleep and training',
  summary: 'What a short night costs you.',
  sections: [
    {
      heading: 'How much you need',
      paragraphs: [
        'The American Academy of Sleep Medicine advises adults to sleep seven hours or more on a regular basis.',
        'Short nights show up in training. Across 69 publications, sleeping six hours or less lowered physical performance by 7.6% on average (Craven 2022). The results varied widely and 89% of the participants were men, so your own figure may be quite different.',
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
        'Evening exercise generally did not harm sleep in a review of healthy people, though vigorous work that ended within an hour of bed might (Stutz 2019). If the evening is when you can train, train. The forecast takes off only a few points as bedtime nears, and tells you to protect your sleep when it is late and your score is already low.',
      ],
    },
    {
      heading: 'Find your own pattern',
      paragraphs: [
        'Averages from studies only go so far. With enough nights recorded, Trends compares the mornings after your shortest and longest nights, and tells you when the difference is clear.',
      ],
    },
  ],
  estimates: `The ${TARGET_HOURS}-hour target, the ${SLEEP_TERM.pointsPerHour} points per hour and the cost of late training are Tonus’s own estimates.`,
  sources: [SOURCES.sleepDuration, SOURCES.sleepLoss, SOURCES.eveningExercise],
};
