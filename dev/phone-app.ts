import { type ChildProcess, spawn } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { EXPO_CLI, OFFLINE, PHONE_FOLDER } from '../apps/phone/browser/export-app';
import type { TileStandIn } from './stand-ins/tiles';

/** Expo serves the public folder as it is. An export writes the real worker in this one's place. */
export async function buildServiceWorker(): Promise<void> {
  await build({
    entryPoints: [fileURLToPath(new URL('service-worker.ts', import.meta.url))],
    outdir: join(PHONE_FOLDER, 'public'),
    bundle: true,
    minify: true,
    banner: { js: '/* eslint-disable */' },
  });
}

/** Expo's dev server, which serves the app to browsers and to development builds on phones. */
export function startPhoneApp(port: number, serverUrl: string, tiles: TileStandIn): ChildProcess {
  const child = spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(port)], {
    cwd: PHONE_FOLDER,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...OFFLINE,
      // Otherwise Expo downloads a desktop debugger, which it has no keyboard here to open.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      EXPO_PUBLIC_MAPBOX_URL: tiles.apiUrl,
      EXPO_PUBLIC_MAPBOX_TOKEN: tiles.token,
    },
  });
  // Given the terminal itself, Expo would take over the keyboard, Ctrl-C included.
  child.stdout.pipe(process.stdout);
  process.on('exit', () => child.kill());
  return child;
}

export async function whenAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await sleep(300);
}
