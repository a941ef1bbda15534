import type { ServerParts } from '../parts';

/** Whether the app's browser build is served there, by this server or by a host that it was told of. */
export function isAppOrigin({ publicUrl, appOrigins }: ServerParts, origin: string): boolean {
  return [publicUrl, ...appOrigins].some((app) =>
    typeof app === 'string' ? app === origin : app.test(origin),
  );
}
