import { createSetup } from '@stockbook/domain/model/setup';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import fc from 'fast-check';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { createInvoice } from '../../../../dev/xero/create-invoice';
import { findInvoices } from '../../../../dev/xero/find-invoices';
import { createOrganisation } from '../../../../dev/xero/organisation';
import { buildInvoice, exactFilter, markerOf, netCentsInXero } from './invoice';

const accounts = { salesAccount: '200', purchasesAccount: '300', feesAccount: '430' };
const setup = createSetup({
  farm: { currency: 'USD', weightUnit: 'lb' },
  stockTypes: [
    { id: 'steers', name: 'Steers', category: 'livestock' },
    { id: 'diesel', name: 'Diesel', category: 'other', unit: 'L' },
  ],
  locations: [],
  contacts: [],
});

const upTo = (max) => fc.integer({ min: 0, max });
const fee = fc.oneof(
  fc.record({ basis: fc.constant('percent'), valueE4: upTo(200_000) }),
  fc.record({ basis: fc.constantFrom('amount', 'perHead'), valueE4: upTo(9_000_000) }),
);
const stock = fc.oneof(
  upTo(99_999).map((head) => ({ stockTypeId: 'steers', quantityMilli: (head + 1) * 1000 })),
  upTo(9_999_999).map((milli) => ({ stockTypeId: 'diesel', quantityMilli: milli + 1 })),
);
const price = fc.oneof(
  fc.record({ totalCents: upTo(2_000_000_000) }),
  fc.record({ pricePerHeadE4: upTo(90_000_000) }),
  fc.record({ pricePerWeightE4: upTo(99_999), totalWeightMilli: upTo(999_999_999) }),
);
const docket = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom('sale', 'purchase'),
  reference: fc.string({ unit: 'binary', maxLength: 60 }),
  fees: fc.array(fee.map((each) => ({ ...each, label: 'Fee' }))),
});

test('any trade comes back from Xero at its net to the cent, and can be found again', () => {
  const taxes = fc.constantFrom('exclusive', 'inclusive', 'none');
  const arrivesExactly = fc.property(docket, stock, price, taxes, (docket, stock, price, tax) => {
    const record = { ...docket, ...stock, ...price, date: '2025-07-01' };
    const books = createOrganisation('Ranch', ['USD']);
    const request = buildInvoice(record, setup, { ...accounts, tax });
    const { invoice, errors } = createInvoice(books, request, { nowMs: 0, unitPlaces: 2 });
    expect(errors).toBeUndefined();
    expect(netCentsInXero(invoice, record)).toBe(tradeAmounts(record).netCents);
    expect(findInvoices(books.invoices, { where: exactFilter(request) }, false)).toEqual([invoice]);
  });
  fc.assert(arrivesExactly, { seed: 6, numRuns: 500 });
});

test('a price per head that is rounded would drift, which is why a lot goes as one', () => {
  const LineItems = [{ Description: '347 Steers', Quantity: 347, UnitAmount: 50_000 / 347 }];
  const request = { Type: 'ACCREC', Contact: { Name: 'Plains Meats' }, LineItems };
  const books = createOrganisation('Ranch', ['USD']);
  const { invoice } = createInvoice(books, request, { nowMs: 0, unitPlaces: 2 });
  expect(invoice.SubTotal).toBe(49_999.23);
});

test('the line says what was traded, at what weight and rate', () => {
  const weighed = { averageWeightMilli: 845_000, pricePerWeightE4: 2_485_000 };
  const sale = { id: v7(), kind: 'sale', stockTypeId: 'steers', quantityMilli: 144_000 };
  const record = { ...sale, ...weighed, perHundredweight: true };
  expect(buildInvoice(record, setup, accounts).LineItems).toEqual([
    {
      Description: '144 Steers, 121,680.0 lb live weight, at $248.50 per 100 lb',
      Quantity: 1,
      UnitAmount: 302_374.8,
      AccountCode: '200',
    },
  ]);
});

test('records made in the same millisecond have different markers', () => {
  const ids = Array.from({ length: 1000 }, () => v7({ msecs: 1 }));
  expect(new Set(ids.map(markerOf)).size).toBe(1000);
});
