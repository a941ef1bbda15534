import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { colourSheet } from './colour-sheet.ts';
import { iconPaths } from './icon-paths.ts';

export default defineConfig({
  plugins: [react(), colourSheet(), compression({ include: /\.(js|css)$/ })],
  define: { ICON_PATHS: JSON.stringify(iconPaths) },
  // The content security policy refuses a font that is inlined.
  build: { assetsInlineLimit: 0, emptyOutDir: true, chunkSizeWarningLimit: 1000 },
});
