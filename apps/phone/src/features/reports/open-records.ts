import type { RecordFilter } from '@stockbook/domain/records/filter';
import { router } from 'expo-router';

/** Opens the records behind a figure. Undefined when it has none to show. */
export function recordsOpener(figure?: { records?: RecordFilter }): (() => void) | undefined {
  if (!figure?.records) return undefined;
  const { reconciled, ...filter } = figure.records;
  const params = { ...filter, reconciled: reconciled?.toString() };
  return () => router.navigate({ pathname: '/records', params });
}
