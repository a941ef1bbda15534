import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { TileStandIn } from './stand-ins/tiles';

const PHONE_FOLDER = fileURLToPath(new URL('../apps/phone/', import.meta.url));

/** Expo's dev server, which serves the app to browsers and to development builds on phones. */
export function startPhoneApp(port: number, serverUrl: string, tiles: TileStandIn): ChildProcess {
  const expo = createRequire(PHONE_FOLDER).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expo, 'start', '--port', String(port)], {
    cwd: PHONE_FOLDER,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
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
