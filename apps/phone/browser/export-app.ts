import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { addManifest, addServiceWorker } from './finish-export';

export const PHONE_FOLDER = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI = createRequire(PHONE_FOLDER).resolve('expo/bin/cli');
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** `basePath` is where the build will be served, and is empty for the root of an origin. */
export async function exportApp(folder: string, basePath: string): Promise<void> {
  const command = [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder];
  execFileSync(process.execPath, command, {
    cwd: PHONE_FOLDER,
    env: { ...OFFLINE, ...process.env, BROWSER_BASE_PATH: basePath },
    stdio: 'pipe',
  });
  await addManifest(folder, basePath);
  await addServiceWorker(folder);
}
