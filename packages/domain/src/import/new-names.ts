import { id } from '../model/fields';
import type { NamedTable } from '../model/record-fields/description';
import { NAMED_TABLES, type Setup } from '../model/setup';
import { KINDS } from '../records/kinds';
import { ONE_MILLI } from '../values/decimal';
import { CloseNames } from './close-names';
import type { Answers, FileQuestion } from './file-question';
import type { ImportedRow } from './imported-row';
import { looseKey } from './name-keys';
import { soundsLike } from './stock-words';

/** A name in a file that the farm does not have. */
export interface NewName {
  table: NamedTable;
  name: string;
  /** What the farm now calls the stock or place that earlier imports gave this name. */
  nowCalled?: string;
  /** Of a stock type whose unit the file does not give: whether it may be other than livestock. */
  unit?: 'doubted' | 'head';
}

/** The answer that a name is none of the farm's. Any other answer is the name that it means. */
export const IS_NEW = ' new';
export const HEAD = 'head';

export const nameAnswerKey = (table: NamedTable, name: string): string =>
  `name:${table}:${looseKey(name)}`;
export const unitAnswerKey = (name: string): string => `unit:${looseKey(name)}`;

export const NOUNS: Record<NamedTable, string> = {
  stockTypes: 'stock type',
  locations: 'location',
  contacts: 'contact',
};

/** Whether a new stock type, of these rows and with no unit, may be other than livestock. */
export function mayBeSupplies(rows: readonly ImportedRow[], listsItems = false): boolean {
  const [first] = rows;
  if (!first || first.inHead) return false;
  const suits = new Set(rows.map(({ fields }) => KINDS[fields.kind].onlyFor));
  if (suits.has('livestock')) return false;
  const sound = soundsLike(first.stockType);
  if (sound) return sound === 'other';
  return (
    listsItems ||
    suits.has('other') ||
    rows.some(({ fields }) => fields.quantityMilli % ONE_MILLI !== 0)
  );
}

function sameQuestion({ table, name }: NewName, other: string): FileQuestion {
  return {
    key: nameAnswerKey(table, name),
    text: `Is “${name}” the same as “${other}”?`,
    answer: [
      { value: other, label: 'The same' },
      { value: IS_NEW, label: `Another ${NOUNS[table]}` },
    ],
    // A second contact changes no figure.
    assumed: table === 'contacts' ? IS_NEW : undefined,
  };
}

/** Whether a file brings any of a stock type onto the farm. */
function arrivalsIn(rows: readonly ImportedRow[]): (name: string) => boolean {
  const arriving = new Set<string>();
  for (const { stockType, names, fields } of rows) {
    const { effect } = KINDS[fields.kind];
    if (effect === 'in' || effect === 'set') arriving.add(stockType);
    if (names.toStockTypeId) arriving.add(names.toStockTypeId);
  }
  const keys = new Set([...arriving].map(looseKey));
  return (name) => keys.has(looseKey(name));
}

/** Stock that is weighed or sold, and never arrives, must be on the farm under another name. */
function whichQuestion({ table, name }: NewName, { stockTypes }: Setup): FileQuestion {
  return {
    key: nameAnswerKey(table, name),
    text: `The farm has no “${name}”. Which stock type is it?`,
    answer: [
      ...stockTypes.map((each) => ({ value: each.name, label: each.name })),
      { value: IS_NEW, label: 'A new one' },
    ],
  };
}

/** What must be known of new names. An export's are not compared with each other, since its farm told them apart. */
export function nameQuestions(
  names: readonly NewName[],
  rows: readonly ImportedRow[],
  { setup, answers }: { setup: Setup; answers: Answers },
): FileQuestion[] {
  const exported = id.allows(rows[0]?.id);
  const arrives = exported || setup.stockTypes.length === 0 ? () => true : arrivalsIn(rows);
  return NAMED_TABLES.flatMap((table) => {
    const ofTable = names.filter((each) => each.table === table);
    const close = new CloseNames(ofTable.length > 0 ? setup[table].map(({ name }) => name) : []);
    return ofTable.flatMap((each): FileQuestion[] => {
      const { name, nowCalled, unit } = each;
      const other = nowCalled ?? close.closeTo(name);
      if (!exported) close.add(name);
      const said = answers[nameAnswerKey(table, name)];
      const questions: FileQuestion[] = [];
      if (other) questions.push(sameQuestion(each, said && said !== IS_NEW ? said : other));
      else if (table === 'stockTypes' && !arrives(name)) questions.push(whichQuestion(each, setup));
      if (unit === 'doubted' && (said ? said === IS_NEW : questions.length === 0)) {
        questions.push({
          key: unitAnswerKey(name),
          text: `What is “${name}” counted in?`,
          answer: 'unit',
        });
      }
      return questions;
    });
  });
}
