import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { farmYearCsv, farmYearExpected } from '../support/farm-year';
import { figuresOf, sorted } from './support';

const [header, ...body] = Papa.parse(farmYearCsv.trim()).data;
const NUMBERS = /Quantity|weight$|price|Price|Fees/;
const MONEY = /price|Price|Fees/;

const withCells = (columns, change) => [
  header,
  ...body.map((row) =>
    row.map((cell, at) => (cell && columns.test(header[at]) ? change(cell) : cell)),
  ),
];
const withDates = (write) => withCells(/Date/, (day) => write(...day.split('-')));
const inLocale = (locale) => withCells(NUMBERS, (cell) => Number(cell).toLocaleString(locale));
const spelled = (locale, options) =>
  withCells(/Date/, (day) =>
    new Date(day).toLocaleDateString(locale, { ...options, timeZone: 'UTC' }),
  );
const renamed = (names, rows = [header, ...body]) =>
  rows.map((row) => row.map((cell) => names[cell] ?? cell));

const FORMS = {
  'as it is': [header, ...body],
  'newest first': [header, ...body.toReversed()],
  'columns in another order': [header, ...body].map((row) => row.toReversed()),
  'a title, empty rows and a totals row': [
    ['Stock book 2025/26'],
    [],
    header,
    ...body.flatMap((row) => [row, []]),
    ['Total', '', '', '14,000'],
  ],
  'capitals and stray spaces': withCells(/Kind|basis/, (cell) => ` ${cell.toUpperCase()} `).map(
    (row, at) => (at === 0 ? row.map((cell) => `${cell.toUpperCase()} `) : row),
  ),
  'thousands commas': inLocale('en'),
  'decimal commas and thousands points': inLocale('de'),
  'decimal commas and thousands spaces': inLocale('fr'),
  'currency signs': withCells(MONEY, (cell) => `$${Number(cell).toLocaleString('en')}`),
  'units in cells': withCells(/weight$/, (cell) => `${cell} kg`),
  'day first': withDates((year, month, day) => `${day}/${month}/${year}`),
  'month first, with short years': withDates(
    (year, month, day) => `${+month}/${+day}/${year.slice(2)}`,
  ),
  'dotted dates with a time': withDates((year, month, day) => `${day}.${month}.${year} 07:30`),
  'short month names': spelled('en-NZ', { day: 'numeric', month: 'short', year: '2-digit' }),
  'long dates': spelled('en-US', { dateStyle: 'full' }),
  'Excel’s day numbers': withCells(/Date/, (day) => String(Date.parse(day) / 86_400_000 + 25_569)),
  'a farmer’s words': renamed(
    {
      ...{ Quantity: 'No.', 'Stock type': 'Mob', Location: 'Paddock', Kind: 'Type' },
      ...{ 'Price per head': '$/hd', 'Price per kg': 'c/kg', 'Average weight': 'Avg kg' },
      ...{ purchase: 'Bought', sale: 'Sold', death: 'Died', transfer: 'Moved' },
    },
    withCells(/per kg/, (cell) => String(Math.round(cell * 100))),
  ),
};

const asXlsx = (rows) => writeXlsxFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer();

describe.each(Object.entries(FORMS))('the sample year, %s', (_, rows) => {
  test.each([',', ';', '\t'])('gives its figures as CSV separated by %j', async (delimiter) => {
    const csv = `\ufeff${Papa.unparse(rows, { delimiter })}`;
    expect(await figuresOf(csv)).toMatchObject(sorted(farmYearExpected));
  });

  test('gives its figures as xlsx', async () => {
    expect(await figuresOf(await asXlsx(rows))).toMatchObject(sorted(farmYearExpected));
  });
});

test('a workbook’s own dates and numbers give the same figures', async () => {
  const typed = withCells(/Date|Quantity|weight$|rice|Fees|Age/, (cell) =>
    cell.includes('-') ? new Date(cell) : Number(cell),
  );
  expect(await figuresOf(await asXlsx(typed))).toMatchObject(sorted(farmYearExpected));
});

test('a workbook with several sheets of records asks which, and passes over one of notes', async () => {
  const workbook = (...names) =>
    writeXlsxFile([
      { sheet: 'Read me', data: [['Kept since 2019'], ['Backed up weekly']] },
      ...names.map((sheet) => ({ sheet, data: [header, ...body] })),
    ]).toBuffer();
  expect(await figuresOf(await workbook('2025'))).toMatchObject(sorted(farmYearExpected));
  const both = await workbook('2024', '2025');
  await expect(figuresOf(both)).rejects.toThrow('Which sheet');
  expect(await figuresOf(both, { sheet: '2025' })).toMatchObject(sorted(farmYearExpected));
});
