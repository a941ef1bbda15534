import {
  type Advice,
  adviseOnMiss,
  adviseOnSale,
  type Miss,
} from '@stockbook/domain/corrections/between-devices';
import type { Mend } from '@stockbook/domain/corrections/check';
import type { Asking } from '@stockbook/domain/corrections/question';
import type { Finding } from '@stockbook/domain/ledger/findings';
import type { Notice } from '@stockbook/domain/model/notice';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { RECORDS } from '@stockbook/domain/model/tables';
import { KINDS } from '@stockbook/domain/records/kinds';
import { addDays, laterDay } from '@stockbook/domain/values/day';
import { type Device, readFarm } from '../device';
import { changeFarm, FarmChange } from '../farm-change';
import { readRecords } from '../ledger/read-records';
import { openBook } from '../records/book';
import { type Line, writeRecords } from '../records/write-records';
import type { FarmCopy } from '../store/farm-copy';
import { readRow, requireRow } from '../store/rows';
import { acceptFindings, readFindings } from './findings';
import { readLifted } from './lifted';
import { settleNotice } from './notices';

/** Something that two devices did to a treatment, a weighing or a sale between them. */
export interface Amiss extends Miss {
  id: string;
  finding?: Finding;
  notice?: Notice;
}

const NEARBY_DAYS = 31;

export async function readMisses(farm: FarmCopy, most: number): Promise<Amiss[]> {
  const misses = new Map<string, Amiss>();
  for (const notice of await readLifted(farm, most)) {
    const { rowId: id, otherId = '', liftedMilli } = notice;
    const [record, liftedBy] = [
      await requireRow(farm, RECORDS, id),
      await readRow(farm, RECORDS, otherId),
    ];
    misses.set(id, { id, record, liftedBy, liftedMilli, notice });
  }
  for (const finding of await readFindings(farm, 'uncovered', most)) {
    const { record } = finding;
    misses.set(record.id, {
      id: record.id,
      record,
      liftedMilli: 0,
      ...misses.get(record.id),
      finding,
    });
  }
  return [...misses.values()].slice(0, most);
}

export async function readWithheldSales(farm: FarmCopy, most: number): Promise<Amiss[]> {
  const findings = await readFindings(farm, 'withheldSale', most);
  return findings.map((finding) => ({
    ...finding,
    id: finding.record.id,
    liftedMilli: 0,
    finding,
  }));
}

export function advise(device: Device, farmId: string, amiss: Amiss): Promise<Advice> {
  const { record, liftedBy = record } = amiss;
  const range = { from: addDays(record.date, -NEARBY_DAYS), to: addDays(record.date, NEARBY_DAYS) };
  return readFarm(device, farmId, async (farm) => {
    const change = new FarmChange(device, farm);
    const setup = await change.setup();
    if (amiss.finding?.topic === 'withheldSale')
      return adviseOnSale(openBook(change, setup, record.date), record);
    const book = openBook(change, setup, laterDay(range.to, liftedBy.date));
    const typeIds = record.stockTypeId === ALL_LIVESTOCK ? undefined : [record.stockTypeId];
    const nearby = await readRecords(farm, range, typeIds);
    return adviseOnMiss(
      book,
      amiss,
      nearby.filter(({ kind }) => ['in', 'move'].includes(KINDS[kind].effect)),
    );
  });
}

export function applyMend(
  device: Device,
  farmId: string,
  { notice }: Amiss,
  mend: Mend,
  asking?: Asking,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const lines: Line[] = [];
    for (const { record, patch } of mend)
      lines.push({ before: record && (await requireRow(change, RECORDS, record.id)), patch });
    await writeRecords(change, lines, asking);
    if (notice) await change.edit('notices', notice.id, { settled: true });
  });
}

export async function leaveAsItIs(
  device: Device,
  farmId: string,
  { finding, notice }: Amiss,
): Promise<void> {
  if (finding) await acceptFindings(device, farmId, [finding]);
  if (notice) await settleNotice(device, farmId, notice);
}
