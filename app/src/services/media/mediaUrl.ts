import { buildRequestPath } from '@sumbi/core/contract/endpoint';
import { mediaEndpoints, type MediaQuery } from '@sumbi/core/media/endpoints';
import { MAX_IMAGE_EDGE_PX } from '@sumbi/core/media/limits';
import { selectImageWidth } from '@sumbi/core/media/sizes';
import { PixelRatio } from 'react-native';
import { callApi } from '../api/api';
import { getApiUrl } from '../api/serverOrigin';

// A photograph looks no sharper above this density.
const MAX_PIXEL_RATIO = 2.5;

export function getMediaUrl(key: string, query: MediaQuery = {}): string {
  return getApiUrl(buildRequestPath(mediaEndpoints.getMedia, { params: { key }, query }));
}

/** Returns the pixel width to request for an image that is drawn `widthDp` wide. */
export function getRequestWidth(widthDp: number): number {
  const widthPx = widthDp * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  return selectImageWidth(widthPx) ?? MAX_IMAGE_EDGE_PX;
}

/** Returns a short-lived URL that needs no bearer token. */
export async function fetchSignedImageUrl(key: string, width: number): Promise<string> {
  const { signature } = await callApi(mediaEndpoints.getMediaAccess, { params: { key } });
  return getMediaUrl(key, { width, signature });
}
