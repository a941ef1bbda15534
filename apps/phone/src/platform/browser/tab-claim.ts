// A browser lets one tab open the database, and two tabs would spoil each other's sign-in. So the
// app runs in the tab that holds a lock, which it keeps until its page goes.
import { createSignal } from '@/services/signal';
import { acceptUpdate } from './updates';

const STORAGE_LOCK = 'stockbook-storage';
export const UNSAVED_LOCK = 'stockbook-unsaved';
/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 1000;

const tabs = new BroadcastChannel(STORAGE_LOCK);

export const claim = createSignal<'starting' | 'elsewhere' | 'takingOver' | 'held'>('starting');

export const whenClaimed = new Promise<void>((resolve) => {
  claim.subscribe(() => {
    if (claim.get() === 'held') resolve();
  });
});

async function hold(): Promise<never> {
  // Nothing is on screen yet, so this is the safest time to update.
  if (await acceptUpdate().catch(() => false)) location.reload();
  else claim.set('held');
  return new Promise(() => undefined);
}

navigator.locks
  .request(STORAGE_LOCK, { ifAvailable: true }, (lock) => lock && hold())
  .then(() => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    return navigator.locks.request(STORAGE_LOCK, { signal }, hold);
  })
  .catch(() => claim.set('elsewhere'));

export function takeOver(): void {
  claim.set('takingOver');
  void navigator.locks.request(STORAGE_LOCK, hold);
  tabs.postMessage('letGo');
}

export function onTakeOver(letGo: () => void): () => void {
  const listener = (): void => {
    if (claim.get() === 'held') letGo();
  };
  tabs.addEventListener('message', listener);
  return () => tabs.removeEventListener('message', listener);
}

export async function hasUnsavedChanges(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === UNSAVED_LOCK);
}
