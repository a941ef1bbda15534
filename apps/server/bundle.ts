import { fileURLToPath } from 'node:url';
import { build, type Metafile } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/** Workspaces are TypeScript source, so they go in. The server's own dependencies stay installed. */
export async function bundleServer(outdir = 'dist'): Promise<Metafile> {
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: ['src/main.ts', 'src/worker.ts', 'src/after-restore.ts'],
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@stockbook/')),
    // The CommonJS packages that the workspaces bring in call require.
    banner: {
      js: `import nodeModule from 'node:module';\nconst require = nodeModule.createRequire(import.meta.url);`,
    },
    sourcemap: true,
    metafile: true,
  });
  return metafile;
}
