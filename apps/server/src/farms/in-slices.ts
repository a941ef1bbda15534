import { setImmediate } from 'node:timers/promises';

const ROWS_PER_SLICE = 50;

/**
 * Array.map that keeps giving way. The batch ahead holds the farm's lock, and would otherwise wait
 * between two of its statements for all of this one to be checked.
 */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(map(item)) % ROWS_PER_SLICE === 0) await setImmediate();
  }
  return results;
}
