import { filterByText, getWineSearchText } from '@corklight/core/cellar/textFilter';
import { listOwnWines } from '@corklight/core/cellar/wineLookup';
import type { PreviewRow } from '@corklight/core/transfer/imports';
import { isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import { useMemo, useState } from 'react';
import { useCatalogSearch } from '../../hooks/useCatalog';
import { useCellarContents } from '../../hooks/useCellar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { SEARCH_LABEL } from '../search/searchText';
import { WineRow } from '../wine/WineRow';

const MAX_PRIVATE_WINE_COUNT = 3;

interface RowWineSheetProps {
  row: PreviewRow;
  /** Null keeps the wine as the file states it. */
  onSelect(wineId: string | null): void;
  onClose(): void;
}

export function RowWineSheet({ row, onSelect, onClose }: RowWineSheetProps) {
  const [text, setText] = useState(row.title);
  const searchText = useDebouncedValue(text.trim());
  const results = useCatalogSearch(searchText, {});
  const contents = useCellarContents();
  const privateWines = useMemo(() => {
    const wines = listOwnWines(contents).filter(wine => isPrivateWineId(wine.id));
    return filterByText(wines, searchText, getWineSearchText).slice(0, MAX_PRIVATE_WINE_COUNT);
  }, [contents, searchText]);
  const renderWine = (wine: WineSummary) => (
    <WineRow key={wine.id} wine={wine} onPress={() => onSelect(wine.id)} />
  );
  return (
    <Sheet title={`Which wine is “${row.title}”?`} onClose={onClose}>
      <SearchField label={SEARCH_LABEL} value={text} onChangeText={setText} />
      <MenuGroup>
        <MenuRow
          icon="create-outline"
          label="Keep it as written"
          detail="A wine of your own, which only you see"
          onPress={() => onSelect(null)}
        />
      </MenuGroup>
      <Column>
        {privateWines.map(renderWine)}
        <QueryView query={results}>
          {wines =>
            wines.length > 0 ? (
              wines.map(renderWine)
            ) : (
              <AppText variant="small">
                The catalog has no such wine. Try fewer words, or just the winery.
              </AppText>
            )
          }
        </QueryView>
      </Column>
    </Sheet>
  );
}
