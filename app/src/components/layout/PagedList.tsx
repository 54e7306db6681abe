import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { showErrorToast } from '../../services/toast';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { LoadingState } from '../states/LoadingState';
import { QueryFallback } from '../states/QueryContent';
import { ItemList, type ItemListProps } from './ItemList';

interface PagedListProps<Item> extends Omit<ItemListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: EmptyStateProps;
}

function renderFooter(query: PagedQuery<unknown>): ReactElement | null {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (query.isFetchNextPageError)
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  return null;
}

/** An ItemList of a paged query, with pull to refresh and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Cancelling a refetch would keep the stale pages, so it is awaited first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ItemList
      data={query.data ?? []}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListEmptyComponent={
        query.data ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />
      }
      ListFooterComponent={renderFooter(query)}
      {...listProps}
    />
  );
}
