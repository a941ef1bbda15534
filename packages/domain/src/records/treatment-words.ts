import { clearDayOf, type Period, PERIODS } from '../ledger/placement';
import type { Attachment } from '../model/attachment';
import { MOST_WITHHOLD_DAYS } from '../model/record-fields/treatment';
import { type Day, isDay } from '../values/day';
import type { Format } from '../values/format';

type Treatment = Parameters<typeof clearDayOf>[0];

export const PERIOD_WORDS: Record<Period, { withheld: string; clear: string }> = {
  meat: { withheld: 'Withheld', clear: 'Clear' },
  esi: { withheld: 'Not for export', clear: 'Clear for export' },
  milk: { withheld: 'Milk withheld', clear: 'Milk clear' },
};

export interface ClearDay {
  period: Period;
  clearOn: Day;
}

/** The periods that a treatment withholds for. One that is half typed gives those that make sense. */
export function clearDays(treatment: Treatment): ClearDay[] {
  if (!isDay(treatment.lastDoseOn ?? treatment.date)) return [];
  return PERIODS.flatMap((period) => {
    const sensible = (treatment[`${period}Days`] ?? 0) <= MOST_WITHHOLD_DAYS;
    const clearOn = sensible && clearDayOf(treatment, period);
    return clearOn ? { period, clearOn } : [];
  });
}

/** A line for each period: "Clear on 16 Mar 2026." */
export function describeClearDays(treatment: Treatment, format: Format): string {
  const sentences = clearDays(treatment).map(
    ({ period, clearOn }) => `${PERIOD_WORDS[period].clear} on ${format.day(clearOn)}.`,
  );
  return sentences.join('\n') || 'No withholding period.';
}

/** What a treatment still withholds on a day, the gravest first. */
export function stillWithheld(treatment: Treatment, day: Day): ClearDay[] {
  return clearDays(treatment).filter(({ clearOn }) => clearOn > day);
}

const FILTER_OF = {
  transaction: 'startedFromId',
  stockType: 'stockTypeId',
  location: 'locationId',
  animal: 'startedFromId',
} as const;

/** Finds the treatments that are shown on a record, a stock type or a location. */
export function treatmentsFilter({
  parentType,
  parentId,
}: Pick<Attachment, 'parentType' | 'parentId'>): { kind: 'treatment' } {
  return { kind: 'treatment', [FILTER_OF[parentType]]: parentId };
}

export function treatmentStanding(
  treatment: Treatment,
  day: Day,
  format: Format,
): { status: 'good' | 'attention'; title: string; message: string } {
  const [held] = stillWithheld(treatment, day);
  return {
    status: held ? 'attention' : 'good',
    title: held ? PERIOD_WORDS[held.period].withheld : 'Not withheld',
    message: describeClearDays(treatment, format),
  };
}
