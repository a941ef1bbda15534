import type { Secrets } from '@stockbook/device/account/secrets';

export function memorySecrets(values = new Map<string, string>()): Secrets {
  return {
    get: (key) => Promise.resolve(values.get(key) ?? null),
    set: (key, value) => Promise.resolve(void values.set(key, value)),
    remove: (key) => Promise.resolve(void values.delete(key)),
  };
}
