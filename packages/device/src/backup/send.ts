import { cursorsAfter } from '@stockbook/protocol/sync/cursor';
import { SYNC_LIMITS } from '@stockbook/protocol/sync/limits';
import { packRows } from '@stockbook/protocol/sync/packed-rows';
import {
  type Batch,
  type BatchReply,
  sendBatch,
  type Sender,
} from '@stockbook/protocol/sync/routes';
import { gzipSync, strToU8 } from 'fflate';
import { readFarm } from '../device';
import type { FarmCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { acknowledge, type OutboxBatch, readBatch, type TableCount } from './outbox';
import { readSyncState, senderOf, updateSyncState } from './sync-state';
import { repeatableTransaction, type SyncTarget } from './sync-target';
import { type Allowance, CHARACTERS_PER_BYTE, retryIfCut, Transfer } from './transfer';

const USUAL_ROW_SIZE = 400;

type Heading = Sender & { farm?: object };

/** Hears, in the transaction that clears them, how many rows of each table the server took. */
export type OnStored = (farm: FarmCopy, stored: TableCount[]) => Promise<void>;

/** Until the server has answered once, it may need the farm's own row to create the farm. */
async function readHeading(farm: FarmCopy): Promise<Heading> {
  const sender = senderOf(await readSyncState(farm));
  if (sender.cursors.length > 0) return sender;
  return { ...sender, farm: await requireRow(farm, 'farms', farm.farmId) };
}

/**
 * The quickest level, since phones have no JIT: the slowest would save only a byte a record.
 * A batch shrinks as well with a small table, and the default makes a large one each time.
 */
const gzip = (json: string): Uint8Array => gzipSync(strToU8(json), { level: 1, mem: 4, mtime: 0 });

function packBatch({ tables }: OutboxBatch): Batch['rows'] {
  return Object.fromEntries(
    tables.map(({ table, rows }) => [table, packRows(JSON.parse(`[${rows}]`) as object[])]),
  );
}

async function noteReply(farm: FarmCopy, heading: Heading, reply: BatchReply): Promise<void> {
  await updateSyncState(farm, ({ cursors, ownChanges, pass }) => ({
    cursors: cursorsAfter(cursors, heading.cursors, reply.cursor),
    ownChanges: reply.storedAsSent ? [...ownChanges, reply.cursor.changeNumber] : ownChanges,
    pass: reply.pass ?? pass,
    unfinished: true,
  }));
}

function storedCounts({ tables }: OutboxBatch, { refused }: BatchReply): TableCount[] {
  return tables.map(({ table, count }) => ({
    table,
    count: count - refused.filter((row) => row.table === table).length,
  }));
}

/** Sends the outbox until it is empty. An entry clears only once the server has stored its row. */
export function sendOutbox(target: SyncTarget, onStored: OnStored): ReturnType<Transfer['run']> {
  const { device, client, farmId } = target;
  let taken = 0;

  async function sendNext({ size, timeoutMs }: Allowance): Promise<number | undefined> {
    const next = await readFarm(device, farmId, async (farm) => {
      const batch = await readBatch(farm, taken, size);
      taken = batch.last;
      return batch.tables.length > 0 ? { batch, heading: await readHeading(farm) } : undefined;
    });
    if (!next) return undefined;
    const { batch, heading } = next;
    const body = { ...heading, rows: packBatch(batch) };
    const reply = await client.call(sendBatch, { params: { farmId }, body, gzip, timeoutMs });
    // Losing this is the same as losing the reply.
    await repeatableTransaction(target, async (farm) => {
      await acknowledge(farm, batch, reply.refused);
      await noteReply(farm, heading, reply);
      await onStored(farm, storedCounts(batch, reply));
    });
    return batch.size;
  }

  const batches = new Transfer(device.now, {
    unitsPerByte: CHARACTERS_PER_BYTE,
    // Compressing any more at once would hold up the screen.
    mostSize: 300_000,
    fullSize: SYNC_LIMITS.batchRows * USUAL_ROW_SIZE,
    mostAtOnce: 6,
  });
  return batches.run(sendNext, () => (taken = 0));
}

/** Rejects if the server has less than this device was told that it had. It sends no rows. */
export async function checkServer({ device, client, farmId }: SyncTarget): Promise<void> {
  const sender = senderOf(await readFarm(device, farmId, readSyncState));
  if (sender.cursors.length === 0) return;
  const body = { ...sender, rows: {} };
  await retryIfCut(() => client.call(sendBatch, { params: { farmId }, body }));
}
