import { stampEndpoints } from '@sumbi/core/stamps/endpoints';
import type { Stamp, StampKind } from '@sumbi/core/stamps/stamp';
import { randomUUID } from 'node:crypto';
import { handleEndpoint, takePage } from '../route';
import { getTimestamp, saveItem, type Store } from '../store';

export function awardStamp(store: Store, userId: string, kind: StampKind, refId: string): void {
  const isSameStamp = (stamp: Stamp): boolean =>
    stamp.userId === userId && stamp.kind === kind && stamp.refId === refId;
  if (store.stamps.some(isSameStamp)) return;
  saveItem(store.stamps, { id: randomUUID(), userId, kind, refId, earnedAt: getTimestamp() });
}

export const stampRoutes = [
  handleEndpoint(stampEndpoints.listStamps, ({ store, viewer, query }) =>
    takePage(
      store.stamps.filter(({ userId }) => userId === viewer.id),
      query,
    ),
  ),
];
