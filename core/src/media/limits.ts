import type { Membership } from '../accounts/user';
import type { MediaKind } from './mediaRef';

export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const MAX_IMAGE_EDGE_PX = 2048;
/** The largest image that the server decodes. */
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_VIDEO_DURATION_SEC = 60;
// A recording that the camera stops at 60 s ends a few frames later.
const DURATION_TOLERANCE_SEC = 0.25;

export const MAX_FILE_BYTES: Record<MediaKind, number> = {
  image: 25 * MEGABYTE,
  video: 200 * MEGABYTE,
};

/** The storage quota of one member. */
export const MEDIA_QUOTA_BYTES = { standard: 2 * GIGABYTE, activeMember: 20 * GIGABYTE };

export function getMediaQuotaBytes(membership: Membership): number {
  return membership === 'active' ? MEDIA_QUOTA_BYTES.activeMember : MEDIA_QUOTA_BYTES.standard;
}

interface MeasuredMedia {
  kind: MediaKind;
  bytes?: number;
  durationSec?: number | null;
}

/** Returns the error code of the first limit that `media` exceeds. An unknown value passes. */
export function findExceededLimit(
  media: MeasuredMedia,
): 'video_too_long' | 'video_too_large' | 'image_too_large' | null {
  if ((media.durationSec ?? 0) > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    return 'video_too_long';
  }
  return (media.bytes ?? 0) > MAX_FILE_BYTES[media.kind] ? `${media.kind}_too_large` : null;
}
