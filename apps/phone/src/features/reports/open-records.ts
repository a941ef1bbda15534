import type { Cell } from '@stockbook/domain/reports/view/report-view';
import { router } from 'expo-router';

/** Opens the records behind a figure. Undefined when it has none to show. */
export function recordsOpener(cell: Cell | undefined): (() => void) | undefined {
  if (!cell?.records) return undefined;
  const { reconciled, ...filter } = cell.records;
  const params = { ...filter, reconciled: reconciled?.toString() };
  return () => router.navigate({ pathname: '/records', params });
}
