import { readSeasons, type Season, SEASON_MONTHS } from '../breeding/seasons';
import type { LedgerSource } from '../ledger/source';
import { combineWeights, liveWeightOf } from '../ledger/weight';
import type { RecordKind, StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { addMonths, type Day, type DayRange, earlierDay, LAST_DAY } from '../values/day';
import { multiplyDivide, ONE_MILLI, sumOf } from '../values/decimal';
import { deathsByYear, type YearOfDeaths } from './deaths';

/** A short range holds one season at most, so earlier ones are set beside it. */
const COMPARED_MONTHS = 36;

/** In head. A figure is absent until something has been recorded for it. */
export interface SeasonFigures {
  species: string;
  /** One of its females' types. */
  stockTypeId: string | undefined;
  begunOn: Day;
  joined?: number;
  bought?: number;
  sold?: number;
  /** Joined, with those bought pregnant and without those sold so. */
  mated: number;
  /** The same as at the last scanning, which those traded afterwards had no part in. */
  matedAtScanning: number;
  scanned?: number;
  pregnant?: number;
  foetuses?: number;
  born?: number;
  lost?: number;
  weaned?: number;
  weaningWeight?: number;
}

export interface BreedingReport {
  /** The oldest first. Each is whole, however much of it falls after the range. */
  seasons: SeasonFigures[];
  /** The range's records that belong to no season. */
  unplaced: StockRecord[];
  deaths: YearOfDeaths[];
}

const headOf = ({ quantityMilli }: StockRecord): number => quantityMilli / ONE_MILLI;
const CHANGE_IN_MATED: Partial<Record<RecordKind, number>> = { mating: 1, purchase: 1, sale: -1 };

function figuresOf({ species, begunOn, records }: Season): SeasonFigures {
  const ofKind = (kind: RecordKind): StockRecord[] => records.filter((each) => each.kind === kind);
  const total = (
    kind: RecordKind,
    figure: (record: StockRecord) => number | undefined = headOf,
  ): number | undefined => {
    const figures = ofKind(kind).flatMap((record) => figure(record) ?? []);
    return figures.length > 0 ? sumOf(figures, (each) => each) : undefined;
  };
  const matedAmong = (some: readonly StockRecord[]): number =>
    sumOf(some, (record) => (CHANGE_IN_MATED[record.kind] ?? 0) * headOf(record));
  const lastScanning = records.map(({ kind }) => kind).lastIndexOf('scanning');
  const weights = ofKind('weaning').flatMap((record) => liveWeightOf(record) ?? []);
  const weight = weights.length > 0 ? weights.reduce(combineWeights) : undefined;
  return {
    species,
    stockTypeId: records[0]?.stockTypeId,
    begunOn,
    joined: total('mating'),
    bought: total('purchase'),
    sold: total('sale'),
    mated: matedAmong(records),
    matedAtScanning: matedAmong(
      records.filter(({ kind }, at) => lastScanning < 0 || at < lastScanning || kind === 'mating'),
    ),
    scanned: total('scanning'),
    pregnant: total('scanning', (record) => record.pregnantHead),
    foetuses: total('scanning', (record) => record.foetuses),
    born: total('birth'),
    lost: total('birth', (record) => record.lostHead),
    weaned: total('weaning'),
    weaningWeight: weight && multiplyDivide(weight.totalMilli, 10, weight.head * ONE_MILLI) / 10,
  };
}

export async function breedingReport(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<BreedingReport> {
  const shownFrom = earlierDay(range.from, addMonths(range.to, -COMPARED_MONTHS));
  const reach = {
    from: addMonths(range.from, -SEASON_MONTHS),
    to: earlierDay(addMonths(range.to, SEASON_MONTHS), LAST_DAY),
  };
  const seasons = await readSeasons(source, reach, setup);
  return {
    seasons: seasons
      .all()
      .filter(({ begunOn }) => shownFrom <= begunOn && begunOn <= range.to)
      .map(figuresOf),
    unplaced: seasons.unplaced.filter(({ date }) => range.from <= date && date <= range.to),
    deaths: await deathsByYear(source, range, setup),
  };
}
