import type { Reshaping, StoredRow } from './reshaping';

interface HealthAttachment extends StoredRow {
  parentType: 'transaction' | 'stockType' | 'location';
  parentId: string;
  health: Record<string, unknown>;
}

const ALL_LIVESTOCK = '00000000-0000-0000-0000-000000000000';

function stockCovered({ parentType, parentId }: HealthAttachment, parent?: StoredRow): object {
  if (parentType === 'stockType') return { stockTypeId: parentId, everywhere: true };
  if (parentType === 'location') return { stockTypeId: ALL_LIVESTOCK, locationId: parentId };
  const moves = parent?.kind === 'transfer' || parent?.kind === 'reclass';
  return {
    // Without its record it covers no stock, until a side that has the record sends its own copy.
    stockTypeId: parent?.toStockTypeId ?? parent?.stockTypeId ?? parentId,
    locationId: moves ? parent.toLocationId : parent?.locationId,
    startedFromId: parentId,
  };
}

/** A health attachment becomes a record of the same id, which its clearing alarm shares. */
export const treatmentsToRecords: Reshaping = {
  table: 'attachments',
  having: 'health',
  toTable: 'transactions',
  parentId: (row) => (row.parentType === 'transaction' ? (row.parentId as string) : undefined),
  reshape(row, parent) {
    const attachment = row as HealthAttachment;
    const { id, updatedAt, updatedBy, seen, deletedAt } = attachment;
    const { date, dayOrder, product, dose, batch, treatment, withholdDays } = attachment.health;
    return {
      ...{ id, updatedAt, updatedBy, seen, deletedAt, date, dayOrder, product, dose, batch },
      ...{ kind: 'treatment', quantityMilli: 0, reason: treatment, meatDays: withholdDays },
      ...stockCovered(attachment, parent),
    };
  },
};
