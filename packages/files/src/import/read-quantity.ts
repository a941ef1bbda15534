import { unitKey } from '@stockbook/domain/import/name-keys';
import type { RecordKind } from '@stockbook/domain/model/record';
import { meansHead } from '@stockbook/domain/model/stock-type';
import { MILLI, toNumber } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { type CellReader, onlyWith } from './cell-reader';
import type { TableRow } from './table';

/** Any other word after the number, as in "20 approx", would turn livestock into inventory. */
const COMMON_UNITS =
  /^(kg|kilo|g|lb|t|ton|l|ml|gal|gallon|m3|bale|round|roll|bag|sack|bu|bushel|drum|dose|straw|dozen)$/;

/** Past this many decimals is the noise of a spreadsheet's arithmetic, as in 0.0999999999999943. */
const TRUSTED_DECIMALS = 7;

/** `unit` is absent for livestock. */
export function readQuantity(
  reader: CellReader,
  row: TableRow,
  kind: RecordKind,
): { quantity: number; unit?: string } {
  if (kind === 'valuation' || (kind === 'treatment' && !reader.text(row, 'quantity'))) {
    const unit = reader.name(row, 'unit');
    return { quantity: 0, unit: unit && meansHead(unit) ? undefined : unit };
  }
  const figure = reader.figure(row, 'quantity') ?? refuse('quantity', 'The quantity is missing.');
  const { value, written, column } = onlyWith(figure, /^[^\d+%]+3?$/);
  const quantity = toNumber(toScaled(value, MILLI), MILLI);
  if (toScaled(value - quantity, TRUSTED_DECIMALS) !== 0) {
    refuse('', `${column.header} ${value} has more than 3 decimals.`);
  }

  const headOr = (unit: string | undefined): string | undefined =>
    unit && meansHead(unit) ? 'head' : unit;
  const stated = headOr(reader.name(row, 'unit'));
  let inCell = headOr(written && /[^\d\s.,][^\d]*3?$/.exec(String(row.cell(column.index)))?.[0]);
  if (inCell && unitKey(inCell) === unitKey(reader.text(row, 'stockType') ?? '')) inCell = '';
  if (inCell && stated && unitKey(inCell) !== unitKey(stated)) {
    refuse('', `${column.header} is in ${inCell}, and the row’s unit is ${stated}.`);
  }
  if (inCell && !stated && inCell !== 'head' && !COMMON_UNITS.test(unitKey(inCell))) {
    onlyWith(figure, /^$/);
  }
  const unit = stated ?? (inCell || column.units.weight);
  return { quantity, unit: unit === 'head' ? undefined : unit };
}
