import { useState } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { WineryRow } from '../components/wineries/WineryRow';
import { useWinerySearch } from '../hooks/useCatalog';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export function WineriesScreen() {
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
        hasDividers
        renderItem={winery => <WineryRow winery={winery} />}
        emptyState={
          <EmptyState
            scene="search"
            title="No wineries found"
            hint="Try a shorter name."
            actions={[{ label: 'Show all wineries', onPress: () => setText('') }]}
          />
        }
      />
    </Screen>
  );
}
