import { readFarm } from '@stockbook/device/device';
import { hasEverHeld } from '@stockbook/device/dockets/add-sale';
import { unitOf } from '@stockbook/domain/model/stock-type';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { FormNumber } from '@/ui/form';
import type { FormProps } from '../records/form/use-record-form';

/** An agent's first record of a client's stock is often its sale. */
export function OpeningOffer({
  form: { fields, values, stockType, inUnits, onHandMilli = 0 },
}: FormProps): ReactElement | null {
  const { data: everHeld } = useFarmQuery(
    ['ever-held', values.stockTypeId],
    (device, farmId) => readFarm(device, farmId, (farm) => hasEverHeld(farm, values.stockTypeId)),
    { enabled: onHandMilli === 0 },
  );
  if (!stockType || everHeld !== false) return null;
  return (
    <FormNumber
      control={fields.control}
      name="openingQuantity"
      label="On hand before this sale"
      hint={`The book has no ${stockType.name} yet. This is saved as their opening stock.`}
      whole={!inUnits}
      unit={unitOf(stockType)}
    />
  );
}
