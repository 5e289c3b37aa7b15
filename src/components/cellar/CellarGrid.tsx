import {
  countBottles,
  EMPTY_CELLAR_FILTER,
  filterCellarItems,
  sortCellarItems,
  type CellarFilter,
  type CellarItem,
  type CellarSortOrder,
} from '@corklight/core/cellar/cellarItems';
import { DRINK_STATUS_LABELS, DRINK_STATUSES } from '@corklight/core/cellar/drinkWindow';
import { createRatingLookup } from '@corklight/core/cellar/wineHistory';
import { formatCount } from '@corklight/core/text';
import { useDeferredValue, useMemo, useState } from 'react';
import { useReplica } from '../../hooks/useCellar';
import { useRecordLayoutStore } from '../../stores/cellar/recordLayouts';
import { joinDetails } from '../../utils/joinDetails';
import { Carousel } from '../common/Carousel';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { BottleTile } from './BottleTile';
import { DrinkStatusHeading } from './DrinkStatus';
import { SortBar, TypeChips } from './RecordControls';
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

const STATUS_OPTIONS: { value: CellarFilter['status']; label: string }[] = [
  { value: null, label: 'Any time' },
  { value: 'due', label: 'Due now' },
  ...DRINK_STATUSES.map(value => ({ value, label: DRINK_STATUS_LABELS[value] })),
];

interface CellarGridProps {
  items: CellarItem[];
  filter: CellarFilter;
  /** Of the selected collection, whose chip can be scrolled out of view. */
  collectionName?: string;
  onChangeFilter(change: Partial<CellarFilter>): void;
  onAddBottle(): void;
}

function describeEmptyResult({
  filter,
  onChangeFilter,
  onAddBottle,
}: CellarGridProps): EmptyStateProps {
  if (filter.text.trim() === '' && filter.type === null && filter.status === null) {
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
  return DRINK_STATUSES.map(status => {
    const items = sortedItems.filter(({ window }) => window.status === status);
    return {
      heading: <DrinkStatusHeading status={status} bottleCount={countBottles(items)} />,
      items,
    };
  });
}

function StatusChip({ filter: { status }, onChangeFilter }: CellarGridProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = STATUS_OPTIONS.find(({ value }) => status !== null && value === status);
  return (
    <>
      <Pill
        label={selectedOption?.label ?? 'When to drink'}
        trailingIcon="chevron-down"
        isSelected={status !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="When to drink"
          options={STATUS_OPTIONS}
          value={status}
          onSelect={value => onChangeFilter({ status: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CellarGrid(props: CellarGridProps) {
  const { filter, onChangeFilter } = props;
  const [sortOrder, setSortOrder] = useState<CellarSortOrder>('window');
  const layout = useRecordLayoutStore(state => state.cellar);
  const tastings = useReplica(state => state.contents.tables.tastings);
  const findRating = useMemo(() => createRatingLookup(tastings), [tastings]);
  // An edit paints on its own screen before the grid behind that screen is sorted again.
  const items = useDeferredValue(props.items);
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
      renderItem={item => (
        <BottleTile layout={layout} item={item} rating={findRating(item.bottle)} />
      )}
      header={
        <>
          <Carousel>
            <StatusChip {...props} />
            <TypeChips
              records={items}
              value={filter.type}
              onChange={type => onChangeFilter({ type })}
            />
          </Carousel>
          <RefusalList screen="cellar" />
          <SortBar
            screen="cellar"
            countText={joinDetails(formatCount(bottleCount, 'bottle'), props.collectionName)}
            options={SORT_OPTIONS}
            order={sortOrder}
            onChangeOrder={setSortOrder}
          />
        </>
      }
      emptyState={<EmptyState {...describeEmptyResult(props)} />}
    />
  );
}
