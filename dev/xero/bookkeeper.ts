import type { HeldInvoice } from './organisation';

/** What someone working in Xero can do to an invoice, and from which states. */
export const STEPS = {
  Approve: { from: ['DRAFT', 'SUBMITTED'], to: 'AUTHORISED' },
  Delete: { from: ['DRAFT', 'SUBMITTED'], to: 'DELETED' },
  Pay: { from: ['AUTHORISED'], to: 'PAID' },
  Void: { from: ['AUTHORISED'], to: 'VOIDED' },
};

export type Step = keyof typeof STEPS;

export function takeStep(invoice: HeldInvoice, step: Step, nowMs: number): void {
  const { from, to } = STEPS[step];
  if (!from.includes(invoice.Status))
    throw new Error(`${step} is not for a ${invoice.Status} invoice.`);
  invoice.Status = to;
  invoice.UpdatedDateUTCString = new Date(nowMs).toISOString();
  // Nothing is due on a voided invoice either, so only the status tells it from a paid one.
  if (to !== 'AUTHORISED') invoice.AmountDue = 0;
  const midnight = Date.parse(invoice.UpdatedDateUTCString.slice(0, 10));
  if (to === 'PAID') invoice.FullyPaidOnDate = `/Date(${midnight}+0000)/`;
}
