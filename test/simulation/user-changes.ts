import {
  attachMedia,
  attachNote,
  deleteAttachment,
  editAttachmentText,
} from '@stockbook/device/attachments/save-attachment';
import { saveTreatment } from '@stockbook/device/records/treatments';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { bringBack, keepBoth, keepCurrent } from '@stockbook/device/attention/conflicts';
import { changeFarm } from '@stockbook/device/farm-change';
import * as records from '@stockbook/device/records/save-record';
import { editFarm } from '@stockbook/device/setup/farms';
import { mergeNamed } from '@stockbook/device/setup/merge';
import { addNamed, deleteNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { goAhead } from '@stockbook/domain/corrections/question';
import { isTrade } from '@stockbook/domain/records/kinds';
import { addDays } from '@stockbook/domain/values/day';
import { reconcileRecord } from '../support/reconcile-record';

const KINDS = ['purchase', 'purchase', 'sale', 'birth', 'death', 'transfer', 'reclass', 'count'];
const CONFIRMED = { answer: goAhead };
const NEW_SETUP = {
  stockTypes: { category: 'livestock' },
  locations: {},
  contacts: { role: 'buyer' },
};

async function addRecord({ device, farmId, random, rows, words }, daysAgo) {
  const kind = random.pick(KINDS);
  const anyOf = (table) => rows[table].length > 0 && random.pick(rows[table]).id;
  const input = {
    kind,
    date: addDays(device.today(), -daysAgo),
    quantityMilli: random.between(1, kind === 'purchase' ? 90 : 15) * 1000,
    stockTypeId: anyOf('stockTypes'),
    locationId: anyOf('locations'),
    reference: words,
    ...(kind === 'transfer' && { toLocationId: anyOf('locations') }),
    ...(kind === 'reclass' && { toStockTypeId: anyOf('stockTypes') }),
    ...(isTrade(kind) && { priceMode: 'total', totalCents: 90_000, averageWeightMilli: 41_500 }),
  };
  const save = (id) => records.addRecord(device, farmId, input, { ...CONFIRMED, id });
  const { id } = await save(device.newId());
  const tappedTwice = random.chance(0.2);
  if (tappedTwice) await save(id);
}

const editRecord = (patchOf) => (at) =>
  records.editRecord(at.device, at.farmId, at.pick('transactions').id, patchOf(at), CONFIRMED);

const onRow = (command, table, suits) => (at) =>
  command(at.device, at.farmId, at.pick(table, suits).id);

const parent = ({ pick }) => ({ parentType: 'transaction', parentId: pick('transactions').id });

function changeSetup({ device, farmId, random, pick, words: name }) {
  const table = random.pick(Object.keys(NEW_SETUP));
  return random.pick([
    () => addNamed(device, farmId, table, { ...NEW_SETUP[table], name }),
    () => editNamed(device, farmId, table, pick(table).id, { name }),
    () => deleteNamed(device, farmId, table, pick(table).id),
    () => editFarm(device, farmId, { name }),
    () => editFarm(device, farmId, { weightUnit: random.pick(['kg', 'lb']) }),
    () => mergeNamed(device, farmId, { table, from: pick(table), into: pick(table) }),
  ])();
}

function attach(at) {
  const { device, farmId, random, words: text } = at;
  const date = addDays(device.today(), -random.between(0, 40));
  const treatment = {
    date,
    product: text,
    meatDays: 28,
    quantityMilli: 0,
    stockTypeId: ALL_LIVESTOCK,
    everywhere: true,
  };
  const file = { kind: 'file', text, bytes: new TextEncoder().encode(text) };
  return random.pick([
    () => attachNote(device, farmId, parent(at), text),
    () => saveTreatment(device, farmId, treatment, { ...CONFIRMED, alarm: true }),
    () => attachMedia(device, farmId, parent(at), file),
  ])();
}

/** Past the form's checks, as another release of the app might write. */
export const writeUnchecked = ({ device, farmId }, id, patch) =>
  changeFarm(device, farmId, (change) => change.edit('transactions', id, patch));

/** What a user may do on a phone: `[name, how often, command]`. */
export const USER_CHANGES = [
  ['add', 4, (at) => addRecord(at, 0)],
  ['back-date', 3, (at) => addRecord(at, at.random.between(1, 100))],
  ['edit', 4, editRecord(({ words }) => ({ notes: words }))],
  ['edit', 2, editRecord(({ random }) => ({ quantityMilli: random.between(1, 200) * 1000 }))],
  [
    'edit',
    1,
    editRecord((at) => ({ date: addDays(at.device.today(), -at.random.between(0, 90)) })),
  ],
  ['edit on a newer app', 1, editRecord(({ words }) => ({ earTags: [{ eid: words }] }))],
  ['delete', 1, onRow(records.deleteRecord, 'transactions', (row) => !row.deletedAt)],
  ['undo delete', 1, onRow(records.undoDeleteRecord, 'transactions', (row) => row.deletedAt)],
  ['reconcile', 2, onRow(reconcileRecord, 'transactions', (row) => isTrade(row.kind))],
  ['unreconcile', 1, onRow(records.unreconcileRecord, 'transactions', (row) => row.reconciledAt)],
  ['change setup', 3, changeSetup],
  ['attach', 3, attach],
  [
    'edit attachment',
    1,
    (at) => editAttachmentText(at.device, at.farmId, at.pick('attachments').id, at.words),
  ],
  ['delete attachment', 1, onRow(deleteAttachment, 'attachments')],
  [
    'write what the server refuses',
    1,
    (at) => {
      const { id } = at.pick('transactions', (row) => !row.reconciledAt);
      return writeUnchecked(at, id, { quantityMilli: 0 });
    },
  ],
  [
    'keep both',
    1,
    async (at) => keepBoth(at.device, at.farmId, await at.pickConflict(), CONFIRMED),
  ],
  ['keep current', 1, async (at) => keepCurrent(at.device, at.farmId, await at.pickConflict())],
  [
    'bring back',
    3,
    async (at) =>
      bringBack(at.device, at.farmId, await at.pickConflict(), {
        unreconcile: at.random.chance(0.5),
      }),
  ],
];
