import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { createInvoice, type Outcome } from './create-invoice';
import { findInvoices } from './find-invoices';
import { Gate, problem, type Work } from './gate';
import type { Answer, World } from './world';

const MOST_ATTACHMENTS = 10;
const MOST_ATTACHMENT_BYTES = 10_000_000;

const batchSchema = type({ Invoices: 'unknown[]' });

const messages = (texts: string[]): { Message: string }[] => texts.map((Message) => ({ Message }));

const ok = (body: unknown): Answer => ({ status: 200, body });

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

const putInvoices =
  (world: World): Work =>
  (organisation, { body, query }) => {
    const circumstances = { nowMs: world.now(), unitPlaces: query.unitdp === '4' ? 4 : 2 } as const;
    const sent = batchSchema.allows(body) ? body.Invoices : [body];
    const outcomes = sent.map((invoice) => createInvoice(organisation, invoice, circumstances));
    const errors = outcomes.flatMap((outcome) => ('errors' in outcome ? outcome.errors : []));
    if (errors.length > 0 && query.summarizeErrors !== 'false') return validationException(errors);
    return ok({ Invoices: outcomes.map(verdict) });
  };

const getInvoices =
  ({ now, search }: World): Work =>
  ({ invoices }, { query }) => {
    const found = findInvoices(invoices, query, search.midText);
    if (!found) return problem(400, 'The where filter could not be parsed.');
    const searchableUntil = query.IDs ? Infinity : now() - search.lagMs;
    const Invoices = found.filter(
      (invoice) => Date.parse(invoice.UpdatedDateUTCString) <= searchableUntil,
    );
    return ok({ Invoices });
  };

const attachments: Work = ({ invoices }, { params, headers, body }) => {
  const invoice = invoices.find(({ InvoiceID }) => InvoiceID === params.invoiceId);
  if (!invoice) return { status: 404, body: "The resource you're looking for cannot be found" };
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
  const route = (method: 'GET' | 'PUT', path: string, scopes: string, work: Work): void => {
    const handler = gate.guard(scopes.split(' '), work);
    app.route({ method, url: `/api.xro/2.0/${path}`, handler });
  };
  route('GET', 'Accounts', 'settings.read', ({ accounts }) => ok({ Accounts: accounts }));
  route('GET', 'Currencies', 'settings.read', ({ currencies }) =>
    ok({ Currencies: currencies.map((Code) => ({ Code })) }),
  );
  route('GET', 'Invoices', 'invoices', getInvoices(world));
  route('PUT', 'Invoices', 'invoices contacts', putInvoices(world));
  route('GET', 'Invoices/:invoiceId/Attachments', 'attachments', attachments);
  route('PUT', 'Invoices/:invoiceId/Attachments/:fileName', 'attachments', attachments);
}
