import { comparePositions } from '../ledger/placement';
import type { LedgerSource } from '../ledger/source';
import type { RecordInput, StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isOwnStock } from '../model/stock-type';
import { speciesKey } from '../species/species';
import { addDays, type Day, type DayRange, daysBetween } from '../values/day';
import { MapOf } from '../values/map-of';
import { gestationOf } from './gestation';

export const MATING_DAYS = 120;
const EARLY_BIRTH_DAYS = 14;
const YEAR_DAYS = 365;
/** From a season's first mating to its last weaning, at the very most. */
export const SEASON_MONTHS = 36;

/** One species' matings within 120 days of its first, and all that came of them. */
export interface Season {
  species: string;
  begunOn: Day;
  /** A year, so that a season whose mating went unrecorded is not added to the one before. */
  births: DayRange;
  /** In the order that they apply. */
  records: StockRecord[];
}

type Subject = Pick<RecordInput, 'kind' | 'date' | 'stockTypeId' | 'seasonOf'>;

function isWithin(from: Day, day: Day, days: number): boolean {
  return from <= day && daysBetween(from, day) <= days;
}

export class Seasons {
  /** Records that no season takes. */
  readonly unplaced: StockRecord[] = [];
  /** The latest first. */
  private readonly bySpecies = new MapOf<string, Season[]>(() => []);
  private readonly lastBirths = new Map<string, { date: Day; season: Season | undefined }>();

  constructor(
    records: readonly StockRecord[],
    private readonly setup: Setup,
  ) {
    const own = records
      .filter((each) => isOwnStock(setup.stockType(each.stockTypeId)))
      .sort(comparePositions);
    // Females bought pregnant begin a season only where no mating of the farm's own is near.
    for (const kind of ['mating', 'purchase']) {
      for (const record of own) if (record.kind === kind && !this.of(record)) this.begin(record);
    }
    for (const record of own) {
      const season = this.of(record);
      (season?.records ?? this.unplaced).push(record);
      if (record.kind === 'birth')
        this.lastBirths.set(this.speciesOf(record), { date: record.date, season });
    }
  }

  /** The oldest first. */
  all(): Season[] {
    return [...this.bySpecies.made.values()]
      .flat()
      .sort((a, b) => daysBetween(b.begunOn, a.begunOn));
  }

  /** Those of a record's species, the latest first. */
  ofSpecies(record: Pick<Subject, 'stockTypeId'>): Season[] {
    return this.bySpecies.at(this.speciesOf(record));
  }

  /** For a record that comes after all the others. */
  of(record: Subject): Season | undefined {
    const { seasonOf } = record;
    return (
      (seasonOf ? this.matedAround(record, seasonOf, MATING_DAYS) : undefined) ??
      this.usualFor(record)
    );
  }

  usualFor(record: Subject): Season | undefined {
    const { kind, date } = record;
    const seasons = this.ofSpecies(record);
    if (kind === 'mating' || kind === 'scanning') {
      return seasons.find(({ begunOn }) =>
        isWithin(begunOn, date, kind === 'mating' ? MATING_DAYS : YEAR_DAYS),
      );
    }
    if (kind === 'purchase' || kind === 'sale') {
      const gestation = gestationOf(record.stockTypeId, this.setup);
      return this.matedAround(record, date, gestation ? MATING_DAYS + gestation.days : YEAR_DAYS);
    }
    const last = kind === 'weaning' ? this.lastBirths.get(this.speciesOf(record)) : undefined;
    if (last && isWithin(last.date, date, YEAR_DAYS)) return last.season;
    return seasons.find(({ births }) => births.from <= date && date <= births.to);
  }

  /** The latest begun in the days before, or else one that begins soon after. */
  private matedAround(record: Subject, day: Day, daysBefore: number): Season | undefined {
    const seasons = this.ofSpecies(record);
    return (
      seasons.find(({ begunOn }) => isWithin(begunOn, day, daysBefore)) ??
      seasons.find(({ begunOn }) => isWithin(day, begunOn, MATING_DAYS))
    );
  }

  private begin(record: StockRecord): void {
    const { kind, date, stockTypeId } = record;
    const gestation = kind === 'mating' ? gestationOf(stockTypeId, this.setup) : undefined;
    const from = addDays(date, gestation ? gestation.days - EARLY_BIRTH_DAYS : 0);
    const seasons = this.ofSpecies(record);
    seasons.push({
      species: this.speciesOf(record),
      begunOn: date,
      births: { from, to: addDays(from, YEAR_DAYS - 1) },
      records: [],
    });
    seasons.sort((a, b) => daysBetween(a.begunOn, b.begunOn));
  }

  private speciesOf({ stockTypeId }: Pick<Subject, 'stockTypeId'>): string {
    return speciesKey(this.setup.stockType(stockTypeId));
  }
}

/** Where a season begins depends on the one before, so this reads back to a lull in each species' matings. */
export async function readSeasons(
  source: Pick<LedgerSource, 'breeding'>,
  range: DayRange,
  setup: Setup,
): Promise<Seasons> {
  const speciesOf = ({ stockTypeId }: StockRecord): string =>
    speciesKey(setup.stockType(stockTypeId));
  let records = await source.breeding(range);
  let unsettled = new Set(records.map(speciesOf));
  for (let from = range.from; unsettled.size > 0; from = addDays(from, -MATING_DAYS)) {
    const earlier = await source.breeding({
      from: addDays(from, -MATING_DAYS),
      to: addDays(from, -1),
    });
    const matings = earlier.filter(
      (each) => each.kind === 'mating' && unsettled.has(speciesOf(each)),
    );
    records = records.concat(matings);
    unsettled = new Set(matings.map(speciesOf));
  }
  return new Seasons(records, setup);
}
