import { type } from 'arktype';
import { day, id, moment, NOTE_LENGTH, requiredText, text, wholeNumber } from './fields';
import { rowSchema } from './row';

export const MOST_WITHHOLD_DAYS = 3650;

export const healthSchema = type({
  date: day,
  /** The entry's place among the records of its date. */
  dayOrder: 'number.integer & number.safe',
  product: requiredText(120, 'Enter the product.'),
  'treatment?': text(120),
  'dose?': text(60),
  'batch?': text(60),
  withholdDays: wholeNumber(0, MOST_WITHHOLD_DAYS, 'Enter whole days, from 0 to 3,650.'),
});

export const attachmentSchema = rowSchema.merge({
  parentType: "'transaction' | 'stockType' | 'location'",
  parentId: id,
  kind: "'photo' | 'note' | 'health' | 'contact' | 'file'",
  createdAt: moment,
  /** A note's words, or a file's name. */
  'text?': text(NOTE_LENGTH),
  /** Names the bytes, on the device and on the server, before they are uploaded. */
  'mediaId?': id,
  'mediaType?': text(120),
  'mediaBytes?': '0 <= number.integer <= 2000000000',
  'contactId?': id,
  'health?': healthSchema,
});

export type Attachment = typeof attachmentSchema.infer;
export type Health = typeof healthSchema.infer;
