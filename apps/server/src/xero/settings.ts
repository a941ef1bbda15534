import { compareNames, nameKey } from '@stockbook/domain/model/setup';
import { RECORDS } from '@stockbook/domain/model/tables';
import { refuseAny } from '@stockbook/domain/values/refusal';
import type { XeroAccount, XeroChart, XeroSettings } from '@stockbook/protocol/xero';
import { sql } from 'kysely';
import { readRows } from '../farms/read-rows';
import type { Books } from './api/books';
import { proposeAccounts, usableAccounts } from './chart';
import { requireConnected, updateConnection, withBooks } from './connections';
import { takeBackIn } from './outstanding';
import { withdrawBefore } from './queue';
import type { XeroParts } from './service';

const ACCOUNT_FIELDS = ['salesAccount', 'purchasesAccount', 'feesAccount'] as const;

const TRADES_FOR_FEE_NAMES = 500;

const readAccounts = (books: Books): Promise<XeroAccount[]> =>
  books.accounts().then(usableAccounts);

async function readFeeNames({ db }: XeroParts, farmId: string): Promise<string[]> {
  const latest = sql`AND deleted_at IS NULL AND coalesce(fees, docket_fees) IS NOT NULL
    ORDER BY date DESC LIMIT ${TRADES_FOR_FEE_NAMES}`;
  const fees = (await readRows(db, farmId, RECORDS, latest)).flatMap((trade) => [
    ...(trade.fees ?? []),
    ...(trade.docketFees ?? []),
  ]);
  return [...new Map(fees.map(({ label }) => [nameKey(label), label])).values()].sort(compareNames);
}

export async function readChart(parts: XeroParts, farmId: string): Promise<XeroChart> {
  const accounts = await withBooks(parts, await requireConnected(parts.db, farmId), readAccounts);
  return {
    accounts,
    proposed: proposeAccounts(accounts),
    feeNames: await readFeeNames(parts, farmId),
  };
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
  const startedOn = connection.settings?.sendFrom ?? settings.sendFrom;
  if (settings.sendFrom > startedOn) await withdrawBefore(parts.db, farmId, settings.sendFrom);
  if (settings.sendFrom < startedOn)
    await takeBackIn(parts.db, farmId, settings.sendFrom, startedOn);
}
