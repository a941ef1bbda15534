import { compareNames, createSetup, type Setup } from '@stockbook/domain/model/setup';
import { type RowOf, SMALL_TABLES, type SmallTable } from '@stockbook/domain/model/tables';
import { createStore } from 'tinybase/store';
import type { Balance } from '../ledger/holdings';
import type { FarmSummary } from './farm-summary';

export type HeldRows = { [Table in SmallTable]: RowOf<Table> } & { balances: Balance };
export type HeldList = keyof HeldRows;

/** What one commit changed, read inside its transaction and shown once it has committed. */
export interface FarmUpdate {
  summary: FarmSummary;
  /** Lists to replace whole. */
  lists: { [List in HeldList]?: HeldRows[List][] };
  /** Single balances to replace. A quantity of zero removes one. */
  balances?: Balance[];
}

const SUMMARIES = 'summaries';
const SETUP_TABLES: readonly string[] = ['farms', 'stockTypes', 'locations', 'contacts'];

/**
 * What screens subscribe to: a TinyBase store that mirrors a small part of SQLite. It is never
 * persisted. Every getter returns the same object until its data changes, as React needs.
 */
export class WorkingSet {
  private readonly store = createStore();
  private readonly parsed = new Map<string, readonly unknown[]>();
  private readonly setups = new Map<string, Setup>();

  constructor() {
    this.store.addTableListener(null, (_, tableId) => {
      const [farmId = '', list = ''] = tableId.split('/');
      this.parsed.delete(tableId);
      if (SETUP_TABLES.includes(list)) this.setups.delete(farmId);
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const listenerId = this.store.addDidFinishTransactionListener(listener);
    return () => this.store.delListener(listenerId);
  };

  /** Every farm on the device, in name order. */
  farms(): readonly FarmSummary[] {
    return this.rows<FarmSummary>(SUMMARIES, (a, b) => compareNames(a.farm.name, b.farm.name));
  }

  isOpen(farmId: string): boolean {
    return this.store.hasTable(`${farmId}/farms`);
  }

  /** Deleted rows are included. */
  list<List extends HeldList>(farmId: string, list: List): readonly HeldRows[List][] {
    return this.rows(`${farmId}/${list}`);
  }

  /** Undefined until the farm is open. */
  setup(farmId: string): Setup | undefined {
    const [farm] = this.list(farmId, 'farms');
    if (farm && !this.setups.has(farmId)) {
      const stockTypes = this.list(farmId, 'stockTypes');
      const locations = this.list(farmId, 'locations');
      const contacts = this.list(farmId, 'contacts');
      this.setups.set(farmId, createSetup({ farm, stockTypes, locations, contacts }));
    }
    return this.setups.get(farmId);
  }

  /** Rises with every commit to the farm, so that queries of SQLite know to run again. */
  revision(farmId: string): number {
    return Number(this.store.getValue(farmId) ?? 0);
  }

  show({ summary, lists, balances = [] }: FarmUpdate): void {
    const farmId = summary.farm.id;
    const cells = (row: object): { body: string } => ({ body: JSON.stringify(row) });
    this.store.transaction(() => {
      this.store.setValue(farmId, this.revision(farmId) + 1);
      this.store.setRow(SUMMARIES, farmId, cells(summary));
      for (const [list, rows] of Object.entries(lists)) {
        this.store.delTable(`${farmId}/${list}`);
        for (const row of rows) this.store.setRow(`${farmId}/${list}`, row.id, cells(row));
      }
      for (const balance of balances) {
        if (balance.quantityMilli === 0) this.store.delRow(`${farmId}/balances`, balance.id);
        else this.store.setRow(`${farmId}/balances`, balance.id, cells(balance));
      }
    });
  }

  forget(farmId: string): void {
    this.store.transaction(() => {
      this.store.delRow(SUMMARIES, farmId);
      for (const list of [...SMALL_TABLES, 'balances']) this.store.delTable(`${farmId}/${list}`);
    });
  }

  private rows<Held>(tableId: string, order?: (a: Held, b: Held) => number): readonly Held[] {
    if (!this.parsed.has(tableId)) {
      const rows = Object.values(this.store.getTable(tableId)).map(
        ({ body }) => JSON.parse(body as string) as Held,
      );
      this.parsed.set(tableId, order ? rows.sort(order) : rows);
    }
    return this.parsed.get(tableId) as Held[];
  }
}
