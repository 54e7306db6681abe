/** The mark on a 100 by 100 grid: a breath rising as bubbles above two waves. */
export const BRAND_MARK = {
  wavePaths: ['M18 61 q8 -9 16 0 t16 0 t16 0 t16 0', 'M26 78 q8 -9 16 0 t16 0 t16 0'],
  waveStrokeWidth: 7,
  bubbles: [
    { cx: 37, cy: 42, r: 4 },
    { cx: 49, cy: 33, r: 5.5 },
    { cx: 65, cy: 24, r: 7.5 },
  ],
};
