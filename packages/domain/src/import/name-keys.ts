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
export function usualSpellings(names: Iterable<string | undefined>): Map<string, string> {
  const times = new Map<string, number>();
  for (const name of names) if (name) times.set(name, (times.get(name) ?? 0) + 1);
  const rarestFirst = [...times].reverse().sort(([, a], [, b]) => a - b);
  return new Map(rarestFirst.map(([name]) => [looseKey(name), name]));
}
