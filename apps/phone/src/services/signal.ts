import { useSyncExternalStore } from 'react';

/** A value that lives outside React and that screens can follow. */
export interface Watched<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export interface Signal<Value> extends Watched<Value> {
  set: (value: Value) => void;
}

export function createSignal<Value>(initial: Value): Signal<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set: (value) => {
      if (value === current) return;
      current = value;
      for (const listener of listeners) listener();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useWatched<Value>({ subscribe, get }: Watched<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
