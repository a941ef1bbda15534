import { nameKey } from '../model/setup';

/**
 * Equal for names that a file means as one. A full stop after a name is a slip of typing, and a
 * phone curls the apostrophe that a computer leaves straight.
 */
export function looseKey(name: string): string {
  return nameKey(name.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/\.$/, '');
}

export function unitKey(unit: string): string {
  return looseKey(unit)
    .replace(/(.)s$/, '$1')
    .replace(/^(lit(re|er)|ltr)$/, 'l')
    .replace(/^tonne$/, 't');
}

/** The way that each name is most often written, by its `looseKey`. The first wins a tie. */
export function usualSpellings(times: ReadonlyMap<string, number>): Map<string, string> {
  const rarestFirst = [...times].reverse().sort(([, a], [, b]) => a - b);
  return new Map(rarestFirst.map(([name]) => [looseKey(name), name]));
}

const FILLER = /^(the|paddock|pdk|padd?|field|pasture|ltd|limited|inc|co)$/;

function singular(word: string): string {
  return word
    .replace(/lves$/, 'lf')
    .replace(/ies$/, 'y')
    .replace(/(..[^s])s$/, '$1');
}

/** Equal for "Ewe" and "Ewes", "The river paddock" and "River", or "Steers R2" and "R2 steers". */
export function nameStem(name: string): string {
  const key = looseKey(name);
  const words = key.replace(/['.]/g, '').match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  const telling = words.filter((word) => !FILLER.test(word)).map(singular);
  // "Block 1.2" is not "Block 2.1" or "Block 12".
  const numbers = key.match(/[<>+]|\d+/g) ?? [];
  return [...telling.filter((word) => !/\d/.test(word)).sort(), ...numbers].join(' ') || key;
}
