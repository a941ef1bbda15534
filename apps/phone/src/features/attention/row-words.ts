import { areaUnitOf, describeArea } from '@stockbook/domain/map/area';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { everyFact, type Facts } from '@stockbook/domain/records/changes';
import { recordTitle } from '@stockbook/domain/records/describe';
import type { Format } from '@stockbook/domain/values/format';
import type { Href } from 'expo-router';

/** Any backed-up row, as the user knows it. */
export interface RowWords {
  title: string;
  /** What sort of thing it is, or a record's date. */
  detail: string;
  facts: Facts;
  /** Where it can be corrected. */
  href?: Href;
}

function recordWords(record: StockRecord, setup: Setup, format: Format): RowWords {
  const facts = everyFact(record, setup, format);
  const title = recordTitle(record, setup, format);
  return { title, detail: format.day(record.date), facts, href: `/records/${record.id}` };
}

const PARENT_PATHS = {
  transaction: '/records',
  stockType: '/setup/stock-types',
  location: '/setup/locations',
} as const;

const ATTACHMENT_KINDS = {
  photo: 'Photo',
  note: 'Note',
  health: 'Treatment',
  contact: 'Contact',
  file: 'File',
};

type Describers = {
  [Table in TableName]: (row: RowOf<Table>, setup: Setup, format: Format) => RowWords;
};

const DESCRIBERS: Describers = {
  [RECORDS]: recordWords,
  farms: ({ name, currency, weightUnit, areaUnit, yearStartMonth }) => ({
    title: name,
    detail: 'Farm settings',
    facts: {
      Name: name,
      Currency: currency,
      'Weight unit': weightUnit,
      'Area unit': areaUnit,
      'Year starts in month': yearStartMonth?.toString(),
    },
    href: '/setup/farm',
  }),
  stockTypes: (stockType) => ({
    title: stockType.name,
    detail: 'Stock type',
    facts: {
      Name: stockType.name,
      Unit: stockType.unit,
      Archived: stockType.archived ? 'Yes' : 'No',
      'Custom fields': stockType.customFields
        ?.flatMap(({ label, archived }) => (archived ? [] : label))
        .join(', '),
      'Xero sales account': stockType.xeroSalesAccount,
      'Xero purchases account': stockType.xeroPurchasesAccount,
    },
    href: `/setup/stock-types/${stockType.id}`,
  }),
  locations: ({ id, name, archived, areaSquareMetres, boundary }, { farm }, format) => ({
    title: name,
    detail: 'Location',
    facts: {
      Name: name,
      Archived: archived ? 'Yes' : 'No',
      Area:
        areaSquareMetres !== undefined && describeArea(areaSquareMetres, areaUnitOf(farm), format),
      Boundary: boundary && `${format.count(boundary.flat(2).length)} points`,
    },
    href: `/setup/locations/${id}`,
  }),
  contacts: ({ id, name, role, phone, notes }) => ({
    title: name,
    detail: 'Contact',
    facts: { Name: name, Role: role, Phone: phone, Notes: notes },
    href: `/contacts/${id}`,
  }),
  attachments: ({ kind, text, health, parentType, parentId }, _, format) => ({
    title: health?.product ?? ATTACHMENT_KINDS[kind],
    detail: health ? ATTACHMENT_KINDS[kind] : 'Attachment',
    facts: {
      Text: text,
      Date: health && format.day(health.date),
      Product: health?.product,
      Treatment: health?.treatment,
      Dose: health?.dose,
      Batch: health?.batch,
      'Withholding days': health?.withholdDays.toString(),
    },
    href: `${PARENT_PATHS[parentType]}/${parentId}`,
  }),
  alarms: ({ title, dueOn, dueTime, repeat, doneOn }, _, format) => ({
    title,
    detail: 'Alarm',
    facts: {
      Title: title,
      Due: `${format.day(dueOn)} ${dueTime}`,
      Repeats: repeat,
      Done: doneOn && format.day(doneOn),
    },
    href: '/alarms',
  }),
  mapPins: ({ linkType, linkId }, setup) => {
    const title =
      linkType === 'location' ? setup.locationName(linkId) : setup.stockTypeName(linkId);
    return { title, detail: 'Map pin', facts: { 'Linked to': title }, href: '/map' };
  },
  farmImages: () => ({ title: 'Farm image', detail: 'Map', facts: {}, href: '/map' }),
  revisions: () => ({ title: 'An earlier version', detail: 'History', facts: {} }),
};

export function rowWords<Table extends TableName>(
  table: Table,
  row: RowOf<Table>,
  setup: Setup,
  format: Format,
): RowWords {
  const words = DESCRIBERS[table](row, setup, format);
  return { ...words, facts: { Deleted: row.deletedAt ? 'Yes' : 'No', ...words.facts } };
}
