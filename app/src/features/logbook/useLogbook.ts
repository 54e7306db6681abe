import type { LocalDive } from '@sumbi/core/dives/localDive';
import { createStore, useStore } from 'zustand';
import { useCurrentUser } from '../../stores/sessionStore';
import { useActiveLogbookStore, type ActiveLogbook } from './sync/activeLogbook';
import type { LogbookState } from './sync/logbook';

const EMPTY_STORE = createStore<LogbookState>(() => ({ divesById: new Map(), orderedDives: [] }));

/** Returns the signed-in member's logbook, or null for a guest and while it opens. */
export function useActiveLogbook(): ActiveLogbook | null {
  const userId = useCurrentUser()?.id;
  return useActiveLogbookStore(({ active }) => (active?.userId === userId ? active : null));
}

/** Returns the dives on this device. They are empty for a guest and while the logbook opens. */
export function useLogbookState(): LogbookState {
  return useStore(useActiveLogbook()?.logbook.store ?? EMPTY_STORE);
}

/** Returns one dive, deleted or not. Changes to other dives cause no render. */
export function useDive(id: string | undefined): LocalDive | undefined {
  const store = useActiveLogbook()?.logbook.store ?? EMPTY_STORE;
  return useStore(store, (state) => (id ? state.divesById.get(id) : undefined));
}

/** True until the first sync ends. A new device cannot call a dive missing before then. */
export function useIsFirstSyncPending({ sync }: ActiveLogbook): boolean {
  return useStore(sync.status, (status) => !status.hasSucceeded && status.error === null);
}
