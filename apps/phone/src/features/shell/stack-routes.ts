import { randomUUID } from 'expo-crypto';
import type { Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { ComponentProps } from 'react';
import { MENU } from '../more/menu';

export type StackLayout = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

interface Place {
  name: string;
  params?: object;
}

/** A route's address, without its query. */
export function pathOf({ name, params = {} }: Place): string {
  const given = new Map<string, unknown>(Object.entries(params));
  return `/${name}`
    .replace(/\/index$/, '')
    .replace(/\[(\w+)\]/g, (_, key: string) => String(given.get(key)));
}

const SIDE_PAGES = [
  '/farms',
  ...Object.values(MENU).flatMap((pages) => pages.map(({ href }) => href)),
];

export function isSidePage(path: string): boolean {
  return SIDE_PAGES.includes(path);
}

/** The route at an address, of which only the last part may be a parameter. */
function routeAt(href: string, names: readonly string[]): Place {
  const [path = '', query] = href.slice(1).split('?');
  const params = Object.fromEntries(new URLSearchParams(query));
  const fixed = names.find((name) => name === path || name === `${path}/index`);
  if (fixed) return { name: fixed, params };
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  for (const name of names) {
    const [, within, key] = /^([^[]*)\[(\w+)\](?:\/index)?$/.exec(name) ?? [];
    if (key && within === folder)
      return { name, params: { ...params, [key]: path.slice(folder.length) } };
  }
  return { name: '+not-found' };
}

/**
 * Opens a screen in place of all but the first `kept`. It is one action, so a form with unsaved
 * changes asks once, and "Keep editing" stops the whole of it.
 */
export function openOver(navigation: StackLayout['navigation'], kept: number, href: string): void {
  navigation.dispatch((state) => {
    const route = { ...routeAt(href, state.routeNames), key: randomUUID() };
    const routes = [...state.routes.slice(0, kept), route];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
