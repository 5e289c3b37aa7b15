import { searchStyles } from '@corklight/core/knowledge/searchStyles';
import { listStylesByProminence } from '@corklight/core/knowledge/styles';
import { formatCount } from '@corklight/core/text';
import { WINE_TYPE_LABELS, WINE_TYPES, type WineType } from '@corklight/core/wine';
import { useMemo, useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Carousel } from '../components/common/Carousel';
import { EmptyState } from '../components/common/EmptyState';
import { Pill } from '../components/common/Pill';
import { QueryList } from '../components/common/QueryList';
import { toLoadedQuery } from '../components/common/QueryView';
import { Screen, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { StyleRow } from '../components/styles/StyleRow';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export function StylesScreen() {
  const [text, setText] = useState('');
  const [selectedType, setSelectedType] = useState<WineType | null>(null);
  const searchText = useDebouncedValue(text.trim());
  const wineStyles = useMemo(() => {
    const matches = searchText === '' ? listStylesByProminence() : searchStyles(searchText);
    return matches.filter(({ type }) => selectedType === null || type === selectedType);
  }, [searchText, selectedType]);
  const showAllStyles = () => {
    setText('');
    setSelectedType(null);
  };

  return (
    <Screen title="Wine styles" isScrollable={false}>
      <Toolbar>
        <SearchField label="Style, grape, place or dish" value={text} onChangeText={setText} />
        <Carousel>
          {WINE_TYPES.map(type => (
            <Pill
              key={type}
              label={WINE_TYPE_LABELS[type]}
              role="checkbox"
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type === selectedType ? null : type)}
            />
          ))}
        </Carousel>
      </Toolbar>
      <QueryList
        // A new search starts at the top of the list.
        key={JSON.stringify([searchText, selectedType])}
        query={toLoadedQuery(wineStyles)}
        header={
          wineStyles.length > 0 ? (
            <AppText variant="small">{formatCount(wineStyles.length, 'style')}</AppText>
          ) : null
        }
        hasDividers
        renderItem={wineStyle => <StyleRow wineStyle={wineStyle} />}
        emptyState={
          <EmptyState
            scene="search"
            title="No styles found"
            hint="Try a grape or a place from the label, such as Merlot or Rioja."
            actions={[{ label: 'Show all styles', onPress: showAllStyles }]}
          />
        }
      />
    </Screen>
  );
}
