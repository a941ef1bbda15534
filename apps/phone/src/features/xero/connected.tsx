import type { XeroSettings, XeroStatus } from '@stockbook/protocol/xero';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '@/services/device';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useSubscriptionGate } from '../account/subscription-gate';
import { HeldBack } from './held-back';
import { SendOnBackup } from './send-on-backup';
import { SendingBanner } from './sending-banner';
import { FailureRows, TradeRows } from './trade-rows';
import { useXeroActions } from './use-xero-actions';

const MOST_UNSENT_SHOWN = 8;

function DisconnectButton(): ReactElement {
  const { disconnect } = useXeroActions();
  const offer = async (): Promise<void> => {
    const title = 'Disconnect this farm from Xero?';
    const message = 'What was sent stays in Xero, and your other farms stay connected.';
    if (await confirm({ title, message, action: 'Disconnect', destructive: true })) {
      await disconnect();
    }
  };
  return <Button label="Disconnect from Xero" variant="danger" onPress={offer} />;
}

interface ConnectedProps {
  status: XeroStatus;
  settings: XeroSettings;
  notice: ReactNode;
}

export function Connected({ status, settings, notice }: ConnectedProps): ReactElement {
  const format = useFormat();
  const { send, check } = useXeroActions();
  const { state, organisationName, progress } = status;
  useQuery({
    queryKey: ['xero', status.tenantId, 'check on opening'],
    queryFn: () => check().then(() => null),
    enabled: useSubscriptionGate().unlocked && state === 'connected',
    gcTime: 0,
  });
  const { failed = 0, mismatched = 0, unsent = 0, early = 0, imported = 0 } = progress ?? {};
  const outstanding = mismatched + unsent + early + imported;
  const sendNow = <Button label="Send now" icon="send-outline" onPress={() => send()} />;
  return (
    <Screen title="Xero" subtitle={organisationName} footer={state === 'connected' && sendNow}>
      {notice}
      <Block>
        <SendingBanner status={status} />
      </Block>
      {progress && failed + outstanding > 0 && (
        <Section>
          <HeldBack {...{ progress, settings }} />
          <FailureRows progress={progress} />
          <TradeRows
            trades={progress.outstanding.slice(0, Math.max(mismatched, MOST_UNSENT_SHOWN))}
            total={outstanding}
            colour="amber"
          />
        </Section>
      )}
      <Section title="What is sent">
        <SendOnBackup settings={settings} />
        <ListItem
          title="Xero settings"
          detail={`Trades from ${format.day(settings.sendFrom)}`}
          onPress={() => router.push('/xero/settings')}
        />
        <ListItem
          title="Stock and fee accounts"
          detail="By stock type, and by a fee’s name"
          onPress={() => router.push('/xero/accounts')}
        />
      </Section>
      <Block>
        <DisconnectButton />
      </Block>
    </Screen>
  );
}
