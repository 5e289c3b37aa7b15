import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRefusedEntries } from '../../hooks/useCellar';
import { pullCellarChanges } from '../../stores/cellar/cellarStore';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { waitForIdle } from '../../utils/waitForIdle';
import { Column } from '../common/Layout';
import { useScrollEndPadding } from '../common/scrollInset';

/** In points, at the default text size. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;

/** In points. More than a row of tiles, so that its photos are read before it scrolls into view. */
const DRAW_DISTANCE = 300;

/** Fills a phone's screen below the header, with headings counted as rows. */
const INITIAL_ROW_COUNT = 5;

/** The number of tasting tiles that fit across the screen. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
}

export interface RecordSection<Item> {
  heading?: ReactElement;
  items: Item[];
}

/** A section's heading, or up to a row of its items. */
type GridRow<Item> = RecordSection<Item> & { key: string };

function listGridRows<Item extends { id: string }>(
  sections: RecordSection<Item>[],
  columnCount: number,
) {
  return sections.flatMap(({ heading, items }, sectionIndex): GridRow<Item>[] => {
    const rows = chunk(items, columnCount).map(rowItems => ({
      key: rowItems[0].id,
      items: rowItems,
    }));
    return heading && rows.length > 0
      ? [{ key: `heading ${sectionIndex}`, heading, items: [] }, ...rows]
      : rows;
  });
}

interface RecordGridProps<Item> {
  sections: RecordSection<Item>[];
  columnCount: number;
  /** The grid scrolls to the top when this changes. */
  scrollKey: string;
  renderItem(item: Item): ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list or grid of records. Pulling it down reads the server's changes. */
export function RecordGrid<Item extends { id: string }>({
  sections,
  columnCount,
  scrollKey,
  renderItem,
  header,
  emptyState,
}: RecordGridProps<Item>) {
  const rows = useMemo(() => listGridRows(sections, columnCount), [sections, columnCount]);
  // The first paint lays out and renders only the top rows. The others follow when the thread is idle.
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    requestAnimationFrame(() => waitForIdle().then(() => setIsOpening(false)));
  }, []);
  const listedRows = useMemo(
    () => (isOpening ? rows.slice(0, INITIAL_ROW_COUNT) : rows),
    [rows, isOpening],
  );
  const refresh = useMutation({ mutationFn: pullCellarChanges, onError: showErrorToast });
  const paddingBottom = useScrollEndPadding();
  const list = useRef<FlashListRef<GridRow<Item>>>(null);
  // A refused edit's card is in the header.
  const refusalCount = useRefusedEntries().length;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey, refusalCount]);

  const renderRow = useCallback(
    ({ item: { heading, items } }: { item: GridRow<Item> }) =>
      heading ?? (
        <View style={styles.row}>
          {/* Index keys let FlashList reuse the views of a recycled row. */}
          {range(columnCount).map(index => (
            <View key={index} style={styles.cell}>
              {index < items.length && renderItem(items[index])}
            </View>
          ))}
        </View>
      ),
    [columnCount, renderItem],
  );

  return (
    <FlashList
      ref={list}
      data={listedRows}
      drawDistance={isOpening ? 0 : DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: INITIAL_ROW_COUNT }}
      keyExtractor={row => `${columnCount} ${row.key}`}
      getItemType={row => (row.heading ? 'heading' : columnCount)}
      renderItem={renderRow}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {header}
        </Column>
      }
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
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  header: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
