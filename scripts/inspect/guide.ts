import { formatArticleText } from '@corklight/core/guide/guide';
import { searchGuide } from '@corklight/core/guide/searchGuide';
import round from 'lodash/round';
import type { CreateInspector } from './inspector';

export const createInspector: CreateInspector = async () => {
  // The first search builds the index, which is set-up rather than search time.
  searchGuide('cork');

  return async question => [
    {
      articles: searchGuide(question).map(({ article, relevance }) => ({
        id: article.id,
        title: article.title,
        text: formatArticleText(article),
        relevance: round(relevance, 2),
      })),
    },
  ];
};
