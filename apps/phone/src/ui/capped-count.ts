import { COUNT_CAP } from '@stockbook/device/store/farm-summary';
import type { Format } from '@stockbook/domain/values/format';

/** One of a farm summary's counts, which stop at "999+". */
export function cappedCount(count: number, format: Format): string {
  return count < COUNT_CAP ? format.count(count) : `${format.count(COUNT_CAP - 1)}+`;
}
