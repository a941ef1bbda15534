import { expect, test } from 'vitest';
import { importingFarm } from './support';

const MOB = { 'all:stockType': 'Steers', 'all:location': 'River' };

const SCALE_FILE = `Session: yards
Date:,2026-02-01

Weight,Draft,Date,EID,VID
300,Left,2026-01-01,982 000123456789,007
310,Left,2026-01-01,982 000123456790,7
299,Left,2026-01-31,982 000123456789,007
340,Left,2026-01-31,982000123456790,7
330,Left,2026-01-31,,007
0,Left,2026-01-31,982 000123456791,8
,Left,2026-01-31,982 000123456792,9
3300,Left,2026-01-31,982 000123456793,10
33,Left,2026-01-31,982 000123456794,11
ERR,Left,2026-01-31,982 000123456795,12`;

async function farmWithSteers() {
  const farm = await importingFarm();
  await farm.add('Date,Kind,Class,Head,Paddock\n2025-12-01,opening,Steers,50,River');
  return farm;
}

test('a scale file becomes one weighing a date, without repeats and bad readings', async () => {
  const farm = await farmWithSteers();
  await expect(farm.add(SCALE_FILE)).rejects.toThrow('Which stock type was weighed?');

  const { recordCount, leftOut } = await farm.add(SCALE_FILE, MOB);
  expect(recordCount).toBe(2);
  expect(leftOut).toEqual([
    { row: 7, message: '007 was weighed again in row 9.' },
    { row: 10, message: 'The weight is zero.' },
    { row: 11, message: 'There is no weight.' },
    { row: 12, message: '3300 kg is not a likely weight for this mob.' },
    { row: 13, message: '33 kg is not a likely weight for this mob.' },
    { row: 14, message: 'Weight “ERR” is not a number.' },
  ]);
  expect(await farm.figures()).toMatchObject({
    onHand: [{ quantity: 50, averageWeight: 335 }],
    weightGain: [{ gainPerDay: 1 }],
  });
  expect((await farm.add(SCALE_FILE, MOB)).recordCount).toBe(0);
});

test('tags that Excel has turned into one number do not make a mob one animal', async () => {
  const farm = await farmWithSteers();
  await farm.add('EID,Weight (lb)\n9.82E+14,600\n9.82E+14,700', {
    ...MOB,
    'all:date': '2026-01-01',
  });
  expect((await farm.figures()).onHand[0].averageWeight).toBe(294.8);
});
