import { farmReport } from '@stockbook/device/reports/farm-report';
import { expect } from 'vitest';
import { farmFigures } from '../../dev/replay/figures';

const withTables = (tables) =>
  Object.entries(tables).flatMap(([table, rows]) => rows.map((row) => ({ table, ...row })));

/** What a row says that a reshaping must keep, in words that suit its old shape and its new. */
function gist(row) {
  if (row.version) {
    const { rowId, outcome, settledAt, updatedAt, updatedBy } = row;
    return { rowId, outcome, settledAt, updatedAt, updatedBy, version: gist(row.version) };
  }
  if (row.health ?? row.product) {
    const { id, updatedAt, updatedBy, seen, deletedAt, health } = row;
    const { date, dayOrder, product, dose, batch } = health ?? row;
    const [reason, days] = health
      ? [health.treatment, health.withholdDays]
      : [row.reason, row.meatDays];
    return {
      id,
      updatedAt,
      updatedBy,
      seen,
      deletedAt,
      said: [date, dayOrder, product, dose, batch, reason, days],
    };
  }
  const { weightBasis, totalWeightMilli, averageWeightMilli, ...rest } = row;
  const { carcassWeightMilli, averageCarcassWeightMilli, ...unweighed } = rest;
  const live = [totalWeightMilli, averageWeightMilli];
  const carcass = [carcassWeightMilli, averageCarcassWeightMilli];
  const inOldShape = weightBasis === 'carcass' && !carcass.some(Boolean);
  return { ...unweighed, weights: inOldShape ? [carcass, live] : [live, carcass] };
}

const nameOf = ({ table, id, version, outcome, updatedAt }) =>
  version ? [version.id, version.updatedAt, outcome, updatedAt].join() : [id, table].join();

const gists = (tables) =>
  withTables(tables)
    .map(gist)
    .sort((a, b) => nameOf(a).localeCompare(nameOf(b)));

/** Every old row is there once and says the same, and the old tables have gained none. */
export function expectOldRows(tables, old) {
  const oldTables = Object.fromEntries(Object.keys(old.rows).map((name) => [name, tables[name]]));
  expect(gists(oldTables)).toEqual(gists(old.rows));
}

const rowsOf = ({ sections }) =>
  sections.flatMap(({ tables }) =>
    tables.flatMap(({ rows, total }) =>
      [...rows, total ?? {}].map((row) =>
        Object.fromEntries(Object.entries(row).map(([key, cell]) => [key, cell?.value])),
      ),
    ),
  );

/**
 * Each old row's figures, dates and the user's own words are together in some row of the report,
 * under the same column keys. It may have gained columns, rows and tables, and other wording.
 */
export function expectOldReport(report, name, old) {
  const stored = JSON.stringify(old.rows);
  const holds = ([, value]) =>
    typeof value === 'number' ||
    /^\d{4}-\d\d-\d\d$/.test(value) ||
    value.split(', ').every((words) => stored.includes(`:${JSON.stringify(words)}`));
  const rows = rowsOf(report);
  for (const row of rowsOf(old.reports[name])) {
    // Format 1 gave a clear date to a product that withholds nothing.
    if (row.withholdDays === 0) delete row.clearOn;
    const held = Object.fromEntries(Object.entries(row).filter(holds));
    expect(rows, `the ${name} report`).toContainEqual(expect.objectContaining(held));
  }
}

export async function expectOldFigures(device, old) {
  const { farmId, range, figures, reports } = old;
  expect(await farmFigures(device, farmId, range)).toMatchObject(figures);
  for (const name of Object.keys(reports)) {
    expectOldReport(await farmReport(device, farmId, name, range), name, old);
  }
}
