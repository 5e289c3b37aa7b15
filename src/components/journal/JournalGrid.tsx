import { filterJournalEntries, type JournalEntry } from '@corklight/core/cellar/journalEntries';
import { formatCount } from '@corklight/core/text';
import { useMemo, useState } from 'react';
import { RecordGrid } from '../cellar/RecordGrid';
import { RefusalList } from '../cellar/RefusalList';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { Toolbar } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { TastingTile } from './TastingTile';

export function JournalGrid({ entries }: { entries: JournalEntry[] }) {
  const [text, setText] = useState('');
  const visibleEntries = useMemo(() => filterJournalEntries(entries, text), [entries, text]);
  return (
    <Column isFlexible gap="md">
      <Toolbar>
        <SearchField label="Search your journal" value={text} onChangeText={setText} />
      </Toolbar>
      <RecordGrid
        items={visibleEntries}
        scrollKey={text}
        renderTile={({ tasting, wine }) => <TastingTile tasting={tasting} wine={wine} />}
        header={
          <>
            <RefusalList screen="journal" />
            <Row isSpread>
              <AppText variant="strong">{formatCount(visibleEntries.length, 'tasting')}</AppText>
              <AppText variant="caption">Newest first</AppText>
            </Row>
          </>
        }
        emptyState={
          <EmptyState
            scene="search"
            title="No tastings found"
            hint="Try a wine, or a word from your notes."
          />
        }
      />
    </Column>
  );
}
