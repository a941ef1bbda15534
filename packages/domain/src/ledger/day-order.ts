/** Room left after each entry, so that others can later be placed before the next. */
const GAP = 1000;

/**
 * After every entry that the device holds for the day, whatever its clock says. The clock still
 * orders entries made on devices that have not seen each other's.
 */
export function orderAfter(lastOrder: number | undefined, nowMs: number): number {
  return lastOrder === undefined ? nowMs : Math.max(nowMs, lastOrder + GAP);
}

/** Just before a count, and after whatever already precedes it. */
export function orderBefore(countOrder: number, precedingOrder: number | undefined): number {
  return Math.min(Math.max((precedingOrder ?? -Infinity) + 1, countOrder - GAP), countOrder - 1);
}
