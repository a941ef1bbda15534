import type { Device } from '@stockbook/device/device';
import { editRecord, type SaveOptions } from '@stockbook/device/records/save-record';
import type { RecordInput } from '@stockbook/domain/model/record';

/** Gives a plain trade its final figures, and locks it. */
export function reconcileRecord(
  device: Device,
  farmId: string,
  id: string,
  finalFigures: Partial<RecordInput> = {},
  options?: SaveOptions,
) {
  return editRecord(device, farmId, id, { ...finalFigures, reconciledAt: device.now() }, options);
}
