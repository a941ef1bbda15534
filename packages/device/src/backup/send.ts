import { cursorsAfter } from '@stockbook/protocol/sync/cursor';
import { type BatchReply, sendBatch, type Sender } from '@stockbook/protocol/sync/routes';
import { readFarm } from '../device';
import { type FarmCopy, liveCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { keepInFlight } from './in-flight';
import type { SyncTarget } from './sync-target';
import { acknowledge, type OutboxBatch, readBatch, type TableCount } from './outbox';
import { readSyncState, senderOf, updateSyncState } from './sync-state';

const MOST_IN_FLIGHT = 6;
/** Batches in flight share the signal, and must all arrive well before they time out. */
const ALL_ARRIVE_IN_MS = 30_000;

type Heading = Sender & { farm?: object };

/** Hears, in the transaction that clears them, how many rows of each table the server took. */
export type OnStored = (farm: FarmCopy, stored: TableCount[]) => Promise<void>;

/** Until the server has answered once, it may need the farm's own row to create the farm. */
async function readHeading(farm: FarmCopy): Promise<Heading> {
  const sender = senderOf(await readSyncState(farm));
  if (sender.cursors.length > 0) return sender;
  return { ...sender, farm: await requireRow(farm, 'farms', farm.farmId) };
}

function post(
  { client, farmId }: SyncTarget,
  heading: Heading,
  batch: OutboxBatch,
): Promise<BatchReply> {
  const tables = batch.tables.map(({ table, rows }) => `${JSON.stringify(table)}:[${rows}]`);
  const jsonText = `${JSON.stringify(heading).slice(0, -1)},"rows":{${tables.join()}}}`;
  return client.call(sendBatch, { params: { farmId }, jsonText });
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
export async function sendOutbox(target: SyncTarget, onStored: OnStored): Promise<void> {
  const { device, farmId } = target;
  let taken = 0;

  async function sendNext(): Promise<boolean> {
    const { batch, heading } = await readFarm(device, farmId, async (farm) => {
      const next = { batch: await readBatch(farm, taken), heading: await readHeading(farm) };
      taken = next.batch.last;
      return next;
    });
    if (batch.tables.length === 0) return false;
    const reply = await post(target, heading, batch);
    // Losing this is the same as losing the reply.
    await device.store.writeRepeatable(async (sql) => {
      const farm = await liveCopy(sql, farmId);
      await acknowledge(farm, batch, reply.refused);
      await noteReply(farm, heading, reply);
      await onStored(farm, storedCounts(batch, reply));
    });
    return true;
  }

  // The first batch goes alone: it is usually the only one, and it shows how good the signal is.
  const startedAt = device.now();
  if (!(await sendNext())) return;
  const batchMs = Math.max(1, device.now() - startedAt);
  await keepInFlight(Math.min(MOST_IN_FLIGHT, Math.ceil(ALL_ARRIVE_IN_MS / batchMs)), sendNext);
}

/** Rejects if the server has less than this device was told that it had. It sends no rows. */
export async function checkServer({ device, client, farmId }: SyncTarget): Promise<void> {
  const sender = senderOf(await readFarm(device, farmId, readSyncState));
  if (sender.cursors.length === 0) return;
  await client.call(sendBatch, { params: { farmId }, body: { ...sender, rows: {} } });
}
