import { looseKey, nameStem } from './name-keys';

const SHORTEST_WITH_A_SLIP = 4;

/** Two names with one of these in common are a letter apart, or have two letters swapped. */
function withOneLetterGone(stem: string): string[] {
  return [...stem.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) =>
    word.length < SHORTEST_WITH_A_SLIP
      ? []
      : // Never the first letter: "Hill" is not "Mill".
        Array.from(
          { length: word.length - 1 },
          (_, at) => stem.slice(0, index + at + 1) + stem.slice(index + at + 2),
        ),
  );
}

function spellingsOf(name: string): string[] {
  return [nameStem(name), nameStem(looseKey(name).replace(/(\D)[ -](?=\D)/g, '$1'))];
}

/** Finds the name that a new one may be another spelling of, without comparing every pair. */
export class CloseNames {
  private readonly bySpelling = new Map<string, string>();
  private readonly bySlip = new Map<string, string>();

  constructor(farmNames: readonly string[]) {
    for (const name of farmNames) {
      this.add(name);
      const stem = nameStem(name);
      for (const key of [stem, ...withOneLetterGone(stem)]) this.bySlip.set(key, name);
    }
  }

  /** A name of the file's own is matched only by its spellings, since two of them may well differ by a letter. */
  add(name: string): void {
    for (const key of spellingsOf(name)) {
      if (!this.bySpelling.has(key)) this.bySpelling.set(key, name);
    }
  }

  closeTo(name: string): string | undefined {
    const stem = nameStem(name);
    return [
      ...spellingsOf(name).map((key) => this.bySpelling.get(key)),
      ...[stem, ...withOneLetterGone(stem)].map((key) => this.bySlip.get(key)),
    ].find(Boolean);
  }
}
