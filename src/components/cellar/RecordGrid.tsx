import { useMutation } from '@tanstack/react-query';
import range from 'lodash/range';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { pullCellarChanges } from '../../stores/cellar/cellarStore';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Column, Row } from '../common/Layout';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';
import { TILE_PICTURE_HEIGHT } from './RecordTile';

/** In points, at the default text size. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;
const INITIAL_ROW_COUNT = 4;
const RENDERED_SCREEN_COUNT = 5;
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

/**
 * A virtualized grid of RecordTiles. Pulling it down reads the server's changes. It is a FlatList,
 * because FlashList renders every item when its screen is hidden and the cells measure 0.
 */
export function RecordGrid<Item extends { id: string }>({
  items,
  scrollKey,
  renderTile,
  header,
  emptyState,
}: RecordGridProps<Item>) {
  const columnCount = useColumnCount();
  const refresh = useMutation({ mutationFn: pullCellarChanges, onError: showErrorToast });
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={list}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{renderTile(item)}</View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.mutate}
          tintColor={colors.accentText}
        />
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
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
