import type { StockRecord } from '@stockbook/domain/model/record';
import type { NamedTable } from '@stockbook/domain/model/record-fields/description';
import type { Revision } from '@stockbook/domain/model/revision';
import { type Fields, nextStamp, type Row } from '@stockbook/domain/model/row';
import type { Setup } from '@stockbook/domain/model/setup';
import {
  RECORDS,
  type RowOf,
  SMALL_TABLES,
  type TableName,
  TABLES,
} from '@stockbook/domain/model/tables';
import { deletedRowsTakenUp } from '@stockbook/domain/setup/deleted-rows';
import { inFarmUnits } from '@stockbook/domain/setup/farm-units';
import { merged } from '@stockbook/domain/values/merged';
import { refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { saysTheSame } from '@stockbook/protocol/sync/conflict';
import { type Device, readFarmUpdate } from './device';
import { LedgerUpkeep, type RowChange } from './ledger/upkeep';
import { forgetMonthContents } from './records/month-contents';
import { noteUnshared } from './records/unshared';
import { addCopy, type FarmCopy, liveCopy } from './store/farm-copy';
import { putRows, queueForBackup, readSetup, requireRow } from './store/rows';
import type { Sqlite } from './store/sqlite';
import { type FarmUpdate, type HeldList } from './store/working-set';

/** Fields to set. An undefined one is cleared, and one that is left out is kept. */
export type Patch<Table extends TableName> = Partial<Fields<RowOf<Table>> & Pick<Row, 'deletedAt'>>;

export interface Edit<Edited extends Row> extends RowChange<Edited> {
  /** The version that the user's form was filled from. */
  opened?: Row;
}

/**
 * One transaction on one farm. Whatever is written through it commits together with its outbox
 * entry, its history and the derived stock.
 */
export class FarmChange implements FarmCopy {
  readonly sql: Sqlite;
  readonly farmId: string;
  readonly copy: number;
  readonly ledger = new LedgerUpkeep(this);
  private readonly written = new Set<TableName>();

  constructor(
    readonly device: Device,
    farm: FarmCopy,
  ) {
    this.sql = farm.sql;
    this.farmId = farm.farmId;
    this.copy = farm.copy;
  }

  /** The setup with this change's own writes in it. */
  async setup(): Promise<Setup> {
    const stale = SMALL_TABLES.some((table) => this.written.has(table));
    return (stale ? undefined : this.device.workingSet.setup(this.farmId)) ?? readSetup(this);
  }

  /** A stamped, checked version of a row, not yet written. Fields this app does not know are kept. */
  version<Table extends TableName>(
    table: Table,
    before: RowOf<Table> | undefined,
    patch: Patch<Table>,
    id: string = before?.id ?? this.device.newId(),
  ): RowOf<Table> {
    const stamp = nextStamp(before, this.device.writerId, this.device.now());
    const row = withoutUndefined(merged(merged(before, patch), { id, ...stamp })) as RowOf<Table>;
    refuseAny(schemaProblems(TABLES[table].schema, row));
    return row;
  }

  async add<Table extends TableName>(
    table: Table,
    fields: Fields<RowOf<Table>>,
    id?: string,
  ): Promise<RowOf<Table>> {
    const after = this.version(table, undefined, fields as Patch<Table>, id);
    await this.write(table, [{ after }]);
    return after;
  }

  async edit<Table extends TableName>(
    table: Table,
    id: string,
    patch: Patch<Table>,
    opened?: Row,
  ): Promise<RowOf<Table>> {
    const before = await requireRow(this, table, id);
    const after = this.version(table, before, patch);
    await this.write(table, [{ before, after, opened }]);
    return after;
  }

  async remove(table: TableName, id: string): Promise<void> {
    await this.edit(table, id, { deletedAt: this.device.now() });
  }

  async undelete(table: NamedTable | 'animals', id: string): Promise<void> {
    await this.edit(table, id, { deletedAt: undefined, mergedIntoId: undefined });
  }

  /** Writes versions made here, and keeps each one that they replace in the row's history. */
  async write<Table extends TableName>(
    table: Table,
    changes: readonly Edit<RowOf<Table>>[],
  ): Promise<void> {
    if (changes.length === 0) return;
    if (table === RECORDS) await this.prepareRecords(changes as readonly Edit<StockRecord>[]);
    const revisions = changes.flatMap((edit) => {
      const { before, opened } = edit;
      if (!before || table === 'revisions') return [];
      const keep = (version: Row, outcome: Revision['outcome']): Edit<Revision> => ({
        after: this.version('revisions', undefined, {
          rowTable: table,
          rowId: before.id,
          version,
          outcome,
        }),
      });
      return opened && this.overwritesUnseen(edit)
        ? [keep(before, 'conflict'), keep(opened, 'replaced')]
        : keep(before, 'replaced');
    });
    await this.write('revisions', revisions);
    await this.accept(table, changes);
    await queueForBackup(
      this,
      table,
      changes.map(({ after }) => after.id),
    );
  }

  /** A version that is brought back may be in a unit, or name a row, that the farm no longer has. */
  private async prepareRecords(changes: readonly Edit<StockRecord>[]): Promise<void> {
    const setup = await this.setup();
    for (const { after } of changes) Object.assign(after, inFarmUnits(after, setup.farm));
    for (const [id, table] of deletedRowsTakenUp(changes, setup)) await this.undelete(table, id);
    await noteUnshared(
      this,
      changes.flatMap(({ before, after }) => (before ? [] : after.id)),
    );
  }

  /** Another device's version may arrive while a form is open. */
  private overwritesUnseen({ opened, before, after }: Edit<Row>): boolean {
    if (!opened || !before || before.updatedBy === this.device.writerId) return false;
    return !saysTheSame(before, opened) && !saysTheSame(before, after);
  }

  /** Stores versions as they are, with no outbox entry: for those that the server already has. */
  async accept<Table extends TableName>(
    table: Table,
    changes: readonly RowChange<RowOf<Table>>[],
  ): Promise<void> {
    await putRows(this, table, JSON.stringify(changes.map(({ after }) => after)));
    this.written.add(table);
    this.ledger.note(table, changes);
    if (table === RECORDS) {
      const days = changes.map(({ after }) => (after as RowOf<typeof RECORDS>).date);
      await forgetMonthContents(this, days);
    }
  }

  /** Brings the derived stock up to date, and reads what screens are to be shown. */
  async finish(): Promise<FarmUpdate> {
    const balances = await this.ledger.settle();
    const today = this.device.today();
    if (!this.device.workingSet.isOpen(this.farmId)) return readFarmUpdate(this, today, []);
    const lists: HeldList[] = SMALL_TABLES.filter((table) => this.written.has(table));
    if (balances === 'all') return readFarmUpdate(this, today, [...lists, 'balances']);
    const update = await readFarmUpdate(this, today, lists);
    return update.lists.balances ? update : { ...update, balances };
  }
}

async function commit<Result>(
  device: Device,
  work: (open: (find: typeof liveCopy, farmId: string) => Promise<FarmChange>) => Promise<Result>,
): Promise<Result> {
  const { result } = await device.store.write(
    async (sql) => {
      const changes: FarmChange[] = [];
      const result = await work(async (find, farmId) => {
        const change = new FarmChange(device, await find(sql, farmId));
        changes.push(change);
        return change;
      });
      const updates: FarmUpdate[] = [];
      for (const change of changes) updates.push(await change.finish());
      return { result, updates };
    },
    ({ updates }) => {
      for (const update of updates) device.workingSet.show(update);
    },
  );
  return result;
}

/** Resolves once the change is on disk. It rejects with a Refusal or a StorageError. */
export function changeFarm<Result>(
  device: Device,
  farmId: string,
  work: (change: FarmChange) => Promise<Result>,
): Promise<Result> {
  return commit(device, async (open) => work(await open(liveCopy, farmId)));
}

/** Both farms change, or neither does. */
export function changeTwoFarms<Result>(
  device: Device,
  [oneId, otherId]: readonly [string, string],
  work: (one: FarmChange, other: FarmChange) => Promise<Result>,
): Promise<Result> {
  return commit(device, async (open) =>
    work(await open(liveCopy, oneId), await open(liveCopy, otherId)),
  );
}

/** The first change of a new farm, which must add its `farms` row under `change.farmId`. */
export function startFarm<Result>(
  device: Device,
  work: (change: FarmChange) => Promise<Result>,
): Promise<Result> {
  const addLive: typeof liveCopy = (sql, farmId) => addCopy(sql, farmId, true);
  return commit(device, async (open) => work(await open(addLive, device.newId())));
}
