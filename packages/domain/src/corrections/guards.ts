import type { RecordChange } from '../ledger/record-change';
import type { Setup } from '../model/setup';
import type { Format } from '../values/format';
import { whyClosed } from '../year-end/closed-through';

/** Says why a record may not be written at all, whatever the user answers. */
type Guard = (change: RecordChange, setup: Setup, format: Format) => string | undefined;

const reconciled: Guard = ({ before, unreconcile }) =>
  before?.reconciledAt && !unreconcile
    ? 'This record is reconciled. Unreconcile it to change it.'
    : undefined;

const closedYear: Guard = ({ before, after }, { farm }, format) =>
  whyClosed(before?.date, farm, format) ?? whyClosed(after.date, farm, format);

const GUARDS: readonly Guard[] = [closedYear, reconciled];

export const whyLocked: Guard = (change, setup, format) => {
  for (const guard of GUARDS) {
    const reason = guard(change, setup, format);
    if (reason) return reason;
  }
  return undefined;
};
