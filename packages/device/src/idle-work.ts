import type { Device } from './device';
import { summariseNextMonth } from './ledger/summaries';
import { fillOldCheckpoints } from './ledger/whole-farm';
import { learnNextMonth } from './records/month-contents';
import { liveCopy } from './store/farm-copy';

/** Each derives a month or two of something that saves time later, or gives false when it has none left. */
const CHORES = [fillOldCheckpoints, summariseNextMonth, learnNextMonth];

/** Long enough for a screen to have asked for all that it needs. */
const QUIET_MS = 150;

/** Does the open farms' chores in short turns, and stands back whenever anything else uses the store. */
export async function workWhileIdle(
  { store, workingSet }: Device,
  signal?: AbortSignal,
): Promise<void> {
  let turnsSeen = -1;
  const mayTakeTurn = async (): Promise<boolean> => {
    while (turnsSeen !== store.turns && !signal?.aborted) {
      turnsSeen = store.turns;
      await new Promise((wake) => setTimeout(wake, QUIET_MS));
    }
    turnsSeen++;
    return !signal?.aborted;
  };
  for (const { farm } of workingSet.farms().filter((each) => workingSet.isOpen(each.farm.id))) {
    for (const chore of CHORES) {
      let hasMore = true;
      while (hasMore && (await mayTakeTurn())) {
        hasMore = await store.writeRepeatable(async (sql) => chore(await liveCopy(sql, farm.id)));
      }
    }
  }
}
