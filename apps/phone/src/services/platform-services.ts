import { openSession } from '@stockbook/device/account/session';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hostedSetting } from '@/platform/hosted-setting';
import { openMediaFiles } from '@/platform/media-files';
import { startMonitor } from '@/platform/monitor';
import { watchNetwork } from '@/platform/network';
import { secrets } from '@/platform/secrets';
import { openSqlite } from '@/platform/sqlite';
import type { Services } from './services';

const serverUrl = hostedSetting('server-url') ?? process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('This build has no server address. Set EXPO_PUBLIC_SERVER_URL.');

/** One set for the whole process, so that the screens and background tasks share a session. */
export const platformServices: Services = {
  session: openSession({ secrets, serverUrl, fetch }),
  openSqlite,
  openMediaFiles,
  network: watchNetwork(),
  tiles: {
    token: hostedSetting('mapbox-token') ?? process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    apiUrl: hostedSetting('mapbox-url') ?? process.env.EXPO_PUBLIC_MAPBOX_URL,
  },
  monitor: startMonitor('stockbook-app', {
    clientToken: hostedSetting('datadog-client-token') ?? process.env.EXPO_PUBLIC_DD_CLIENT_TOKEN,
    applicationId:
      hostedSetting('datadog-application-id') ?? process.env.EXPO_PUBLIC_DD_APPLICATION_ID,
    site: hostedSetting('datadog-site') ?? process.env.EXPO_PUBLIC_DD_SITE,
    env: hostedSetting('datadog-env') ?? process.env.EXPO_PUBLIC_DD_ENV,
    proxy: hostedSetting('datadog-proxy'),
  }),
  now: () => Date.now(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  locale: getLocales()[0].languageTag,
};
