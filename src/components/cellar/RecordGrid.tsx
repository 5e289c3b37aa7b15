import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import range from 'lodash/range';
import { useEffect, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { pullCellarChanges } from '../../stores/cellar/cellarStore';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Column, Row } from '../common/Layout';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';
import { TILE_PICTURE_HEIGHT } from './RecordTile';

/** In points, at the default text size. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;
const CELL_PADDING = spacing.md / 2;

export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
}

export function GridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup>
      <SkeletonBlock height={48} />
      {range(3).map(rowIndex => (
        <Row key={rowIndex} gap="md">
          {range(columnCount).map(columnIndex => (
            <Column key={columnIndex} isFlexible gap="sm">
              <SkeletonBlock height={TILE_PICTURE_HEIGHT} />
              <SkeletonBlock width="80%" height={14} />
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

interface RecordGridProps<Item> {
  items: Item[];
  /** The grid scrolls to the top when this changes. */
  scrollKey: string;
  renderTile(item: Item): ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized grid of RecordTiles. Pulling it down reads the server's changes. */
export function RecordGrid<Item extends { id: string }>({
  items,
  scrollKey,
  renderTile,
  header,
  emptyState,
}: RecordGridProps<Item>) {
  const columnCount = useColumnCount();
  const refresh = useMutation({ mutationFn: pullCellarChanges });
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollKey]);
  return (
    <FlashList
      ref={list}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          tintColor={colors.accentText}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - CELL_PADDING, paddingBottom: spacing.xl },
  header: {
    paddingHorizontal: CELL_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
});
