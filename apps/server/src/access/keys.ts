import { createHmac } from 'node:crypto';

/** A 32-byte key for one purpose, so that nothing signed for one use passes for another. */
export function deriveKey(secret: string, purpose: string): Buffer {
  return createHmac('sha256', secret).update(purpose).digest();
}

/** A hash that cannot be searched from a copy of the database, however few values are possible. */
export function keyedHash(secret: string, purpose: string, text: string): string {
  return createHmac('sha256', deriveKey(secret, purpose)).update(text).digest('base64url');
}
