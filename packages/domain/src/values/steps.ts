/** How much of some long work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

const STEP_MS = 50;

/** Array.map for long lists: it pauses now and then, so that the screen can draw and take taps. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  let stepEnds = performance.now() + STEP_MS;
  for (const item of items) {
    results.push(map(item, results.length));
    if (performance.now() < stepEnds) continue;
    onProgress?.(results.length / items.length);
    await new Promise((resolve) => setTimeout(resolve));
    stepEnds = performance.now() + STEP_MS;
  }
  return results;
}
