import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader, IconTile, ListCard, Row, Stack, Text } from '@/components/ui';
import { ARTICLES, estimateReadingMin } from '@/data/articles/articles';
import type { ArticleId, ArticleSection } from '@/models/article';
import { spacing } from '@/theme/tokens';

import { ARTICLE_ICONS } from './articleIcons';

function Section({ heading, paragraphs, rows }: ArticleSection): ReactElement {
  return (
    <Stack gap="md">
      <Text variant="cardTitle" role="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="article">
          {paragraph}
        </Text>
      ))}
      {rows && (
        <ListCard>
          {rows.map(([label, value]) => (
            <Row key={label} accessible justify="space-between" isWrapping style={styles.tableRow}>
              <Text>{label}</Text>
              <Text variant="label">{value}</Text>
            </Row>
          ))}
        </ListCard>
      )}
    </Stack>
  );
}

export function ArticleBody({ articleId }: { articleId: ArticleId }): ReactElement {
  const article = ARTICLES[articleId];
  return (
    <Stack gap="xl" style={styles.article}>
      <Stack gap="sm">
        <Row gap="md">
          <IconTile name={ARTICLE_ICONS[articleId]} />
          <Text variant="caption">{estimateReadingMin(article)} min read</Text>
        </Row>
        <Text variant="screenTitle" role="heading">
          {article.title}
        </Text>
        <Text variant="article" color="textSecondary">
          {article.summary}
        </Text>
      </Stack>
      {article.sections.map((section) => (
        <Section key={section.heading} {...section} />
      ))}
      <Card gap="sm">
        <CardHeader caption="What is estimated" color="accent" />
        <Text color="text">{article.estimates}</Text>
      </Card>
      <Stack gap="sm">
        <CardHeader caption="Sources" />
        {article.sources.map((source) => (
          <Text key={source} variant="detail" selectable>
            {source}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  article: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  tableRow: { paddingVertical: spacing.md },
});
