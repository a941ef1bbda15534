import { openSession } from '@stockbook/device/account/session';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hostedServerUrl } from '@/platform/hosted-server-url';
import { openMediaFiles } from '@/platform/media-files';
import { watchNetwork } from '@/platform/network';
import { secrets } from '@/platform/secrets';
import { openSqlite } from '@/platform/sqlite';
import type { Services } from './services';

const serverUrl =
  hostedServerUrl() ?? process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

/** One set for the whole process, so that the screens and background tasks share a session. */
export const platformServices: Services = {
  session: openSession({ secrets, serverUrl, fetch: (url, init) => fetch(url, init) }),
  openSqlite,
  openMediaFiles,
  network: watchNetwork(),
  now: () => Date.now(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  locale: getLocales()[0].languageTag,
};
