import type { MediaKind } from '@sumbi/core/media/mediaRef';
import type { Generated } from 'kysely';
import type { DefaultTimestamp, Timestamp } from '../columns';

/** A file has the permissions of its target. The target id of an avatar is the member's id. */
export type MediaTargetType =
  'post' | 'avatar' | 'resort' | 'dive' | 'observation' | 'license' | 'message';

export interface MediaTables {
  media: {
    key: Generated<string>;
    ownerId: string | null;
    kind: MediaKind;
    contentType: string;
    bytes: number;
    state: Generated<'pending' | 'ready'>;
    width: Generated<number>;
    height: Generated<number>;
    durationSec: number | null;
    thumbhash: string | null;
    lightFile: string | null;
    isHdr: Generated<boolean>;
    targetType: MediaTargetType | null;
    targetId: string | null;
    detachedAt: Timestamp | null;
    createdAt: DefaultTimestamp;
  };
}
