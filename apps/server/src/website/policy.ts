import { tileUrlTemplate } from '@stockbook/domain/map/base';
import { intakeOrigin } from '@stockbook/monitoring/monitor';
import type { WebsiteSettings } from '@stockbook/protocol/website';

type Directives = Partial<Record<string, (string | undefined)[]>>;

function tileOrigin(tiles: WebsiteSettings['tiles']): string | undefined {
  const tileUrl = tiles && tileUrlTemplate(tiles);
  return tileUrl && new URL(tileUrl).origin;
}

/** Nothing inline, nothing evaluated, and no other host but those that are configured. */
export function websitePolicy(
  { tiles, monitoring }: WebsiteSettings,
  more: Directives = {},
): string {
  const directives: Directives = {
    'default-src': ["'none'"],
    'script-src': ["'self'"],
    'style-src': ["'self'"],
    'font-src': ["'self'"],
    // Leaflet cancels a tile that is loading by giving it an empty `data:` picture.
    'img-src': ["'self'", 'data:', tileOrigin(tiles)],
    'connect-src': ["'self'", monitoring && intakeOrigin(monitoring)],
    'form-action': ["'none'"],
    'base-uri': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.keys({ ...directives, ...more })
    .map((name) => [name, directives[name], more[name]].flat().filter(Boolean).join(' '))
    .join('; ');
}

export function appPolicy(settings: WebsiteSettings): string {
  return websitePolicy(settings, {
    // SQLite and the charts are WebAssembly.
    'script-src': ["'wasm-unsafe-eval'"],
    // React Native for Web and the toasts write their style sheets as they run.
    'style-src': ["'unsafe-inline'"],
    // Photos and files that the user has picked, or that the browser holds.
    'img-src': ['blob:'],
    'connect-src': ['blob:', 'data:', tileOrigin(settings.tiles)],
    'worker-src': ["'self'"],
    'manifest-src': ["'self'"],
  });
}
