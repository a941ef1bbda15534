import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { APP_PATH } from '@stockbook/protocol/website';
import { exportApp } from '../../../apps/phone/browser/export-app';
import { compressFiles } from '../../../apps/phone/browser/finish-export';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const APP_BUILD = join(ROOT, 'apps/phone/dist/served');
const QUICKEST = 1;

const changedAt = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function sourceFiles() {
  const packages = readdirSync(join(ROOT, 'packages')).map((name) => `packages/${name}/src`);
  const within = ['apps/phone/src', 'apps/phone/public', 'apps/phone/browser', ...packages]
    .map((folder) => join(ROOT, folder))
    .filter(changedAt)
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
    );
  return [...within.filter((file) => !/\.test\.tsx?$/.test(file)), join(ROOT, 'package-lock.json')];
}

/** Exports the app for browsers, as it would be released, unless the last export is current. */
export default async function buildApp() {
  const page = join(APP_BUILD, 'index.html');
  const builtAt = changedAt(page);
  if (sourceFiles().every((file) => changedAt(file) < builtAt)) return;
  const startedAt = new Date();
  await exportApp(APP_BUILD, APP_PATH);
  await compressFiles(APP_BUILD, QUICKEST);
  // A file that was saved during the export is then newer than it.
  utimesSync(page, startedAt, startedAt);
}
