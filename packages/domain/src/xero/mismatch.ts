import type { Lines } from '../dockets/docket';
import type { StockRecord } from '../model/record';
import type { XeroInvoice } from '../model/record-fields/xero';
import { nameKey, type Setup } from '../model/setup';
import type { Format } from '../values/format';
import { invoiceContent, settlesItsTax, signOn } from './invoice-content';

/** Why Xero's copy of a docket that was sent is not right. */
export interface Mismatch {
  title: string;
  message: string;
  /** What the user can ask for from here. */
  mend?: 'update' | 'again';
}

type Line = XeroInvoice['lines'][number];

export function contactNameFor({ kind, contactId }: StockRecord, setup: Setup): string {
  const fallback = kind === 'sale' ? 'Unnamed stock buyer' : 'Unnamed stock seller';
  return (setup.contact(contactId)?.name ?? fallback).replace(/\s+/g, ' ').trim();
}

const wording = ({ description }: Line): string => description.replace(/[\d.,]/g, '');

/** A line that was reworded in Xero is compared by its amount alone. */
function sameLines(ours: readonly Line[], theirs: readonly Line[]): boolean {
  const amounts = (lines: readonly Line[]): string =>
    String(lines.map(({ cents }) => cents).sort());
  const hasOtherFigures = (line: Line): boolean =>
    ours.some(
      (own) => wording(own).includes(wording(line)) || wording(line).includes(wording(own)),
    ) &&
    /\d/.test(line.description) &&
    !ours.some((own) => own.description === line.description);
  return amounts(ours) === amounts(theirs) && !theirs.some(hasOtherFigures);
}

function differences(docket: Lines, setup: Setup, format: Format): string[] {
  const [first] = docket;
  const held = first.xeroCopy?.invoice;
  const { date, lines, payableCents } = invoiceContent(docket, setup);
  const money = (cents: number): string => format.money(cents, setup.farm.currency);
  const heldCents =
    held && settlesItsTax(first)
      ? signOn(held.document, first) * held.totalCents
      : (first.xeroNetCents ?? payableCents);
  const found: string[] = [];
  if (heldCents !== payableCents) {
    found.push(`Xero has ${money(heldCents)}, and this comes to ${money(payableCents)}.`);
  } else if (held && !sameLines(lines, held.lines)) {
    found.push('The total is the same, but its lines are not.');
  }
  if (!held) return found;

  if (held.date !== date) found.push(`Xero has it on ${format.day(held.date)}.`);
  const sameContact =
    nameKey(held.contactName) === nameKey(contactNameFor(first, setup)) ||
    (held.contactId && setup.contact(held.contactId) === setup.contact(first.contactId));
  if (!sameContact) found.push(`Xero has it under ${held.contactName}.`);
  return found;
}

export function isLiveInXero({ xeroId, xeroCopy }: StockRecord): boolean {
  return (
    xeroId !== undefined && ['draft', 'approved', 'paid'].includes(xeroCopy?.status ?? 'draft')
  );
}

/**
 * `sent` is the line that the docket was sent under, and `docket` its lines today, which may be
 * none. `tenantId` is the organisation that the farm now uses, where that is known.
 */
export function xeroMismatch(
  sent: StockRecord,
  docket: readonly StockRecord[],
  { setup, format, tenantId }: { setup: Setup; format: Format; tenantId?: string },
): Mismatch | undefined {
  if (!sent.xeroId) return undefined;
  const { status, organisation = '', tenantId: holder = tenantId } = sent.xeroCopy ?? {};
  const elsewhere = tenantId !== undefined && holder !== tenantId;
  const [first, ...others] = docket;
  if (!first) {
    const why = sent.deletedAt ? 'It was deleted here' : 'It is now a line of another docket';
    const message = `${why}. Delete or void its own copy in Xero.`;
    return isLiveInXero(sent) && !elsewhere ? { title: 'Still in Xero', message } : undefined;
  }
  if (status === 'deleted' || status === 'voided') {
    const title = status === 'deleted' ? 'Deleted in Xero' : 'Voided in Xero';
    return { title, message: 'It is no longer in the books.', mend: 'again' };
  }
  if (status === 'missing' || elsewhere) {
    const message =
      status === 'missing' ? `${organisation} does not have it.` : `It went to ${organisation}.`;
    return { title: 'Sent to other books', message, mend: 'again' };
  }
  const found = differences([first, ...others], setup, format);
  if (found.length === 0) return undefined;
  const title = 'Differs from Xero';
  return (status ?? 'draft') === 'draft'
    ? { title, message: found.join(' '), mend: 'update' }
    : { title, message: `${found.join(' ')} It is no longer a draft, so change it in Xero.` };
}
