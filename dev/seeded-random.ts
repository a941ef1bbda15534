import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** A whole number, with both ends included. */
  between: (least: number, most: number) => number;
  chance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  bytes: (count: number) => Uint8Array;
}

/** The same seed always gives the same run. */
export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Close seeds start alike.
  generator.jump();
  const between = (least: number, most: number): number => uniformInt(generator, least, most);
  return {
    between,
    chance: (probability) => between(0, 999_999) < probability * 1_000_000,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    bytes: (count) => Uint8Array.from({ length: count }, () => between(0, 255)),
  };
}
