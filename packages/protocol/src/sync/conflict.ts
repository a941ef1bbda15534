import type { Farm } from '@stockbook/domain/model/farm';
import { SERVER_OWNED_FIELDS } from '@stockbook/domain/model/record';
import { type Row, seenWith, type Stamp } from '@stockbook/domain/model/row';
import { closedThrough } from '@stockbook/domain/year-end/closed-through';
import { merged } from '@stockbook/domain/values/merged';
import equal from 'fast-deep-equal';

type Claim = Stamp & { reconciledAt?: number } & Pick<Farm, 'closedYears'>;

/** `reshapedWith` is the version of a parent from which a migration took part of the row. */
type Version = Row & Claim & { reshapedWith?: Claim; importId?: string };

export interface Resolution<Of extends Version> {
  /** The very object that was passed in, unless its `seen` had to grow. */
  current: Of;
  /** Set when neither version had seen the other. It must be kept as a conflict. */
  loser?: Of;
}

export function isSameVersion(a: Stamp, b: Stamp): boolean {
  return a.updatedAt === b.updatedAt && a.updatedBy === b.updatedBy;
}

function covers(version: Stamp, writer: string, updatedAt: number): boolean {
  return (version.seen?.[writer] ?? -1) >= updatedAt;
}

/** Whether `version` is `other`, was made from it, or has already beaten it. */
export function accountsFor(version: Stamp, other: Stamp): boolean {
  return isSameVersion(version, other) || covers(version, other.updatedBy, other.updatedAt);
}

/** Between versions made apart, a reconciled record or a closed year stays locked. Else the latest wins. */
function beats(incoming: Claim, stored: Claim): boolean {
  if (stored.reconciledAt !== undefined) return false;
  if (incoming.reconciledAt !== undefined) return true;
  const [sentLock = '', heldLock = ''] = [incoming, stored].map(closedThrough);
  if (sentLock !== heldLock) return sentLock > heldLock;
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  return incoming.updatedBy > stored.updatedBy;
}

/** Two sides may have reshaped one version with different parents. The parent that wins decides. */
function isBetterCopy(incoming: Version, stored: Version): boolean {
  const [sent, held] = [incoming.reshapedWith, stored.reshapedWith];
  if (!sent || !isSameVersion(incoming, stored)) return false;
  return !held || (!accountsFor(held, sent) && (accountsFor(sent, held) || beats(sent, held)));
}

/** The winner remembers all that it displaced, so that a repeated batch cannot reopen the matter. */
function absorb<Of extends Version>(winner: Of, other: Of): Of {
  const unseen = Object.entries(other.seen ?? {}).filter((mark) => !covers(winner, ...mark));
  if (unseen.length === 0 && accountsFor(winner, other)) return winner;
  const seen = seenWith({ ...winner.seen, ...Object.fromEntries(unseen) }, other);
  return equal(seen, winner.seen) ? winner : { ...winner, seen };
}

/** Decides, for the whole row, between the server's version and one that a device sends. */
export function resolve<Of extends Version>(stored: Of | undefined, incoming: Of): Resolution<Of> {
  if (!stored) return { current: incoming };
  if (isBetterCopy(incoming, stored)) return { current: absorb(incoming, stored) };
  if (accountsFor(stored, incoming)) return { current: absorb(stored, incoming) };
  if (accountsFor(incoming, stored)) return { current: absorb(incoming, stored) };
  const [winner, loser] = beats(incoming, stored) ? [incoming, stored] : [stored, incoming];
  return { current: absorb(winner, loser), loser };
}

export const NOT_THE_USERS = Object.fromEntries(
  ['updatedAt', 'updatedBy', 'seen', 'reshapedWith', 'docketPart', ...SERVER_OWNED_FIELDS].map(
    (field) => [field, undefined],
  ),
);

/** Two devices that made the same change leave the user nothing to decide. */
export function saysTheSame(a: Version, b: Version): boolean {
  // Each of two imports of one row gave it a place in its day.
  const importedTwice = a.importId && b.importId && a.importId !== b.importId;
  const said = (version: Version): object =>
    merged(version, {
      deletedAt: version.deletedAt !== undefined,
      reconciledAt: version.reconciledAt !== undefined,
      ...NOT_THE_USERS,
      ...(importedTwice && { importId: undefined, dayOrder: undefined }),
    });
  return equal(said(a), said(b));
}
