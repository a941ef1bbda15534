import { daysBetween } from '@stockbook/domain/values/day';
import { isOfTreatments } from '../columns/by-content';
import { columnOf, rewrite, textIn, type Values } from '../grid';
import { kindMeanings } from '../kind-words';
import type { Layout } from './layout';

const PERIODS = ['meatDays', 'esiDays', 'milkDays'] as const;
const NO_PERIOD = /^(nil|none|zero)\b/i;
const ALL_OF_THEM = /^(all|whole|mob|herd|flock)\b/i;

export const TREATMENT_LOG: Layout = {
  label: 'A treatment log',
  sentence: 'This is a log of treatments.',
  needs: ['product'],
  fits(grid) {
    const [kind, meanings] = [columnOf(grid, 'kind'), kindMeanings({})];
    if (!kind) return isOfTreatments(grid) || !columnOf(grid, 'quantity');
    // Under Type or Activity, a log has its own words: Drench, Pour-on, Footbath.
    return (
      !columnOf(grid, 'id') &&
      isOfTreatments(grid) &&
      grid.rows.every((row) => ['treatment', 'unknown'].includes(meanings.at(textIn(row, kind))))
    );
  },
  toRecordsSheet(grid, { notation }) {
    const clearOn = columnOf(grid, 'clearOn');
    return rewrite(grid, clearOn ? ['kind', 'meatDays'] : ['kind'], (row) => {
      const text = (field: keyof Values): string => textIn(row, columnOf(grid, field));
      const values: Values = { kind: 'treatment' };
      for (const period of PERIODS) if (NO_PERIOD.test(text(period))) values[period] = 0;
      if (ALL_OF_THEM.test(text('quantity'))) values.quantity = '';
      // The date is taken as the last day withheld, which is at worst a day too careful.
      const [from, until] = [text('lastDoseOn') || text('date'), text('clearOn')].map((date) =>
        notation.dates.value(date),
      );
      if (from && until && !text('meatDays')) values.meatDays = daysBetween(from, until);

      const tags = ALL_OF_THEM.test(text('vid'))
        ? ['']
        : text('vid').split(/\s*(?:[,;&]| and )\s*/);
      if (tags.length > 1) values.quantity = '';
      return tags.map((vid) => ({ vid, ...values }));
    });
  },
};
