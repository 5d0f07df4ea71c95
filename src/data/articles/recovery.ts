import {
  FAMILIARITY_DAYS,
  FAMILIARITY_MIN_SESSIONS,
  HALF_LIFE_HOURS,
  RECOVERY_THRESHOLDS,
  REFERENCE_FATIGUE,
  ROLE_LOAD_SHARES,
} from '@/domain/muscles/fatigue';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

const SUPPORTING_PCT = Math.round(ROLE_LOAD_SHARES.supporting * 100);
const { familiar, trained } = FAMILIARITY_MIN_SESSIONS;

export const RECOVERY_ARTICLE: Article = {
  title: 'Muscle recovery',
  summary: 'How fatigue builds and fades.',
  sections: [
    {
      heading: 'Load becomes fatigue',
      paragraphs: [
        `Your watch cannot see into a muscle, so Tonus works from your log. Each primary muscle takes the full load of a session as fatigue, and each supporting muscle takes ${SUPPORTING_PCT}%. Fatigue from several sessions adds up. Mobility and cooldown work add none.`,
        `No fatigue reads as 100% recovered, and ${REFERENCE_FATIGUE} or more reads as 0%. A muscle is fatigued below ${RECOVERY_THRESHOLDS.recovering}% and ready from ${RECOVERY_THRESHOLDS.ready}%. The least recovered muscle of your planned day is its limiting muscle: it decides whether the briefing suggests going lighter or swapping days.`,
      ],
    },
    {
      heading: 'Familiar work fades faster',
      paragraphs: [
        `Fatigue halves at a steady pace, so most of the recovery comes early. The pace depends on how many sessions used that muscle in the last ${FAMILIARITY_DAYS} days.`,
      ],
      rows: [
        [`New: up to ${familiar - 1}`, `Halves every ${HALF_LIFE_HOURS.new} hours`],
        [
          `Familiar: ${familiar} to ${trained - 1}`,
          `Halves every ${HALF_LIFE_HOURS.familiar} hours`,
        ],
        [`Trained: ${trained} or more`, `Halves every ${HALF_LIFE_HOURS.trained} hours`],
      ],
    },
    {
      heading: 'Where the model is rough',
      paragraphs: [
        `The idea has support: in 30 men, one eccentric session reduced the damage from the next. That protection was still there after eight weeks, though, well beyond the ${FAMILIARITY_DAYS} days that Tonus remembers. After a break you may recover sooner than it says.`,
        'How you train matters too. In ten trained men, taking sets to failure slowed recovery for up to 24 to 48 hours, even with the same total volume (Morán-Navarro 2017). Tonus sees that only through your RPE, so rate those sessions honestly. Use the percentage to choose what to train, then let your warm-up sets have the last word.',
      ],
    },
  ],
  estimates: `The halving times, the ${SUPPORTING_PCT}% share and the fatigue scale are Tonus’s own estimates, not measured physiology.`,
  sources: [SOURCES.repeatedBout, SOURCES.trainingToFailure],
};
