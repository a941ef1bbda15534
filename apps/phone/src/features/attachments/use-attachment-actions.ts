import {
  attachMedia,
  deleteAttachment,
  type Parent,
  undoDeleteAttachment,
} from '@stockbook/device/attachments/save-attachment';
import { StorageError } from '@stockbook/device/store/store';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { useState } from 'react';
import { droppedMedia, type Picked } from '@/platform/pick-media';
import { useFarm } from '@/services/farm';
import type { Action } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { toast, toastError } from '@/ui/toast';
import { offerUndo } from '@/ui/undo-bar';
import { useDropped } from '../drop/use-dropped';
import { notePhotoTarget } from './interrupted-photo';

export const MOST_PHOTOS_AT_ONCE = 20;

interface Failure {
  message: string;
  action?: Action;
}

interface MediaAdder {
  addFrom: (picker: () => Promise<Picked[]>) => Promise<void>;
  /** For a banner. A photo that found the phone full is held, so that it can be tried again. */
  failure: Failure | undefined;
}

export function useAddMedia(parent: Parent): MediaAdder {
  const { farmId, device } = useFarm();
  const [failure, setFailure] = useState<Failure>();

  /** Gives what went wrong, if anything did. */
  async function add(picked: readonly Picked[]): Promise<string> {
    const messages = new Set<string>();
    const unsaved: Picked[] = [];
    for (const each of picked) {
      try {
        await attachMedia(device, farmId, parent, await each.load());
      } catch (error) {
        messages.add(errorMessage(error));
        if (error instanceof StorageError) unsaved.push(each);
      }
    }
    const action =
      unsaved.length > 0 ? { label: 'Try again', onPress: () => add(unsaved) } : undefined;
    const message = [...messages].join(' ');
    setFailure(message ? { message, action } : undefined);
    return message;
  }

  async function addFrom(picker: () => Promise<Picked[]>): Promise<void> {
    notePhotoTarget(device, { ...parent, farmId });
    await picker().then(add, (error: unknown) => setFailure({ message: errorMessage(error) }));
    notePhotoTarget(device, undefined);
  }

  // The attachments may be scrolled out of sight, so a toast says how it went.
  useDropped('attachment', (files) => {
    const done = files.length > 1 ? `${files.length} files attached` : `${files[0].name} attached`;
    void add(files.map(droppedMedia)).then((problem) =>
      problem ? toastError(problem) : toast(done),
    );
  });

  return { addFrom, failure };
}

const DELETED: Record<Attachment['kind'], string> = {
  photo: 'Photo deleted',
  file: 'File deleted',
  note: 'Note deleted',
  contact: 'Contact removed',
};

/** Deletes at once, and offers Undo. */
export function useDeleteAttachment(): (attachment: Attachment) => Promise<void> {
  const { farmId, device } = useFarm();
  return async ({ id, kind }) => {
    await deleteAttachment(device, farmId, id);
    offerUndo(DELETED[kind], () => undoDeleteAttachment(device, farmId, id));
  };
}
