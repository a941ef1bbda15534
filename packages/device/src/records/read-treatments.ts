import { comparePositions } from '@stockbook/domain/ledger/placement';
import type { Attachment } from '@stockbook/domain/model/attachment';
import type { StockRecord } from '@stockbook/domain/model/record';
import { nameKey } from '@stockbook/domain/model/setup';
import {
  lastMarkedDay,
  type MarkedSale,
  type RegisterEntry,
  treatmentRegister,
} from '@stockbook/domain/reports/treatments';
import {
  addDays,
  type Day,
  earlierDay,
  LAST_DAY,
  laterDay,
  startOfMonth,
} from '@stockbook/domain/values/day';
import { type Device, farmSetup, readFarm } from '../device';
import { ledgerSource } from '../ledger/source';
import { selectBodies } from '../store/sqlite';

const TREATMENTS_REMEMBERED = 300;
const PAGE_ENTRIES = 15;
const PAGE_MONTHS = 4;

const MATCHES = {
  upTo: ['treatment_records', 'date <= ?2'],
  stockType: ['treatment_records', 'stock_type_id = ?2'],
  location: ['treatment_records', `body ->> '$.locationId' = ?2`],
  transaction: ['treatments_of_record', `body ->> '$.startedFromId' = ?2`],
} as const;

function latestTreatments(
  device: Device,
  farmId: string,
  [by, value]: [keyof typeof MATCHES, string],
  most: number,
): Promise<StockRecord[]> {
  const [index, condition] = MATCHES[by];
  return readFarm(device, farmId, ({ sql, copy }) =>
    selectBodies(
      sql,
      `SELECT body FROM records INDEXED BY ${index}
       WHERE copy = ?1 AND kind = 'treatment' AND deleted_at IS NULL AND ${condition}
       ORDER BY date DESC, day_order DESC LIMIT ?3`,
      [copy, value, most],
    ),
  );
}

/** Those started from a record, or that name a stock type or a location. Newest first. */
export function treatmentsOn(
  device: Device,
  farmId: string,
  { parentType, parentId }: Pick<Attachment, 'parentType' | 'parentId'>,
  most: number,
): Promise<StockRecord[]> {
  if (parentType === 'animal') return Promise.resolve([]);
  return latestTreatments(device, farmId, [parentType, parentId], most);
}

/** The latest use of each product, latest first, for filling in its dose and periods. */
export async function rememberedProducts(device: Device, farmId: string): Promise<StockRecord[]> {
  const latest = new Map<string, StockRecord>();
  for (const use of await latestTreatments(
    device,
    farmId,
    ['upTo', LAST_DAY],
    TREATMENTS_REMEMBERED,
  )) {
    const key = nameKey(use.product ?? '');
    if (!latest.has(key)) latest.set(key, use);
  }
  return [...latest.values()];
}

export interface RegisterPage {
  /** Newest first. */
  entries: (RegisterEntry | MarkedSale)[];
  /** The `upTo` of the next page, if there is one. */
  next?: Day;
}

/** Replays only months in which stock was treated or could be withheld, and only a few of them. */
export async function registerPage(
  device: Device,
  farmId: string,
  upTo?: Day,
): Promise<RegisterPage> {
  const latestUpTo = async (day: Day): Promise<Day | undefined> => {
    const days = (await latestTreatments(device, farmId, ['upTo', day], TREATMENTS_REMEMBERED)).map(
      lastMarkedDay,
    );
    return days.length > 0 ? earlierDay(day, days.reduce(laterDay)) : undefined;
  };
  const source = ledgerSource(device, farmId);
  const setup = await farmSetup(device, farmId);
  let entries: RegisterPage['entries'] = [];
  let next = await latestUpTo(upTo ?? (await source.span())?.to ?? device.today());
  const isFull = (months: number): boolean =>
    entries.length >= (months < PAGE_MONTHS ? PAGE_ENTRIES : 1);
  for (let months = 0; next && !isFull(months); months++) {
    const from = startOfMonth(next);
    const { treatments, sales } = await treatmentRegister(source, { from, to: next }, setup);
    entries = entries.concat(treatments, sales);
    next = await latestUpTo(addDays(from, -1));
  }
  return { entries: entries.sort((a, b) => comparePositions(b, a)), next };
}
