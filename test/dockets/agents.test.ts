import { farmSetup } from '@stockbook/device/device';
import { addSale } from '@stockbook/device/dockets/add-sale';
import { contactsElsewhere, takeContact, usualFees } from '@stockbook/device/dockets/other-farms';
import { listRecords } from '@stockbook/device/records/list-records';
import { allFarmsReport } from '@stockbook/device/reports/farm-report';
import { viewAllFarms } from '@stockbook/protocol/view';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { serverForFile } from '../backup/support';
import { syncAll } from '../support/backed-up-farm';
import { emptyFarm } from '../support/farm-year';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';
import { ACCOUNT_SALE } from './support';

const server = serverForFile();
const DAY = '2026-02-10';

async function agent(buyerFields = {}) {
  const seller = await testFarm(await openNodeDevice({ now: () => Date.parse('2026-03-01') }));
  const { device } = seller;
  const buyer = await emptyFarm(device, buyerFields);
  const sale = {
    kind: 'sale',
    date: DAY,
    stockTypeId: seller.lambs,
    locationId: seller.north,
    quantityMilli: 100_000,
    priceMode: 'perHead',
    pricePerHeadE4: 1_200_000,
    averageWeightMilli: 32_000,
    fees: ACCOUNT_SALE.docketFees,
    taxRateE4: 150_000,
  };
  const options = { id: device.newId(), openingMilli: 300_000, buyer: { farmId: buyer.farmId } };
  return {
    device,
    seller,
    buyer,
    sell: (more?, fields?) =>
      addSale(device, seller.farmId, { ...sale, ...fields }, { ...options, ...more }),
    recordsOf: async ({ farmId }) => (await listRecords(device, farmId, {})).records,
  };
}

test('one save, however often it is tapped, makes the opening stock, the sale and the other farm’s purchase', async () => {
  const { device, seller, buyer, sell, recordsOf } = await agent({ taxRateE4: 150_000 });
  await Promise.all([sell(), sell()]);
  expect((await seller.stockOf(seller.lambs)).quantityMilli).toBe(200_000);

  const [purchase, another] = await recordsOf(buyer);
  const setup = await farmSetup(device, buyer.farmId);
  expect(purchase).toMatchObject({
    kind: 'purchase',
    quantityMilli: 100_000,
    pricePerHeadE4: 1_200_000,
    averageWeightMilli: 32_000,
    taxRateE4: 150_000,
  });
  expect([
    setup.stockTypeName(purchase.stockTypeId),
    setup.contact(purchase.contactId).name,
    purchase.fees,
    another,
  ]).toEqual(['Lambs', 'Test Hills', undefined, undefined]);
});

test('a buyer who is not registered has the tax in their price', async () => {
  const { buyer, sell, recordsOf } = await agent();
  await sell();
  expect(
    (await recordsOf(buyer)).map(({ totalCents, taxRateE4 }) => [totalCents, taxRateE4]),
  ).toEqual([[1_380_000, undefined]]);
});

test('when the purchase is refused, the sale is not saved either', async () => {
  const { device, seller, sell, recordsOf } = await agent();
  const { farmId } = await testFarm(device);
  await expect(sell({ buyer: { farmId } })).rejects.toThrow('Choose where they go');
  expect(await recordsOf(seller)).toEqual([]);
});

test('contacts and fees are offered from the other farms', async () => {
  const { device, seller, buyer, sell } = await agent();
  await sell(
    { buyer: undefined },
    {
      contactId: await takeContact(device, seller.farmId, {
        name: 'Works',
        role: 'buyer',
        phone: '03 555',
      }),
    },
  );
  const [works] = await contactsElsewhere(device, buyer.farmId);
  await takeContact(device, buyer.farmId, works);
  expect((await farmSetup(device, buyer.farmId)).contacts).toMatchObject([
    { name: 'Works', phone: '03 555' },
  ]);
  expect(await contactsElsewhere(device, buyer.farmId)).toEqual([]);
  expect(await usualFees(device, buyer.farmId, 'sale', 'works')).toMatchObject([
    { fees: ACCOUNT_SALE.docketFees, otherFarmName: 'Test Hills' },
  ]);
});

test('one report has each farm’s head, gross and fees by name, on the phone and from the server', async () => {
  const { device, seller, buyer, sell } = await agent();
  await sell();
  const range = { from: DAY, to: DAY };
  const views = await allFarmsReport(device, range);
  const [sales, purchases] = views[0].sections[0].tables.map(({ columns, rows: [row] }) =>
    Object.fromEntries(columns.map(({ key, label }) => [label, row[key].value])),
  );
  expect(sales).toMatchObject({
    Farm: 'Test Hills',
    Head: 100_000,
    Gross: 1_200_000,
    Commission: 66_000,
    Freight: 96_000,
    Levy: 7500,
  });
  expect(purchases).toMatchObject({ Farm: 'Kōwhai Downs', Gross: 1_380_000 });

  const { client } = await createAccount(server);
  for (const { farmId } of [seller, buyer]) await syncAll(client, farmId, device);
  expect(await client.call(viewAllFarms, { query: range })).toEqual(views);
  expect(await (await createAccount(server)).client.call(viewAllFarms, { query: range })).toEqual(
    [],
  );
});
