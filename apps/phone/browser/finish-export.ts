import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { LIGHT } from '@stockbook/domain/look/colours';
import { build } from 'esbuild';

const NAMED_BY_CONTENTS = /[.-][\da-f]{32}[.@]/;
const NOT_LISTED = /^(index\.html|service-worker\.js|metadata\.json)$|\.(br|gz)$/;
const COMPRESSIBLE = /\.(js|css|wasm|ttf)$/;

const hashOf = (contents: string | Buffer): string =>
  createHash('sha256').update(contents).digest('base64');

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(folder, join(parentPath, name)).replaceAll(sep, '/'))
    .filter((path) => !NOT_LISTED.test(path))
    .sort();
}

/** What a browser needs to put the app on a home screen. */
export async function addManifest(folder: string, basePath: string): Promise<void> {
  const manifest = {
    name: 'Stock Book',
    start_url: `${basePath}/`,
    scope: basePath || '/',
    display: 'standalone',
    background_color: LIGHT.cover,
    theme_color: LIGHT.cover,
    icons: [
      { src: 'icon-192.png', sizes: '192x192' },
      { src: 'icon-512.png', sizes: '512x512' },
      { src: 'icon-maskable.png', sizes: '512x512', purpose: 'maskable' },
    ],
  };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
  const tags = `<link rel="manifest" href="${basePath}/manifest.json" />
    <link rel="apple-touch-icon" href="${basePath}/icon-maskable.png" />
    <meta name="theme-color" content="${LIGHT.cover}" />`;
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}</head>`));
}

export async function addServiceWorker(folder: string): Promise<void> {
  const files = await Promise.all(
    (await filesIn(folder)).map(async (url) => {
      const hash = hashOf(await readFile(join(folder, url)));
      const revision = NAMED_BY_CONTENTS.test(url) ? null : hash;
      return { url, revision, integrity: `sha256-${hash}` };
    }),
  );
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const pageScripts = page.match(/[\w-]+\.js\b/g);
  await build({
    entryPoints: [fileURLToPath(new URL('service-worker.ts', import.meta.url))],
    outdir: folder,
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ files, pageHash: hashOf(page), pageScripts }) },
  });
}

/** Brotli's best takes about a minute. */
export async function compressFiles(
  folder: string,
  quality = constants.BROTLI_MAX_QUALITY,
): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality, [constants.BROTLI_PARAM_LGWIN]: 24 };
  const paths = (await filesIn(folder)).filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(
    paths.map(async (path) => {
      const file = join(folder, path);
      const contents = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(contents, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(contents));
    }),
  );
}
