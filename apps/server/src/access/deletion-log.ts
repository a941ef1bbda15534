import { appendFile, readFile } from 'node:fs/promises';

/** A user can keep a farm that was deleted, from a phone that still has it. */
type Happening = 'account-deleted' | 'farm-deleted' | 'farm-kept';

export interface LoggedDeletion {
  at: number;
  what: Happening;
  userId: string;
  farmId?: string;
}

const ID = String.raw`[\da-f-]{36}`;
// Not anchored, so that a line that a full disk cut short does not spoil the one after it.
const LINE = new RegExp(
  String.raw`(\d{4}-\d\d-\d\dT[\d:.]{12}Z) (account-deleted|farm-deleted|farm-kept) (${ID})(?: (${ID}))?\r?\n`,
  'g',
);

/**
 * Call it last in the transaction that deletes: then nothing is deleted without being logged. The
 * log holds random ids and times, and nothing that names a person.
 */
export async function logDeletions(
  file: string,
  entries: readonly LoggedDeletion[],
): Promise<void> {
  const lines = entries.map(
    ({ at, what, userId, farmId }) =>
      `${[new Date(at).toISOString(), what, userId, farmId].join(' ').trim()}\n`,
  );
  await appendFile(file, lines.join(''), { flush: true, mode: 0o600 });
}

/** The last word on each account and farm. */
export async function readDeletions(file: string): Promise<LoggedDeletion[]> {
  const latest = new Map<string, LoggedDeletion>();
  for (const [, time = '', what, userId = '', farmId] of (await readFile(file, 'utf8')).matchAll(
    LINE,
  )) {
    latest.set(farmId ?? userId, { at: Date.parse(time), what: what as Happening, userId, farmId });
  }
  return [...latest.values()];
}
