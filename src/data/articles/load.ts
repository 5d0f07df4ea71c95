import { ESTIMATED_RPE, KCAL_PER_LOAD_UNIT, MAX_HR } from '@/domain/training/sessionLoad';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

const EXAMPLE_SESSIONS = [
  { durationMin: 30, rpe: 4 },
  { durationMin: 60, rpe: 8 },
  { durationMin: 90, rpe: 9 },
];

export const LOAD_ARTICLE: Article = {
  title: 'Load and session RPE',
  summary: 'How long times how hard.',
  sections: [
    {
      heading: 'Minutes times effort',
      paragraphs: [
        'Session RPE is your rating of a whole workout. In Tonus it runs from 1 for very easy to 10 for all out. Multiply it by the minutes you trained and you have the session’s load (Foster 2001).',
        'It sounds too simple, but a review of 36 studies found the method valid and reliable (Haddad 2017). It also needs no equipment, and it puts squats, circuits and sport on one scale.',
      ],
      rows: EXAMPLE_SESSIONS.map(({ durationMin, rpe }) => [
        `${durationMin} min at RPE ${rpe}`,
        `${durationMin * rpe} load`,
      ]),
    },
    {
      heading: 'Rate the session, not the set',
      paragraphs: [
        'Lifters often use RPE for one set, to say how many reps were left. Here the question is different: how hard was the workout overall? One grinding single in an otherwise easy hour is still a fairly easy hour. Rate it the same way each time, because Tonus only ever compares you with yourself.',
        `If you skip the rating, Tonus assumes one and labels it as estimated: ${ESTIMATED_RPE.strength} for strength, ${ESTIMATED_RPE.cardio} for cardio and ${ESTIMATED_RPE.mobility} for mobility.`,
      ],
    },
    {
      heading: 'Cardio uses your heart rate',
      paragraphs: [
        `For cardio, your average heart rate takes the place of RPE: 70% of your maximum counts as a 7. The maximum is ${MAX_HR.ageIntercept} minus your age, or ${MAX_HR.withoutAge} until you add a birth year in Settings. Without heart rate, every ${KCAL_PER_LOAD_UNIT} kcal counts as one unit of load. Without either, your rating is used.`,
      ],
    },
  ],
  estimates:
    'The assumed ratings, the maximum heart rate and the conversions from heart rate and energy are estimates that Tonus uses, not measurements.',
  sources: [SOURCES.sessionRpeMethod, SOURCES.sessionRpeReview],
};
