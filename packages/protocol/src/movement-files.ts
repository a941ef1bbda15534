import {
  MOVEMENT_LAYOUTS,
  movementFileName,
  type MovementLayout,
} from '@stockbook/domain/animals/movements';
import type { Farm } from '@stockbook/domain/model/farm';
import type { StockRecord } from '@stockbook/domain/model/record';
import { exportMovement } from './animals';
import { EXPORT_TYPES, type OfferedFile, wholeFile } from './exports';

export function movementFiles(record: StockRecord, farm: Farm): OfferedFile[] {
  const query = { farmId: farm.id, recordId: record.id, marked: 'true' } as const;
  return (Object.keys(MOVEMENT_LAYOUTS) as MovementLayout[]).map((layout) => ({
    label: MOVEMENT_LAYOUTS[layout],
    name: movementFileName(layout, record),
    mimeType: EXPORT_TYPES.csv,
    download: async (client) =>
      wholeFile(await client.call(exportMovement, { params: { layout }, query })),
  }));
}
