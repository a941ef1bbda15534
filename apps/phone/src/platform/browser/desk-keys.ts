import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

const CHOICES = '[role=radio], [role=checkbox], [role=tab]';
const CONTROLS = `${CHOICES}, [role=button]`;
const GROUPS = '[role=radiogroup], [role=tablist], [role=dialog], [role=main] > *';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Goes by where things are drawn, since a long list reuses its rows in any order. */
function neighbour(from: Element, step: number): HTMLElement | undefined {
  const start = from.getBoundingClientRect();
  const others = [...(from.closest(GROUPS)?.querySelectorAll<HTMLElement>(CONTROLS) ?? [])];
  return others
    .filter((other) => other.tabIndex >= 0 && getComputedStyle(other).visibility === 'visible')
    .map((other) => {
      const { top, left } = other.getBoundingClientRect();
      return { other, ahead: (top - start.top) * step, aside: Math.abs(left - start.left) };
    })
    .filter(({ ahead }) => ahead > (from.matches(CONTROLS) ? start.height / 2 : 0))
    .sort((a, b) => a.ahead + a.aside / 4 - (b.ahead + b.aside / 4))[0]?.other;
}

/** Up and Down move between rows, Space picks a choice, and Escape closes what is beside a list. */
export function useDeskKeys(close: (() => void) | undefined): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { target, key } = event;
    if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return;
    const step = STEPS[key];
    if (step && target.matches(`${CONTROLS}, ${GROUPS}, [inputmode=search]`)) {
      const next = neighbour(target, step);
      if (next) event.preventDefault();
      next?.focus();
    } else if (key === ' ' && target.matches(`div:is(${CHOICES})`)) {
      event.preventDefault();
      target.click();
    } else if (key === 'Escape' && !event.repeat && !document.querySelector('[role=dialog]')) {
      // A dialog closes as Escape comes up, so one that asks about unsaved changes must open later.
      if (close) addEventListener('keyup', close, { once: true });
    }
  });
  useEffect(() => {
    // Text fields stop their keys from bubbling.
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, []);
}

/** Takes the keyboard to a screen as it comes to the top, and to where it was last time. */
export function usePaneFocus(onTop: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const last = useRef<HTMLElement>(undefined);
  useEffect(() => {
    const pane: unknown = view.current;
    if (!(pane instanceof HTMLElement)) return;
    if (onTop && !pane.contains(document.activeElement) && !document.querySelector('[role=dialog]'))
      (last.current?.isConnected ? last.current : pane).focus({ preventScroll: true });
    const note = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement) last.current = target;
    };
    pane.addEventListener('focusin', note);
    return () => pane.removeEventListener('focusin', note);
  }, [onTop]);
  return view;
}
