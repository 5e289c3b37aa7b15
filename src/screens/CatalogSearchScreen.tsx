import type { SearchFilters } from '@corklight/core/catalog';
import { formatCount } from '@corklight/core/text';
import { TIER_LABELS } from '@corklight/core/tiers';
import { useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Column } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { Screen, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { GuideSearchResult } from '../components/guide/GuideSearchResult';
import { FilterBar } from '../components/search/FilterBar';
import { NoResults } from '../components/search/NoResults';
import { QuerySummary } from '../components/search/QuerySummary';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchExamples } from '../components/search/SearchExamples';
import { SEARCH_LABEL } from '../components/search/searchText';
import { StyleSearchResults } from '../components/styles/StyleSearchResults';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { useCatalogSearch } from '../hooks/useCatalog';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useBudget } from '../hooks/usePalate';
import { addRecentSearch } from '../stores/recentSearches';
import { joinDetails } from '../utils/joinDetails';

export function CatalogSearchScreen() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const searchText = useDebouncedValue(text.trim());
  const results = useCatalogSearch(searchText, { ...filters, budgetUsd: useBudget() ?? undefined });
  const reading = results.firstPage?.reading;
  const tier = filters.tierRating?.tier;
  const hasFilters = Object.values(filters).some(Boolean);
  const recordSearch = () => addRecentSearch(text);

  return (
    <Screen title="Search" isScrollable={false}>
      <Toolbar>
        <SearchField
          label={SEARCH_LABEL}
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmit={recordSearch}
        />
        <FilterBar filters={filters} onChange={setFilters} />
      </Toolbar>
      <QueryList
        // A new search starts at the top of the list.
        key={JSON.stringify([searchText, filters])}
        query={results}
        header={
          <Column gap="md">
            {searchText === '' && <RecentSearches onSelect={setText} />}
            {searchText === '' && !hasFilters && <SearchExamples onSelect={setText} />}
            <GuideSearchResult text={searchText} hasNoWineResults={results.totalCount === 0} />
            {reading && <QuerySummary text={searchText} reading={reading} />}
            <StyleSearchResults
              text={
                reading?.ignoredWords.length ? searchText : (reading?.correctedText ?? searchText)
              }
              styleIds={reading?.styleIds}
            />
            {results.totalCount ? (
              <AppText variant="label">
                {joinDetails(
                  formatCount(results.totalCount, 'wine'),
                  tier && `${TIER_LABELS[tier]}s’ ratings, highest first`,
                  reading?.isBudgetFirst && 'within your budget first',
                )}
              </AppText>
            ) : null}
          </Column>
        }
        hasDividers
        renderItem={wine => (
          <WineLinkRow
            wine={wine}
            rating={tier && wine.ratingByTier[tier]}
            priceRange={reading?.priceRange}
            onOpen={recordSearch}
          />
        )}
        emptyState={
          <NoResults
            text={searchText}
            reading={reading}
            onClearFilters={hasFilters ? () => setFilters({}) : null}
          />
        }
      />
    </Screen>
  );
}
