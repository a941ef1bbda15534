/** Has a service worker keep every file of the app that this page loads. */
export async function prepareOfflineStart(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/service-worker.js');
  const { active } = await serviceWorker.ready;
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries()) active?.postMessage(name);
  }).observe({ type: 'resource', buffered: true });
}
