/** A phone runs one copy of the app, which has its storage to itself. */
export function claimStorage(): Promise<void> {
  return Promise.resolve();
}
