import { usualFees } from '@stockbook/device/dockets/other-farms';
import { describeFee } from '@stockbook/domain/pricing/foot';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Chip, ChipRow } from '@/ui/chips';
import { Field } from '@/ui/field';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { type FeeValues, feeValues } from '../form/record-values';
import type { FormProps, RecordForm } from '../form/use-record-form';

const FEES: FeeValues[] = [
  { label: 'Commission', basis: 'percent', value: '' },
  { label: 'Freight', basis: 'amount', value: '' },
  { label: 'Yard fees', basis: 'perHead', value: '' },
  { label: 'Levy', basis: 'perHead', value: '' },
  { label: 'Premium', basis: 'perHead', value: '', premium: true },
  { label: '', basis: 'amount', value: '' },
];

interface PastFees {
  title: string;
  detail: string;
  fees: FeeValues[];
}

/** The likeliest comes first. They are offered only while the form has no fee. */
function usePastFees({ kind, values, setup, format }: RecordForm): PastFees[] {
  const contact = setup.contact(values.contactId)?.name;
  const enabled = values.fees.length === 0;
  const { data: usual = [] } = useFarmQuery(
    ['usual-fees', kind, contact],
    (device, farmId) => usualFees(device, farmId, kind, contact),
    { enabled },
  );
  // Last time's freight says nothing of this time's, so a flat fee has to be typed again.
  const copied = (fee: FeeValues): FeeValues =>
    fee.basis === 'amount' ? { ...fee, value: '' } : fee;
  return (enabled ? usual : []).map(({ fees, contactName, otherFarmName }) => ({
    title: `As last time${contactName ? ` with ${contactName}` : ''}${otherFarmName ? ` for ${otherFarmName}` : ''}`,
    detail: fees.map((fee) => describeFee(fee, setup.farm.currency, format)).join(' · '),
    fees: fees.map((fee) => copied(feeValues(fee, format))),
  }));
}

interface FeeChoicesProps extends FormProps {
  onChoose: (fees: FeeValues[]) => void;
}

export function FeeSheet({
  form,
  onChoose,
  onClose,
}: FeeChoicesProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Add a fee" onClose={onClose}>
      <Section>
        {usePastFees(form).map(({ fees, ...words }, index) => (
          <ListItem key={index} icon="history" {...words} onPress={() => onChoose(fees)} />
        ))}
        {FEES.map((fee) => (
          <ListItem
            key={fee.label}
            title={fee.label || 'Something else'}
            onPress={() => onChoose([fee])}
          />
        ))}
      </Section>
    </Sheet>
  );
}

/** A docket nearly always has fees, so the common ones that it lacks are one tap away. */
export function FeeChips({
  form,
  onChoose,
  onMore,
}: FeeChoicesProps & { onMore: () => void }): ReactElement {
  const [last] = usePastFees(form);
  const lacking = FEES.filter(
    ({ label, premium }) =>
      label && !premium && !form.values.fees.some((fee) => fee.label === label),
  );
  return (
    <Field label="Add a fee">
      <ChipRow>
        {last && <Chip icon="history" label="As last time" onPress={() => onChoose(last.fees)} />}
        {lacking.map((fee) => (
          <Chip key={fee.label} label={fee.label} onPress={() => onChoose([fee])} />
        ))}
        <Chip label="Other fees" onPress={onMore} />
      </ChipRow>
    </Field>
  );
}
