import { fieldsReferringTo, type StockRecord } from '../model/record';
import type { NamedTable } from '../model/record-fields/description';
import type { Row } from '../model/row';
import { NAMED_TABLES, type Setup } from '../model/setup';
import { type Named, repointed } from './merge';

const REFERENCES = NAMED_TABLES.flatMap((table) =>
  fieldsReferringTo(table).map((field) => ({ table, field })),
);

function findNamed(setup: Setup, id: string | undefined): Named | undefined {
  return setup.stockType(id) ?? setup.location(id) ?? setup.contact(id);
}

/** Deleted types, locations and contacts that these changes begin to use, each with its table. */
export function deletedRowsTakenUp(
  changes: readonly { before?: StockRecord; after: StockRecord }[],
  setup: Setup,
): Map<string, NamedTable> {
  const found = new Map<string, NamedTable>();
  for (const { before, after } of changes) {
    for (const { table, field } of after.deletedAt ? [] : REFERENCES) {
      const id = after[field];
      const usedAlready = before && !before.deletedAt && before[field] === id;
      if (id && !usedAlready && findNamed(setup, id)?.deletedAt) found.set(id, table);
    }
  }
  return found;
}

/** Undefined when it was not merged, or when two devices merged each of a pair into the other. */
export function mergedInto(from: Named, setup: Setup): Named | undefined {
  const passed = new Set([from.id]);
  let row = from.deletedAt ? findNamed(setup, from.mergedIntoId) : undefined;
  while (row?.deletedAt && !passed.has(row.id)) {
    passed.add(row.id);
    row = findNamed(setup, row.mergedIntoId);
  }
  return row?.deletedAt ? undefined : row;
}

/** An earlier version of any row, as the merges since would have left it. */
export function afterMerges<Version extends { id: string }>(
  version: Version,
  setup: Setup,
): Version {
  return Object.values(version).reduce((merged, value) => {
    const from = value === version.id ? undefined : findNamed(setup, value);
    const into = from && mergedInto(from, setup);
    return into ? repointed(merged, { from, into }) : merged;
  }, version);
}

/** In one order on every device, so that all bring back the same one of a pair merged both ways. */
export function deletedInOrder<Each extends Row>(rows: readonly Each[]): Each[] {
  return rows.filter(({ deletedAt }) => deletedAt).sort((a, b) => (a.id < b.id ? -1 : 1));
}
