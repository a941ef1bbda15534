import { Toaster } from 'burnt/web';
import { type ReactElement, useCallback } from 'react';
import { createPortal } from 'react-dom';
import { EDGE, FONTS, useColours } from '@/ui/theme';
import type { ToastRoomProps } from './toast-types';

/** One toaster moves from room to room, so that a toast outlives the screen that raised it. */
const toaster = document.createElement('div');
const rooms = new Set<{ element: HTMLElement; rank: number }>();

function moveToaster(): void {
  const room = [...rooms].sort((a, b) => a.rank - b.rank).at(-1)?.element;
  if (toaster.parentElement !== room) room?.append(toaster);
}

function Room({ rank }: { rank: number }): ReactElement {
  const offer = useCallback(
    (element: HTMLDivElement) => {
      const room = { element, rank };
      rooms.add(room);
      moveToaster();
      return () => {
        rooms.delete(room);
        moveToaster();
      };
    },
    [rank],
  );
  return <div ref={offer} />;
}

/** Where a toast shows. It takes room of its own there, and so covers nothing. */
export function ToastRoom({ over }: ToastRoomProps): ReactElement {
  return <Room rank={over ? 2 : 1} />;
}

const IN_THE_FLOW = { position: 'static', width: '100%', transform: 'none' } as const;

export function ToastHost(): ReactElement {
  const colours = useColours();
  const style = {
    ...IN_THE_FLOW,
    background: colours.ink,
    color: colours.ground,
    border: 'none',
    borderRadius: 0,
    boxShadow: 'none',
    fontFamily: FONTS.semibold,
    fontSize: 17,
    padding: `8px ${EDGE}px`,
    pointerEvents: 'none',
  } as const;
  return (
    <>
      <Room rank={0} />
      {createPortal(
        <Toaster visibleToasts={1} style={IN_THE_FLOW} toastOptions={{ style }} />,
        toaster,
      )}
    </>
  );
}
