import { FULL_TURN, getWave, joinShapes, type Frame } from './frame';

const SUN_Y_FRACTION = 0.2;

function drawRays(frame: Frame): string {
  const length = Math.max(frame.width, frame.height);
  return joinShapes(70, () => {
    const phase = frame.pickBetween(0, FULL_TURN);
    const angleDeg = frame.pickBetween(0, 360) + 2.5 * getWave(frame, 1, phase);
    const halfWidth = length * frame.pickBetween(0.012, 0.07);
    return `<path d="M0 0L${-halfWidth} ${length}H${halfWidth}Z" transform="rotate(${angleDeg})"
      fill="url(#ray)" fill-opacity="${0.075 + 0.06 * getWave(frame, 2, phase)}"/>`;
  });
}

function drawRipples(frame: Frame): string {
  return joinShapes(190, () => {
    const angle = frame.pickBetween(0, FULL_TURN);
    const distance = frame.pickBetween(15, 300);
    const wave = getWave(frame, 3, frame.pickBetween(0, FULL_TURN));
    return `<ellipse cx="${Math.cos(angle) * distance + wave * 7}" cy="${Math.sin(angle) * distance * 0.62}"
      rx="${frame.pickBetween(14, 44) + wave * 8}" ry="${3.4 + wave * 1.8}"
      fill="${frame.palette.light}" fill-opacity="${(1 - distance / 300) * (0.22 + wave * 0.16)}"/>`;
  });
}

/** The particles drift past, which makes a centred animal appear to swim forward. */
function drawParticles(frame: Frame): string {
  return joinShapes(90, () => {
    const age = (frame.pickBetween(0, 1) + frame.progress) % 1;
    const radius = frame.pickBetween(0.7, 2.4);
    return `<circle cx="${frame.pickBetween(0, frame.width) - age * radius * 36}"
      cy="${frame.pickBetween(-100, frame.height) + age * radius * 60}" r="${radius}"
      fill="${frame.palette.light}" fill-opacity="${Math.sin(age * Math.PI) * 0.5}"/>`;
  });
}

/** Returns one frame as SVG: open water seen from below, with `animals` against the sun. */
export function drawOpenWater(frame: Frame, animals: string): string {
  const { width, height, palette } = frame;
  const [surface, middle, bottom] = palette.water;
  const [sunX, sunY] = [width * 0.58, height * SUN_Y_FRACTION];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="water" gradientUnits="userSpaceOnUse" cx="${sunX}" cy="${sunY}" r="880">
      <stop stop-color="${palette.light}"/><stop offset=".15" stop-color="${surface}"/>
      <stop offset=".42" stop-color="${middle}"/><stop offset=".76" stop-color="${bottom}"/>
      <stop offset="1" stop-color="${palette.rock}"/></radialGradient>
    <linearGradient id="ray" x2="0" y2=".8"><stop stop-color="${palette.light}"/>
      <stop offset="1" stop-color="${palette.light}" stop-opacity="0"/></linearGradient>
    <radialGradient id="body" gradientUnits="userSpaceOnUse" cx="0" cy=".1" r="1.25">
      <stop offset=".2" stop-color="${palette.rock}"/><stop offset="1" stop-color="${bottom}"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#water)"/>
    <g transform="translate(${sunX} ${sunY})">${drawRays(frame)}${drawRipples(frame)}</g>
    ${animals}${drawParticles(frame)}
  </svg>`;
}
