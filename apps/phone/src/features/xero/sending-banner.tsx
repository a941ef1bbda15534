import type { XeroStatus } from '@stockbook/protocol/xero';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useSendingState } from './sending-state';
import { useXeroActions } from './use-xero-actions';

export function SendingBanner({ status }: { status: XeroStatus }): ReactElement | undefined {
  const sending = useSendingState(status);
  const { connect } = useXeroActions();
  const { unlocked } = useSubscriptionGate();
  if (status.state === 'expired') {
    return (
      <Banner
        status="attention"
        title="The Xero connection has expired"
        message={`${status.problem ?? ''} Your trades wait until you reconnect.`}
        action={{ label: 'Reconnect', onPress: connect }}
      />
    );
  }
  if (!unlocked) {
    return (
      <Banner
        status="attention"
        title="Sending is paused"
        message="Sending to Xero needs a subscription."
        action={{ label: 'Subscribe', onPress: () => router.push('/subscribe') }}
      />
    );
  }
  return sending && <Banner {...sending} />;
}
