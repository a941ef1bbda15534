import type { Answers } from '@stockbook/domain/import/file-question';
import { PRICE_FIELDS, SHARED_FIELDS, TALLY_FIELDS } from '../fields';
import { columnOf, type Grid } from '../grid';
import type { Column } from '../table';
import { hasRowPerAnimal } from './animal-columns';
import { recognise } from './recognise';

const MONEY_WORDS = /\b(price|amount|fees?|commission|freight|cartage|levy|levies)\b/;
const PRICE_WORDS = /\b(total|rate|net|nett|gross|paid|received|proceeds|income|revenue)\b/;
const WORKED_FROM_THE_PRICE = /\b(net|nett|gst|vat|tax|balance)\b/;
const A_COUNT = /^-?\d+(\.0+)?$/;
const NO_COUNT = /^(no|#|row|line|index|year|week|month|day)$/;

/** Marks headers such as "Price", "Weight" or a second "Total", which the user must explain. */
export function markUnclear(grid: Grid, answers: Answers): void {
  const { columns, rows } = grid;
  const priced = columns.some(({ header }) =>
    PRICE_FIELDS.some((field) => field === recognise(header)?.field),
  );
  const isUnclear = ({ index, key, header, field, custom, units }: Column): boolean => {
    if (custom) return false;
    const known = recognise(header);
    if (known && known.field !== 'netPrice') {
      const twinned = columns.some((other) => other.header === header && other.index !== index);
      return twinned && !SHARED_FIELDS.includes(known.field);
    }
    if (field && !answers[key]) return false;
    const { rest, money, weight, basis } = units;
    // A scale adds many columns that it works out from the weight.
    if (hasRowPerAnimal(grid)) return Boolean(money) || MONEY_WORDS.test(rest);
    if (weight ?? basis ?? /\b(weight|average|age)\b/.test(rest)) return true;
    if (rest.includes('running') || (priced && WORKED_FROM_THE_PRICE.test(rest))) return false;
    const mayCount =
      columnOf(grid, 'stockNumber', 'in', 'out', ...TALLY_FIELDS) && !NO_COUNT.test(rest);
    if (mayCount && rows.some((row) => A_COUNT.test(String(row.cell(index))))) return true;
    return Boolean(money) || MONEY_WORDS.test(rest) || (!priced && PRICE_WORDS.test(rest));
  };
  for (const column of columns) {
    column.unclear =
      column.sample !== undefined &&
      (Boolean(column.unclear) || isUnclear(column)) &&
      rows.some((row) => /\d/.test(String(row.cell(column.index))));
  }
}
