import type { CellarFilter, CollectionSummary } from '@corklight/core/cellar/cellarItems';
import { useState } from 'react';
import { Carousel } from '../common/Carousel';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Toolbar } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { CollectionSheet } from './CollectionSheet';

interface CellarToolbarProps {
  userId: string;
  collections: CollectionSummary[];
  filter: CellarFilter;
  onChangeFilter(change: Partial<CellarFilter>): void;
}

export function CellarToolbar({ userId, collections, filter, onChangeFilter }: CellarToolbarProps) {
  const [isCreatingCollection, setIsCreatingCollection] = useState(false);
  return (
    <Toolbar>
      <SearchField
        label="Search your cellar"
        value={filter.text}
        onChangeText={text => onChangeFilter({ text })}
      />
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
    </Toolbar>
  );
}
