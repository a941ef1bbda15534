import { withShares } from '@stockbook/domain/dockets/amounts';
import { docketIdOf, inLineOrder, termsOf } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Stamp } from '@stockbook/domain/model/row';
import equal from 'fast-deep-equal';
import { accountsFor, isSameVersion } from './conflict';

/** A docket as one device, or the server, holds it just now. */
export interface Docket {
  id: string;
  /** In order. None when it has been deleted. */
  lines: StockRecord[];
  /**
   * `arriving`: some rows of its latest save are still on their way. `clashed`: all are here, but
   * from versions that two devices made apart. Only a whole docket may be acted on.
   */
  state: 'whole' | 'arriving' | 'clashed';
  /** Lines that only a version which has since lost put on it. They are not among `lines`. */
  strays: StockRecord[];
}

export const NOT_WHOLE = {
  arriving:
    'Part of this docket has not arrived yet. It will once the device that changed it has backed up.',
  clashed:
    'Two devices changed this docket at once, and its lines are a mix of both. Check it in Reconcile.',
};

/** The records, deleted ones too, whose `docketId` is this one or whose own id is among these. */
export type ReadLines = (docketId: string, ids: string[]) => Promise<StockRecord[]>;

const saveOf = (line: StockRecord): Stamp => line.docketPart?.save ?? line;

function lineIdsOf(first: StockRecord): string[] {
  return first.docketPart?.lineIds ?? [first.id];
}

function agree(first: StockRecord, lines: StockRecord[]): boolean {
  const isOwnDocket = !first.deletedAt && docketIdOf(first) === first.id;
  if (lines.length !== (isOwnDocket ? lineIdsOf(first).length : 0)) return false;
  if (!first.docketId) return true;
  const alike = (line: StockRecord): boolean =>
    isSameVersion(saveOf(line), saveOf(first)) && equal(termsOf(line), termsOf(first));
  return lines.every(alike) && equal(withShares(lines), lines);
}

export function assembleDocket(id: string, rows: readonly StockRecord[]): Docket {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const claimed = inLineOrder(rows.filter((row) => docketIdOf(row) === id && !row.deletedAt));
  const first = byId.get(id);
  if (!first) return { id, lines: claimed, state: 'arriving', strays: [] };

  const listed = lineIdsOf(first);
  const isAhead = (line: StockRecord): boolean => !accountsFor(first, saveOf(line));
  const isBehind = (lineId: string): boolean => {
    const line = byId.get(lineId);
    return !line || !accountsFor(line, saveOf(first));
  };
  const lines = claimed.filter((line) => listed.includes(line.id) || isAhead(line));
  const strays = claimed.filter((line) => !lines.includes(line));
  if (lines.some(isAhead) || listed.some(isBehind)) return { id, lines, state: 'arriving', strays };
  return { id, lines, state: agree(first, lines) ? 'whole' : 'clashed', strays };
}

export async function loadDocket(id: string, read: ReadLines): Promise<Docket> {
  const rows = await read(id, [id]);
  const first = rows.find((row) => row.id === id);
  const listed = first ? lineIdsOf(first) : [];
  const allRead = listed.every((lineId) => rows.some((row) => row.id === lineId));
  return assembleDocket(id, allRead ? rows : await read(id, listed));
}
