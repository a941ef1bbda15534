import { use } from 'react';
import { FarmContext } from '@/services/farm';
import { useIsWide } from '@/ui/theme';
import type { StackLayout } from './stack-routes';

/** The window is wide, and there is an open farm for the side navigation to lead into. */
export function useAtDesk({ routes }: StackLayout['state']): boolean {
  const wide = useIsWide();
  return use(FarmContext) !== undefined && wide && routes.at(-1)?.name !== 'sign-in';
}
