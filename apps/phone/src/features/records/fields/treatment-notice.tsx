import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import { destinationOf, placeKey } from '@stockbook/domain/ledger/entry';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { ReactNode } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import type { FormProps } from '../form/use-record-form';

/** A whole mob's treatment is kept on its latest arrival, so moving that can lift its withholding. */
export function TreatmentNotice({
  form: { input, setup },
  edited,
}: FormProps & { edited: StockRecord }): ReactNode {
  const treated = destinationOf(edited);
  const moved = placeKey(treated) !== placeKey(destinationOf(input));
  const { data: attachments = [] } = useFarmQuery(
    ['every-attachment', edited.id],
    (device, farmId) => attachmentsOf(device, farmId, edited.id),
    { enabled: moved },
  );
  const products = new Set(attachments.flatMap(({ health }) => health?.product ?? []));
  if (!moved || products.size === 0) return null;
  const mob = `${setup.stockTypeName(treated.stockTypeId)} (${setup.locationName(treated.locationId)})`;
  return (
    <Banner
      status="attention"
      title="Its treatments go with this record"
      message={`${[...products].join(', ')} will no longer cover ${mob}. If others there were treated, record that again.`}
    />
  );
}
