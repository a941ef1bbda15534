/** The system draws a phone's toasts. */
export function ToastHost(): null {
  return null;
}
