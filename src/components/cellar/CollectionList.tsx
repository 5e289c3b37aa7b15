import {
  countBottles,
  type CellarItem,
  type CollectionSummary,
} from '@corklight/core/cellar/cellarItems';
import { DEFAULT_COLLECTION_NAME, type CellarCollection } from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import type { WineSummary } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCollections, useReplica } from '../../hooks/useCellar';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOpenCellar } from '../../hooks/useOpenCellar';
import { deleteRecord } from '../../stores/cellar/edits';
import { confirmAction } from '../../stores/dialog';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { WinePicture } from '../wine/WinePicture';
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

const COVER_SIZE = { width: 52, height: 68 };

function CollectionCover({ wine }: { wine: WineSummary | undefined }) {
  return wine ? (
    <WinePicture wine={wine} {...COVER_SIZE} />
  ) : (
    <Column style={styles.emptyCover}>
      <Icon name="albums-outline" size={22} color="secondary" />
    </Column>
  );
}

function CollectionRow({ summary, items }: { summary: CollectionSummary; items: CellarItem[] }) {
  const { id, name, isDefault } = summary;
  const collection = useReplica(state => state.contents.tables.cellarCollections.get(id));
  const openCellar = useOpenCellar();
  const isNarrow = useIsNarrowWindow();
  const [isEditing, setIsEditing] = useState(false);
  const bottleCount = countBottles(items);
  const countText = formatCount(bottleCount, 'bottle');
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Touchable
          label={`${name}, ${countText}`}
          onPress={() => openCellar({ collectionId: id })}
          style={styles.link}
        >
          <Row gap="md">
            {!isNarrow && <CollectionCover wine={items.at(0)?.wine} />}
            <Column isFlexible gap="xs">
              <AppText variant="strong">{name}</AppText>
              <Row isWrapping>
                <AppText variant="small">{countText}</AppText>
                {isDefault && <Badge label="Main" />}
                <PendingBadge recordId={id} />
              </Row>
            </Column>
          </Row>
        </Touchable>
        {!isDefault && (
          <IconButton
            label={`Edit ${name}`}
            icon="ellipsis-horizontal"
            size={20}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      {collection && isEditing && (
        <CollectionSheet
          userId={collection.userId}
          collection={collection}
          onClose={() => setIsEditing(false)}
          onDelete={() => confirmDeletion(collection, bottleCount)}
        />
      )}
    </Card>
  );
}

export function CollectionList({ userId, items }: { userId: string; items: CellarItem[] }) {
  const collections = useCollections(userId);
  const itemsByCollection = groupBy(items, 'collectionId');
  return (
    <>
      <Column gap="md">
        {collections.map(summary => (
          <CollectionRow
            key={summary.id}
            summary={summary}
            items={itemsByCollection[summary.id] ?? []}
          />
        ))}
      </Column>
      {collections.length === 1 && (
        <EmptyState
          icon="albums"
          title="Sort your bottles"
          hint="Group them by occasion, by room, or by who they’re for."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: spacing.xs },
  link: { flex: 1, padding: spacing.md, paddingRight: 0 },
  emptyCover: {
    ...COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
});
