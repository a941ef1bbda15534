import { day, id, moment } from '@stockbook/domain/model/fields';
import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import { type } from 'arktype';
import { route } from '../route';
import { changeNumber, cursorSchema } from './cursor';
import { SYNC_LIMITS } from './limits';
import { packedRowsSchema } from './packed-rows';

const ofFarm = { method: 'POST', access: 'farm', params: type({ farmId: id }) } as const;
const ofRows = { ...ofFarm, needsFormat: true } as const;

const senderSchema = type({
  deviceId: id,
  /** The server's signed word that this device created or restored the farm. */
  'pass?': 'string <= 100',
  /** The server answers `conflict` unless it knows every one. */
  cursors: cursorSchema.array().atMostLength(SYNC_LIMITS.cursors),
});

export type Sender = typeof senderSchema.infer;

const backedUpFarmSchema = type({ id, name: 'string', backedUpAt: moment });

export type BackedUpFarm = typeof backedUpFarmSchema.infer;

export const listBackups = route({
  method: 'GET',
  path: '/backups',
  summary: "The account's backed-up farms",
  access: 'user',
  reply: type({ farms: backedUpFarmSchema.array() }),
});

export const checkBackups = route({
  method: 'POST',
  path: '/backups/check',
  summary: "Where each of the account's farms stands, so that only changed ones need be fetched",
  access: 'user',
  needsFormat: true,
  /** Farms whose backups to finish first. */
  body: type({ finishIds: id.array() }),
  reply: type({ farms: type({ id, cursor: cursorSchema, mediaDigest: 'string' }).array() }),
});

export type LatestOnServer = (typeof checkBackups.reply.infer)['farms'][number];

const refusedRowSchema = type({ table: 'string', id: 'string', message: 'string' });

export type RefusedRow = typeof refusedRowSchema.infer;

export const sendBatch = route({
  ...ofRows,
  path: '/farms/:farmId/backup',
  summary: 'Store a batch of rows. Repeating one changes nothing',
  farmMayBeNew: true,
  body: senderSchema.merge({
    /** The farm's own row, from which the server creates a farm that it does not have. */
    'farm?': 'object',
    /** By table. Each row is checked by itself, so that a bad one blocks no other. */
    rows: { '[string]': packedRowsSchema.or('unknown[]') },
  }),
  bodyLimitBytes: SYNC_LIMITS.batchBytes,
  reply: type({
    cursor: cursorSchema,
    /** The cursor's change holds only rows just as they were sent, so it need not be fetched. */
    storedAsSent: 'boolean',
    refused: refusedRowSchema.array(),
    'pass?': 'string',
  }),
});

export type Batch = typeof sendBatch.body.infer;
export type BatchReply = typeof sendBatch.reply.infer;

export const finishBackup = route({
  ...ofFarm,
  path: '/farms/:farmId/backup/finish',
  summary: 'Say that every batch is sent, which starts whatever follows a backup',
});

/** Every change up to `after`, and with `afterId` the next one's rows up to that id, with their history. */
const positionSchema = type({ after: changeNumber, 'afterId?': id });

export type Position = typeof positionSchema.infer;

export const fetchChanges = route({
  ...ofRows,
  path: '/farms/:farmId/changes',
  summary: 'A page of the rows written after a change number',
  body: senderSchema.merge(positionSchema).merge({
    'until?': changeNumber,
    /** Changes to pass over, since the device sent them itself. */
    'except?': changeNumber.array().atMostLength(SYNC_LIMITS.exceptedChanges),
    /** About how many characters of rows' JSON to give. A page has at least one row. */
    'size?': 'number > 0',
  }),
  reply: type({
    /** The farm's latest change. */
    cursor: cursorSchema,
    /** Where the next page starts. */
    next: positionSchema,
    size: 'number',
    rows: { '[string]': packedRowsSchema },
  }),
});

export type PageRequest = typeof fetchChanges.body.infer;
export type Page = typeof fetchChanges.reply.infer;

export const fetchRow = route({
  ...ofRows,
  path: '/farms/:farmId/changes/row',
  summary: 'The backed-up version of one row, to take the place of a refused one',
  body: senderSchema.merge({ table: type.enumerated(...TABLE_NAMES), id }),
  reply: type({ 'row?': 'object' }),
});

export const startRestore = route({
  ...ofRows,
  path: '/farms/:farmId/restore',
  summary: 'Let a device download the farm',
  needsSubscription: true,
  body: type({ deviceId: id }),
  reply: type({
    pass: 'string',
    cursor: cursorSchema,
    /** The change number that each page ends at, so that several can be fetched at once. */
    pageEnds: changeNumber.array(),
  }),
});

export const fetchOldYears = route({
  ...ofRows,
  path: '/farms/:farmId/restore/old-years',
  summary: 'What the records before a January come to, so that a restore need not replay them',
  /** `fetchedTo` is the device's last change, and `day` the latest January that it can use. */
  body: senderSchema.merge({ fetchedTo: changeNumber, ledgerVersion: 'number.integer', day }),
  /** Empty unless the server has that worked out for just those changes, by the same rules. */
  reply: type({
    'oldYears?': {
      day,
      stocked: 'string',
      emptied: 'string',
      findings: 'unknown[]',
      passages: 'unknown[]',
    },
  }),
});

export type OldYearsRequest = typeof fetchOldYears.body.infer;
export type OldYearsReply = typeof fetchOldYears.reply.infer;

export const deleteBackup = route({
  ...ofFarm,
  method: 'DELETE',
  path: '/farms/:farmId',
  summary: 'Delete a farm and all of its data',
  farmMayBeNew: true,
});

export const forgetDeletion = route({
  method: 'DELETE',
  path: '/deleted-farms/:id',
  summary: 'Let a device that still holds a deleted farm back it up again',
  access: 'user',
  params: type({ id }),
});
