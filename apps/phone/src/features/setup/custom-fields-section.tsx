import { deleteCustomField, saveCustomField } from '@stockbook/device/setup/custom-fields';
import type { CustomField, StockType } from '@stockbook/domain/model/stock-type';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { FormSegmented, FormText, FormToggle, SaveButton, useSubmit } from '@/ui/form';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { offerUndo } from '@/ui/undo-bar';

const TYPE_LABELS: Record<CustomField['type'], string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
};
const TYPES = Object.entries(TYPE_LABELS).map(([value, label]) => ({ value, label }));

interface CustomFieldSheetProps {
  stockTypeId: string;
  field: CustomField;
  onClose: () => void;
}

function CustomFieldSheet({ stockTypeId, field, onClose }: CustomFieldSheetProps): ReactElement {
  const { farmId, device } = useFarm();
  const isNew = field.label === '';
  const form = useForm({ defaultValues: field });
  const { control } = form;
  const save = useSubmit(form, (values) =>
    saveCustomField(device, farmId, stockTypeId, values).then(onClose),
  );
  const remove = useSubmit(form, async () => {
    const place = await deleteCustomField(device, farmId, stockTypeId, field.key);
    offerUndo(`${field.label} deleted`, () =>
      saveCustomField(device, farmId, stockTypeId, field, place),
    );
    onClose();
  });
  return (
    <Sheet
      title={isNew ? 'New custom field' : field.label}
      padded
      onClose={onClose}
      footer={<SaveButton label="Save field" control={control} onPress={save} />}
    >
      <FormText control={control} name="label" label="Field name" autoFocus={isNew} />
      <FormSegmented control={control} name="type" label="What it holds" options={TYPES} />
      {!isNew && (
        <>
          <FormToggle
            control={control}
            name="archived"
            label="Archived"
            hint="Left off new records. Old ones keep their values."
          />
          <Button label="Delete field" variant="danger" onPress={remove} />
        </>
      )}
    </Sheet>
  );
}

export function CustomFieldsSection({ stockType }: { stockType: StockType }): ReactElement {
  const device = useDevice();
  const [editing, setEditing] = useState<CustomField>();
  const fields = stockType.customFields ?? [];
  return (
    <Section title="Custom fields">
      {fields.map((field) => (
        <ListItem
          key={field.key}
          title={field.label}
          detail={field.archived ? 'Archived' : undefined}
          value={TYPE_LABELS[field.type]}
          onPress={() => setEditing(field)}
        />
      ))}
      <ListItem
        icon="plus"
        colour="green"
        title="Add a field"
        detail={
          fields.length === 0
            ? 'Anything else to note on a record, such as breed or tag colour'
            : undefined
        }
        onPress={() => setEditing({ key: device.newId(), label: '', type: 'text' })}
      />
      {editing && (
        <CustomFieldSheet
          stockTypeId={stockType.id}
          field={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
