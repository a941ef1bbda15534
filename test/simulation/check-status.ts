import assert from 'node:assert/strict';
import { backupStatus, readBackupFacts } from '@stockbook/device/backup/status';
import { readFarm } from '@stockbook/device/device';
import { rowsOnServer } from '../support/backed-up-farm';
import { namesIn } from './witness';

export async function statusOn(world, phone) {
  const { device } = phone;
  const facts = await world.look(phone, () => readFarm(device, world.farmId, readBackupFacts));
  const now = { online: true, signInEnded: false, format: device.format, nowMs: device.now() };
  return backupStatus(facts, now);
}

/** What a phone says of its backup is true, unless the server was put back since it last asked. */
export async function checkStatus(world, phone) {
  if (!phone.hasFarm || phone.task) return;
  const { server, farmId } = world;
  const { state, title } = await statusOn(world, phone);
  const untrue = (why) => `Untrue status: ${phone.name} says "${title}", but ${why}`;
  if (state !== 'backedUp' && state !== 'photosWaiting') return;
  assert(!phone.lastRun?.error, untrue('its last backup failed'));
  if (phone.putBacksKnown !== world.putBacks) return;

  const rows = await world.look(phone);
  const onServer = namesIn(await rowsOnServer(server, farmId));
  for (const name of namesIn(rows)) assert(onServer.has(name), untrue(`the server lacks ${name}`));
  if (state !== 'backedUp') return;
  for (const { mediaId } of rows.attachments.filter((row) => row.mediaId && !row.deletedAt)) {
    const key = { farmId, mediaId };
    const isLacking = (await phone.mediaFiles.read(key)) && !(await server.parts.media.open(key));
    assert(!isLacking, untrue(`the server lacks the file ${mediaId}`));
  }
}
