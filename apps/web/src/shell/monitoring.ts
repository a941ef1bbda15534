import { startBrowserMonitor } from '@stockbook/monitoring/browser';
import { NO_MONITOR } from '@stockbook/monitoring/monitor';
import { getWebsiteSettings } from '@stockbook/protocol/website';
import type { DataRouter } from 'react-router';
import { api } from '../api/client';

/** Reports each page by its pattern, if the server has monitoring. Gives the way to report a crash. */
export function monitorRouter(router: DataRouter): (error: unknown) => void {
  const started = api.call(getWebsiteSettings, {}).then(
    ({ monitoring = {} }) => startBrowserMonitor('stockbook-web', monitoring),
    () => NO_MONITOR,
  );
  let shown: string | undefined;
  const showView = ({ matches }: DataRouter['state']): void => {
    const pattern = `/${matches.flatMap(({ route }) => route.path ?? []).join('/')}`;
    if (pattern !== shown) void started.then((monitor) => monitor.showView(pattern));
    shown = pattern;
  };
  showView(router.state);
  router.subscribe(showView);
  return (error) => void started.then((monitor) => monitor.reportError(error));
}
