import { useEffect, useEffectEvent } from 'react';

/** A key that works anywhere on the page, but for in a field or a dialog. */
export function useKey(key: string, act: () => unknown): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const elsewhere =
      event.target instanceof Element && event.target.closest('input, select, dialog');
    if (event.key !== key || elsewhere || event.metaKey || event.ctrlKey || event.altKey) return;
    event.preventDefault();
    act();
  });
  useEffect(() => {
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, []);
}
