import type { Fields } from '@stockbook/domain/model/row';
import { nameKey } from '@stockbook/domain/model/setup';
import { meansHead, type StockType } from '@stockbook/domain/model/stock-type';
import type { RowOf } from '@stockbook/domain/model/tables';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { hasAttachments, hasRecordWith } from './usage';

const REFERRED_TO_BY = {
  stockTypes: ['stockTypeId', 'toStockTypeId'],
  locations: ['locationId', 'toLocationId'],
  contacts: ['contactId'],
} as const;

/** Stock types, locations and contacts: what records refer to, and people pick by name. */
export type NamedTable = keyof typeof REFERRED_TO_BY;

async function checkStockType(
  change: FarmChange,
  after: StockType,
  before?: StockType,
): Promise<void> {
  if (after.category === 'other' && !after.unit)
    refuse('unit', 'Enter a unit, such as bales or L.');
  if (after.category === 'other' && meansHead(after.unit ?? ''))
    refuse('unit', 'Stock that is counted in head is livestock. Choose that, or another unit.');
  if (!before || before.category === after.category) return;
  if (await hasRecordWith(change, REFERRED_TO_BY.stockTypes, after.id)) {
    refuse('category', `${after.name} has records, so what kind of stock it is cannot change.`);
  }
}

async function writeNamed<Table extends NamedTable>(
  change: FarmChange,
  table: Table,
  before: RowOf<Table> | undefined,
  patch: Patch<Table>,
  opened?: RowOf<Table>,
): Promise<RowOf<Table>> {
  const after = change.version(table, before, patch);
  after.name = after.name.trim();
  // Two devices may each have added the same name, and either row can still be edited.
  if (after.name !== before?.name) {
    const others: readonly RowOf<NamedTable>[] = (await change.setup())[table];
    const twin = others.find(
      ({ id, name }) => id !== after.id && nameKey(name) === nameKey(after.name),
    );
    if (twin) refuse('name', `There is already one called ${twin.name}.`);
  }
  if (table === 'stockTypes') {
    await checkStockType(change, after as StockType, before as StockType | undefined);
  }
  await change.write(table, [{ before, after, opened }]);
  return after;
}

export function addNamed<Table extends NamedTable>(
  device: Device,
  farmId: string,
  table: Table,
  fields: Fields<RowOf<Table>>,
): Promise<RowOf<Table>> {
  return changeFarm(device, farmId, (change) =>
    writeNamed(change, table, undefined, fields as Patch<Table>),
  );
}

export function editNamed<Table extends NamedTable>(
  device: Device,
  farmId: string,
  table: Table,
  id: string,
  patch: Patch<Table>,
  opened?: RowOf<Table>,
): Promise<RowOf<Table>> {
  return changeFarm(device, farmId, async (change) =>
    writeNamed(change, table, await requireRow(change, table, id), patch, opened),
  );
}

/** Why the row cannot be deleted, if it cannot. */
export async function reasonToKeep(
  farm: FarmCopy,
  table: NamedTable,
  id: string,
): Promise<string | undefined> {
  if (await hasRecordWith(farm, REFERRED_TO_BY[table], id)) return 'is used in records';
  return (await hasAttachments(farm, id)) ? 'has attachments' : undefined;
}

export function deleteNamed(
  device: Device,
  farmId: string,
  table: NamedTable,
  id: string,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const { name } = await requireRow(change, table, id);
    const reason = await reasonToKeep(change, table, id);
    const instead = table === 'contacts' ? 'stays' : 'can only be archived';
    if (reason) refuse('', `${name} ${reason}, so it ${instead}.`);
    await change.remove(table, id);
  });
}
