import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { QueryState } from '../../hooks/queryState';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { RetryNote } from '../advice/RetryNote';
import { Divider } from './Divider';
import { Column } from './Layout';
import { QueryView, type QueryViewProps } from './QueryView';
import { useScrollEndPadding } from './scrollInset';

/** A query whose data is an array. An infinite query gets there with `select`. */
interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface QueryListProps<Item> extends Pick<QueryViewProps<Item[]>, 'skeleton' | 'ErrorComponent'> {
  query: ListQueryState<Item>;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement | null;
  header?: ReactElement | null;
  /** For rows that have no border of their own. */
  hasDividers?: boolean;
}

function NextPageStatus<Item>({ query }: { query: ListQueryState<Item> }) {
  return (
    <Column style={styles.footer}>
      {query.isFetchNextPageError && !query.isFetchingNextPage ? (
        <RetryNote error={query.error} onRetry={() => query.fetchNextPage?.()} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accentText} />
      )}
    </Column>
  );
}

/** A virtualized list with loading, empty, error and offline states, and paging on scroll. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  hasDividers,
  skeleton,
  ErrorComponent,
}: QueryListProps<Item>) {
  const paddingBottom = useScrollEndPadding();
  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={hasDividers ? Divider : null}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton} ErrorComponent={ErrorComponent}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) {
          query.fetchNextPage?.();
        }
      }}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  // As tall as a RetryNote, so that a failure appears in view.
  footer: { minHeight: 128, justifyContent: 'center', paddingTop: spacing.lg },
});
