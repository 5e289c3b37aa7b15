import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueryState } from '../../hooks/queryState';
import { spacing } from '../../theme/scales';
import { describeError } from '../../utils/describeError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Divider } from './Divider';
import { Column } from './Layout';
import { QueryView, type QueryViewProps } from './QueryView';
import { useScrollEndPadding } from './scrollInset';
import { SkeletonRows } from './Skeleton';

/** A query whose data is an array. An infinite query gets there with `select`. */
interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface QueryListProps<Item> extends Pick<QueryViewProps<Item[]>, 'ErrorComponent'> {
  query: ListQueryState<Item>;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement | null;
  header?: ReactElement | null;
  /** For rows that have no border of their own. */
  hasDividers?: boolean;
}

function NextPageStatus<Item>({ query }: { query: ListQueryState<Item> }) {
  if (!query.isFetchNextPageError || query.isFetchingNextPage) {
    return <SkeletonRows rowCount={1} />;
  }
  return (
    <Column style={styles.footer}>
      <AppText variant="small" isCentered>
        {describeError(query.error)}
      </AppText>
      <Button label="Load more" variant="plain" onPress={() => query.fetchNextPage?.()} />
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
        <QueryView query={query} ErrorComponent={ErrorComponent}>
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
  footer: { paddingTop: spacing.lg },
});
