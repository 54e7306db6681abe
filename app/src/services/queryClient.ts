import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@sumbi/core/contract/errors';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { subscribeToAccountChange, useSessionStore } from '../stores/sessionStore';
import { serializeQueryCache } from './storage/queryCacheFormat';
import { showErrorToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persisted?: boolean; essential?: boolean };
    /** Set `handlesError` when the screen shows the failure itself, to skip the toast. */
    mutationMeta: { handlesError?: boolean };
  }
}

// Below the 24-day limit of a timer.
const PERSISTED_QUERY_LIFETIME_MS = 21 * DAY_MS;
// Increment when the shape of a persisted response changes.
const CACHE_FORMAT_VERSION = 1;

/** Spread into the options of a query whose data must be readable offline after a restart. */
export const PERSISTED_QUERY = { meta: { persisted: true }, gcTime: PERSISTED_QUERY_LIFETIME_MS };

/** A persisted query that is dropped last when storage is short, such as a license or a pass. */
export const ESSENTIAL_QUERY = { ...PERSISTED_QUERY, meta: { persisted: true, essential: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failureCount, error) =>
        failureCount < 1 && !(error instanceof ApiError && error.status < 500),
    },
    // A write fails at once while offline instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      if (!mutation.meta?.handlesError) showErrorToast(error);
    },
  }),
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'sumbi.queryCache',
  serialize: serializeQueryCache,
});

function getCacheOwner(): string {
  return `${CACHE_FORMAT_VERSION}:${useSessionStore.getState().user?.id ?? 'guest'}`;
}

function subscribePersister(): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: getCacheOwner(),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persisted === true && query.state.data !== undefined,
    },
  });
}

/** Restores the current account's cache, and discards it whenever the account changes. */
export async function startQueryPersistence(): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCacheOwner(),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY_LIFETIME_MS } } },
  }).catch((error: unknown) => console.warn('The query cache was unreadable', error));
  void queryClient.invalidateQueries();
  let unsubscribePersister = subscribePersister();
  subscribeToAccountChange(() => {
    unsubscribePersister();
    void queryClient.resetQueries();
    void persister.removeClient();
    unsubscribePersister = subscribePersister();
  });
}
