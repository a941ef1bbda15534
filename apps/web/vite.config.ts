import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, runnerImport } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { colourSheet } from './colour-sheet.ts';
import type * as Icons from './icon-paths.ts';

// Through Vite, since Node alone cannot follow the domain's imports.
const icons = await runnerImport<typeof Icons>(
  fileURLToPath(new URL('icon-paths.ts', import.meta.url)),
);

export default defineConfig({
  plugins: [react(), colourSheet(), compression({ include: /\.(js|css)$/ })],
  define: { ICON_PATHS: JSON.stringify(icons.module.iconPaths) },
  build: {
    // The content security policy refuses a font that is inlined.
    assetsInlineLimit: 0,
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
    // React changes less often than the pages, so a browser can keep it across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules.react/ }] } },
    },
  },
});
