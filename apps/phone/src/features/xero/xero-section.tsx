import type { XeroStatus } from '@stockbook/protocol/xero';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Block } from '@/ui/block';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { SendOnBackup } from './send-on-backup';
import { SendingBanner } from './sending-banner';
import { useSendingState } from './sending-state';
import { FailureRows } from './trade-rows';
import { useXeroStatus } from './use-xero';

const STATES: Record<XeroStatus['state'], string> = {
  off: 'Not set up on this server',
  disconnected: 'Not connected',
  choosing: 'Finish connecting',
  connected: 'Finish connecting',
  expired: 'Expired',
};

/** Xero's part of Backup & Sync. */
export function XeroSection(): ReactElement {
  const { data: status } = useXeroStatus(useFarm().farmId);
  const { state, settings, progress, organisationName } = status ?? {};
  const sending = useSendingState(status);
  const detail = state === 'connected' && progress ? sending?.title : state && STATES[state];
  return (
    <>
      <Section title="Xero">
        <ListItem
          icon="book-arrow-right-outline"
          title={organisationName ?? 'Send trades to Xero'}
          detail={detail}
          onPress={() => router.push('/xero')}
        />
        {progress && <FailureRows progress={progress} most={3} />}
        {settings && <SendOnBackup settings={settings} />}
      </Section>
      {status?.state === 'expired' && (
        <Block>
          <SendingBanner status={status} />
        </Block>
      )}
    </>
  );
}
