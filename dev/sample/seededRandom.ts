import seedrandom from 'seedrandom';

export interface SeededRandom {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number;
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createSeededRandom(seed: number | string): SeededRandom {
  const nextFraction = seedrandom(String(seed));
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
  };
}
