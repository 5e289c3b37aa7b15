import { useMemo } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ArticleRow } from './ArticleRow';
import { findRelevantArticle, isGuideQuery } from './guideQuery';

interface GuideSearchResultProps {
  text: string;
  hasNoWineResults: boolean;
}

/** The article that answers a catalog search that is a question or a wine term, or found no wine. */
export function GuideSearchResult({ text, hasNoWineResults }: GuideSearchResultProps) {
  const isEnabled = hasNoWineResults || isGuideQuery(text);
  const article = useMemo(() => (isEnabled ? findRelevantArticle(text) : null), [isEnabled, text]);
  return article ? (
    <Column>
      <AppText role="heading" variant="label">
        Wine guide
      </AppText>
      <ArticleRow article={article} />
    </Column>
  ) : null;
}
