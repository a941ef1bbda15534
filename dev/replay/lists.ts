import type { Device } from '@stockbook/device/device';
import { showEid } from '@stockbook/domain/animals/tags';
import { docketAmounts } from '@stockbook/domain/dockets/amounts';
import { docketDate, groupByDocket } from '@stockbook/domain/dockets/docket';
import { forEachRecord, type LedgerSource } from '@stockbook/domain/ledger/source';
import type { StockAtLocation, StockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { animalGains } from '@stockbook/domain/reports/animal-gains';
import { breedingReport } from '@stockbook/domain/reports/breeding';
import { grazingReport } from '@stockbook/domain/reports/grazing';
import {
  RECONCILIATION_LINES,
  reconciliationReport,
} from '@stockbook/domain/reports/reconciliation';
import { tradingReport } from '@stockbook/domain/reports/trading';
import { tradingAccount } from '@stockbook/domain/reports/trading-account';
import { weightGainReport } from '@stockbook/domain/reports/weight-gain';
import { type DayRange, FIRST_DAY, LAST_DAY } from '@stockbook/domain/values/day';
import { CENTS, MILLI, toNumber } from '@stockbook/domain/values/decimal';

export interface ReplayedFarm {
  device: Device;
  setup: Setup;
  source: LedgerSource;
  range: DayRange;
  /** As at the range's end. */
  stock: StockOnHand;
}

export type List = (farm: ReplayedFarm) => object[] | Promise<object[]>;

function placesOf(stock: StockOnHand, setup: Setup): { names: object; held: StockAtLocation }[] {
  return stock.stockTypes.flatMap(({ stockTypeId, locations }) =>
    locations.map((held) => {
      const location = setup.location(held.locationId)?.name ?? null;
      return { names: { stockType: setup.stockTypeName(stockTypeId), location }, held };
    }),
  );
}

function moneyOrNull(cents: number | undefined): number | null {
  return cents === undefined ? null : toNumber(cents, CENTS);
}

function milliOrNull(milli: number | undefined): number | null {
  return milli === undefined ? null : toNumber(milli, MILLI);
}

/** What `replay` prints: the app's own reports, with names for ids and null for what is unknown. */
export const LISTS: Record<string, List> = {
  onHand: ({ stock, setup }) =>
    placesOf(stock, setup).map(({ names, held }) => ({
      ...names,
      quantity: toNumber(held.quantityMilli, MILLI),
      averageWeight: held.averageWeight?.weight ?? null,
      ageBands: held.ageBands ?? null,
    })),

  async trading({ source, range, setup }) {
    const trading = await tradingReport(source, range, setup);
    return (['purchase', 'sale'] as const).flatMap((kind) =>
      trading[kind].byStockType.map((trades) => ({
        stockType: setup.stockTypeName(trades.stockTypeId),
        kind,
        quantity: toNumber(trades.quantityMilli, MILLI),
        total: toNumber(trades.grossCents, CENTS),
        fees: toNumber(trades.feesCents, CENTS),
      })),
    );
  },

  weightGain: async ({ source, range, setup }) =>
    (await weightGainReport(source, range, setup)).map((gain) => ({
      stockType: setup.stockTypeName(gain.stockTypeId),
      gainPerDay: gain.gainPerDay ?? null,
      averageChangePerDay: gain.averageChangePerDay ?? null,
    })),

  reconciliation: async ({ source, range, setup }) =>
    (await reconciliationReport(source, range, setup)).map(({ stockTypeId, milli }) => ({
      stockType: setup.stockTypeName(stockTypeId),
      ...Object.fromEntries(
        RECONCILIATION_LINES.map((line) => [line, toNumber(milli[line], MILLI)]),
      ),
    })),

  mobs: ({ stock, setup }) =>
    placesOf(stock, setup).flatMap(({ names, held }) =>
      (held.mobs ?? []).map(({ mob, quantityMilli, averageWeight }) => ({
        ...names,
        mob,
        quantity: toNumber(quantityMilli, MILLI),
        averageWeight: averageWeight?.weight ?? null,
      })),
    ),

  withheld: ({ stock, setup }) =>
    placesOf(stock, setup).flatMap(({ names, held: { withheld } }) =>
      withheld ? { ...names, quantity: withheld.head, clearOn: withheld.products[0].clearOn } : [],
    ),

  animals: async ({ source, range, setup }) =>
    (await animalGains(source, range, setup)).map(({ now, gainMilli }) => ({
      eid: now.animal.eid ? showEid(now.animal.eid) : null,
      vid: now.animal.vid ?? null,
      stockType: setup.stockTypeName(now.stockTypeId),
      location: setup.location(now.locationId)?.name ?? null,
      status: now.status,
      weight: milliOrNull(now.weightMilli),
      gainPerDay: milliOrNull(gainMilli),
    })),

  grazing: async ({ source, range, setup }) =>
    (await grazingReport(source, range, setup)).paddocks.map((paddock) => ({
      location: setup.location(paddock.locationId)?.name ?? null,
      daysGrazed: paddock.daysGrazed,
      unitDays: paddock.unitDays ?? null,
    })),

  breeding: async ({ source, range, setup }) =>
    (await breedingReport(source, range, setup)).seasons
      .filter(({ begunOn }) => begunOn >= range.from)
      .map(({ species, mated, pregnant = null, born = null, weaned = null }) => ({
        species: species || null,
        mated,
        pregnant,
        born,
        weaned,
      })),

  tradingAccount: async ({ source, range, setup }) =>
    (await tradingAccount(source, range, setup)).species.map(({ species, cents }) => ({
      species: species || null,
      openingValue: moneyOrNull(cents.opening),
      purchases: moneyOrNull(cents.purchases),
      sales: moneyOrNull(cents.sales),
      rations: moneyOrNull(cents.rations),
      closingValue: moneyOrNull(cents.closing),
      grossProfit: moneyOrNull(cents.grossProfit),
    })),

  /** Whole, by the date of the last line. A plain trade is listed if a sheet named its docket. */
  async dockets({ source, range }) {
    const trades: StockRecord[] = [];
    await forEachRecord(source, { from: FIRST_DAY, to: LAST_DAY }, (entry) => {
      if (entry.kind === 'sale' || entry.kind === 'purchase') trades.push(entry);
    });
    return groupByDocket(trades).flatMap((lines) => {
      const { docketId, docketName, reference, kind } = lines[0];
      const date = docketDate(lines);
      if (!(docketId ?? docketName) || date < range.from || date > range.to) return [];
      const amounts = docketAmounts(lines);
      const money = (['gross', 'fees', 'tax', 'payable'] as const).map(
        (figure) => [figure, toNumber(amounts[`${figure}Cents`], CENTS)] as const,
      );
      return { docket: docketName ?? reference ?? null, kind, ...Object.fromEntries(money) };
    });
  },
};
