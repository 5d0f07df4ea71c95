import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { MedicalNotice } from '@/components/learn/MedicalNotice';
import { CardHeader, ListCard, Screen, Stack } from '@/components/ui';
import { ARTICLE_GROUPS } from '@/data/articles/articles';

export function LearnScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Learn" />}>
      <Stack gap="xl">
        {ARTICLE_GROUPS.map(({ title, articleIds }) => (
          <Stack key={title} gap="sm">
            <CardHeader caption={title} />
            <ListCard>
              {articleIds.map((articleId) => (
                <ArticleRow key={articleId} articleId={articleId} />
              ))}
            </ListCard>
          </Stack>
        ))}
        <MedicalNotice />
      </Stack>
    </Screen>
  );
}
