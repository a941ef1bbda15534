import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { frozen, frozenClock, startFrozenServer } from '../support/format-1';

/** The path of a copy of a frozen phone's database. */
export async function frozenFile(name) {
  const folder = await mkdtemp(join(tmpdir(), 'stockbook-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'phone.db'), frozen(name).files['phone.db']);
  return join(folder, 'phone.db');
}

export async function updatedPhone(name, path?) {
  const sqlite = openNodeSqlite(path ?? (await frozenFile(name)));
  onTestFinished(() => sqlite.close());
  const device = await openNodeDevice({ sqlite, now: frozenClock });
  for (const { path, bytes } of frozen(name).within('media')) {
    const [farmId, mediaId] = path.split('/');
    await device.mediaFiles.write({ farmId, mediaId }, bytes);
  }
  return device;
}

export async function updatedServer(...start: Parameters<typeof startFrozenServer>) {
  const server = await startFrozenServer(...start);
  onTestFinished(() => server.close());
  return server;
}
