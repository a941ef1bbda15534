import { Toaster } from 'burnt/web';
import type { ReactElement } from 'react';
import { FONTS, RADIUS, useColours } from '@/ui/theme';

export function ToastHost(): ReactElement {
  const colours = useColours();
  const style = {
    background: colours.ink,
    color: colours.ground,
    border: 'none',
    borderRadius: RADIUS,
    fontFamily: FONTS.semibold,
    fontSize: 17,
    // Any taller, and it would cover the head count that a save has just changed.
    padding: '10px 16px',
    // It lies over the top of the screen, whose buttons must still take a tap.
    pointerEvents: 'none',
  } as const;
  return (
    <Toaster
      position="top-center"
      offset={8}
      mobileOffset={8}
      visibleToasts={1}
      toastOptions={{ style }}
    />
  );
}
