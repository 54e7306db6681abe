import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { VideoSource } from 'expo-video';
import { useState } from 'react';
import type { VideoStatus } from '../../components/media/VideoSurface';
import { useSustainedCondition } from '../../hooks/useSustainedCondition';
import { callApi } from '../../services/api/api';
import { hasErrorCode } from '../../services/api/apiClient';
import { getMediaUrl } from '../../services/media/mediaUrl';

export const STALL_TIMEOUT_MS = 10_000;

export type ClipProblem = 'failed' | 'stalled' | 'unsupported' | 'removed';

interface ClipSource {
  /** Null while another source is being requested, and once every source has failed. */
  source: VideoSource;
  isLoading: boolean;
  problem: ClipProblem | null;
  reportStatus(status: VideoStatus): void;
}

function isFailure(status: VideoStatus): boolean {
  return status === 'error' || status === 'undecodable';
}

/**
 * Starts with the public URL of the light rendition, which needs no API call. If that fails, it asks
 * for a signed URL of the best file: the rendition may not exist yet, or the post may be under review.
 */
export function useClipSource(key: string, isPlaying: boolean): ClipSource {
  const [status, setStatus] = useState<VideoStatus>('loading');
  const [hasDecoded, setHasDecoded] = useState(false);
  const access = useMutation({
    mutationFn: () => callApi(mediaEndpoints.getMediaAccess, { params: { key } }),
    meta: { handlesError: true },
  });
  const isStalled = useSustainedCondition(isPlaying && status === 'loading', STALL_TIMEOUT_MS);

  function getSource(): VideoSource {
    if (access.isIdle) return { uri: getMediaUrl(key, { rendition: 'light' }), useCaching: true };
    if (!access.data || isFailure(status)) return null;
    const { signature, hasLightRendition } = access.data;
    return getMediaUrl(key, { signature, rendition: hasLightRendition ? 'light' : undefined });
  }

  function getProblem(): ClipProblem | null {
    if (access.error) return hasErrorCode(access.error, 'not_found') ? 'removed' : 'failed';
    const isCodecSupported = hasDecoded || access.data?.hasLightRendition;
    if (isFailure(status)) return isCodecSupported ? 'failed' : 'unsupported';
    return isStalled ? 'stalled' : null;
  }

  function reportStatus(newStatus: VideoStatus): void {
    const needsSignedSource = access.isIdle && isFailure(newStatus);
    if (needsSignedSource) access.mutate();
    if (newStatus === 'ready') setHasDecoded(true);
    setStatus(needsSignedSource ? 'loading' : newStatus);
  }

  return {
    source: getSource(),
    problem: getProblem(),
    isLoading: status === 'loading',
    reportStatus,
  };
}
