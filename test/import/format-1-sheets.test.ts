import { farmSetup } from '@stockbook/device/device';
import { addRecord } from '@stockbook/device/records/save-record';
import { expect, test } from 'vitest';
import { lines } from './farmers-sheets';
import { farmWith } from './records-read';

const HEADER = 'Date,Kind,Class,Head,Total price,Contact,Docket,Reference';
const BOUGHT = lines(HEADER, '2025-07-14,Bought,Cows,80,96000,Valley Meats,,');
const SHEET = lines(
  HEADER,
  '2025-08-14,Sold,Cows,5,6000,Valley Meats,KS 7,NVD 101',
  '2025-08-14,Sold,Cows,4,4800,Valley Meats,KS 7,NVD 102',
  '2025-08-14,Sold,Cows,3,3600,,KS 7,',
  '2025-08-20,Sold,Cows,2,2400,Valley Meats,KS 8,NVD 103',
  '2025-08-21,Died,Cows,1,,,K 55,Yellow 12',
);

test('a sheet with a Docket and a Reference column keeps both', async () => {
  const farm = await farmWith([BOUGHT]);
  const records = await farm.records((await farm.add(SHEET)).id);
  expect(records.map(({ docketName, reference }) => [docketName, reference])).toEqual([
    ...Array(3).fill(['KS 7', 'NVD 101, NVD 102']),
    ['KS 8', 'NVD 103'],
    [undefined, 'K 55, Yellow 12'],
  ]);
});

test('it adds nothing where format 1 imported it, with the two as each row’s reference', async () => {
  const farm = await farmWith([BOUGHT]);
  const { stockTypes, contacts } = await farmSetup(farm.device, farm.farmId);
  for (const row of SHEET.split('\n').slice(1)) {
    const [date, event, , head, price, contact, ...references] = row.split(',');
    await addRecord(farm.device, farm.farmId, {
      date,
      kind: event === 'Sold' ? 'sale' : 'death',
      stockTypeId: stockTypes[0].id,
      quantityMilli: Number(head) * 1000,
      ...(price && { priceMode: 'total', totalCents: Number(price) * 100 }),
      contactId: contact ? contacts[0].id : undefined,
      reference: references.filter(Boolean).join(', '),
    });
  }
  expect(await farm.read(SHEET)).toEqual([]);
});
