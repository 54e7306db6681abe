import type { ProgressListener } from './logFile';

const ITEMS_PER_SLICE = 20;

/** Maps `items`, and awaits `onProgress` after each slice. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % ITEMS_PER_SLICE === 0) await onProgress?.(results.length / items.length);
  }
  return results;
}

/** Returns a listener for one stage, which covers `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
