import { changesLedger } from '@stockbook/domain/ledger/placement';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Revision } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { shapeProblems } from '@stockbook/domain/records/check-record';
import equal from 'fast-deep-equal';
import { accountsFor, isSameVersion, NOT_THE_USERS } from './conflict';

/**
 * A version and those that it was made from, latest first. A winner also accounts for all that it
 * beat, so each step follows the revision that the version's own writer kept.
 */
function ancestry(version: Row, revisions: readonly Revision[]): Row[] {
  const parent = revisions.find(
    (kept) =>
      kept.outcome === 'replaced' &&
      kept.updatedBy === version.updatedBy &&
      kept.version.updatedAt < version.updatedAt &&
      accountsFor(version, kept.version),
  );
  return [version, ...(parent ? ancestry(parent.version, revisions) : [])];
}

/** The latest version that both were made from. `revisions` are the row's, newest first. */
export function commonVersion(a: Row, b: Row, revisions: readonly Revision[]): Row | undefined {
  const ofOther = ancestry(b, revisions);
  return ancestry(a, revisions).find((own) => ofOther.some((other) => isSameVersion(own, other)));
}

const CLASH = Symbol();

function isMap(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && !Array.isArray(value);
}

function combine(base: unknown, a: unknown, b: unknown): unknown {
  if (equal(a, b) || equal(b, base)) return a;
  if (equal(a, base)) return b;
  if (!isMap(a) || !isMap(b)) return CLASH;
  const entries = Object.keys({ ...a, ...b }).map(
    (key) => [key, combine(isMap(base) ? base[key] : undefined, a[key], b[key])] as const,
  );
  if (entries.some(([, value]) => value === CLASH)) return CLASH;
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

type Versions<Of> = [base: Of, current: Of, lost: Of];

/** `agreed` has the fields on which the versions cannot clash. */
function combined<Of extends Row>(versions: Versions<Of>, agreed?: Partial<Of>): Of | undefined {
  const [base, current, lost] = versions.map((each) => ({ ...each, ...NOT_THE_USERS, ...agreed }));
  const both = combine(base, current, lost);
  const { updatedAt, updatedBy } = versions[1];
  return isMap(both) ? ({ ...both, updatedAt, updatedBy } as Of) : undefined;
}

/** It stays reconciled only while it is still the trade that was checked against its docket. */
function combinedRecord(...versions: Versions<StockRecord>): StockRecord | undefined {
  const [base, current, lost] = versions;
  // The lines of a docket are only ever changed together.
  if (current.docketId ?? lost.docketId) return undefined;
  const { dayOrder } = lost.date === base.date ? current : lost;
  const checked = [current, lost].filter(({ reconciledAt }) => reconciledAt);
  const agreed = checked.length === 2 && { reconciledAt: current.reconciledAt };
  const both = combined(versions, { dayOrder, ...agreed });
  if (!both || shapeProblems(both).length > 0) return undefined;
  const stands = (version: StockRecord): boolean =>
    !changesLedger(version, both) &&
    version.contactId === both.contactId &&
    equal(tradeAmounts(version), tradeAmounts(both));
  if (!checked.every(stands)) delete both.reconciledAt;
  return both;
}

/** The current version with what the lost one changed as well. Undefined if that cannot be. */
export function withBothChanges(
  table: TableName,
  ...versions: Versions<RowOf<TableName>>
): RowOf<TableName> | undefined {
  if (versions.some(({ deletedAt }) => deletedAt)) return undefined;
  return table === RECORDS
    ? combinedRecord(...(versions as Versions<StockRecord>))
    : combined(versions);
}
