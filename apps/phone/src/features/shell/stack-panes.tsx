import type { ReactNode } from 'react';
import type { StackLayout } from './stack-routes';

/** The system's own stack shows one screen at a time. */
export function StackPanes({ children }: StackLayout): ReactNode {
  return children;
}
