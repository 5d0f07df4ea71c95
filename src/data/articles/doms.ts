import { SORENESS_TERM } from '@/domain/readiness/score';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const DOMS_ARTICLE: Article = {
  title: 'Soreness and DOMS',
  summary: 'Why you ache two days later.',
  sections: [
    {
      heading: 'It arrives late',
      paragraphs: [
        'Delayed onset muscle soreness, or DOMS, is the ache that shows up after you have left the gym. Researchers bring it on with eccentric work, where a muscle lengthens under load, as in the lowering half of a squat.',
        'In one such study, 26 women were more sore one and two days after eccentric knee exercise than after three and four days (Tufano 2012). So feeling fine on the evening after a hard leg day tells you little about the next two mornings. If you have a match or a heavy session coming up, keep that delay in mind when you plan.',
      ],
    },
    {
      heading: 'The second time is easier',
      paragraphs: [
        'One session protects you against the next. In 30 men, a single eccentric workout reduced every measured sign of muscle damage when it was repeated four or eight weeks later, and some signs even at twelve. This is called the repeated bout effect. It is a good reason to go gently the first time you try a lift, and not to judge a programme by how much it aches.',
      ],
    },
    {
      heading: 'The body map does not predict it',
      paragraphs: [
        'Recovery on the Muscles tab only rises as time passes after a session. Soreness can do the opposite for a day or two, so a muscle may show as ready and still hurt on the stairs.',
        `Only you can report that. A soreness rating of ${SORENESS_TERM.minRating} or more in the check-in takes ${-SORENESS_TERM.points} points off your score. You can also flag the muscles that are sore or injured, and Tonus stops suggesting them that day. If a pain worries you, ask a doctor or physiotherapist.`,
      ],
    },
  ],
  estimates: `The ${-SORENESS_TERM.points}-point cost of soreness and every recovery percentage are Tonus’s own estimates.`,
  sources: [SOURCES.soreness, SOURCES.repeatedBout],
};
