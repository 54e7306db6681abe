export interface Palette {
  /** Water colours from the surface to the bottom. */
  water: [string, string, string];
  light: string;
  rock: string;
  corals: string[];
}

export const PALETTES = {
  lagoon: {
    water: ['#7ff0e4', '#12a9c9', '#075a96'],
    light: '#f4fff4',
    rock: '#06325c',
    corals: ['#ff7b6b', '#ffc15e', '#ff9ec4', '#5ee6b8'],
  },
  ocean: {
    water: ['#6fd6ff', '#1479d6', '#0a2f7a'],
    light: '#eafaff',
    rock: '#061a4a',
    corals: ['#ff8a5c', '#ffd166', '#c792ff', '#4fd8d0'],
  },
  kelp: {
    water: ['#c4f5c0', '#1fae9c', '#07505f'],
    light: '#fffbd9',
    rock: '#042c3a',
    corals: ['#ff8f70', '#f7d060', '#f2729f', '#a5e887'],
  },
  dusk: {
    water: ['#ffc9a3', '#5b7fd6', '#1d2470'],
    light: '#fff1d6',
    rock: '#120f45',
    corals: ['#ff7aa8', '#ffb067', '#b48cff', '#62d5e8'],
  },
  night: {
    water: ['#2f6fc0', '#15307c', '#090f3a'],
    light: '#9fe4ff',
    rock: '#040722',
    corals: ['#f0609e', '#8f7bff', '#35d0d6', '#ff9d6b'],
  },
} satisfies Record<string, Palette>;

export interface Subject {
  /** A game-icons name. Without one, a school of fish is the subject. */
  icon?: string;
  /** The fill, from its lit side to its shaded side. */
  colors: [string, string];
  palettes: (keyof typeof PALETTES)[];
  rotationDeg?: number;
  /** How many smaller copies swim in the distance. */
  companionCount?: number;
  isOnSeabed?: boolean;
}

export const SUBJECTS = {
  turtle: {
    icon: 'sea-turtle',
    colors: ['#fff0b3', '#f2a541'],
    palettes: ['lagoon', 'ocean'],
    rotationDeg: 12,
    companionCount: 1,
  },
  manta: {
    icon: 'manta-ray',
    colors: ['#123f7d', '#050f33'],
    palettes: ['ocean', 'lagoon'],
    companionCount: 2,
  },
  octopus: { icon: 'octopus', colors: ['#ffb08a', '#f0476b'], palettes: ['night', 'kelp'] },
  jellyfish: {
    icon: 'jellyfish',
    colors: ['#ffe3f4', '#c77dff'],
    palettes: ['night'],
    rotationDeg: 14,
    companionCount: 3,
  },
  seahorse: { icon: 'seahorse', colors: ['#ffe98a', '#ff8c42'], palettes: ['kelp', 'night'] },
  dolphin: {
    icon: 'dolphin',
    colors: ['#2a3a8f', '#0e1250'],
    palettes: ['dusk'],
    rotationDeg: 15,
    companionCount: 3,
  },
  angelfish: {
    icon: 'tropical-fish',
    colors: ['#fff59d', '#ffb300'],
    palettes: ['ocean', 'lagoon'],
    companionCount: 3,
  },
  shrimp: { icon: 'shrimp', colors: ['#ffd9c7', '#ff5d5d'], palettes: ['night', 'kelp'] },
  wreck: {
    icon: 'anchor',
    colors: ['#e39a5b', '#6e3420'],
    palettes: ['kelp', 'ocean'],
    rotationDeg: 20,
    isOnSeabed: true,
  },
  school: { colors: ['#ffffff', '#0b2f6b'], palettes: ['ocean', 'lagoon', 'dusk'] },
  coral: {
    icon: 'coral',
    colors: ['#ffb3c7', '#f03e6e'],
    palettes: ['lagoon', 'ocean', 'kelp'],
    isOnSeabed: true,
  },
} satisfies Record<string, Subject>;

export type SubjectName = keyof typeof SUBJECTS;
