/** How the screens of the stack share a wide window. Routes go by their file's name. */

const SIDE_BAR = 216;
const RAIL = 72;
const LIST = { least: 320, most: 440, share: 0.37 };

interface Room {
  /** The least width that it works in beside something else. */
  least: number;
  /** Wider than this, its lines are hard to follow. */
  most: number;
}

const A_COLUMN: Room = { least: 480, most: 800 };
const ROOMS: Record<string, Room> = {
  '(tabs)': { least: 800, most: Infinity },
  'reconcile/[id]': { least: 1180, most: 1600 },
  'reports/[report]': { least: 480, most: 1280 },
};

/** Whatever is opened from one of these shows beside it. Until then, the words stand there. */
export const LISTS: Record<string, string> = {
  'alarms/index': 'An alarm opens here',
  'animals/index': 'An animal opens here',
  'contacts/index': 'A contact opens here',
  'health/index': 'A treatment opens here',
  'reconcile/index': 'A trade opens here',
  'records/index': 'A record opens here',
  'reports/index': 'A report opens here',
  'setup/index': 'Settings open here',
  'setup/locations/index': 'A location opens here',
  'setup/stock-types/index': 'A stock type opens here',
};

export interface Arrangement {
  sideWidth: number;
  /** The side navigation is narrow, with each word under its icon. */
  rail: boolean;
  /** Where the list in view stands in the stack, or -1. */
  listAt: number;
  listWidth: number;
  /** Of the top screen, unless that is the list. */
  pageWidth: number;
}

export function arrange(stack: readonly { name: string }[], windowWidth: number): Arrangement {
  const { least, most } = ROOMS[stack.at(-1)?.name ?? ''] ?? A_COLUMN;
  const rail = windowWidth - SIDE_BAR < Math.max(least, LIST.least + A_COLUMN.least + 80);
  const sideWidth = rail ? RAIL : SIDE_BAR;
  const room = windowWidth - sideWidth;
  const wanted = Math.round(Math.min(LIST.most, Math.max(LIST.least, room * LIST.share)));
  const listAt =
    room - wanted < least ? -1 : stack.map(({ name }) => name in LISTS).lastIndexOf(true);
  const listWidth = listAt < 0 ? 0 : wanted;
  return { sideWidth, rail, listAt, listWidth, pageWidth: Math.min(most, room - listWidth) };
}
