import { ARTICLE_GROUPS, ARTICLES, countWords } from '../articles';

describe.each(Object.entries(ARTICLES))('the %s article', (_articleId, article) => {
  it('has 250 to 450 words', () => {
    expect(countWords(article)).toBeGreaterThanOrEqual(250);
    expect(countWords(article)).toBeLessThanOrEqual(450);
  });

  it('lists a source for every study that it cites by year', () => {
    const citations = JSON.stringify(article.sections).match(/(?<=\()[^()]+ \d{4}(?=\))/g) ?? [];

    expect(article.sources).not.toEqual([]);
    for (const citation of citations) expect(article.sources.join()).toContain(citation);
  });

  it('interpolates no missing or unrounded figure', () => {
    expect(JSON.stringify([article.summary, article.sections, article.estimates])).not.toMatch(
      /undefined|NaN|null|\d\.\d{3}/,
    );
  });
});

it('lists every article once', () => {
  const listedIds = ARTICLE_GROUPS.flatMap((group) => group.articleIds);

  expect(listedIds.sort()).toEqual(Object.keys(ARTICLES).sort());
});
