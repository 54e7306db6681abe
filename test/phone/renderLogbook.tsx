import { useActiveLogbookStore } from '@sumbi/app/src/features/logbook/sync/activeLogbook';
import { useLogbookLifecycle } from '@sumbi/app/src/features/logbook/sync/useLogbookLifecycle';
import { openDiveStorage } from '@sumbi/app/src/services/diveStorage/openDiveStorage';
import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import { createSyncedDive } from '@sumbi/core/dives/localDive';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildUser, renderApp } from './renderApp';

export function buildLocalDive(fields = {}, overrides = {}) {
  const version = {
    id: randomUUID(),
    fields: diveFieldsSchema.parse({ date: '2026-03-01', maxDepthM: 18, bottomMin: 45, ...fields }),
    sampleCount: 0,
    deletedAt: null,
    updatedAt: '2026-03-01T12:00:00.000Z',
  };
  return { ...createSyncedDive(version), ...overrides };
}

function LogbookHost({ children }) {
  useLogbookLifecycle();
  return children;
}

/** Renders `element` for a member whose device holds `dives`, and returns the open logbook. */
export async function renderLogbook(element, { dives = [], user = buildUser() } = {}) {
  const storage = await openDiveStorage(user.id);
  await storage.updateDives([], () => ({ dives: new Map(dives.map((dive) => [dive.id, dive])) }));
  await renderApp(<LogbookHost>{element}</LogbookHost>, { user });
  await waitFor(() => expect(useActiveLogbookStore.getState().active?.userId).toBe(user.id));
  return useActiveLogbookStore.getState().active.logbook;
}
