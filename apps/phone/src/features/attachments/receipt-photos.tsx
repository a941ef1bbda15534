import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import type { ReactElement } from 'react';
import { choosePhotos, takePhoto } from '@/platform/pick-media';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { Field } from '@/ui/field';
import { PhotoGrid } from './photo-grid';
import { MOST_PHOTOS_AT_ONCE, useAddMedia } from './use-attachment-actions';
import { isPhoto, type MediaAttachment } from './use-media';

/** Undefined until they have been read. */
export function usePhotos(recordId: string): MediaAttachment[] | undefined {
  const { data } = useFarmQuery(['attachments', recordId], (device, farmId) =>
    attachmentsOf(device, farmId, recordId),
  );
  return data?.filter(isPhoto);
}

interface ReceiptPhotosProps {
  recordId: string;
  /** How many photos it takes for their thumbnails to be shown. */
  thumbnailsFrom?: number;
}

/** Reconcile's field for the receipt. A photo is saved as it is taken, whatever becomes of the form. */
export function ReceiptPhotos({ recordId, thumbnailsFrom = 1 }: ReceiptPhotosProps): ReactElement {
  const { addFrom, failure } = useAddMedia({ parentType: 'transaction', parentId: recordId });
  const photos = usePhotos(recordId) ?? [];
  return (
    <>
      <Field label="Photo of the receipt">
        <ButtonRow>
          <Button
            label="Take photo"
            icon="camera-plus-outline"
            variant="secondary"
            onPress={() => addFrom(takePhoto)}
          />
          <Button
            label="Choose"
            spokenLabel="Choose photos"
            icon="image-plus-outline"
            variant="secondary"
            onPress={() => addFrom(() => choosePhotos(MOST_PHOTOS_AT_ONCE))}
          />
        </ButtonRow>
      </Field>
      {failure && <Banner status="error" {...failure} />}
      {photos.length >= thumbnailsFrom && <PhotoGrid photos={photos} />}
    </>
  );
}
