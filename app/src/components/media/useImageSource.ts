import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { subscribeToResume } from '../../services/connectivity/connectivity';
import { fetchSignedImageUrl, getMediaUrl } from '../../services/media/mediaUrl';
import { cachePrivateImage } from '../../services/media/privateImages';
import { useSessionStore } from '../../stores/sessionStore';

// Half the lifetime of a signature.
const SIGNED_URL_STALE_MS = 5 * MINUTE_MS;

export interface ImageAccess {
  isPrivate?: boolean;
  /** Keeps a private image on the device until the member signs out. */
  keepOffline?: boolean;
}

interface ImageSourceState {
  uri: string | null;
  /** The image is not public, so it must stay out of the shared disk cache. */
  isRestricted: boolean;
  hasFailed: boolean;
  reportLoadError(): void;
}

export function useImageSource(
  key: string,
  width: number,
  { isPrivate = false, keepOffline = false }: ImageAccess,
): ImageSourceState {
  const isMember = useSessionStore((state) => state.user !== null);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const publicUri = getMediaUrl(key, { width });
  // The image of a post under review is no longer public, but its author and moderators see it.
  const isRestricted = isPrivate || keepOffline || (isMember && failedUris.includes(publicUri));
  const restrictedUri = useQuery({
    // Public images share one idle entry, because each new entry rewrites the persisted cache.
    queryKey: isRestricted
      ? ['restrictedImage', key, keepOffline ? 'offline' : width]
      : ['restrictedImage'],
    queryFn: () => (keepOffline ? cachePrivateImage(key) : fetchSignedImageUrl(key, width)),
    enabled: isRestricted,
    networkMode: keepOffline ? 'offlineFirst' : 'online',
    staleTime: SIGNED_URL_STALE_MS,
  });

  const hasFailures = failedUris.length > 0;
  useEffect(() => {
    if (hasFailures) return subscribeToResume(() => setFailedUris([]));
  }, [hasFailures]);

  const uri = isRestricted ? (restrictedUri.data ?? null) : publicUri;
  const hasFailed = uri
    ? failedUris.includes(uri)
    : restrictedUri.isError || restrictedUri.isPaused;
  return {
    uri: hasFailed ? null : uri,
    isRestricted,
    hasFailed,
    reportLoadError() {
      if (uri) setFailedUris((uris) => [...uris, uri]);
    },
  };
}
