import { randomUUID } from 'node:crypto';
import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../dev/xero/world';
import { setSubscription } from '../support/test-server';
import { spoilCreates, useXeroRig } from './rig';

const rig = useXeroRig();

const invoiceOf = ({ xeroId }) => rig.books.invoices.find(({ InvoiceID }) => InvoiceID === xeroId);
const linesOf = ({ LineItems }) =>
  LineItems.map((line) => [line.Description, line.Quantity, line.UnitAmount, line.AccountCode]);

async function sent(farm, ...records) {
  await rig.sync(farm);
  return Promise.all(records.map(async (record) => invoiceOf(await farm.onPhone(record))));
}

test('347 head for 50,000.00 and 3 head for 1,000.00 arrive at exactly those totals', async () => {
  const farm = await rig.connectedFarm();
  const sale = await farm.trade('sale', 347, 5_000_000);
  const purchase = await farm.trade('purchase', 3, 100_000);
  expect(await sent(farm, sale, purchase)).toMatchObject([
    { Type: 'ACCREC', SubTotal: 50_000, TotalTax: 7500 },
    { Type: 'ACCPAY', SubTotal: 1000, TotalTax: 150 },
  ]);
  expect(await farm.onPhone(sale)).toMatchObject({ xeroStatus: 'sent', xeroNetCents: 5_000_000 });
});

test('a draft carries the contact, waybill, currency, accounts and a line for each fee', async () => {
  const farm = await rig.connectedFarm();
  const { device, farmId } = farm;
  const agent = await addNamed(device, farmId, 'contacts', { name: 'Hill & <Co>', role: 'agent' });
  await editNamed(device, farmId, 'stockTypes', farm.ewes, { xeroSalesAccount: '210' });
  const docket = {
    contactId: agent.id,
    reference: 'WB–1042, "Tōtara"',
    fees: [
      { label: 'Commission', basis: 'percent', valueE4: 55_000 },
      { label: 'Yard fees', basis: 'perHead', valueE4: 11_000 },
    ],
  };
  const sale = await farm.trade('sale', 200, 2_850_000, docket);
  const [invoice] = await sent(farm, sale);
  expect(invoice).toMatchObject({
    Status: 'DRAFT',
    Contact: { Name: 'Hill & <Co>' },
    Reference: `WB-1042 Totara SB-${sale.id.slice(-12)}`,
    DateString: '2025-05-02T00:00:00',
    DueDateString: '2025-05-02T00:00:00',
    CurrencyCode: 'NZD',
    SubTotal: 26_712.5,
  });
  expect(linesOf(invoice)).toEqual([
    ['200 Ewes', 200, 142.5, '210'],
    ['Commission', 1, -1567.5, '430'],
    ['Yard fees', 1, -220, '430'],
  ]);
  expect(await (await fetch(rig.standIn.url)).text()).toContain('Hill &amp; &lt;Co&gt;');

  invoice.Contact.Name = 'Hill and Company Ltd';
  const purchase = await farm.trade('purchase', 200, 2_850_000, docket);
  const [bill] = await sent(farm, purchase);
  expect(bill.InvoiceNumber).toBe(`WB-1042 Totara SB-${purchase.id.slice(-12)}`);
  expect([bill.SubTotal, bill.LineItems[0].AccountCode]).toEqual([30_287.5, '300']);
  expect(rig.books.contacts).toHaveLength(1);
});

test.each([
  ['inclusive', { SubTotal: 869.57, Total: 1000 }],
  ['none', { SubTotal: 1000, Total: 1000 }],
])('with tax %s, the total is the price', async (tax, totals) => {
  const farm = await rig.connectedFarm({ tax });
  const sale = await farm.trade('sale', 3, 100_000);
  expect(await sent(farm, sale)).toMatchObject([
    { ...totals, Contact: { Name: 'Unnamed stock buyer' } },
  ]);
  expect(await farm.onPhone(sale)).toMatchObject({ xeroStatus: 'sent', xeroNetCents: 100_000 });
});

test('a sale that its fees outweigh goes as a bill for what the farm owes', async () => {
  const farm = await rig.connectedFarm();
  const fees = [{ label: 'Freight', basis: 'amount', valueE4: 1_500_000 }];
  const sale = await farm.trade('sale', 4, 4000, { fees });
  expect(await sent(farm, sale)).toMatchObject([{ Type: 'ACCPAY', SubTotal: 110 }]);
  expect(await farm.onPhone(sale)).toMatchObject({ xeroStatus: 'sent', xeroNetCents: -11_000 });
});

test('early, unreconciled and imported records stay out until they are asked for', async () => {
  const farm = await rig.connectedFarm({ sendFrom: '2025-05-02', sendOnBackup: false });
  const early = await farm.trade('sale', 1, 100, { date: '2025-05-01' });
  const open = await farm.trade('sale', 1, 200, { reconciledAt: undefined });
  await farm.trade('sale', 1, 300, { importId: randomUUID() });
  await farm.trade('sale', 1, 400);
  await rig.sync(farm);
  expect((await farm.xero.status()).progress).toMatchObject({ unsent: 1, imported: 1, pending: 0 });

  const totalsAfter = async (request) => {
    await farm.xero.sendNow(request);
    await rig.rest(farm);
    return rig.books.invoices.map(({ SubTotal }) => SubTotal);
  };
  expect(await totalsAfter({})).toEqual([4]);
  expect(await totalsAfter({ includeImported: true })).toEqual([4, 3]);
  expect(await totalsAfter({ recordId: open.id })).toEqual([4, 3]);
  expect(await totalsAfter({ recordId: early.id })).toEqual([4, 3, 1]);
});

test('sending needs a subscription, and what was pending waits for it', async () => {
  const farm = await rig.connectedFarm();
  spoilCreates(rig.world, { instead: { status: 500 } });
  await farm.trade('sale', 1, 100);
  await rig.sync(farm);
  await setSubscription(rig.server, farm.account.id, 'canceled');
  const second = await farm.trade('sale', 2, 200);
  rig.pass(MINUTE_MS);
  await rig.sync(farm);
  await expect(farm.xero.sendNow()).rejects.toMatchObject({ code: 'subscriptionRequired' });
  expect([rig.books.invoices, (await farm.onPhone(second)).xeroStatus]).toEqual([[], undefined]);

  await setSubscription(rig.server, farm.account.id, 'active');
  rig.pass(16 * MINUTE_MS);
  await rig.sync(farm);
  expect(rig.books.invoices).toHaveLength(2);
});

test('each receipt is attached once, even if it comes late or its reply is lost', async () => {
  const farm = await rig.connectedFarm();
  const sale = await farm.trade('sale', 20, 220_000);
  const docket = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  const photo = { kind: 'photo', bytes: await docket.jpeg().toBuffer(), mediaType: 'image/jpeg' };
  const addPhoto = () =>
    attachMedia(farm.device, farm.farmId, { parentType: 'transaction', parentId: sale.id }, photo);
  await addPhoto();
  const faults = ['drop'];
  rig.world.fault = ({ url }) => (url.includes('/Attachments/') ? faults.shift() : undefined);
  const settle = async () => {
    for (let look = 0; look < 3; look++) {
      await rig.sync(farm);
      rig.pass(3 * MINUTE_MS);
    }
    return rig.books.invoices.flatMap(({ Attachments }) => Attachments);
  };
  const receipt = { FileName: expect.stringMatching(/^receipt-\w+\.jpg$/), MimeType: 'image/jpeg' };
  expect(await settle()).toMatchObject([receipt]);
  expect(faults).toEqual([]);
  await addPhoto();
  expect(await settle()).toMatchObject([receipt, receipt]);
});
