import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryContent';
import { useIsCatalogueLoaded } from './sync/catalogue';
import { refreshCatalogue, useCatalogueError } from './sync/syncTasks';

/** The empty state of a list of places, or the state of the catalogue's first download. */
export function CatalogueEmptyState(props: EmptyStateProps): ReactElement {
  const isLoaded = useIsCatalogueLoaded();
  const error = useCatalogueError();
  if (isLoaded) return <EmptyState {...props} />;
  return <QueryFallback query={{ data: undefined, error, refetch: refreshCatalogue }} />;
}
