import { comparePositions } from '../ledger/placement';
import type { RecordChange } from '../ledger/record-change';
import type { StockRecord } from '../model/record';
import { MapOf } from '../values/map-of';
import { forEachInSteps } from '../values/steps';
import type { Check } from './check';
import type { Doubt, Figure } from './figure';
import type { Note } from './question';
import { PRICE } from './unlikely-price';
import { WEIGHT } from './unlikely-weight';

/** Of one stock type, in order. Each is held against the last that raised no doubt. */
async function findDoubts(
  check: Check,
  figure: Figure,
  records: readonly StockRecord[],
): Promise<Doubt[]> {
  const [first] = records;
  if (!first) return [];
  const { book } = check;
  const { outcomes, likeLastWeight } = await check.compare();
  let last = await book.lastWith(figure.name, first);
  let previous = last;
  const doubts: Doubt[] = [];
  await forEachInSteps(records, (record) => {
    const against = (other: StockRecord | undefined): Doubt | undefined =>
      figure.doubt(record, other, book, outcomes.get(record.id)?.after);
    const isOrdinary = figure === WEIGHT && likeLastWeight.has(record);
    // Two in a row that agree are a new level, not two slips.
    const doubt = !isOrdinary && against(previous) && against(last);
    if (doubt) doubts.push(doubt);
    if (!figure.isGuide(record)) return;
    previous = record;
    if (!doubt) last = record;
  });
  return doubts;
}

async function askAbout(check: Check, figure: Figure): Promise<void> {
  const isNew = ({ before, after }: RecordChange, line: number): boolean =>
    !after.deletedAt &&
    !check.options.rows?.[line]?.exportedId &&
    figure.fields.some((field) => after[field] !== undefined && after[field] !== before?.[field]);
  const typed = new MapOf<string, StockRecord[]>(() => []);
  await forEachInSteps(check.entered(), (change, line) => {
    if (isNew(change, line)) typed.at(change.after.stockTypeId).push(change.after);
  });
  let doubts: Doubt[] = [];
  for (const records of typed.made.values()) {
    doubts = doubts.concat(await findDoubts(check, figure, records.sort(comparePositions)));
  }
  doubts = doubts.filter(({ record }) => check.raise(figure.name, record));

  const title = `Is the ${figure.name} right?`;
  const note = ({ record, text }: Doubt): Note => ({
    recordId: record.id,
    text: check.only() ? text : `The ${check.name(record)}: ${text}`,
  });
  if (check.options.rows) {
    if (doubts.length > 0) check.ask({ title, notes: doubts.map(note) }, [check.anyway()]);
    return;
  }
  for (const doubt of doubts) {
    const { record, typed, likely } = doubt;
    check.ask({ title, notes: [note(doubt)] }, [
      likely && {
        value: 'likely',
        label: `Make it ${likely.shown}`,
        likely: true,
        mend: [{ record, patch: likely.patch }],
      },
      { value: 'keep', label: `Keep ${typed}`, goesAhead: true },
    ]);
  }
}

/** A figure is questioned when it is typed, and never again. */
export const askIfWeightIsUnlikely = (check: Check): Promise<void> => askAbout(check, WEIGHT);
export const askIfPriceIsUnlikely = (check: Check): Promise<void> => askAbout(check, PRICE);
