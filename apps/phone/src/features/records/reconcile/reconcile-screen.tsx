import { reconcileRecord } from '@stockbook/device/records/save-record';
import type { StockRecord } from '@stockbook/domain/model/record';
import { recordTitle } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { ReceiptPhotos } from '@/features/attachments/receipt-photos';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Block } from '@/ui/block';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { DocketFields } from '../fields/docket-fields';
import { DayField } from '../fields/plain-fields';
import { QuantityField } from '../fields/quantity-field';
import { SaveBar } from '../form/save-bar';
import { useEditForm } from '../form/use-edit-form';
import { useSave } from '../form/use-save';
import { useTakeOffList } from './use-unreconciled';

export function ReconcileScreen({ record }: { record: StockRecord }): ReactElement {
  const device = useDevice();
  const { farmId, setup } = useFarm();
  const form = useEditForm(record);
  const takeOffList = useTakeOffList();
  const save = useSave(form, {
    write: (input, options) => reconcileRecord(device, farmId, record.id, input, options),
    onSaved: () => {
      takeOffList(record.id);
      toast('Reconciled');
      goBack();
    },
  });
  return (
    <Screen
      title={recordTitle(record, setup, device.format)}
      subtitle={`Reconcile · ${setup.farm.name}`}
      footer={<SaveBar form={form} label="Mark reconciled" onSave={save} />}
    >
      <Block>
        <Text colour="muted">
          Enter the final figures from the receipt or waybill. The record is then locked.
        </Text>
        <ReceiptPhotos recordId={record.id} />
        <QuantityField form={form} />
        <DocketFields form={form} />
        <DayField form={form} />
      </Block>
    </Screen>
  );
}
