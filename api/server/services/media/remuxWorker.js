// @ts-check
// The entry point of a worker thread, which Node loads without a TypeScript loader.
import {
  Conversion,
  EncodedPacketSink,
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

/**
 * @param {Input} input
 * @returns {Promise<import('./videos').VideoProbe>}
 */
async function probeVideo(input) {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!track || (codec !== 'avc' && codec !== 'hevc')) throw new Error('No H.264 or HEVC track');
  const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
  if (!lastPacket) throw new Error('The file ends before its last video packet');
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: await input.computeDuration(),
    codecString: (await track.getCodecParameterString()) ?? '',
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
  await (await Conversion.init({ ...options, tracks: 'primary' })).execute();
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
