import { docketAmounts } from '@stockbook/domain/dockets/amounts';
import { bindLines } from '@stockbook/domain/dockets/docket';
import { createSetup } from '@stockbook/domain/model/setup';
import { createFormat } from '@stockbook/domain/values/format';
import { xeroMismatch } from '@stockbook/domain/xero/mismatch';
import fc from 'fast-check';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { findInvoices } from '../../../../dev/xero/find-invoices';
import { createOrganisation } from '../../../../dev/xero/organisation';
import { saveInvoice } from '../../../../dev/xero/save-invoice';
import { heldCopy } from './held-copy';
import { buildInvoice, exactFilter, markerOf } from './invoice';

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
const fees = fc.array(
  fc.tuple(fee, fc.boolean(), fc.constantFrom(1, 1, -1)).map(([each, untaxed, sign]) => ({
    ...each,
    valueE4: sign * each.valueE4,
    label: 'Fee',
    untaxed,
  })),
  { maxLength: 3 },
);
const line = fc
  .tuple(stock, price, fc.record({ id: fc.uuid(), fees, untaxed: fc.boolean() }))
  .map((parts) => Object.assign({ date: '2025-07-01' }, ...parts));
const terms = fc.record({
  kind: fc.constantFrom('sale', 'purchase'),
  reference: fc.string({ unit: 'binary', maxLength: 60 }),
  docketFees: fees,
  taxRateE4: fc.constantFrom(undefined, 0, 100_000, 150_000),
  pricesIncludeTax: fc.boolean(),
});

test('any docket comes back from Xero at its payable to the cent, and can be found again', () => {
  const taxes = fc.constantFrom('exclusive', 'inclusive', 'none');
  const lines = fc.array(line, { minLength: 1, maxLength: 4 });
  const roundings = fc.constantFrom(undefined, 0, 3);
  const arrivesExactly = fc.property(
    lines,
    terms,
    taxes,
    roundings,
    (typed, terms, tax, rounding) => {
      const bound = (more) =>
        bindLines(
          typed.map((each) => ({ ...each, ...terms, ...more })),
          1,
        );
      const worked = Math.abs(docketAmounts(bound({})).payableCents);
      const docket = bound({
        amountPaidCents: rounding === undefined ? undefined : worked + rounding,
      });
      const chart = createOrganisation('Ranch', ['USD']);
      const request = buildInvoice(docket, { setup, settings: { ...accounts, tax }, chart });
      const { invoice, errors } = saveInvoice(chart, request, { nowMs: 0, unitPlaces: 2 });
      expect(errors).toBeUndefined();
      const xeroAddsTax = tax === 'exclusive' && (terms.taxRateE4 ?? rounding) === undefined;
      expect(xeroAddsTax ? invoice.SubTotal : invoice.Total).toBe(
        Math.abs(docketAmounts(docket).payableCents) / 100,
      );
      expect(findInvoices(chart.invoices, { where: exactFilter(request) }, false)).toEqual([
        invoice,
      ]);

      Object.assign(docket[0], heldCopy(invoice, docket[0], { tenant_id: chart.tenantId }));
      expect(
        xeroMismatch(docket[0], docket, { setup, format: createFormat('en') }),
      ).toBeUndefined();
    },
  );
  fc.assert(arrivesExactly, { seed: 6, numRuns: 500 });
});

test('a price per head that is rounded would drift, which is why a lot goes as one', () => {
  const LineItems = [{ Description: '347 Steers', Quantity: 347, UnitAmount: 50_000 / 347 }];
  const request = { Type: 'ACCREC', Contact: { Name: 'Plains Meats' }, LineItems };
  const books = createOrganisation('Ranch', ['USD']);
  const { invoice } = saveInvoice(books, request, { nowMs: 0, unitPlaces: 2 });
  expect(invoice.SubTotal).toBe(49_999.23);
});

test('the line says what was traded, at what weight and rate', () => {
  const weighed = { averageWeightMilli: 845_000, pricePerWeightE4: 2_485_000 };
  const sale = { id: v7(), kind: 'sale', stockTypeId: 'steers', quantityMilli: 144_000 };
  const record = { ...sale, ...weighed, perHundredweight: true };
  const coding = { setup, settings: accounts, chart: createOrganisation('Ranch', ['USD']) };
  expect(buildInvoice([record], coding).LineItems).toEqual([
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
