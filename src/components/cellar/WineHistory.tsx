import { sortTastings } from '@corklight/core/cellar/journalEntries';
import { listDrinkEvents } from '@corklight/core/cellar/wineHistory';
import { listWineRecords } from '@corklight/core/cellar/wineLookup';
import { formatCount } from '@corklight/core/text';
import type { WineSummary } from '@corklight/core/wine';
import { useState, type ReactNode } from 'react';
import { useCellarContents } from '../../hooks/useCellar';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Column } from '../common/Layout';
import { Section } from '../common/Section';
import { TastingSummary } from '../journal/TastingSummary';
import { FactRow } from './BottleFacts';

const COLLAPSED_ITEM_COUNT = 3;

interface HistorySectionProps<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item): ReactNode;
}

function HistorySection<Item>({ title, items, renderItem }: HistorySectionProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={
        visibleItems.length < items.length && (
          <Button
            label="See all"
            accessibleLabel={`${title}: see all`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      <Card>{visibleItems.map(renderItem)}</Card>
    </Section>
  );
}

/** The member's tastings of a wine, and the days on which they drank its bottles. */
export function WineHistory({ wine }: { wine: WineSummary }) {
  const { tables } = useCellarContents();
  return (
    <>
      <HistorySection
        title="Your tastings"
        items={sortTastings(listWineRecords(tables, wine.id).tastings)}
        renderItem={tasting => <TastingSummary key={tasting.id} tasting={tasting} />}
      />
      <HistorySection
        title="Opened before"
        items={listDrinkEvents(tables.cellarBottles, wine.id)}
        renderItem={({ id, date, vintage, bottleCount, notes }) => (
          <Column key={id} gap="xs">
            <FactRow
              label={date ? formatCalendarDate(date) : 'Date unknown'}
              value={joinDetails(
                formatCount(bottleCount, 'bottle'),
                Number(vintage) ? `${vintage} vintage` : vintage,
              )}
            />
            {notes.length > 0 && <AppText selectable>{notes.join('\n')}</AppText>}
          </Column>
        )}
      />
    </>
  );
}
