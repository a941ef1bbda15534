import { alarmSchema } from './alarm';
import { attachmentSchema } from './attachment';
import { contactSchema } from './contact';
import { farmSchema } from './farm';
import { locationSchema } from './location';
import { farmImageSchema, mapPinSchema } from './map';
import { recordSchema } from './record';
import { revisionSchema } from './revision';
import { stockTypeSchema } from './stock-type';

/** The records' table. Stored data and the API know it by this name. */
export const RECORDS = 'transactions' as const;

/** Everything that is stored and backed up for a farm. Parents come before their children. */
export const TABLES = {
  farms: farmSchema,
  stockTypes: stockTypeSchema,
  locations: locationSchema,
  contacts: contactSchema,
  [RECORDS]: recordSchema,
  attachments: attachmentSchema,
  mapPins: mapPinSchema,
  farmImages: farmImageSchema,
  alarms: alarmSchema,
  revisions: revisionSchema,
} as const;

export type TableName = keyof typeof TABLES;
export type RowOf<Table extends TableName> = (typeof TABLES)[Table]['infer'];

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** False for a table that only a newer release knows. */
export function isTableName(name: string): name is TableName {
  return (TABLE_NAMES as string[]).includes(name);
}
