import type { WatchDrops } from './file-drop-types';

/** Nothing is dropped on a phone. */
export const watchDrops: WatchDrops = () => undefined;
