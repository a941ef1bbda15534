import { nameKey } from '@stockbook/domain/model/setup';
import type { CustomField } from '@stockbook/domain/model/stock-type';
import { type Cell, NOTHING, wordsOf } from '../sheet/sheet';
import { FEE_FIELDS, type Field, FIELD_NAMES, FIELDS, PRICE_FIELDS, SHARED_FIELDS } from './fields';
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
export function meaningOf({ rest, money, weight, basis }: Units): string {
  if (weight && /^(price |rate )?per( weight)?$/.test(rest)) return 'price per weight';
  const noun = money ? 'price' : (weight ?? basis) && 'weight';
  if (!noun || rest.includes(noun)) return rest;
  if (/^(head|hd)$/.test(rest)) return `${noun} per head`;
  if (/^(per head|each|)$/.test(rest)) return `${noun} ${rest}`.trim();
  return /^(total|average|unit)$/.test(rest) ? `${rest} ${noun}` : rest;
}

export function recognise(header: string): Recognised | undefined {
  const units = unitsIn(wordsOf(header));
  const meaning = meaningOf(units).replace(/ /g, '');
  const fee = BY_HEADER.get(meaning.replace(/(price|amount)?(%|perhead)?$/, ''));
  if (fee && FEE_FIELDS.includes(fee.field)) return fee;
  if (meaning === 'weight' && /^carcas[se] ?weight/i.test(header))
    return BY_HEADER.get('totalweight');
  const known = BY_HEADER.get(meaning);
  // "Stock $" is money, whatever "Stock" alone would be.
  return known && units.money && !PRICE_FIELDS.includes(known.field) ? undefined : known;
}

const FIGURE_WORDS =
  /\b(price|amount|weight|average|age|fees?|commission|freight|cartage|levy|levies)\b/;
const PRICE_WORDS = /\b(total|rate|net|nett|gross|paid|received|proceeds|income|revenue)\b/;
const WORKED_FROM_THE_PRICE = /\b(net|nett|gst|vat|tax|balance)\b/;

/**
 * Headers such as "Price", "Weight" or a second "Total": leaving one out would lose figures, and
 * reading it is a guess.
 */
export function unclearColumns(columns: readonly Column[], { rows }: Table): Column[] {
  const priced = columns.some(({ header }) =>
    PRICE_FIELDS.some((field) => field === recognise(header)?.field),
  );
  const hasFigures = ({ index }: Column): boolean =>
    rows.some(({ cells }) => /\d/.test(String(cells[index])));
  const isUnclear = ({ index, header, custom, units }: Column): boolean => {
    if (custom) return false;
    const known = recognise(header);
    if (known) {
      const twinned = columns.some((other) => other.header === header && other.index !== index);
      return twinned && !SHARED_FIELDS.includes(known.field);
    }
    const { rest, money, weight, basis } = units;
    if (weight ?? basis ?? rest.includes('weight')) return true;
    if (rest.includes('running') || (priced && WORKED_FROM_THE_PRICE.test(rest))) return false;
    return Boolean(money) || FIGURE_WORDS.test(rest) || (!priced && PRICE_WORDS.test(rest));
  };
  return columns.filter(isUnclear).filter(hasFigures);
}

/** One row for each animal: tags and a weight, and no head count. */
export function isScaleFile(columns: readonly Column[]): boolean {
  const has = (...fields: Field[]): boolean =>
    columns.some(({ field }) => field && fields.includes(field));
  return has('eid', 'vid') && !has('quantity', 'kind');
}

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
    .map(({ cells }) => Number(cells[index]))
    .filter(Boolean);
  return numbers.length >= 3 && numbers.every((number, at) => number === at + 1);
}

/** A scale's "Weight" is one animal's, its "ID" a tag, and its "Action" no kind of record. */
function mapScaleColumns(columns: readonly Column[], answers: Answers): void {
  const open = columns.filter(({ key }) => !answers[key]);
  const weights = open.filter(({ units }) => meaningOf(units) === 'weight');
  const weight = weights.find(({ units }) => units.basis !== 'carcass') ?? weights[0];
  const find = (wanted: Field): Column | undefined => columns.find(({ field }) => field === wanted);
  const [tag, kind] = [find('vid') ?? find('eid') ?? find('id'), find('kind')];
  if (!weight || !tag || find('quantity')) return;
  if (kind) {
    if (answers[kind.key] ?? (kindOf(wordsOf(kind.sample ?? '')) ?? 'weighing') !== 'weighing')
      return;
    kind.field = undefined;
  }
  if (tag.field === 'id') tag.field = 'vid';
  for (const column of columns) if (column.field === 'averageWeight') column.field = undefined;
  weight.field = 'averageWeight';
}

function claimOf(column: Column, table: Table, answers: Answers): Recognised | undefined {
  const answer = answers[column.key];
  if (answer) {
    const field = FIELD_NAMES.find((name) => name === answer);
    return field && { field, rank: -1 };
  }
  if (numbersTheRows(column, table)) return undefined;
  if (column.units.rest !== 'type') return recognise(column.header);
  return { field: kindOf(wordsOf(column.sample ?? '')) ? 'kind' : 'stockType', rank: 100 };
}

function sampleOf({ rows }: Table, index: number): Cell | undefined {
  const first = (blank: RegExp): Cell | undefined =>
    rows.find(({ cells }) => cells[index] !== '' && !blank.test(String(cells[index] ?? '')))?.cells[
      index
    ];
  return first(NOTHING) ?? first(/^$/);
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
      sample: sampleOf(table, index),
      units: unitsIn(wordsOf(header)),
    };
  });

  const claims = columns.flatMap((column) => {
    const claim = claimOf(column, table, answers);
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

  mapScaleColumns(columns, answers);
  return columns.filter(({ field, sample }) => field ?? sample !== undefined);
}
