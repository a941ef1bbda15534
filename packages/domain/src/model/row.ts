import { type } from 'arktype';
import { id, moment } from './fields';

const MOST_WRITERS = 32;

const writerId = type(/^[0-9a-z]{1,16}$/);

/** What every backed-up row carries. A field with no value is absent, never null. */
export const rowSchema = type({
  id,
  /** With `updatedBy`, this names the version. It is always later than the version it changed. */
  updatedAt: moment,
  updatedBy: writerId,
  /** For each writer, the `updatedAt` of its latest version that this one was made from or beat. */
  'seen?': type({ '[string]': moment }).narrow((seen) => {
    const writers = Object.keys(seen);
    return writers.length <= MOST_WRITERS && writers.every((writer) => writerId.allows(writer));
  }),
  'deletedAt?': moment,
});

export type Row = typeof rowSchema.infer;

/** The part of a row that the user decides. */
export type Fields<Stored extends Row> = Omit<Stored, keyof Row>;

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export type Stamp = Pick<Row, 'updatedAt' | 'updatedBy' | 'seen'>;

/**
 * The marks with one for `version`. Past the limit the oldest others go, which can at worst show
 * a very old version as a conflict.
 */
export function seenWith(seen: Stamp['seen'], { updatedBy, updatedAt }: Stamp): Stamp['seen'] {
  const others = Object.entries(seen ?? {})
    .filter(([writer]) => writer !== updatedBy)
    .sort(([a, aAt], [b, bAt]) => bAt - aAt || (a < b ? -1 : 1))
    .slice(0, MOST_WRITERS - 1);
  return {
    ...Object.fromEntries(others),
    [updatedBy]: Math.max(updatedAt, seen?.[updatedBy] ?? 0),
  };
}

/**
 * Stamps a version later than the one it changes, and than this writer's own last version of the
 * row, so that a wrong clock cannot bury it.
 */
export function nextStamp(previous: Stamp | undefined, writer: string, nowMs: number): Stamp {
  if (!previous) return { updatedAt: nowMs, updatedBy: writer };
  return {
    updatedAt: Math.max(nowMs, previous.updatedAt + 1, (previous.seen?.[writer] ?? 0) + 1),
    updatedBy: writer,
    seen: seenWith(previous.seen, previous),
  };
}
