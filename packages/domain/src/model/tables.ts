import { animalName, showEid } from '../animals/tags';
import { areaUnitOf, describeArea } from '../map/area';
import { recordTitle } from '../records/describe';
import { everyFact, type Facts } from '../records/facts';
import { speciesName } from '../species/species';
import type { Format } from '../values/format';
import { alarmSchema } from './alarm';
import { animalSchema, SEXES } from './animal';
import { attachmentSchema } from './attachment';
import { contactSchema } from './contact';
import { farmSchema } from './farm';
import { locationSchema } from './location';
import { farmImageSchema, mapPinSchema } from './map';
import { noticeSchema } from './notice';
import { recordSchema } from './record';
import { revisionSchema } from './revision';
import type { Row } from './row';
import type { Setup } from './setup';
import { stockTypeSchema } from './stock-type';

/** Any backed-up row, as the user knows it. */
export interface RowWords {
  title: string;
  /** What sort of thing it is, or a record's date. */
  detail: string;
  facts: Facts;
  /** Where in the app it can be corrected. */
  path?: string;
}

type Describe<Of> = (row: Of, setup: Setup, format: Format) => RowWords;

/** A `small` table is held in memory while its farm is open. One that `grows` does so with the records. */
function table<Schema extends { infer: Row }, const Size extends 'small' | 'grows'>(
  schema: Schema,
  size: Size,
  describe: Describe<Schema['infer']>,
): { schema: Schema; size: Size; describe: Describe<Row> } {
  return { schema, size, describe };
}

const PARENT_PATHS = {
  transaction: '/records',
  stockType: '/setup/stock-types',
  location: '/setup/locations',
  animal: '/animals',
} as const;

const ATTACHMENT_KINDS = {
  photo: 'Photo',
  note: 'Note',
  contact: 'Contact',
  file: 'File',
};

/** The records' table. Stored data and the API know it by this name. */
export const RECORDS = 'transactions' as const;

/** Everything that is stored and backed up for a farm. Parents come before their children. */
export const TABLES = {
  farms: table(
    farmSchema,
    'small',
    (
      {
        name,
        currency,
        weightUnit,
        areaUnit,
        yearStartMonth,
        taxName,
        propertyNumber,
        taxRateE4,
        scheme,
        closedYears,
      },
      _,
      format,
    ) => ({
      title: name,
      detail: 'Farm settings',
      facts: {
        Name: name,
        'Property number': propertyNumber,
        Currency: currency,
        'Weight unit': weightUnit,
        'Area unit': areaUnit,
        'Year starts in month': yearStartMonth?.toString(),
        'Stock units': scheme,
        'Closed years end': closedYears?.map(({ to }) => format.day(to)).join(', '),
        Tax: taxRateE4 !== undefined && `${taxName ?? 'Tax'} at ${format.percent(taxRateE4)}`,
      },
      path: '/setup/farm',
    }),
  ),
  stockTypes: table(stockTypeSchema, 'small', (stockType, setup, format) => ({
    title: stockType.name,
    detail: 'Stock type',
    facts: {
      Name: stockType.name,
      Unit: stockType.unit,
      Species: stockType.species && speciesName(stockType.species),
      'Stock units':
        stockType.stockUnitsMilli !== undefined && format.quantity(stockType.stockUnitsMilli),
      'Young are born as': stockType.bornAsId && setup.stockTypeName(stockType.bornAsId),
      'Grows into': stockType.growsIntoId && setup.stockTypeName(stockType.growsIntoId),
      Owner: setup.contact(stockType.ownerId)?.name,
      Archived: stockType.archived ? 'Yes' : 'No',
      'Custom fields': stockType.customFields
        ?.flatMap(({ label, archived }) => (archived ? [] : label))
        .join(', '),
      'Xero sales account': stockType.xeroSalesAccount,
      'Xero purchases account': stockType.xeroPurchasesAccount,
    },
    path: `/setup/stock-types/${stockType.id}`,
  })),
  locations: table(
    locationSchema,
    'small',
    ({ id, name, archived, areaSquareMetres, boundary, offFarm }, { farm }, format) => ({
      title: name,
      detail: 'Location',
      facts: {
        Name: name,
        Archived: archived ? 'Yes' : 'No',
        Area:
          areaSquareMetres !== undefined &&
          describeArea(areaSquareMetres, areaUnitOf(farm), format),
        'Off the farm': offFarm && 'Yes',
        Boundary: boundary && `${format.count(boundary.flat(2).length)} points`,
      },
      path: `/setup/locations/${id}`,
    }),
  ),
  contacts: table(contactSchema, 'small', ({ id, name, role, phone, propertyNumber, notes }) => ({
    title: name,
    detail: 'Contact',
    facts: {
      Name: name,
      Role: role,
      Phone: phone,
      'Property number': propertyNumber,
      Notes: notes,
    },
    path: `/contacts/${id}`,
  })),
  animals: table(animalSchema, 'grows', (animal, _, format) => ({
    title: animalName(animal),
    detail: 'Tagged animal',
    facts: {
      EID: animal.eid && showEid(animal.eid),
      'Visual tag': animal.vid && animalName(animal),
      Sex: animal.sex && SEXES[animal.sex],
      Breed: animal.breed,
      Born: animal.bornOn && format.day(animal.bornOn),
      Dam: animal.damId ? 'In the book' : animal.damName,
      Sire: animal.sireId ? 'In the book' : animal.sireName,
      Notes: animal.notes,
    },
    path: `/animals/${animal.id}`,
  })),
  [RECORDS]: table(recordSchema, 'grows', (record, setup, format) => ({
    title: recordTitle(record, setup, format),
    detail: format.day(record.date),
    facts: everyFact(record, setup, format),
    path: `/records/${record.id}`,
  })),
  attachments: table(attachmentSchema, 'grows', ({ kind, text, parentType, parentId }) => ({
    title: ATTACHMENT_KINDS[kind],
    detail: 'Attachment',
    facts: { Text: text },
    path: `${PARENT_PATHS[parentType]}/${parentId}`,
  })),
  mapPins: table(mapPinSchema, 'small', ({ linkType, linkId }, setup) => {
    const title =
      linkType === 'location' ? setup.locationName(linkId) : setup.stockTypeName(linkId);
    return { title, detail: 'Map pin', facts: { 'Linked to': title }, path: '/map' };
  }),
  farmImages: table(farmImageSchema, 'small', () => ({
    title: 'Farm image',
    detail: 'Map',
    facts: {},
    path: '/map',
  })),
  alarms: table(alarmSchema, 'small', ({ title, dueOn, dueTime, repeat, doneOn }, _, format) => ({
    title,
    detail: 'Alarm',
    facts: {
      Title: title,
      Due: `${format.day(dueOn)} ${dueTime}`,
      Repeats: repeat,
      Done: doneOn && format.day(doneOn),
    },
    path: '/alarms',
  })),
  notices: table(noticeSchema, 'grows', ({ settled }) => ({
    title: 'A notice',
    detail: 'Needs attention',
    facts: { Settled: settled ? 'Yes' : 'No' },
  })),
  revisions: table(revisionSchema, 'grows', () => ({
    title: 'An earlier version',
    detail: 'History',
    facts: {},
  })),
} as const;

export type TableName = keyof typeof TABLES;
export type RowOf<Table extends TableName> = (typeof TABLES)[Table]['schema']['infer'];

export type SmallTable = {
  [Table in TableName]: (typeof TABLES)[Table]['size'] extends 'small' ? Table : never;
}[TableName];

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const SMALL_TABLES = TABLE_NAMES.filter(
  (name): name is SmallTable => TABLES[name].size === 'small',
);

/** False for a table that only a newer release knows. */
export function isTableName(name: string): name is TableName {
  return (TABLE_NAMES as string[]).includes(name);
}

export function rowWords<Table extends TableName>(
  name: Table,
  row: RowOf<Table>,
  setup: Setup,
  format: Format,
): RowWords {
  const words = TABLES[name].describe(row, setup, format);
  return { ...words, facts: { Deleted: row.deletedAt ? 'Yes' : 'No', ...words.facts } };
}
