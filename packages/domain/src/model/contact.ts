import { type } from 'arktype';
import { id, NOTE_LENGTH, propertyNumber, requiredText, text } from './fields';
import { rowSchema } from './row';

export const CONTACT_ROLES = ['buyer', 'seller', 'agent', 'vet', 'other'] as const;

export const contactSchema = rowSchema.merge({
  name: requiredText(120),
  role: type.enumerated(...CONTACT_ROLES),
  'mergedIntoId?': id,
  'phone?': text(40),
  'propertyNumber?': propertyNumber,
  'notes?': text(NOTE_LENGTH),
});

export type Contact = typeof contactSchema.infer;
