import type { RecordFilter } from '@stockbook/domain/records/filter';
import { filterParams } from '@stockbook/domain/records/filter-params';
import { router } from 'expo-router';

/** Opens the records behind a figure. Undefined when it has none to show. */
export function recordsOpener(figure?: { records?: RecordFilter }): (() => void) | undefined {
  if (!figure?.records) return undefined;
  const params = filterParams(figure.records);
  return () => router.navigate({ pathname: '/records', params });
}
