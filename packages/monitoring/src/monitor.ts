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

const DEFAULT_SITE: Site = 'datadoghq.com';

export type RumSettings = MonitorSettings &
  Record<'clientToken' | 'applicationId' | 'site', string>;

/** Datadog's code is loaded only when monitoring is on, and nothing waits for it. */
export function lazyMonitor(
  settings: MonitorSettings,
  start: (settings: RumSettings) => Promise<Monitor>,
): Monitor {
  const { clientToken, applicationId, site } = settings;
  if (!clientToken || !applicationId) return NO_MONITOR;
  const given = { ...settings, clientToken, applicationId, site: site || DEFAULT_SITE };
  // It may be out of reach, or stopped by a content blocker.
  const started = start(given).catch(() => NO_MONITOR);
  return {
    showView: (pattern) => void started.then((rum) => rum.showView(pattern)),
    reportError: (error) => void started.then((rum) => rum.reportError(error)),
  };
}

/** Where a browser sends its events, for a page's content security policy. */
export function intakeOrigin({ site = DEFAULT_SITE, proxy }: MonitorSettings): string {
  if (proxy) return new URL(proxy).origin;
  return `https://browser-intake-${site.replace(/\.(?=.*\.)/g, '-')}`;
}
