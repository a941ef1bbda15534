import { useRef, useState } from 'react';
import { toastError } from './toast';

/** It may give a promise. The control is then busy until that settles, and shows its failure. */
export type PressHandler = () => unknown;

/** Runs a handler once, however often the control is tapped while it is at work. */
export function usePress(onPress: PressHandler | undefined): { press: () => void; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = (): void => {
    if (running.current) return;
    const work = onPress?.();
    if (!(work instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void work.catch(toastError).finally(() => {
      running.current = false;
      setBusy(false);
    });
  };
  return { press, busy };
}
