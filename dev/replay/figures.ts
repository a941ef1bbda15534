import { type Device, farmSetup } from '@stockbook/device/device';
import { ledgerSource, stockAsAt } from '@stockbook/device/ledger/source';
import {
  RECONCILIATION_LINES,
  reconciliationReport,
} from '@stockbook/domain/reports/reconciliation';
import { tradingReport } from '@stockbook/domain/reports/trading';
import { weightGainReport } from '@stockbook/domain/reports/weight-gain';
import type { DayRange } from '@stockbook/domain/values/day';
import { CENTS, MILLI, toNumber } from '@stockbook/domain/values/decimal';

export type Figures = Record<'onHand' | 'trading' | 'weightGain' | 'reconciliation', object[]>;

/** The app's own reports, with names for ids and null for what is unknown. */
export async function farmFigures(
  device: Device,
  farmId: string,
  range: DayRange,
): Promise<Figures> {
  const setup = await farmSetup(device, farmId);
  const source = ledgerSource(device, farmId);
  const trading = await tradingReport(source, range, setup);
  return {
    onHand: (await stockAsAt(device, farmId, range.to)).stockTypes.flatMap(
      ({ stockTypeId, locations }) =>
        locations.map((held) => ({
          stockType: setup.stockTypeName(stockTypeId),
          location: setup.location(held.locationId)?.name ?? null,
          quantity: toNumber(held.quantityMilli, MILLI),
          averageWeight: held.averageWeight?.weight ?? null,
          ageBands: held.ageBands ?? null,
        })),
    ),
    trading: (['purchase', 'sale'] as const).flatMap((kind) =>
      trading[kind].byStockType.map((trades) => ({
        stockType: setup.stockTypeName(trades.stockTypeId),
        kind,
        quantity: toNumber(trades.quantityMilli, MILLI),
        total: toNumber(trades.grossCents, CENTS),
        fees: toNumber(trades.feesCents, CENTS),
      })),
    ),
    weightGain: (await weightGainReport(source, range, setup)).map((gain) => ({
      stockType: setup.stockTypeName(gain.stockTypeId),
      gainPerDay: gain.gainPerDay ?? null,
      averageChangePerDay: gain.averageChangePerDay ?? null,
    })),
    reconciliation: (await reconciliationReport(source, range, setup)).map(
      ({ stockTypeId, milli }) => ({
        stockType: setup.stockTypeName(stockTypeId),
        ...Object.fromEntries(
          RECONCILIATION_LINES.map((line) => [line, toNumber(milli[line], MILLI)]),
        ),
      }),
    ),
  };
}
