import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { LIGHT_MAX_BITS_PER_SEC, LIGHT_MAX_EDGE_PX } from './videos';

const FFMPEG_TIMEOUT_MS = 10 * MINUTE_MS;
const THREAD_COUNT = '2';

const SCALE_FILTER =
  `scale='min(iw,${LIGHT_MAX_EDGE_PX})':'min(ih,${LIGHT_MAX_EDGE_PX})'` +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';
// Without tone mapping an HLG or PQ clip looks washed out in 8-bit BT.709.
const TONE_MAP_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

export interface FfmpegInput {
  path: string;
  isHdr: boolean;
  signal: AbortSignal;
}

export class FfmpegMissingError extends Error {}

async function runFfmpeg(input: FfmpegInput, outputArguments: string[][]): Promise<void> {
  const filters = [SCALE_FILTER, ...(input.isHdr ? TONE_MAP_FILTERS : []), 'format=yuv420p'];
  const inputArguments = [
    ['-nostdin', '-loglevel', 'fatal', '-filter_threads', THREAD_COUNT],
    // A fixed demuxer and protocol keep an upload from naming other files or hosts.
    ['-threads', THREAD_COUNT, '-protocol_whitelist', 'file', '-f', 'mp4', '-i', input.path],
    ['-map', '0:v:0', '-map_metadata', '-1', '-vf', filters.join(','), '-threads', THREAD_COUNT],
  ];
  const completion = promisify(execFile)('ffmpeg', [...inputArguments, ...outputArguments].flat(), {
    signal: input.signal,
    timeout: FFMPEG_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  if (completion.child.pid)
    setPriority(completion.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  try {
    await completion;
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? new FfmpegMissingError() : error;
  }
}

export function encodeLightVideo(input: FfmpegInput, outputPath: string): Promise<void> {
  return runFfmpeg(input, [
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-fpsmax', '30', '-g', '60'],
    ['-maxrate', String(LIGHT_MAX_BITS_PER_SEC), '-bufsize', String(LIGHT_MAX_BITS_PER_SEC)],
    ['-map', '0:a:0?', '-c:a', 'aac', '-b:a', '96k', '-ac', '2'],
    ['-movflags', '+faststart', outputPath],
  ]);
}

export function extractFirstFrame(input: FfmpegInput, outputPath: string): Promise<void> {
  return runFfmpeg(input, [['-frames:v', '1', outputPath]]);
}
