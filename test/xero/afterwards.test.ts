import { randomUUID } from 'node:crypto';
import { deleteRecord, unreconcileRecord } from '@stockbook/device/records/save-record';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { paymentOf } from '@stockbook/domain/dockets/payment';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { takeStep } from '../../dev/xero/bookkeeper';
import { MINUTE_MS } from '../../dev/xero/world';
import { spoilCreates, useXeroRig } from './rig';

const rig = useXeroRig();

async function sentSale(fields = {}) {
  const farm = await rig.connectedFarm();
  const sale = await farm.trade('sale', 20, 220_000, fields);
  await rig.sync(farm);
  const ask = async (request) => {
    await farm.backUp();
    await farm.xero.sendNow(request);
    return outstanding(farm);
  };
  return {
    farm,
    sale,
    invoice: rig.books.invoices[0],
    check: () => ask({}),
    mend: (mend) => ask({ recordId: sale.id, mend }),
  };
}

async function outstanding(farm) {
  await rig.sync(farm);
  return (await farm.xero.status()).progress.outstanding.map(({ why }) => why);
}

const inXero = (invoice, ...steps) =>
  steps.forEach((step) => takeStep(invoice, step, rig.world.now()));
const updates = () => rig.world.calls.filter(({ method }) => method === 'POST');
const addBuyer = ({ device, farmId }) =>
  addNamed(device, farmId, 'contacts', { name: 'Plains Meats', role: 'buyer' });

test.each([
  ['price', async () => [{ totalCents: 230_000 }], { SubTotal: 2300 }],
  [
    'head, at the same total',
    async () => [{ quantityMilli: 22_000 }],
    { LineItems: [{ Quantity: 22 }] },
  ],
  [
    'weight, at the same total',
    async () => [{ averageWeightMilli: 60_000 }],
    { LineItems: [{ Description: '20 Ewes, 1,200.0 kg live weight' }] },
  ],
  ['date', async () => [{ date: '2025-05-09' }], { DateString: '2025-05-09T00:00:00' }],
  [
    'contact',
    async (farm) => [{}, { contactId: (await addBuyer(farm)).id }],
    { Contact: { Name: 'Plains Meats' } },
  ],
])(
  'a change of %s is listed, and reaches the draft only when asked',
  async (_, change, updated) => {
    const { farm, sale, invoice, check, mend } = await sentSale();
    await farm.correct(sale, ...(await change(farm)));
    expect([await check(), updates()]).toEqual([['Differs from Xero'], []]);
    expect(await mend('update')).toEqual([]);
    await mend('update');
    expect(rig.books.invoices).toMatchObject([{ ...updated, InvoiceID: invoice.InvoiceID }]);
    expect(updates()).toHaveLength(1);
  },
);

test('new wording in Xero, or a contact renamed on either side, is no difference', async () => {
  const farm = await rig.connectedFarm();
  const { id } = await addBuyer(farm);
  await farm.trade('sale', 20, 220_000, { contactId: id });
  await rig.sync(farm);
  const [invoice] = rig.books.invoices;
  invoice.LineItems[0].Description = 'Cull sheep, May 2025';
  invoice.Contact.Name = 'Plains Meats Ltd';
  inXero(invoice, 'Approve');
  await editNamed(farm.device, farm.farmId, 'contacts', id, { name: 'Plains' });
  await farm.backUp();
  await farm.xero.sendNow();
  expect(await outstanding(farm)).toEqual([]);
});

test('an invoice that has been approved is never overwritten, even at the last moment', async () => {
  const { farm, sale, invoice, mend } = await sentSale();
  await farm.correct(sale, { totalCents: 230_000 });
  rig.world.fault = ({ method }) => void (method === 'POST' && inXero(invoice, 'Approve'));
  expect(await mend('update')).toEqual(['Differs from Xero']);
  expect((await farm.onPhone(sale)).xeroError).toMatch(/^It is no longer a draft/);
  await mend('update');
  expect([invoice.SubTotal, invoice.Status, updates().length]).toEqual([2200, 'AUTHORISED', 1]);

  invoice.SubTotal = '2300.00';
  invoice.LineItems[0].LineAmount = '2300.00';
  expect(await mend(undefined)).toEqual([]);
});

test('an update that a locked period refuses is not tried again by itself', async () => {
  const { farm, sale, invoice, check, mend } = await sentSale();
  await farm.correct(sale, { date: '2025-07-01' });
  rig.books.lockedUntil = '2025-06-30';
  await mend('update');
  expect((await farm.onPhone(sale)).xeroError).toMatch(/books are locked/);
  rig.books.lockedUntil = undefined;
  rig.pass(90 * MINUTE_MS);
  expect([await check(), invoice.DateString]).toEqual([
    ['Differs from Xero'],
    '2025-05-02T00:00:00',
  ]);
});

test.each([
  ['Deleted in Xero', ['Delete']],
  ['Voided in Xero', ['Approve', 'Void']],
])('%s: it is not paid, and is sent again once, through a lost reply', async (why, steps) => {
  const { farm, sale, invoice, check, mend } = await sentSale();
  expect(await mend('again')).toEqual([]);
  inXero(invoice, ...steps);
  expect([await check(), rig.books.invoices.length]).toEqual([[why], 1]);
  expect(paymentOf(await farm.onPhone(sale))).toEqual({});

  spoilCreates(rig.world, 'drop');
  await mend('again');
  rig.pass(10 * MINUTE_MS);
  expect([await mend('again'), await mend('again')]).toEqual([[], []]);
  expect(rig.books.invoices).toMatchObject([
    invoice,
    { Status: 'DRAFT', InvoiceID: (await farm.onPhone(sale)).xeroId },
  ]);

  inXero(rig.books.invoices[1], ...steps);
  expect(await check()).toEqual([why]);
  await farm.xero.leaveOut(sale.id);
  expect([await check(), rig.books.invoices.length]).toEqual([[], 2]);
});

test.each([
  ['remembers its organisation', sql`SELECT 1`],
  ['was sent by a release that did not note where', sql`UPDATE transactions SET xero_copy = NULL`],
])(
  'a trade that %s can be sent again to other books, and is doubled in neither',
  async (_, forget) => {
    const { farm, check, mend } = await sentSale();
    const [, others] = rig.world.organisations;
    const moveTo = async (books) => {
      await farm.xero.disconnect();
      await expect.poll(() => rig.world.connections).toEqual([]);
      await farm.xero.connect(books);
    };
    await forget.execute(rig.server.db);
    await moveTo(others);
    expect([await check(), others.invoices]).toEqual([['Sent to other books'], []]);
    expect(await mend('again')).toEqual([]);
    await moveTo(rig.books);
    expect(await mend('again')).toEqual([]);
    expect([rig.books.invoices.length, others.invoices.length]).toEqual([1, 1]);
  },
);

test('a trade deleted here is listed until its copy has gone too', async () => {
  const { farm, sale, invoice, check } = await sentSale();
  await unreconcileRecord(farm.device, farm.farmId, sale.id);
  await deleteRecord(farm.device, farm.farmId, sale.id);
  expect(await outstanding(farm)).toEqual(['Still in Xero']);
  inXero(invoice, 'Delete');
  expect(await check()).toEqual([]);
});

test('a payment comes back by itself, to every line of the docket', async () => {
  const farm = await rig.connectedFarm();
  const line = [5, { priceMode: 'total', totalCents: 50_000 }];
  const lines = await farm.docket('sale', [line, line]);
  const payments = async () => {
    await rig.sync(farm);
    return (await Promise.all(lines.map(farm.onPhone))).map(paymentOf);
  };
  expect(await payments()).toEqual([{ unpaid: true }, { unpaid: true }]);
  const [invoice] = rig.books.invoices;
  // Other farms' invoices fill the first pages.
  const others = Array.from({ length: 210 }, (_, at) => ({
    ...invoice,
    InvoiceID: `0-${at}`,
    Reference: '',
  }));
  rig.books.invoices.push(...others);
  inXero(invoice, 'Approve', 'Pay');
  const paidOn = invoice.UpdatedDateUTCString.slice(0, 10);
  rig.pass(7 * 60 * MINUTE_MS);
  expect(await payments()).toEqual([{ paidOn }, { paidOn }]);
});

test('early and imported trades are outstanding until the user leaves them out', async () => {
  const farm = await rig.connectedFarm({ sendFrom: '2025-05-02' });
  await farm.trade('sale', 1, 100, { date: '2025-04-01' });
  await farm.trade('sale', 1, 200, { importId: randomUUID() });
  expect(await outstanding(farm)).toEqual(['From a spreadsheet', 'Before the start date']);
  await farm.xero.leaveOut('early');
  expect((await farm.xero.leaveOut('imported')).progress).toMatchObject({ early: 0, imported: 0 });

  await farm.trade('sale', 1, 300, { date: '2025-03-01' });
  expect(await outstanding(farm)).toEqual(['Before the start date']);
  await farm.xero.configure({ sendFrom: '2025-01-01' });
  await farm.xero.sendNow({ includeImported: true });
  expect(await outstanding(farm)).toEqual([]);
  expect(rig.books.invoices.map(({ SubTotal }) => SubTotal)).toEqual([1, 3]);
});
