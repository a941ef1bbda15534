import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LIGHT } from '@stockbook/domain/look/colours';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO_CLI, OFFLINE, PHONE_FOLDER } from '../../apps/phone/browser/export-app';

const MODULES = join(PHONE_FOLDER, '../../node_modules');
const MANIFEST = 'src/main/AndroidManifest.xml';
let folder;

const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'stockbook-prebuild-'));
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets']) {
    await cp(join(PHONE_FOLDER, name), join(folder, name), { recursive: true });
  }
  await symlink(MODULES, join(folder, 'node_modules'));
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, ...OFFLINE },
  });
});
afterAll(() => rm(folder, { recursive: true }));

/** Gradle merges these into the app's own. */
function libraryManifests() {
  return Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/${MANIFEST}`)
    .filter((path) => existsSync(join(folder, path)))
    .map(read);
}

test('Android is asked only for what the app uses', () => {
  const manifests = [read(`android/app/${MANIFEST}`), ...libraryManifests()].join('');
  const tags = manifests.replace(/<!--.*?-->/gs, '').match(/<uses-permission\s[^>]*>/g);
  const namesOf = (some) => some.map((tag) => /android:name="[\w.]*\.(\w+)"/.exec(tag)[1]);
  const removed = namesOf(tags.filter((tag) => tag.includes('tools:node="remove"')));
  const asked = new Set(namesOf(tags).filter((name) => !removed.includes(name)));
  expect([...asked].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    // Before Android 10, the camera does not open without it.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS is asked only for what the app uses, each in the app’s own words', () => {
  const pairs = read('ios/StockBook/Info.plist').matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
  );
  const ownWords = expect.stringMatching(/^Stock Book /);
  expect(Object.fromEntries([...pairs].map(([, name, text]) => [name, text]))).toEqual({
    Camera: ownWords,
    LocationWhenInUse: ownWords,
    PhotoLibrary: ownWords,
  });
  expect(read('ios/StockBook/StockBook.entitlements')).not.toContain('<key>');
});

test('both open stockbook: links, and iOS may back up in the background', () => {
  expect(read(`android/app/${MANIFEST}`)).toContain('<data android:scheme="stockbook"/>');
  const info = read('ios/StockBook/Info.plist');
  expect(info).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>stockbook</);
  expect(info).toContain('<string>processing</string>');
});

test('iOS uses the scene life cycle, and Android backs up the records but no secret', () => {
  expect(read('ios/StockBook/Info.plist')).toContain('UIApplicationSceneManifest');
  const named = read(`android/app/${MANIFEST}`).matchAll(
    /(?:fullBackupContent|dataExtractionRules)="@(xml\/\w+)"/g,
  );
  const rules = [...named].map(([, name]) => read(`android/app/src/main/res/${name}.xml`));
  expect(rules).toEqual(Array(2).fill(expect.stringContaining('domain="file" path="SQLite"')));
  expect(rules.join()).not.toContain('sharedpref');
});

test('both have the icon and the splash', async () => {
  const resources = 'android/app/src/main/res';
  const pictures = ['mipmap', 'drawable'].flatMap((kind) =>
    readdirSync(join(folder, resources, `${kind}-xxxhdpi`)),
  );
  expect(pictures).toEqual(
    expect.arrayContaining([
      'ic_launcher_foreground.webp',
      'ic_launcher_background.webp',
      'ic_launcher_monochrome.webp',
      'notification_icon.png',
      'splashscreen_logo.png',
    ]),
  );
  expect(read(`${resources}/values/colors.xml`)).toContain(
    `splashscreen_background">${LIGHT.cover}`,
  );

  const images = join(folder, 'ios/StockBook/Images.xcassets');
  expect(readdirSync(join(images, 'SplashScreenLogo.imageset'))).toContain('image@3x.png');
  // The App Store refuses an icon that has an alpha channel.
  const icon = sharp(join(images, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png'));
  expect(await icon.metadata()).toMatchObject({ width: 1024, hasAlpha: false });
});
