import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { APP_PATH } from '@stockbook/protocol/website';
import { exportApp, PHONE_FOLDER } from './export-app';
import { compressFiles } from './finish-export';

// With no folder of the server's to go into, the build is for an origin of its own.
const { into } = parseArgs({ options: { into: { type: 'string' } } }).values;
// Expo writes only inside its project.
const folder = join(PHONE_FOLDER, 'dist', into ? 'served' : 'web');

console.log('Building the app for browsers. The first time takes a few minutes.');
await exportApp(folder, into ? APP_PATH : '');
if (into) {
  await compressFiles(folder);
  await rm(into, { recursive: true, force: true });
  await cp(folder, into, { recursive: true });
}
console.log(`The app is in ${into ?? folder}.`);
