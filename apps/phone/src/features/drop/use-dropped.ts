import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { DroppedFile } from '@/platform/file-drop-types';
import type { DropSort } from './sorts';

type Files = [DroppedFile, ...DroppedFile[]];

export const IMPORT_IS_OPEN = 'Finish this import, or go back, first.';

const takers = new Map<DropSort, (files: Files) => void>();
const waiting = new Map<DropSort, Files>();

export function isTaken(sort: DropSort): boolean {
  return takers.has(sort);
}

/** Gives files to the screen that takes their sort, now or as soon as it opens. */
export function handOver(sort: DropSort, files: Files): void {
  const take = takers.get(sort);
  if (take) take(files);
  else waiting.set(sort, files);
}

/** Takes the files of one sort that are dropped on the window, while this screen is on top. */
export function useDropped(sort: DropSort, onDrop: (files: Files) => void): void {
  const focused = useIsFocused();
  const dropped = useEffectEvent(onDrop);
  useEffect(() => {
    if (!focused) return;
    const take = (files: Files): void => dropped(files);
    takers.set(sort, take);
    const files = waiting.get(sort);
    waiting.delete(sort);
    if (files) take(files);
    return () => {
      if (takers.get(sort) === take) takers.delete(sort);
    };
  }, [focused, sort]);
}
