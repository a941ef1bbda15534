import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import type { Parent } from '@stockbook/device/attachments/save-attachment';
import { type ReactElement, useState } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { errorMessage } from '@/ui/error-message';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { AddAttachment } from './add-attachment';
import { AttachmentRow } from './attachment-row';
import { PhotoGrid } from './photo-grid';
import { isPhoto } from './use-media';

const PAGE = 12;

interface AttachmentsProps extends Parent {
  /** False for hay, diesel and the like. */
  treatable?: boolean;
}

/** The section that a record, a stock type and a location each end with. Newest first. */
export function Attachments({ treatable = true, ...parent }: AttachmentsProps): ReactElement {
  const [most, setMost] = useState(PAGE);
  const { data = [], error } = useFarmQuery(
    ['attachments', parent.parentId, most],
    (device, farmId) => attachmentsOf(device, farmId, parent.parentId, most + 1),
    { keepPrevious: true },
  );
  const shown = data.slice(0, most);
  const photos = shown.filter(isPhoto);
  const others = shown.filter(({ kind }) => kind !== 'photo');
  const hasOlder = data.length > most;
  return (
    <>
      <Section title="Attachments" padded>
        {error && <Banner status="error" message={errorMessage(error)} />}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
        <AddAttachment parent={parent} treatable={treatable} />
      </Section>
      {(others.length > 0 || hasOlder) && (
        <Section>
          {others.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
          {hasOlder && (
            <Row
              icon="history"
              title="Show older attachments"
              colour="green"
              onPress={() => setMost(most * 3)}
            />
          )}
        </Section>
      )}
    </>
  );
}
