import { createRequire } from 'node:module';
import type { SeededRandom } from '../seededRandom';
import { PALETTES, type Palette, type Subject } from './subjects';

const ICON_SIZE = 512;
const FISH_PATH = 'M1 0Q.3-.52-.55-.07L-1-.34-.86 0-1 .34-.55.07Q.3.52 1 0Z';
/** Where the smaller copies of a subject swim, as fractions of the canvas. */
const COMPANION_POSITIONS = [
  [0.17, 0.25],
  [0.85, 0.56],
  [0.86, 0.17],
] as const;

interface Scene {
  width: number;
  height: number;
  /** The shorter edge. Sizes are fractions of it. */
  unit: number;
  sunX: number;
  palette: Palette;
  subject: Subject;
  random: SeededRandom;
  pickBetween(min: number, max: number): number;
}

interface Placement {
  x: number;
  y: number;
  size: number;
  fill: string;
  rotationDeg?: number;
  opacity?: number;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function transformShape(shape: string, placement: Placement): string {
  const { x, y, size, fill, rotationDeg = 0, opacity = 1 } = placement;
  return `<g fill="${fill}" fill-opacity="${opacity}"
    transform="translate(${x} ${y}) rotate(${rotationDeg}) scale(${size})">${shape}</g>`;
}

function drawIcon(name: string, placement: Placement): string {
  const { icons } = createRequire(import.meta.url)('@iconify-json/game-icons/icons.json');
  const body: string = icons[name].body.replaceAll('fill="currentColor"', '');
  const centered = `<g transform="translate(-.5 -.5) scale(${1 / ICON_SIZE})">${body}</g>`;
  return transformShape(centered, placement);
}

function drawFish(placement: Placement): string {
  return transformShape(`<path d="${FISH_PATH}"/>`, placement);
}

function defineGradients({ height, sunX, palette, subject }: Scene): string {
  const [surface, middle, bottom] = palette.water;
  const fadeLight = (opacity: number): string =>
    `<stop stop-color="${palette.light}" stop-opacity="${opacity}"/>
    <stop offset="1" stop-color="${palette.light}" stop-opacity="0"/>`;
  return `<defs>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${surface}"/>
      <stop offset=".42" stop-color="${middle}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <radialGradient id="sun" gradientUnits="userSpaceOnUse" cx="${sunX}" cy="0" r="${height * 0.42}">
      ${fadeLight(0.85)}</radialGradient>
    <linearGradient id="ray" x2="0" y2="1">${fadeLight(0.24)}</linearGradient>
    <linearGradient id="subject" x1=".7" x2=".3" y2="1"><stop stop-color="${subject.colors[0]}"/>
      <stop offset="1" stop-color="${subject.colors[1]}"/></linearGradient>
  </defs>`;
}

function drawWater({ width, height, unit, sunX, pickBetween }: Scene): string {
  const rays = repeatShape(9, (index) => {
    const endX = sunX + (index - 4 + pickBetween(-0.4, 0.4)) * width * 0.2;
    const endY = height * pickBetween(0.6, 1);
    const halfWidth = unit * pickBetween(0.03, 0.11);
    return `<path fill="url(#ray)"
      d="M${sunX} ${-height * 0.25}L${endX - halfWidth} ${endY}H${endX + halfWidth}Z"/>`;
  });
  return `<rect width="100%" height="100%" fill="url(#water)"/>
    <rect width="100%" height="100%" fill="url(#sun)"/>${rays}`;
}

function drawDistantSchool(scene: Scene, fill: string, centerY: number): string {
  const { width, unit, pickBetween } = scene;
  const phase = pickBetween(0, 2 * Math.PI);
  const centerX = width * pickBetween(0.2, 0.8);
  return repeatShape(60, () => {
    const offset = pickBetween(-0.5, 0.5) + pickBetween(-0.5, 0.5);
    return drawFish({
      x: centerX + offset * width * 0.55,
      y: centerY + unit * (Math.sin(phase + offset * 3) * 0.09 + pickBetween(-0.055, 0.055)),
      size: unit * pickBetween(0.009, 0.019),
      rotationDeg: Math.cos(phase + offset * 3) * 25,
      opacity: pickBetween(0.18, 0.5),
      fill,
    });
  });
}

function drawCirclingSchool({ width, height, unit, subject, random, pickBetween }: Scene): string {
  return repeatShape(520, () => {
    const angle = pickBetween(0, 2 * Math.PI);
    const radius = unit * (0.07 + pickBetween(0, 0.2) + pickBetween(0, 0.2));
    return drawFish({
      x: width / 2 + Math.cos(angle) * radius * 1.1,
      y: height * 0.4 + Math.sin(angle) * radius * 0.85,
      size: unit * 0.008 + radius * pickBetween(0.03, 0.07),
      rotationDeg: (angle * 180) / Math.PI + 96,
      opacity: pickBetween(0.5, 0.95),
      fill: random.pickItem(subject.colors),
    });
  });
}

function drawSubject(scene: Scene): string {
  const { width, height, unit, palette, subject, pickBetween } = scene;
  const { icon, rotationDeg = 0, companionCount = 0, isOnSeabed } = subject;
  if (!icon) return drawCirclingSchool(scene);
  const companions = COMPANION_POSITIONS.slice(0, companionCount).map(([x, y]) =>
    drawIcon(icon, {
      x: width * x,
      y: height * y,
      size: unit * pickBetween(0.12, 0.2),
      rotationDeg: rotationDeg + pickBetween(-12, 12),
      fill: palette === PALETTES.night ? subject.colors[1] : palette.water[2],
      opacity: 0.42,
    }),
  );
  const size = unit * (isOnSeabed ? 0.66 : pickBetween(0.46, 0.54));
  const foreground = drawIcon(icon, {
    x: width * pickBetween(0.46, 0.54),
    y: isOnSeabed ? height * 0.97 - size / 2 : height * 0.44,
    size,
    rotationDeg: rotationDeg + pickBetween(-8, 8),
    fill: 'url(#subject)',
  });
  return companions.join('') + foreground;
}

function drawTubeSponge(placement: Placement): string {
  const tubes = [-20, -3, 15].map((angleDeg, index) => {
    const top = index === 1 ? -0.2 : -0.02;
    return `<g transform="rotate(${angleDeg} 0 .55)">
      <path d="M-.035.55L-.07 ${top}A.07.04 0 0 1 .07 ${top}L.035.55Z"/>
      <ellipse cy="${top}" rx=".048" ry=".022" fill="#000" fill-opacity=".35"/></g>`;
  });
  return transformShape(tubes.join(''), placement);
}

/** A ridge that rises towards both edges. Without `hazeOpacity` it is near, with coloured corals. */
function drawReef(scene: Scene, baseline: number, hazeOpacity?: number): string {
  const { width, height, unit, palette, random, pickBetween } = scene;
  const phase = pickBetween(0, 2 * Math.PI);
  const lowestX = pickBetween(0.35, 0.65);
  const getRidgeY = (x: number): number =>
    height * baseline -
    unit * (hazeOpacity ? 0.6 : 0.36) * (x - lowestX) ** 2 +
    unit * (Math.sin(phase + x * 11) * 0.016 - Math.abs(Math.sin(phase + x * 23)) * 0.014);
  const outline = repeatShape(121, (step) => `L${(width * step) / 120} ${getRidgeY(step / 120)}`);
  const growthCount = 15;
  const growth = repeatShape(growthCount, (index) => {
    const x = (index + pickBetween(0, 1)) / growthCount;
    const size = unit * (0.06 + Math.abs(x - 0.5) * pickBetween(0.16, hazeOpacity ? 0.26 : 0.46));
    const placement = {
      x: width * x,
      y: getRidgeY(x) - size * 0.32,
      size,
      rotationDeg: pickBetween(-8, 8),
      fill: hazeOpacity ? palette.rock : random.pickItem(palette.corals),
    };
    const icon = random.pickItem(['coral', 'coral', 'high-grass', null]);
    return icon ? drawIcon(icon, placement) : drawTubeSponge(placement);
  });
  return `<g opacity="${hazeOpacity ?? 1}">${growth}
    <path fill="${palette.rock}" d="M0 ${height}${outline}V${height}Z"/></g>`;
}

function drawBubbles({ width, height, unit, pickBetween }: Scene): string {
  const columnX = width * pickBetween(0.08, 0.24);
  return repeatShape(16, (index) => {
    const x = columnX + unit * pickBetween(-0.003, 0.003) * (index + 3);
    const y = height * (0.7 - index * 0.042 + pickBetween(-0.012, 0.012));
    return `<circle cx="${x}" cy="${y}" r="${unit * pickBetween(0.003, 0.005 + index * 0.0008)}"
      fill="#fff" fill-opacity=".16" stroke="#fff" stroke-opacity=".55" stroke-width="1.5"/>`;
  });
}

/** Returns an underwater scene as SVG. It uses no filters, which are slow to rasterize. */
export function drawIllustration(
  subject: Subject,
  { width, height }: { width: number; height: number },
  random: SeededRandom,
): string {
  const pickBetween = (min: number, max: number): number =>
    min + random.nextFraction() * (max - min);
  const palette = PALETTES[random.pickItem(subject.palettes)];
  const sunX = width * pickBetween(0.3, 0.8);
  const unit = Math.min(width, height);
  const scene = { width, height, unit, sunX, palette, subject, random, pickBetween };
  const mirror = random.pickItem(['', `transform="matrix(-1 0 0 1 ${width} 0)"`]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${defineGradients(scene)}
    <g ${mirror}>
      ${drawWater(scene)}
      ${drawReef(scene, 0.8, 0.2)}
      ${drawDistantSchool(scene, palette.rock, height * 0.24)}
      ${drawReef(scene, 0.88, 0.42)}
      ${subject.icon ? drawDistantSchool(scene, palette.light, height * 0.62) : ''}
      ${drawSubject(scene)}
      ${drawBubbles(scene)}
      ${drawReef(scene, 0.96)}
    </g>
  </svg>`;
}
