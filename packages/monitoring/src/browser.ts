import { type Monitor, type MonitorSettings, NO_MONITOR } from './monitor';

/** Datadog's code is fetched only when monitoring is on, and the page never waits for it. */
export function startBrowserMonitor(service: string, settings: MonitorSettings): Monitor {
  const { clientToken, applicationId } = settings;
  if (!clientToken || !applicationId) return NO_MONITOR;

  const started = import('./browser-rum')
    .then(({ startRum }) => startRum(service, { ...settings, clientToken, applicationId }))
    // Offline, or stopped by a content blocker.
    .catch(() => NO_MONITOR);
  const reportError = (error: unknown): void => void started.then((rum) => rum.reportError(error));
  addEventListener('error', (event) => reportError(event.error));
  addEventListener('unhandledrejection', (event) => reportError(event.reason));
  return { reportError, showView: (pattern) => void started.then((rum) => rum.showView(pattern)) };
}
