import type { Batch, BatchReply } from '@stockbook/protocol/sync/routes';
import type { FeatureParts } from '../feature';
import { addBatch } from './add-batch';
import { checkRows } from './check-rows';
import { isEnrolled, passFor } from './devices';
import { mergeBatch } from './merge-batch';

/** One transaction: the batch is stored whole, but for the rows that it reports as refused. */
export async function storeBatch(
  parts: FeatureParts,
  { userId, farmId, body }: { userId: string; farmId: string; body: Batch },
): Promise<BatchReply> {
  const { db, secret } = parts;
  const { accepted, refused } = checkRows(farmId, body.rows);
  const batch = { ...body, userId, farmId, rows: accepted };
  const cursor = await addBatch(parts, batch);
  const stored = cursor ? { cursor, storedAsSent: true } : await mergeBatch(parts, batch);
  const needsPass = !body.pass && (await isEnrolled(db, farmId, body.deviceId));
  return { ...stored, refused, ...(needsPass && { pass: passFor(secret, farmId, body.deviceId) }) };
}
