import type { Secrets } from '@stockbook/device/account/secrets';

/** A browser has no keychain. Its storage is kept from other origins, as the records beside it are. */
export const secrets: Secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  remove(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};
