import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { LISTS } from './panes';
import { pathOf, type StackLayout } from './stack-routes';

/** A link or a reload opens a record with nothing under it. At a desk, its list is opened first. */
export function useListBeneath({ routes }: StackLayout['state'], atDesk: boolean): void {
  const only = routes.length === 1 ? routes[0] : undefined;
  const waiting = useRef<typeof only>(undefined);
  const step = useEffectEvent(() => {
    const detail = waiting.current;
    waiting.current = undefined;
    if (detail) {
      const pathname = `/${detail.name}`.replace(/\/index$/, '');
      // The browser's history takes the list first, or Back would return to the record alone.
      setTimeout(() => router.push({ pathname, params: { ...detail.params } }));
      return;
    }
    const list = only?.name.replace(/\[\w+\](\/index)?$/, 'index') ?? '';
    if (!atDesk || list === only?.name || !(list in LISTS)) return;
    waiting.current = only;
    router.replace(pathOf({ name: list }));
  });
  useEffect(() => step(), [only?.key]);
}
