import { id, moment, NOTE_LENGTH, text } from './fields';
import { rowSchema } from './row';

export const attachmentSchema = rowSchema.merge({
  parentType: "'transaction' | 'stockType' | 'location' | 'animal'",
  parentId: id,
  kind: "'photo' | 'note' | 'contact' | 'file'",
  createdAt: moment,
  /** A note's words, or a file's name. */
  'text?': text(NOTE_LENGTH),
  /** Names the bytes, on the device and on the server, before they are uploaded. */
  'mediaId?': id,
  'mediaType?': text(120),
  'mediaBytes?': '0 <= number.integer <= 2000000000',
  'contactId?': id,
});

export type Attachment = typeof attachmentSchema.infer;
