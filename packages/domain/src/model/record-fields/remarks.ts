import { type } from 'arktype';
import { RECORD_KINDS } from '../../records/kinds';
import { id, NOTE_LENGTH, text } from '../fields';
import { MOST_CUSTOM_FIELDS } from '../stock-type';
import { type FieldDescriptions, oneOf, someText, UNSEEN } from './description';

const customValuesSchema = type({ '[string]': text(500) }).narrow((values) => {
  const keys = Object.keys(values);
  return keys.length <= MOST_CUSTOM_FIELDS && keys.every((key) => id.allows(key));
});

/** What is noted about a record, and changes no figure. */
export const REMARK_FIELDS = {
  contactId: {
    ...oneOf('contacts'),
    label: 'Contact',
    kinds: RECORD_KINDS,
    ledger: false,
    searched: false,
    detail: 'apart',
    form: 'plain',
    sheet: 'plain',
    headers:
      'buyer per seller|seller per buyer|buyer|seller|vendor|purchaser|supplier|customer|sold to|bought from',
  },
  reference: {
    ...someText(120),
    label: 'Reference',
    kinds: RECORD_KINDS,
    ledger: false,
    searched: true,
    detail: 'listed',
    form: 'plain',
    sheet: 'plain',
    headers: 'ref|ref no|waybill|waybill no|docket|docket no|invoice|invoice no|receipt|nvd',
  },
  cause: {
    ...someText(120),
    label: 'Cause',
    kinds: RECORD_KINDS,
    ledger: false,
    searched: true,
    detail: 'listed',
    form: 'plain',
    sheet: 'plain',
    headers: 'cause of death',
  },
  notes: {
    ...someText(NOTE_LENGTH),
    label: 'Notes',
    kinds: RECORD_KINDS,
    ledger: false,
    searched: true,
    detail: 'apart',
    form: 'plain',
    sheet: 'plain',
    headers: 'note|comments|comment|remarks|memo|details|description',
  },
  /** By custom field key. Numbers are plain decimals with a point, and dates YYYY-MM-DD. */
  customValues: {
    holds: 'other',
    schema: customValuesSchema,
    label: 'Custom fields',
    kinds: RECORD_KINDS,
    ledger: false,
    searched: true,
    detail: 'listed',
    form: 'own',
    sheet: 'own',
  },
  /** The import that made this record. */
  importId: { holds: 'other', schema: id, label: 'Import', kinds: RECORD_KINDS, ...UNSEEN },
} as const satisfies FieldDescriptions;
