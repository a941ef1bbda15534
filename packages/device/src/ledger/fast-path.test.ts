import { encodeHoldings } from '@stockbook/domain/ledger/encode-holdings';
import { placeKey } from '@stockbook/domain/ledger/placement';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import { withheldOn, withheldParts } from '@stockbook/domain/ledger/withheld-stock';
import { addDays } from '@stockbook/domain/values/day';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allRecords, DAYS, play, START, steps } from '../../../../test/support/random-changes';
import { testFarm } from '../../../../test/support/test-farm';
import { readFarm } from '../device';
import { changeFarm } from '../farm-change';
import { readHolding } from './holdings';
import { rebuildLedger } from './rebuild';
import { ledgerSource } from './source';

const byPlace = (holdings, view = (holding) => JSON.parse(encodeHoldings([holding]))) =>
  Object.fromEntries(holdings.map((holding) => [placeKey(holding), view(holding)]));

const readTrail = async ({ sql }) => [
  await sql.all('SELECT * FROM findings'),
  await sql.all('SELECT * FROM passages ORDER BY body'),
];

test.each([
  ['months', 1],
  ['years', 8],
])('what is derived equals a plain replay after %s of mixed changes', async (_, pace) => {
  const property = fc.asyncProperty(steps, async (played) => {
    const farm = await testFarm();
    const { device, farmId } = farm;
    await play(farm, played, pace);
    const entries = await allRecords(farm);

    for (let days = 0; days <= DAYS * pace + 11; days += Math.min(11 * pace, 30)) {
      const day = addDays(START, days);
      const fast = await ledgerAsAt(ledgerSource(device, farmId), day, 'everHeld');
      const plain = Ledger.replay(entries.filter(({ date }) => date <= day));
      expect(byPlace(fast.everHeld())).toEqual(byPlace(plain.everHeld()));
      const stock = (ledger) =>
        byPlace(ledger.holdings(), (held) => JSON.parse(encodeHoldings([{ ...held, stays: [] }])));
      expect(stock(await ledgerAsAt(ledgerSource(device, farmId), day))).toEqual(stock(plain));
    }

    const holdings = Ledger.replay(entries).holdings();
    for (const holding of Ledger.replay(entries).everHeld()) {
      const stored = await readFarm(device, farmId, (copy) => readHolding(copy, holding));
      expect(byPlace(stored)).toEqual(byPlace([holding]));
    }
    const shown = (balance, parts) => [balance.quantityMilli, withheldOn(parts, START)];
    expect(
      byPlace(device.workingSet.list(farmId, 'balances'), (each) =>
        shown(each, each.withheldParts),
      ),
    ).toEqual(byPlace(holdings, (each) => shown(each, withheldParts(each))));

    const trail = await readFarm(device, farmId, readTrail);
    await changeFarm(device, farmId, (change) => rebuildLedger(change));
    expect(trail).toEqual(await readFarm(device, farmId, readTrail));
  });
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});

test('no mix of changes made on one device takes a balance below zero', async () => {
  const property = fc.asyncProperty(steps, async (played) => {
    const farm = await testFarm();
    await play(
      farm,
      played.filter(({ action }) => action !== 'fromAnotherDevice'),
    );
    const lowest = [0];
    Ledger.replay(await allRecords(farm), { drawn: (_, left) => lowest.push(left.quantityMilli) });
    expect(Math.min(...lowest)).toBe(0);
  });
  await fc.assert(property, { seed: 2, numRuns: 40 });
});
