import { readFarm } from '@stockbook/device/device';
import { readDocket } from '@stockbook/device/dockets/read-docket';
import { docketIdOf } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Format } from '@stockbook/domain/values/format';
import { isLiveInXero, type Mismatch, xeroMismatch } from '@stockbook/domain/xero/mismatch';
import type { XeroSettings } from '@stockbook/protocol/xero';
import type { ComponentProps, ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { useSubscriptionGate } from '../account/subscription-gate';
import { useXeroStatus } from './use-xero';
import { useXeroActions } from './use-xero-actions';

/** `retry` is the label of a button that sends the docket, mends it or checks it again. */
type Standing = Omit<ComponentProps<typeof Banner>, 'action'> &
  Pick<Mismatch, 'mend'> & { retry?: string };

interface DocketProps {
  /** The record that it goes under. */
  record: StockRecord;
  lines: readonly StockRecord[];
}

const MENDS = { update: 'Update the draft', again: 'Send it again' };

function sentStanding(
  { xeroCopy, xeroError, kind }: StockRecord,
  money: (cents: number) => string,
  mismatch?: Mismatch,
): Standing {
  const withError = (message: string): string => [message, xeroError].join(' ').trim();
  if (mismatch) {
    const retry = mismatch.mend ? MENDS[mismatch.mend] : 'Check Xero again';
    return { ...mismatch, status: 'attention', message: withError(mismatch.message), retry };
  }
  const document = xeroCopy?.invoice?.document ?? (kind === 'sale' ? 'invoice' : 'bill');
  const why = document === 'bill' && kind === 'sale' ? 'The fees outweigh the sale. ' : '';
  const { status = 'draft', organisation = 'Xero' } = xeroCopy ?? {};
  const { dueCents = 0, totalCents = 0 } = xeroCopy?.invoice ?? {};
  const partPaid = dueCents > 0 && dueCents < totalCents ? ` ${money(dueCents)} is still due.` : '';
  const message =
    status === 'draft'
      ? `It went as a draft ${document}, to approve in ${organisation}.`
      : `Its ${document} is ${status} in ${organisation}.`;
  return {
    status: xeroError ? 'attention' : 'good',
    title: status === 'paid' ? 'Paid in Xero' : 'Sent to Xero',
    message: withError(why + message + partPaid),
  };
}

function whyUnsent(record: StockRecord, settings: XeroSettings, format: Format): string {
  if (record.date < settings.sendFrom) {
    return `Trades before ${format.day(settings.sendFrom)} go only when you ask.`;
  }
  if (record.importId) return 'It came from a spreadsheet, so it goes only when you ask.';
  return settings.sendOnBackup ? 'It goes with the next backup.' : 'Send on backup is off.';
}

function useStanding({ record, lines }: DocketProps): Standing | undefined {
  const { farmId, setup, format } = useFarm();
  const { xeroStatus, xeroId, xeroError: message = '' } = record;
  const { unlocked } = useSubscriptionGate();
  const { state, settings, tenantId } = useXeroStatus(farmId, unlocked).data ?? {};
  if (xeroStatus === 'sent') {
    return sentStanding(
      record,
      (cents) => format.money(cents, setup.farm.currency),
      xeroMismatch(record, lines, { setup, format, tenantId }),
    );
  }
  if (!record.reconciledAt && !xeroId) return undefined;
  if (xeroStatus === 'failed') {
    return { status: 'error', title: 'Sending to Xero failed', message, retry: 'Try again' };
  }
  if (xeroStatus === 'pending') {
    let when = unlocked ? 'Xero can take it' : 'you have a subscription again';
    if (state === 'expired') when = 'you reconnect Xero in Backup & Sync';
    const waiting = xeroId ? 'It is being checked against Xero.' : `It goes as soon as ${when}.`;
    return { icon: 'clock-outline', title: 'Waiting for Xero', message: message || waiting };
  }
  return (
    settings && {
      title: 'Not sent to Xero',
      message: whyUnsent(record, settings, format),
      retry: 'Send it now',
    }
  );
}

function XeroBanner(docket: DocketProps): ReactElement | null {
  const { id: recordId, reconciledAt } = docket.record;
  const { send, leaveOut } = useXeroActions();
  const { progress } = useXeroStatus(useFarm().farmId, false).data ?? {};
  const standing = useStanding(docket);
  if (!standing) return null;
  const { retry: label, mend, ...words } = standing;
  const canAsk = label && reconciledAt && docket.lines.length > 0;
  const isListed = progress?.outstanding.some(({ record }) => record.id === recordId);
  return (
    <Block>
      <Banner
        {...words}
        action={canAsk ? { label, onPress: () => send({ recordId, mend }) } : undefined}
      />
      {mend === 'again' && isListed && (
        <Button variant="quiet" label="Leave it out of Xero" onPress={() => leaveOut(recordId)} />
      )}
    </Block>
  );
}

function DocketInXero({ record }: { record: StockRecord }): ReactElement | null {
  // A line that went by itself before it was joined still answers for that copy.
  const id = isLiveInXero(record) ? record.id : docketIdOf(record);
  const { data } = useFarmQuery(
    ['docket in xero', id],
    (device, farmId) => readFarm(device, farmId, (farm) => readDocket(farm, id)),
    { keepPrevious: true },
  );
  const first = id === record.id ? record : data?.lines[0];
  return data && first && (first.xeroStatus ?? first.reconciledAt) ? (
    <XeroBanner record={first} lines={data.lines} />
  ) : null;
}

/** Where a trade's docket stands with Xero. Other records ask the server nothing. */
export function RecordInXero({ record }: { record: StockRecord }): ReactElement | null {
  return (record.xeroStatus ?? record.reconciledAt ?? record.docketId) ? (
    <DocketInXero record={record} />
  ) : null;
}
