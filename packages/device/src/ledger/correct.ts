import {
  type Aftermath,
  type AlteredMonth,
  differencesOf,
  followDifferences,
  textOf,
} from '@stockbook/domain/ledger/differences';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import type { StockRecord } from '@stockbook/domain/model/record';
import { addDays, type Day } from '@stockbook/domain/values/day';
import type { OnProgress } from '@stockbook/domain/values/steps';
import type { FarmCopy } from '../store/farm-copy';
import { patchCheckpoint, readCheckpoint } from './checkpoints';
import { readQuietMonths } from './quiet-months';
import { rebuildLedger } from './rebuild';
import { typesChangedBy, withRelatedTypes } from './related-types';
import { forgetSummaries } from './summaries';
import { forgetTrail, writeTrail } from './trail';

interface Correction {
  versions: readonly StockRecord[];
  aftermath?: Aftermath;
  onProgress?: OnProgress;
}

async function writeMonth(
  farm: FarmCopy,
  { month, places, patch, recordIds, trail }: AlteredMonth,
): Promise<void> {
  await patchCheckpoint(farm, addDays(month.to, 1), places, patch);
  if (recordIds.length === 0) return;
  await forgetSummaries(farm, month);
  await forgetTrail(farm, month, undefined, recordIds);
  await writeTrail(farm, trail);
}

/** Derives again whatever some versions alter, of which the first is dated `from`. */
export async function correctLedger(
  farm: FarmCopy,
  from: Day,
  { versions, aftermath: known, onProgress }: Correction,
): Promise<void> {
  const relatedTypeIds = await withRelatedTypes(farm, from, typesChangedBy(versions));
  const quiet = await readQuietMonths(farm, versions, relatedTypeIds);
  const stored = quiet && (await readCheckpoint(farm, quiet.from, relatedTypeIds, 'everHeld'));
  const after = await rebuildLedger(farm, { from, until: quiet?.from, relatedTypeIds, onProgress });
  if (!stored) return;

  const first = differencesOf({ before: new Ledger(stored.holdings), after });
  const isKnown = known?.text === textOf(first) && known.months[0]?.month.from === quiet.from;
  const { months, left } = isKnown ? known : await followDifferences(quiet, first);
  for (const month of months) await writeMonth(farm, month);
  if (left.after.length > 0) await rebuildLedger(farm, { from: quiet.until, relatedTypeIds });
}
