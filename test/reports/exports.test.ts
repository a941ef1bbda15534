import { farmReport } from '@stockbook/device/reports/farm-report';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { AGE_BANDS } from '@stockbook/domain/ledger/age';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { addDays } from '@stockbook/domain/values/day';
import { downloadExport, exportFile } from '@stockbook/protocol/exports';
import { viewReport } from '@stockbook/protocol/view';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { farmFigures } from '../../dev/replay/figures';
import { importFile } from '../../dev/replay/import-file';
import { writeRecords } from '../backup/support';
import { syncAll } from '../support/backed-up-farm';
import { csvRows, csvTable, pdfPages } from '../support/exported-files';
import {
  emptyFarm,
  FARM_YEAR,
  farmYearExpected as expected,
  farmYearFarm,
} from '../support/farm-year';
import { cutShort } from '../support/in-process-fetch';
import { testFarm } from '../support/test-farm';
import { createAccount, setSubscription, startTestServer } from '../support/test-server';

let server, account, year;

beforeAll(async () => {
  server = await startTestServer();
  account = await createAccount(server, { subscribed: true });
  year = await farmYearFarm();
  await backUp(year);
});
afterAll(() => server.close());

const backUp = ({ farmId, device }) => syncAll(account.client, farmId, device);
const address = ({ farmId }, report, format, range = FARM_YEAR) => ({
  params: { format },
  query: { farmId, report, ...range },
});
const download = (...file) => account.client.call(exportFile, address(...file));
const request = (file) =>
  fetch(account.client.url(exportFile, file), {
    headers: { authorization: `Bearer ${account.accessToken}` },
  });
const pdfText = async (...file) => (await pdfPages(await download(...file))).join('\n');
const inAnyOrder = (rows) => rows.map((row) => JSON.stringify(Object.values(row))).sort();
const figure = (text) => (text ? Number(text) : null);
const grouped = (number, decimals = 0) =>
  number.toLocaleString('en-NZ', { minimumFractionDigits: decimals });

const LINES =
  'Opening,Born,Purchased,Produced,Reclassed in,Found,Sold,Died,Used,Reclassed out,Missing,Closing'.split(
    ',',
  );

describe('the sample year', () => {
  test('is the same over HTTP as on the phone, where it has the expected figures', async () => {
    const { device, farmId } = year;
    const figures = await farmFigures(device, farmId, FARM_YEAR);
    for (const key in expected) expect(inAnyOrder(figures[key])).toEqual(inAnyOrder(expected[key]));
    for (const report of REPORT_NAMES) {
      const served = account.client.call(viewReport, {
        params: { farmId, report },
        query: FARM_YEAR,
      });
      expect(await served).toEqual(await farmReport(device, farmId, report, FARM_YEAR));
    }
  });

  test('has the expected figures in the CSVs', async () => {
    const table = async (report, title) => csvTable(await download(year, report, 'csv'), title);
    const trades = async (kind, title) =>
      (await table('trading', title))
        .slice(0, -1)
        .map((row) => [
          row['Stock type'],
          kind,
          ...['Quantity', 'Gross (NZD)', 'Fees (NZD)'].map((header) => Number(row[header])),
        ]);
    const found = {
      onHand: (await table('stock', 'By location'))
        .slice(0, -1)
        .map((row) => [
          row['Stock type'],
          row.Location,
          Number(row['On hand']),
          figure(row['Average weight (kg)']),
          row.Unit === 'head' ? AGE_BANDS.map((band) => Number(row[band] ?? 0)) : null,
        ]),
      trading: [
        ...(await trades('sale', 'Sales by type')),
        ...(await trades('purchase', 'Purchases by type')),
      ],
      weightGain: (await table('weight-gain', 'Gain by type')).map((row) => [
        row['Stock type'],
        figure(row['Gain per head (kg/day)']),
        figure(row['Change in average (kg/day)']),
      ]),
      reconciliation: [
        ...(await table('reconciliation', 'Livestock')).slice(0, -1),
        ...(await table('reconciliation', 'Other stock')),
      ].map((row) => [
        row['Stock type'],
        ...LINES.map((line) => Number({ Used: row['Home kill'], ...row }[line] ?? 0)),
      ]),
    };
    for (const key in expected) expect(inAnyOrder(found[key])).toEqual(inAnyOrder(expected[key]));
  });

  test('has the expected figures in the PDFs', async () => {
    const stock = await pdfText(year, 'stock', 'pdf');
    expect(stock).toContain('Kōwhai Downs\n1 Jul 2025 to 30 Jun 2026');
    for (const { stockType, location, quantity, averageWeight, ageBands } of expected.onHand) {
      const ages = ageBands?.filter(Boolean).join(' ');
      const rest = ageBands ? `head ${averageWeight} kg .* ${ages}$` : '';
      expect(stock).toMatch(
        new RegExp(`^${stockType} ${location} ${grouped(quantity)} ${rest}`, 'm'),
      );
    }

    const trading = await pdfText(year, 'trading', 'pdf');
    for (const { stockType, quantity, total, fees } of expected.trading) {
      const money = `\\$${grouped(total, 2)} \\$${grouped(fees, 2)}`;
      expect(trading).toMatch(new RegExp(`^${stockType} ${grouped(quantity)} .*${money}`, 'm'));
    }

    const perDay = (kg) => (kg < 0.5 ? `${kg * 1000} g/day` : `${grouped(kg, 1)} kg/day`);
    const gain = await pdfText(year, 'weight-gain', 'pdf');
    for (const { stockType, gainPerDay, averageChangePerDay } of expected.weightGain) {
      const figures = gainPerDay && `${perDay(gainPerDay)} ${perDay(averageChangePerDay)}`;
      expect(gain).toMatch(new RegExp(`^${stockType} ${figures ?? '.*Not enough weighings'}`, 'm'));
    }

    const reconciliation = await pdfText(year, 'reconciliation', 'pdf');
    for (const { stockType, opening, closing, ...movements } of expected.reconciliation) {
      const figures = [opening, ...Object.values(movements).filter(Boolean), closing];
      const line = `^${stockType} \\w+ ${figures.map((each) => grouped(each)).join(' ')}$`;
      expect(reconciliation).toMatch(new RegExp(line, 'm'));
    }
  });

  test('gives the same reports when its records are exported and imported elsewhere', async () => {
    const { device, farmId } = await emptyFarm();
    await importFile(device, farmId, await download(year, 'records', 'csv', {}));
    expect(await farmFigures(device, farmId, FARM_YEAR)).toEqual(
      await farmFigures(year.device, year.farmId, FARM_YEAR),
    );
  });
});

test('a farm that two phones oversold comes back from its export with the same shortfall', async () => {
  const farm = await testFarm();
  const sale = { kind: 'sale', date: '2025-09-01', locationId: farm.north, quantityMilli: 15_000 };
  await farm.record('2025-08-01', 'purchase', 20);
  await writeRecords(farm, 2, sale);
  await farm.record(sale.date, 'birth', 4);
  await backUp(farm);
  const { device, farmId } = await emptyFarm();
  const importExport = async (range) =>
    importFile(device, farmId, await download(farm, 'records', 'csv', range));

  await expect(importExport({ from: sale.date })).rejects.toThrow('Row 2: Only 4 on hand');
  await importExport({ to: '2025-08-31' });
  await importExport({});
  const figures = await farmFigures(device, farmId, FARM_YEAR);
  expect(figures.onHand).toMatchObject([{ location: 'North', quantity: -6 }]);
  expect(figures).toEqual(await farmFigures(farm.device, farm.farmId, FARM_YEAR));
});

test('acceptance 8: without a subscription the server makes no file, and viewing is free', async () => {
  await setSubscription(server, account.id, 'canceled');
  for (const format of ['pdf', 'csv']) {
    await expect(download(year, 'records', format)).rejects.toMatchObject({ status: 402 });
  }
  const view = { params: { farmId: year.farmId, report: 'stock' }, query: FARM_YEAR };
  expect((await account.client.call(viewReport, view)).headlines[0].value).toBe(1814);
  await setSubscription(server, account.id, 'active');
});

test('a CSV keeps text as text and numbers as numbers', async () => {
  const farm = await testFarm();
  await editNamed(farm.device, farm.farmId, 'stockTypes', farm.ewes, { name: '=SUM(A1:A9)' });
  const notes = '@home, said "wet"\nand cold';
  await farm.record('2025-08-01', 'purchase', 20, {
    averageWeightMilli: 60_000,
    notes,
    reference: '-1+1',
  });
  await farm.record('2025-08-11', 'weighing', 20, { averageWeightMilli: 55_000 });
  await backUp(farm);

  const response = await request(address(farm, 'records', 'csv', {}));
  expect(response.headers.get('content-disposition')).toBe(
    "attachment; filename*=UTF-8''Test%20Hills%20-%20Records.csv",
  );
  const bytes = new Uint8Array(await response.arrayBuffer());
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(bytes)[1]).toEqual(expect.arrayContaining(["'=SUM(A1:A9)", "'-1+1", `'${notes}`]));
  const gain = Buffer.from(await download(farm, 'weight-gain', 'csv')).toString();
  expect(gain).toContain(`\r\n"'=SUM(A1:A9)",-0.5,-0.5,60,2025-08-01,55,2025-08-11\r\n`);
});

describe('a long PDF', () => {
  const longName =
    'Société Coopérative des Éleveurs de Whangārei, Ōtorohanga and Taupō Districts Ltd';
  let farm;

  beforeAll(async () => {
    farm = await testFarm();
    const { device, farmId } = farm;
    const contact = await addNamed(device, farmId, 'contacts', { name: longName, role: 'seller' });
    await farm.record('2025-07-01', 'purchase', 100, {
      contactId: contact.id,
      notes: 'x'.repeat(4000),
    });
    for (let at = 1; at <= 70; at++) {
      const date = addDays('2025-07-01', at);
      const drench = { product: `Drench ${at}`, batch: 'B-7', meatDays: 14 };
      await farm.record(date, 'death', 1);
      await farm.record(date, 'treatment', 0, drench);
    }
    await backUp(farm);
  });

  test('repeats its header and numbers its pages, and loses no row', async () => {
    const pages = await pdfPages(await download(farm, 'treatments', 'pdf'));
    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((page, at) => {
      expect(page).toContain('Date Stock Location Head');
      expect(page).toContain(`Page ${at + 1} of ${pages.length}`);
    });
    expect(pages.join().match(/Drench \d+/g)).toHaveLength(70);
    expect(pages[0]).toContain('2 Jul 2025 Ewes North 99 Drench 1 B-7 14 17 Jul 2025');
  });

  test('wraps long names and notes whole', async () => {
    const text = await pdfText(farm, 'records', 'pdf', {});
    expect(text.replaceAll('\n', ' ')).toContain(longName);
    expect(text.match(/^x+$/gm).join('')).toHaveLength(4000);
    expect(text.match(/Death Ewes 1 head North/g)).toHaveLength(70);
  });
});

test.each(['records', 'stock'])(
  'a %s file that ends early never passes as whole',
  async (report) => {
    const { query } = address(year, report);
    expect(await downloadExport(account.client, 'csv', query)).toEqual(
      await download(year, report, 'csv'),
    );
    expect(Buffer.from(await downloadExport(account.client, 'pdf', query)).toString()).toMatch(
      /%%EOF\n$/,
    );
    for (const share of [0, 0.5, 0.999]) {
      const client = account.clientWith(async (url, init) =>
        cutShort(await fetch(url, init), share),
      );
      await expect(downloadExport(client, 'csv', query)).rejects.toThrow('did not arrive whole');
    }
  },
);

test('a report of nothing says so', async () => {
  const before = { from: '1970-01-01', to: '1999-12-31' };
  for (const report of REPORT_NAMES) {
    const { whenEmpty } = await farmReport(year.device, year.farmId, report, before);
    expect(await pdfText(year, report, 'pdf', before)).toContain(whenEmpty);
    expect(csvRows(await download(year, report, 'csv', before))).toContainEqual([whenEmpty]);
  }
});

test.each([
  [{ from: '2026-01-02', to: '2026-01-01' }, 'The last day cannot be before the first.'],
  [{ from: '2026-02-30', to: '2026-03-01' }, 'Enter a real date, from 1970 on.'],
  [{}, 'A report needs its first and last days.'],
  [{ ...FARM_YEAR, locale: 'en_NZ' }, 'Give a locale such as en-NZ.'],
])('%j is refused with its reason', async (query, message) => {
  await expect(download(year, 'stock', 'pdf', query)).rejects.toMatchObject({
    status: 400,
    message,
  });
});
