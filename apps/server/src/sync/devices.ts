import { timingSafeEqual } from 'node:crypto';
import type { Sender } from '@stockbook/protocol/sync/routes';
import { keyedHash } from '../access/keys';
import { requireSubscription } from '../access/subscription';
import type { Database } from '../db/database';
import type { ServerParts } from '../parts';

/*
 * A device that created or restored a farm gets its later changes free. That is on record twice:
 * in a table, which outlives a new secret, and in a pass, which outlives a database put back.
 */

export function passFor(secret: string, farmId: string, deviceId: string): string {
  return keyedHash(secret, 'farm pass', `${farmId}/${deviceId}`);
}

export async function enrolDevice(db: Database, farmId: string, deviceId: string): Promise<void> {
  await db
    .insertInto('farm_devices')
    .values({ farm_id: farmId, device_id: deviceId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isEnrolled(db: Database, farmId: string, deviceId: string): Promise<boolean> {
  const found = await db
    .selectFrom('farm_devices')
    .select('device_id')
    .where('farm_id', '=', farmId)
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  return found !== undefined;
}

export async function requireFetchRight(
  parts: ServerParts,
  { userId, farmId }: { userId: string; farmId: string },
  { deviceId, pass = '' }: Sender,
): Promise<void> {
  const given = Buffer.from(pass);
  const wanted = Buffer.from(passFor(parts.secret, farmId, deviceId));
  if (given.length === wanted.length && timingSafeEqual(given, wanted)) return;
  if (!(await isEnrolled(parts.db, farmId, deviceId))) await requireSubscription(parts, userId);
}
