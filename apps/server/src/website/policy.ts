import { tileUrlTemplate } from '@stockbook/domain/map/base';
import { intakeOrigin } from '@stockbook/monitoring/monitor';
import type { WebsiteSettings } from '@stockbook/protocol/website';

/** Nothing inline, nothing evaluated, and no other host but those that are configured. */
export function contentSecurityPolicy({ tiles, monitoring }: WebsiteSettings): string {
  const tileUrl = tiles && tileUrlTemplate(tiles);
  return [
    ['default-src', "'none'"],
    ['script-src', "'self'"],
    ['style-src', "'self'"],
    ['font-src', "'self'"],
    // Leaflet cancels a tile that is loading by giving it an empty `data:` picture.
    ['img-src', "'self'", 'data:', tileUrl && new URL(tileUrl).origin],
    ['connect-src', "'self'", monitoring && intakeOrigin(monitoring)],
    ['form-action', "'none'"],
    ['base-uri', "'none'"],
    ['frame-ancestors', "'none'"],
  ]
    .map((words) => words.filter(Boolean).join(' '))
    .join('; ');
}
