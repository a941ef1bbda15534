import type { ReportRow, Table } from './report-view';

export type TableLine =
  | { role: 'heading'; title: string; row?: undefined }
  | { role: 'row' | 'subtotal' | 'total'; row: ReportRow; title?: string };

/** A table from top to bottom. Each line has the title of its group. */
export function tableLines({ rows, groups, total }: Table): TableLine[] {
  let taken = 0;
  const lines = (groups ?? [{ size: rows.length }]).flatMap(
    ({ title, size, subtotal }): TableLine[] => [
      ...(title ? [{ role: 'heading' as const, title }] : []),
      ...rows.slice(taken, (taken += size)).map((row) => ({ role: 'row' as const, row, title })),
      ...(subtotal ? [{ role: 'subtotal' as const, row: subtotal, title }] : []),
    ],
  );
  return total ? [...lines, { role: 'total', row: total }] : lines;
}
