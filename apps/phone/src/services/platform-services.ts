import { openSession } from '@stockbook/device/account/session';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hostedSetting } from '@/platform/hosted-setting';
import { openMediaFiles } from '@/platform/media-files';
import { watchNetwork } from '@/platform/network';
import { secrets } from '@/platform/secrets';
import { openSqlite } from '@/platform/sqlite';
import type { Services } from './services';

const serverUrl =
  hostedSetting('server-url') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

/** One set for the whole process, so that the screens and background tasks share a session. */
export const platformServices: Services = {
  session: openSession({ secrets, serverUrl, fetch: (url, init) => fetch(url, init) }),
  openSqlite,
  openMediaFiles,
  network: watchNetwork(),
  tiles: {
    token: hostedSetting('mapbox-token') ?? process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    apiUrl: hostedSetting('mapbox-url') ?? process.env.EXPO_PUBLIC_MAPBOX_URL,
  },
  now: () => Date.now(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  locale: getLocales()[0].languageTag,
};
