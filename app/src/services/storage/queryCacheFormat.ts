import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const MAX_PERSISTED_PAGES = 2;
// Android cannot read an async-storage value above 2 MB, and a character takes up to 3 bytes.
const MAX_PERSISTED_CHARACTERS = 650_000;

function keepFirstPages(query: PersistedQuery): PersistedQuery {
  const data = query.state.data as Partial<InfiniteData<unknown>> | null;
  if (!data?.pages || !data.pageParams) return query;
  const firstPages = {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
  return { ...query, state: { ...query.state, data: firstPages } };
}

function compareByPriority(left: PersistedQuery, right: PersistedQuery): number {
  const essentialOrder =
    Number(right.meta?.essential ?? false) - Number(left.meta?.essential ?? false);
  return essentialOrder || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

/** Serializes the essential and then the most recent queries, up to the storage limit. */
export function serializeQueryCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map(keepFirstPages)
    .sort(compareByPriority)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (characterCount + length > MAX_PERSISTED_CHARACTERS) return false;
      characterCount += length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
