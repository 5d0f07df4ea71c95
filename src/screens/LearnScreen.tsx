import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { StackHeader } from '@/components/common/StackHeader';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { MedicalNotice } from '@/components/learn/MedicalNotice';
import { Screen } from '@/components/ui';
import { ARTICLE_GROUPS } from '@/data/articles/articles';

export function LearnScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Learn" />}>
      {ARTICLE_GROUPS.map(({ title, articleIds }) => (
        <ListSection key={title} title={title}>
          {articleIds.map((articleId) => (
            <ArticleRow key={articleId} articleId={articleId} />
          ))}
        </ListSection>
      ))}
      <MedicalNotice />
    </Screen>
  );
}
