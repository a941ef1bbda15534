import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readDoubles } from '@stockbook/device/attention/doubles';
import { readFarm } from '@stockbook/device/device';
import { undoImport } from '@stockbook/device/import/apply-import';
import { deleteRecord, editRecord } from '@stockbook/device/records/save-record';
import { editNamed } from '@stockbook/device/setup/named-rows';
import { CloseNames } from '@stockbook/domain/import/close-names';
import { IS_NEW } from '@stockbook/domain/import/new-names';
import { carriedOver } from '@stockbook/files/import/questions';
import { describe, expect, test } from 'vitest';
import { importFile } from '../../dev/replay/import-file';
import { backedUpFarm, serverForFile } from '../backup/support';
import { choosing } from '../support/choosing';
import { farmersSheet, lines, opening } from './farmers-sheets';
import { farmWith, stockOf } from './records-read';

const server = serverForFile();
const HEAD = 'Date,Event,Class,Head,Paddock';
const SHEET = lines(
  HEAD,
  '2025-08-14,Bought,Cows,80,North',
  '2025-09-20,Died,Cows,1,North',
  '2025-09-20,Died,Cows,1,North',
);

const rename = ({ device, farmId }, table, name) =>
  editNamed(device, farmId, table, device.workingSet.setup(farmId)[table][0].id, { name });

test.each(['count', 'open-earlier'])(
  'last year’s tally does not double today’s opening stock (%s)',
  async (choice) => {
    const farm = await farmWith([
      lines(HEAD, '2026-07-01,opening,Cows,75,North', '2026-07-01,opening,Calves,70,North'),
    ]);
    const sheet = farmersSheet('tally-columns');
    await expect(farm.add(sheet, {}, { yes: true })).rejects.toThrow(
      'Does your opening stock already allow for them?',
    );
    await farm.add(sheet, {}, { answer: choosing(choice) });
    expect(await farm.stock()).toEqual({ 'Cows at North': 75, 'Calves at North': 70 });
  },
);

test('opening stock on top of its history is a question of meaning, which --yes leaves open', async () => {
  const farm = await farmWith([farmersSheet('tally-columns')]);
  const herd = lines('Tag,Class,Acquired', '1,Cows,2026-01-15', '2,Cows,2026-02-15');
  await expect(farm.add(herd, {}, { yes: true })).rejects.toThrow('Are these the same stock?');
  const asCount = { answer: choosing('count') };
  await expect(farm.add(herd, {}, asCount)).rejects.toThrow();
  await farm.add(herd, { herdDates: 'together', 'all:date': '2026-07-01' }, asCount);
  expect(await farm.stock()).toEqual({ Cows: 2, Calves: 68 });
});

test('the next file with the same headers is only offered the last one’s stock and paddock', () => {
  const meanings = { 'column:price': 'pricePerHead', 'word:culled': 'sale' };
  const wholeFile = { 'all:stockType': 'Steers', 'all:location': 'River', 'all:kind': 'sale' };
  const forOneFile = {
    'all:date': '2026-01-05',
    dateOrder: 'dayFirst',
    year: '2025',
    layout: 'herd',
  };
  expect(carriedOver({ ...meanings, ...wholeFile, ...forOneFile })).toEqual({
    answers: meanings,
    offers: wholeFile,
  });
});

describe('a name', () => {
  const close = new CloseNames([
    'Ewes',
    'Calves',
    'R2 steers',
    'Heifers',
    'River',
    'North East',
    'Block 12',
    'Hill',
    'Wool shed',
  ]);
  test.each([
    ['Ewe', 'Ewes'],
    ['calf', 'Calves'],
    ['Steers R2', 'R2 steers'],
    ['Hiefers', 'Heifers'],
    ['The river paddock', 'River'],
    ['Woolshed', 'Wool shed'],
    ['Block12', 'Block 12'],
    ...['Ewe lambs', 'R1 steers', 'North West', 'Block 1.2', 'Block 13', 'Mill'].map((name) => [
      name,
      undefined,
    ]),
  ])('such as %s is close to %s', (name, other) => expect(close.closeTo(name)).toBe(other));

  test('that is close to the farm’s is asked about, and any other can be matched too', async () => {
    const farm = await farmWith([opening('Ewes,10,River')]);
    const sheet = lines(
      HEAD,
      '2025-08-14,Bought,Ewe,5,River pdk',
      '2025-08-15,Bought,Old girls,1,Rivers',
    );
    await expect(farm.add(sheet, {}, { yes: true })).rejects.toThrow(
      'Is “Ewe” the same as “Ewes”?\nIs “River pdk” the same as “River”?',
    );
    await farm.add(sheet, {
      'name:stockTypes:ewe': 'Ewes',
      'name:stockTypes:old girls': 'Ewes',
      'name:locations:river pdk': 'River',
      'name:locations:rivers': IS_NEW,
    });
    expect(await farm.stock()).toEqual({ 'Ewes at River': 15, 'Ewes at Rivers': 1 });
  });

  test.each([
    ['Class,Head', 'Sheep nuts,20'],
    ['Item,Qty', 'Zinc sulphate,20'],
    ['Class,Quantity', 'Zinc sulphate,2.5'],
  ])('under %s, as in %s, has its unit asked', async (header, cells) => {
    await expect(stockOf(`Date,Event,${header}\n2025-08-14,Bought,${cells}`)).rejects.toThrow(
      'counted in?',
    );
  });

  test('of stock that is weighed and never arrives is asked about', async () => {
    const farm = await farmWith([opening('Steers,10,River')]);
    const sheet = 'VID,Weight,Date,Mob\n1,500,14/08/2025,Big boys';
    await expect(farm.add(sheet)).rejects.toThrow('The farm has no “Big boys”.');
    expect(await farm.read(sheet, { 'name:stockTypes:big boys': 'Steers' })).toEqual([
      '2025-08-14 · Weighed 1 Steer · 500.0 kg average · River',
    ]);
  });

  test.each(['Grain fed steers', 'Angus'])('such as %s is livestock', async (name) => {
    expect(await stockOf(`${HEAD}\n2025-08-14,Bought,${name},20`)).toEqual({ [name]: 20 });
  });
});

describe('a file imported again', () => {
  test('adds nothing after edits and new names, and asks where its new rows belong', async () => {
    const farm = await farmWith([SHEET]);
    const [bought, died] = await farm.records();
    await editRecord(farm.device, farm.farmId, bought.id, {
      date: '2025-01-01',
      quantityMilli: 90_000,
    });
    await editRecord(farm.device, farm.farmId, died.id, { cause: 'Bloat' });
    await rename(farm, 'stockTypes', 'Breeders');
    await rename(farm, 'locations', 'Top');
    expect((await farm.add(SHEET)).recordCount).toBe(0);

    const grown = lines(SHEET, '2025-10-01,Sold,Cows,8,North');
    await expect(farm.add(grown)).rejects.toThrow(
      'Is “Cows” the same as “Breeders”?\nIs “North” the same as “Top”?',
    );
    await farm.add(grown, { 'name:stockTypes:cows': 'Breeders', 'name:locations:north': 'Top' });
    expect(await farm.stock()).toEqual({ 'Breeders at Top': 80 });
  });

  test('leaves deleted what the user deleted, and brings back what was undone', async () => {
    const farm = await farmWith([SHEET]);
    await deleteRecord(farm.device, farm.farmId, (await farm.records())[2].id);
    const grown = lines(SHEET, '2025-10-01,Sold,Cows,8,North');
    await undoImport(farm.device, farm.farmId, (await farm.add(grown)).id);
    expect(await farm.read(grown)).toEqual(['2025-10-01 · Sold 8 Cows · North']);
    expect(await farm.read(grown, { deleted: 'add' })).toEqual(['2025-09-20 · 1 Cow died · North']);
    expect(await farm.read(grown)).toEqual([]);
  });

  test('is new for another stock type or paddock, and not for stock that has only moved', async () => {
    const farm = await farmWith([opening('Ewes,10,North', 'Ewes,10,South', 'Rams,10,North')]);
    const died = async (stockType, location?) =>
      (
        await farm.add('Date,Died\n2025-08-14,1', {
          'all:stockType': stockType,
          'all:location': location,
        })
      ).recordCount;
    expect([await died('Ewes', 'North'), await died('Ewes', 'South'), await died('Rams')]).toEqual([
      1, 1, 1,
    ]);
    await farm.add(`${HEAD},To paddock\n2025-09-01,Moved,Rams,9,North,South`);
    expect([await died('Ewes', 'North'), await died('Ewes', 'South'), await died('Rams')]).toEqual([
      0, 0, 0,
    ]);
  });

  test('can leave out a row that was entered by hand with other details', async () => {
    const farm = await farmWith([`${HEAD},Notes\n2025-08-14,Bought,Cows,80,North,From the sale`]);
    await farm.add(SHEET, { alike: 'skip' });
    expect(await farm.stock()).toEqual({ 'Cows at North': 78 });
  });

  test('on a second phone, while they are apart, is the same rows and needs no attention', async () => {
    const { device, farmId, anotherPhone, sync } = await backedUpFarm(server);
    const phones = [device, await anotherPhone()];
    const sheet = lines(
      `${HEAD},Buyer,Docket,Total price,Docket fees,Truck (custom)`,
      '2026-04-01,Bought,Cows,80,Flat,,,,,Blue',
      '2026-04-02,Sold,Cows,5,Flat,Valley Meats,KS 7,6000,100,',
      '2026-04-02,Sold,Cows,5,Flat,Valley Meats,KS 7,6000,,',
    );
    for (const phone of phones) await importFile(phone, farmId, Buffer.from(sheet));
    await sync(...phones);
    for (const phone of phones) {
      expect(phone.workingSet.farms()[0].head).toBe(90);
      expect(phone.workingSet.setup(farmId).contacts).toHaveLength(1);
      for (const read of [readConflicts, readDoubles]) {
        expect(await readFarm(phone, farmId, (copy) => read(copy, 10))).toEqual([]);
      }
    }
  });
});
