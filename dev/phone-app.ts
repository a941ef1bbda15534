import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_CLI, OFFLINE, PHONE_FOLDER } from './expo-cli';
import type { TileStandIn } from './stand-ins/tiles';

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
