import { averageWeightOf } from '@stockbook/domain/dockets/split';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { MILLI, sumOf, sumOfQuantities } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { readTyped, typedFigure } from '@stockbook/domain/values/typed-number';
import { type RecordValues, valuesOf } from '../records/form/record-values';

/** One line of a docket, as typed. */
export interface LineValues {
  id: string;
  /** Itself as it is stored, or for a new line the one that it was split from. */
  stored: StockRecord;
  splitFromId?: string;
  /** Until its own head is typed, it has what the lines split from it leave. */
  takesRest?: boolean;
  values: RecordValues;
}

const UNPRICED = {
  totalPrice: '',
  pricePerHead: '',
  pricePerWeight: '',
  priceTypedAs: '',
} as const;

const tradeOf = ({ id, splitFromId }: Pick<LineValues, 'id' | 'splitFromId'>): string =>
  splitFromId ?? id;

export function lineValuesOf(stored: StockRecord, setup: Setup, format: Format): LineValues {
  const values = { ...valuesOf(stored, setup, format), priceMode: stored.priceMode ?? 'perHead' };
  return { id: stored.id, stored, splitFromId: stored.splitFromId, values };
}

/** A docket's lines as typed, beside the stored ones that they started from. */
export interface Typing {
  lines: readonly LineValues[];
  opened: readonly StockRecord[];
}

/** The head of a line's trade that these other lines leave over. */
function restFor(line: LineValues, { lines, opened }: Typing, format: Format): string {
  const { stockTypeId } = line.values;
  const had = opened.filter(
    (each) => tradeOf(each) === tradeOf(line) && each.stockTypeId === stockTypeId,
  );
  const others = lines.filter(
    (each) =>
      each.id !== line.id &&
      tradeOf(each) === tradeOf(line) &&
      each.values.stockTypeId === stockTypeId,
  );
  const restMilli =
    sumOfQuantities(had) -
    sumOf(others, ({ values }) => readTyped(values.quantity, MILLI, format) ?? 0);
  return restMilli > 0 ? typedFigure(restMilli, MILLI, format) : '';
}

export function withRests(typing: Typing, format: Format): LineValues[] {
  return typing.lines.map((line) =>
    line.takesRest
      ? { ...line, values: { ...line.values, quantity: restFor(line, typing, format) } }
      : line,
  );
}

/** Adds a line of the same stock. It starts with any head left over, and else takes its own from `from`. */
export function splitLine(
  typing: Typing,
  from: LineValues,
  id: string,
  format: Format,
): LineValues[] {
  const { stored } = from;
  // The weight of the whole trade holds for each part of it only as an average.
  const ofWhole =
    from.values.totalWeight === typedFigure(stored.totalWeightMilli ?? 0, MILLI, format);
  const weights = ofWhole && {
    totalWeight: '',
    averageWeight: typedFigure(averageWeightOf(stored), MILLI, format),
  };
  const own = {
    totalWeight: '',
    carcassWeight: '',
    averageCarcassWeight: '',
    grade: '',
    notes: '',
  };
  const fees = from.values.fees.filter(({ basis }) => basis !== 'amount');
  const added = {
    id,
    stored,
    splitFromId: tradeOf(from),
    values: { ...from.values, ...weights, ...UNPRICED, ...own, fees },
  };
  const lines = withRests(typing, format);
  added.values.quantity = restFor(added, { ...typing, lines }, format);
  const kept = lines.map((line) =>
    line.id === from.id
      ? { ...line, takesRest: !added.values.quantity, values: { ...line.values, ...weights } }
      : { ...line, takesRest: false },
  );
  const earlier = lines.some((line) => line.takesRest && tradeOf(line) === tradeOf(from));
  return [...(earlier ? lines : kept), added];
}

/** The head of a line that was split off go back to the line that they came from. */
export function removeLine(lines: readonly LineValues[], removed: LineValues): LineValues[] {
  const left = lines.filter(({ id }) => id !== removed.id);
  if (!removed.splitFromId) return left;
  return left.map((line) =>
    tradeOf(line) === removed.splitFromId
      ? { ...line, takesRest: line.id === removed.splitFromId }
      : line,
  );
}

/** The first line stays, and so does one that others were split from. */
export function isRemovable(lines: readonly LineValues[], { id }: LineValues): boolean {
  return lines[0]?.id !== id && !lines.some(({ splitFromId }) => splitFromId === id);
}
