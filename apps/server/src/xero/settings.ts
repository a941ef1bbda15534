import { refuseAny } from '@stockbook/domain/values/refusal';
import type { XeroChart, XeroSettings } from '@stockbook/protocol/xero';
import { proposeAccounts, readAccounts } from './chart';
import { requireConnected, updateConnection, withBooks } from './connections';
import { withdrawBefore } from './queue';
import type { XeroParts } from './service';

const ACCOUNT_FIELDS = ['salesAccount', 'purchasesAccount', 'feesAccount'] as const;

export async function readChart(parts: XeroParts, farmId: string): Promise<XeroChart> {
  const accounts = await withBooks(parts, await requireConnected(parts.db, farmId), readAccounts);
  return { accounts, proposed: proposeAccounts(accounts) };
}

export async function saveSettings(
  parts: XeroParts,
  farmId: string,
  settings: XeroSettings,
): Promise<void> {
  const connection = await requireConnected(parts.db, farmId);
  const changed = ACCOUNT_FIELDS.filter(
    (field) => settings[field] !== connection.settings?.[field],
  );
  const accounts = changed.length > 0 ? await withBooks(parts, connection, readAccounts) : [];
  refuseAny(
    changed
      .filter((field) => !accounts.some(({ code }) => code === settings[field]))
      .map((field) => ({ field, message: `Xero has no account ${settings[field]} in use.` })),
  );
  await updateConnection(parts.db, farmId, { settings: JSON.stringify(settings) });
  if (connection.settings && settings.sendFrom > connection.settings.sendFrom) {
    await withdrawBefore(parts.db, farmId, settings.sendFrom);
  }
}
