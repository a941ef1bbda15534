import { unreconcileRecord } from '@stockbook/device/records/save-record';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from 'vitest';
import { tooMany } from '../../dev/xero/rate-limits';
import { MINUTE_MS } from '../../dev/xero/world';
import { reconcileRecord } from '../support/reconcile-record';
import { spoilCreates, useXeroRig } from './rig';

const rig = useXeroRig();

const statusOf = async (farm, record) => (await farm.onPhone(record)).xeroStatus;

async function afterMinutes(minutes, farm) {
  rig.pass(minutes * MINUTE_MS);
  await rig.sync(farm);
}

test("a rejection fails with Xero's reason, blocks no other, and goes once it is mended", async () => {
  const farm = await rig.connectedFarm();
  rig.books.lockedUntil = '2025-03-31';
  const locked = await farm.trade('sale', 1, 100, { date: '2025-03-01' });
  const good = await farm.trade('sale', 2, 200);
  await rig.sync(farm);
  const failed = await farm.onPhone(locked);
  expect([failed.xeroStatus, failed.xeroId]).toEqual(['failed', undefined]);
  expect(failed.xeroError).toMatch(/^Xero’s books are locked.*lock date, currently set at 2025-03/);
  expect(await statusOf(farm, good)).toBe('sent');
  expect((await farm.xero.status()).progress).toMatchObject({ failed: 1, failures: [failed] });
  expect(rig.creates()).toHaveLength(2);

  rig.books.lockedUntil = undefined;
  await afterMinutes(1, farm);
  expect(await farm.onPhone(locked)).not.toHaveProperty('xeroError');
  expect([await statusOf(farm, locked), rig.books.invoices.length]).toEqual(['sent', 2]);
});

test('backups leave a rejected record alone until it changes', async () => {
  const farm = await rig.connectedFarm();
  rig.books.lockedUntil = '2025-03-31';
  const locked = await farm.trade('sale', 1, 100, { date: '2025-03-01' });
  await rig.sync(farm);
  await farm.record('2025-06-01', 'death', 1);
  await rig.sync(farm);
  expect([await statusOf(farm, locked), rig.creates().length]).toEqual(['failed', 1]);

  await unreconcileRecord(farm.device, farm.farmId, locked.id);
  await reconcileRecord(farm.device, farm.farmId, locked.id, { date: '2025-04-01' });
  await rig.sync(farm);
  expect([await statusOf(farm, locked), rig.creates().length]).toEqual(['sent', 2]);
});

test('a rejection as a 400 fails too, and a later start date gives up on it', async () => {
  const farm = await rig.connectedFarm();
  const body = { Elements: [{ ValidationErrors: [{ Message: 'The plan’s limit is reached' }] }] };
  spoilCreates(rig.world, { instead: { status: 400, body } });
  const sale = await farm.trade('sale', 1, 100);
  await rig.sync(farm);
  expect((await farm.onPhone(sale)).xeroError).toBe(
    'Xero turned this down. Xero said: “The plan’s limit is reached.”',
  );
  await farm.xero.configure({ sendFrom: '2025-06-01' });
  await afterMinutes(1, farm);
  expect([await statusOf(farm, sale), rig.books.invoices]).toEqual([undefined, []]);
});

test('an archived account or contact fails plainly, and the next try gets past it', async () => {
  const farm = await rig.connectedFarm();
  const { device, farmId } = farm;
  const useAccount = (xeroSalesAccount) =>
    editNamed(device, farmId, 'stockTypes', farm.ewes, { xeroSalesAccount });
  const buyer = await addNamed(device, farmId, 'contacts', { name: 'Plains Meats', role: 'buyer' });
  await useAccount('240');
  const first = await farm.trade('sale', 1, 100, { contactId: buyer.id });
  await rig.sync(farm);
  expect((await farm.onPhone(first)).xeroError).toMatch(/^Xero has no account 240 in use/);
  await useAccount('210');
  await rig.sync(farm);
  expect(await statusOf(farm, first)).toBe('sent');

  rig.books.contacts[0].ContactStatus = 'ARCHIVED';
  const second = await farm.trade('sale', 1, 100, { contactId: buyer.id });
  await rig.sync(farm);
  expect((await farm.onPhone(second)).xeroError).toMatch(/could not use the contact/);
  await farm.xero.sendNow();
  await rig.sync(farm);
  expect(await statusOf(farm, second)).toBe('sent');
});

test('a draft that comes back at another total fails, and is never made again', async () => {
  const farm = await rig.connectedFarm();
  const draft = {
    InvoiceID: 'a',
    Type: 'ACCREC',
    LineAmountTypes: 'Exclusive',
    Status: 'DRAFT',
    DateString: '2025-05-02T00:00:00',
    LineItems: [],
  };
  const body = { Invoices: [{ ...draft, SubTotal: '999.99', Total: '1149.99' }] };
  spoilCreates(rig.world, { after: { status: 200, body } });
  const sale = await farm.trade('sale', 3, 100_000);
  await rig.sync(farm);
  expect(await farm.onPhone(sale)).toMatchObject({
    xeroStatus: 'failed',
    xeroError: expect.stringContaining('for $999.99, but it should be $1,000.00'),
  });
  await afterMinutes(10, farm);
  expect(rig.creates()).toHaveLength(1);
});

test('a 429 leaves the record pending, and nothing is called before Retry-After', async () => {
  const farm = await rig.connectedFarm();
  spoilCreates(rig.world, { instead: tooMany('day', 40 * MINUTE_MS) });
  const sale = await farm.trade('sale', 1, 100);
  await rig.sync(farm);
  const calls = rig.world.calls.length;
  await farm.xero.sendNow();
  await afterMinutes(38, farm);
  expect([await statusOf(farm, sale), rig.world.calls.length]).toEqual(['pending', calls]);
  await afterMinutes(2, farm);
  expect(await statusOf(farm, sale)).toBe('sent');
});

test("a backlog is paced inside Xero's limit for a minute", async () => {
  const farm = await rig.connectedFarm();
  for (let head = 1; head <= 24; head++) await farm.trade('sale', head, 100_000);
  await rig.sync(farm);
  await afterMinutes(1, farm);
  expect(rig.books.invoices).toHaveLength(24);
  expect(rig.world.calls.filter(({ status }) => status !== 200)).toEqual([]);
});

test('a record that Xero always chokes on stays pending behind the others', async () => {
  const farm = await rig.connectedFarm();
  const [bad, good] = [await farm.trade('sale', 1, 100), await farm.trade('sale', 2, 200)];
  rig.world.fault = ({ idempotencyKey }) =>
    idempotencyKey?.includes(bad.id) ? { instead: { status: 500, body: '<html>' } } : undefined;
  await rig.sync(farm);
  await afterMinutes(1, farm);
  expect([await statusOf(farm, bad), await statusOf(farm, good)]).toEqual(['pending', 'sent']);
});

const LANDED = { 'a lost reply': 'drop', 'a 502 after the write': { after: { status: 502 } } };

test.each(
  Object.keys(LANDED).flatMap((fault) => [
    [fault, 'the key is forgotten', {}, [10]],
    [fault, 'the search ignores the middle of a reference', { midText: false }, [10]],
    [fault, 'the search lags', { lagMs: 6.5 * MINUTE_MS }, [1, 5.1, 1]],
  ]),
)('%s makes one invoice when %s', async (fault, _case, search, waits) => {
  const farm = await rig.connectedFarm();
  Object.assign(rig.world.search, search);
  spoilCreates(rig.world, LANDED[fault]);
  const purchase = await farm.trade('purchase', 3, 100_000, { reference: 'WB-7' });
  await rig.sync(farm);
  expect(await statusOf(farm, purchase)).toBe('pending');
  for (const minutes of waits) await afterMinutes(minutes, farm);
  expect(rig.books.invoices).toMatchObject([{ InvoiceID: (await farm.onPhone(purchase)).xeroId }]);
});

test('a lost reply, a disconnection and a new waybill still make one invoice', async () => {
  const farm = await rig.connectedFarm();
  spoilCreates(rig.world, 'drop');
  const sale = await farm.trade('sale', 3, 100_000, { reference: 'WB-7' });
  await rig.sync(farm);
  await farm.xero.disconnect();
  await unreconcileRecord(farm.device, farm.farmId, sale.id);
  await reconcileRecord(farm.device, farm.farmId, sale.id, { reference: 'WB-8', totalCents: 900 });
  await expect.poll(() => rig.world.connections).toEqual([]);
  await afterMinutes(10, farm);
  expect(await statusOf(farm, sale)).toBeUndefined();

  await farm.xero.connect(rig.books);
  await rig.sync(farm);
  expect(rig.books.invoices).toHaveLength(1);
  expect(await farm.onPhone(sale)).toMatchObject({ xeroStatus: 'sent', xeroNetCents: 100_000 });
});

test('a pending record that is unreconciled is not sent', async () => {
  const farm = await rig.connectedFarm();
  spoilCreates(rig.world, { instead: { status: 503 } });
  const sale = await farm.trade('sale', 3, 100_000);
  await rig.sync(farm);
  await unreconcileRecord(farm.device, farm.farmId, sale.id);
  await farm.backUp();
  await afterMinutes(10, farm);
  expect([await statusOf(farm, sale), rig.books.invoices]).toEqual([undefined, []]);
});
