import { comparePositions } from '@stockbook/domain/ledger/placement';
import { createSetup } from '@stockbook/domain/model/setup';
import { addDays, FIRST_DAY } from '@stockbook/domain/values/day';

/** Day 0 is 1 January 2024. */
export const day = (number) => addDays('2024-01-01', number);

/** A farm with no store behind it, whose ids are its names. */
export function paperSetup(weightUnit = 'kg') {
  const named = (names, fields = {}) => names.map((name) => ({ id: name, name, ...fields }));
  return createSetup({
    farm: { name: 'Test Hills', currency: 'NZD', weightUnit },
    stockTypes: [
      ...named(['Steers', 'Lambs', 'Hoggets'], { category: 'livestock' }),
      ...named(['Wool'], { category: 'other', unit: 'bales' }),
    ],
    locations: named(['North', 'South']),
    contacts: named(['Saleyards', 'Works']),
  });
}

/** Each line is [day, kind, quantity, fields]: Steers at North, unless `fields` says otherwise. */
export function paperRecords(lines) {
  return lines
    .map(([number, kind, quantity, { average, total, ...fields } = {}], index) => ({
      id: String(index),
      date: day(number),
      dayOrder: index,
      kind,
      quantityMilli: Math.round(quantity * 1000),
      stockTypeId: 'Steers',
      locationId: 'North',
      averageWeightMilli: average && Math.round(average * 1000),
      totalWeightMilli: total && Math.round(total * 1000),
      ...fields,
    }))
    .sort(comparePositions);
}

export function paperSource(lines) {
  const entries = paperRecords(lines);
  return {
    span: async () => entries[0] && { from: entries[0].date, to: entries.at(-1).date },
    checkpoint: async () => ({ day: FIRST_DAY, holdings: [] }),
    summaries: async () => new Map(),
    records: async ({ from, to }) => entries.filter(({ date }) => date >= from && date <= to),
  };
}
