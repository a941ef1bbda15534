/** Room left after each record, so that others can later be placed before the next. */
const GAP = 1000;

/**
 * After every record that the device holds for the day, whatever its clock says. The clock still
 * orders records made on devices that have not seen each other's.
 */
export function orderAfter(lastOrder: number | undefined, nowMs: number): number {
  return lastOrder === undefined ? nowMs : Math.max(nowMs, lastOrder + GAP);
}

/** Just before a count, and after whatever already precedes it. */
export function orderBefore(countOrder: number, precedingOrder: number | undefined): number {
  return Math.min(Math.max((precedingOrder ?? -Infinity) + 1, countOrder - GAP), countOrder - 1);
}

/** Before every record of the day. Its own order, if that does, also puts it before those not yet fetched. */
export function orderFirst(firstOrder: number | undefined, ownOrder: number): number {
  return Math.min(ownOrder, (firstOrder ?? Infinity) - GAP);
}

/** Leaves room on both sides where there is any. It is always after `last`. */
export function orderBetween(last: number | undefined, next: number | undefined): number {
  if (last === undefined) return (next ?? 0) - GAP;
  return last + Math.max(1, Math.min(GAP, Math.floor(((next ?? Infinity) - last) / 2)));
}
