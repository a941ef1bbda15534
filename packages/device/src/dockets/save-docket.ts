import { shareListed } from '@stockbook/domain/animals/share-listed';
import { type Asking, Unanswered } from '@stockbook/domain/corrections/question';
import { docketIdOf, type DocketTerms, OFF_THE_DOCKET } from '@stockbook/domain/dockets/docket';
import {
  restOf,
  restQuestion,
  shortLines,
  stockOf,
  type TypedLine,
} from '@stockbook/domain/dockets/split';
import type { StockRecord } from '@stockbook/domain/model/record';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import { isLiveInXero } from '@stockbook/domain/xero/mismatch';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { type Line, writeRecords } from '../records/write-records';
import { requireWhole } from './read-docket';

export interface DocketInput {
  /** The stored lines that the form was filled from, with those of each trade joined to it. */
  opened: readonly StockRecord[];
  /** An opened line that is not among these is deleted if it was split off, and else is a trade of its own again. */
  lines: readonly TypedLine[];
  terms: Omit<DocketTerms, 'kind' | 'reconciledAt'>;
  reconcile: boolean;
}

/** Saving over lines that the form never showed would count their head twice. */
async function readAgain(
  change: FarmChange,
  opened: readonly StockRecord[],
): Promise<StockRecord[]> {
  const held: StockRecord[] = [];
  for (const id of new Set(opened.map(docketIdOf))) held.push(...(await requireWhole(change, id)));
  if (
    held.length !== opened.length ||
    !held.every(({ id }) => opened.some((line) => line.id === id))
  ) {
    refuse('', 'This docket’s lines have changed since you opened it. Go back, and open it again.');
  }
  if (held.some((line) => line.reconciledAt)) {
    refuse('', 'This record is reconciled. Unreconcile it to change it.');
  }
  if (new Set(held.map(({ kind }) => kind)).size > 1) {
    refuse('', 'A docket cannot hold both sales and purchases.');
  }
  return held;
}

/** Joined trades take the id of the one that Xero knows, so that it is never sent twice. */
function chooseId(lines: readonly StockRecord[]): string {
  const [sent, other] = new Set(
    lines.filter((line) => isLiveInXero(line) || line.xeroStatus === 'pending').map(docketIdOf),
  );
  if (other)
    refuse('', 'Two of these are in Xero already, each by itself, so they cannot be joined.');
  return sent ?? (lines[0] ? docketIdOf(lines[0]) : refuse('', 'A docket needs a line.'));
}

/** Shares each trade's tags among the lines that it becomes. */
function keepTags(
  held: readonly StockRecord[],
  written: readonly Line[],
  toCome: Map<Line['patch'], StockRecord>,
): void {
  const originOf = (line?: Partial<StockRecord>): string | undefined =>
    line?.splitFromId ?? line?.id;
  groupBy(held, originOf).forEach((had, origin) => {
    if (!had.some(({ animals }) => animals)) return;
    const lines = written.filter(
      ({ before, patch }) =>
        !patch.deletedAt && originOf(before ?? toCome.get(patch) ?? patch) === origin,
    );
    const lists = shareListed(
      had,
      lines.map(({ before, patch }) => ({ ...before, ...patch })),
    );
    lines.forEach(({ patch }, at) => Object.assign(patch, { animals: lists[at] }));
  });
}

/** Splits, joins, prices and, if asked, locks a docket, all in one save. Gives its lines. */
export function saveDocket(
  device: Device,
  farmId: string,
  { opened, lines, terms, reconcile }: DocketInput,
  asking: Asking = {},
): Promise<StockRecord[]> {
  return changeFarm(device, farmId, async (change) => {
    const held = await readAgain(change, opened);
    const dropped = held.filter(({ id }) => !lines.some((line) => line.id === id));
    const counted = held.filter((line) => line.splitFromId ?? !dropped.includes(line));
    const docketId = chooseId(counted);
    const shared = { ...terms, docketId, reconciledAt: reconcile ? device.now() : undefined };

    const written = lines.map(({ id, splitFromId, fields }): Line => {
      const before = held.find((line) => line.id === id);
      if (before)
        return {
          before,
          patch: { ...fields, ...shared },
          opened: opened.find((line) => line.id === id),
        };
      const origin =
        held.find((line) => line.id === splitFromId) ??
        refuse('', 'A new line must be split from one of the docket’s.');
      return {
        id,
        patch: { ...stockOf(origin), ...fields, ...shared, splitFromId, importId: origin.importId },
      };
    });
    for (const before of dropped) {
      written.push({
        before,
        patch: before.splitFromId ? { deletedAt: device.now() } : OFF_THE_DOCKET,
      });
    }

    const setup = await change.setup();
    const toCome = new Map<Line['patch'], StockRecord>();
    for (const short of shortLines(counted, lines, setup)) {
      const question = restQuestion(short, setup, device.format);
      const answer = asking.answer?.(question);
      if (!answer) throw new Unanswered(question);
      const patch = restOf(short, answer);
      if (patch) written.push({ patch });
      if (patch?.kind === short.trade.kind) toCome.set(patch, short.trade);
    }
    keepTags(counted, written, toCome);
    await writeRecords(change, written, asking);
    return requireWhole(change, docketId);
  });
}

export function deleteDocket(
  device: Device,
  farmId: string,
  docketId: string,
  asking?: Asking,
): Promise<StockRecord[]> {
  return changeFarm(device, farmId, async (change) => {
    const patch = { deletedAt: device.now() };
    const lines = await requireWhole(change, docketId);
    return writeRecords(
      change,
      lines.map((before) => ({ before, patch })),
      asking,
    );
  });
}
