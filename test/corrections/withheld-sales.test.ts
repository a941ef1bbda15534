import { describe, expect, test } from 'vitest';
import { reconcileRecord } from '../support/reconcile-record';
import { asked, correctedFarm, TODAY } from './support';

const PRICE = { priceMode: 'perHead', pricePerHeadE4: 1_500_000 };

async function treatedFarm(head, treated = 0, fields = {}) {
  const farm = await correctedFarm();
  await farm.add('2025-12-01', 'opening', head);
  await farm.treat('2026-01-02', treated, fields);
  return farm;
}

describe('the withholding stop', () => {
  test('names the product and the clear date, and the sale keeps its answer', async () => {
    const { add, head } = await treatedFarm(20);
    expect(await asked(add(TODAY, 'sale', 5))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Sell anyway: It is marked in the treatment register.",
        ],
        "text": "Ewes at North are under withholding. Drench: clear on 31 Jan 2026.",
        "title": "Still under withholding",
      }
    `);
    expect(head()).toEqual({ North: 20 });
    expect(await add(TODAY, 'sale', 5, {}, 'anyway')).toMatchObject({ treatedOnes: 'anyway' });
  });

  test('with 1 of 550 treated, a sale of 412 asks once, and 1 of the 138 is withheld', async () => {
    const { add, withheld } = await treatedFarm(550, 1);
    expect(await asked(add('2026-01-02', 'sale', 412))).toMatchInlineSnapshot(`
      {
        "choices": [
          "The treated ones are staying: None of those going was treated.",
          "These went before the treatment: The sale came first that day.",
          "Sell anyway: It is marked in the treatment register.",
        ],
        "text": "1 of the 550 Ewes at North is under withholding. Drench: clear on 31 Jan 2026.",
        "title": "Still under withholding",
      }
    `);
    const sale = await add('2026-01-02', 'sale', 412, {}, 'stayed');
    expect(sale).toMatchObject({ treatedOnes: 'stayed', treatedHead: 1 });
    expect(withheld()).toEqual({ North: 1 });
  });

  test('a sale that came before the treatment that day needs no answer', async () => {
    const { add, withheld } = await treatedFarm(20);
    expect(await add('2026-01-02', 'sale', 5, {}, 'before')).not.toHaveProperty('treatedOnes');
    expect(withheld()).toEqual({ North: 15 });
  });

  test('stops a home kill until the clear date, and never a death or another mob', async () => {
    const { add, treat } = await correctedFarm();
    await add('2025-12-01', 'purchase', 20, { mob: 'Tops' });
    await add('2025-12-01', 'purchase', 20, { mob: 'Tail' });
    await treat('2026-01-01', 0, { mob: 'Tops', meatDays: 14 });
    await add('2026-01-16', 'used', 1, { mob: 'Tops' });
    await add('2026-01-15', 'death', 1, { mob: 'Tops' });
    await add('2026-01-10', 'sale', 20, { mob: 'Tail' });
    expect((await asked(add('2026-01-15', 'used', 1))).choices.join()).toMatch('Record anyway');
  });

  test('inside the export interval alone, says "not for export until"', async () => {
    const { add } = await treatedFarm(20, 0, { meatDays: 7, esiDays: 42 });
    expect(await asked(add(TODAY, 'sale', 5))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Sell anyway: It is marked in the treatment register.",
        ],
        "text": "Ewes at North are inside the export slaughter interval. Drench: not for export until 14 Feb 2026.",
        "title": "Not for export yet",
      }
    `);
  });

  test('asks again only when an edit or an undo sends more withheld stock', async () => {
    const { add, edit, remove, restore } = await treatedFarm(20);
    const sale = await add('2026-01-05', 'sale', 2, {}, 'anyway');
    await edit(sale, { date: '2026-01-06', ...PRICE });
    await asked(edit(sale, { quantityMilli: 3000 }));
    await remove(sale);
    expect((await asked(restore(sale))).choices.join()).toMatch('Bring back anyway');
    await restore(sale, 'anyway');
    expect(await edit(sale, { date: '2026-01-01' })).not.toHaveProperty('treatedOnes');
    await asked(edit(sale, { date: '2026-01-03' }));
  });

  test('"staying" is asked again once the numbers no longer allow it', async () => {
    const { add, edit } = await treatedFarm(20, 5);
    const sale = await add('2026-01-05', 'sale', 10, {}, 'stayed');
    await edit(sale, { quantityMilli: 15_000 });
    expect((await asked(edit(sale, { quantityMilli: 16_000 }))).choices).toHaveLength(1);
  });
});

describe('a treatment entered late', () => {
  test('says that a recorded sale falls inside it', async () => {
    const { add, treat } = await correctedFarm();
    await add('2025-12-01', 'opening', 5);
    await add('2026-01-04', 'sale', 5);
    expect(await asked(treat('2026-01-02'))).toMatchInlineSnapshot(`
      {
        "choices": [
          "Save anyway: Marks the sale in the treatment register. Tell whoever has the meat.",
        ],
        "text": "The sale of 5 Ewes on 4 Jan 2026 is from withheld stock. Drench: clear on 31 Jan 2026.",
        "title": "A sale falls inside the withholding",
      }
    `);
    await treat('2026-01-02', 0, {}, 'keep');
  });

  test('can note on the sale that the treated ones stayed, unless it is reconciled', async () => {
    const { add, treat, records, device, farmId } = await correctedFarm();
    await add('2025-12-01', 'opening', 50);
    const sale = await add('2026-01-04', 'sale', 5, PRICE);
    await treat('2026-01-02', 1, {}, 'stayed');
    expect((await records()).at(-1)).toMatchObject({ treatedOnes: 'stayed', treatedHead: 1 });

    await reconcileRecord(device, farmId, sale.id);
    expect((await asked(treat('2026-01-03', 2))).choices[0]).toMatch('reconciled');
    await expect(treat('2026-01-03', 2, {}, 'stayed')).rejects.toThrow('Unreconcile');
    expect(await records()).toHaveLength(3);
  });
});
