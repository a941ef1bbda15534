import { readFarm } from '@stockbook/device/device';
import { readFarmNow } from '@stockbook/device/import/farm-now';
import { planImport } from '@stockbook/device/import/plan-import';
import { readImport } from '@stockbook/files/import/read-import';
import { readSheets } from '@stockbook/files/sheet/read-sheets';
import { cellsOf } from '@stockbook/files/sheet/sheet';
import fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { importFile } from '../../dev/replay/import-file';
import { rowListOf } from '../support/row-list';
import { importingFarm } from './support';

const rowsIn = async (bytes) =>
  (await readSheets(bytes))[0].rows.map((row) => [row.row, ...cellsOf(row)]);

describe('a workbook', () => {
  const partsOf = (rows, { strings = '', styles = '' } = {}) => ({
    'xl/sheet.xml': strToU8(
      `<x:worksheet><dimension ref="A1:XFD1048576"/><sheetData>${rows}</sheetData></x:worksheet>`,
    ),
    'xl/strings.xml': strToU8(`<sst>${strings}</sst>`),
    'xl/styles.xml': strToU8(`<styleSheet>${styles}</styleSheet>`),
    'xl/workbook.xml': strToU8('<workbook><sheet name="Ewes &amp; rams" r:id="a"/></workbook>'),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>
      <Relationship Id="a" Type="x/worksheet" Target="/xl/sheet.xml"/>
      <Relationship Id="b" Type="x/sharedStrings" Target="strings.xml"/>
      <Relationship Id="c" Type="x/styles" Target="styles.xml"/></Relationships>`),
  });
  const workbook = (...contents) => zipSync(partsOf(...contents));
  const FIRST = '<row r="2"><c r="B2"><v>7</v></c></row>';

  test('is read whatever size it states, and however far its empty cells go', async () => {
    const far = '<row r="1048576"><c r="XFD1048576" s="1"/></row>';
    expect(await rowsIn(workbook(FIRST + far))).toEqual([[2, '', 7]]);
  });

  test('with a cell in the last row and column that are allowed holds just two rows', async () => {
    const last = '<row r="250001"><c r="ALL250001"><v>9</v></c></row>';
    const [{ rows }] = await readSheets(workbook(FIRST + last));
    expect(rows.map((row) => [row.row, row.cell(1), row.cell(999)])).toEqual([
      [2, 7, ''],
      [250_001, '', 9],
    ]);
  });

  test('that was zipped as a stream, with no sizes before its parts, is read', async () => {
    const written = [];
    const zip = new Zip((_, bytes) => written.push(bytes));
    for (const [name, bytes] of Object.entries(partsOf(FIRST))) {
      const part = new ZipDeflate(name);
      zip.add(part);
      part.push(bytes, true);
    }
    zip.end();
    expect(await rowsIn(Buffer.concat(written))).toEqual([[2, '', 7]]);
  });

  test('has its text read in each form that programs write', async () => {
    const strings = '<si/><si><r><t>Kō</t></r> <r><t>whai</t></r><rPh><t>said</t></rPh></si>';
    const cells = `<c t="s"><v>1</v></c><c t="s"><v>0</v></c><c t="b"><v>1</v></c>
      <x:c t="inlineStr"><x:is><x:t>A &amp; B_x000D_\n&#128017;</x:t></x:is></x:c>
      <c t="str"><f>A1</f><v>007</v></c>`;
    expect(await rowsIn(workbook(`<row>${cells}</row>`, { strings }))).toEqual([
      [1, 'Kōwhai', '', 'yes', 'A & B\n🐑', '007'],
    ]);
  });

  test.each([
    ['[$-1409]d\\ mmmm\\ yyyy;@', '2026-01-05'],
    ['d/mm/yy h:mm AM/PM', '2026-01-05'],
    ['General', 46_027],
    ['0 &quot;days&quot;', 46_027],
    ['#,##0.00_);[Red]\\(#,##0.00\\)', 46_027],
    ['0.00E+00', 46_027],
  ])('gives a number in the format %s as %s', async (code, value) => {
    const styles = `<numFmts><numFmt numFmtId="164" formatCode="${code}"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/></cellXfs>`;
    const row = '<row><c s="1"><v>46027</v></c></row>';
    expect(await rowsIn(workbook(row, { styles }))).toEqual([[1, value]]);
  });

  const understated = () => {
    const zip = Buffer.from(workbook(FIRST + '<row/>'.repeat(100_000)));
    zip.writeUInt32LE(1000, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  };
  test.each([
    [
      'XFD1048576 of “Ewes & rams”, past the limit of 250,000 rows and 1,000 columns',
      () => workbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ],
    ['ALM1 of', () => workbook('<row r="1"><c r="ALM1"><v>1</v></c></row>')],
    ['damaged', understated],
    ['damaged', () => workbook('<row><c><v>1')],
    ['not a workbook', () => workbook('<a>'.repeat(1000))],
    ['not a workbook', () => workbook(' '.repeat(2_000_000))],
    ['not a workbook', () => workbook('<row><c t="s"><v>5</v></c></row>')],
    [
      '120,000,000 cells and characters',
      () =>
        workbook('<row><c t="s"><v>0</v></c></row>'.repeat(4100), {
          strings: `<si><t>${'a'.repeat(30_000)}</t></si>`,
        }),
    ],
  ])('is refused with “%s”', async (message, make) => {
    await expect(readSheets(make())).rejects.toThrow(message);
  });
});

describe('a CSV', () => {
  test('reads the same wherever its pieces are cut', async () => {
    const middle = fc.string({ unit: fc.constantFrom('a', 'ō', '🐑', ',', ' ', '"', '\n') });
    const text = middle.map((each) => `<${each}>`);
    const rows = fc.array(fc.tuple(text, text, text), { minLength: 3, maxLength: 5 });
    const style = [fc.constantFrom('\n', '\r\n', '\r'), fc.constantFrom(',', ', ')];
    await fc.assert(
      fc.asyncProperty(rows, fc.nat(70), ...style, async (cells, shift, lineEnd, comma) => {
        const top = [...Array(8).fill(['a', 'b', 'c']), ['a', 'b', 'c'.repeat(32_712 - shift)]];
        const quoted = cells.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`));
        const lines = [...top.map((row) => row.join()), ...quoted.map((row) => row.join(comma))];
        expect(await rowsIn(Buffer.from(lines.join(lineEnd)))).toEqual(
          [...top, ...cells].map((row, at) => [at + 1, ...row]),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each([
    ['UTF-8', Buffer.from(`${'a,b\n'.repeat(20_000)}Côte,b`, 'latin1')],
    ['Row 20001 has a quotation mark', Buffer.from(`${'a,b\n'.repeat(20_000)}"a,b\na,b`)],
    ['1,000 columns', Buffer.alloc(5_000_000, ',')],
  ])('is refused with “%s”, however far in', async (message, bytes) => {
    await expect(readSheets(bytes)).rejects.toThrow(message);
  });
});

test('a file with more animals than a farm can have is refused before its preview', async () => {
  const { device, farmId } = await importingFarm();
  const animals = Array.from({ length: 50_001 }, (_, at) => ({
    row: at + 2,
    key: `${at}`,
    vid: `${at}`,
  }));
  const fields = { kind: 'opening', date: '2025-08-14', quantityMilli: animals.length * 1000 };
  const rows = rowListOf([{ row: 2, stockType: 'Ewes', names: {}, animals, fields }]);
  await expect(planImport(device, farmId, rows)).rejects.toThrow('up to 50,000 tagged animals');
});

test('an import that is cancelled at any point leaves nothing, and can then be made', async () => {
  const { device, farmId, figures } = await importingFarm();
  const rows = ['2025-11-05', '2025-12-05', '2026-01-05'].map((day) => `${day},bought,Ewes,10,Top`);
  const file = Buffer.from(['Date,Kind,Class,Head,Paddock', ...rows].join('\n'));
  const stored = () =>
    readFarm(device, farmId, ({ sql }) =>
      Promise.all(
        ['records', 'farm_rows', 'outbox', 'holdings', 'checkpoints', 'settings'].map((table) =>
          sql.all(`SELECT * FROM ${table}`),
        ),
      ),
    );
  const before = await stored();

  const cancelled = new Error('Cancelled');
  let cancelAt = 0;
  for (; ; cancelAt++) {
    let reports = 0;
    const onProgress = () => {
      if (reports++ === cancelAt) throw cancelled;
    };
    const result = await importFile(device, farmId, file, {}, { onProgress }).catch(
      (error) => error,
    );
    if (result !== cancelled) break;
    expect(await stored()).toEqual(before);
    expect(device.workingSet.setup(farmId).stockTypes).toEqual([]);
  }
  expect(cancelAt).toBeGreaterThan(3);
  expect((await figures()).onHand).toMatchObject([{ quantity: 30 }]);
});

test('lines of dockets count twice towards the limit of rows', async () => {
  const { device, farmId } = await importingFarm();
  const text =
    'Date,Kind,Stock type,Head,Total,Docket\n' +
    '2026-01-05,Bought,Ewes,1,90,D1\n'.repeat(3) +
    '2026-01-05,Born,Ewes,1\n'.repeat(249_995);
  await expect(importFile(device, farmId, strToU8(text))).rejects.toThrow(
    'over the limit of 250,000 rows, where each line of a docket counts as two',
  );
});

test('rows that are too many to hold are read again as they were', async () => {
  const { device, farmId } = await importingFarm();
  const context = { ...(await readFarmNow(device, farmId)), answers: {} };
  const firstRows = async (births) => {
    const text =
      'Date,Kind,Stock type,Head,Total weight,Total price,Notes\n' +
      '2026-01-05,Bought,Ewes,10,612.5,900,Quiet\n2026-01-05,Sold,Ewes,2,,210.50,\n' +
      '2026-01-05,Born,Ewes,1,,,\n'.repeat(births);
    const { read } = await readImport(await readSheets(strToU8(text)), context);
    return read.rows.collect((each) => (each.row <= 4 ? each : undefined));
  };
  const held = await firstRows(1);
  expect(held.map(({ fields }) => fields.totalCents)).toEqual([90_000, 21_050, undefined]);
  expect(await firstRows(125_000)).toEqual(held);
});
