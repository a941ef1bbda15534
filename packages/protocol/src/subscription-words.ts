import { localDay } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import type { Plan, Subscription } from './billing';

/** What a subscription adds. Each icon is named as Material Community Icons has it. */
export const PAID_FEATURES = [
  {
    icon: 'cloud-download-outline',
    title: 'Restore',
    detail: 'Bring your farms onto a new or second device',
  },
  {
    icon: 'file-export-outline',
    title: 'PDF and CSV',
    detail: 'Every report, ready for the accountant or the bank',
  },
  {
    icon: 'swap-horizontal',
    title: 'Xero',
    detail: 'Reconciled sales and purchases sent as drafts',
  },
] as const;

export interface StandingWords {
  word: string;
  sentence: string;
  status: 'neutral' | 'good' | 'attention';
}

/** Where a subscription stands, in the same words on the phone and the website. */
export function describeSubscription(subscription: Subscription, format: Format): StandingWords {
  const { billing, status, currentPeriodEnd, endsAtPeriodEnd } = subscription;
  const on = currentPeriodEnd ? ` on ${format.day(localDay(currentPeriodEnd))}` : '';
  if (!billing) {
    return { word: 'Included', sentence: 'Every feature is open on this server.', status: 'good' };
  }
  switch (status) {
    case 'active':
      return {
        word: 'Active',
        sentence: endsAtPeriodEnd
          ? `It ends${on}, and will not renew.`
          : `It renews${on || ' by itself'}.`,
        status: 'good',
      };
    case 'past_due':
      return {
        word: 'Payment overdue',
        sentence: 'The last payment did not go through. Your records are all still here.',
        status: 'attention',
      };
    case 'canceled':
      return {
        word: 'Cancelled',
        sentence: 'Your records are all still here, and still backed up.',
        status: 'neutral',
      };
    case 'none':
      return {
        word: 'Not subscribed',
        sentence: 'Recording, reports and backup are always free.',
        status: 'neutral',
      };
  }
}

/** "$149.00" and "a year". */
export function describePlan(plan: Plan, { locale }: Format): { price: string; period: string } {
  const { amountMinor, decimals, currency, interval, intervalCount } = plan;
  const amount = amountMinor / 10 ** decimals;
  // Unlike a farm's money, this may be foreign to the reader, and may have no cents.
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    ...(!Number.isInteger(amount) && { minimumFractionDigits: decimals }),
  });
  return {
    price: money.format(amount),
    period: intervalCount === 1 ? `a ${interval}` : `every ${intervalCount} ${interval}s`,
  };
}
