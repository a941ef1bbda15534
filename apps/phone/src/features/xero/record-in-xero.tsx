import type { StockRecord } from '@stockbook/domain/model/record';
import { xeroDifference, xeroDocument } from '@stockbook/domain/records/xero-copy';
import type { Format } from '@stockbook/domain/values/format';
import type { XeroSettings } from '@stockbook/protocol/xero';
import type { ComponentProps, ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useXeroStatus } from './use-xero';
import { useXeroActions } from './use-xero-actions';

/** `retry` is the label of a button that sends the record, or checks it again. */
type Standing = Omit<ComponentProps<typeof Banner>, 'action'> & { retry?: string };

function sentStanding(record: StockRecord, money: (cents: number) => string): Standing {
  if (record.deletedAt) {
    const message = 'Deleting this record did not delete the copy in Xero.';
    return { status: 'attention', title: 'Still in Xero', message };
  }
  const difference = xeroDifference(record);
  if (difference) {
    return {
      status: 'attention',
      title: 'The figures now differ from Xero',
      message: `Xero has ${money(difference.xeroNetCents)}, and this record comes to ${money(difference.netCents)}. It is not sent again, so change it in Xero.`,
      retry: 'Check Xero again',
    };
  }
  const document = xeroDocument(record);
  const why = document === 'bill' && record.kind === 'sale' ? 'The fees outweigh the sale. ' : '';
  const message = `${why}It went as a draft ${document}, to approve in Xero.`;
  return {
    status: record.xeroError ? 'attention' : 'good',
    title: 'Sent to Xero',
    message: [message, record.xeroError].join(' ').trim(),
  };
}

function whyUnsent(record: StockRecord, settings: XeroSettings, format: Format): string {
  if (record.date < settings.sendFrom) {
    return `Trades before ${format.day(settings.sendFrom)} are taken to be in the books already.`;
  }
  if (record.importId) return 'It came from a spreadsheet, so it goes only when you ask.';
  return settings.sendOnBackup ? 'It goes with the next backup.' : 'Send on backup is off.';
}

function useStanding(record: StockRecord): Standing | undefined {
  const format = useFormat();
  const { farmId, setup } = useFarm();
  const { xeroStatus, xeroId, xeroError: message = '' } = record;
  const { unlocked } = useSubscriptionGate();
  const { state, settings } = useXeroStatus(farmId, unlocked && xeroStatus !== 'sent').data ?? {};
  if (xeroStatus === 'sent') {
    return sentStanding(record, (cents) => format.money(cents, setup.farm.currency));
  }
  if (!record.reconciledAt && !xeroId) return undefined;
  if (xeroStatus === 'failed') {
    return { status: 'error', title: 'Sending to Xero failed', message, retry: 'Try again' };
  }
  if (xeroStatus === 'pending') {
    let when = unlocked ? 'Xero can take it' : 'you have a subscription again';
    if (state === 'expired') when = 'you reconnect Xero in Backup & Sync';
    const waiting = xeroId ? 'It is being checked against Xero.' : `It goes as soon as ${when}.`;
    return { icon: 'clock-outline', title: 'Waiting for Xero', message: waiting };
  }
  return (
    settings && {
      title: 'Not sent to Xero',
      message: whyUnsent(record, settings, format),
      retry: 'Send it now',
    }
  );
}

function XeroBanner({ record }: { record: StockRecord }): ReactElement | null {
  const { send } = useXeroActions();
  const standing = useStanding(record);
  if (!standing) return null;
  const { retry: label, ...words } = standing;
  const onPress = (): Promise<void> => send({ recordId: record.id });
  return (
    <Block>
      <Banner {...words} action={label && record.reconciledAt ? { label, onPress } : undefined} />
    </Block>
  );
}

/** Where a trade stands with Xero. Other records ask the server nothing. */
export function RecordInXero({ record }: { record: StockRecord }): ReactElement | null {
  return (record.xeroStatus ?? record.reconciledAt) ? <XeroBanner record={record} /> : null;
}
