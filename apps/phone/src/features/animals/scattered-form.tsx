import { recordForAnimals } from '@stockbook/device/animals/record-animals';
import { readingsOf } from '@stockbook/domain/animals/readings';
import type { RecordKind, StockRecord } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { NONE } from '@stockbook/domain/records/filter';
import { KINDS } from '@stockbook/domain/records/kinds';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { useLeaveGuard } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { BLANK_VALUES } from '../records/form/record-values';
import { SaveBar } from '../records/form/save-bar';
import { useRecordForm } from '../records/form/use-record-form';
import { useSave } from '../records/form/use-save';
import { JobFields, jobOf } from './job-fields';
import { listedValues } from './listed-values';

/** One form for animals of several types or places. */
export function ScatteredForm({
  kind,
  animals,
}: {
  kind: RecordKind;
  animals: string;
}): ReactElement {
  const { farmId, device } = useFarm();
  const [readings] = useState(() => readingsOf({ animals }));
  const [start] = useState(() => ({
    ...BLANK_VALUES,
    ...listedValues(readings, device.format),
    date: device.today(),
    stockTypeId: ALL_LIVESTOCK,
    locationId: NONE,
  }));
  const form = useRecordForm(kind, start, { placeSettled: true });
  useLeaveGuard(form.fields.control);
  const counted = device.format.counted(readings.length, 'animal');
  const save = useSave(form, {
    async write(input, asking) {
      const ids = readings.map(({ id }) => id);
      const [first] = await recordForAnimals(device, farmId, ids, jobOf(input), asking);
      toast(`Saved for ${counted}`);
      return first as StockRecord;
    },
    onSaved: goBack,
  });
  return (
    <Screen
      padded
      title={KINDS[kind].label}
      subtitle={counted}
      footer={<SaveBar form={form} onSave={save} />}
    >
      <Text colour="muted">
        These are not all together, so each stock type and place gets its own record.
      </Text>
      <JobFields form={form} />
    </Screen>
  );
}
