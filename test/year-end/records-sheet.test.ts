import { ledgerSource } from '@stockbook/device/ledger/source';
import { expect, test } from 'vitest';
import { importingFarm } from '../import/support';
import { YEAR } from './support';

const SHEET = `Date,Kind,Stock type,Species,Quantity,Total price,Price per head,Pregnant,Foetuses,Sire
2024-06-30,opening,Cows,beef,500,,,,,
2024-06-30,valuation,Cows,,,,120,,,
2024-08-01,purchase,Cows,,100,90000,,,,
2024-10-01,birth,Cows,,200,,,,,
2024-12-01,mating,Cows,,300,,,,,Angus 7
2025-02-01,sale,Cows,,250,300000,,,,
2025-03-01,home kill,Cows,,2,,,,,
2025-03-10,scanning,Cows,,300,,,263,265,
2025-04-01,death,Cows,,8,,,,,
2025-06-30,valuation,Cows,,540,,$192.50,,,
2025-10-01,birth,Calves,beef,257,,,,,
2026-04-01,weaning,Calves,,255,,,,,`;

test('a sheet gives the breeding and trading account that replay prints', async () => {
  const farm = await importingFarm();
  await farm.add(SHEET);
  expect(await farm.figures(YEAR)).toMatchObject({
    breeding: [{ species: 'beef', mated: 300, pregnant: 263, born: 257, weaned: 255 }],
    tradingAccount: [
      {
        species: 'beef',
        openingValue: 60000,
        purchases: 90000,
        sales: 300000,
        rations: 385,
        closingValue: 103950,
        grossProfit: 254335,
      },
    ],
  });
  const bred = await ledgerSource(farm.device, farm.farmId).breeding(YEAR);
  expect(bred.find(({ kind }) => kind === 'mating').matedTo).toBe('Angus 7');
  expect((await farm.add(SHEET)).recordCount).toBe(0);
});

test.each([
  ['In lamb', 'yes'],
  ['Pregnant', '100'],
])('ewes bought with %s as %s are among those mated', async (header, cell) => {
  const farm = await importingFarm();
  await farm.add(`Date,Kind,Stock type,Species,Quantity,${header}
2025-03-01,opening,Ewes,sheep,100,
2025-04-01,mating,Ewes,,100,
2025-07-10,purchase,Ewes,,100,${cell}
2025-09-20,birth,Lambs,sheep,240,`);
  expect((await farm.figures(YEAR)).breeding).toEqual([
    { species: 'sheep', mated: 200, pregnant: null, born: 240, weaned: null },
  ]);
});
