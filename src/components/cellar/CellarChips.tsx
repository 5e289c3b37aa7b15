import type { CellarFilter, CellarItem } from '@corklight/core/cellar/cellarItems';
import { DRINK_STATUS_LABELS, DRINK_STATUSES } from '@corklight/core/cellar/drinkWindow';
import { useState } from 'react';
import { useCollections } from '../../hooks/useCellar';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { CollectionSheet } from './CollectionSheet';
import { FilterChip, FilterChipRow } from './FilterChips';
import { TypeChips } from './RecordControls';

const STATUS_OPTIONS: { value: CellarFilter['status']; label: string }[] = [
  { value: null, label: 'Any time' },
  { value: 'due', label: 'Due now' },
  ...DRINK_STATUSES.map(value => ({ value, label: DRINK_STATUS_LABELS[value] })),
];

export interface CellarChipsProps {
  userId: string;
  items: CellarItem[];
  filter: CellarFilter;
  onChangeFilter(change: Partial<CellarFilter>): void;
}

function CollectionChips({ userId, filter, onChangeFilter }: CellarChipsProps) {
  const collections = useCollections(userId);
  const [isCreatingCollection, setIsCreatingCollection] = useState(false);
  return (
    <>
      <FilterChipRow>
        <Row role="radiogroup" aria-label="Collection">
          {[{ id: null, name: 'All' }, ...collections].map(({ id, name }) => (
            <FilterChip
              key={id}
              label={name}
              role="radio"
              isSelected={id === filter.collectionId}
              onPress={() => onChangeFilter({ collectionId: id })}
            />
          ))}
        </Row>
        <Pill label="Add a collection" icon="add" onPress={() => setIsCreatingCollection(true)} />
      </FilterChipRow>
      {isCreatingCollection && (
        <CollectionSheet
          userId={userId}
          onSaved={collectionId => onChangeFilter({ collectionId })}
          onClose={() => setIsCreatingCollection(false)}
        />
      )}
    </>
  );
}

function StatusChip({ items, filter: { status }, onChangeFilter }: CellarChipsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = STATUS_OPTIONS.find(({ value }) => status !== null && value === status);
  const hasUnknownStatus = items.some(({ window }) => window.status === 'unknown');
  return (
    <>
      <FilterChip
        label={selectedOption?.label ?? 'When to drink'}
        trailingIcon="chevron-down"
        isSelected={status !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="When to drink"
          options={STATUS_OPTIONS.filter(({ value }) => value !== 'unknown' || hasUnknownStatus)}
          value={status}
          onSelect={value => onChangeFilter({ status: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CellarChips(props: CellarChipsProps) {
  const { items, filter, onChangeFilter } = props;
  return (
    <Column>
      <CollectionChips {...props} />
      <FilterChipRow>
        {filter.country !== null && (
          <FilterChip
            label={filter.country}
            role="checkbox"
            trailingIcon="close"
            isSelected
            onPress={() => onChangeFilter({ country: null })}
          />
        )}
        <StatusChip {...props} />
        <TypeChips
          records={items}
          value={filter.type}
          onChange={type => onChangeFilter({ type })}
        />
      </FilterChipRow>
    </Column>
  );
}
