import { UNSAVED_LOCK } from './browser/tab-claim';

/** Until the function that it gives is called, taking over or updating asks first. */
export function announceUnsavedChanges(): () => void {
  let end: () => void;
  const ended = new Promise<void>((resolve) => (end = resolve));
  void navigator.locks.request(UNSAVED_LOCK, { mode: 'shared' }, () => ended);
  return () => end();
}
