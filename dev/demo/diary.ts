import type { Device } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import { addRecord } from '@stockbook/device/records/save-record';
import { type ProductUse, saveTreatment } from '@stockbook/device/records/treatments';
import { writeRecords } from '@stockbook/device/records/write-records';
import { goAhead } from '@stockbook/domain/corrections/question';
import type { RecordInput, RecordKind } from '@stockbook/domain/model/record';
import { addDays, type Day, daysBetween } from '@stockbook/domain/values/day';
import { ONE_MILLI, sumOf } from '@stockbook/domain/values/decimal';
import { seededRandom } from '../seeded-random';
import {
  type ContactName,
  type DemoFarm,
  GST_E4,
  type LocationName,
  type StockName,
} from './demo-setup';

/** Trades newer than this still wait for their dockets. */
const DOCKET_DAYS = 40;
const UNPAID_DAYS = 85;

export type Extras = Partial<RecordInput>;
type Placed = Extras & { at?: LocationName };

export function averaging(kg: number): Extras {
  return { averageWeightMilli: Math.round(kg * 10) * 100 };
}

/** Writes the demo farm's records in a farmer's terms, one day after another. */
export class Diary {
  /** Years since the first, by which prices drift upward. */
  season = 0;
  private readonly random = seededRandom(1);
  private docket = 1040;

  constructor(
    readonly device: Device,
    readonly farm: DemoFarm,
    public date: Day,
  ) {}

  /** The figure, give or take a share of it. The same on every run. */
  about(figure: number, share = 0.04): number {
    return figure * (1 + (share * this.random.between(-1000, 1000)) / 1000);
  }

  roughly(count: number, share = 0.1): number {
    return Math.max(1, Math.round(this.about(count, share)));
  }

  /** Where a stock type is now, the largest mob first. */
  mobs(stock: StockName): { at: LocationName; quantity: number }[] {
    const balances = this.device.workingSet.list(this.farm.farmId, 'balances');
    const held = balances.filter(({ stockTypeId }) => stockTypeId === this.farm.stockTypes[stock]);
    return Object.entries(this.farm.locations)
      .flatMap(([at, id]) => {
        const here = held.find(({ locationId }) => locationId === id);
        return here ? { at: at as LocationName, quantity: here.quantityMilli / ONE_MILLI } : [];
      })
      .sort((a, b) => b.quantity - a.quantity);
  }

  total(stock: StockName): number {
    return sumOf(this.mobs(stock), (mob) => mob.quantity);
  }

  /** It happens where the largest mob is, unless `at` says otherwise. */
  private input(
    kind: RecordKind,
    quantity: number,
    stock: StockName,
    { at = this.mobs(stock)[0]?.at, ...extras }: Placed,
  ): RecordInput {
    return {
      kind,
      date: this.date,
      stockTypeId: this.farm.stockTypes[stock],
      locationId: at && this.farm.locations[at],
      quantityMilli: Math.round(quantity * ONE_MILLI),
      ...extras,
    };
  }

  async record(
    kind: RecordKind,
    quantity: number,
    stock: StockName,
    extras: Placed = {},
  ): Promise<void> {
    await addRecord(this.device, this.farm.farmId, this.input(kind, quantity, stock, extras), {
      answer: goAhead,
    });
  }

  /** With `lines`, the quantity is split among them. */
  async trade(
    kind: 'purchase' | 'sale',
    quantity: number,
    stock: StockName,
    {
      contact,
      series,
      lines = [{}],
      ...extras
    }: Placed & { contact: ContactName; series: string; lines?: Extras[] },
  ): Promise<void> {
    this.docket += this.roughly(23, 0.8);
    const age = daysBetween(this.date, this.device.today());
    const docketId = this.device.newId();
    const trade = this.input(kind, quantity, stock, {
      docketId,
      contactId: this.farm.contacts[contact],
      reference: `${series}-${this.docket}`,
      taxRateE4: GST_E4,
      ...(age > DOCKET_DAYS && {
        reconciledAt: Date.parse(addDays(this.date, 9)),
        ...(age > UNPAID_DAYS ? { paidOn: addDays(this.date, 14) } : { unpaid: true }),
      }),
      ...extras,
    });
    const written = lines.map((line, at) => ({
      id: at === 0 ? docketId : undefined,
      patch: { ...trade, ...line, splitFromId: at === 0 ? undefined : docketId },
    }));
    await changeFarm(this.device, this.farm.farmId, (change) =>
      writeRecords(change, written, { answer: goAhead }),
    );
  }

  move(head: number, stock: StockName, at: LocationName, to: LocationName): Promise<void> {
    return this.record('transfer', head, stock, { at, toLocationId: this.farm.locations[to] });
  }

  /** Brings every mob of a stock type together. */
  async muster(stock: StockName, to: LocationName): Promise<void> {
    for (const { at, quantity } of this.mobs(stock)) {
      if (at !== to) await this.move(quantity, stock, at, to);
    }
  }

  /** Shifts a mob to the next paddock of its round. */
  rotate(stock: StockName, round: [LocationName, ...LocationName[]]): Promise<void> {
    const now = round.findIndex((paddock) => paddock === this.mobs(stock)[0]?.at);
    return this.muster(stock, round[now + 1] ?? round[0]);
  }

  reclass(
    head: number,
    stock: StockName,
    as: StockName,
    to: LocationName,
    extras?: Extras,
  ): Promise<void> {
    return this.record('reclass', head, stock, {
      toStockTypeId: this.farm.stockTypes[as],
      toLocationId: this.farm.locations[to],
      ...extras,
    });
  }

  /** Runs a sample of each mob over the scales. */
  async weigh(stock: StockName, kg: number, extras?: Extras): Promise<void> {
    for (const { at, quantity } of this.mobs(stock)) {
      const weight = averaging(this.about(kg, 0.015));
      await this.record('weighing', Math.min(quantity, 120), stock, { at, ...weight, ...extras });
    }
  }

  async treat(
    stock: StockName,
    given: Extras & { product: string },
    productUse?: ProductUse,
  ): Promise<void> {
    const { device, farm, date } = this;
    const all = { stockTypeId: farm.stockTypes[stock], everywhere: true, quantityMilli: 0 };
    const batch = `B${date.slice(2, 4)}${given.product.length * 17}`;
    await saveTreatment(
      device,
      farm.farmId,
      { ...all, ...given, date, batch },
      { productUse, answer: goAhead },
    );
  }

  lose(head: number, stock: StockName, cause: string): Promise<void> {
    return this.record('death', this.roughly(head, 0.4), stock, { cause });
  }

  /** This season's price for something that cost `dollars` in the first, to the nearest `step`. */
  priceE4(dollars: number, step: number): number {
    const price = this.about(dollars * (1 + 0.07 * this.season));
    return Math.round(price / step) * Math.round(step * 10_000);
  }

  perHead(dollars: number, step = 0.5): Extras {
    return { priceMode: 'perHead', pricePerHeadE4: this.priceE4(dollars, step) };
  }
}
