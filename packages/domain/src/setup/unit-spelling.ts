import leven from 'leven';
import { unitKey } from '../import/name-keys';
import { type StockType, unitOf } from '../model/stock-type';

/** Measures that are not each other, each with its spellings. */
const MEASURES = [
  'l|kl|ml millilitre milliliter|gal gallon',
  'g gram|kg kilo kilogram|t|ton|lb pound|oz ounce|cwt hundredweight|bu bushel',
  'bale|bag|sack|roll|round|drum|dose|pack|box|bin|can|tub|pail|block|load',
].flatMap((line) => line.split('|').map((spellings) => spellings.split(' ')));

function isSameWord(a: string, b: string): boolean {
  const [first, second] = [a, b].map((word) => MEASURES.find((each) => each.includes(word)));
  if (first && second) return first === second;
  const slips = /\d/.test(a + b) ? 0 : Math.min(2, Math.floor(Math.max(a.length, b.length) / 2));
  // A slip leads away from a known measure, so mending one never does: "L" is not "kL".
  return leven(a, b) <= (first ? 0 : slips);
}

type Counted = Pick<StockType, 'category' | 'unit'>;

/** Whether `to` only respells the unit: "L" as "litres", or "bles" as "bales", but not "bales" as "bags". */
export function countedAlike(from: Counted, to: Counted): boolean {
  const [was = [], now = []] = [from, to].map((each) =>
    unitOf(each)
      .split(/(\d[\d.,]*)|\s/)
      .filter(Boolean)
      .map(unitKey),
  );
  return (
    from.category === to.category &&
    was.length === now.length &&
    was.every((word, index) => isSameWord(word, now[index] ?? ''))
  );
}
