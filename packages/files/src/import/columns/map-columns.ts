import { nameKey } from '@stockbook/domain/model/setup';
import type { CustomField } from '@stockbook/domain/model/stock-type';
import { forEachInSteps } from '@stockbook/domain/values/steps';
import { type Cell, NOTHING, wordsOf } from '../../sheet/sheet';
import { FIELD_NAMES, SHARED_FIELDS } from '../fields';
import { kindOf } from '../kind-words';
import { answerKey } from '../questions';
import type { ImportContext } from '../reading';
import type { Column, Table } from '../table';
import { unitsIn } from '../units';
import { mapAnimalColumns } from './animal-columns';
import { mapByContent } from './by-content';
import { mapTotals } from './totals';
import { BY_PATTERN, recognise, type Recognised } from './recognise';
import { markUnclear } from './unclear';

function customFieldOf(header: string, farmFields: readonly CustomField[]): Column['custom'] {
  const exported = /^(.+?) *\(custom\)$/is.exec(header)?.[1];
  const [known, ...alike] = farmFields.filter(
    ({ label }) => nameKey(label) === nameKey(exported ?? header),
  );
  if (known && alike.every(({ type }) => type === known.type)) return known;
  const label = known?.label ?? exported;
  return label ? { label, type: 'text' } : undefined;
}

/** "No." over 1, 2, 3… numbers the rows, and is no head count. */
function numbersTheRows({ index, units }: Column, { rows }: Table): boolean {
  if (!/^(no|#|number|count)$/.test(units.rest)) return false;
  const numbers = rows
    .slice(0, 10)
    .map((row) => Number(row.cell(index)))
    .filter(Boolean);
  return numbers.length >= 3 && numbers.every((number, at) => number === at + 1);
}

/** An answer is a field, and then any words that its header lacks: "pricePerWeight:100 lb". */
function answered(column: Column, answer: string): Recognised | undefined {
  const [name, words] = answer.split(':');
  const field = FIELD_NAMES.find((each) => each === name);
  if (words) {
    const { weight = column.units.weight, money, basis = column.units.basis } = unitsIn(words);
    column.units = { ...column.units, weight, money, basis };
  }
  return field && { field, rank: -1 };
}

function claimOf(column: Column, table: Table): Recognised | undefined {
  const coded = table.coded?.fields[column.index];
  if (coded) return { field: coded, rank: 0 };
  if (numbersTheRows(column, table)) return undefined;
  if (column.units.rest !== 'type') return recognise(column.header);
  return { field: kindOf(wordsOf(column.sample ?? '')) ? 'kind' : 'stockType', rank: 100 };
}

/** Each column's first real value, or else its first dash. */
async function samplesOf({ rows, headers }: Table): Promise<(Cell | undefined)[]> {
  const samples = headers.map((): Cell | undefined => undefined);
  let lacking = headers.map((_, index) => index);
  await forEachInSteps(rows, (row) => {
    lacking = lacking.filter((index) => {
      const cell = row.cell(index);
      if (cell === '') return true;
      const isDash = NOTHING.test(String(cell));
      samples[index] = isDash ? (samples[index] ?? cell) : cell;
      return isDash;
    });
  });
  return samples;
}

/** By the user's answers, then by each header alone, and then by the other columns and the cells. */
export async function mapColumns(table: Table, context: ImportContext): Promise<Column[]> {
  const samples = await samplesOf(table);
  const { answers, setup } = context;
  const columns = table.headers.map((written, index): Column => {
    const repeated = table.headers.indexOf(written) < index;
    const header = written === '' ? `Column ${index + 1}` : written;
    return {
      index,
      header,
      key: answerKey.column(`${wordsOf(header)}${repeated ? ` ${index + 1}` : ''}`),
      sample: samples[index],
      units: unitsIn(wordsOf(header)),
    };
  });

  const farmFields = setup.stockTypes.flatMap((stockType) => stockType.customFields ?? []);
  const claims = columns.flatMap((column) => {
    const answer = answers[column.key];
    const claim = answer ? answered(column, answer) : claimOf(column, table);
    const isCustom = claim?.rank === BY_PATTERN && customFieldOf(column.header, farmFields);
    return claim && !isCustom ? { column, ...claim } : [];
  });
  const isEmpty = ({ column }: { column: Column }): number => Number(column.sample === undefined);
  for (const { column, field, rank } of claims.sort(
    (a, b) => isEmpty(a) - isEmpty(b) || a.rank - b.rank,
  )) {
    const taken = columns.some((other) => other.field === field);
    // A sheet may have one column for what was paid, and another for what was received.
    const shared = SHARED_FIELDS.includes(field) || (field === 'totalPrice' && rank < 0);
    if (!taken || shared) column.field = field;
  }

  const grid = { columns, rows: table.rows };
  const open = columns.filter(({ key }) => !answers[key]);
  mapAnimalColumns(grid, open);
  mapByContent(grid, open, setup);
  mapTotals(grid, context);
  for (const column of open) {
    if (!column.field) column.custom = customFieldOf(column.header, farmFields);
  }
  markUnclear(grid, answers);
  return columns.filter(({ field, sample }) => field ?? sample !== undefined);
}
