import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { importingFarm } from './support';

const DAY = '2026-01-05';
const SERIAL = 46_027;

/** One purchase, with its XML changed to what other programs write. Gives that day's trading. */
async function purchaseIn(rewrite, commission: unknown = 55) {
  const rows = [
    [{ value: 'Stock book', columnSpan: 6 }, null, null, null, null, null],
    ['Date', 'Kind', 'Class', 'Head', 'Total price', 'Commission'],
    [new Date(DAY), 'bought', 'Ewes', '10', 1000, commission],
  ];
  const parts = unzipSync(await writeXlsxFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer());
  for (const [name, bytes] of Object.entries(parts))
    parts[name] = strToU8(rewrite(strFromU8(bytes)));
  const farm = await importingFarm();
  await farm.add(zipSync(parts));
  return (await farm.figures({ from: DAY, to: DAY })).trading;
}

const cell = (address, rest) => (xml) =>
  xml.replace(new RegExp(`<c r="${address}".*?</c>`), `<c r="${address}"${rest}</c>`);
const from1904 = (yes) => (xml) =>
  xml
    .replace(/(<workbookPr ?\/>)?(<bookViews|<sheets)/, `<workbookPr date1904="${yes}"/>$2`)
    .replace(`>${SERIAL}<`, `>${SERIAL - 1462}<`);

const RIGHT = [{ quantity: 10, total: 1000, fees: 55 }];

test.each([
  ['dates from 1904, by Excel', from1904('1')],
  ['dates from 1904, by LibreOffice', from1904('true')],
  ['a date a hair short of midnight', (xml) => xml.replace(`>${SERIAL}<`, '>46026.999999999993<')],
  ['a written-out date', cell('A3', ` t="d"><v>${DAY}T07:00:00+13:00</v>`)],
  ['a formula', cell('E3', '><f>D3*100</f><v>999.99999999999989</v>')],
])('a workbook with %s is read rightly', async (_, rewrite) => {
  expect(await purchaseIn(rewrite)).toMatchObject(RIGHT);
});

test('a fee that a workbook shows as a percentage is one', async () => {
  expect(await purchaseIn(String, { value: 0.055, format: '0.0%' })).toMatchObject(RIGHT);
});

test.each([
  [' t="e"><f>D3*#REF!</f><v>#REF!</v>', 'Row 3: Total price “#REF!” is not a number.'],
  ['><f>D3*100</f><v></v>', 'Row 3: Total price “=D3*100” is a formula with no result.'],
])('a price that a formula failed to give is not taken for no price', async (rest, message) => {
  await expect(purchaseIn(cell('E3', rest))).rejects.toThrow(message);
});
