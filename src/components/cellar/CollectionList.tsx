import {
  countBottles,
  type CellarItem,
  type CollectionSummary,
} from '@corklight/core/cellar/cellarItems';
import { DEFAULT_COLLECTION_NAME, type CellarCollection } from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCollections, useReplica } from '../../hooks/useCellar';
import { useOpenCellar } from '../../hooks/useOpenCellar';
import { deleteRecord } from '../../stores/cellar/edits';
import { confirmAction } from '../../stores/dialog';
import { showErrorToast } from '../../stores/toast';
import { spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { CollectionSheet } from './CollectionSheet';
import { PendingBadge } from './PendingBadge';

async function confirmDeletion(collection: CellarCollection, bottleCount: number): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${collection.name}”?`,
    message:
      bottleCount > 0
        ? `Its ${formatCount(bottleCount, 'bottle')} will move to ${DEFAULT_COLLECTION_NAME}.`
        : 'It has no bottles.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteRecord('cellarCollections', collection).catch(showErrorToast);
  }
}

function CollectionRow({
  summary,
  bottleCount,
}: {
  summary: CollectionSummary;
  bottleCount: number;
}) {
  const { id, name, isDefault } = summary;
  const collection = useReplica(state => state.contents.tables.cellarCollections.get(id));
  const openCellar = useOpenCellar();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Touchable
          label={`${name}, ${formatCount(bottleCount, 'bottle')}`}
          onPress={() => openCellar({ collectionId: id })}
          style={styles.link}
        >
          <Row gap="xs">
            <AppText variant="strong">{name}</AppText>
            <Icon name="chevron-forward" size={16} color="hint" />
          </Row>
          <Row isWrapping>
            <AppText variant="small">
              {joinDetails(formatCount(bottleCount, 'bottle'), isDefault && 'Your main collection')}
            </AppText>
            <PendingBadge recordId={id} />
          </Row>
        </Touchable>
        {collection && !isDefault && (
          <>
            <IconButton
              label={`Rename ${name}`}
              icon="pencil"
              size={20}
              onPress={() => setIsRenaming(true)}
            />
            <IconButton
              label={`Delete ${name}`}
              icon="trash-outline"
              size={20}
              color="errorText"
              onPress={() => confirmDeletion(collection, bottleCount)}
            />
          </>
        )}
      </Row>
      {collection && isRenaming && (
        <CollectionSheet
          userId={collection.userId}
          collection={collection}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

export function CollectionList({ userId, items }: { userId: string; items: CellarItem[] }) {
  const collections = useCollections(userId);
  const itemsByCollection = groupBy(items, 'collectionId');
  return (
    <Column gap="md">
      {collections.map(summary => (
        <CollectionRow
          key={summary.id}
          summary={summary}
          bottleCount={countBottles(itemsByCollection[summary.id] ?? [])}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: spacing.xs },
  link: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
});
