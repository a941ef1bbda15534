import { toast as showToast } from 'burnt';
import { errorMessage } from './error-message';

/** A few words that something is done. Android shows a title alone, so that is all there is. */
export function toast(title: string): void {
  void showToast({ title, preset: 'done', haptic: 'success', duration: 3 });
}

export function toastError(error: unknown): void {
  void showToast({ title: errorMessage(error), preset: 'error', haptic: 'error' });
}
