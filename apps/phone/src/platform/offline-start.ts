/** A phone has the whole app installed. */
export function prepareOfflineStart(): Promise<void> {
  return Promise.resolve();
}
