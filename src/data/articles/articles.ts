import type { Article, ArticleId } from '@/models/article';

import { ACWR_ARTICLE } from './acwr';
import { DOMS_ARTICLE } from './doms';
import { HRV_ARTICLE } from './hrv';
import { LOAD_ARTICLE } from './load';
import { RECORDS_ARTICLE } from './records';
import { RECOVERY_ARTICLE } from './recovery';
import { RHR_ARTICLE } from './rhr';
import { SCORE_ARTICLE } from './score';
import { SLEEP_ARTICLE } from './sleep';
import { WATCH_ARTICLE } from './watch';

export const ARTICLES: Record<ArticleId, Article> = {
  score: SCORE_ARTICLE,
  hrv: HRV_ARTICLE,
  rhr: RHR_ARTICLE,
  sleep: SLEEP_ARTICLE,
  watch: WATCH_ARTICLE,
  load: LOAD_ARTICLE,
  acwr: ACWR_ARTICLE,
  recovery: RECOVERY_ARTICLE,
  doms: DOMS_ARTICLE,
  records: RECORDS_ARTICLE,
};

/** In reading order. */
export const ARTICLE_GROUPS: readonly { title: string; articleIds: readonly ArticleId[] }[] = [
  { title: 'Readiness', articleIds: ['score', 'hrv', 'rhr', 'sleep', 'watch'] },
  { title: 'Training', articleIds: ['load', 'acwr', 'recovery', 'doms', 'records'] },
];

const WORDS_PER_MINUTE = 200;

export function getNextArticleId(articleId: ArticleId): ArticleId | undefined {
  const articleIds = ARTICLE_GROUPS.flatMap((group) => group.articleIds);
  return articleIds[articleIds.indexOf(articleId) + 1];
}

/** Counts the body of `article`, without its title, summary and sources. */
export function countWords({ sections, estimates }: Article): number {
  const texts = sections.flatMap(({ heading, paragraphs, rows = [] }) => [
    heading,
    ...paragraphs,
    ...rows.flat(),
  ]);
  return [...texts, estimates].join(' ').split(/\s+/).length;
}

export function estimateReadingMin(article: Article): number {
  return Math.ceil(countWords(article) / WORDS_PER_MINUTE);
}
