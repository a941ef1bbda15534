import { mkdir, writeFile } from 'node:fs/promises';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
} from 'expo/config-plugins';

/** expo-notifications asks for push as well, and alarms are all set on the phone. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
}

const RECORDS = '<include domain="file" path="SQLite"/>';

/** Photos would take a cloud backup past Android's 25 MB, and then it keeps nothing. */
const BACKUP_RULES = {
  fullBackupContent: `<full-backup-content>${RECORDS}</full-backup-content>`,
  dataExtractionRules: `<data-extraction-rules>
    <cloud-backup>${RECORDS}</cloud-backup>
    <device-transfer>${RECORDS}<include domain="file" path="media"/></device-transfer>
  </data-extraction-rules>`,
};

/** expo-secure-store's own rules back up the preferences alone, and so leave the records out. */
function withRecordsBackedUp(config: ExpoConfig): ExpoConfig {
  const named = withAndroidManifest(config, (changed) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(changed.modResults);
    for (const name of Object.keys(BACKUP_RULES)) {
      application.$[`android:${name}`] = `@xml/${name.toLowerCase()}`;
    }
    return changed;
  });
  return withDangerousMod(named, [
    'android',
    async (changed) => {
      const folder = `${changed.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(BACKUP_RULES)) {
        await writeFile(`${folder}/${name.toLowerCase()}.xml`, rules);
      }
      return changed;
    },
  ]);
}

/** Adds to app.json what comes from the build's environment, and what JSON cannot say. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const built = withoutPush({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    experiments: { ...config.experiments, baseUrl: process.env.BROWSER_BASE_PATH },
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  });
  return withRecordsBackedUp(built);
}
