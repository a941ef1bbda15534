import { lazyMonitor, type Monitor, type MonitorSettings } from './monitor';

export function startBrowserMonitor(service: string, settings: MonitorSettings): Monitor {
  const monitor = lazyMonitor(settings, async (given) =>
    (await import('./browser-rum')).startRum(service, given),
  );
  addEventListener('error', (event) => monitor.reportError(event.error));
  addEventListener('unhandledrejection', (event) => monitor.reportError(event.reason));
  return monitor;
}
