import { readTag } from '../animals/tags';

/** Keys from a reader and from a hand, run together. */
export interface Typing {
  text: string;
  /** The places in the text where the keys stopped for a moment. */
  pauses: readonly number[];
  /** The last electronic tag as it was typed. A reader types each one the same way. */
  like?: string;
}

export interface Piece {
  text: string;
  /** Absent on what lies between tags. A doubtful one may be the start of something longer. */
  tag?: 'sure' | 'doubtful';
}

interface Split {
  pieces: Piece[];
  score: number;
}

/** From `3D6.00076C2BA9` to `A 00000 0 982 000124529577`, and a little more. */
const TAG_LENGTHS = Array.from({ length: 15 }, (_, more) => 14 + more);
/** Among digits alone, a point belongs to a weight. */
const NOT_A_TAG = /^\W|\W$|^[\d ]*\.[\d. ]*$/;
const LONGEST_BETWEEN = 24;
const FIRST_MAKER = 900;
const ANIMAL_NUMBERS = 2 ** 38;
const WEIGHT = /^([1-9]\d{0,3}([.,]\d{0,2})?)?$/;

/** How much each sign counts towards a tag beginning at one place and not at the next. */
const SIGNS = {
  aTag: 8,
  inRange: 6,
  likeTheLast: 5,
  afterPause: 2,
  unbroken: 2,
  maker: 2,
  last: 1,
};
const NOT_A_WEIGHT = -3;

function tagsAt(start: number, { text, pauses, like }: Typing): (Piece & { score: number })[] {
  return TAG_LENGTHS.flatMap((length) => {
    const end = start + length;
    const typed = text.slice(start, end);
    const read = end > text.length || NOT_A_TAG.test(typed) ? undefined : readTag(typed);
    if (!read || !('eid' in read)) return [];
    const seen: Record<keyof typeof SIGNS, boolean> = {
      aTag: true,
      inRange: Number(read.eid.slice(3)) < ANIMAL_NUMBERS,
      likeTheLast: like?.length === typed.length && like.startsWith(typed.slice(0, 4)),
      afterPause: pauses.includes(start),
      unbroken: !pauses.some((at) => at > start && at < end),
      maker: Number(read.eid.slice(0, 3)) >= FIRST_MAKER,
      last: end === text.length,
    };
    const score = (Object.keys(SIGNS) as (keyof typeof SIGNS)[]).reduce(
      (sum, sign) => sum + (seen[sign] ? SIGNS[sign] : 0),
      0,
    );
    const sure = seen.unbroken || (seen.inRange && (seen.maker || seen.likeTheLast));
    return { text: typed, tag: sure ? 'sure' : 'doubtful', score };
  });
}

function between(typed: string): Split {
  const text = typed.trim();
  return { pieces: text ? [{ text }] : [], score: WEIGHT.test(text) ? 0 : NOT_A_WEIGHT };
}

/**
 * Finds the electronic tags in what was typed, and what lies between them. Some readers send no
 * Enter, and a tag can arrive hard behind a weight, so every cut is tried and the likeliest is kept.
 */
export function splitTyping(typing: Typing): Piece[] {
  const { text } = typing;
  const tags = Array.from(text, (_, start) => tagsAt(start, typing));
  const bestFrom: Split[] = [];
  for (let from = text.length; from >= 0; from -= 1) {
    let best = between(text.slice(from));
    // From the right, so that a zero which could be either's stays with the weight.
    for (let start = from + LONGEST_BETWEEN; start >= from; start -= 1) {
      for (const { score: tagScore, ...tag } of tags[start] ?? []) {
        const before = between(text.slice(from, start));
        const after = bestFrom[start + tag.text.length] as Split;
        const score = before.score + tagScore + after.score;
        if (score > best.score) best = { pieces: [...before.pieces, tag, ...after.pieces], score };
      }
    }
    bestFrom[from] = best;
  }
  return (bestFrom[0] as Split).pieces;
}
