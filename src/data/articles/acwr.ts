import { LOAD_TERM } from '@/domain/readiness/score';
import { ACUTE_DAYS, ACWR_RANGE, CHRONIC_DAYS, MIN_HISTORY_DAYS } from '@/domain/training/workload';
import type { Article } from '@/models/article';

import { SOURCES } from './sources';

export const ACWR_ARTICLE: Article = {
  title: 'ACWR and its limits',
  summary: 'This week against your usual.',
  sections: [
    {
      heading: 'A ratio of two loads',
      paragraphs: [
        `The acute:chronic workload ratio, or ACWR, divides your load over the last ${ACUTE_DAYS} days by your average week over the last ${CHRONIC_DAYS}. At 1 you are training as much as usual. At 1.5 you are doing half as much again. Both periods end yesterday, and the ratio appears once you have ${MIN_HISTORY_DAYS} days of history.`,
      ],
      rows: [
        [`Below ${ACWR_RANGE.min}`, 'A lighter week, no cost'],
        [`${ACWR_RANGE.min} to ${ACWR_RANGE.max}`, 'Steady, no cost'],
        [`${LOAD_TERM.startAcwr} to ${LOAD_TERM.fullAcwr}`, 'Costs more as it rises'],
        [`${LOAD_TERM.fullAcwr} or more`, `−${LOAD_TERM.maxPenalty} points`],
      ],
    },
    {
      heading: 'Why people watch it',
      paragraphs: [
        'Athletes whose workload climbs quickly tend to get hurt more often, and those who have built up a high workload over time seem to get hurt less. That is a link, not proof of a cause. The ratio is a quick way to notice such a climb.',
      ],
    },
    {
      heading: 'Why it is disputed',
      paragraphs: [
        'The latest week is on both sides of the division, which can create a correlation that is not real (Lolli 2019). When researchers replaced the long-term load with random numbers, they found similar links to injury (Impellizzeri 2021). And in a trial with 482 young footballers, managing load by the ratio did not prevent health problems (Dalen-Lorentsen 2021).',
      ],
    },
    {
      heading: 'How to use it',
      paragraphs: [
        'The ratio cannot tell you whether you will get hurt. Read it as a note that your training has changed quickly, and ask whether you meant it to. A planned hard week raises it, and a deload lowers it. It can also jump after a holiday, because a normal week is being compared with weeks of very little.',
        'It only knows the sessions that Tonus has, so a week you forgot to log can make the next one look like a spike.',
      ],
    },
  ],
  estimates: `The ${ACWR_RANGE.min} to ${ACWR_RANGE.max} range and every point that the ratio costs are Tonus’s own estimates.`,
  sources: [
    SOURCES.loadAndInjury,
    SOURCES.acwrCoupling,
    SOURCES.acwrRandomLoads,
    SOURCES.acwrTrial,
  ],
};
