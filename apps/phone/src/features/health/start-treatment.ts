import type { Parent } from '@stockbook/device/attachments/save-attachment';
import type { Device } from '@stockbook/device/device';
import { findRecord } from '@stockbook/device/records/recent-records';
import { destinationOf } from '@stockbook/domain/ledger/placement';
import { NONE } from '@stockbook/domain/records/filter';
import { treatmentsFilter } from '@stockbook/domain/records/treatment-words';
import { router } from 'expo-router';
import { formFor } from '../records/jobs';

/** Opens the form on a stock type, a location, or the stock that a record left. */
export async function startTreatment(
  device: Device,
  farmId: string,
  parent: Parent,
): Promise<void> {
  const record = await findRecord(device, farmId, parent.parentId);
  const left = record && destinationOf(record);
  const stock = left && {
    stockTypeId: left.stockTypeId,
    locationId: record.everywhere ? undefined : (left.locationId ?? NONE),
    mob: record.toMob ?? record.mob,
  };
  router.navigate(formFor('treatment', { ...treatmentsFilter(parent), ...stock }));
}
