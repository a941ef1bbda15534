import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hostedServerUrl } from '@/platform/hosted-server-url';
import { openMediaFiles } from '@/platform/media-files';
import { watchNetwork } from '@/platform/network';
import { openSqlite } from '@/platform/sqlite';
import type { Services } from './services';

export function platformServices(): Services {
  return {
    serverUrl: hostedServerUrl() ?? process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000',
    openSqlite,
    openMediaFiles,
    network: watchNetwork(),
    now: () => Date.now(),
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    locale: getLocales()[0].languageTag,
  };
}
