import { RECORD_FIELDS } from '@stockbook/domain/model/record';
import { DECIMALS, type FigureUnit } from '@stockbook/domain/model/record-fields/description';
import { unitOf } from '@stockbook/domain/model/stock-type';
import type { ReactElement } from 'react';
import { Chips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { useField } from '@/ui/form';
import { NumberField, type NumberFieldProps } from '@/ui/number-field';
import { optionOf } from '@/ui/option';
import { Picker } from '@/ui/picker';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { Toggle } from '@/ui/toggle';
import { formNameOf, type PlainField, type RecordValues } from '../form/record-values';
import type { FormProps, RecordForm } from '../form/use-record-form';

type Wording = 'label' | 'hint' | 'placeholder' | 'multiline' | 'autoCapitalize';

export interface PlainInputProps extends Partial<Pick<TextFieldProps, Wording>> {
  field: PlainField;
}

function keypadFor(
  unit: FigureUnit,
  { setup: { farm }, format, stockType, inUnits }: RecordForm,
): Pick<NumberFieldProps, 'unit' | 'prefix' | 'whole'> {
  if (unit === 'money' || unit === 'rate') return { prefix: format.currencySign(farm.currency) };
  if (unit === 'quantity') return { unit: unitOf(stockType), whole: !inUnits };
  const words: Partial<Record<FigureUnit, string>> = {
    weight: farm.weightUnit,
    percent: '%',
    day: 'days',
    month: 'months',
  };
  return { unit: words[unit], whole: DECIMALS[unit] === 0 };
}

/** The input that a field's description calls for. */
export function PlainInput(props: FormProps & PlainInputProps): ReactElement {
  const { form, field, hint, placeholder, multiline, autoCapitalize } = props;
  const described = RECORD_FIELDS[field];
  const name = formNameOf(field);
  const bound = useField<string, RecordValues>({ control: form.fields.control, name });
  const input = { ...bound, label: props.label ?? described.label, hint };
  const { value, onChange } = bound;

  switch (described.holds) {
    case 'figure':
      return (
        <NumberField {...input} {...keypadFor(described.unit, form)} placeholder={placeholder} />
      );
    case 'day':
      return <DateField clearable {...input} />;
    case 'flag':
      return (
        <Toggle {...input} value={value !== ''} onChange={(on) => onChange(on ? 'true' : '')} />
      );
    case 'choice': {
      const options = Object.entries(described.choices).map(([value, label]) => ({ value, label }));
      return (
        <Chips {...input} options={options} onChange={(to) => onChange(to === value ? '' : to)} />
      );
    }
    case 'reference': {
      const rows: readonly { id: string; name: string; archived?: boolean }[] =
        form.setup[described.table];
      const options = rows.filter(({ id, archived }) => !archived || id === value).map(optionOf);
      return (
        <Picker {...input} options={[...options, { value: '', label: placeholder ?? 'None' }]} />
      );
    }
    case 'text':
    case 'other':
      return <TextField {...input} {...{ placeholder, multiline, autoCapitalize }} />;
  }
}
