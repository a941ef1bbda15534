import fc from 'fast-check';
import { expect, test } from 'vitest';
import { day, paperSetup, paperSource } from '../../../../test/support/paper-farm';
import { ledgerAsAt } from '../ledger/source';
import { stockOnHand } from '../ledger/stock-on-hand';
import { RECORD_KINDS } from '../model/record';
import { reconciliationReport } from './reconciliation';
import { stockReport } from './stock';

const setup = paperSetup();
const anyDay = fc.integer({ min: 0, max: 100 });

/** Not held to the balance, since devices that were apart can take more than there was. */
const anyLine = fc
  .tuple(
    anyDay,
    fc.constantFrom(...RECORD_KINDS),
    fc.integer({ min: 1, max: 60 }),
    fc.shuffledSubarray(['Steers', 'Lambs', 'Hoggets'], { minLength: 2 }),
    fc.shuffledSubarray(['North', 'South', undefined], { minLength: 2 }),
    fc.nat(3),
  )
  .map(([on, kind, quantity, types, places, pick]) => {
    const wool = pick === 0 && kind !== 'reclass';
    const fields = {
      stockTypeId: wool ? 'Wool' : types[0],
      locationId: places[0],
      toStockTypeId: kind === 'reclass' ? types[1] : undefined,
      toLocationId: kind === 'reclass' || kind === 'transfer' ? places[1] : undefined,
    };
    return [on, kind, wool ? quantity / 8 : quantity, fields];
  });

const stockAsAt = async (source, on) =>
  stockOnHand((await ledgerAsAt(source, on)).holdings(), on, setup);

test('a reconciliation always balances, and closes at the stock on hand', async () => {
  const lines = fc.array(anyLine, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(lines, anyDay, anyDay, async (lines, first, length) => {
    const source = paperSource(lines);
    const range = { from: day(first), to: day(first + length) };
    const report = await reconciliationReport(source, range, setup);
    for (const { milli: m } of report) {
      const came = m.born + m.purchased + m.produced + m.reclassedIn + m.found;
      const went = m.sold + m.died + m.used + m.reclassedOut + m.missing;
      expect(m.opening + came - went).toBe(m.closing);
    }

    const { stockTypes } = await stockAsAt(source, range.to);
    const notNil = (pairs) => pairs.filter(([, milli]) => milli !== 0);
    expect(notNil(report.map((row) => [row.stockTypeId, row.milli.closing]))).toEqual(
      notNil(stockTypes.map((stock) => [stock.stockTypeId, stock.quantityMilli])),
    );

    const { headOverTime } = await stockReport(source, range, setup);
    for (const point of headOverTime.filter((_, at) => at % 20 === 0)) {
      expect(point.head).toBe((await stockAsAt(source, point.day)).head);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 200 });
});

test('deaths entered after a count come out of what was missing', async () => {
  const lines = [
    [0, 'opening', 100],
    [30, 'count', 93],
    [20, 'death', 4],
  ];
  const range = { from: day(10), to: day(30) };
  const [{ milli }] = await reconciliationReport(paperSource(lines), range, setup);
  expect(milli).toMatchObject({ opening: 100_000, died: 4000, missing: 3000, closing: 93_000 });
});
