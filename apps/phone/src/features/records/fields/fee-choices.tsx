import { usualFees } from '@stockbook/device/dockets/other-farms';
import { describeFee } from '@stockbook/domain/pricing/foot';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { type FeeValues, feeValues } from '../form/record-values';
import type { FormProps } from '../form/use-record-form';

const FEES: FeeValues[] = [
  { label: 'Commission', basis: 'percent', value: '' },
  { label: 'Freight', basis: 'amount', value: '' },
  { label: 'Yard fees', basis: 'perHead', value: '' },
  { label: 'Levy', basis: 'perHead', value: '' },
  { label: 'Premium', basis: 'perHead', value: '', premium: true },
  { label: '', basis: 'amount', value: '' },
];

interface FeeChoicesProps extends FormProps {
  onChoose: (fees: FeeValues[]) => void;
  onClose: () => void;
}

export function FeeChoices({ form, onChoose, onClose }: FeeChoicesProps): ReactElement {
  const { kind, values, setup, format } = form;
  const contact = setup.contact(values.contactId)?.name;
  const { data: usual = [] } = useFarmQuery(
    ['usual-fees', kind, contact],
    (device, farmId) => usualFees(device, farmId, kind, contact),
    { enabled: values.fees.length === 0 },
  );
  // Last time's freight says nothing of this time's, so a flat fee has to be typed again.
  const copied = (fee: FeeValues): FeeValues =>
    fee.basis === 'amount' ? { ...fee, value: '' } : fee;
  return (
    <Sheet title="Add a fee" onClose={onClose}>
      <Section>
        {usual.map(({ fees, contactName, otherFarmName }, index) => (
          <ListItem
            key={index}
            icon="history"
            title={`As last time${contactName ? ` with ${contactName}` : ''}${otherFarmName ? ` for ${otherFarmName}` : ''}`}
            detail={fees.map((fee) => describeFee(fee, setup.farm.currency, format)).join(' · ')}
            onPress={() => onChoose(fees.map((fee) => copied(feeValues(fee, format))))}
          />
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
