import { addToGroup } from './group-by';

/** How much of some long work is done, from 0 to 1. It may throw, which stops the work. */
export type OnProgress = (share: number) => void;

const STEP_MS = 50;
/** Several quick passes over a list this long add up to a pause that is felt. */
const LONG_LIST = 10_000;

const letScreenAnswer = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** For one stage of the work, which takes it from one share to another. */
export function stageOf(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (share) => onProgress?.(from + share * (to - from));
}

/** Goes between passes over a list that are each too quick to need steps. */
export async function pauseIfLong({ length }: readonly unknown[]): Promise<void> {
  if (length >= LONG_LIST) await letScreenAnswer();
}

/** A loop that pauses now and then, so that the screen can draw and take taps. */
export async function inSteps<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => unknown,
  onPause?: (done: number) => void,
): Promise<void> {
  let done = 0;
  let stepEnds = performance.now() + STEP_MS;
  for (const item of items) {
    visit(item, done++);
    if (performance.now() < stepEnds) continue;
    onPause?.(done);
    await letScreenAnswer();
    stepEnds = performance.now() + STEP_MS;
  }
}

export async function forEachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => unknown,
  onProgress?: OnProgress,
): Promise<void> {
  await pauseIfLong(items);
  await inSteps(items, visit, (done) => onProgress?.(done / items.length));
  await pauseIfLong(items);
}

export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results = new Array<Result>(items.length);
  await forEachInSteps(items, (item, index) => (results[index] = map(item, index)), onProgress);
  return results;
}

/** `mapInSteps`, without the results that are undefined. */
export async function collectInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result | undefined,
  onProgress?: OnProgress,
): Promise<Result[]> {
  // A long list that grows leaves twice its size behind in outgrown copies.
  const results = new Array<Result>(items.length);
  let count = 0;
  const collect = (item: Item): void => {
    const result = map(item);
    if (result !== undefined) results[count++] = result;
  };
  await forEachInSteps(items, collect, onProgress);
  results.length = count;
  return results;
}

/** Gives the list itself if all of it is kept. */
export async function filterInSteps<Item>(
  items: readonly Item[],
  keep: (item: Item) => unknown,
  onProgress?: OnProgress,
): Promise<readonly Item[]> {
  let kept: Item[] | undefined;
  const sort = (item: Item, index: number): unknown =>
    keep(item) ? kept?.push(item) : (kept ??= items.slice(0, index));
  await forEachInSteps(items, sort, onProgress);
  return kept ?? items;
}

export async function groupInSteps<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  await forEachInSteps(items, (item) => addToGroup(groups, keyOf(item), item));
  return groups;
}
