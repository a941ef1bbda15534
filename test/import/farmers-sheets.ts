import { readFileSync } from 'node:fs';

export const farmersSheet = (name) =>
  readFileSync(new URL(`../fixtures/sheets/${name}.csv`, import.meta.url), 'utf8');

export const lines = (...rows) => rows.join('\n');

/** A sheet of opening stock, from rows such as "Steers,10,River". */
export const opening = (...rows) =>
  lines('Date,Kind,Class,Head,Paddock', ...rows.map((row) => `2020-01-01,opening,${row}`));
