import { XeroConnectionLost, XeroRejection, XeroUnavailable } from './errors';
import { bodyOf, joinMessages, reasonOf, unexpected, type XeroReply } from './http';
import {
  type Account,
  accountsSchema,
  attachmentsSchema,
  currenciesSchema,
  type Invoice,
  invoicesSchema,
  type NewInvoice,
  type TaxRate,
  taxRatesSchema,
  verdictsSchema,
} from './shapes';
import { callAs, listOrganisations, type UserRequest, type XeroUser } from './user';

/** Sending stops short of each limit, so that a record is not cut off and settings still load. */
const ALLOWANCES = [
  { header: 'x-daylimit-remaining', reserve: 25, restMs: 3_600_000 },
  { header: 'x-minlimit-remaining', reserve: 8, restMs: 60_000 },
  { header: 'x-appminlimit-remaining', reserve: 100, restMs: 60_000 },
];

export const INVOICES_PER_PAGE = 100;

/** One organisation's Accounting API. */
export class Books {
  /** How long to leave the organisation alone, going by what the last reply said was left. */
  restMs = 0;

  constructor(
    private readonly user: XeroUser,
    readonly tenantId: string,
  ) {}

  async accounts(): Promise<Account[]> {
    return bodyOf(await this.call('Accounts'), accountsSchema).Accounts;
  }

  async taxRates(): Promise<TaxRate[]> {
    return bodyOf(await this.call('TaxRates'), taxRatesSchema).TaxRates;
  }

  async currencies(): Promise<string[]> {
    const { Currencies } = bodyOf(await this.call('Currencies'), currenciesSchema);
    return Currencies.map(({ Code }) => Code);
  }

  async findInvoices(
    filter: { where: string } | { searchTerm: string } | { IDs: string },
  ): Promise<Invoice[]> {
    const query = new URLSearchParams({ ...filter, page: '1' });
    return bodyOf(await this.call(`Invoices?${query.toString()}`), invoicesSchema).Invoices;
  }

  /** A page of the invoices that this app made. In id order, a change meanwhile hides none. */
  async ownInvoices(page: number, changedSinceMs?: number): Promise<Invoice[]> {
    const since = changedSinceMs && new Date(changedSinceMs).toISOString().slice(0, 19);
    const reply = await this.call(`Invoices?createdByMyApp=true&order=InvoiceID&page=${page}`, {
      headers: since ? { 'if-modified-since': since } : {},
    });
    return reply.status === 304 ? [] : bodyOf(reply, invoicesSchema).Invoices;
  }

  /** PUT, because POST would overwrite an invoice that has the same number. */
  createInvoice(invoice: NewInvoice, idempotencyKey: string): Promise<Invoice> {
    return this.saveInvoice('PUT', 'Invoices', invoice, { 'idempotency-key': idempotencyKey });
  }

  /** Replaces every line. It says DRAFT, which Xero refuses for one that has just been approved. */
  updateDraft(invoiceId: string, invoice: NewInvoice): Promise<Invoice> {
    return this.saveInvoice('POST', `Invoices/${invoiceId}`, invoice);
  }

  async attachmentNames(invoiceId: string): Promise<string[]> {
    const reply = await this.call(`Invoices/${invoiceId}/Attachments`);
    return bodyOf(reply, attachmentsSchema).Attachments.map(({ FileName }) => FileName);
  }

  async attach(invoiceId: string, fileName: string, file: Blob): Promise<void> {
    const path = `Invoices/${invoiceId}/Attachments/${encodeURIComponent(fileName)}`;
    await this.call(path, { method: 'PUT', body: file });
  }

  private async saveInvoice(
    method: string,
    path: string,
    invoice: NewInvoice,
    headers: Record<string, string> = {},
  ): Promise<Invoice> {
    const reply = await this.call(`${path}?summarizeErrors=false`, {
      method,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ Invoices: [invoice] }),
    });
    const [verdict] = bodyOf(reply, verdictsSchema).Invoices;
    const errors = verdict?.ValidationErrors ?? [];
    if (verdict?.StatusAttributeString === 'ERROR' || verdict?.HasErrors || errors.length > 0) {
      throw new XeroRejection(joinMessages(errors));
    }
    const [saved] = bodyOf(reply, invoicesSchema).Invoices;
    if (!saved) throw unexpected(reply);
    return saved;
  }

  private async call(path: string, request: UserRequest = {}): Promise<XeroReply> {
    const reply = await callAs(this.user, `/api.xro/2.0/${path}`, {
      ...request,
      headers: { ...request.headers, 'xero-tenant-id': this.tenantId },
    });
    const nearlySpent = ALLOWANCES.find(
      ({ header, reserve }) => Number(reply.headers.get(header) ?? Infinity) < reserve,
    );
    this.restMs = nearlySpent?.restMs ?? 0;
    if (reply.status >= 400) throw await this.explain(reply);
    return reply;
  }

  private async explain(reply: XeroReply): Promise<Error> {
    if (reply.status === 403 || reply.status === 404) {
      const organisations = await listOrganisations(this.user);
      if (!organisations.some(({ tenantId }) => tenantId === this.tenantId)) {
        return new XeroConnectionLost('This organisation was disconnected in Xero.');
      }
    }
    if (reply.status === 403) {
      return new XeroRejection('The Xero user who connected this farm is not allowed to do this.');
    }
    const reason = reasonOf(reply);
    // A key that Xero knows with another body means that a forgotten request may have landed.
    return /idempoten/i.test(reason) ? new XeroUnavailable(reason) : new XeroRejection(reason);
  }
}
