import { docketProblems } from '@stockbook/domain/dockets/check-docket';
import {
  bindLines,
  docketIdOf,
  inLineOrder,
  OFF_THE_DOCKET,
  termsOf,
} from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { isTrade } from '@stockbook/domain/records/kinds';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse, refuseAny } from '@stockbook/domain/values/refusal';
import { inSteps } from '@stockbook/domain/values/steps';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import equal from 'fast-deep-equal';
import type { Edit, FarmChange } from '../farm-change';
import { idsWithLines, requireWhole } from './read-docket';

export type LineEdit = Edit<StockRecord>;

function changedTerms({ before, after }: LineEdit): [string, unknown][] {
  if (before?.docketId !== after.docketId) return [];
  const terms = Object.entries(termsOf(after));
  return terms.filter(([term, value]) => !equal(value, Reflect.get(before ?? {}, term)));
}

/** Takes an edit for every line that the docket had or is to have, and binds those that stay. */
export function bindEdits(docketId: string, edits: readonly LineEdit[]): readonly LineEdit[] {
  const lines = edits.flatMap(({ after }) =>
    docketIdOf(after) === docketId && !after.deletedAt ? after : [],
  );
  if (!lines.some((line) => line.docketId ?? line.docketFees)) return edits;
  const first =
    lines.find(({ id }) => id === docketId) ??
    refuse('', 'This is the first line of a docket. Change the whole docket in Reconcile.');
  const updatedAt = Math.max(...edits.map(({ after }) => after.updatedAt));
  const bound = bindLines([first, ...lines.filter((line) => line !== first)], updatedAt);
  refuseAny(docketProblems(bound));
  return edits.map((edit) => {
    const leaves = edit.after.docketId === docketId ? OFF_THE_DOCKET : {};
    const after = bound.find(({ id }) => id === edit.after.id);
    return { ...edit, after: after ?? withoutUndefined({ ...edit.after, ...leaves, updatedAt }) };
  });
}

/**
 * No line is written without the rest of its docket. This adds them to a save, gives them any of
 * the docket's terms that it changes, and shares the fees out afresh. The save's own come first.
 */
export async function withWholeDockets(
  change: FarmChange,
  edits: readonly LineEdit[],
): Promise<readonly LineEdit[]> {
  const stored = edits.flatMap(({ before }) => (before && isTrade(before.kind) ? before : []));
  const bound = edits.flatMap(({ after }) => after.docketId ?? []);
  // A trade that looks plain may have lines that arrived ahead of it.
  const withLines = await idsWithLines(change, [...stored.map(docketIdOf), ...bound]);
  const docketIds = new Set([...withLines, ...bound]);
  if (docketIds.size === 0) return edits;
  const byId = new Map(edits.map((edit) => [edit.after.id, edit]));
  const byDocket = groupBy(
    edits.filter(({ after }) => docketIds.has(docketIdOf(after))),
    ({ after }) => docketIdOf(after),
  );
  const heldLines = new Map<string, readonly StockRecord[]>();
  for (const docketId of withLines) heldLines.set(docketId, await requireWhole(change, docketId));
  await inSteps(docketIds, (docketId) => {
    const held = heldLines.get(docketId) ?? [];
    const versions = (byDocket.get(docketId) ?? []).map(({ after }) => after);
    const ordered = versions.every(({ docketPart }) => docketPart)
      ? inLineOrder(versions)
      : versions;
    const own = ordered.flatMap(({ id }) => byId.get(id) ?? []);
    const terms = Object.fromEntries(own.flatMap(changedTerms));
    const kept = held.map(
      (before) => byId.get(before.id) ?? { before, after: change.version(RECORDS, before, terms) },
    );
    for (const edit of bindEdits(docketId, [...new Set([...kept, ...own])]))
      byId.set(edit.after.id, edit);
  });
  return [...byId.values()];
}

/** For what a locked docket still allows: unlocking it, and noting its payment. */
export async function changeTerms(
  change: FarmChange,
  before: StockRecord,
  terms: Pick<StockRecord, 'reconciledAt' | 'unpaid' | 'paidOn'>,
): Promise<StockRecord> {
  const after = change.version(RECORDS, before, terms);
  const edits = await withWholeDockets(change, [{ before, after }]);
  await change.write(RECORDS, edits);
  return edits[0]?.after ?? after;
}
