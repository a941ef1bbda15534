import type { Parent } from '@stockbook/device/attachments/save-attachment';
import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { errorMessage } from '@/ui/error-message';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { TreatmentsSection } from '../health/treatments-section';
import { AddAttachment } from './add-attachment';
import { AttachmentRow } from './attachment-row';
import { PhotoGrid } from './photo-grid';
import { useAttachments } from './use-attachments';

interface AttachmentsProps extends Parent {
  /** False for hay, diesel and the like. */
  treatable?: boolean;
}

/** The section that a record, a stock type and a location each end with. */
export function Attachments({ treatable = true, ...parent }: AttachmentsProps): ReactElement {
  const { photos, others, error, showOlder } = useAttachments(parent.parentId);
  return (
    <>
      {treatable && <TreatmentsSection {...parent} />}
      <Section title="Attachments" padded>
        {error && <Banner status="error" message={errorMessage(error)} />}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
        <AddAttachment parent={parent} treatable={treatable} />
      </Section>
      {(others.length > 0 || showOlder) && (
        <Section>
          {others.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
          {showOlder && (
            <ListItem
              icon="history"
              title="Show older attachments"
              colour="green"
              onPress={showOlder}
            />
          )}
        </Section>
      )}
    </>
  );
}
