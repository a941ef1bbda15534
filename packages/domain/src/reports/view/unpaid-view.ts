import type { Setup } from '../../model/setup';
import { sumOf } from '../../values/decimal';
import { plural } from '../../values/format';
import type { TradeKind } from '../trading';
import type { UnpaidDocket } from '../unpaid';
import type { ReportLine, RowReader } from './report-line';
import { cell, NOTHING, type ReportBody, type Table, withoutBlankColumns } from './report-view';
import { TRADE_KINDS } from './trading-view';

const TITLES = { sale: 'Owed to you', purchase: 'You owe' };

export function unpaidView(dockets: UnpaidDocket[], setup: Setup): ReportBody {
  if (dockets.length === 0) return NOTHING;
  const ofKind = (kind: TradeKind): UnpaidDocket[] =>
    dockets.filter(({ first }) => first.kind === kind);
  const totalOf = (kind: TradeKind): number => sumOf(ofKind(kind), (docket) => docket.payableCents);
  const tableOf = (kind: TradeKind): Table =>
    withoutBlankColumns({
      key: kind,
      title: TITLES[kind],
      columns: [
        { key: 'name', label: 'Contact', type: 'text' },
        { key: 'reference', label: 'Reference', type: 'text' },
        { key: 'date', label: 'Date', type: 'day' },
        { key: 'days', label: 'Days unpaid', type: 'count' },
        { key: 'payable', label: 'Payable', type: 'money' },
      ],
      rows: ofKind(kind).map(({ first, date, days, payableCents }) => ({
        name: cell(setup.contact(first.contactId)?.name ?? 'No contact'),
        reference: cell(first.reference),
        date: cell(date),
        days: cell(days),
        payable: { value: payableCents, recordId: first.id },
      })),
      total: { name: cell('Total'), payable: cell(totalOf(kind)) },
    });
  const kinds = TRADE_KINDS.filter((kind) => ofKind(kind).length > 0);
  return {
    ...NOTHING,
    headlines: TRADE_KINDS.map((kind) => ({
      label: TITLES[kind],
      type: 'money',
      value: totalOf(kind),
    })),
    sections: [{ key: 'unpaid', label: 'Unpaid', tables: kinds.map(tableOf) }],
    notes: [
      'Every docket that was still to be paid on the last of these dates, however old, after fees and tax. One that is part paid counts in full.',
    ],
  };
}

export function unpaidLine(row: RowReader): ReportLine {
  const days = row.text('days');
  return {
    title: row.name,
    detail: row.text('reference'),
    figure: row.fact('payable'),
    warning:
      days && `${days} ${plural(row.number('days'), 'day')}, since ${row.text('date') ?? ''}`,
  };
}
