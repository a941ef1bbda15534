import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Device } from '@stockbook/device/device';
import type { MediaKey } from '@stockbook/domain/model/media';
import type { AppHost } from './host-app';

const MEDIA = `SELECT farm_id AS farmId, body ->> '$.mediaId' AS mediaId
  FROM farm_rows JOIN farm_copies USING (copy) WHERE mediaId IS NOT NULL`;

/** Only a worker may write the files that SQLite uses in a browser. */
const workerScript = (origin: string, accountId: string) => `
  import { AccessHandlePoolVFS } from '${origin}/test/wa-sqlite/AccessHandlePoolVFS.js';
  import { SQLITE_OPEN_CREATE, SQLITE_OPEN_MAIN_DB } from '${origin}/test/wa-sqlite/VFS.js';
  const bytes = await (await fetch('${origin}/test/files/database')).arrayBuffer();
  const files = await AccessHandlePoolVFS.create('expo-sqlite', {});
  const flags = SQLITE_OPEN_CREATE | SQLITE_OPEN_MAIN_DB;
  files.jOpen('${accountId}.db', 1, flags, new DataView(new ArrayBuffer(4)));
  files.jWrite(1, new Uint8Array(bytes), 0);
  files.jClose(1);
  await files.close();
  postMessage('done');`;

async function databaseOf(device: Device) {
  const path = join(tmpdir(), `stockbook-${randomUUID()}.db`);
  await device.store.read((sql) => sql.run('VACUUM INTO ?', [path]));
  return readFile(path).finally(() => rm(path));
}

/** Makes the browser the same phone as a device in Node, by copying its database and photos in. */
export async function copyDevice(device: Device, page: Page, host: AppHost, accountId: string) {
  host.files.set('database', await databaseOf(device));
  await page.evaluate(
    (script) =>
      new Promise((resolve, reject) => {
        const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
        const worker = new Worker(url, { type: 'module' });
        worker.onmessage = () => resolve(worker.terminate());
        worker.onerror = ({ message }) => reject(new Error(message));
      }),
    workerScript(host.url, accountId),
  );

  for (const key of await device.store.read((sql) => sql.all<MediaKey>(MEDIA))) {
    const bytes = await device.mediaFiles.read(key);
    if (!bytes) continue;
    host.files.set(key.mediaId, bytes);
    await page.evaluate(
      async ({ cache, mediaId }) =>
        (await caches.open(cache)).put(`/${mediaId}`, await fetch(`/test/files/${mediaId}`)),
      { cache: `media/${accountId}/${key.farmId}`, mediaId: key.mediaId },
    );
  }
}
