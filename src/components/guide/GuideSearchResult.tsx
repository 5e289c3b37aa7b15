import { searchGuide } from '@corklight/core/guide/searchGuide';
import { useMemo } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ArticleRow } from './ArticleRow';

const MIN_RELEVANCE = 0.5;
const QUESTION_PATTERN = /^(whats?|why|how|when|which|is|are|does|do|should)\b|\?$/i;

interface GuideSearchResultProps {
  text: string;
  hasNoWineResults: boolean;
}

/** The article that answers a catalog search, if the search is a question or found no wine. */
export function GuideSearchResult({ text, hasNoWineResults }: GuideSearchResultProps) {
  const isEnabled = hasNoWineResults || QUESTION_PATTERN.test(text);
  const [match] = useMemo(() => (isEnabled ? searchGuide(text) : []), [isEnabled, text]);
  return match && match.relevance >= MIN_RELEVANCE ? (
    <Column>
      <AppText role="heading" variant="small">
        Wine guide
      </AppText>
      <ArticleRow article={match.article} />
    </Column>
  ) : null;
}
