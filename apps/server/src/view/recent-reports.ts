import { deserialize, serialize } from 'node:v8';
import type { ReportView } from '@stockbook/domain/reports/view/report-view';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { latestCursor } from '../farms/latest-cursor';

/** Each thread keeps its own. A report is often opened again, or downloaded straight after. */
const recent = new LRUCache<string, Buffer>({
  maxSize: 4_000_000,
  sizeCalculation: ({ length }) => length,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
});

/** Each change to a farm has a random token, so a kept report is never of other rows than the snapshot's. */
export async function recentOrBuilt(
  snapshot: Database,
  farmId: string,
  which: readonly string[],
  build: () => Promise<ReportView>,
): Promise<ReportView> {
  const key = [farmId, (await latestCursor(snapshot, farmId)).token, ...which].join();
  const kept = recent.get(key);
  if (kept) return deserialize(kept) as ReportView;
  const view = await build();
  recent.set(key, serialize(view));
  return view;
}
