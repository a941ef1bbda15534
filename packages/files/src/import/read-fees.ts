import type { Farm } from '@stockbook/domain/model/farm';
import type { Fee } from '@stockbook/domain/model/record';
import { E4 } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { readNamedFees } from '../records-sheet/named-fees';
import { type CellReader, type Figure, onlyWith, refuseBelowZero } from './cell-reader';
import { moneyIn, readMoney } from './read-money';
import type { TableRow } from './table';

/** The cell's own words, as in "5.5%" or "$2/hd", count before its column's. */
export function feeOf(figure: Figure): Fee {
  const { rest, column, money } = onlyWith(figure, /^(%|per head|each)$/);
  const words = rest || column.units.rest;
  const label = column.header.slice(0, 60);
  if (words.includes('%') && (rest || !money)) {
    return { label, basis: 'percent', valueE4: moneyIn(figure, E4) };
  }
  if (/per head|each/.test(words)) return { label, basis: 'perHead', valueE4: moneyIn(figure, E4) };
  // Cut and not rounded, since 10.00496 kept as 10.0050 would come to 10.01.
  return { label, basis: 'amount', valueE4: Math.trunc(moneyIn(figure, E4 + 3) / 1000) };
}

/** Equal for "Comm %" and "Commission", and for "Levy/hd" and "Levies". */
function chargeOf({ column }: Figure): string {
  return column.units.rest.replace(/%|per head|price|amount|rate|ission|(y|ies|s)\b| /g, '');
}

/** "Commission %" beside "Commission" is one fee, and the amount is what was charged. */
function withoutRatesOfAmounts(figures: readonly Figure[]): Figure[] {
  const amounts = figures.filter((figure) => feeOf(figure).basis === 'amount');
  return figures.filter(
    (figure) => amounts.includes(figure) || !amounts.map(chargeOf).includes(chargeOf(figure)),
  );
}

/** A column that adds up the other fees is not one more. */
export function readFees(
  reader: CellReader,
  row: TableRow,
  centsOf: (fees: Fee[]) => number,
  farm: Farm,
): Fee[] | undefined {
  const figures = withoutRatesOfAmounts(
    readMoney(reader, row, 'fees', farm).filter(({ value }) => value !== 0),
  );
  const list = reader.text(row, 'namedFees');
  if (list) {
    const named = readNamedFees(list);
    if (figures.length === 0 || centsOf(named) === centsOf(figures.map(feeOf))) return named;
    refuse('', 'Fees and Fees by name do not agree. Correct or clear one.');
  }
  // Some sheets put a minus before every deduction, so here it cannot be taken for a premium.
  figures.forEach(refuseBelowZero);
  if (figures.length === 0) return undefined;
  const sum = figures.find(({ column }) => column.units.rest.startsWith('total'));
  const whole =
    sum ?? figures.find(({ column }) => /^(fees|charges|deductions)$/.test(column.units.rest));
  if (!whole || figures.length === 1) return figures.map(feeOf);

  const parts = figures.filter((figure) => figure !== whole).map(feeOf);
  const gapCents = Math.abs(centsOf(parts) - centsOf([feeOf(whole)]));
  if (gapCents === 0) return parts;
  return sum || gapCents < parts.length ? [feeOf(whole)] : figures.map(feeOf);
}
