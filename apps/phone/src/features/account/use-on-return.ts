import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls this each time the app comes back to the front. */
export function useOnReturn(listener: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
