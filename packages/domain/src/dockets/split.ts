import type { Question } from '../corrections/question';
import { fieldsWith, type RecordInput, type StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { totalWeightMicro } from '../pricing/price';
import { describeStock } from '../records/describe';
import { multiplyDivide, sumOf, sumOfQuantities } from '../values/decimal';
import type { Format } from '../values/format';
import { groupBy } from '../values/group-by';

export interface TypedLine {
  id: string;
  /** The stored trade that its head came out of. A new line must have one. */
  splitFromId?: string;
  fields: Partial<RecordInput> & Pick<RecordInput, 'quantityMilli'>;
}

/** A trade whose lines come to fewer head than it had. */
export interface Short {
  trade: StockRecord;
  hadMilli: number;
  restMilli: number;
}

/** What holds for any part of a trade's animals, which a total weight does not. */
export function averageWeightOf(trade: RecordInput): number | undefined {
  const micro = trade.quantityMilli > 0 ? totalWeightMicro(trade) : undefined;
  return micro ? multiplyDivide(micro, 1, trade.quantityMilli) : trade.averageWeightMilli;
}

/** Which stock a trade was of, where, and at what point in its day. A part of it starts from these. */
export function stockOf(trade: StockRecord): Partial<StockRecord> {
  const fields = fieldsWith({ ledger: true }).map((field) => [field, trade[field]] as const);
  return {
    ...Object.fromEntries(fields),
    inYoung: trade.inYoung,
    seasonOf: trade.seasonOf,
    animals: undefined,
    declaration: trade.declaration,
    reportedOn: trade.reportedOn,
    totalWeightMilli: undefined,
    averageWeightMilli: averageWeightOf(trade),
  };
}

/** Head that moved from one of the trades' lines to another's are not short. */
export function shortLines(
  held: readonly StockRecord[],
  typed: readonly TypedLine[],
  setup: Setup,
): Short[] {
  const originOf = ({ id, splitFromId }: Omit<TypedLine, 'fields'>): string =>
    splitFromId ?? held.find((line) => line.id === id)?.splitFromId ?? id;
  const stock = held.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
  const trades = [...groupBy(stock, originOf)].flatMap(([id, lines]) => {
    const hadMilli = sumOfQuantities(lines);
    const hasMilli = sumOf(typed, (line) =>
      originOf(line) === id ? line.fields.quantityMilli : 0,
    );
    return lines.slice(0, 1).map((trade) => ({ trade, hadMilli, restMilli: hadMilli - hasMilli }));
  });
  return [...groupBy(trades, ({ trade }) => trade.stockTypeId).values()].flatMap((ofType) => {
    let unplacedMilli = sumOf(ofType, ({ restMilli }) => restMilli);
    return ofType.flatMap((short) => {
      const restMilli = Math.min(short.restMilli, unplacedMilli);
      if (restMilli <= 0) return [];
      unplacedMilli -= restMilli;
      return { ...short, restMilli };
    });
  });
}

export function restQuestion(
  { trade, hadMilli, restMilli }: Short,
  setup: Setup,
  format: Format,
): Question {
  const sold = trade.kind === 'sale';
  const had = describeStock({ ...trade, quantityMilli: hadMilli }, setup, format);
  const text = `${had} ${sold ? 'left' : 'arrived'} on ${format.day(trade.date)}, and this docket has ${format.quantity(hadMilli - restMilli)}.`;
  const toCome = {
    value: 'toCome',
    label: 'Still to come',
    detail: 'They wait in Reconcile for a docket of their own.',
  };
  return {
    title: `Where did the other ${format.quantity(restMilli)} go?`,
    notes: [{ text, recordId: trade.id }],
    choices: sold
      ? [
          { value: 'home', label: 'Came home, or never left', detail: 'They are on hand again.' },
          { value: 'died', label: 'Died', detail: 'A death is recorded on that day.' },
          toCome,
        ]
      : [
          {
            value: 'home',
            label: 'Went back, or never came',
            detail: 'They are no longer on hand.',
          },
          toCome,
        ],
  };
}

/** The record that accounts for the rest, where the answer calls for one. */
export function restOf(
  { trade, restMilli }: Short,
  answer: string,
): Partial<StockRecord> | undefined {
  const rest = { ...stockOf(trade), quantityMilli: restMilli };
  if (answer === 'toCome')
    return { ...rest, contactId: trade.contactId, taxRateE4: trade.taxRateE4 };
  return answer === 'died' ? { ...rest, kind: 'death', cause: 'Died in transit' } : undefined;
}

/** What the lines as typed would do to the stock. Undefined when they would do nothing. */
export function describeHeadChange(
  had: readonly RecordInput[],
  typed: readonly RecordInput[],
  setup: Setup,
  format: Format,
): string | undefined {
  const changes = [...groupBy([...had, ...typed], (line) => line.stockTypeId)].flatMap(
    ([stockTypeId, lines]) => {
      const moreMilli = sumOf(lines, (line) => (had.includes(line) ? -1 : 1) * line.quantityMilli);
      const stock = describeStock(
        { stockTypeId, quantityMilli: Math.abs(moreMilli) },
        setup,
        format,
      );
      return moreMilli === 0 ? [] : `${stock} ${moreMilli > 0 ? 'more' : 'fewer'}`;
    },
  );
  return changes.length > 0
    ? `These lines have ${changes.join(' and ')} than you recorded.`
    : undefined;
}
