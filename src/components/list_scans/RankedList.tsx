import { NO_LIST_FILTERS, passesListFilters } from '@corklight/core/list_scans/filterEntries';
import { getEntryStyle, type ListScan } from '@corklight/core/list_scans/listScan';
import { rankEntries, type RankedEntry } from '@corklight/core/list_scans/rankEntries';
import { formatCount } from '@corklight/core/text';
import { WINE_TYPES } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { usePalate } from '../../hooks/usePalate';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { QueryList } from '../common/QueryList';
import { toLoadedQuery } from '../common/QueryView';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';
import { ListFilterBar } from './ListFilterBar';
import { MealCard } from './MealCard';

export function RankedList({ listScan }: { listScan: ListScan }) {
  const navigation = useNavigation();
  const palate = usePalate();
  const [filters, setFilters] = useState(NO_LIST_FILTERS);
  const [openEntry, setOpenEntry] = useState<RankedEntry | null>(null);
  const rankedEntries = useMemo(
    () => rankEntries(listScan, palate).map(entry => ({ ...entry, id: String(entry.entryIndex) })),
    [listScan, palate],
  );
  const visibleEntries = rankedEntries.filter(entry => passesListFilters(entry, filters));
  const matchedCount = visibleEntries.filter(entry => entry.wine).length;
  const types = WINE_TYPES.filter(type =>
    rankedEntries.some(entry => getEntryStyle(entry)?.type === type),
  );

  const header = (
    <Column gap="sm">
      {!palate && (
        <MenuGroup>
          <MenuRow
            icon="sparkles-outline"
            label="Take the quiz"
            detail="We’ll then rank this list for your taste"
            onPress={() => navigation.navigate('Quiz')}
          />
        </MenuGroup>
      )}
      <MealCard listScan={listScan} />
      <ListFilterBar filters={filters} onChange={setFilters} types={types} />
      <AppText variant="small">
        {formatCount(visibleEntries.length, 'wine')} · {matchedCount} in our catalog
      </AppText>
    </Column>
  );
  return (
    <>
      <QueryList
        query={toLoadedQuery(visibleEntries)}
        header={header}
        renderItem={(entry, index) => (
          <EntryCard
            entry={entry}
            rank={index + 1}
            palate={palate}
            onPress={() => setOpenEntry(entry)}
          />
        )}
        emptyState={
          <EmptyState
            scene="search"
            title="No wines pass these filters"
            hint="Raise the budget, or try another color."
            actions={[{ label: 'Clear filters', onPress: () => setFilters(NO_LIST_FILTERS) }]}
          />
        }
      />
      {openEntry && (
        <EntrySheet listScanId={listScan.id} entry={openEntry} onClose={() => setOpenEntry(null)} />
      )}
    </>
  );
}
