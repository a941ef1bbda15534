import { lazyMonitor, type Monitor, type MonitorSettings } from '@stockbook/monitoring/monitor';

export function startMonitor(service: string, settings: MonitorSettings): Monitor {
  return lazyMonitor(settings, async (given) =>
    (await import('./phone-rum')).startRum(service, given),
  );
}
