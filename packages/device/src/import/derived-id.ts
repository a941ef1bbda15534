import type { Day } from '@stockbook/domain/values/day';
import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1c0b0e-5d53-4b7a-9a55-0c1f3f6a8e21');
const encoder = new TextEncoder();

/** The same on every device, so that whatever two of them import from one file is one row. */
export function derivedId(farmId: string, key: string): string {
  return v5(encoder.encode(farmId + key), NAMESPACE);
}

/** It starts with the day, so that a large import fills the index of ids in order. */
export function derivedRecordId(farmId: string, date: Day, key: string): string {
  // Joined, it is one string. Added, it would keep all of its parts.
  return [date.replaceAll('-', ''), derivedId(farmId, key).slice(8)].join('');
}
