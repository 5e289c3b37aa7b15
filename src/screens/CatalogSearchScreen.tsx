import type { SearchFilters } from '@corklight/core/catalog';
import { formatCount } from '@corklight/core/text';
import { useState } from 'react';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { Column } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { Screen, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { FilterBar } from '../components/search/FilterBar';
import { RecentSearches } from '../components/search/RecentSearches';
import { SEARCH_LABEL } from '../components/search/searchText';
import { StyleSearchResults } from '../components/styles/StyleSearchResults';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { useCatalogSearch } from '../hooks/useCatalog';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import type { ScreenProps } from '../navigation/routes';
import { addRecentSearch } from '../stores/recentSearches';

export function CatalogSearchScreen({ navigation }: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const searchText = useDebouncedValue(text.trim());
  const results = useCatalogSearch(searchText, filters);
  const recordSearch = () => addRecentSearch(text);

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      scene="search"
      title="No wines found"
      hint="Nothing passes these filters."
      actions={[{ label: 'Clear filters', onPress: () => setFilters({}) }]}
    />
  ) : (
    <EmptyState
      scene="search"
      title="No wines found"
      hint="Try fewer words, or add the wine yourself and we’ll estimate its taste."
      actions={[
        {
          label: 'Add it myself',
          onPress: () => navigation.navigate('PrivateWineForm', { name: searchText }),
        },
      ]}
    />
  );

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
          <Column gap="sm">
            {searchText === '' && <RecentSearches onSelect={setText} />}
            <StyleSearchResults text={searchText} />
            {results.totalCount ? (
              <AppText variant="small">{formatCount(results.totalCount, 'wine')}</AppText>
            ) : null}
          </Column>
        }
        renderItem={wine => <WineLinkRow wine={wine} onOpen={recordSearch} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
