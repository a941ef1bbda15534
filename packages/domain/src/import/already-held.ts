import { id as idSchema } from '../model/fields';
import type { RecordInput, StockRecord } from '../model/record';
import { nameKey } from '../model/setup';
import { totalWeightMicro, tradeAmounts } from '../pricing/price';
import { mapInSteps } from '../values/steps';

/** Equal for a record and its row, however the price, weight and fees were written. */
function contentOf(record: RecordInput): string {
  const { grossCents, feesCents } = tradeAmounts(record);
  const weightMicro = totalWeightMicro(record);
  return [
    ...[record.date, record.kind, record.stockTypeId, record.quantityMilli, record.locationId],
    ...[record.toLocationId, record.toStockTypeId, record.ageMonths, record.contactId],
    ...[weightMicro, weightMicro && record.weightBasis === 'carcass', grossCents, feesCents],
    ...[record.reference, record.cause, record.notes].map((text = '') => text && nameKey(text)),
  ].join('\n');
}

/**
 * The id that an exported record takes in this farm. It is the same at each import, so that the
 * row is known again after an edit, and differs from its id in the farm that it came from.
 */
export function localIdOf(exportedId: string | undefined, farmId: string): string | undefined {
  if (!idSchema.allows(exportedId)) return undefined;
  const tail = (id: string): number => parseInt(id.slice(-8), 16);
  return (
    exportedId.slice(0, -8) +
    ((tail(exportedId) + tail(farmId)) >>> 0).toString(16).padStart(8, '0')
  );
}

export interface Candidate {
  row: number;
  exportedId: string | undefined;
  record: StockRecord;
}

/** The rows that the farm lacks: by id, or else by content and how many times that occurs. */
export async function notYetHeld(
  candidates: Candidate[],
  held: readonly StockRecord[],
): Promise<Candidate[]> {
  if (held.length === 0) return candidates;
  const heldIds = new Set<string | undefined>(held.map(({ id }) => id));
  const namedIds = new Set(candidates.flatMap(({ exportedId, record }) => [exportedId, record.id]));

  const spare = new Map<string, number>();
  await mapInSteps(held, (record) => {
    if (namedIds.has(record.id)) return;
    const content = contentOf(record);
    spare.set(content, (spare.get(content) ?? 0) + 1);
  });
  const isNew = await mapInSteps(candidates, ({ exportedId, record }) => {
    if (heldIds.has(exportedId) || heldIds.has(record.id)) return false;
    const content = contentOf(record);
    const count = spare.get(content) ?? 0;
    if (count > 0) spare.set(content, count - 1);
    return count === 0;
  });
  return candidates.filter((_, index) => isNew[index]);
}
