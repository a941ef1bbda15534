import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { testPhoto } from '../../../../test/support/photos';
import { diskMediaStore } from './disk-media-store';

test('a thumbnail is given even when the disk will take nothing more', async () => {
  const root = await mkdtemp(join(tmpdir(), 'stockbook-media-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const store = diskMediaStore(root);
  const key = { farmId: randomUUID(), mediaId: randomUUID() };
  await (await store.receive([(await testPhoto()).bytes])).keep(key);
  await rm(join(root, 'incoming'), { recursive: true });
  await writeFile(join(root, 'incoming'), 'No file can be made under this one.');

  const { stream, byteCount } = await store.thumbnail(key);
  const shown = await sharp(await buffer(stream())).metadata();
  expect(shown).toMatchObject({ format: 'jpeg', width: 400, size: byteCount });
});
