import type { NamedTable } from '@stockbook/domain/model/record-fields/description';
import type { Fields } from '@stockbook/domain/model/row';
import { nameKey } from '@stockbook/domain/model/setup';
import { meansHead, type StockType, unitOf } from '@stockbook/domain/model/stock-type';
import { RECORDS, type RowOf } from '@stockbook/domain/model/tables';
import type { Named } from '@stockbook/domain/setup/merge';
import { countedAlike } from '@stockbook/domain/setup/unit-spelling';
import { schemeOf } from '@stockbook/domain/species/stock-units';
import { Refusal, refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { requireRow } from '../store/rows';
import { repointRows } from './merge';
import { checkOwner } from './owner';
import { findUse, readReferringRows } from './usage';

/** The name belongs to a row that is hidden, and that the user may want back. */
export class NameArchived extends Refusal {
  constructor(readonly archived: Named) {
    super([
      {
        field: 'name',
        message: `There is already one called ${archived.name}, which is archived.`,
      },
    ]);
  }
}

function checkUnit({ category, unit }: StockType): void {
  if (category !== 'other') return;
  if (!unit) refuse('unit', 'Enter a unit, such as bales or L.');
  if (meansHead(unit))
    refuse('unit', 'Stock that is counted in head is livestock. Choose that, or another unit.');
}

/**
 * A new type takes the place of one whose unit changes. If another device has recorded against the
 * old one meanwhile, that comes back with its own unit, and so no figure changes its meaning.
 */
async function replaceStockType(
  change: FarmChange,
  before: StockType,
  after: StockType,
): Promise<StockType> {
  if ((await findUse(change, before.id)) === RECORDS) {
    if (before.category !== after.category) {
      refuse('category', `${after.name} has records, so what kind of stock it is cannot change.`);
    }
    refuse(
      'unit',
      `${before.name} has records in ${unitOf(before)}, so its unit is fixed. Add another stock type for ${unitOf(after)}.`,
    );
  }
  const into = await change.add('stockTypes', { ...after, seen: undefined } as Fields<StockType>);
  const rows = await readReferringRows(change, before.id);
  const withoutFigures = rows.filter(({ table }) => table !== RECORDS);
  await repointRows(change, { table: 'stockTypes', from: before, into }, withoutFigures);
  await change.remove('stockTypes', before.id);
  return into;
}

export async function writeNamed<Table extends NamedTable>(
  change: FarmChange,
  table: Table,
  before: RowOf<Table> | undefined,
  patch: Patch<Table>,
  opened?: RowOf<Table>,
): Promise<RowOf<Table>> {
  const after = change.version(table, before, patch);
  after.name = after.name.trim();
  const setup = await change.setup();
  // Two devices may each have added the same name, and either row can still be edited.
  if (after.name !== before?.name) {
    const others: readonly Named[] = setup[table];
    const twin = others.find(
      ({ id, name }) => id !== after.id && nameKey(name) === nameKey(after.name),
    );
    if (twin && 'archived' in twin && twin.archived) throw new NameArchived(twin);
    if (twin) refuse('name', `There is already one called ${twin.name}.`);
  }
  const use = after.deletedAt && (await findUse(change, after.id));
  if (use) {
    const reason =
      use === 'attachments'
        ? table === 'contacts'
          ? 'is attached to something'
          : 'has attachments'
        : 'is used in records';
    refuse(
      '',
      `${after.name} ${reason}, so it ${table === 'contacts' ? 'stays' : 'can only be archived'}.`,
    );
  }
  const owned = after.deletedAt && setup.stockTypes.find(({ ownerId }) => ownerId === after.id);
  if (owned) refuse('', `${after.name} is the owner of ${owned.name}, so it stays.`);
  if (table === 'stockTypes' && !after.deletedAt) {
    const [was, now] = [before ?? after, after] as [StockType, StockType];
    checkUnit(now);
    await checkOwner(change, was, now);
    // Or a later change of currency would change what the factor means.
    if (now.stockUnitsMilli !== undefined && !setup.farm.scheme)
      await change.edit('farms', change.farmId, { scheme: schemeOf(setup.farm) });
    if (!countedAlike(was, now)) return replaceStockType(change, was, now);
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

export async function deleteNamed(
  device: Device,
  farmId: string,
  table: NamedTable,
  id: string,
): Promise<void> {
  await editNamed(device, farmId, table, id, { deletedAt: device.now() });
}
