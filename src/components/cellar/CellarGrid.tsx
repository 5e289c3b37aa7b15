import {
  countBottles,
  EMPTY_CELLAR_FILTER,
  filterCellarItems,
  sortCellarItems,
  type CellarItem,
  type CellarSortOrder,
} from '@corklight/core/cellar/cellarItems';
import { DRINK_STATUSES } from '@corklight/core/cellar/drinkWindow';
import { createRatingLookup } from '@corklight/core/cellar/wineHistory';
import { formatCount } from '@corklight/core/text';
import groupBy from 'lodash/groupBy';
import { useCallback, useMemo, useState } from 'react';
import { useReplica } from '../../hooks/useCellar';
import { useRecordLayoutStore } from '../../stores/cellar/recordLayouts';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { BottleTile } from './BottleTile';
import { CellarChips, type CellarChipsProps } from './CellarChips';
import { DrinkStatusHeading } from './DrinkStatus';
import { SortBar } from './RecordControls';
import { RecordGrid, type RecordSection } from './RecordGrid';
import { RefusalList } from './RefusalList';

const SORT_OPTIONS: { value: CellarSortOrder; label: string }[] = [
  { value: 'window', label: 'What to open first' },
  { value: 'recent', label: 'Recently added' },
  { value: 'name', label: 'Name, A to Z' },
  { value: 'vintage', label: 'Vintage, oldest first' },
  { value: 'drinkBy', label: 'Drink by, soonest first' },
  { value: 'price', label: 'Price, highest first' },
  { value: 'quantity', label: 'Most bottles' },
];

interface CellarGridProps extends CellarChipsProps {
  onAddBottle(): void;
}

function describeEmptyResult({
  filter,
  onChangeFilter,
  onAddBottle,
}: CellarGridProps): EmptyStateProps {
  const { text, type, status, country } = filter;
  if (text.trim() === '' && type === null && status === null && country === null) {
    return {
      scene: 'cellar',
      title: 'This collection is empty',
      hint: 'Add a bottle, or move one here from another collection.',
      actions: [{ label: 'Find a wine', onPress: onAddBottle }],
    };
  }
  return {
    scene: 'search',
    title: 'No bottles found',
    hint: 'Try fewer filters, or search for a wine, a year or where you keep it.',
    actions: [{ label: 'Show all bottles', onPress: () => onChangeFilter(EMPTY_CELLAR_FILTER) }],
  };
}

function groupByStatus(sortedItems: CellarItem[]): RecordSection<CellarItem>[] {
  const itemsByStatus = groupBy(sortedItems, ({ window }) => window.status);
  return DRINK_STATUSES.map(status => {
    const items = itemsByStatus[status] ?? [];
    return {
      heading: <DrinkStatusHeading status={status} bottleCount={countBottles(items)} />,
      items,
    };
  });
}

export function CellarGrid(props: CellarGridProps) {
  const { items, filter } = props;
  const [sortOrder, setSortOrder] = useState<CellarSortOrder>('window');
  const layout = useRecordLayoutStore(state => state.cellar);
  const tastings = useReplica(state => state.contents.tables.tastings);
  const findRating = useMemo(() => createRatingLookup(tastings), [tastings]);
  const renderItem = useCallback(
    (item: CellarItem) => (
      <BottleTile layout={layout} item={item} rating={findRating(item.bottle)} />
    ),
    [layout, findRating],
  );
  const { sections, bottleCount } = useMemo(() => {
    const sortedItems = sortCellarItems(filterCellarItems(items, filter), sortOrder);
    return {
      sections: sortOrder === 'window' ? groupByStatus(sortedItems) : [{ items: sortedItems }],
      bottleCount: countBottles(sortedItems),
    };
  }, [items, filter, sortOrder]);

  return (
    <RecordGrid
      sections={sections}
      columnCount={layout === 'grid' ? 2 : 1}
      scrollKey={JSON.stringify([filter, sortOrder])}
      renderItem={renderItem}
      header={
        <>
          <CellarChips {...props} />
          <RefusalList screen="cellar" />
          {bottleCount > 0 && (
            <SortBar
              screen="cellar"
              countText={formatCount(bottleCount, 'bottle')}
              options={SORT_OPTIONS}
              order={sortOrder}
              onChangeOrder={setSortOrder}
            />
          )}
        </>
      }
      emptyState={<EmptyState {...describeEmptyResult(props)} />}
    />
  );
}
