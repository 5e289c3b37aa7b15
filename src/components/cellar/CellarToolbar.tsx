import type {
  CellarFilter,
  CellarSortOrder,
  CollectionSummary,
} from '@corklight/core/cellar/cellarItems';
import { useState } from 'react';
import { Carousel } from '../common/Carousel';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { Toolbar } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { CollectionSheet } from './CollectionSheet';

const SORT_OPTIONS: { value: CellarSortOrder; label: string }[] = [
  { value: 'recent', label: 'Recently added' },
  { value: 'name', label: 'Name, A to Z' },
  { value: 'vintage', label: 'Vintage, oldest first' },
  { value: 'drinkBy', label: 'Drink by, soonest first' },
  { value: 'price', label: 'Price, highest first' },
  { value: 'quantity', label: 'Most bottles' },
];

interface CellarToolbarProps {
  userId: string;
  collections: CollectionSummary[];
  filter: CellarFilter;
  sortOrder: CellarSortOrder;
  onChangeFilter(change: Partial<CellarFilter>): void;
  onChangeSortOrder(sortOrder: CellarSortOrder): void;
}

export function CellarToolbar({
  userId,
  collections,
  filter,
  sortOrder,
  onChangeFilter,
  onChangeSortOrder,
}: CellarToolbarProps) {
  const [isCreatingCollection, setIsCreatingCollection] = useState(false);
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <Toolbar>
      <Row gap="xs">
        <Column isFlexible>
          <SearchField
            label="Search your cellar"
            value={filter.text}
            onChangeText={text => onChangeFilter({ text })}
          />
        </Column>
        <IconButton
          label="Sort"
          icon="swap-vertical"
          color={sortOrder === 'recent' ? 'heading' : 'accentText'}
          onPress={() => setIsSortOpen(true)}
        />
      </Row>
      <Carousel>
        <Row role="radiogroup" aria-label="Collection">
          {[{ id: null, name: 'All' }, ...collections].map(({ id, name }) => (
            <Pill
              key={id}
              label={name}
              role="radio"
              isSelected={id === filter.collectionId}
              onPress={() => onChangeFilter({ collectionId: id })}
            />
          ))}
        </Row>
        <Pill label="Add a collection" icon="add" onPress={() => setIsCreatingCollection(true)} />
      </Carousel>
      {isCreatingCollection && (
        <CollectionSheet
          userId={userId}
          onSaved={collectionId => onChangeFilter({ collectionId })}
          onClose={() => setIsCreatingCollection(false)}
        />
      )}
      {isSortOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={sortOrder}
          onSelect={onChangeSortOrder}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Toolbar>
  );
}
