import type { StockRecord } from '@stockbook/domain/model/record';
import type { FarmCopy } from '../store/farm-copy';

/** Whether any record has one of these fields set, or set to `id`. */
export async function hasRecordWith(
  { sql, copy }: FarmCopy,
  fields: readonly (keyof StockRecord)[],
  id?: string,
): Promise<boolean> {
  // A search of the text is several times faster than parsing it. Quotes in a user's own words
  // are escaped there, so those cannot match.
  const patterns = fields.map((field) => `"${field}":${id ? `"${id}"` : ''}`);
  const found = await sql.all(
    `SELECT 1 FROM records WHERE copy = ? AND deleted_at IS NULL
       AND (${patterns.map(() => 'instr(body, ?)').join(' OR ')}) LIMIT 1`,
    [copy, ...patterns],
  );
  return found.length > 0;
}

export async function hasAttachments({ sql, copy }: FarmCopy, parentId: string): Promise<boolean> {
  const found = await sql.all(
    `SELECT 1 FROM farm_rows INDEXED BY rows_by_parent
     WHERE copy = ? AND parent_id = ? AND table_name = 'attachments' AND deleted_at IS NULL LIMIT 1`,
    [copy, parentId],
  );
  return found.length > 0;
}

export async function hasCustomValues(
  { sql, copy }: FarmCopy,
  stockTypeId: string,
  key: string,
): Promise<boolean> {
  const found = await sql.all(
    `SELECT 1 FROM records
     WHERE copy = ? AND stock_type_id = ? AND deleted_at IS NULL AND instr(body, ?) LIMIT 1`,
    [copy, stockTypeId, `"${key}":`],
  );
  return found.length > 0;
}
