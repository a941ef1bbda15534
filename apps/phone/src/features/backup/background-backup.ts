import { wasCutShort } from '@stockbook/device/backup/schedule';
import { holdAccount } from '@/services/open-account';
import type { Services } from '@/services/services';
import { backupsOf } from './backups-context';

/** Backs up whatever is due, with or without a screen. False when something is left to retry. */
export async function backUpInBackground(services: Services): Promise<boolean> {
  const session = await services.session;
  const accountId = session.stored.current()?.accountId;
  if (!accountId) return true;
  const { account, release } = holdAccount(services, accountId);
  try {
    const backups = backupsOf((await account).device, session.apiFor(accountId), services);
    return !(await backups.backUpWhatIsDue()).some(wasCutShort);
  } catch {
    return false;
  } finally {
    await release();
  }
}
