import { mdiAccountOutline, mdiImageOffOutline, mdiNoteTextOutline, mdiPaperclip } from '@mdi/js';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { describeSize } from '@stockbook/domain/model/media';
import { localDay } from '@stockbook/domain/values/day';
import { getMedia, getThumbnail } from '@stockbook/protocol/media';
import { viewAttachments } from '@stockbook/protocol/view';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { api, useRead } from '../api/client';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Icon } from '../ui/art';
import { Section } from '../ui/page';
import { Failure } from '../ui/states';

function Photo({ mediaId = '', name }: { mediaId?: string; name: string }): ReactElement {
  const params = { farmId: useSetup().farm.id, mediaId };
  const viewer = useRef<HTMLDialogElement>(null);
  const [missing, setMissing] = useState(false);
  if (missing)
    return (
      <li className="missing">
        <Icon path={mdiImageOffOutline} />
        Not backed up yet
      </li>
    );
  const whole = api.url(getMedia, { params });
  return (
    <li>
      <button onClick={() => viewer.current?.showModal()}>
        <img
          loading="lazy"
          src={api.url(getThumbnail, { params })}
          alt={name}
          onError={() => setMissing(true)}
        />
      </button>
      <dialog ref={viewer} aria-label={name} onClick={() => viewer.current?.close()}>
        <img src={whole} alt={name} loading="lazy" />
        <div className="actions">
          <button className="button">Close</button>
          <a className="button" href={whole} target="_blank">
            Open at full size
          </a>
        </div>
      </dialog>
    </li>
  );
}

function Attached({ attachment }: { attachment: Attachment }): ReactElement | null {
  const setup = useSetup();
  const { kind, text, mediaId, mediaBytes = 0, createdAt } = attachment;
  const added = format.day(localDay(createdAt));
  const row = (
    icon: string,
    title: ReactNode,
    ...details: (string | undefined)[]
  ): ReactElement => (
    <li>
      <Icon path={icon} />
      <p className="written">
        {title}
        <small>{details.filter(Boolean).join(' · ')}</small>
      </p>
    </li>
  );
  if (mediaId) {
    const href = api.url(getMedia, { params: { farmId: setup.farm.id, mediaId } });
    return row(
      mdiPaperclip,
      <a href={href} download={text ?? 'File'}>
        {text ?? 'File'}
      </a>,
      added,
      describeSize(mediaBytes),
    );
  }
  if (kind !== 'contact') return row(mdiNoteTextOutline, text, added);
  const contact = setup.contact(attachment.contactId);
  return contact && !contact.deletedAt ? row(mdiAccountOutline, contact.name, contact.phone) : null;
}

function AttachmentLists({ attachments }: { attachments: Attachment[] }): ReactElement {
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const others = attachments.filter(({ kind }) => kind !== 'photo');
  return (
    <>
      <ul className="photos">
        {photos.map(({ id, mediaId }, at) => (
          <Photo key={id} mediaId={mediaId} name={`Photo ${at + 1} of ${photos.length}`} />
        ))}
      </ul>
      <ul className="ruled">
        {others.map((attachment) => (
          <Attached key={attachment.id} attachment={attachment} />
        ))}
      </ul>
    </>
  );
}

export function Attachments({ attachments }: { attachments: Attachment[] }): ReactElement | null {
  if (attachments.length === 0) return null;
  return (
    <Section title="Attachments">
      <AttachmentLists attachments={attachments} />
    </Section>
  );
}

/** Those of a stock type or a location, folded away above its records. */
export function FoldedAttachments({
  id,
  name,
}: Record<'id' | 'name', string>): ReactElement | null {
  const params = { farmId: useSetup().farm.id, parentId: id };
  const { data = [], error, refetch } = useRead(viewAttachments, { params });
  if (error) return <Failure error={error} retry={refetch} />;
  if (data.length === 0) return null;
  return (
    <details className="folded">
      <summary>
        Attached to {name} <span className="muted">· {format.count(data.length)}</span>
      </summary>
      <div className="section">
        <AttachmentLists attachments={data} />
      </div>
    </details>
  );
}
