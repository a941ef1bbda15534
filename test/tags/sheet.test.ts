import { readHerd } from '@stockbook/device/animals/read-herd';
import { addAnimal, editAnimal, replaceTag } from '@stockbook/device/animals/save-animal';
import { undoImport } from '@stockbook/device/import/apply-import';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { readTagFile } from '@stockbook/files/import/read-tag-file';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { importingFarm } from '../import/support';
import { taggedFarm, TODAY } from './support';

const RANGE = { from: '2025-07-01', to: TODAY };

/** What Excel does to the cells of a CSV that it opens and saves. */
function throughExcel(bytes) {
  const saved = (cell) => {
    if (/^\d{4}-\d\d-\d\d$/.test(cell)) return cell.split('-').reverse().join('/');
    if (cell.trim() === '' || Number.isNaN(Number(cell))) return cell;
    return Number(cell) < 1e11 ? Number(cell) : Number(cell).toExponential(2).toUpperCase();
  };
  return Papa.unparse(Papa.parse(String(bytes)).data.map((row) => row.map(saved)));
}

const withoutIds = (value) => JSON.parse(JSON.stringify(value).replace(/[0-9a-f-]{36}/g, 'id'));

async function allAbout({ device, farmId }) {
  const reports = await Promise.all(
    REPORT_NAMES.map((name) => farmReport(device, farmId, name, RANGE)),
  );
  const animals = (await readHerd(device, farmId)).all.map(({ animal }) => ({
    ...animal,
    ...{ updatedAt: 0, updatedBy: '', seen: undefined },
  }));
  return [withoutIds(reports.map(({ sections, charts }) => [sections, charts])), animals];
}

test('an export gives the same animals and reports, after Excel has opened and saved it', async () => {
  const farm = await taggedFarm();
  const on = [farm.device, farm.farmId];
  await farm.tag('2025-08-20', 'opening', '001=40 1=42 891E3=44.5 12 3-4 #5', {
    quantityMilli: 9000,
  });
  await editAnimal(...on, await farm.idOf('1'), {
    eid: '032010033168453',
    bornOn: '2023-08-30',
    sex: 'castrate',
  });
  await replaceTag(...on, await farm.idOf('1'), { eid: '982000124529577', vidColour: 'red' });
  await farm.tag('2025-09-20', 'weighing', '001=46 1=50 891E3');
  await farm.tag('2025-09-21', 'death', '12');
  const lamb = await addAnimal(...on, {
    vid: '12',
    damId: await farm.idOf('001'),
    sireName: '007',
    notes: '=Pet',
  });
  await farm.add('2025-10-01', 'birth', 1, { animals: lamb.id, averageWeightMilli: 5000 });
  await farm.tag('2025-10-22', 'transfer', '001 3-4', { toMob: 'Tops' });
  await farm.tag('2026-01-05', 'treatment', '001');
  await farm.tag('2026-01-15', 'sale', '1=60 #5=58', { priceMode: 'total', totalCents: 30_000 });

  const file = throughExcel(await recordsSheetOf(...on));
  const copy = await importingFarm();
  await copy.add(file);
  expect(await allAbout(copy)).toEqual(await allAbout(farm));
  expect((await copy.add(file)).recordCount).toBe(0);
});

const SHEET = `Date,Kind,Stock type,Location,Quantity,EID,VID,Average weight,Sex,Dam
2025-08-01,opening,Steers,Flat,,3D6.00076C2BA9,7,300,S,
2025-08-01,opening,Steers,Flat,,,12,320,,
2025-08-01,opening,Steers,Flat,,9.82E+14,,400,,
2025-08-31,weighing,Steers,Flat,,,7,330,,
2025-09-01,death,Steers,Flat,,,12,,,
2025-10-01,birth,Calves,Flat,,,12,40,heifer,7
2025-10-11,weighing,Calves,Flat,,,12,48,,`;

test('a sheet’s tags become animals, a VID is used again, and undoing takes them away', async () => {
  const farm = await importingFarm();
  const { id, recordCount } = await farm.add(SHEET);
  expect([recordCount, (await farm.add(SHEET)).recordCount]).toEqual([5, 0]);
  expect((await farm.figures()).animals.map(Object.values)).toEqual([
    ['982 000124529577', '7', 'Steers', 'Flat', 'onHand', 330, 1],
    [null, '12', 'Calves', 'Flat', 'onHand', 48, 0.8],
    [null, '12', 'Steers', 'Flat', 'dead', 320, null],
  ]);
  await undoImport(farm.device, farm.farmId, id);
  expect((await readHerd(farm.device, farm.farmId)).all).toEqual([]);
  await farm.add(SHEET);
  expect((await farm.figures()).animals).toHaveLength(3);
});

test('a VID that two live animals wear is asked about, and a sale in the file is stopped by name', async () => {
  const farm = await importingFarm();
  const header = 'Date,Kind,Stock type,Quantity,EID,VID,Product,Withholding days\n';
  await farm.add(
    `${header}2025-08-01,opening,Cows,,999000000000101,4,,\n2025-08-01,opening,Cows,,999000000000102,4,,`,
  );
  await expect(farm.add(`${header}2025-09-01,death,Cows,,,4,,`)).rejects.toThrow(
    'More than one animal wears 4',
  );
  const treated =
    '2025-09-01,purchase,Cows,,,9,,\n2025-09-02,treatment,Cows,,,9,Dip,28\n2025-09-03,sale,Cows,,,9,,';
  await expect(farm.add(header + treated)).rejects.toThrow('9 is on it');
});

test.each([
  [
    'EID,VID,Date\n999000000000101,,2025-07-22\n999000000000102,,2025-07-22\n999000000000101,,2025-07-22',
    {},
  ],
  ['999 000000000101\r\n999 000000000102\r\n', {}],
  [
    'Session 4\nTag;RFID;Weight (lb)\n007;999000000000101;100\n8;999000000000102;',
    { vid: '007', weightMilli: 45_359 },
  ],
])('a reader’s file gives its animals: %j', async (text, first) => {
  expect(await readTagFile(Buffer.from(text), 'kg')).toMatchObject({
    tags: [{ eid: '999000000000101', ...first }, { eid: '999000000000102' }],
    problems: [],
  });
});
