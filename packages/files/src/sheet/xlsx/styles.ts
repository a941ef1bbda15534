import type { WorkbookParts } from './parts';

/** What a cell's style shows its number as. */
export type ShownAs = 'date' | 'percentage' | undefined;

const BUILT_IN_PERCENTAGES = [9, 10];
/** From and to. All but the first are mostly those of Asian locales. */
const BUILT_IN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
/** Excel's own limit is lower. */
const MOST_STYLES = 100_000;

function shownAs(id: number, code: string | undefined): ShownAs {
  if (code === undefined) {
    if (BUILT_IN_PERCENTAGES.includes(id)) return 'percentage';
    return BUILT_IN_DATES.some(([from, to]) => id >= from && id <= to) ? 'date' : undefined;
  }
  // Quoted words, escaped letters, padding, colours and locales say nothing of the number.
  const symbols = code.replace(/"[^"]*"|[\\_*].|\[[^[\]]*\]|general/gi, '');
  if (/[0#] ?%/.test(symbols)) return 'percentage';
  return /[dmyh]/i.test(symbols) && /^([^a-z0#?]|[dmyhsape]|\.0+)*$/i.test(symbols)
    ? 'date'
    : undefined;
}

/** By the number that a cell gives for its style. */
export async function readStyles(parts: WorkbookParts, path: string): Promise<ShownAs[]> {
  const formats = new Map<number, ShownAs>();
  const styles: ShownAs[] = [];
  let list = '';
  await parts.visit(path, {
    open(tag, attributes, decode) {
      if (tag === 'numFmts' || tag === 'cellXfs') list = tag;
      if (!list || formats.size + styles.length > MOST_STYLES) return;
      const { numFmtId, formatCode = '' } = attributes();
      const id = Number(numFmtId);
      if (tag === 'numFmt') formats.set(id, shownAs(id, decode(formatCode)));
      if (tag === 'xf') styles.push(formats.has(id) ? formats.get(id) : shownAs(id, undefined));
    },
    close(tag) {
      if (tag === list) list = '';
    },
  });
  return styles;
}
