import { useEffect } from 'react';

const ask = (): void => void navigator.storage.persist();

/** Without this, a browser that is short of space may clear records that are not backed up. */
export function KeepStorage(): null {
  useEffect(() => {
    ask();
    // A browser that refused a page agrees for an installed app.
    addEventListener('appinstalled', ask);
    return () => removeEventListener('appinstalled', ask);
  }, []);
  return null;
}
