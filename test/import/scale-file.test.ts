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
  expect(leftOut).toMatchObject([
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

test.each([
  ['rows that are numbered', 'No.,Tag Number,Live Weight (kg)', '1,11,300', '2,12,310', '3,13,350'],
  ['an ID and a drafting action', 'ID,Weight,Action', '11,300,Left', '12,310,Left', '13,350,Right'],
  ['lost tags', 'VID,Weight', 'No tag,300', 'NO TAG,310', '-,290', '-,380'],
  ['tags that Excel cut short', 'EID,VID,Weight', '982123000000000,1,300', '982123000000000,2,340'],
  ['a summary below', 'VID,Weight', '11,300', '12,340', 'Count,2', 'Std dev,28.3', 'Total,640'],
])('a scale file with %s gives its animals’ mean', async (_, ...rows) => {
  const farm = await farmWithSteers();
  await farm.add(rows.join('\n'), { ...MOB, 'all:date': '2026-01-01' });
  expect((await farm.figures()).onHand[0].averageWeight).toBe(320);
});

test('a kill sheet is not a weighing', async () => {
  const farm = await farmWithSteers();
  const file = 'EID,Date,HSCW (kg)\n982 1,2026-01-01,280';
  await expect(farm.add(file, MOB)).rejects.toThrow('What happened to these animals?');
  await expect(farm.add(file, { ...MOB, layout: 'scale' })).rejects.toThrow(
    'Row 2: A carcass weight is not a weighing.',
  );
});
