import { createSignal } from '@/services/signal';

const BASE_PATH = process.env.EXPO_BASE_URL ?? '';
const LOOK_EVERY_MS = 60 * 60_000;
const MOST_WAIT_MS = 10_000;
const NUDGE_MS = 500;

const { serviceWorker } = navigator;

/** A newer build is here, whole. */
export const updateReady = createSignal(false);

let controller = serviceWorker.controller;
let replaced = false;
serviceWorker.addEventListener('controllerchange', () => {
  replaced = controller !== null;
  controller = serviceWorker.controller;
  updateReady.set(replaced);
});

async function lookForUpdate(): Promise<void> {
  const registration = await serviceWorker.register(`${BASE_PATH}/service-worker.js`, {
    scope: BASE_PATH || '/',
  });
  const note = (): void => {
    if (registration.waiting && registration.active) updateReady.set(true);
    if (registration.installing) registration.installing.onstatechange = note;
  };
  registration.onupdatefound = note;
  note();
  if (!registration.installing) await registration.update();
}

async function keepLoadedFiles(): Promise<void> {
  const { active } = await serviceWorker.ready;
  const urlsToCache = ['/', ...performance.getEntriesByType('resource').map(({ name }) => name)];
  active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}

/** Fetches the rest of this build, and later ones. A fetch that is cut goes on at the next look. */
export function keepUpToDate(): () => void {
  // A development build has no list of its files.
  if (__DEV__ && !controller) void keepLoadedFiles();
  const look = (): void => void lookForUpdate().catch(() => undefined);
  const timer = setInterval(look, LOOK_EVERY_MS);
  const listening = new AbortController();
  for (const event of ['online', 'focus']) {
    addEventListener(event, look, { signal: listening.signal });
  }
  look();
  return () => {
    clearInterval(timer);
    listening.abort();
  };
}

/** Makes a waiting build the one that loads. True if this page is then of an older one. */
export async function acceptUpdate(): Promise<boolean> {
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (!waiting) return replaced;
  // A worker gives way only once it has no request in hand.
  await document.fonts.ready;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  for (let waited = 0; waited < MOST_WAIT_MS && waiting.state !== 'activated'; waited += NUDGE_MS) {
    await new Promise((wake) => setTimeout(wake, NUDGE_MS));
    // Chromium can miss that moment, and looks again only when a page or a worker is asked for.
    if (waiting.state === 'installed') new Worker(`${BASE_PATH}/manifest.json`);
  }
  return true;
}
