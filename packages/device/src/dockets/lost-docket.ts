import { inLineOrder } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { idsOf } from '@stockbook/domain/model/row';
import { RECORDS } from '@stockbook/domain/model/tables';
import { isSameVersion } from '@stockbook/protocol/sync/conflict';
import { readRevisions } from '../attention/history';
import type { FarmCopy } from '../store/farm-copy';
import { readRows } from '../store/rows';
import { readDocket } from './read-docket';

/** Both sides of a conflict over a docket, each with all its lines. */
export interface DocketVersions {
  current: StockRecord[];
  /** Every row that the save which lost had written, with any that it deleted. */
  lost: StockRecord[];
  /** The current lines that would have to go, were it brought back. */
  leaving: StockRecord[];
  /** Each of its rows that lost is a conflict, and they are settled together. */
  conflictIds: string[];
}

/** All the rows of one save have one stamp, by which the rest are found from the one that `beaten` is. */
export async function readDocketVersions(
  farm: FarmCopy,
  docketId: string,
  beaten: StockRecord,
): Promise<DocketVersions> {
  const { lines: current } = await readDocket(farm, docketId);
  const lost: StockRecord[] = [];
  const conflictIds: string[] = [];
  const ids = new Set([docketId, beaten.id, ...idsOf(current)]);
  for (const id of ids) {
    const kept = (await readRevisions(farm, id)).filter(({ version }) =>
      isSameVersion(version, beaten),
    );
    const versions = [
      ...kept.map(({ version }) => version as StockRecord),
      ...(await readRows(farm, RECORDS, [id])),
    ];
    const version = versions.find((each) => isSameVersion(each, beaten));
    if (version) lost.push(version);
    for (const lineId of version?.docketPart?.lineIds ?? []) ids.add(lineId);
    conflictIds.push(
      ...kept.flatMap((each) => (each.outcome === 'conflict' && !each.settledAt ? each.id : [])),
    );
  }
  const wasWritten = (id: string | undefined): boolean => lost.some((line) => line.id === id);
  const leaving = current.filter(
    (line) => !wasWritten(line.id) && (wasWritten(docketId) || wasWritten(line.splitFromId)),
  );
  return { current, lost: inLineOrder(lost), leaving, conflictIds };
}
