import { clearDayOf, compareEntries } from '../ledger/entry';
import { Ledger } from '../ledger/ledger';
import { nameRecord } from '../ledger/shortage-message';
import { withheldOn, withheldParts } from '../ledger/withheld-stock';
import type { Setup } from '../model/setup';
import { describeWithholdings, needsWithholdingCheck } from '../records/withholding-stop';
import { type Day, FIRST_DAY, laterDay } from '../values/day';
import type { Format } from '../values/format';
import { mapInSteps } from '../values/steps';
import type { Candidate } from './already-held';
import type { HeldStock } from './check-stock';
import type { RowNote } from './imported-row';

function allClearOn({ opening, entries }: HeldStock): Day {
  const carried = withheldOn(opening.flatMap(withheldParts), FIRST_DAY)?.products ?? [];
  const given = entries.map((entry) => ({ clearOn: clearDayOf(entry) ?? FIRST_DAY }));
  return [...carried, ...given].reduce((day, { clearOn }) => laterDay(day, clearOn), FIRST_DAY);
}

/**
 * The new sales and home kills that take from a place with withheld stock. Their day orders must
 * be set, and it runs the opening holdings on, so it is the last use of `held`.
 */
export async function findWithheldRows(
  added: readonly Candidate[],
  held: HeldStock,
  { setup, format }: { setup: Setup; format: Format },
): Promise<RowNote[]> {
  const clearOn = allClearOn(held);
  const atRisk = added.filter(({ record }) => record.date < clearOn);
  const going = atRisk.filter(({ record }) => needsWithholdingCheck(undefined, record, setup));
  if (going.length === 0) return [];

  const goingById = new Map(going.map((candidate) => [candidate.record.id, candidate]));
  const entries = held.entries
    .filter(({ date }) => date < clearOn)
    .concat(atRisk.map(({ record }) => record));
  const ledger = new Ledger(held.opening);
  const notes: RowNote[] = [];
  const check = ({ record, row }: Candidate): void => {
    const withheld = withheldOn(withheldParts(ledger.holding(record)), record.date);
    if (!withheld) return;
    const subject = `The ${nameRecord(record, setup, format)} is from withheld stock.`;
    notes.push({ row, message: `${subject} ${describeWithholdings(withheld, format)}` });
  };
  await mapInSteps(entries.sort(compareEntries), (entry) => {
    const candidate = goingById.get(entry.id);
    if (candidate) check(candidate);
    ledger.apply(entry);
  });
  return notes.sort((a, b) => a.row - b.row);
}
