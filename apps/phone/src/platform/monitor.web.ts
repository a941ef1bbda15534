export { startBrowserMonitor as startMonitor } from '@stockbook/monitoring/browser';
