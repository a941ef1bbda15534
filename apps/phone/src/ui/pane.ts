import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { COLUMN } from './theme';

/** A screen's place in a wide window. A phone has none. */
export interface Pane {
  width: number;
  /** What leaves the screen: nothing for one that the side navigation opened. */
  exit: 'back' | 'close' | 'none';
  /** For a list that stays in view, with what it opens beside it. */
  beside?: { path: string | undefined; open: (href: string) => void };
}

export const PaneContext = createContext<Pane | undefined>(undefined);

export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneContext)?.width ?? Math.min(width, COLUMN.maxWidth);
}

/** The screen is the top one, or the list beside it. */
export function useIsShown(): boolean {
  const focused = useIsFocused();
  return use(PaneContext)?.beside !== undefined || focused;
}
