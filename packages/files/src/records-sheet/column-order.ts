import type { RecordField } from '@stockbook/domain/model/record';

/** Programs read these by position, so they are always written, first and in this order. */
const FORMAT_1_COLUMNS = [
  ...['Date', 'Kind', 'Stock type', 'Quantity', 'Unit', 'Location', 'To location', 'To stock type'],
  ...['Age in months', 'Total weight', 'Average weight', 'Weight basis', 'Total price'],
  ...['Price per head', 'Price per kg', 'Price per lb', 'Price per 100 lb', 'Fees', 'Contact'],
  ...['Reference', 'Cause', 'Notes', 'Reconciled', 'Left a shortfall', '(custom)', 'Id'],
];

/** The columns of each of these fields say something of the others. */
const WRITTEN_TOGETHER: RecordField[][] = [
  ['carcassWeightMilli', 'averageCarcassWeightMilli', 'weightBasis'],
  ['docketName', 'docketId', 'docketPart'],
  ['taxRateE4', 'docketFees', 'amountPaidCents'],
  ['unpaid', 'paidOn', 'xeroUnpaid', 'xeroPaidOn'],
];

/** Format 1's columns, and then the later ones, but for those of a field that is not `used`. */
export function inSheetOrder<Column extends { header: string; field?: RecordField }>(
  columns: readonly Column[],
  used: ReadonlySet<string> | undefined,
): Column[] {
  const first = FORMAT_1_COLUMNS.flatMap((name) =>
    columns.filter(
      ({ header }) => header.replace(/^.* (?=\(custom\)$)| \((kg|lb)\)$/s, '') === name,
    ),
  );
  const isUsed = (field: RecordField): boolean =>
    (WRITTEN_TOGETHER.find((each) => each.includes(field)) ?? [field]).some(
      (each) => used?.has(each) ?? true,
    );
  return first.concat(
    columns.filter((each) => !first.includes(each) && (!each.field || isUsed(each.field))),
  );
}
