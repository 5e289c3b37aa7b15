import type { WineSummary } from '@corklight/core/wine';
import { useState, type ReactElement } from 'react';
import { useCatalogSearch } from '../../hooks/useCatalog';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { Toolbar } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { WineRow } from '../wine/WineRow';
import { SEARCH_LABEL } from './searchText';

interface WineChooserProps {
  onSelect(wine: WineSummary): void;
  initialText?: string;
  autoFocus?: boolean;
  /** Pass false where the member compares the results with a real label. */
  hasPictures?: boolean;
  /** Shown above the field until a search needs the space for its results. */
  introduction?: ReactElement;
  /** Extra choices above the catalog results, also shown offline. */
  renderHeader?: (searchText: string) => ReactElement | null;
}

/** A catalog search that returns a wine. It fills a Screen that is not scrollable. */
export function WineChooser({
  onSelect,
  initialText = '',
  autoFocus = true,
  hasPictures,
  introduction,
  renderHeader,
}: WineChooserProps) {
  const [text, setText] = useState(initialText);
  const searchText = useDebouncedValue(text.trim());
  const results = useCatalogSearch(searchText, {});
  return (
    <>
      <Toolbar>
        {text === '' && introduction}
        <SearchField
          label={SEARCH_LABEL}
          autoFocus={autoFocus}
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <QueryList
        key={searchText}
        query={results}
        header={renderHeader?.(searchText)}
        hasDividers
        renderItem={wine => (
          <WineRow wine={wine} hasPicture={hasPictures} onPress={() => onSelect(wine)} />
        )}
        emptyState={
          <EmptyState
            scene="search"
            title="No wines found"
            hint="Try fewer words, or just the winery."
          />
        }
      />
    </>
  );
}
