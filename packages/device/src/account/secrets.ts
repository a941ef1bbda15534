/** The phone's keychain. Keep a value under 2,048 bytes, since some iOS versions refuse more. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
