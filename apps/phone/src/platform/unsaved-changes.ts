/** A phone runs one copy of the app, so there is no other to tell. */
export function announceUnsavedChanges(): () => void {
  return () => undefined;
}
