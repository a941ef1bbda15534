import type { Setup } from '../../model/setup';
import { unitOf } from '../../model/stock-type';
import { NONE, type RecordFilter } from '../../records/filter';
import { E4, toNumber } from '../../values/decimal';
import type { TradeFigures } from '../trade-tally';
import type { Trades } from '../trading';
import { cell, type ReportRow, type Table } from './report-view';
import { rowsBySpecies } from './species-rows';

export function tradeRow(name: string, figures: TradeFigures, records?: RecordFilter): ReportRow {
  return {
    name: cell(name),
    quantity: cell(figures.quantityMilli || undefined, records),
    live: cell(figures.live?.weight),
    carcass: cell(figures.carcass?.weight),
    yield: cell(figures.yieldE4 && toNumber(figures.yieldE4, E4)),
    gross: cell(figures.grossCents, records),
    fees: cell(figures.feesCents, records),
    net: cell(figures.netCents, records),
    tax: cell(figures.taxCents || undefined),
    perHead: cell(figures.perHeadCents),
    perLive: cell(figures.live?.perWeightCents),
    perCarcass: cell(figures.carcass?.perWeightCents),
    unpriced: cell(figures.unpriced || undefined, records && { ...records, reconciled: false }),
  };
}

type Rows = Pick<Table, 'rows' | 'groups'>;

export function typeRows(
  { byStockType, total }: Trades,
  records: RecordFilter,
  setup: Setup,
): Rows {
  return rowsBySpecies(
    byStockType,
    setup,
    ({ stockTypeId, ...figures }) => ({
      ...tradeRow(setup.stockTypeName(stockTypeId), figures, { ...records, stockTypeId }),
      unit: cell(unitOf(setup.stockType(stockTypeId))),
    }),
    ({ key, name, livestock }) => {
      const figures = total.bySpecies.find((species) => species.key === key);
      return figures && { ...tradeRow(name, figures), unit: cell(livestock ? 'head' : undefined) };
    },
  );
}

/** A contact who dealt in several species has a row for each, so that each has its averages. */
export function contactRows({ byContact }: Trades, records: RecordFilter, setup: Setup): Rows {
  const isMixed = ({ bySpecies }: Trades['total']): boolean =>
    bySpecies.filter(({ quantityMilli }) => quantityMilli > 0).length > 1;
  const anyMixed = byContact.some(isMixed);
  const contacts = byContact.map((contact) => {
    const name = setup.contact(contact.contactId)?.name ?? 'No contact';
    const theirs = { ...records, contactId: contact.contactId ?? NONE };
    if (!anyMixed) return { rows: [tradeRow(name, contact, theirs)] };
    const several = contact.bySpecies.length > 1;
    return {
      rows: contact.bySpecies.map((figures) => ({
        ...tradeRow(name, figures, several ? undefined : theirs),
        species: cell(figures.name),
      })),
      subtotal: several ? tradeRow(`${name}, in all`, contact, theirs) : undefined,
    };
  });
  return {
    rows: contacts.flatMap(({ rows }) => rows),
    ...(anyMixed && {
      groups: contacts.map(({ rows, subtotal }) => ({ size: rows.length, subtotal })),
    }),
  };
}
