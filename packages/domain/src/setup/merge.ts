import type { Contact } from '../model/contact';
import type { Location } from '../model/location';
import { asKind, type StockRecord } from '../model/record';
import type { NamedTable } from '../model/record-fields/description';
import { NAMED_TABLES, nameKey, type Setup } from '../model/setup';
import { type CustomField, type StockType, unitOf } from '../model/stock-type';
import { shapeProblems } from '../records/check-record';
import { groupBy } from '../values/group-by';
import { countedAlike } from './unit-spelling';

export type Named = StockType | Location | Contact;

/** `from` goes, and all that referred to it refers to `into`. */
export interface Merge {
  table: NamedTable;
  from: Named;
  into: Named;
}

/** Rows of one name, which two devices each added. Every device would keep the one made first. */
export function namesakes(setup: Setup): (Merge & { id: string })[] {
  return NAMED_TABLES.flatMap((table) => {
    const rows: readonly Named[] = setup[table];
    return [...groupBy(rows, ({ name }) => nameKey(name)).values()].flatMap((alike) => {
      const [into, from] = alike.sort((a, b) => (a.id < b.id ? -1 : 1));
      return into && from ? { id: from.id, table, from, into } : [];
    });
  });
}

export function reasonNotToMerge({ from, into }: Merge): string | undefined {
  if (from.id === into.id || (from.deletedAt ?? into.deletedAt))
    return 'Choose another to merge it with.';
  if (!('category' in from && 'category' in into)) return undefined;
  if (from.ownerId !== into.ownerId) return 'They have different owners, so they cannot be merged.';
  if (countedAlike(from, into) || countedAlike(into, from)) return undefined;
  return `One is counted in ${unitOf(from)} and the other in ${unitOf(into)}, so they cannot be merged.`;
}

function customFieldsOf(row: Named): CustomField[] {
  return ('category' in row ? row.customFields : undefined) ?? [];
}

function matchIn(row: Named, { label }: CustomField): CustomField | undefined {
  return customFieldsOf(row).find((field) => nameKey(field.label) === nameKey(label));
}

/** What `into` takes over: whatever it had left blank, and the custom fields that it lacks. */
export function mergedRow({ from, into }: Merge): Named {
  const added = customFieldsOf(from).flatMap((field) => {
    const match = matchIn(into, field);
    if (match?.type === field.type) return [];
    return match ? { ...field, label: `${field.label.slice(0, 50)} (${field.type})` } : field;
  });
  const notes = [into, from].flatMap((row) => ('notes' in row && row.notes ? row.notes : []));
  const inUse = [from, into].some((row) => !('archived' in row && row.archived));
  const merged = { ...from, ...into };
  const growsIntoItself =
    'growsIntoId' in merged && [from.id, into.id].includes(merged.growsIntoId ?? '');
  return {
    ...merged,
    ...(growsIntoItself && { growsIntoId: undefined }),
    ...(inUse && { archived: undefined }),
    ...(notes.length > 1 && { notes: [...new Set(notes)].join('\n') }),
    ...(added.length > 0 && { customFields: [...customFieldsOf(into), ...added] }),
  };
}

/** Ids are unique, so wherever one stands in a row it is a reference, in whatever field or table. */
export function repointed<Row>(row: Row, { from, into }: Pick<Merge, 'from' | 'into'>): Row {
  let json = JSON.stringify(row).replaceAll(from.id, into.id);
  for (const field of customFieldsOf(from)) {
    const match = matchIn(into, field);
    if (match?.type === field.type && !json.includes(match.key))
      json = json.replaceAll(field.key, match.key);
  }
  return JSON.parse(json) as Row;
}

/**
 * A move between the two keeps what else it did: a reclass may become a transfer, and either a
 * weighing. Undefined when nothing is left of it.
 */
export function mergedRecord(record: StockRecord, merge: Merge): StockRecord | undefined {
  const merged = repointed(record, merge);
  const { stockTypeId, toStockTypeId, locationId, toLocationId } = merged;
  const joined = toStockTypeId === stockTypeId || (toLocationId && toLocationId === locationId);
  if (!joined) return merged;
  const lesser = [asKind('transfer'), asKind('weighing')].map((patch) => ({ ...merged, ...patch }));
  return [merged, ...lesser].find((each) => shapeProblems(each).length === 0);
}
