import { randomBytes } from 'node:crypto';
import { type Device, type DeviceParts, openDevice } from '@stockbook/device/device';
import { memoryMediaFiles } from './memory-media-files';
import { openNodeSqlite } from './node-sqlite';

/** The phone's own code on an in-memory database, unless other parts are given. */
export function openNodeDevice(parts: Partial<DeviceParts> = {}): Promise<Device> {
  const { sqlite = openNodeSqlite(), mediaFiles = memoryMediaFiles() } = parts;
  return openDevice({ now: Date.now, randomBytes, locale: 'en-NZ', ...parts, sqlite, mediaFiles });
}
