import type { ReactElement, ReactNode } from 'react';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useXeroActions } from './use-xero-actions';

export function Invitation({ notice }: { notice: ReactNode }): ReactElement {
  const { connect } = useXeroActions();
  const { unlocked } = useSubscriptionGate();
  return (
    <Screen
      title="Xero"
      subtitle={useFarm().setup.farm.name}
      footer={<Button label="Connect to Xero" icon="link-variant" onPress={connect} />}
    >
      {notice}
      <Empty
        icon="book-arrow-right-outline"
        title="From the yard to the books"
        message="Reconcile a sale or a purchase here, and it turns up in Xero."
      />
      <Section note={unlocked ? undefined : 'Sending to Xero needs a subscription.'}>
        <ListItem
          icon="file-document-edit-outline"
          title="Always as a draft"
          detail="Nothing counts until it is approved in Xero"
        />
        <ListItem
          icon="receipt-text-check-outline"
          title="Right to the cent"
          detail="With each fee, the waybill number and the receipt"
        />
        <ListItem
          icon="calendar-check-outline"
          title="Never twice"
          detail="You choose the date to start from"
        />
      </Section>
    </Screen>
  );
}
