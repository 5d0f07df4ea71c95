export type ArticleId =
  'score' | 'hrv' | 'rhr' | 'sleep' | 'load' | 'acwr' | 'doms' | 'recovery' | 'records' | 'watch';
