import { setPaid } from '@stockbook/device/dockets/payment';
import { paymentStanding } from '@stockbook/domain/dockets/payment';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Day } from '@stockbook/domain/values/day';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Button, ButtonRow } from '@/ui/button';
import { FormDate, FormError, useSubmit } from '@/ui/form';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { STATUS_COLOURS } from '@/ui/theme';

function PaymentSheet({ line, onClose }: { line: StockRecord; onClose: () => void }): ReactElement {
  const { farmId, device } = useFarm();
  const today = useToday();
  const form = useForm({ defaultValues: { paidOn: line.paidOn ?? today } });
  const mark = (paidOn?: Day): Promise<void> =>
    setPaid(device, farmId, line.id, paidOn).then(onClose);
  const markPaid = useSubmit(form, ({ paidOn }) => mark(paidOn));
  const markUnpaid = useSubmit(form, () => mark());
  return (
    <Sheet padded title="Has it been paid?" onClose={onClose}>
      <FormDate control={form.control} name="paidOn" label="Paid on" max={today} />
      <FormError control={form.control} />
      <ButtonRow>
        <Button
          label="Still to be paid"
          variant="secondary"
          onPress={line.unpaid ? onClose : markUnpaid}
        />
        <Button label="Mark paid" onPress={markPaid} />
      </ButtonRow>
    </Sheet>
  );
}

export function PaymentRow({ lines }: { lines: readonly StockRecord[] }): ReactElement {
  const standing = paymentStanding(lines, useToday(), useFormat());
  const [asking, setAsking] = useState(false);
  return (
    <Section>
      <ListItem
        icon={standing?.status === 'good' ? 'cash-check' : 'cash-clock'}
        title={standing?.label ?? 'Mark paid or unpaid'}
        colour={standing && STATUS_COLOURS[standing.status].text}
        minor={!standing}
        onPress={() => setAsking(true)}
      />
      {asking && lines[0] && <PaymentSheet line={lines[0]} onClose={() => setAsking(false)} />}
    </Section>
  );
}
