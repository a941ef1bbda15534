import { E4, toNumber } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import type { XeroAccount, XeroChart } from '@stockbook/protocol/xero';
import type { Account, TaxRate } from './api/shapes';

const KINDS: Record<string, XeroAccount['kind']> = { REVENUE: 'income', EXPENSE: 'expense' };

/** The accounts that an invoice line can be coded to. */
export function usableAccounts(all: readonly Account[]): XeroAccount[] {
  const accounts = all.flatMap(({ Code, Name, Type, Class = '', Status, SystemAccount }) =>
    Code && Status === 'ACTIVE' && Type !== 'BANK' && !SystemAccount
      ? { code: Code, name: Name, kind: KINDS[Class] ?? 'other' }
      : [],
  );
  return accounts.sort((a, b) => a.code.localeCompare(b.code, 'en', { numeric: true }));
}

const APPLIES_TO: Partial<Record<string, keyof TaxRate>> = {
  REVENUE: 'CanApplyToRevenue',
  EXPENSE: 'CanApplyToExpenses',
  ASSET: 'CanApplyToAssets',
  LIABILITY: 'CanApplyToLiabilities',
  EQUITY: 'CanApplyToEquity',
};

/** Of the many types at 0%, these mean only that there is no tax, and not an export or an import. */
const PLAINLY_UNTAXED = ['EXEMPTOUTPUT', 'EXEMPTEXPENSES', 'NONE'];

export interface Chart {
  accounts: readonly Account[];
  taxRates: readonly TaxRate[];
}

/** The organisation's own code for a rate: the account's, or else what accounts like it use. */
export function taxTypeFor({ accounts, taxRates }: Chart, code: string, rateE4: number): string {
  const { Class = '', TaxType: own } = accounts.find(({ Code }) => Code === code) ?? {};
  const percent = toNumber(rateE4, E4);
  const fitting = taxRates
    .filter((rate) => rate.Status === 'ACTIVE' && Number(rate.EffectiveRate) === percent)
    .filter((rate) => String(rate[APPLIES_TO[Class] ?? 'CanApplyToAssets']) !== 'false')
    .map(({ TaxType }) => TaxType);
  const ofAlike = accounts.filter((each) => each.Class === Class).map(({ TaxType }) => TaxType);
  return (
    [own, ...PLAINLY_UNTAXED, ...ofAlike, ...fitting].find((type) =>
      fitting.includes(type ?? ''),
    ) ??
    refuse(
      '',
      `Xero has no tax rate of ${percent}% for account ${code}. Add one there, or correct the docket's.`,
    )
  );
}

/** Codes differ by organisation, so the defaults are guessed from names, likeliest first. */
export function proposeAccounts(accounts: readonly XeroAccount[]): XeroChart['proposed'] {
  const best = (kind: XeroAccount['kind'], ...names: RegExp[]): string | undefined => {
    const ofKind = accounts.filter((account) => account.kind === kind);
    const named = names.flatMap((name) => ofKind.filter((account) => name.test(account.name)));
    return (named[0] ?? ofKind[0])?.code;
  };
  return {
    salesAccount: best('income', /stock.*sales|sales.*stock/i, /^sales$/i, /sales/i),
    purchasesAccount: best(
      'expense',
      /stock.*purchases|purchases.*stock/i,
      /^purchases$|cost of (goods|sales)/i,
      /purchases/i,
    ),
    feesAccount: best('expense', /commission|selling|levies/i, /freight|cartage/i, /general/i),
  };
}
