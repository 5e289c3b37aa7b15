import { formatCount } from '@corklight/core/text';
import { useState } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { MenuRow } from '../components/common/MenuRow';
import { QueryList } from '../components/common/QueryList';
import { Screen, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { useWinerySearch } from '../hooks/useCatalog';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import type { ScreenProps } from '../navigation/routes';
import { joinDetails } from '../utils/joinDetails';

export function WineriesScreen({ navigation }: ScreenProps<'Wineries'>) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const results = useWinerySearch(searchText);
  return (
    <Screen title="Wineries" isScrollable={false}>
      <Toolbar>
        <SearchField label="Search wineries" value={text} onChangeText={setText} />
      </Toolbar>
      <QueryList
        key={searchText}
        query={results}
        renderItem={winery => (
          <MenuRow
            icon="storefront-outline"
            label={winery.name}
            detail={joinDetails(
              winery.region,
              winery.country,
              formatCount(winery.wineCount, 'wine'),
            )}
            onPress={() => navigation.navigate('Winery', { wineryId: winery.id })}
          />
        )}
        emptyState={
          <EmptyState scene="search" title="No wineries found" hint="Try a shorter name." />
        }
      />
    </Screen>
  );
}
