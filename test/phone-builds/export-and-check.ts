// Bundles the app for iOS and Android as a release would, short of minifying, and checks what went in.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_CLI, OFFLINE, PHONE_FOLDER } from '../../apps/phone/browser/export-app';

const OUTPUT = join(PHONE_FOLDER, 'dist/phones');
const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /(^|\/)(dev|test|bench|server)\/|\.test\.tsx?$/;
const ONLY_FOR_BROWSERS = /\/node_modules\/(leaflet|canvaskit-wasm|@datadog\/browser-[\w-]+)\//;

function exportWith(serverUrl, stdio) {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT];
  return spawnSync(process.execPath, [EXPO_CLI, 'export', ...platforms, ...options], {
    cwd: PHONE_FOLDER,
    env: { ...OFFLINE, ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio,
  });
}

const read = (path) => readFileSync(join(OUTPUT, path), 'utf8');

const refused = exportWith('', 'pipe');
assert.notEqual(refused.status, 0, 'A release was built without a server address.');
assert.match(refused.output.join(''), /Set EXPO_PUBLIC_SERVER_URL/);

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || 'https://stock.example.com';
assert.equal(exportWith(serverUrl, 'inherit').status, 0, 'The export failed.');

for (const platform of PLATFORMS) {
  const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(read(`${bundle}.map`));
  const strays = sources.filter((path) =>
    (path.includes('node_modules') ? ONLY_FOR_BROWSERS : NOT_FOR_RELEASE).test(path),
  );
  assert.ok(sources.includes('/apps/phone/src/start.tsx'), 'The sources are not where expected.');
  assert.deepEqual(strays, []);
  assert.ok(read(bundle).includes(serverUrl), 'The bundle lacks its server address.');
  console.log(`The ${platform} bundle holds ${sources.length} modules, and no stand-in or test.`);
}
