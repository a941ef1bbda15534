import type { Parent } from '@stockbook/device/attachments/save-attachment';
import {
  addTreatment,
  editTreatment,
  healthProblems,
} from '@stockbook/device/attachments/save-treatment';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { refuseAny } from '@stockbook/domain/values/refusal';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { askPermissionOnce } from '@/features/alarms/alarm-state';
import { useDeleteAttachment } from '@/features/attachments/use-attachment-actions';
import { useDevice } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { goBack, goHome } from '@/services/navigation';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { FormDate, FormError, useLeaveGuard, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { toast, toastError } from '@/ui/toast';
import { AlarmOffer } from './alarm-offer';
import { ClearDate } from './clear-date';
import { MobFields } from './mob-fields';
import { ProductFields } from './product-fields';
import {
  healthOf,
  type Mob,
  mobProblems,
  productValues,
  treatedOf,
  type TreatmentValues,
} from './treatment-values';

export interface TreatmentFormProps {
  mob: Mob;
  /** What the treatment is attached to, unless the user picks other stock than `mob`. */
  parent?: Parent;
  edited?: Attachment;
}

const fieldFor = (field: string): string =>
  field === 'treated' ? 'locationId' : field.replace('health.', '');

export function TreatmentForm({ mob, parent, edited }: TreatmentFormProps): ReactElement {
  const device = useDevice();
  const { farmId } = useFarm();
  const today = useToday();
  const deleteAttachment = useDeleteAttachment();
  const { then } = useLocalSearchParams<{ then?: string }>();
  const [id] = useState(device.newId);
  const { date = today, batch = '' } = edited?.health ?? {};
  const alarm = useHeld('alarms').some((each) => each.id === edited?.id && !each.deletedAt);
  const [opened] = useState(edited);
  const form = useForm<TreatmentValues>({
    defaultValues: { ...mob, ...productValues(edited?.health), date, batch, alarm },
  });
  const { control } = form;
  useLeaveGuard(control);

  const write = (values: TreatmentValues): Promise<Attachment> => {
    const health = healthOf(values, device.format);
    refuseAny([...mobProblems(values), ...healthProblems(health, today, edited?.health)]);
    const sameMob = values.stockTypeId === mob.stockTypeId && values.locationId === mob.locationId;
    const treated = sameMob && parent ? parent : treatedOf(values);
    return edited
      ? editTreatment(device, farmId, edited.id, health, treated, opened)
      : addTreatment(device, farmId, treated, health, id);
  };
  const save = useSubmit(
    form,
    async (values) => {
      await write(values);
      toast('Treatment saved');
      (then === 'home' ? goHome : goBack)();
      if (values.alarm) askPermissionOnce(device).catch(toastError);
    },
    fieldFor,
  );
  const remove = useSubmit(form, () => edited && deleteAttachment(edited).then(goBack));

  const footer = (
    <>
      <FormError control={control} />
      <ClearDate control={control} countsHead={!edited} />
      <Button label="Save" onPress={save} />
    </>
  );
  return (
    <Screen title={edited ? 'Edit treatment' : 'Treatment'} padded footer={footer}>
      <MobFields control={control} />
      <ProductFields form={form} />
      <FormDate control={control} name="date" label="Date" max={today} />
      <AlarmOffer control={control} />
      {edited && <Button label="Delete treatment" variant="danger" onPress={remove} />}
    </Screen>
  );
}
