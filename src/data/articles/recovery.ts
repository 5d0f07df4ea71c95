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
      heading: 'Familiarity sets the pace',
      paragraphs: [
        `Fatigue halves at a steady pace, so most of it fades early. The pace depends on how many sessions used that muscle in the ${FAMILIARITY_DAYS} days up to and including that workout.`,
      ],
      rows: [
        [`New: up to ${familiar - 1}`, `Halves every ${HALF_LIFE_HOURS.new} h`],
        [`Familiar: ${familiar} to ${trained - 1}`, `Halves every ${HALF_LIFE_HOURS.familiar} h`],
        [`Trained: ${trained} or more`, `Halves every ${HALF_LIFE_HOURS.trained} h`],
      ],
    },
    {
      heading: 'Where the model is rough',
      paragraphs: [
        `Research points the same way, but does not supply these numbers. Thirty men showed less muscle damage the second time they did an eccentric workout. That protection was still there after eight weeks, well beyond the ${FAMILIARITY_DAYS} days that Tonus remembers. After a break you may recover sooner than it says.`,
        'How you train matters too. Ten trained men did the same total volume with and without going to failure. After failure, their recovery lagged for as long as one to two days (Morán-Navarro 2017). Tonus sees that only through your RPE, so rate those sessions honestly. Use the percentage to choose what to train, then let your warm-up sets have the last word.',
      ],
    },
  ],
  estimates: `The halving times, the ${SUPPORTING_PCT}% share, the fatigue scale and the limits for fatigued and ready are Tonus’s own estimates, not measured physiology.`,
  sources: [SOURCES.repeatedBout, SOURCES.trainingToFailure],
};
