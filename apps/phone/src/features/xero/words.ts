import type { XeroAccount, XeroSettings } from '@stockbook/protocol/xero';
import type { Option } from '@/ui/option';

export const TAX_OPTIONS: Option<XeroSettings['tax']>[] = [
  { value: 'exclusive', label: 'Prices are before tax', detail: 'Xero adds GST or VAT on top' },
  { value: 'inclusive', label: 'Prices include tax', detail: 'Xero works out the tax within them' },
  { value: 'none', label: 'There is no tax', detail: 'Not registered, or none applies' },
];

const ACCOUNT_KINDS = { income: 'Income', expense: 'Expense', other: 'Balance sheet' };

/** The whole chart, with the likely kind of account first. */
export function accountOptions(
  accounts: readonly XeroAccount[],
  likely: XeroAccount['kind'],
): Option[] {
  return [...accounts]
    .sort((a, b) => Number(b.kind === likely) - Number(a.kind === likely))
    .map(({ code, name, kind }) => ({
      value: code,
      label: `${code} · ${name}`,
      detail: ACCOUNT_KINDS[kind],
    }));
}

/** For something that may have an account of its own. The value '' is the usual one. */
export function ownAccountOptions(
  accounts: readonly XeroAccount[],
  likely: XeroAccount['kind'],
  usualCode?: string,
): Option[] {
  const options = accountOptions(accounts, likely);
  const usual = options.find(({ value }) => value === usualCode)?.label;
  return [{ value: '', label: usual ? `Usual (${usual})` : 'Usual' }, ...options];
}
