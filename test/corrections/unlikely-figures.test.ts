import { editFarm } from '@stockbook/device/setup/farms';
import { expect, test } from 'vitest';
import { importFile } from '../../dev/replay/import-file';
import { asked, correctedFarm, TODAY } from './support';

const each = (kg) => ({ averageWeightMilli: kg * 1000 });
const perKg = (price) => ({ ...each(400), priceMode: 'perKg', pricePerWeightE4: price * 10_000 });
const perHead = (price) => ({ priceMode: 'perHead', pricePerHeadE4: price * 10_000 });
const total = (price) => ({ priceMode: 'total', totalCents: price * 100 });

test('385 per kg offers 3.85', async () => {
  const { add } = await correctedFarm();
  expect(await asked(add(TODAY, 'purchase', 5, perKg(385)))).toMatchInlineSnapshot(`
    {
      "choices": [
        "Make it $3.85 per kg",
        "Keep $385.00 per kg",
      ],
      "text": "$385.00 per kg is far more than Ewes usually fetch.",
      "title": "Is the price right?",
    }
  `);
  expect((await add(TODAY, 'purchase', 5, perKg(385), 'likely')).pricePerWeightE4).toBe(38_500);
});

test('a kept figure is not questioned again', async () => {
  const { add, edit, remove, restore } = await correctedFarm();
  const kept = await add(TODAY, 'purchase', 5, perKg(385), 'keep');
  await edit(kept, { ...perKg(385), quantityMilli: 6000 });
  await remove(kept);
  await restore(kept);
  expect((await add(TODAY, 'purchase', 5, perKg(390))).pricePerWeightE4).toBe(3_900_000);
});

test('385 per kg is an ordinary price in shillings', async () => {
  const { add, device, farmId } = await correctedFarm();
  await editFarm(device, farmId, { currency: 'KES' });
  await expect(add(TODAY, 'purchase', 5, perKg(385))).resolves.toBeDefined();
});

test.each([
  [perHead(450), undefined],
  [perHead(50), undefined],
  [perHead(1425), 'Make it $142.50 per head'],
  [perHead(14.25), 'Make it $142.50 per head'],
  [perHead(6000), 'Make it $6,000.00 in all'],
  [total(155), 'Make it $155.00 per head'],
  [each(2400), 'Make it 2,400.0 kg in all'],
  [{ totalWeightMilli: 62_000 }, 'Make it 62.0 kg each'],
  [each(620), 'Make it 62.0 kg each'],
])('after 150 a head at 60 kg, 40 more at %o: %s', async (fields, offered) => {
  const { add } = await correctedFarm();
  await add('2025-12-01', 'purchase', 100, { ...perHead(150), ...each(60) });
  const saving = add(TODAY, 'purchase', 40, fields);
  if (offered) expect((await asked(saving)).choices[0]).toBe(offered);
  else await expect(saving).resolves.toMatchObject(fields);
});

test('500 weighed of 5 is questioned, and a weighing at an empty place is not', async () => {
  const { add, south } = await correctedFarm();
  await add('2025-12-01', 'purchase', 5);
  expect(await asked(add(TODAY, 'weighing', 500, each(60)))).toMatchInlineSnapshot(`
    {
      "choices": [
        "Make the weighing 5 head",
        "Save anyway",
      ],
      "text": "The book has only 5 Ewes at North on 20 Jan 2026, and this weighing is of 500.",
      "title": "More weighed than are there",
    }
  `);
  expect((await add(TODAY, 'weighing', 500, each(60), 'lower-head')).quantityMilli).toBe(5000);
  await add(TODAY, 'weighing', 20, { ...each(60), locationId: south });
});

test('a loss of 100 kg a day is questioned, and growth or a heavy draft is not', async () => {
  const { add } = await correctedFarm();
  await add('2025-11-01', 'purchase', 50, each(400));
  expect(await asked(add('2025-11-02', 'weighing', 50, each(300)))).toMatchInlineSnapshot(`
    {
      "choices": [
        "Keep 300.0 kg each",
      ],
      "text": "They averaged 400.0 kg on 1 Nov 2025, so 300.0 kg is a loss of 100.0 kg a day.",
      "title": "Is the weight right?",
    }
  `);
  await add('2025-12-31', 'weighing', 50, each(520));
  await add('2026-01-01', 'sale', 5, each(640));
});

test('an import questions the same figures, by row, unless told yes', async () => {
  const { device, farmId } = await correctedFarm();
  const file = Buffer.from(
    [
      'Date,Kind,Stock type,Quantity,Price per head',
      '2025-11-01,purchase,Ewes,10,150',
      '2025-11-02,purchase,Ewes,10,15500',
      '2025-11-03,purchase,Ewes,10,160',
    ].join('\n'),
  );
  await expect(importFile(device, farmId, file)).rejects.toThrowErrorMatchingInlineSnapshot(
    `[Refusal: Row 3: The purchase of 10 Ewes on 2 Nov 2025: This is $15,500.00 per head. Your last price for Ewes was $150.00 per head, on 1 Nov 2025.]`,
  );
  expect((await importFile(device, farmId, file, {}, { yes: true })).recordCount).toBe(3);
});
