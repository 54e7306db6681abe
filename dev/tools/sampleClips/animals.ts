// Each animal faces up, is centred on the origin and is about two units long.
import { FULL_TURN, getWave, joinShapes, type Frame } from './frame';

export type DrawAnimal = (frame: Frame, phase: number) => string;

function mirrorShape(shape: string): string {
  return `${shape}<g transform="scale(-1 1)">${shape}</g>`;
}

export const drawManta: DrawAnimal = (frame, phase) => {
  const span = 0.9 + 0.13 * getWave(frame, 2, phase);
  const tipY = 0.1 + 0.12 * getWave(frame, 2, phase - 1.3);
  const gills = joinShapes(
    5,
    (index) => `M.07 ${index * 0.05 - 0.15}q.05 .025 ${0.11 - index * 0.01} 0`,
  );
  return `<path d="M-.02 .4Q0 .8 ${0.07 * getWave(frame, 2, phase - 2)} 1.12Q.015 .8 .02 .4Z"/>
    ${mirrorShape(`<path d="M-.004-.37L.085-.375Q.075-.52.12-.52Q.18-.47.17-.33
      C.42-.33 ${span * 0.8}-.2 ${span} ${tipY}C${span * 0.68} 0 .36.14.16.38Q.14.53.03.48H-.004Z"/>
      <path d="${gills}" fill="none" stroke="${frame.palette.water[1]}" stroke-opacity=".5" stroke-width=".009" stroke-linecap="round"/>`)}`;
};

export const drawTurtle: DrawAnimal = (frame, phase) =>
  mirrorShape(`
    <path transform="translate(.24 -.3) rotate(${4 + 26 * getWave(frame, 2, phase)})"
      d="M-.08-.02C.12-.2.34-.24.5-.14C.66-.04.78.14.8.3C.66.16.46.04.3.03Q.14.04 0 .14Z"/>
    <path transform="translate(.19 .46) rotate(${10 * getWave(frame, 2, phase - 1.5)})"
      d="M.06-.08C.22.02.26.2.18.33C.04.3-.06.16-.08.02Z"/>
    <path d="M-.004-.84C.1-.83.15-.7.125-.6Q.1-.52.17-.45C.36-.38.44-.16.42.06C.4.32.2.58.04.65L-.004.76Z"/>
    <path d="M0-.36C.2-.36.32-.2.31.04C.29.26.14.48 0 .52ZM0-.17L.28-.2M0 .02L.31.04M0 .2L.23.27"
      fill="none" stroke="${frame.palette.water[1]}" stroke-opacity=".35" stroke-width=".01"/>`);

export const drawWhaleShark: DrawAnimal = (frame, phase) => {
  const waistX = 0.05 * getWave(frame, 2, phase);
  const tailX = 0.11 * getWave(frame, 2, phase - 0.9);
  const spots = joinShapes(170, () => {
    const y = frame.pickBetween(-0.9, 0.3);
    const x = frame.pickBetween(-1, 1) * (0.2 - Math.abs(y + 0.5) * 0.14);
    return `<circle cx="${x + waistX * Math.max(0, y + 0.4)}" cy="${y}" r="${frame.pickBetween(0.003, 0.008)}"/>`;
  });
  return `${mirrorShape(`<path d="M.18-.55Q.46-.4.6-.1Q.36-.24.15-.24Z"/>`)}
    <g transform="translate(${waistX * 0.8} 0)">${mirrorShape('<path d="M.06.12Q.2.24.23.38L.04.33Z"/>')}</g>
    <path d="M0-1Q.17-1 .19-.9C.3-.5 ${waistX + 0.2} 0 ${tailX + 0.025} .84H${tailX - 0.025}
      C${waistX - 0.2} 0-.3-.5-.19-.9Q-.17-1 0-1Z"/>
    <path transform="translate(${tailX} .8) rotate(${-16 * getWave(frame, 2, phase - 2)})"
      d="M0-.06Q.16.1.22.42Q.08.2 0 .14Q-.07.2-.16.25Q-.11.06 0-.06Z"/>
    <g fill="${frame.palette.light}" fill-opacity=".6">${spots}</g>`;
};

export const drawJellyfish: DrawAnimal = (frame, phase) => {
  const pulse = getWave(frame, 3, phase);
  const [radius, top] = [0.5 + 0.06 * pulse, -0.72 + 0.07 * pulse];
  const drawStrand = (rootX: number, length: number, amplitude: number): string =>
    `<polyline points="${joinShapes(36, (step) => {
      const y = (step / 35) * length;
      const sway = amplitude * y * getWave(frame, 3, phase + rootX * 9 - y * 5);
      return `${rootX * (1 - y * 0.25) + sway},${y}`;
    })}"/>`;
  return `<radialGradient id="bell" cy=".75" r=".75"><stop stop-color="#fff0f8" stop-opacity=".95"/>
      <stop offset=".55" stop-color="#ff9ad5" stop-opacity=".8"/><stop offset="1" stop-color="#b48cff" stop-opacity=".6"/></radialGradient>
    <radialGradient id="glow"><stop stop-color="#ff9ad5" stop-opacity=".4"/><stop offset="1" stop-color="#b48cff" stop-opacity="0"/></radialGradient>
    <circle cy="-.15" r="1.1" fill="url(#glow)"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <g stroke="#e6d4ff" stroke-opacity=".55" stroke-width=".008">
        ${joinShapes(12, (index) => drawStrand(radius * (index / 6 - 0.92), frame.pickBetween(1.3, 2.1), 0.06))}</g>
      <g stroke="#ffb3de" stroke-opacity=".5" stroke-width=".055">
        ${joinShapes(4, (index) => drawStrand(index * 0.09 - 0.135, frame.pickBetween(0.8, 1.3), 0.1))}</g>
    </g>
    <path fill="url(#bell)" stroke="#ffe3f4" stroke-opacity=".7" stroke-width=".008"
      d="M${-radius} 0C-.56 ${top} .56 ${top} ${radius} 0${joinShapes(8, () => `q${-radius / 8} .08 ${-radius / 4} 0`)}Z"/>`;
};

export const drawSardineBall: DrawAnimal = (frame) =>
  joinShapes(900, () => {
    const radius = 0.26 + frame.pickBetween(0, 0.45) + frame.pickBetween(0, 0.45);
    const angle = frame.pickBetween(0, FULL_TURN) + FULL_TURN * frame.progress;
    const distance = radius * (1 + 0.08 * getWave(frame, 1, angle * 2));
    const isReflecting = getWave(frame, 3, frame.pickBetween(0, 3) + angle * 2) > 0.92;
    return `<path d="M1 0Q.2-.36-.6-.04L-1-.22-.88 0-1 .22-.6.04Q.2.36 1 0Z"
      transform="rotate(${(angle * 360) / FULL_TURN}) translate(0 ${-distance}) scale(${0.012 + radius * frame.pickBetween(0.02, 0.05)})"
      fill="${isReflecting ? frame.palette.light : frame.palette.rock}" fill-opacity="${frame.pickBetween(0.45, 0.95)}"/>`;
  });
