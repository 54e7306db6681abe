import type { ErrorCatalog } from '../contract/errorCatalog';

export const mediaErrors = {
  media_unavailable: {
    status: 422,
    message: 'A media key is unknown, not uploaded, of the wrong kind or attached elsewhere.',
  },
  image_too_large: { status: 413, message: 'The image exceeds 25 MB or 64 megapixels.' },
  video_too_large: { status: 413, message: 'The video exceeds 200 MB.' },
  video_too_long: { status: 422, message: 'The video is longer than 60 seconds.' },
  image_unreadable: { status: 422, message: 'The file is not a complete JPEG, PNG or WebP image.' },
  video_unreadable: {
    status: 422,
    message: 'The file is not a complete MP4 or MOV file with an H.264 or HEVC track.',
  },
  upload_incomplete: { status: 422, message: 'The request body is shorter than declared.' },
  media_quota_exceeded: { status: 413, message: 'The file exceeds the storage quota.' },
  media_store_unavailable: { status: 503, message: 'The media store refused the operation.' },
} satisfies ErrorCatalog;
