import type { StockRecord } from '@stockbook/domain/model/record';
import type { XeroCopy } from '@stockbook/domain/model/record-fields/xero';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { signOn } from '@stockbook/domain/xero/invoice-content';
import type { ServerFields } from '../farms/server-fields';
import type { Invoice } from './api/shapes';
import type { ChosenConnection } from './connections';

const STATUSES: Partial<Record<string, XeroCopy['status']>> = {
  DRAFT: 'draft',
  PAID: 'paid',
  DELETED: 'deleted',
  VOIDED: 'voided',
};

export const toCents = (amount: number | string = 0): number => Math.round(Number(amount) * 100);

export function isLive({ Status }: Invoice): boolean {
  return Status !== 'DELETED' && Status !== 'VOIDED';
}

/** What the book keeps of an invoice. `contactIds` are the farm's contacts that Xero's stands for. */
export function heldCopy(
  invoice: Invoice,
  record: StockRecord,
  { tenant_id, organisation_name }: ChosenConnection,
  contactIds: readonly string[] = [],
): ServerFields {
  const document = invoice.Type === 'ACCREC' ? 'invoice' : 'bill';
  const status = STATUSES[invoice.Status] ?? 'approved';
  const date = invoice.DateString.slice(0, 10);
  const paidAt = Number(invoice.FullyPaidOnDate?.match(/\d+/)?.[0] ?? Date.parse(date));
  const net = invoice.LineAmountTypes === 'Inclusive' ? invoice.Total : invoice.SubTotal;
  const copy: XeroCopy = {
    tenantId: tenant_id,
    organisation: organisation_name ?? '',
    status,
    paidOn: status === 'paid' ? new Date(paidAt).toISOString().slice(0, 10) : undefined,
    invoice: {
      document,
      date,
      contactName: invoice.Contact?.Name ?? '',
      contactId: contactIds.find((id) => id === record.contactId) ?? contactIds[0],
      lines: invoice.LineItems.flatMap(({ Description = '', LineAmount }) =>
        LineAmount === undefined ? [] : { description: Description, cents: toCents(LineAmount) },
      ),
      totalCents: toCents(invoice.Total),
      dueCents: toCents(invoice.AmountDue ?? invoice.Total),
    },
  };
  return {
    id: record.id,
    xeroId: invoice.InvoiceID,
    xeroNetCents: signOn(document, record) * toCents(net) + 0,
    xeroCopy: withoutUndefined(copy),
  };
}
