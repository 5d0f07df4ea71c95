import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { ARTICLES, estimateReadingMin } from '@/data/articles/articles';
import type { ArticleId } from '@/models/article';

import { ARTICLE_ICONS } from './articleIcons';

/** A list row that opens an article. */
export function ArticleRow({ articleId }: { articleId: ArticleId }): ReactElement {
  const navigation = useNavigation();
  const article = ARTICLES[articleId];
  const readingMin = estimateReadingMin(article);
  return (
    <ListRow
      icon={ARTICLE_ICONS[articleId]}
      title={article.title}
      subtitle={`${article.summary}\n${readingMin} min read`}
      accessibilityLabel={`${article.title}. ${article.summary} ${readingMin} min read`}
      onPress={() => navigation.navigate('Article', { articleId })}
    />
  );
}
