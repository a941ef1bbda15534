import { expect, test } from 'vitest';
import { taggedSteers } from '../support/tagged-steers';

async function yardDay() {
  const farm = await taggedSteers();
  /** The title of the question that saving asks, if any. */
  const asks = (kind, numbers, fields = {}) =>
    farm
      .record(
        farm.device.today(),
        kind,
        numbers.length,
        { stockTypeId: farm.steers, animals: numbers.map(farm.idOf).join(' '), ...fields },
        { answer: undefined },
      )
      .then(
        () => undefined,
        ({ question }) => question.title,
      );
  return { asks, south: farm.south };
}

const POUR_ON = { product: 'Pour-on', meatDays: 35 };

test('a day’s work by tag is not asked its order', async () => {
  const { asks, south } = await yardDay();
  expect(await asks('treatment', [1, 2], POUR_ON)).toBeUndefined();
  expect(await asks('transfer', [2, 3], { toLocationId: south })).toBeUndefined();
  expect(await asks('treatment', [4], POUR_ON)).toBeUndefined();
  expect(await asks('treatment', [3], { ...POUR_ON, locationId: south })).toBeUndefined();
  expect(await asks('sale', [1])).toBe('Still under withholding');
});

test('treating an animal where it had already left that day is asked about', async () => {
  const { asks, south } = await yardDay();
  await asks('transfer', [2, 3], { toLocationId: south });
  expect(await asks('treatment', [2], POUR_ON)).toBe('Which came first at North?');
});
