import escapeHtml from 'escape-html';
import { STEPS } from './bookkeeper';
import type { HeldInvoice, Organisation } from './organisation';
import type { World } from './world';

const STYLE = `
  :root { color-scheme: light dark }
  body { font: 17px/1.45 system-ui, sans-serif; max-width: 70rem; margin: auto; padding: 16px }
  form { max-width: 28rem }
  label, button { display: block; box-sizing: border-box; width: 100%; padding: 12px; font: inherit }
  button { margin-top: 12px }
  table { width: 100%; border-collapse: collapse; font-size: 15px }
  th, td { padding: 8px; border-bottom: 1px solid GrayText; text-align: left; vertical-align: top }
  :is(th, td):nth-last-child(-n + 3) { text-align: right; white-space: nowrap }`;

function page(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${STYLE}</style>
    <main><h1>${title}</h1><p>This page stands in for Xero. No real books are touched.</p>
    ${bodyHtml}</main></html>`;
}

export function consentPage({ organisations }: World): string {
  const choices = organisations.map(
    ({ tenantId, name }, index) => `<label><input type="checkbox" name="tenantId"
      value="${tenantId}" ${index === 0 ? 'checked' : ''}> ${escapeHtml(name)}</label>`,
  );
  return page(
    'Stock Book wants access',
    `<form method="post"><fieldset><legend>Organisations</legend>${choices.join('')}</fieldset>
      <button name="decision" value="allow">Allow access</button>
      <button name="decision" value="deny">Cancel</button></form>`,
  );
}

const amount = (value: number): string => value.toLocaleString('en', { minimumFractionDigits: 2 });

const COLUMNS: Record<string, (invoice: HeldInvoice) => string[]> = {
  Date: (invoice) => [invoice.DateString.slice(0, 10)],
  Type: (invoice) => [invoice.Type, invoice.Status],
  Contact: (invoice) => [invoice.Contact.Name],
  Reference: (invoice) => [invoice.Reference || invoice.InvoiceNumber],
  Lines: ({ LineItems }) =>
    LineItems.map(
      ({ Description, Quantity, UnitAmount, AccountCode = 'no account' }) =>
        `${Description}: ${Quantity} × ${amount(UnitAmount)} (${AccountCode})`,
    ),
  Files: (invoice) => invoice.Attachments.map(({ FileName }) => FileName),
  Subtotal: (invoice) => [amount(invoice.SubTotal)],
  Tax: (invoice) => [amount(invoice.TotalTax)],
  Total: (invoice) => [`${amount(invoice.Total)} ${invoice.CurrencyCode}`],
};

function stepButtons({ InvoiceID, Status }: HeldInvoice): string {
  const buttons = Object.entries(STEPS)
    .filter(([, { from }]) => from.includes(Status))
    .map(([step]) => `<button formaction="/invoices/${InvoiceID}/${step}">${step}</button>`);
  return `<form method="post">${buttons.join('')}</form>`;
}

function invoiceTable({ name, invoices }: Organisation): string {
  const heading = `<h2>${escapeHtml(name)}</h2>`;
  if (invoices.length === 0) return `${heading}<p>No invoices yet.</p>`;
  const head = Object.keys(COLUMNS).map((column) => `<th>${column}</th>`);
  const rows = invoices.map((invoice) => {
    const cells = Object.values(COLUMNS).map((read) => read(invoice).map(escapeHtml).join('<br>'));
    return `<tr><td>${stepButtons(invoice)}</td><td>${cells.join('</td><td>')}</td></tr>`;
  });
  return `${heading}<table><tr><td></td>${head.join('')}</tr>${rows.reverse().join('')}</table>`;
}

export function invoicesPage({ organisations }: World): string {
  return page('Invoices received', organisations.map(invoiceTable).join(''));
}
