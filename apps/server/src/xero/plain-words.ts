import { createFormat } from '@stockbook/domain/values/format';

const format = createFormat('en');

const ADVICE: [reason: RegExp, advice: string][] = [
  [/lock date/i, 'Xero’s books are locked for this date. Ask your accountant to unlock them.'],
  [/valid status/i, 'It is no longer a draft, so change it in Xero.'],
  [/currency/i, 'Xero does not use this farm’s currency. Add it in Xero’s currency settings.'],
  [/contact/i, 'Xero could not use the contact. Check it in Xero, then try again.'],
  [/taxtype/i, 'Xero could not use a tax rate with that account. Choose another in Xero settings.'],
  [/account code/i, 'Xero could not use an account. Choose another in Xero settings.'],
];

/** What to do about a rejection, where that is known, and then Xero's own words. */
export function explainRejection(reason: string): string {
  if (!reason) return 'Xero turned this down, and gave no reason.';
  const [, advice = 'Xero turned this down.'] = ADVICE.find(([known]) => known.test(reason)) ?? [];
  return `${advice} Xero said: “${reason}”`;
}

export function explainMismatch(xeroCents: number, cents: number, currency: string): string {
  const [theirs, ours] = [format.money(xeroCents, currency), format.money(cents, currency)];
  return `Xero made the draft for ${theirs}, but it should be ${ours}. Correct the draft in Xero.`;
}
