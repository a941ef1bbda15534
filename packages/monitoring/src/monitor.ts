/** Each Datadog site, with the name that its phone SDK knows it by. */
export const SITES = {
  'datadoghq.com': 'US1',
  'us3.datadoghq.com': 'US3',
  'us5.datadoghq.com': 'US5',
  'datadoghq.eu': 'EU1',
  'ap1.datadoghq.com': 'AP1',
  'ap2.datadoghq.com': 'AP2',
} as const;

export type Site = keyof typeof SITES;

/** Without both a token and an application id, monitoring is off. */
export interface MonitorSettings {
  clientToken?: string;
  applicationId?: string;
  /** One of `SITES`. */
  site?: string;
  env?: string;
  version?: string;
  /** An address that passes a browser's events on to Datadog. */
  proxy?: string;
}

export interface Monitor {
  /** Takes a route's pattern, such as `/records/[id]`, and never its address. */
  showView: (pattern: string) => void;
  /** For an error that was caught. Uncaught ones are reported by themselves. */
  reportError: (error: unknown) => void;
}

export const NO_MONITOR: Monitor = { showView: () => undefined, reportError: () => undefined };

export const DEFAULT_SITE: Site = 'datadoghq.com';

/** Where a browser sends its events, for a page's content security policy. */
export function intakeOrigin({ site = DEFAULT_SITE, proxy }: MonitorSettings): string {
  if (proxy) return new URL(proxy).origin;
  return `https://browser-intake-${site.replace(/\.(?=.*\.)/g, '-')}`;
}
