import type { PickedMedia } from '@stockbook/device/attachments/save-attachment';
import { MOST_MEDIA_BYTES, tooLargeMessage } from '@stockbook/domain/model/media';
import { refuse } from '@stockbook/domain/values/refusal';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { DroppedFile } from './file-drop-types';
import { type Detail, type Photo, preparePhoto } from './prepare-photo';
import { readPicked } from './read-picked';

/** Read one at a time, so that twenty photos are never in memory together. */
export interface Picked<Media extends PickedMedia = PickedMedia> {
  load(detail?: Detail): Promise<Media>;
}

function photosOf({ assets }: ImagePickerResult): Picked<Photo>[] {
  return (assets ?? []).map((asset) => ({ load: (detail) => preparePhoto(asset, detail) }));
}

/** Each picker gives an empty list when the user backs out. */
export async function takePhoto(): Promise<Picked<Photo>[]> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    refuse('', 'Stock Book may not use the camera. Allow it in the phone’s Settings.');
  }
  return photosOf(await launchCameraAsync({ mediaTypes: 'images', quality: 0.8 }));
}

export async function choosePhotos(most = 1): Promise<Picked<Photo>[]> {
  return photosOf(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    }),
  );
}

/** What the camera gave after Android had ended the app to make room for it. */
export async function interruptedPhotos(): Promise<Picked<Photo>[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}

function fileOf({ uri, name, mimeType, size = 0 }: DocumentPickerAsset): Picked {
  return {
    async load() {
      if (size > MOST_MEDIA_BYTES.file)
        refuse('', `${name} is too big. ${tooLargeMessage('file')}`);
      const bytes = await readPicked(uri);
      return { kind: 'file', bytes, text: name, mediaType: mimeType || undefined };
    },
  };
}

export async function chooseFiles(): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(fileOf);
}

/** A picture that cannot be drawn here is kept as a file. */
export function droppedMedia(file: DroppedFile): Picked {
  const { uri, pixels } = file;
  return pixels ? { load: (detail) => preparePhoto({ uri, ...pixels }, detail) } : fileOf(file);
}
