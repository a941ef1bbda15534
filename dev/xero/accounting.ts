import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { findInvoices } from './find-invoices';
import { Gate, problem, type Work } from './gate';
import { type Outcome, saveInvoice } from './save-invoice';
import type { Answer, World } from './world';

const PAGE_SIZE = 100;
const MOST_ATTACHMENTS = 10;
const MOST_ATTACHMENT_BYTES = 10_000_000;

const batchSchema = type({ Invoices: 'unknown[]' });

const messages = (texts: string[]): { Message: string }[] => texts.map((Message) => ({ Message }));

const ok = (body: unknown): Answer => ({ status: 200, body });

const NOT_FOUND = { status: 404, body: "The resource you're looking for cannot be found" };

function validationException(errors: string[]): Answer {
  const body = {
    ErrorNumber: 10,
    Type: 'ValidationException',
    Message: 'A validation exception occurred',
    Elements: [{ ValidationErrors: messages(errors) }],
  };
  return { status: 400, body };
}

function verdict(outcome: Outcome): object {
  if ('invoice' in outcome) {
    const Warnings = messages(outcome.warnings);
    return { ...outcome.invoice, StatusAttributeString: 'OK', HasErrors: false, Warnings };
  }
  // One of Xero's own examples has an id, HasErrors false and ERROR together.
  return {
    InvoiceID: randomUUID(),
    StatusAttributeString: 'ERROR',
    HasErrors: false,
    ValidationErrors: messages(outcome.errors),
  };
}

const saveInvoices =
  (world: World): Work =>
  (organisation, { body, query, params }) => {
    const before = organisation.invoices.find(({ InvoiceID }) => InvoiceID === params.invoiceId);
    if (params.invoiceId && !before) return NOT_FOUND;
    const circumstances = { nowMs: world.now(), unitPlaces: query.unitdp === '4' ? 4 : 2 } as const;
    const sent = batchSchema.allows(body) ? body.Invoices : [body];
    const outcomes = sent.map((invoice) =>
      saveInvoice(organisation, invoice, circumstances, before),
    );
    const errors = outcomes.flatMap((outcome) => ('errors' in outcome ? outcome.errors : []));
    if (errors.length > 0 && query.summarizeErrors !== 'false') return validationException(errors);
    return ok({ Invoices: outcomes.map(verdict) });
  };

const getInvoices =
  ({ now, search }: World): Work =>
  ({ invoices }, { query, headers }) => {
    const found = findInvoices(invoices, query, search.midText);
    if (!found) return problem(400, 'The where filter could not be parsed.');
    const searchableUntil = query.IDs ? Infinity : now() - search.lagMs;
    // It has no zone, and is read as UTC.
    const since = Date.parse(`${headers['if-modified-since'] ?? '1970-01-01T00:00:00'}Z`);
    if (Number.isNaN(since)) return problem(400, 'If-Modified-Since could not be parsed.');
    const all = found.filter(({ UpdatedDateUTCString }) => {
      const changedAt = Date.parse(UpdatedDateUTCString);
      return changedAt >= since && changedAt <= searchableUntil;
    });
    if (query.order === 'InvoiceID') all.sort((a, b) => a.InvoiceID.localeCompare(b.InvoiceID));
    // Only a request for a page gets the lines.
    if (!query.page) return ok({ Invoices: all.map((invoice) => ({ ...invoice, LineItems: [] })) });
    return ok({ Invoices: all.slice((Number(query.page) - 1) * PAGE_SIZE).slice(0, PAGE_SIZE) });
  };

const attachments: Work = ({ invoices }, { params, headers, body }) => {
  const invoice = invoices.find(({ InvoiceID }) => InvoiceID === params.invoiceId);
  if (!invoice) return NOT_FOUND;
  const { fileName: FileName } = params;
  if (!FileName) return ok({ Attachments: invoice.Attachments });
  if (!Buffer.isBuffer(body) || body.length === 0 || body.length > MOST_ATTACHMENT_BYTES) {
    return validationException(['The file is empty or too large']);
  }
  if (invoice.Attachments.length >= MOST_ATTACHMENTS) {
    return validationException(['The document already has the most attachments allowed']);
  }
  const added = { FileName, MimeType: headers['content-type'] ?? '', ContentLength: body.length };
  invoice.Attachments.push(added);
  invoice.HasAttachments = true;
  return ok({ Attachments: [added] });
};

export function serveAccounting(app: FastifyInstance, world: World): void {
  const gate = new Gate(world);
  const route = (
    method: 'GET' | 'PUT' | 'POST',
    path: string,
    scopes: string,
    work: Work,
  ): void => {
    const handler = gate.guard(scopes.split(' '), work);
    app.route({ method, url: `/api.xro/2.0/${path}`, handler });
  };
  route('GET', 'Accounts', 'settings.read', ({ accounts }) => ok({ Accounts: accounts }));
  route('GET', 'TaxRates', 'settings.read', ({ taxRates }) => ok({ TaxRates: taxRates }));
  route('GET', 'Currencies', 'settings.read', ({ currencies }) =>
    ok({ Currencies: currencies.map((Code) => ({ Code })) }),
  );
  route('GET', 'Invoices', 'invoices', getInvoices(world));
  route('PUT', 'Invoices', 'invoices contacts', saveInvoices(world));
  route('POST', 'Invoices/:invoiceId', 'invoices contacts', saveInvoices(world));
  route('GET', 'Invoices/:invoiceId/Attachments', 'attachments', attachments);
  route('PUT', 'Invoices/:invoiceId/Attachments/:fileName', 'attachments', attachments);
}
