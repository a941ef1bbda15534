import { id, safeInteger, text } from './fields';
import { rowSchema } from './row';

/**
 * Something for Needs attention that only a fetch can know, or the user's word that what the ledger
 * found may stand. It is backed up, so that every device lists it until one of them settles it.
 */
export const noticeSchema = rowSchema.merge({
  topic: text(40),
  rowId: id,
  'otherId?': id,
  'detail?': text(200),
  /** How much of a finding was accepted. One that grows past it is listed again. */
  'acceptedMilli?': safeInteger,
  'settled?': 'boolean',
});

export type Notice = typeof noticeSchema.infer;
