export type ArticleId =
  'score' | 'hrv' | 'rhr' | 'sleep' | 'load' | 'acwr' | 'doms' | 'recovery' | 'records' | 'watch';

export interface ArticleSection {
  heading: string;
  paragraphs: readonly string[];
  /** A two-column table that follows the paragraphs. */
  rows?: readonly (readonly [label: string, value: string])[];
}

export interface Article {
  title: string;
  summary: string;
  sections: readonly ArticleSection[];
  /** Says which of the article's numbers are the app's own. */
  estimates: string;
  sources: readonly string[];
}
