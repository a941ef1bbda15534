import { refuseAny } from '@stockbook/domain/values/refusal';
import type { XeroChart, XeroSettings } from '@stockbook/protocol/xero';
import { proposeAccounts, readAccounts } from './chart';
import { requireConnected, updateLink, withBooks } from './links';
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
  const link = await requireConnected(parts.db, farmId);
  const changed = ACCOUNT_FIELDS.filter((field) => settings[field] !== link.settings?.[field]);
  const accounts = changed.length > 0 ? await withBooks(parts, link, readAccounts) : [];
  refuseAny(
    changed
      .filter((field) => !accounts.some(({ code }) => code === settings[field]))
      .map((field) => ({ field, message: `Xero has no account ${settings[field]} in use.` })),
  );
  await updateLink(parts.db, farmId, { settings: JSON.stringify(settings) });
  if (link.settings && settings.sendFrom > link.settings.sendFrom) {
    await withdrawBefore(parts.db, farmId, settings.sendFrom);
  }
}
