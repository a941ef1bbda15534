import { type } from 'arktype';
import { day, id, moment, safeInteger } from './fields';

/** A financial year that has been closed, with its figures as they stood then. */
export const closedYearSchema = type({
  from: day,
  to: day,
  closedAt: moment,
  /** Of all its livestock, such as `diedMilli` and `salesCents`. One that could not be worked out is absent. */
  totals: type({ '[/^[a-zA-Z]{1,30}$/]': safeInteger, '+': 'reject' }),
  closing: type({ stockTypeId: id, quantityMilli: safeInteger }).array(),
});

export type ClosedYear = typeof closedYearSchema.infer;
