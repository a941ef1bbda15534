import { type Checkpoint, januaryOf, LEDGER_VERSION } from '@stockbook/domain/ledger/checkpoint';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { buildCheckpoints } from '@stockbook/domain/ledger/source';
import type { Trail } from '@stockbook/domain/ledger/trail';
import {
  addMonths,
  type Day,
  earlierDay,
  FIRST_DAY,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { type FarmCopy, liveCopies } from '../store/farm-copy';
import { setting } from '../store/settings';
import type { Store } from '../store/store';
import { checkpointGap, readCheckpoint, writeCheckpoint } from './checkpoints';
import { readInOrder, readSpan } from './read-records';
import { rebuildLedger } from './rebuild';
import { writeTrail } from './trail';

const MONTHS_FILLED_AT_ONCE = 2;

/** What the records before a January come to, which saves replaying them. */
export type OldYears = Checkpoint & Trail;

/** The January before which checkpoints can wait. Undefined if no record is that old. */
export async function readEndOfOldYears(farm: FarmCopy): Promise<Day | undefined> {
  const span = await readSpan(farm);
  const january = span && januaryOf(addMonths(span.to, -12));
  return january && span.from < january ? january : undefined;
}

/** Derives a whole farm's stock. The old years' checkpoints are left for `fillOldCheckpoints`. */
export async function buildLedger(
  farm: FarmCopy,
  oldYears?: OldYears,
  onProgress?: OnProgress,
): Promise<void> {
  const to = await readEndOfOldYears(farm);
  await checkpointGap(farm).write(farm.sql, to ? { from: FIRST_DAY, to } : undefined);
  if (oldYears) {
    await writeTrail(farm, oldYears);
    await writeCheckpoint(farm, oldYears.day, new Ledger(oldYears.holdings).everHeld());
  }
  await rebuildLedger(farm, { checkpoint: oldYears, onProgress });
}

/** Writes the next few checkpoints that a farm lacks. False when it lacks none. */
export async function fillOldCheckpoints(farm: FarmCopy): Promise<boolean> {
  const gap = await checkpointGap(farm).read(farm.sql);
  if (!gap) return false;
  const from = laterDay(gap.from, startOfMonth((await readSpan(farm))?.from ?? gap.to));
  const to = earlierDay(addMonths(from, MONTHS_FILLED_AT_ONCE), gap.to);
  await buildCheckpoints(
    await readCheckpoint(farm, gap.from, undefined, 'everHeld'),
    { from, to },
    (range) => readInOrder(farm, range),
    (month, held) => writeCheckpoint(farm, month, held),
  );
  await checkpointGap(farm).write(farm.sql, to < gap.to ? { ...gap, from: to } : undefined);
  return true;
}

const storedLedgerVersion = setting<number>('ledgerVersion');

export async function rebuildOutdatedLedgers(store: Store): Promise<void> {
  if ((await store.read((sql) => storedLedgerVersion.read(sql))) === LEDGER_VERSION) return;
  await store.write(async (sql) => {
    for (const farm of await liveCopies(sql)) await buildLedger(farm);
    await storedLedgerVersion.write(sql, LEDGER_VERSION);
  });
}
