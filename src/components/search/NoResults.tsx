import type { QueryReading } from '@corklight/core/catalog';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';
import { findRelevantArticle, isGuideQuery } from '../guide/guideQuery';

interface NoResultsProps {
  text: string;
  reading?: QueryReading;
  /** Null when no filter is set. */
  onClearFilters: (() => void) | null;
}

const TITLE = 'No wines found';

export function NoResults({ text, reading, onClearFilters }: NoResultsProps) {
  const navigation = useNavigation();
  if (onClearFilters) {
    return (
      <EmptyState
        scene="search"
        title={TITLE}
        hint="Nothing passes these filters."
        actions={[{ label: 'Clear filters', onPress: onClearFilters }]}
      />
    );
  }
  // GuideSearchResult has answered it.
  if (isGuideQuery(text) && findRelevantArticle(text)) {
    return null;
  }
  if (reading?.meal || reading?.traits.length) {
    return (
      <EmptyState
        scene="search"
        title={TITLE}
        hint="No wine is all of that. Try leaving one thing out."
      />
    );
  }
  return (
    <EmptyState
      scene="search"
      title={TITLE}
      hint="Try fewer words, or add the wine yourself and we’ll estimate its taste."
      actions={[
        {
          label: 'Add it myself',
          onPress: () => navigation.navigate('PrivateWineForm', { name: text }),
        },
      ]}
    />
  );
}
