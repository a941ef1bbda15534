import { filterParams } from '@stockbook/domain/records/filter-params';
import type { Cell } from '@stockbook/domain/reports/view/report-view';
import { router } from 'expo-router';

/** Opens the records behind a figure. Undefined when it has none to show. */
export function recordsOpener(figure?: Omit<Cell, 'value'>): (() => void) | undefined {
  const recordId = figure?.recordId;
  if (recordId) return () => router.navigate(`/records/${recordId}`);
  const animalId = figure?.animalId;
  if (animalId) return () => router.navigate(`/animals/${animalId}`);
  if (!figure?.records) return undefined;
  const params = filterParams(figure.records);
  return () => router.navigate({ pathname: '/records', params });
}
