// Regenerates dev/sample/clips. It needs ffmpeg: npx tsx dev/tools/sampleClips/main.ts
import type { Size } from '@sumbi/core/media/sizes';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { PALETTES, type Palette } from '../../sample/illustration/subjects';
import { createSeededRandom } from '../../sample/seededRandom';
import {
  drawJellyfish,
  drawManta,
  drawSardineBall,
  drawTurtle,
  drawWhaleShark,
  type DrawAnimal,
} from './animals';
import { getWave, type Frame } from './frame';
import { drawOpenWater } from './water';

const FRAME_RATE = 24;
const FRAME_COUNT = 7 * FRAME_RATE;
const PORTRAIT = { width: 540, height: 960 };
const LANDSCAPE = { width: 960, height: 540 };

type Placement = [x: number, y: number, scale: number, rotationDeg: number, opacity: number];

interface Clip extends Size {
  palette: Palette;
  drawAnimal: DrawAnimal;
  placements: Placement[];
}

const CLIPS: Record<string, Clip> = {
  mantas: {
    ...PORTRAIT,
    palette: PALETTES.ocean,
    drawAnimal: drawManta,
    placements: [
      [130, 170, 70, 26, 0.35],
      [430, 590, 90, 12, 0.5],
      [262, 370, 215, 20, 1],
    ],
  },
  turtle: {
    ...PORTRAIT,
    palette: PALETTES.lagoon,
    drawAnimal: drawTurtle,
    placements: [
      [120, 180, 48, 40, 0.3],
      [262, 400, 185, 24, 1],
    ],
  },
  sardines: {
    ...PORTRAIT,
    palette: PALETTES.ocean,
    drawAnimal: drawSardineBall,
    placements: [[285, 330, 350, 0, 1]],
  },
  jellyfish: {
    ...PORTRAIT,
    palette: PALETTES.night,
    drawAnimal: drawJellyfish,
    placements: [
      [110, 190, 56, -10, 0.45],
      [440, 480, 66, 18, 0.5],
      [100, 570, 42, 6, 0.35],
      [285, 350, 190, 12, 1],
    ],
  },
  'whale-shark': {
    ...LANDSCAPE,
    palette: PALETTES.lagoon,
    drawAnimal: drawWhaleShark,
    placements: [[510, 280, 320, 78, 1]],
  },
};

function drawFrame(name: string, clip: Clip, progress: number): Buffer {
  const random = createSeededRandom(name);
  const pickBetween = (min: number, max: number): number =>
    min + random.nextFraction() * (max - min);
  const frame: Frame = { ...clip, progress, pickBetween };
  const animals = clip.placements.map(([x, y, scale, rotationDeg, opacity], index) => {
    const phase = index * 2;
    const position = `${x + 10 * getWave(frame, 1, phase)} ${y + 16 * getWave(frame, 1, phase + 2)}`;
    return `<g fill="url(#body)" opacity="${opacity}"
      transform="translate(${position}) rotate(${rotationDeg + 3 * getWave(frame, 1, phase + 1)}) scale(${scale})">
      ${clip.drawAnimal(frame, phase)}</g>`;
  });
  return Buffer.from(drawOpenWater(frame, animals.join('')));
}

function encodeClip(frames: Buffer[], outputPath: string): void {
  const ffmpegArguments = [
    ['-y', '-loglevel', 'error', '-f', 'image2pipe', '-framerate', String(FRAME_RATE), '-i', '-'],
    [
      '-f',
      'lavfi',
      '-i',
      'anoisesrc=color=brown:amplitude=0.3:seed=1,lowpass=420,tremolo=0.2857:0.6',
    ],
    ['-c:v', 'libx264', '-crf', '27', '-maxrate', '1100k', '-bufsize', '1100k'],
    ['-pix_fmt', 'yuv420p', '-c:a', 'aac', '-b:a', '24k'],
    ['-t', String(FRAME_COUNT / FRAME_RATE), '-movflags', '+faststart', outputPath],
  ];
  execFileSync('ffmpeg', ffmpegArguments.flat(), { input: Buffer.concat(frames) });
}

for (const [name, clip] of Object.entries(CLIPS)) {
  const basePath = fileURLToPath(new URL(`../../sample/clips/${name}`, import.meta.url));
  await sharp(drawFrame(name, clip, 0))
    .jpeg({ quality: 80 })
    .toFile(`${basePath}.jpg`);
  const frames = Array.from({ length: FRAME_COUNT }, (_, index) =>
    sharp(drawFrame(name, clip, index / FRAME_COUNT))
      .jpeg({ quality: 98 })
      .toBuffer(),
  );
  encodeClip(await Promise.all(frames), `${basePath}.mp4`);
}
