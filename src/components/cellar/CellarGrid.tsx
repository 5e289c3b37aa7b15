import {
  calculateTotals,
  EMPTY_CELLAR_FILTER,
  filterCellarItems,
  sortCellarItems,
  type CellarFilter,
  type CellarItem,
  type CellarSortOrder,
} from '@corklight/core/cellar/cellarItems';
import { formatCount } from '@corklight/core/text';
import { useDeferredValue, useMemo } from 'react';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { formatPrice } from './bottleText';
import { BottleTile } from './BottleTile';
import { RecordGrid } from './RecordGrid';
import { RefusalList } from './RefusalList';

interface CellarGridProps {
  items: CellarItem[];
  filter: CellarFilter;
  sortOrder: CellarSortOrder;
  onChangeFilter(change: Partial<CellarFilter>): void;
  onAddBottle(): void;
}

function describeEmptyResult({
  filter,
  onChangeFilter,
  onAddBottle,
}: CellarGridProps): EmptyStateProps {
  const actions = [
    { label: 'Show all bottles', onPress: () => onChangeFilter(EMPTY_CELLAR_FILTER) },
  ];
  if (filter.text.trim() !== '') {
    return {
      icon: 'search',
      title: 'No bottles found',
      hint: 'Try a wine, a year or where you keep it.',
      actions,
    };
  }
  if (filter.status === 'ready') {
    const hint =
      'Give a bottle its “Drink from” or “Drink by” year, and it shows here when it’s time.';
    return { icon: 'time', title: 'Nothing is marked ready', hint, actions };
  }
  return {
    icon: 'albums',
    title: 'This collection is empty',
    hint: 'Add a bottle, or move one here from another collection.',
    actions: [{ label: 'Find a wine', onPress: onAddBottle }],
  };
}

function CellarTotals({ items }: { items: CellarItem[] }) {
  const { bottleCount, wineCount, totalPrice } = useMemo(() => calculateTotals(items), [items]);
  return (
    <Column isFlexible>
      <AppText variant="strong">{formatCount(bottleCount, 'bottle')}</AppText>
      <AppText variant="caption">
        {joinDetails(
          formatCount(wineCount, 'wine'),
          totalPrice > 0 && `${formatPrice(totalPrice)} paid`,
        )}
      </AppText>
    </Column>
  );
}

export function CellarGrid(props: CellarGridProps) {
  const { filter, sortOrder, onChangeFilter } = props;
  // An edit paints on its own screen before the grid behind that screen is sorted again.
  const items = useDeferredValue(props.items);
  const visibleItems = useMemo(
    () => sortCellarItems(filterCellarItems(items, filter), sortOrder),
    [items, filter, sortOrder],
  );
  return (
    <RecordGrid
      items={visibleItems}
      scrollKey={JSON.stringify([filter, sortOrder])}
      renderTile={({ bottle, wine }) => <BottleTile bottle={bottle} wine={wine} />}
      header={
        <>
          <RefusalList screen="cellar" />
          <Row>
            <CellarTotals items={visibleItems} />
            <Pill
              label="Ready to drink"
              role="checkbox"
              icon={filter.status === 'ready' ? 'checkmark' : 'time-outline'}
              isSelected={filter.status === 'ready'}
              onPress={() => onChangeFilter({ status: filter.status ? null : 'ready' })}
            />
          </Row>
        </>
      }
      emptyState={<EmptyState {...describeEmptyResult(props)} />}
    />
  );
}
