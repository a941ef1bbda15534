import type { Attachment } from '@stockbook/domain/model/attachment';
import type { Fields } from '@stockbook/domain/model/row';
import { RECORDS } from '@stockbook/domain/model/tables';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { keepMedia, type NewMedia } from '../media/keep-media';
import { requireRow } from '../store/rows';
import { readAttachments } from './read-attachments';

/** The record, stock type or location that an attachment is on. */
export type Parent = Pick<Attachment, 'parentType' | 'parentId'>;

const PARENT_TABLES = {
  animal: 'animals',
  transaction: RECORDS,
  stockType: 'stockTypes',
  location: 'locations',
} as const;

/** A reconciled record still takes attachments: the lock is on its figures. */
export async function attach(
  change: FarmChange,
  { parentType, parentId }: Parent,
  fields: Omit<Fields<Attachment>, keyof Parent | 'createdAt'>,
): Promise<Attachment> {
  const parent = await requireRow(change, PARENT_TABLES[parentType], parentId);
  if (parent.deletedAt) refuse('', 'That has been deleted, so nothing can be attached to it.');
  const createdAt = change.device.now();
  return change.add('attachments', { ...fields, parentType, parentId, createdAt });
}

export interface PickedMedia extends NewMedia {
  mediaType?: string;
  /** A file's name, or a photo's caption. */
  text?: string;
}

export function attachMedia(
  device: Device,
  farmId: string,
  parent: Parent,
  { kind, bytes, mediaType, text }: PickedMedia,
): Promise<Attachment> {
  return keepMedia(device, farmId, { kind, bytes }, (change, mediaId) =>
    attach(change, parent, { kind, text, mediaId, mediaType, mediaBytes: bytes.length }),
  );
}

function wordsOf(kind: Attachment['kind'], typed: string): string | undefined {
  const text = typed.trim();
  if (text || kind === 'photo') return text || undefined;
  return refuse('text', kind === 'file' ? 'Enter a name.' : 'Write the note.');
}

export function attachNote(
  device: Device,
  farmId: string,
  parent: Parent,
  text: string,
): Promise<Attachment> {
  return changeFarm(device, farmId, (change) =>
    attach(change, parent, { kind: 'note', text: wordsOf('note', text) }),
  );
}

export function attachContact(
  device: Device,
  farmId: string,
  parent: Parent,
  contactId: string,
): Promise<Attachment> {
  return changeFarm(device, farmId, async (change) => {
    await requireRow(change, 'contacts', contactId);
    const attached = await readAttachments(change, parent.parentId);
    const same = attached.find((attachment) => attachment.contactId === contactId);
    return same ?? attach(change, parent, { kind: 'contact', contactId });
  });
}

/** Changes a note's words, a file's name or a photo's caption. */
export function editAttachmentText(
  device: Device,
  farmId: string,
  id: string,
  text: string,
  opened?: Attachment,
): Promise<Attachment> {
  return changeFarm(device, farmId, async (change) => {
    const { kind, text: name = '' } = await requireRow(change, 'attachments', id);
    const words = wordsOf(kind, text);
    // Other apps know a file by its ending.
    const ending = kind === 'file' ? (/\.[a-z]\w{1,4}$/i.exec(name)?.[0] ?? '') : '';
    const isKept = words?.toLowerCase().endsWith(ending.toLowerCase());
    return change.edit('attachments', id, { text: isKept ? words : words?.concat(ending) }, opened);
  });
}

/** The bytes stay, so that it can be undone. */
export function deleteAttachment(device: Device, farmId: string, id: string): Promise<void> {
  return changeFarm(device, farmId, (change) => change.remove('attachments', id));
}

export function undoDeleteAttachment(
  device: Device,
  farmId: string,
  id: string,
): Promise<Attachment> {
  return changeFarm(device, farmId, (change) =>
    change.edit('attachments', id, { deletedAt: undefined }),
  );
}
