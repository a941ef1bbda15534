import type { Farm } from '@stockbook/domain/model/farm';
import { CENTS } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import type { CellReader, Figure } from './cell-reader';
import type { Field } from './fields';
import type { TableRow } from './table';

export function moneyIn({ value, money }: Figure, decimals: number): number {
  return toScaled(value, money === 'cents' ? decimals - CENTS : decimals);
}

/** Refuses an amount in another currency than the farm's. */
export function readMoney(reader: CellReader, row: TableRow, field: Field, farm: Farm): Figure[] {
  const figures = reader.figures(row, field);
  for (const { currency = farm.currency, column } of figures) {
    if (currency !== farm.currency) {
      refuse('', `${column.header} is in ${currency}, and the farm uses ${farm.currency}.`);
    }
  }
  return figures;
}
