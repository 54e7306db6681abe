import { ApiError } from '@sumbi/core/contract/errors';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { sql } from 'kysely';
import type { MediaTargetType } from '../../../db/tables/media';
import type { Database } from '../../lib/database';

export interface MediaTarget {
  type: MediaTargetType;
  id: string;
}

interface Attachment {
  ownerId: string;
  /** The complete list for the target. Files that it no longer names are detached. */
  keys: string[];
  target: MediaTarget;
}

/** Detaches the target's files, except `keptKeys`. The sweep deletes them later. */
export async function detachMedia(
  db: Database,
  target: MediaTarget,
  keptKeys: string[] = [],
): Promise<void> {
  await db
    .updateTable('media')
    .set({ targetType: null, targetId: null, detachedAt: sql`now()` })
    .where('targetType', '=', target.type)
    .where('targetId', '=', target.id)
    .where(sql<boolean>`key <> ALL(${keptKeys})`)
    .execute();
}

/** Attaches those of `keys` that are available to the owner, and returns them in the same order. */
export async function attachAvailableMedia(
  db: Database,
  { ownerId, keys, target }: Attachment,
): Promise<MediaRef[]> {
  await detachMedia(db, target, keys);
  if (keys.length === 0) return [];
  const attached = await db
    .updateTable('media')
    .set({ targetType: target.type, targetId: target.id, detachedAt: null })
    .where('key', 'in', keys)
    .where('state', '=', 'ready')
    .where('kind', 'in', target.type === 'post' ? ['image', 'video'] : ['image'])
    .where((eb) =>
      eb.or([
        eb('ownerId', '=', ownerId).and('targetId', 'is', null),
        eb('targetType', '=', target.type).and('targetId', '=', target.id),
      ]),
    )
    .returning(['key', 'kind', 'width', 'height', 'durationSec', 'thumbhash'])
    .execute();
  return attached.sort((left, right) => keys.indexOf(left.key) - keys.indexOf(right.key));
}

/** Attaches all of `keys` or throws `media_unavailable`. Call it inside the target's transaction. */
export async function attachMedia(db: Database, attachment: Attachment): Promise<MediaRef[]> {
  const attached = await attachAvailableMedia(db, attachment);
  if (attached.length !== attachment.keys.length) throw new ApiError('media_unavailable');
  return attached;
}
