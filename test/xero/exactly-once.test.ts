import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readFarm } from '@stockbook/device/device';
import { readTable } from '@stockbook/device/store/rows';
import { docketAmounts } from '@stockbook/domain/dockets/amounts';
import { groupByDocket } from '@stockbook/domain/dockets/docket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seededRandom } from '../../dev/seeded-random';
import { takeStep } from '../../dev/xero/bookkeeper';
import { createOrganisation } from '../../dev/xero/organisation';
import { tooMany } from '../../dev/xero/rate-limits';
import { startXero } from '../../dev/xero/start-xero';
import { MINUTE_MS } from '../../dev/xero/world';
import { PATIENCE } from '../support/patience';
import { sharedClock } from '../support/shared-clock';
import { shrinkBatches } from '../support/small-batches';
import { startCluster } from './cluster';
import { tradingFarm } from './rig';

/** Spoils one write in each 12. After a `forgotten key`, Xero is away for longer than keys last. */
function troubleMaker(world) {
  const kinds = ['lost reply', '429', 'forgotten key', 'expired token', '500 after the write'];
  const caused = new Set();
  const away = new Set();
  let writes = 0;
  const fault = ({ method, tenantId }) => {
    if (away.delete(tenantId)) return { instead: tooMany('day', 7 * MINUTE_MS) };
    if (method === 'GET' || ++writes % 12 !== 0) return undefined;
    const kind = kinds[(writes / 12) % kinds.length];
    caused.add(kind);
    if (kind === 'expired token') return world.accessTokens.clear();
    if (kind === '429') return { instead: tooMany('minute', 20_000) };
    if (kind === '500 after the write') return { after: { status: 500, body: 'Server Error' } };
    if (kind === 'forgotten key') away.add(tenantId);
    return 'drop';
  };
  return { fault, kinds, caused };
}

/** Kills the process that is making an invoice, before it hears that it was made. */
function killMidCreate(world, cluster) {
  const usual = world.fault;
  return new Promise((resolve) => {
    world.fault = async (call) => {
      if (!call.idempotencyKey) return usual(call);
      world.fault = usual;
      const sender = () =>
        cluster.servers.find(({ creates }) => creates.join().includes(call.idempotencyKey));
      const killed = await vi.waitUntil(sender, PATIENCE);
      await killed.kill();
      resolve(killed);
    };
  });
}

test('500 dockets, two processes and every kind of trouble make exactly 500 invoices', async () => {
  // Dockets then straddle batches.
  shrinkBatches();
  const clock = sharedClock(join(tmpdir(), `stockbook-clock-${randomUUID()}`));
  onTestFinished(() => rm(clock.file));
  const standIn = await startXero({ now: clock.now });
  onTestFinished(standIn.close);
  const cluster = await startCluster(standIn, clock);
  const until = (read) => expect.poll(() => cluster.skipWaiting().then(read), { timeout: 200_000 });
  const { world } = standIn;
  const organisations = ['A', 'B', 'C', 'D'].map((name) => createOrganisation(name, ['NZD']));
  Object.assign(world, { organisations, search: { lagMs: 30_000, midText: true } });
  const invoices = () => organisations.flatMap((organisation) => organisation.invoices);

  // An agent's five farms share one set of tokens, and two of them share an organisation.
  const farms = [];
  for (const organisation of [...organisations, organisations[0]]) {
    farms.push({ ...(await tradingFarm(cluster)), organisation });
    await farms.at(-1).xero.connect(organisation);
  }
  const random = seededRandom(6);
  const reconcileFiftyEach = async () => {
    for (const farm of farms.flatMap((each) => Array(50).fill(each))) {
      const fees = [{ label: 'Commission', basis: 'percent', valueE4: random.between(0, 70_000) }];
      const line = () => [
        random.between(1, 200),
        { priceMode: 'total', totalCents: random.between(1, 9_000_000) },
      ];
      const lines = Array.from({ length: random.between(1, 4) }, line);
      const terms = { docketFees: fees, reference: 'WB-1', taxRateE4: 150_000 };
      await farm.docket(random.pick(['sale', 'purchase']), lines, terms);
    }
  };
  const backUpAll = () => Promise.all(farms.map((farm) => farm.backUp()));

  const trouble = troubleMaker(world);
  world.fault = trouble.fault;
  await reconcileFiftyEach();
  const killing = killMidCreate(world, cluster);
  await backUpAll();
  await cluster.restart(await killing);
  await backUpAll();
  await until(() => invoices().length).toBeGreaterThan(100);
  const putBack = await cluster.dump();
  const invoicesAtDump = invoices().length;

  await reconcileFiftyEach();
  await backUpAll();
  await until(() => invoices().length).toBeGreaterThan(Math.max(invoicesAtDump + 100, 300));
  await putBack();

  // The phone notices the loss and sends again. The tokens in the dump may have died meanwhile.
  const docketsOf = async ({ device, farmId }) => {
    const records = await readFarm(device, farmId, (copy) => readTable(copy, 'transactions'));
    return groupByDocket(records.filter((record) => record.reconciledAt));
  };
  const settle = async (mismatched = 0) => {
    for (const farm of farms) await until(async () => (await farm.backUp()).status).toBe('ok');
    for (const farm of farms) {
      await until(async () => {
        const { state, progress } = await farm.xero.status();
        if (state === 'expired') await farm.xero.consent(farm.organisation.tenantId);
        return progress;
      }).toMatchObject({ unsent: 0, pending: 0, failed: 0, checking: false, mismatched });
    }
    await backUpAll();
  };
  await settle();
  expect(invoices()).toHaveLength(500);

  // On each farm, six are then corrected here, and six are deleted in Xero. Each mend is asked for twice.
  const mends = [];
  for (const farm of farms) {
    for (const [at, [first]] of (await docketsOf(farm)).slice(0, 12).entries()) {
      const held = invoices().find(({ InvoiceID }) => InvoiceID === first.xeroId);
      if (at % 2) takeStep(held, 'Delete', clock.now() - world.search.lagMs);
      else await farm.correct(first, { totalCents: first.totalCents + 1000 });
      mends.push(() =>
        farm.xero.sendNow({ recordId: first.id, mend: at % 2 ? 'again' : 'update' }),
      );
    }
    await farm.xero.sendNow();
  }
  await settle(12);
  for (const ask of [...mends, ...mends]) await ask();
  await settle();

  const dockets = (await Promise.all(farms.map(docketsOf))).flat();
  const live = invoices().filter(({ Status }) => Status === 'DRAFT');
  expect([dockets.length, live.length, invoices().length]).toEqual([500, 500, 530]);
  expect(new Map(live.map(({ InvoiceID, Total }) => [InvoiceID, Total]))).toEqual(
    new Map(dockets.map((lines) => [lines[0].xeroId, docketAmounts(lines).payableCents / 100])),
  );
  expect(new Set(dockets.map(([{ xeroStatus }]) => xeroStatus))).toEqual(new Set(['sent']));
  const updates = world.calls.filter(
    ({ method, status }) => method === 'POST' && ![401, 429].includes(status),
  );
  expect(updates).toHaveLength(30);
  expect(trouble.caused).toEqual(new Set(trouble.kinds));
  expect(world.calls.map(({ status }) => status)).toContain(401);
  expect(cluster.servers.map(({ creates }) => creates.length > 0)).toEqual([true, true, true]);
}, 600_000);
