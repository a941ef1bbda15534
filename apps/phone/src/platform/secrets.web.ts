import type { Secrets } from '@stockbook/device/account/secrets';
import { whenClaimed } from './browser/tab-claim';

/** A browser has no keychain. Its storage is kept from other origins, as the records beside it are. */
export const secrets: Secrets = {
  // Nothing opens before the sign-in is read, so this holds the whole app back.
  get: (key) => whenClaimed.then(() => localStorage.getItem(key)),
  set(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  remove(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};
