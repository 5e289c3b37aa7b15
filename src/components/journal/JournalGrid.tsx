import {
  filterJournalEntries,
  sortJournalEntries,
  type JournalEntry,
  type JournalSortOrder,
} from '@corklight/core/cellar/journalEntries';
import { formatCount } from '@corklight/core/text';
import type { WineType } from '@corklight/core/wine';
import { useMemo, useState } from 'react';
import { useRecordLayoutStore } from '../../stores/cellar/recordLayouts';
import { FilterChipRow } from '../cellar/FilterChips';
import { SortBar, TypeChips } from '../cellar/RecordControls';
import { RecordGrid, useColumnCount } from '../cellar/RecordGrid';
import { RefusalList } from '../cellar/RefusalList';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { Toolbar } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { TastingDrafts } from './TastingDrafts';
import { TastingTile } from './TastingTile';

const SORT_OPTIONS: { value: JournalSortOrder; label: string }[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'mostStars', label: 'Most stars first' },
  { value: 'fewestStars', label: 'Fewest stars first' },
];

export function JournalGrid({ userId, entries }: { userId: string; entries: JournalEntry[] }) {
  const [text, setText] = useState('');
  const [type, setType] = useState<WineType | null>(null);
  const [sortOrder, setSortOrder] = useState<JournalSortOrder>('newest');
  const layout = useRecordLayoutStore(state => state.journal);
  const gridColumnCount = useColumnCount();
  const sections = useMemo(
    () => [{ items: sortJournalEntries(filterJournalEntries(entries, text, type), sortOrder) }],
    [entries, text, type, sortOrder],
  );
  function clearFilters(): void {
    setText('');
    setType(null);
  }

  return (
    <Column isFlexible gap="xs">
      <Toolbar>
        <SearchField label="Search your journal" value={text} onChangeText={setText} />
      </Toolbar>
      <RecordGrid
        sections={sections}
        columnCount={layout === 'grid' ? gridColumnCount : 1}
        scrollKey={JSON.stringify([text, type, sortOrder])}
        renderItem={({ tasting, wine }) => (
          <TastingTile layout={layout} tasting={tasting} wine={wine} />
        )}
        header={
          <>
            <FilterChipRow>
              <TypeChips records={entries} value={type} onChange={setType} />
            </FilterChipRow>
            <RefusalList screen="journal" />
            <TastingDrafts userId={userId} />
            <SortBar
              screen="journal"
              countText={formatCount(sections[0].items.length, 'tasting')}
              options={SORT_OPTIONS}
              order={sortOrder}
              onChangeOrder={setSortOrder}
            />
          </>
        }
        emptyState={
          <EmptyState
            scene="search"
            title="No tastings found"
            hint="Try a wine, a flavor, or a word from your notes."
            actions={[{ label: 'Show all tastings', variant: 'secondary', onPress: clearFilters }]}
          />
        }
      />
    </Column>
  );
}
