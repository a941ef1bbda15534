import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readFarm } from '@stockbook/device/device';
import { readTable } from '@stockbook/device/store/rows';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seededRandom } from '../../dev/seeded-random';
import { createOrganisation } from '../../dev/xero/organisation';
import { tooMany } from '../../dev/xero/rate-limits';
import { startXero } from '../../dev/xero/start-xero';
import { MINUTE_MS } from '../../dev/xero/world';
import { PATIENCE } from '../support/patience';
import { sharedClock } from '../support/shared-clock';
import { startCluster } from './cluster';
import { tradingFarm } from './rig';

/** Spoils one create in each 12. After a `forgotten key`, Xero is away for longer than keys last. */
function troubleMaker(world) {
  const kinds = ['lost reply', '429', 'forgotten key', 'expired token', '500 after the write'];
  const caused = new Set();
  const away = new Set();
  let creates = 0;
  const fault = ({ idempotencyKey, tenantId }) => {
    if (away.delete(tenantId)) return { instead: tooMany('day', 7 * MINUTE_MS) };
    if (!idempotencyKey || ++creates % 12 !== 0) return undefined;
    const kind = kinds[(creates / 12) % kinds.length];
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

test('500 records, two processes and every kind of trouble make exactly 500 invoices', async () => {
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
      const [head, cents] = [random.between(1, 400), random.between(1, 9_000_000)];
      await farm.trade(random.pick(['sale', 'purchase']), head, cents, { fees, reference: 'WB-1' });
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
  const trades = async ({ device, farmId }) =>
    (await readFarm(device, farmId, (copy) => readTable(copy, 'transactions'))).filter(
      (record) => record.reconciledAt,
    );
  for (const farm of farms) await until(async () => (await farm.backUp()).status).toBe('ok');
  for (const farm of farms) {
    await until(async () => {
      const { state, progress } = await farm.xero.status();
      if (state === 'expired') await farm.xero.consent(farm.organisation.tenantId);
      return progress;
    }).toMatchObject({ unsent: 0, pending: 0, failed: 0 });
  }
  await backUpAll();

  const records = (await Promise.all(farms.map(trades))).flat();
  expect([records.length, invoices().length]).toEqual([500, 500]);
  expect(new Map(invoices().map(({ InvoiceID, SubTotal }) => [InvoiceID, SubTotal]))).toEqual(
    new Map(records.map((record) => [record.xeroId, tradeAmounts(record).netCents / 100])),
  );
  expect(new Set(records.map(({ xeroStatus }) => xeroStatus))).toEqual(new Set(['sent']));
  expect(trouble.caused).toEqual(new Set(trouble.kinds));
  expect(world.calls.map(({ status }) => status)).toContain(401);
  expect(cluster.servers.map(({ creates }) => creates.length > 0)).toEqual([true, true, true]);
}, 600_000);
