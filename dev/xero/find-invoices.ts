import type { HeldInvoice } from './organisation';

export type Query = Record<string, string | undefined>;

const CLAUSE = '(Type|Reference|InvoiceNumber)=="([^"\\\\]*)"';
const WHERE = new RegExp(`^${CLAUSE}( AND ${CLAUSE})*$`);

/** Gives undefined for a `where` filter that cannot be read. */
export function findInvoices(
  invoices: readonly HeldInvoice[],
  { where = '', searchTerm, IDs }: Query,
  searchesMidText: boolean,
): HeldInvoice[] | undefined {
  if (where && !WHERE.test(where)) return undefined;
  const clauses = [...where.matchAll(new RegExp(CLAUSE, 'g'))];
  const term = searchTerm?.toLowerCase();
  const hasTerm = (text: string): boolean => {
    const at = text.toLowerCase().indexOf(term ?? '');
    return searchesMidText ? at >= 0 : at === 0;
  };
  return invoices.filter(
    (invoice) =>
      clauses.every(([, field, value]) => invoice[field as keyof HeldInvoice] === value) &&
      (!term || hasTerm(invoice.Reference) || hasTerm(invoice.InvoiceNumber)) &&
      (!IDs || IDs.split(',').includes(invoice.InvoiceID)),
  );
}
