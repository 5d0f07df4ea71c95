import { SORENESS_TERM } from '@/domain/readiness/score';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const DOMS_ARTICLE: Article = {
  title: 'Soreness and DOMS',
  summary: 'The ache that arrives late.',
  sections: [
    {
      heading: 'Worst in the first two days',
      paragraphs: [
        'Delayed onset muscle soreness, or DOMS, is the ache that shows up after you have left the gym. Researchers bring it on with eccentric work, where a muscle lengthens under load, as in the lowering half of a squat.',
        'In one such study, 26 women were more sore one and two days after eccentric knee exercise than after three and four days (Tufano 2012). That is one small study of one exercise, so your own timing may differ. If you have a match or a heavy session coming up, allow for a couple of sore days when you plan.',
      ],
    },
    {
      heading: 'The second time is easier',
      paragraphs: [
        'One session can protect you against the next. Thirty men did an eccentric workout and repeated it some weeks later. After a wait of four or eight weeks, every measured sign of muscle damage was smaller the second time. After twelve, only some were. This is called the repeated bout effect. It is a good reason to go gently the first time you try a lift, and not to judge a programme by how much it aches.',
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
