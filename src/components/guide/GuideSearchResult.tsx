import { searchGuide } from '@corklight/core/guide/searchGuide';
import { useMemo } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ArticleRow } from './ArticleRow';

const MIN_RELEVANCE = 0.5;

/** The article that answers a catalog search which found no wine, if the search was a question. */
export function GuideSearchResult({ text }: { text: string }) {
  const [match] = useMemo(() => searchGuide(text), [text]);
  return match && match.relevance >= MIN_RELEVANCE ? (
    <Column>
      <AppText role="heading" variant="small">
        Wine guide
      </AppText>
      <ArticleRow article={match.article} />
    </Column>
  ) : null;
}
