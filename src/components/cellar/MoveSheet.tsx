import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { createQuantityTextSchema } from '@corklight/core/cellar/forms';
import { formatCount } from '@corklight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCollections } from '../../hooks/useCellar';
import { moveBottles } from '../../stores/cellar/edits';
import { showToast } from '../../stores/toast';
import { describeError } from '../../utils/describeError';
import { ErrorNotice } from '../common/ErrorNotice';
import { Column } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';
import { OptionList } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';
import { CollectionSheet } from './CollectionSheet';
import { QuantityField } from './QuantityField';
import { SingleTapButton } from './SingleTapButton';

interface MoveSheetProps {
  item: CellarItem;
  onClose(): void;
  /** Called when no bottle of `item` is left in its collection. */
  onMovedAll(): void;
}

export function MoveSheet({ item, onClose, onMovedAll }: MoveSheetProps) {
  const { bottle, wine } = item;
  const targets = useCollections(bottle.userId).filter(({ id }) => id !== item.collectionId);
  const [isCreatingCollection, setIsCreatingCollection] = useState(targets.length === 0);
  const schema = z.object({
    collectionId: z.string(),
    count: createQuantityTextSchema(bottle.quantity),
  });
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { collectionId: targets[0]?.id ?? '', count: String(bottle.quantity) },
  });
  const target = useController({ control, name: 'collectionId' });
  const count = useController({ control, name: 'count' });
  const move = useMutation({
    mutationFn: async (values: z.output<typeof schema>) => {
      await moveBottles({ bottle, ...values }, wine);
      showToast(`Moved ${formatCount(values.count, 'bottle')}`);
      onClose();
      if (values.count === bottle.quantity) {
        onMovedAll();
      }
    },
  });

  function closeCollectionSheet(): void {
    if (getValues('collectionId') === '') {
      onClose();
    } else {
      setIsCreatingCollection(false);
    }
  }

  if (isCreatingCollection) {
    return (
      <CollectionSheet
        userId={bottle.userId}
        onSaved={target.field.onChange}
        onClose={closeCollectionSheet}
      />
    );
  }
  return (
    <Sheet title="Move to" onClose={onClose}>
      <Column>
        <OptionList
          title="Collection"
          options={targets.map(({ id, name }) => ({ value: id, label: name }))}
          value={target.field.value}
          onSelect={target.field.onChange}
        />
        <MenuRow
          icon="add-circle-outline"
          label="New collection"
          onPress={() => setIsCreatingCollection(true)}
        />
      </Column>
      {(bottle.quantity > 1 || count.fieldState.invalid) && (
        <QuantityField
          label="Bottles to move"
          value={count.field.value}
          maxQuantity={bottle.quantity}
          error={count.fieldState.error?.message}
          onChange={count.field.onChange}
        />
      )}
      <ErrorNotice message={move.error && describeError(move.error)} />
      <SingleTapButton
        label="Move"
        isLoading={move.isPending}
        onPress={handleSubmit(values => move.mutate(values))}
      />
    </Sheet>
  );
}
