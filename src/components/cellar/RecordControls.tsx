import { getKnownWineType } from '@corklight/core/cellar/wineLookup';
import {
  WINE_TYPE_LABELS,
  WINE_TYPES,
  type WineSummary,
  type WineType,
} from '@corklight/core/wine';
import { useMemo, useState } from 'react';
import { useRecordLayoutStore } from '../../stores/cellar/recordLayouts';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';
import { ViewSwitch } from '../common/ViewSwitch';
import { FilterChip } from './FilterChips';

interface TypeChipsProps {
  records: { wine: WineSummary }[];
  value: WineType | null;
  onChange(type: WineType | null): void;
}

/** A chip for each type among `records`. Tapping the selected one clears it. */
export function TypeChips({ records, value, onChange }: TypeChipsProps) {
  const presentTypes = useMemo(
    () => new Set(records.map(({ wine }) => getKnownWineType(wine))),
    [records],
  );
  return WINE_TYPES.filter(type => presentTypes.has(type) || type === value).map(type => (
    <FilterChip
      key={type}
      label={WINE_TYPE_LABELS[type]}
      role="checkbox"
      isSelected={type === value}
      onPress={() => onChange(type === value ? null : type)}
    />
  ));
}

interface SortBarProps<Order> {
  screen: 'cellar' | 'journal';
  countText: string;
  options: readonly { value: Order; label: string }[];
  order: Order;
  onChangeOrder(order: NoInfer<Order>): void;
}

/** The number of records shown, their order, and the switch between rows and tiles. */
export function SortBar<Order>({
  screen,
  countText,
  options,
  order,
  onChangeOrder,
}: SortBarProps<Order>) {
  const [isSortOpen, setIsSortOpen] = useState(false);
  const layout = useRecordLayoutStore(state => state[screen]);
  return (
    <Row gap="xs">
      <Column isFlexible>
        <AppText variant="strong">{countText}</AppText>
        <AppText variant="caption">{options.find(({ value }) => value === order)?.label}</AppText>
      </Column>
      <IconButton
        label="Sort"
        icon="swap-vertical"
        variant="round"
        onPress={() => setIsSortOpen(true)}
      />
      <ViewSwitch
        value={layout}
        onChange={value => useRecordLayoutStore.setState({ [screen]: value })}
      />
      {isSortOpen && (
        <OptionSheet
          title="Sort by"
          options={options}
          value={order}
          onSelect={onChangeOrder}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Row>
  );
}
