import type { DroppedFile, WatchDrops } from './file-drop-types';

async function pixelsOf(uri: string): Promise<DroppedFile['pixels']> {
  const image = Object.assign(new Image(), { src: uri });
  return new Promise((resolve) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => resolve(undefined);
  });
}

async function describe(file: File): Promise<DroppedFile> {
  const { name, size, lastModified, type } = file;
  const uri = URL.createObjectURL(file);
  const pixels = type.startsWith('image/') ? await pixelsOf(uri) : undefined;
  return { name, size, lastModified, uri, file, mimeType: type, pixels };
}

export const watchDrops: WatchDrops = ({ onHover, onDrop }) => {
  const stop = new AbortController();
  const on = (name: 'dragover' | 'drop', handle: (dragged: DataTransfer) => void): void =>
    addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Left to itself, the browser would leave the app to show the file.
        event.preventDefault();
        if (document.querySelector('[role=dialog]')) event.dataTransfer.dropEffect = 'none';
        else handle(event.dataTransfer);
      },
      stop,
    );
  on('dragover', () => onHover(true));
  on('drop', ({ files }) => {
    onHover(false);
    void Promise.all([...files].map(describe)).then(onDrop);
  });
  addEventListener('dragleave', ({ relatedTarget }) => relatedTarget ?? onHover(false), stop);
  return () => stop.abort();
};
