import { EPLEY_DIVISOR, MAX_E1RM_REPS, calculateE1rm, roundE1rm } from '@/domain/training/records';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

const EXAMPLE_SETS = [
  { weightKg: 110, reps: 1 },
  { weightKg: 100, reps: 5 },
  { weightKg: 90, reps: 8 },
];

export const RECORDS_ARTICLE: Article = {
  title: 'Estimated 1RM and PRs',
  summary: 'Strength without maxing out.',
  sections: [
    {
      heading: 'One scale for every set',
      paragraphs: [
        `Is a heavy single better than a lighter set of five? Estimated one-rep max, or e1RM, answers by turning each set into the weight you might lift once. Tonus uses the Epley formula: weight × (1 + reps ÷ ${EPLEY_DIVISOR}). It works the same way in kilograms and pounds.`,
      ],
      rows: EXAMPLE_SETS.map((set) => [
        `${set.weightKg} × ${set.reps}`,
        `${roundE1rm(calculateE1rm(set) ?? 0).toFixed(1)} e1RM`,
      ]),
    },
    {
      heading: 'Where it stops working',
      paragraphs: [
        `In one study, sets of five predicted a true maximum best, and the authors advised using no more than ten reps with formulas of this kind (Reynolds 2006). Tonus leaves e1RM blank above ${MAX_E1RM_REPS} reps. It is also blank for sets with no added weight and for assisted exercises.`,
        'The formula slightly overstates a single, as the first row shows. It also cannot know how many reps you had left, so an easy set gives a low figure. Follow the trend over weeks, and don’t load the bar from it.',
      ],
    },
    {
      heading: 'What counts as a PR',
      paragraphs: [
        'A set is a personal record when its e1RM beats every earlier one for that exercise. A tie does not count, and only your best set of a session can be the record. Your first eligible set of an exercise sets the mark.',
        'When you beat a record, the old one becomes a former PR. Edit, back-date or delete a session and Tonus works them all out again.',
      ],
    },
  ],
  estimates: 'Every e1RM is an estimate from a formula, not a weight that you have lifted.',
  sources: [SOURCES.oneRepMax],
};
