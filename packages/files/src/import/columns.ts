import { nameKey } from '@stockbook/domain/model/setup';
import type { CustomField } from '@stockbook/domain/model/stock-type';
import { type Cell, wordsOf } from '../sheet/sheet';
import { type Field, FIELD_NAMES, FIELDS, SHARED_FIELDS } from './fields';
import { kindOf } from './kind-words';
import { answerKey, type Answers } from './questions';
import type { Table } from './table';
import { type Units, unitsIn } from './units';

export interface Column {
  index: number;
  header: string;
  /** The key of the answer that maps it. */
  key: string;
  sample: Cell | undefined;
  units: Units;
  /** With neither of these, the column is left out. */
  field?: Field;
  custom?: Pick<CustomField, 'label' | 'type'>;
}

interface Recognised {
  field: Field;
  rank: number;
}

const BY_HEADER = new Map<string, Recognised>(
  FIELD_NAMES.flatMap((field) =>
    FIELDS[field][1]
      .split('|')
      .map((words, rank) => [words.replace(/ /g, ''), { field, rank }] as const),
  ),
);

/** The header in the words of FIELDS: "c/kg" is "price per weight", and "Avg kg" "average weight". */
function meaningOf({ rest, money, weight }: Units): string {
  if (weight && /^(price |rate )?per( weight)?$/.test(rest)) return 'price per weight';
  const noun = money ? 'price' : weight && 'weight';
  if (!noun || rest.includes(noun)) return rest;
  if (/^(per head|each|)$/.test(rest)) return `${noun} ${rest}`.trim();
  return /^(total|average)$/.test(rest) ? `${rest} ${noun}` : rest;
}

export function recognise(header: string): Recognised | undefined {
  return BY_HEADER.get(meaningOf(unitsIn(wordsOf(header))).replace(/ /g, ''));
}

/** A header such as "Price" or "Weight": leaving it out would lose figures, and reading it is a guess. */
export function needsAsking({ header, custom, sample, units }: Column): boolean {
  const unread = !recognise(header) && !custom && /\d/.test(String(sample));
  return (
    unread &&
    (Boolean(units.money ?? units.weight) || /\b(price|amount|weight|age)\b/.test(units.rest))
  );
}

/** One row for each animal: tags and a weight, and no head count. */
export function isScaleFile(columns: readonly Column[]): boolean {
  const has = (...fields: Field[]): boolean =>
    columns.some(({ field }) => field && fields.includes(field));
  return has('eid', 'vid') && !has('quantity', 'kind');
}

function customFieldOf(header: string, farmFields: readonly CustomField[]): Column['custom'] {
  const exported = /^(.+?) *\(custom\)$/is.exec(header)?.[1];
  const known = farmFields.find(({ label }) => nameKey(label) === nameKey(exported ?? header));
  return known ?? (exported ? { label: exported, type: 'text' } : undefined);
}

function claimOf(column: Column, answers: Answers): Recognised | undefined {
  const answer = answers[column.key];
  if (answer) {
    const field = FIELD_NAMES.find((name) => name === answer);
    return field && { field, rank: -1 };
  }
  if (column.units.rest !== 'type') return recognise(column.header);
  return { field: kindOf(wordsOf(column.sample ?? '')) ? 'kind' : 'stockType', rank: 100 };
}

export function mapColumns(
  table: Table,
  answers: Answers,
  farmFields: readonly CustomField[],
): Column[] {
  const columns = table.headers.map((written, index): Column => {
    const repeated = table.headers.indexOf(written) < index;
    const header = written === '' ? `Column ${index + 1}` : written;
    return {
      index,
      header,
      key: answerKey.column(`${wordsOf(header)}${repeated ? ` ${index + 1}` : ''}`),
      sample: table.rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index],
      units: unitsIn(wordsOf(header)),
    };
  });

  const claims = columns.flatMap((column) => {
    const claim = claimOf(column, answers);
    if (!claim && !answers[column.key]) column.custom = customFieldOf(column.header, farmFields);
    return claim ? { column, ...claim } : [];
  });
  const isEmpty = ({ column }: { column: Column }): number => Number(column.sample === undefined);
  for (const { column, field } of claims.sort(
    (a, b) => isEmpty(a) - isEmpty(b) || a.rank - b.rank,
  )) {
    const taken = columns.some((other) => other.field === field);
    if (!taken || SHARED_FIELDS.includes(field)) column.field = field;
  }

  const weight = columns.find(({ units, key }) => meaningOf(units) === 'weight' && !answers[key]);
  if (weight && isScaleFile(columns)) {
    for (const column of columns) if (column.field === 'averageWeight') column.field = undefined;
    weight.field = 'averageWeight';
  }
  return columns.filter(({ field, sample }) => field ?? sample !== undefined);
}
