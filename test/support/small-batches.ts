import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';

/** Makes a farm of a few dozen rows span several batches and pages, for the rest of this process. */
export function shrinkBatches() {
  Object.assign(SYNC_LIMITS, { batchRows: 10, pageSize: 4000 });
}
