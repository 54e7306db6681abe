import { ApiError } from '@sumbi/core/contract/errors';
import { findExceededLimit } from '@sumbi/core/media/limits';
import type { Size } from '@sumbi/core/media/sizes';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { VIDEO_FILE } from './objectNames';

export const LIGHT_MAX_EDGE_PX = 1280;
export const LIGHT_MAX_BITS_PER_SEC = 2_500_000;

const MAX_VIDEO_EDGE_PX = 8192;
const MAX_CONCURRENT_REMUXES = 2;
const REMUX_TIMEOUT_MS = 45_000;
// A small young generation makes the collector free packet buffers early.
const REMUX_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 96 };
// The Baseline, Main and High profiles, which are 8-bit 4:2:0.
const PORTABLE_H264_CODEC = /^avc1\.(42|4d|64)/i;

export interface VideoProbe extends Size {
  durationSec: number;
  codecString: string;
  audioCodec: string | null;
  isHdr: boolean;
}

interface NormalizedVideo extends Size {
  durationSec: number;
  isHdr: boolean;
  lightFile: string | null;
}

const limitConcurrency = pLimit(MAX_CONCURRENT_REMUXES);

// A thread keeps the event loop free, and bounds the time and memory that a malformed file costs.
async function remuxInWorker(inputPath: string, outputPath: string): Promise<VideoProbe> {
  const worker = new Worker(new URL('./remuxWorker.js', import.meta.url), {
    workerData: { inputPath, outputPath },
    resourceLimits: REMUX_RESOURCE_LIMITS,
    execArgv: [],
  });
  try {
    const signal = AbortSignal.timeout(REMUX_TIMEOUT_MS);
    const [probe] = await once(worker, 'message', { signal });
    return probe;
  } catch (error) {
    const isFileSystemError = (error as NodeJS.ErrnoException).syscall !== undefined;
    throw isFileSystemError ? error : new ApiError('video_unreadable');
  } finally {
    await worker.terminate();
  }
}

function isAlreadyLight(probe: VideoProbe, bytes: number): boolean {
  return (
    PORTABLE_H264_CODEC.test(probe.codecString) &&
    (probe.audioCodec === null || probe.audioCodec === 'aac') &&
    !probe.isHdr &&
    Math.max(probe.width, probe.height) <= LIGHT_MAX_EDGE_PX &&
    (bytes * 8) / probe.durationSec <= LIGHT_MAX_BITS_PER_SEC
  );
}

/** Checks the clip and rewrites it as a fast-start MP4 with no location data or telemetry. */
export async function normalizeVideo(
  inputPath: string,
  outputPath: string,
): Promise<NormalizedVideo> {
  const probe = await limitConcurrency(() => remuxInWorker(inputPath, outputPath));
  const { width, height, durationSec, isHdr } = probe;
  const hasValidSize = [width, height].every((edge) => edge >= 1 && edge <= MAX_VIDEO_EDGE_PX);
  if (!hasValidSize || !(durationSec > 0)) throw new ApiError('video_unreadable');
  const exceededLimit = findExceededLimit({ kind: 'video', durationSec });
  if (exceededLimit) throw new ApiError(exceededLimit);
  const isLight = isAlreadyLight(probe, (await stat(outputPath)).size);
  return { width, height, durationSec, isHdr, lightFile: isLight ? VIDEO_FILE : null };
}
