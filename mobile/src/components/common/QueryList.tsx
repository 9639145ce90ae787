import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../styles/theme';
import { Button } from './Button';
import { Placeholder, type PlaceholderProps } from './Placeholder';
import { LoadingIndicator, QueryFallback, type QueryStatus } from './QueryFallback';

type PagingStatus = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => Promise<unknown> };

type ListQuery = QueryStatus & Partial<PagingStatus>;

interface QueryListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** The result of `useQuery`, or of `useInfiniteQuery` for a list that pages. */
  query: ListQuery;
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  emptyPlaceholder: PlaceholderProps;
}

function renderFooter(query: ListQuery): ReactElement | null {
  if (query.isFetchingNextPage) {
    return <LoadingIndicator />;
  }
  if (query.isFetchNextPageError) {
    return <Button variant="outlined" label="Load more" onPress={() => query.fetchNextPage?.()} />;
  }
  return null;
}

/** A virtualized list with pull to refresh, paging, and loading, error, offline and empty states. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  emptyPlaceholder,
  contentContainerStyle,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      refreshControl={usePullToRefresh(query.refetch)}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        items ? <Placeholder {...emptyPlaceholder} /> : <QueryFallback query={query} />
      }
      ListFooterComponent={renderFooter(query)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

// FlatList's virtualization does not account for `gap`, so a separator provides the spacing.
function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const ITEM_SPACING = 12;

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md },
  header: { marginBottom: ITEM_SPACING },
  separator: { height: ITEM_SPACING },
  footer: { marginTop: ITEM_SPACING },
});
