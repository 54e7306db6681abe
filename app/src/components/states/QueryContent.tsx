import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasErrorCode } from '../../services/api/apiClient';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** The offline, error or loading state of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState icon="wifi-off" title={t('states.offlineTitle')} hint={t('states.offlineHint')} />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached data included, unless the server has withdrawn it. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const isWithdrawn =
    hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'forbidden');
  if (query.data === undefined || isWithdrawn) return <QueryFallback query={query} />;
  return children(query.data);
}
