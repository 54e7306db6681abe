// @ts-check
// The entry point of a worker thread, which Node loads without a TypeScript loader.
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { parentPort, workerData } from 'node:worker_threads';

const BUFFER_BYTES = 1024 * 1024;
const MAX_MISSING_SEC = 0.5;

/**
 * @param {Input} input
 * @returns {Promise<import('./videos').VideoProbe>}
 */
async function probeVideo(input) {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!track || (codec !== 'avc' && codec !== 'hevc')) throw new Error('No H.264 or HEVC track');
  // The demuxer silently ends a track where a truncated file ends.
  const missingSec =
    ((await track.getDurationFromMetadata()) ?? 0) - (await track.computeDuration());
  if (missingSec > MAX_MISSING_SEC) throw new Error('The media data is truncated');
  const audioCodec = await (await input.getPrimaryAudioTrack())?.getCodec();
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: await input.computeDuration(),
    codecString: (await track.getCodecParameterString()) ?? '',
    audioCodec: audioCodec ?? null,
    isHdr: await track.hasHighDynamicRange(),
  };
}

/**
 * Copies one video and one audio track, without decoding them. Tags and data tracks are dropped.
 *
 * @param {Input} input
 * @param {string} outputPath
 */
async function writeFastStartMp4(input, outputPath) {
  const output = new Output({
    // 'reserve' leaves room for the index at the start, instead of buffering the media data.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(outputPath, { chunkSize: BUFFER_BYTES }),
  });
  const options = { input, output, tags: {}, showWarnings: false };
  const conversion = await Conversion.init({ ...options, tracks: 'primary' });
  const hasVideo = conversion.utilizedTracks.some((track) => track.isVideoTrack());
  if (!hasVideo) throw new Error('The video track cannot be copied');
  await conversion.execute();
}

const input = new Input({
  formats: [MP4, QTFF],
  source: new FilePathSource(workerData.inputPath, { maxCacheSize: BUFFER_BYTES }),
});
try {
  const probe = await probeVideo(input);
  await writeFastStartMp4(input, workerData.outputPath);
  parentPort?.postMessage(probe);
} finally {
  input.dispose();
}
