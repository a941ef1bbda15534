import { changeFarm } from '@stockbook/device/farm-change';
import { readFindings } from '@stockbook/device/attention/findings';
import { readFarm } from '@stockbook/device/device';
import { openBook } from '@stockbook/device/records/book';
import { checkChanges } from '@stockbook/domain/corrections/check-changes';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allRecords, play, steps } from '../support/random-changes';
import { testFarm } from '../support/test-farm';
import { asked, correctedFarm, inShort } from './support';

/** All that the user would be told, and what would then be left amiss. */
async function verdict(book, change, { answer }) {
  const questions = [];
  const noting = (question) => (questions.push(question), answer(question));
  const result = await checkChanges(book, [change], { answer: noting }).then(
    ({ accepted, gainOf }) => [
      accepted.map(({ topic }) => topic),
      gainOf(change.after.stockTypeId),
    ],
    (refusal) => refusal.problems ?? Promise.reject(refusal),
  );
  return { questions, result };
}

test('a change of long ago is checked just as a replay of every record would check it', async () => {
  let withQuietMonths = 0;
  const property = fc.asyncProperty(steps, async (played) => {
    const farm = await testFarm();
    await play(farm, played, 8, async (input, editedId, options) => {
      const records = (await allRecords(farm)).sort(comparePositions);
      await changeFarm(farm.device, farm.farmId, async (open) => {
        const book = openBook(open, await open.setup());
        const before = records.find(({ id }) => id === editedId);
        const change = { before, after: book.version(before, { ...input, dayOrder: book.nowMs }) };
        if (!(await book.history([change.after])).later) return;
        withQuietMonths++;
        const plain = { ...book, history: async () => ({ holdings: [], records }) };
        expect(await verdict(book, change, options)).toEqual(await verdict(plain, change, options));
      });
    });
  });
  await fc.assert(property, { seed: 3, numRuns: 40, endOnFailure: true });
  expect(withQuietMonths).toBeGreaterThan(200);
});

test('a death of years ago lowers each whole move since, and reaches today', async () => {
  const { add, move, head, records, north, south } = await correctedFarm();
  await add('2021-03-01', 'opening', 50);
  await move('2022-06-01', 50);
  await move('2024-02-01', 50, { locationId: south, toLocationId: north });
  await add('2026-01-05', 'death', 1);
  await add('2021-05-01', 'death', 2, {}, 'lower-move');
  expect(inShort(await records()).slice(2, 4)).toEqual([
    '2022-06-01 transfer 48',
    '2024-02-01 transfer 48',
  ]);
  expect(head()).toEqual({ North: 47 });
});

test('a whole paddock’s treatment is judged by all its stock, whichever type is corrected', async () => {
  const { device, farmId, add, treat, edit, remove, steers, diesel } = await correctedFarm();
  const ewes = await add('2025-03-01', 'opening', 50);
  const bought = await add('2025-03-02', 'purchase', 5, { stockTypeId: steers });
  const fuel = await add('2025-03-02', 'purchase', 900, { stockTypeId: diesel });
  await treat('2025-08-01', 0, { stockTypeId: ALL_LIVESTOCK });
  await add('2026-01-05', 'used', 1, { stockTypeId: diesel });

  await edit(fuel, { quantityMilli: 950_000 });
  await remove(bought);
  expect(await readFarm(device, farmId, (farm) => readFindings(farm, 'uncovered', 9))).toEqual([]);
  expect((await asked(remove(ewes))).title).toBe('The treatment would cover nothing');
});

test('more stock is not refused because the book guessed which ones a later move took', async () => {
  const { device, farmId, add, move, edit, head, south } = await correctedFarm();
  const born = await add('2024-09-01', 'birth', 6);
  await add('2024-10-01', 'birth', 20, { mob: 'Tops' });
  await move('2025-01-10', 20);
  await add('2025-07-16', 'sale', 14, { locationId: south, mob: 'Tops' });
  await add('2026-01-05', 'death', 1);

  expect(await asked(edit(born, { quantityMilli: 7000 }))).toEqual({
    title: 'A later record is short',
    text: 'The book would have only 13 of Tops at South for the sale of 14 Ewes on 16 Jul 2025. A record before it does not say which ones it took.',
    choices: ['Save anyway: The rest are taken from the others there.'],
  });
  await edit(born, { quantityMilli: 7000 }, 'keep');
  expect(head()).toEqual({ North: 6, South: 6 });
  expect(await readFarm(device, farmId, (farm) => readFindings(farm, 'shortfall', 9))).toEqual([]);
});

test('nor is more of the very mob that the book then has too few of', async () => {
  const { add, move, edit, south } = await correctedFarm();
  const first = await add('2024-08-01', 'birth', 6, { mob: 'Tops' });
  await add('2024-09-01', 'birth', 10);
  await add('2024-10-01', 'birth', 20, { mob: 'Tops' });
  await move('2025-01-10', 20);
  await add('2025-02-01', 'sale', 10, { locationId: south });
  await add('2025-07-16', 'sale', 4, { locationId: south, mob: 'Tops' });
  expect((await asked(edit(first, { quantityMilli: 7000 }))).title).toBe('A later record is short');
});

test('a mob that could not have had enough still stops the change', async () => {
  const { add, edit } = await correctedFarm();
  await add('2024-09-01', 'birth', 6);
  const tops = await add('2024-10-01', 'birth', 20, { mob: 'Tops' });
  await add('2025-01-10', 'death', 2);
  await add('2025-07-16', 'sale', 20, { mob: 'Tops' });
  await expect(edit(tops, { quantityMilli: 19_000 }, 'keep')).rejects.toThrow('needs at least 20');
});

test('a change to a mob’s own record is not put down to the book’s guesses', async () => {
  const { add, move, edit, north, south } = await correctedFarm();
  await add('2024-09-01', 'birth', 30);
  const tops = await add('2024-10-01', 'birth', 20, { mob: 'Tops' });
  await move('2025-01-10', 25);
  await move('2025-02-10', 25, { locationId: south, toLocationId: north });
  await add('2025-07-16', 'sale', 20, { mob: 'Tops' });
  await expect(edit(tops, { quantityMilli: 10_000 }, 'keep')).rejects.toThrow('needs at least 20');
  await expect(edit(tops, { mob: 'Tail' }, 'keep')).rejects.toThrow('needs at least 20');
  await expect(add('2025-03-01', 'count', 10, { mob: 'Tops' }, 'keep')).rejects.toThrow(
    'needs at least 20',
  );
});
