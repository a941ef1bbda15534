import { countTradesInOutbox } from '@stockbook/device/xero/outcomes';
import { type Format, plural } from '@stockbook/domain/values/format';
import type { XeroProgress, XeroStatus } from '@stockbook/protocol/xero';
import { useDevice } from '@/services/device';
import { useFarmQuery } from '@/services/farm-query';
import type { Status } from '@/ui/theme';

/** A wait no longer than this is the ordinary pacing of a backlog. */
const SHORT_WAIT_MS = 90_000;

export interface SendingState {
  status: Status;
  title: string;
  message: string;
}

export const countTrades = (count: number, format: Format): string =>
  `${format.count(count)} ${plural(count, 'trade')}`;

function sendingState(
  { pending, failed, unsent, nextTryInMs = 0 }: XeroProgress,
  format: Format,
  nowMs: number,
): SendingState {
  if (pending > 0 && nextTryInMs > SHORT_WAIT_MS) {
    return {
      status: 'neutral',
      title: `${countTrades(pending, format)} waiting`,
      message: `Xero is busy or not answering. Sending carries on by itself at about ${format.time(nowMs + nextTryInMs)}.`,
    };
  }
  if (pending > 0) {
    const message = 'This carries on if you close the app.';
    return { status: 'neutral', title: `Sending ${countTrades(pending, format)}`, message };
  }
  if (failed > 0) {
    const message = 'Put right what is listed below, then press Send now.';
    return { status: 'error', title: `${countTrades(failed, format)} failed`, message };
  }
  if (unsent > 0) {
    const message = 'Reconciled here, and not yet in Xero.';
    return { status: 'neutral', title: `${countTrades(unsent, format)} ready to send`, message };
  }
  const message = 'Trades arrive as drafts, for you to approve in Xero.';
  return { status: 'good', title: 'Xero is up to date', message };
}

/** The one thing most worth knowing about a farm that is connected. */
export function useSendingState(status: XeroStatus | undefined): SendingState | undefined {
  const { format, now } = useDevice();
  const { settings, progress } = status ?? {};
  const { data: inOutbox } = useFarmQuery(
    ['xero-outbox', settings?.sendFrom],
    async (device, farmId) =>
      settings ? countTradesInOutbox(device, farmId, settings.sendFrom) : 0,
  );
  if (!progress || inOutbox === undefined) return undefined;
  return sendingState({ ...progress, unsent: progress.unsent + inOutbox }, format, now());
}
