import type { StockRecord } from '../model/record';
import { DOCKET_FIELDS } from '../model/record-fields/docket';
import { type Day, FIRST_DAY, laterDay } from '../values/day';
import { groupBy } from '../values/group-by';
import { merged } from '../values/merged';
import { compacted } from '../values/without-undefined';
import { withShares } from './amounts';

const TERMS = [
  ...(['kind', 'contactId', 'reference', 'reconciledAt'] as const),
  ...(Object.keys(DOCKET_FIELDS) as (keyof typeof DOCKET_FIELDS)[]),
];

/** What is the same on every line of a docket. */
export type DocketTerms = Pick<StockRecord, (typeof TERMS)[number]>;

/** The first line comes first. */
export type Lines = [StockRecord, ...StockRecord[]];

/** A plain trade is a docket of one line. */
export function docketIdOf({ docketId, id }: StockRecord): string {
  return docketId ?? id;
}

/** Every term is given, if only as undefined, so that it replaces a line's own. */
export function termsOf(line: DocketTerms): DocketTerms {
  return Object.fromEntries(TERMS.map((term) => [term, line[term]])) as DocketTerms;
}

/** Lines keep the days that their stock moved, and the paper is as old as the last of them. */
export function docketDate(lines: readonly Pick<StockRecord, 'date'>[]): Day {
  return lines.reduce((latest, { date }) => laterDay(latest, date), FIRST_DAY);
}

export function inLineOrder(lines: readonly StockRecord[]): StockRecord[] {
  return [...lines].sort((a, b) => (a.docketPart?.line ?? 0) - (b.docketPart?.line ?? 0));
}

export function groupByDocket(trades: Iterable<StockRecord>): Lines[] {
  return [...groupBy(trades, docketIdOf).values()].map((lines) => inLineOrder(lines) as Lines);
}

const NO_DOCKET = {
  docketId: undefined,
  docketPart: undefined,
  docketShare: undefined,
  docketFees: undefined,
  splitFromId: undefined,
};

/** Makes a line a plain trade again. It takes none of the docket's fees or payment with it. */
export const OFF_THE_DOCKET = {
  ...NO_DOCKET,
  docketName: undefined,
  amountPaidCents: undefined,
  unpaid: undefined,
  paidOn: undefined,
  reconciledAt: undefined,
};

/**
 * Makes new versions of some trades into one docket, on the first one's terms. They all take one
 * stamp, so that between two devices' versions the same one wins on every line.
 */
export function bindLines(lines: Lines, updatedAt: number): StockRecord[] {
  const [first] = lines;
  if (lines.length === 1) {
    const fees = [...(first.fees ?? []), ...(first.docketFees ?? [])];
    return [
      compacted(
        merged(first, { updatedAt, ...NO_DOCKET, fees: fees.length > 0 ? fees : undefined }),
      ),
    ];
  }
  const terms = termsOf(first);
  const save = { updatedAt, updatedBy: first.updatedBy };
  const lineIds = lines.map(({ id }) => id);
  return withShares(
    lines.map((line, at) =>
      merged(line, {
        updatedAt,
        ...terms,
        docketId: first.id,
        docketPart: { save, line: at + 1, lines: lines.length, ...(at === 0 && { lineIds }) },
      }),
    ),
  ).map(compacted);
}
