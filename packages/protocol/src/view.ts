import type { Balance } from '@stockbook/domain/ledger/balance';
import type { StockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import { day, id } from '@stockbook/domain/model/fields';
import { RECORD_KINDS, recordSchema } from '@stockbook/domain/model/record';
import { TABLES } from '@stockbook/domain/model/tables';
import { recordFilterSchema } from '@stockbook/domain/records/filter';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import { type } from 'arktype';
import { route } from './route';

/* What the website reads. None of it needs a subscription. */

export const RECORDS_PER_PAGE = 50;

export const RECORD_SORTS = [
  'date',
  'kind',
  'stockType',
  'location',
  'contact',
  'quantity',
  'net',
] as const;

export type RecordSort = (typeof RECORD_SORTS)[number];

export const ofFarm = { method: 'GET', access: 'farm', params: type({ farmId: id }) } as const;

/** The reader's own today, or any other day: the server does not know their time zone. */
const onDay = type({ day });

/** The first view of a long history builds its checkpoints. */
export const LEDGER_MS = 120_000;

const stockOnHand = type('object').as<StockOnHand>();

const farmListing = type({
  farm: TABLES.farms.schema,
  unreconciled: 'number',
  /** The kinds that it has records of, beyond the everyday ones. */
  rarerKinds: type.enumerated(...RECORD_KINDS).array(),
  hasAnimals: 'boolean',
  /** Milliseconds since 1970. Absent until a backup has run to its end. */
  'lastBackupAt?': 'number',
});

export type FarmListing = typeof farmListing.infer;

export const viewFarms = route({
  method: 'GET',
  path: '/view/farms',
  summary: "The account's backed-up farms, in name order",
  access: 'user',
  reply: farmListing.array(),
});

export const viewHeadCounts = route({
  method: 'GET',
  path: '/view/head-counts',
  summary: "The head on each of the account's farms as a day ends, by the farm's id",
  access: 'user',
  query: onDay,
  reply: type({ '[string]': 'number' }),
  timeoutMs: LEDGER_MS,
});

export const viewSetup = route({
  ...ofFarm,
  path: '/view/farms/:farmId/setup',
  summary: "The rows that name a farm's records, deleted ones included",
  reply: type({
    farm: TABLES.farms.schema,
    stockTypes: TABLES.stockTypes.schema.array().readonly(),
    locations: TABLES.locations.schema.array().readonly(),
    contacts: TABLES.contacts.schema.array().readonly(),
  }),
});

export const viewDashboard = route({
  ...ofFarm,
  path: '/view/farms/:farmId/dashboard',
  summary: 'Stock on hand, the latest records, alarms and when the farm was last backed up',
  query: onDay,
  reply: farmListing.merge({
    stock: stockOnHand,
    /** Over the last 12 months. */
    headOverTime: type({ day, head: 'number' }).array(),
    netCentsThisYear: { sale: 'number', purchase: 'number' },
    latestRecords: recordSchema.array(),
    alarms: TABLES.alarms.schema.array(),
  }),
  timeoutMs: LEDGER_MS,
});

export const viewStock = route({
  ...ofFarm,
  path: '/view/farms/:farmId/stock',
  summary: 'Stock on hand as a day ends',
  query: onDay,
  reply: stockOnHand,
  timeoutMs: LEDGER_MS,
});

export const viewMap = route({
  ...ofFarm,
  path: '/view/farms/:farmId/map',
  summary: 'The pins, the farm image and what is at each place as a day ends',
  query: onDay,
  reply: type({
    mapPins: TABLES.mapPins.schema.array(),
    farmImages: TABLES.farmImages.schema.array(),
    balances: type('object').as<Balance>().array(),
  }),
  timeoutMs: LEDGER_MS,
});

export const flag = type("'true' | 'false'").pipe((text) => text === 'true');

export const filterQuery = recordFilterSchema.merge({
  'trade?': flag,
  'reconciled?': flag,
  'deleted?': flag,
});

const recordsQuery = filterQuery.merge({
  /** By date when absent. Sorting by `net` lists only purchases and sales. */
  'sort?': type.enumerated(...RECORD_SORTS),
  /** Descending when absent. */
  'order?': "'asc' | 'desc'",
  /** The `next` of the page before. */
  'after?': 'string <= 120',
});

export type RecordsQuery = typeof recordsQuery.infer;

export const viewRecords = route({
  ...ofFarm,
  path: '/view/farms/:farmId/records',
  summary: 'One page of the records that match a filter',
  query: recordsQuery,
  reply: type({ records: recordSchema.array(), 'next?': 'string' }),
});

export const viewRecord = route({
  ...ofFarm,
  path: '/view/farms/:farmId/records/:recordId',
  summary: 'A record, even a deleted one, with its attachments and its earlier versions',
  params: type({ farmId: id, recordId: id }),
  reply: type({
    record: recordSchema,
    /** For a line of a docket that has several. The attachments are then those of every line. */
    'docket?': { lines: recordSchema.array(), state: "'whole' | 'arriving' | 'clashed'" },
    /** Oldest first. */
    attachments: TABLES.attachments.schema.array(),
    /** Newest first. */
    history: TABLES.revisions.schema.array(),
    /** For a count: what it found, against the book. */
    'differenceMilli?': 'number',
  }),
});

export const viewAttachments = route({
  ...ofFarm,
  path: '/view/farms/:farmId/attachments/:parentId',
  summary: 'What is attached to a stock type, a location, an animal or a record, oldest first',
  params: type({ farmId: id, parentId: id }),
  reply: TABLES.attachments.schema.array(),
});

export const viewReport = route({
  ...ofFarm,
  path: '/view/farms/:farmId/reports/:report',
  summary: 'A report over a range of days',
  params: type({ farmId: id, report: type.enumerated(...REPORT_NAMES) }),
  query: type({ from: day, to: day }),
  reply: type('object').as<ReportView>(),
  timeoutMs: LEDGER_MS,
});

export const viewAllFarms = route({
  method: 'GET',
  path: '/view/trading',
  summary: "Each of the account's farms' sales and purchases, as one report for each currency",
  access: 'user',
  query: type({ from: day, to: day }),
  reply: type('object').as<ReportView>().array(),
  timeoutMs: LEDGER_MS,
});
