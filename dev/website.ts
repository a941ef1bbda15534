import { fileURLToPath } from 'node:url';
import { build, type BuildEnvironmentOptions } from 'vite';

const root = fileURLToPath(new URL('../apps/web', import.meta.url));

/** Builds the website as it is released, so that the real server serves it, under its real policy. */
export async function buildWebsite(
  options: BuildEnvironmentOptions & { outDir: string },
): Promise<void> {
  await build({ root, logLevel: 'warn', build: options });
}
