import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions } from 'react-native';
import { pullCellarChanges } from '../../stores/cellar/cellarStore';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Column, Row } from '../common/Layout';
import { useScrollEndPadding } from '../common/scrollInset';

/** In points, at the default text size. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;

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
  const refresh = useMutation({ mutationFn: pullCellarChanges, onError: showErrorToast });
  const paddingBottom = useScrollEndPadding();
  const list = useRef<FlashListRef<GridRow<Item>>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function renderRow({ heading, items }: GridRow<Item>) {
    return (
      heading ?? (
        <Row gap="md" style={styles.row}>
          {/* Index keys let FlashList reuse the views of a recycled row. */}
          {range(columnCount).map(index => (
            <Column key={index} isFlexible>
              {index < items.length && renderItem(items[index])}
            </Column>
          ))}
        </Row>
      )
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={row => `${columnCount} ${row.key}`}
      getItemType={row => (row.heading ? 'heading' : columnCount)}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <Column gap="xs" style={styles.header}>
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
  content: { paddingHorizontal: spacing.gutter },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { alignItems: 'flex-start', paddingBottom: spacing.md },
});
