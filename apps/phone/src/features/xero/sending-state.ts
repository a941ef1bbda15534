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

function sendingState(
  progress: XeroProgress,
  hasUnsentChanges: boolean,
  format: Format,
  nowMs: number,
): SendingState {
  const {
    pending,
    failed,
    unsent,
    mismatched,
    early,
    imported,
    checkedAt,
    nextTryInMs = 0,
  } = progress;
  if (pending > 0 && nextTryInMs > SHORT_WAIT_MS) {
    return {
      status: 'neutral',
      title: `${format.counted(pending, 'trade')} waiting`,
      message: `Xero is busy or not answering. Sending carries on by itself at about ${format.time(nowMs + nextTryInMs)}.`,
    };
  }
  if (pending > 0) {
    const message = 'This carries on if you close the app.';
    return { status: 'neutral', title: `Sending ${format.counted(pending, 'trade')}`, message };
  }
  if (failed > 0) {
    const message = 'Put right what is listed below, then press Send now.';
    return { status: 'error', title: `${format.counted(failed, 'trade')} failed`, message };
  }
  if (mismatched > 0) {
    const title = `${format.counted(mismatched, 'trade')} ${plural(mismatched, 'does', 'do')} not match Xero`;
    return { status: 'attention', title, message: 'Open each one to put it right.' };
  }
  if (unsent > 0) {
    const message = 'Reconciled here, and not yet in Xero.';
    return {
      status: 'neutral',
      title: `${format.counted(unsent, 'trade')} ready to send`,
      message,
    };
  }
  if (early + imported > 0) {
    const message = 'Send them, or say that they are in the books already.';
    return {
      status: 'attention',
      title: `${format.counted(early + imported, 'trade')} not sent`,
      message,
    };
  }
  if (hasUnsentChanges) {
    const message = 'They are compared with Xero after the next backup.';
    return { status: 'neutral', title: 'Trades have changed here', message };
  }
  if (progress.checking || !checkedAt) {
    const message = 'For what has been paid, changed or deleted there.';
    return { status: 'neutral', title: 'Checking Xero', message };
  }
  const message = `Last checked ${format.moment(checkedAt)}.`;
  return { status: 'good', title: 'Xero is up to date', message };
}

/** The one thing most worth knowing about a farm that is connected. */
export function useSendingState(status: XeroStatus | undefined): SendingState | undefined {
  const { format, now } = useDevice();
  const { settings, progress } = status ?? {};
  const { data: inOutbox } = useFarmQuery(
    ['xero-outbox', settings?.sendFrom],
    async (device, farmId) =>
      settings ? countTradesInOutbox(device, farmId, settings.sendFrom) : null,
  );
  if (!progress || !inOutbox) return undefined;
  return sendingState(
    { ...progress, unsent: progress.unsent + inOutbox.due },
    inOutbox.changed > 0,
    format,
    now(),
  );
}
