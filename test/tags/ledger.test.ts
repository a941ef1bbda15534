import { describe, expect, test } from 'vitest';
import { asked, taggedFarm } from './support';

describe('weights', () => {
  test('gain compares each animal with itself, and the unweighed keep their weight', async () => {
    const farm = await taggedFarm();
    await farm.add('2025-11-01', 'opening', 3);
    await farm.tag('2025-11-01', 'weighing', 'A=300 B=320 C=400', {}, 'keep');
    await farm.tag('2025-12-01', 'weighing', 'A=330 B=350', {}, 'keep');
    expect(await farm.gain()).toBe(1);
    expect(await farm.now('A')).toMatchObject({ weightMilli: 330_000, gainMilli: 1000 });
    expect(await farm.now('C')).toMatchObject({ weightMilli: 400_000, weighedOn: '2025-11-01' });
    expect((await farm.at(farm.north)).averageWeight.weight).toBe(360);
  });

  test('gain starts from the weight that Stock shows, where a treatment has set some apart', async () => {
    const farm = await taggedFarm();
    const { north, south } = farm;
    await farm.tag('2025-06-01', 'purchase', 'A B C D');
    await farm.tag('2025-06-02', 'transfer', 'C D');
    await farm.treat('2025-06-03', 0, { locationId: south, meatDays: 10 });
    await farm.move('2025-06-04', 2, { locationId: south, toLocationId: north });
    await farm.tag('2025-06-05', 'weighing', 'A=40 B=40 C=60 D=60', {}, 'keep');
    await farm.add('2025-06-20', 'sale', 2);
    expect((await farm.at(north)).averageWeight.weight).toBe(60);
    await farm.add('2025-06-25', 'weighing', 2, { averageWeightMilli: 62_000 });
    expect(await farm.gain()).toBe(0.1);
  });

  test('a draft that is sold by tag is not held back', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-11-01', 'purchase', 'A=30 B=32 C=40');
    await farm.tag('2025-12-01', 'sale', 'C=46');
    expect(await farm.gain()).toBe(0.2);
    expect((await farm.at(farm.north)).averageWeight.weight).toBe(31);
    expect(await farm.now('C')).toMatchObject({ status: 'sold', goneOn: '2025-12-01' });
  });

  test('untagged head on a record weigh what the tagged ones leave', async () => {
    const farm = await taggedFarm();
    await farm.add('2025-11-01', 'opening', 4, { averageWeightMilli: 30_000 });
    await farm.tag('2025-12-01', 'weighing', 'A=45', {
      quantityMilli: 4000,
      totalWeightMilli: 144_000,
    });
    expect(await farm.gain()).toBe(0.2);
    await farm.tag('2025-12-02', 'transfer', 'A');
    expect((await farm.at(farm.north)).averageWeight.weight).toBe(33);
  });

  test('listed animals take their own ages and weights, and not the oldest’s', async () => {
    const farm = await taggedFarm();
    await farm.add('2025-10-01', 'purchase', 10, { ageMonths: 40, averageWeightMilli: 70_000 });
    await farm.tag('2025-10-02', 'purchase', 'A=30 B=34 C=38', { ageMonths: 4 });
    await farm.tag('2025-11-01', 'transfer', 'A B');
    expect(await farm.at(farm.south)).toMatchObject({
      averageWeight: { weight: 32 },
      ageBands: [0, 2, 0, 0, 0],
    });
    expect((await farm.at(farm.north)).ageBands).toEqual([0, 1, 0, 10, 0]);
  });

  test('a calf born at 95 weighs 800 at 210 days', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-03-01', 'birth', 'A=95', {}, 'keep');
    await farm.tag('2025-09-27', 'weighing', 'A=800', {}, 'keep');
    expect(((await farm.life('A')).weight205Milli / 1000).toFixed(1)).toBe('783.2');
  });
});

describe('withholding', () => {
  async function oneTreated() {
    const farm = await taggedFarm();
    await farm.tag('2025-12-01', 'opening', 'A B C D', { quantityMilli: 6000 });
    await farm.tag('2026-01-05', 'treatment', 'A');
    return farm;
  }

  test('the others are sold by tag with no stop, and A is stopped by name', async () => {
    const farm = await oneTreated();
    await farm.tag('2026-01-10', 'sale', 'B C');
    expect(farm.withheld()).toEqual({ North: 1 });
    const stop = await asked(farm.tag('2026-01-11', 'sale', 'A D'));
    expect(stop.text).toMatch(/A is under withholding. Drench: clear on/);
    expect(stop.choices.join()).not.toContain('staying');
  });

  test('an untagged death or move does not put the others in doubt, nor a tag never seen', async () => {
    const farm = await oneTreated();
    await farm.add('2026-01-06', 'death', 1);
    await farm.move('2026-01-07', 1);
    await farm.tag('2026-01-10', 'sale', 'B New');
    expect(farm.withheld()).toEqual({ North: 1, South: 1 });
  });

  test('it goes with the animal, and one treated twice is one head', async () => {
    const farm = await oneTreated();
    await farm.tag('2026-01-06', 'treatment', 'A');
    expect(farm.withheld()).toEqual({ North: 1 });
    await farm.tag('2026-01-07', 'transfer', 'A B');
    expect(farm.withheld()).toEqual({ South: 1 });
  });

  test('it is stopped even where the book did not have it', async () => {
    const farm = await oneTreated();
    const elsewhere = { stockTypeId: farm.lambs, locationId: farm.south };
    await farm.add('2026-01-06', 'purchase', 5, elsewhere);
    expect((await asked(farm.tag('2026-01-10', 'sale', 'A', elsewhere))).text).toContain('A is');
  });

  test('a treatment of the whole mob reaches its tags, and tags then settle who is clear', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-12-01', 'opening', 'A B');
    await farm.treat('2026-01-05');
    await farm.tag('2026-01-06', 'purchase', 'C D');
    expect([await farm.isWithheld('A'), await farm.isWithheld('C')]).toEqual([true, false]);
    await farm.tag('2026-01-07', 'sale', 'C');
    await farm.tag('2026-01-08', 'transfer', 'A B');
    expect(farm.withheld()).toEqual({ South: 2 });
  });

  test('after an untagged treatment of some, a sale by tag asks, and takes the answer', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-12-01', 'opening', 'A B C D');
    await farm.treat('2026-01-05', 1);
    expect((await asked(farm.tag('2026-01-07', 'sale', 'A B'))).text).toContain('1 of the 4');
    await farm.tag('2026-01-07', 'sale', 'A B', {}, 'stayed');
    expect(farm.withheld()).toEqual({ North: 1 });
  });

  test('a late treatment names the animal that was sold', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-12-01', 'opening', 'A B');
    await farm.tag('2026-01-07', 'sale', 'A');
    await farm.tag('2026-01-02', 'treatment', 'B');
    expect((await asked(farm.tag('2026-01-02', 'treatment', 'A'))).text).toContain('A is on it');
  });
});

describe('where it is', () => {
  const story = async (farm, vid) =>
    (await farm.life(vid)).events.map(({ record, how }) => `${record.kind} ${how}`).reverse();

  test('it follows the whole mob, through a reclass and to its sale', async () => {
    const farm = await taggedFarm();
    const there = { locationId: farm.south };
    await farm.tag('2025-10-01', 'opening', 'A B', { quantityMilli: 5000 });
    await farm.move('2025-11-01', 5);
    await farm.treat('2025-11-02', 0, there);
    await farm.add('2025-12-01', 'reclass', 5, {
      ...there,
      toLocationId: farm.south,
      toStockTypeId: farm.lambs,
    });
    expect(await farm.now('A')).toMatchObject({ stockTypeId: farm.lambs, ...there });
    await farm.add('2026-01-10', 'sale', 5, { ...there, stockTypeId: farm.lambs });
    expect((await farm.now('A')).status).toBe('sold');
    expect(await story(farm, 'A')).toEqual([
      'opening listed',
      'transfer followed',
      'treatment followed',
      'reclass followed',
      'sale followed',
    ]);
  });

  test('it follows its own mob, and not another in the same paddock', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-10-01', 'purchase', 'A B', { mob: 'Tops' });
    await farm.tag('2025-10-01', 'purchase', 'C', { mob: 'Tail' });
    await farm.move('2025-11-01', 2, { mob: 'Tops' });
    expect([await farm.where('A'), await farm.where('C')]).toEqual(['South', 'North']);
    expect((await farm.now('C')).lastSeen).toBeUndefined();
  });

  test('after an untagged move of some it was last seen, and stays withheld if it could be', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-10-01', 'opening', 'A B C');
    const move = await farm.move('2026-01-02', 1);
    await farm.treat('2026-01-05', 0, { locationId: farm.south });
    expect((await farm.now('A')).lastSeen).toEqual({ date: '2025-10-01', locationId: farm.north });
    expect(await farm.isWithheld('A')).toBe(true);
    expect(await story(farm, 'A')).toEqual(['opening listed', 'transfer maybe']);
    await farm.edit(move, { animals: await farm.idOf('B') }, 'keep');
    expect([await farm.isWithheld('A'), await farm.isWithheld('B')]).toEqual([false, true]);
  });

  test('a count by tag loses the ones that were not read', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-10-01', 'purchase', 'A=70', { ageMonths: 40 });
    await farm.tag('2025-10-01', 'purchase', 'B=30', { ageMonths: 4 });
    await farm.tag('2025-11-01', 'count', 'A');
    expect((await farm.at(farm.north)).averageWeight.weight).toBe(70);
    await farm.move('2025-12-01', 1);
    expect(await farm.now('B')).toMatchObject({
      lastSeen: { date: '2025-10-01' },
      locationId: farm.north,
    });
  });

  test('a death dated before a move by tag takes that animal off the move', async () => {
    const farm = await taggedFarm();
    await farm.tag('2025-10-01', 'opening', 'A B C');
    await farm.tag('2025-12-01', 'transfer', 'A B C');
    await farm.tag('2025-11-01', 'death', 'B', {}, 'lower-move');
    expect([(await farm.now('B')).status, await farm.where('C')]).toEqual(['dead', 'South']);
  });
});
