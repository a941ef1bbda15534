import { readingsOf } from '../animals/readings';
import { id as idSchema } from '../model/fields';
import { fieldsWith, type StockRecord } from '../model/record';
import { DOCKET_FIELDS, LINE_FIELDS } from '../model/record-fields/docket';
import { TRADE_FIELDS } from '../model/record-fields/trade';
import { WEIGHT_FIELDS } from '../model/record-fields/weight';
import { nameKey } from '../model/setup';
import {
  carcassWeightMicro,
  totalWeightMicro,
  typedFeesCents,
  typedTotalCents,
} from '../pricing/price';
import { MapOf } from '../values/map-of';
import { filterInSteps, forEachInSteps } from '../values/steps';
import type { ImportedRow } from './imported-row';

/** The fields that hold another record's id. */
export const LINKS = ['groupId', 'startedFromId', 'productUseId'] as const;

/** One record can be written with these in several ways, or gain them after its import. */
const NOT_COMPARED: readonly string[] = [
  ...Object.keys({ ...WEIGHT_FIELDS, ...TRADE_FIELDS, ...DOCKET_FIELDS, ...LINE_FIELDS }),
  ...['customValues', 'treatedOnes', 'treatedHead', 'reference', ...LINKS],
];

const COMPARED = [...fieldsWith({ sheet: 'plain' }), ...fieldsWith({ sheet: 'own' })].filter(
  (field) => !NOT_COMPARED.includes(field),
);

/** Equal for a record and its row, however the price, weight and fees were written. */
function contentOf(record: StockRecord): string {
  const weight = totalWeightMicro(record) ?? [carcassWeightMicro(record)];
  const values = COMPARED.map((field) => record[field]);
  // Format 1 read a Docket column as one more part of the reference.
  const references = [record.docketName, record.reference].flatMap(
    (text) => text?.split(', ') ?? [],
  );
  return JSON.stringify([
    [...new Set(references.map(nameKey).filter(Boolean))].sort(),
    ...values.map((value) => (typeof value === 'string' ? nameKey(value) || undefined : value)),
    ...[weight, typedTotalCents(record) ?? 0, typedFeesCents(record)],
  ]);
}

/** Records that list different animals are different, however alike in all else. */
function takeSame(alike: StockRecord[] | undefined, record: StockRecord): StockRecord | undefined {
  const [first] = readingsOf(record);
  const at =
    alike?.findIndex(({ animals }) => !first || !animals || animals.includes(first.id)) ?? -1;
  return at < 0 ? undefined : alike?.splice(at, 1)[0];
}

/**
 * The id that an exported record takes in this farm. It is the same at each import, so that the
 * row is known again after an edit, and differs from its id in the farm that it came from.
 */
export function localIdOf(exportedId: string | undefined, farmId: string): string | undefined {
  if (!idSchema.allows(exportedId)) return undefined;
  const tail = (id: string): number => parseInt(id.slice(-8), 16);
  return (
    exportedId.slice(0, -8) +
    ((tail(exportedId) + tail(farmId)) >>> 0).toString(16).padStart(8, '0')
  );
}

export interface Candidate {
  row: number;
  exportedId: string | undefined;
  record: StockRecord;
  leftShortfall: boolean | undefined;
  /** An import that still stands made it, and the user has since deleted it. */
  wasDeleted?: boolean;
  /** The farm's record of it, if it has one. */
  held?: StockRecord;
  /** The id of a count that the farm has, and that the file puts later on the same day. */
  beforeCount?: string;
}

/**
 * The rows that the farm lacks: by id, or else by content and how many times that occurs.
 * `unmatched` is the held records that are no row of the file.
 */
export async function notYetHeld(
  candidates: Candidate[],
  held: readonly StockRecord[],
  rows: readonly ImportedRow[],
): Promise<{ added: Candidate[]; unmatched: StockRecord[] }> {
  if (held.length === 0) return { added: candidates, unmatched: [] };
  const byId = new Map<string | undefined, StockRecord>();
  await forEachInSteps(held, (record) => byId.set(record.id, record));
  const named = new Set<StockRecord | undefined>();
  await forEachInSteps(candidates, ({ exportedId, record }) =>
    named.add(byId.get(exportedId)).add(byId.get(record.id)),
  );

  const spare = new MapOf<string, StockRecord[]>(() => []);
  await forEachInSteps(held, (record) => {
    if (!named.has(record)) spare.at(contentOf(record)).push(record);
  });
  const takeSpare = (record: StockRecord): StockRecord | undefined =>
    takeSame(spare.made.get(contentOf(record)), record);
  // Format 1 had no dockets, so each of its records has only what its own row gave.
  const alone = new Map(rows.filter((row) => row.alone).map((each) => [each.row, each.alone]));
  const added: Candidate[] = [];
  const sinceCount = new MapOf<string, Candidate[]>(() => []);
  await forEachInSteps(candidates, (candidate) => {
    const { row, exportedId, record } = candidate;
    const same =
      byId.get(exportedId) ??
      byId.get(record.id) ??
      takeSpare(record) ??
      (alone.has(row) ? takeSpare({ ...record, ...alone.get(row) }) : undefined);
    candidate.held = same;
    if (!same) {
      added.push(candidate);
      sinceCount.at(record.date).push(candidate);
    } else if (same.kind === 'count' && same.date === record.date) {
      for (const earlier of sinceCount.at(same.date).splice(0)) earlier.beforeCount = same.id;
    }
  });
  return { added, unmatched: [...spare.made.values()].flat() };
}

/** Points each link of an exported record at the id that its target has in this farm. */
export async function relink(
  candidates: readonly Candidate[],
  outsideFile: (id: string) => string,
): Promise<void> {
  const linking = await filterInSteps(candidates, ({ record }) =>
    LINKS.some((link) => record[link]),
  );
  if (linking.length === 0) return;
  const targets = new Set(linking.flatMap(({ record }) => LINKS.map((link) => record[link])));
  const ids = new Map<string | undefined, string>();
  for (const { exportedId, held, record } of candidates)
    if (targets.has(exportedId)) ids.set(exportedId, (held ?? record).id);
  for (const { record } of linking) {
    for (const link of LINKS) {
      const id = record[link];
      if (id) record[link] = ids.get(id) ?? outsideFile(id);
    }
  }
}
