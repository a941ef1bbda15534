import { execFileSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const APP_BUILD = join(ROOT, 'apps/phone/dist/web');

const changedAt = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function sourceFiles() {
  const packages = readdirSync(join(ROOT, 'packages')).map((name) => `packages/${name}/src`);
  const within = ['apps/phone/src', 'apps/phone/public', ...packages]
    .map((folder) => join(ROOT, folder))
    .filter(changedAt)
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
    );
  return [...within.filter((file) => !/\.test\.tsx?$/.test(file)), join(ROOT, 'package-lock.json')];
}

/** Exports the app for browsers, as it would be released, unless the last export is current. */
export default function buildApp() {
  const page = join(APP_BUILD, 'index.html');
  const builtAt = changedAt(page);
  if (sourceFiles().every((file) => changedAt(file) < builtAt)) return;
  const startedAt = new Date();
  execFileSync('npm', ['run', 'export:web', '-w', '@stockbook/phone'], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  // A file that was saved during the export is then newer than it.
  utimesSync(page, startedAt, startedAt);
}
