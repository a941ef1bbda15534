import { BACKSPACE, ENTER } from '@stockbook/domain/yard/keys';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { ReaderKeysProps } from './reader-keys-types';

const MOST_KEPT = 1000;

function keysBetween(before: string, after: string): string {
  if (after.startsWith(before)) return after.slice(before.length);
  return after === before.slice(0, -1) ? BACKSPACE : after;
}

/**
 * An unseen field that keeps the focus. Android reports no keys of a real keyboard, only the text
 * that they make. Setting that text would race with the reader, so it is only compared with the last.
 */
export function ReaderKeys({ onKey }: ReaderKeysProps): ReactElement {
  const input = useRef<TextInput>(null);
  const seen = useRef('');
  return (
    <TextInput
      ref={input}
      autoFocus
      multiline
      caretHidden
      aria-label="Tag reader"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      onChangeText={(text) => {
        for (const key of keysBetween(seen.current, text).replace(/[\r\t]/g, ENTER)) onKey(key);
        seen.current = text;
        if (text.length > MOST_KEPT) input.current?.clear();
      }}
      // A reader's closing Tab can move the focus on.
      onBlur={() => input.current?.focus()}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 200, height: 1, opacity: 0, pointerEvents: 'none' },
});
