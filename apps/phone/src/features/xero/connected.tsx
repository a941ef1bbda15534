import type { XeroSettings, XeroStatus } from '@stockbook/protocol/xero';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '@/services/device';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { FailureRows } from './failure-rows';
import { SendOnBackup } from './send-on-backup';
import { SendingBanner } from './sending-banner';
import { countTrades } from './sending-state';
import { useXeroActions } from './use-xero-actions';
import { TAX_OPTIONS } from './words';

function ImportedRow({ count }: { count: number }): ReactElement {
  const { send } = useXeroActions();
  const trades = countTrades(count, useFormat());
  const offer = async (): Promise<void> => {
    const title = `Send ${trades} from a spreadsheet?`;
    const message = 'Any that were already entered in Xero another way would be there twice.';
    if (await confirm({ title, message, action: 'Send' })) await send({ includeImported: true });
  };
  return (
    <ListItem
      title={`${trades} from a spreadsheet`}
      detail="Sent only when you ask"
      onPress={offer}
    />
  );
}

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
  const { send } = useXeroActions();
  const { state, organisationName, progress } = status;
  const tax = TAX_OPTIONS.find(({ value }) => value === settings.tax)?.label ?? '';
  const sendNow = <Button label="Send now" icon="send-outline" onPress={() => send()} />;
  return (
    <Screen title="Xero" subtitle={organisationName} footer={state === 'connected' && sendNow}>
      {notice}
      <Block>
        <SendingBanner status={status} />
      </Block>
      {progress?.failed ? (
        <Section>
          <FailureRows progress={progress} />
        </Section>
      ) : null}
      <Section title="What is sent">
        <SendOnBackup settings={settings} />
        <ListItem
          title="Xero settings"
          detail={`From ${format.day(settings.sendFrom)} · ${tax}`}
          onPress={() => router.push('/xero/settings')}
        />
        <ListItem
          title="Stock accounts"
          detail="Sales and purchases, by stock type"
          onPress={() => router.push('/xero/accounts')}
        />
        {progress?.imported ? <ImportedRow count={progress.imported} /> : null}
      </Section>
      <Block>
        <DisconnectButton />
      </Block>
    </Screen>
  );
}
