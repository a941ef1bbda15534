import type { XeroAccount, XeroChart } from '@stockbook/protocol/xero';
import type { Books } from './api/books';

const KINDS: Record<string, XeroAccount['kind']> = { REVENUE: 'income', EXPENSE: 'expense' };

/** The accounts that an invoice line can be coded to. */
export async function readAccounts(books: Books): Promise<XeroAccount[]> {
  const accounts = (await books.accounts()).flatMap(
    ({ Code, Name, Type, Class = '', Status, SystemAccount }) =>
      Code && Status === 'ACTIVE' && Type !== 'BANK' && !SystemAccount
        ? { code: Code, name: Name, kind: KINDS[Class] ?? 'other' }
        : [],
  );
  return accounts.sort((a, b) => a.code.localeCompare(b.code, 'en', { numeric: true }));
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
