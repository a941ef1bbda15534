import { type } from 'arktype';
import { id, NOTE_LENGTH, text } from '../fields';
import { MOST_CUSTOM_FIELDS } from '../stock-type';
import {
  type FieldDescriptions,
  NOTED,
  oneOf,
  other,
  SEARCHED,
  someText,
  UNSEEN,
} from './description';

const customValuesSchema = type({ '[string]': text(500) }).narrow((values) => {
  const keys = Object.keys(values);
  return keys.length <= MOST_CUSTOM_FIELDS && keys.every((key) => id.allows(key));
});

/** What is noted about a record, and changes no figure. */
export const REMARK_FIELDS = {
  contactId: {
    label: 'Contact',
    ...oneOf('contacts'),
    ...NOTED,
    detail: 'apart',
    headers:
      'buyer per seller|seller per buyer|buyer|seller|vendor|purchaser|supplier|customer|sold to|bought from',
  },
  reference: {
    label: 'Reference',
    ...someText(120),
    ...SEARCHED,
    headers: 'ref|ref no|waybill|waybill no|invoice|invoice no|receipt',
  },
  cause: { label: 'Cause', ...someText(120), ...SEARCHED, headers: 'cause of death' },
  notes: {
    label: 'Notes',
    ...someText(NOTE_LENGTH),
    ...SEARCHED,
    detail: 'apart',
    headers: 'note|comments|comment|remarks|memo|details|description',
  },
  /** By custom field key. Numbers are plain decimals with a point, and dates YYYY-MM-DD. */
  customValues: {
    label: 'Custom fields',
    ...other(customValuesSchema),
    ...SEARCHED,
    form: 'own',
    sheet: 'own',
  },
  /** The import that made this record. */
  importId: { label: 'Import', ...other(id), ...UNSEEN },
} as const satisfies FieldDescriptions;
