// The geometry of SeaScene, in the units of its view box.

export const SCENE_SIZE = { width: 1600, height: 340 };

type Placement = [x: number, y: number, scale: number];

function formatTransform([x, y, scale]: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export const SHAPES = {
  farReef:
    'M0 340V236q60-34 130-8t140 6q70-40 150-12t130 34q80 22 170 14t130-14q40-8 64-34t70-22q50 4 76 30t110 14q70-34 150-16t130 4q80-30 150-4V340z',
  nearReef:
    'M0 340V292q70-26 140-4t130 2q60-26 130-6t140 20q110 12 200 6t130-12q30-4 50-20t60-14q40 2 66 22t104 12q70-28 150-10t140 6q80-26 160-4V340z',
  kelp: 'M0 0c-9-22 7-34-1-56s4-34 3-50c8 18-2 30 6 50S3-22 6 0zM10 0c-3-16 10-24 7-40s6-22 9-32c1 14-5 20-2 34S14-16 16 0z',
  coral:
    'M0 0v-22q0-8-8-14t-8-18M0-20q2-10 10-14t8-18M0-22v-26M0-8q-14-2-20-12t-8-14M0-10q14 0 22-10t8-14M-9-37q-8 0-14-6M0-38q6-6 7-20',
  fish: 'M-9 0q7-6 14-1l5-3-1 4 1 4-5-3q-7 5-14-1z',
  manta:
    'M-8-26q2 6 8 6t8-6l3 8Q36-16 62 8 34 4 18 16q-6 6-16 10L0 70-2 26q-10-4-16-10Q-34 4-62 8q26-24 51-26z',
  diverStrokes: [
    ['M-47-6h0.1', 17],
    ['M-30 0q18 4 36 3', 18],
    ['M6 4l30 7 27-5', 11],
    ['M6 1l28-3 21-19', 11],
    ['M-28 4l-9 17-21 3', 7],
    ['M-32-14q-8-8-16-3t-6 19', 1.8],
  ] satisfies [path: string, strokeWidth: number][],
  diverTank: 'M-27-13l27 2.5',
  diverMask: 'M-53.5-9l-0.8 3.5',
  diverFins: 'M60 1q20-2 44 2l-3 13Q80 10 62 11zM51-25q16-11 40-17l3 13Q72-25 58-17z',
};

const RAY_SPANS: [x: number, width: number][] = [
  [160, 40],
  [330, 22],
  [520, 46],
  [790, 20],
  [850, 44],
  [950, 26],
  [1090, 50],
  [1300, 24],
  [1480, 44],
];

export const LIGHT_RAYS = RAY_SPANS.map(
  ([x, width]) => `M${x} 0h${width}l-50 290h${-width * 2.2}z`,
);

const SCHOOL_OFFSETS: Placement[] = [
  [0, 0, 1],
  [24, -12, 0.85],
  [28, 11, 0.9],
  [50, -1, 1],
  [56, -22, 0.7],
  [62, 19, 0.7],
  [80, -10, 0.75],
  [90, 8, 0.6],
];

function placeSchool(originX: number, originY: number): string[] {
  return SCHOOL_OFFSETS.map(([x, y, scale]) => formatTransform([originX + x, originY + y, scale]));
}

export const FISH = [...placeSchool(650, 116), ...placeSchool(1050, 170), ...placeSchool(250, 170)];

export const KELPS = (
  [
    [180, 300, 0.9],
    [400, 292, 1.1],
    [962, 272, 0.85],
    [1010, 276, 1.15],
    [1330, 298, 1],
  ] satisfies Placement[]
).map(formatTransform);

export const CORALS = (
  [
    [90, 284, 0.8],
    [340, 282, 1],
    [500, 304, 0.7],
    [934, 274, 0.75],
    [1110, 302, 0.8],
    [1240, 286, 1.1],
    [1500, 286, 0.9],
  ] satisfies Placement[]
).map(formatTransform);

export const BUBBLES: [x: number, y: number, radius: number][] = [
  [816, 128, 2],
  [821, 116, 3],
  [814, 102, 4],
  [825, 86, 5],
  [815, 66, 6.5],
  [832, 56, 3],
  [826, 36, 8.5],
];
