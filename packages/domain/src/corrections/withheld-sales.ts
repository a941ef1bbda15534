import { animalName } from '../animals/tags';
import { comparePositions } from '../ledger/placement';
import { NONE_WITHHELD } from '../ledger/withheld';
import type { StockRecord } from '../model/record';
import { atPlace, kindNoun } from '../records/name-record';
import type { Book } from './book';
import type { Check, Mend, Offer } from './check';
import { goesForMeat, type Outcome, uncoveredBy } from './outcome';
import type { Note } from './question';
import { othersOn, placeBefore } from './reorder';
import { describeRisk, isRiskier, riskOf } from './risk';

/** The sales and home kills that would take more withheld stock than they did. */
async function riskierSales(check: Check): Promise<Outcome[]> {
  const sales: Outcome[] = [];
  (await check.compare()).outcomes.forEach(({ before, after }) => {
    if (after && goesForMeat(after.record) && isRiskier(after, before)) sales.push(after);
  });
  return sales;
}

function answering(sales: readonly Outcome[], treatedOnes: StockRecord['treatedOnes']): Mend {
  return sales.map(({ record, withheld }) => ({
    record,
    patch: { treatedOnes, treatedHead: withheld?.treatedHead },
  }));
}

function canStay(sales: readonly Outcome[]): boolean {
  return sales.every(({ withheld }) => withheld?.answers.includes('stayed'));
}

function isForMeat(sales: readonly Outcome[]): boolean {
  return sales.some((sale) => riskOf(sale, 'going').meat);
}

const MOST_NAMED = 5;

/** "12, 15 and 3 others are", where tags say which. */
async function nameWithheld({ book }: Check, { withheld }: Outcome): Promise<string | undefined> {
  const { animalIds: ids = [] } = withheld ?? {};
  if (ids.length === 0) return undefined;
  const names = (await book.animals(ids.slice(0, MOST_NAMED))).map(animalName).sort();
  if (ids.length > names.length)
    names.push(book.format.counted(ids.length - names.length, 'other'));
  const last = names.pop() ?? '';
  return `${names.length > 0 ? `${names.join(', ')} and ` : ''}${last} ${ids.length > 1 ? 'are' : 'is'}`;
}

async function describeSale(check: Check, sale: Outcome): Promise<string> {
  const why = describeRisk(riskOf(sale, 'going'), check.book.format);
  const named = await nameWithheld(check, sale);
  return `The ${check.name(sale.record)} is from withheld stock${named ? `: ${named} on it` : ''}. ${why}`;
}

function notesOn(
  check: Check,
  sales: readonly Outcome[],
  describe: typeof describeSale,
): Promise<Note[]> {
  return Promise.all(
    sales.map(async (sale) => ({ recordId: sale.record.id, text: await describe(check, sale) })),
  );
}

async function describeStock(check: Check, sale: Outcome): Promise<string> {
  const { setup, format } = check.book;
  const { record, meantMilli } = sale;
  const risk = riskOf(sale, 'among');
  const head = (risk.meat ?? risk.esi)?.head ?? 0;
  const there = format.quantity(meantMilli);
  const isAll = format.count(head) === there;
  const stock = `${record.mob ?? setup.stockTypeName(record.stockTypeId)}${atPlace(record, setup)}`;
  const subject = isAll
    ? `${stock} are`
    : `${format.count(head)} of the ${there} ${stock} ${head === 1 ? 'is' : 'are'}`;
  const state = risk.meat ? 'under withholding' : 'inside the export slaughter interval';
  return `${(await nameWithheld(check, sale)) ?? subject} ${state}. ${describeRisk(risk, format)}`;
}

/** Where the treatment was that same day, the animals may have left before it. */
async function leftFirst(check: Check, sales: readonly Outcome[]): Promise<Offer | undefined> {
  const [first, ...others] = sales.map(({ record }) => record).sort(comparePositions);
  if (!first || check.options.rows) return undefined;
  const ids = sales
    .flatMap((sale) => Object.values(riskOf(sale, 'going')))
    .flatMap((stock) => stock?.products.map(({ treatmentId }) => treatmentId) ?? []);
  const treatments = await othersOn(check, first.date, ['treatment']);
  const treatment = treatments.find(({ id }) => ids.includes(id));
  if (!treatment) return undefined;
  const mend = placeBefore(treatment, [first, ...others], first, await othersOn(check, first.date));
  const { outcomes, shortages } = await check.compare(mend);
  const treated = outcomes.get(treatment.id)?.after;
  const isClear = sales.every(({ record }) => !isRiskier(outcomes.get(record.id)?.after));
  if (!isClear || shortages.length > 0 || !treated || uncoveredBy(treated) > 0) return undefined;
  const detail = `The ${kindNoun(first, check.book.setup)} came first that day.`;
  return { value: 'before', label: 'These went before the treatment', detail, mend };
}

/** A sale or home kill that could include withheld stock needs an answer, which it keeps. */
export async function stopWithheldSales(check: Check): Promise<void> {
  const sales = (await riskierSales(check)).filter(({ record }) => {
    const change = check.changes[check.lineOf(record) ?? -1];
    const { treatedOnes = 'stayed' } = record;
    const isAnswered = treatedOnes !== 'stayed' && !change?.before;
    return change && !isAnswered && check.raise('withheld', record);
  });
  const [first] = sales;
  if (!first) return;

  const notes = await notesOn(check, sales, check.only() ? describeStock : describeSale);
  const verbs = [
    check.options.rows && 'Import',
    check.only()?.before?.deletedAt && 'Bring back',
    first.record.kind === 'sale' && 'Sell',
  ];
  check.ask({ title: isForMeat(sales) ? 'Still under withholding' : 'Not for export yet', notes }, [
    canStay(sales) && {
      value: 'stayed',
      label: 'The treated ones are staying',
      detail: 'None of those going was treated.',
      mend: answering(sales, 'stayed'),
    },
    await leftFirst(check, sales),
    {
      value: 'anyway',
      label: `${verbs.find((verb) => typeof verb === 'string') ?? 'Record'} anyway`,
      detail: 'It is marked in the treatment register.',
      goesAhead: true,
      risky: true,
      mend: answering(sales, 'anyway'),
    },
  ]);
}

/** The mend for sales that are already in the book, where the numbers allow it. */
export function theyStayed(sales: readonly Outcome[], { setup }: Book): Offer | undefined {
  const [first, second] = sales;
  if (!first || !canStay(sales)) return undefined;
  const detail = `Notes that on ${second ? 'each' : `the ${kindNoun(first.record, setup)}`}.`;
  return {
    value: 'stayed',
    label: 'The treated ones stayed',
    detail,
    mend: answering(sales, 'stayed'),
  };
}

/** A late treatment, or any other change that puts a sale already in the book inside a withholding. */
export async function askIfSoldEarlier(check: Check): Promise<void> {
  const sales = (await riskierSales(check)).filter(
    ({ record }) => !check.isEntered(record) && check.raise('withheld', record),
  );
  const [first, second] = sales;
  if (!first) return;
  const notes = await notesOn(check, sales, describeSale);
  const noun = kindNoun(first.record, check.book.setup);
  const period = isForMeat(sales) ? 'withholding' : 'export interval';
  const it = second ? 'each' : `the ${noun}`;
  check.ask({ title: `A ${noun} falls inside the ${period}`, notes }, [
    theyStayed(sales, check.book),
    {
      ...check.anyway(`Marks ${it} in the treatment register. Tell whoever has the meat.`),
      risky: true,
    },
  ]);
}

/** An answer speaks only of the animals that were withheld when it was given. */
export async function limitAnswers(check: Check): Promise<void> {
  if (check.options.rows) return;
  const { outcomes } = await check.compare();
  const mend = check.entered().flatMap(({ before, after: record }): Mend => {
    const withheld = record.treatedOnes && outcomes.get(record.id)?.after?.withheld;
    if (!withheld || !check.raise('answer', record)) return [];
    if (withheld.among === NONE_WITHHELD)
      return [{ record, patch: { treatedOnes: undefined, treatedHead: undefined } }];
    const { treatedHead } = withheld;
    const isNew = record.treatedOnes !== before?.treatedOnes && record.treatedHead !== treatedHead;
    return isNew ? [{ record, patch: { treatedHead } }] : [];
  });
  check.apply(mend);
}
