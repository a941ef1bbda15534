import { ledgerSource } from '@stockbook/device/ledger/source';
import { readTagFile } from '@stockbook/files/import/read-tag-file';
import { describe, expect, test } from 'vitest';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { lines } from './farmers-sheets';
import { farmWith } from './records-read';

const TAGS = { eid: '982000124529577', vid: '12' };

const animalsOf = ({ device, farmId }) => ledgerSource(device, farmId).animals();
const fromReader = (...rows) => readTagFile(Buffer.from(lines('EID;VID;Weight', ...rows)), 'kg');

describe.each([
  '982000124529577.0;12.0',
  '982,000,124,529,577;12',
  '9.82000124529577E+14;12',
  '９８２０００１２４５２９５７７;１２',
])('the tags %s', (tags) => {
  test.each([
    ['Date;Kind;Class;Head', '2025-08-14;Bought;Cows;1'],
    ['Acquired;Class', '2025-08-14;Cows'],
  ])('are the same animal under %s', async (header, cells) => {
    const farm = await farmWith([lines(`${header};EID;VID`, `${cells};${tags}`)]);
    expect(await animalsOf(farm)).toMatchObject([TAGS]);
  });

  test('are the same animal in a reader’s file', async () => {
    expect(await fromReader(`${tags};`)).toEqual({ tags: [TAGS], problems: [] });
  });
});

test('a tag that really is 12.0 is marked, and comes back from an export', async () => {
  const { device, farmId } = await farmWith(['Acquired,Class,VID\n2025-08-14,Cows,#12.0']);
  const copy = await farmWith([await recordsSheetOf(device, farmId)]);
  expect(await animalsOf(copy)).toMatchObject([{ vid: '12.0' }]);
});

test.each(['1 250,5', '1.250,5', '1,250.5', '1.2505E+03', '１２５０.５ kg'])(
  'a reader’s weight of %s is read whole',
  async (weight) => {
    expect((await fromReader(`;12;${weight}`)).tags).toEqual([
      { vid: '12', weightMilli: 1_250_500 },
    ]);
  },
);

test('a reader’s weight of 1,250 is settled by the others, or else left out by name', async () => {
  expect((await fromReader(';12;1,250', ';13;990.5')).tags[0].weightMilli).toBe(1_250_000);
  expect(await fromReader(';12;1,250')).toEqual({
    tags: [{ vid: '12' }],
    problems: ['Row 2: “1,250” could be 1250 or 1.25. Write it with no mark for thousands.'],
  });
});
