import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { StackHeader } from '@/components/common/StackHeader';
import { ArticleBody } from '@/components/learn/ArticleBody';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { MedicalNotice } from '@/components/learn/MedicalNotice';
import { Screen } from '@/components/ui';
import { getNextArticleId } from '@/data/articles/articles';
import type { ScreenProps } from '@/navigation/types';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { articleId } = route.params;
  const nextArticleId = getNextArticleId(articleId);
  return (
    // "Read next" reuses this route, and the key returns the scroll position to the top.
    <Screen key={articleId} header={<StackHeader title="Learn" />}>
      <ArticleBody articleId={articleId} />
      {nextArticleId && (
        <ListSection title="Read next">
          <ArticleRow articleId={nextArticleId} />
        </ListSection>
      )}
      <MedicalNotice />
    </Screen>
  );
}
