// Renders the app icon, adaptive icon and favicon from the brand mark: tsx dev/tools/generateBrandAssets.ts
import { BRAND_MARK } from '@sumbi/app/src/config/brandMark';
import { lightColors } from '@sumbi/app/src/config/tokens';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const { brandStart, brandEnd, onMedia } = lightColors;

function buildBackground(cornerRadius: number): string {
  return `<linearGradient id="sea" x1="0" y1="1" x2="1" y2="0">
    <stop stop-color="${brandStart}"/><stop offset="1" stop-color="${brandEnd}"/>
  </linearGradient><rect width="100" height="100" rx="${cornerRadius}" fill="url(#sea)"/>`;
}

function buildMark(scale: number): string {
  const bubbles = BRAND_MARK.bubbles.map(
    ({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`,
  );
  return `<g fill="${onMedia}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${BRAND_MARK.wavePaths.join(' ')}" fill="none" stroke="${onMedia}"
      stroke-width="${BRAND_MARK.waveStrokeWidth}" stroke-linecap="round"/>${bubbles.join('')}</g>`;
}

async function writeAsset(fileName: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  const outputPath = fileURLToPath(new URL(`../../app/assets/${fileName}`, import.meta.url));
  await sharp(Buffer.from(svg)).png().toFile(outputPath);
}

await writeAsset('icon.png', 1024, buildBackground(0) + buildMark(0.9));
// Android masks an adaptive icon to its central two thirds.
await writeAsset('adaptive-icon.png', 1024, buildMark(0.6));
await writeAsset('favicon.png', 96, buildBackground(28) + buildMark(1));
