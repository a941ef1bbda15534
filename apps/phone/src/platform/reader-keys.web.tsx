import { BACKSPACE, ENTER, ESCAPE } from '@stockbook/domain/yard/keys';
import { useEffect, useEffectEvent } from 'react';
import type { ReaderKeysProps } from './reader-keys-types';

const NAMED: Partial<Record<string, string>> = {
  Enter: ENTER,
  Tab: ENTER,
  Backspace: BACKSPACE,
  Escape: ESCAPE,
};

/** Hears the whole window, so that no key is lost to whatever was tapped last. */
export function ReaderKeys({ onKey, isTyping }: ReaderKeysProps): null {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const key = NAMED[event.key] ?? event.key;
    if (key.length > 1 || event.ctrlKey || event.metaKey || event.altKey) return;
    if ((key === ENTER || key === ' ') && !isTyping()) return;
    event.preventDefault();
    event.stopPropagation();
    // A stray Enter would otherwise press again whichever button was pressed last.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    onKey(key);
  });
  const paste = useEffectEvent(({ clipboardData }: ClipboardEvent) => {
    const text = clipboardData?.getData('text') ?? '';
    for (const key of text.replace(/[\r\t]/g, ENTER) + ENTER) onKey(key);
  });
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('keydown', press, options);
    addEventListener('paste', paste, options);
    return () => listening.abort();
  }, []);
  return null;
}
