import type { DocumentPickerAsset } from 'expo-document-picker';

export interface DroppedFile extends DocumentPickerAsset {
  /** Of a picture that the browser can draw. */
  pixels?: { width: number; height: number };
}

export interface DropWatcher {
  onHover: (hovering: boolean) => void;
  onDrop: (files: DroppedFile[]) => void;
}

/** Gives the way to stop watching. */
export type WatchDrops = (watcher: DropWatcher) => (() => void) | undefined;
