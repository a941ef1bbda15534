import { comparePositions, type Position } from '../ledger/placement';
import {
  followed,
  listed,
  type Passage,
  passageOf,
  reachOf,
  type Whereabouts,
} from '../ledger/tagged/passage';
import type { Animal } from '../model/animal';
import type { StockRecord } from '../model/record';
import { type DayRange, LAST_DAY } from '../values/day';
import { MapOf } from '../values/map-of';
import { gainBetween, type OwnWeight, weightAt205Days } from './gain';
import type { AnimalNow, Herd } from './herd';
import { listingOnly, weighedReadings } from './readings';

export interface LifeEvent {
  /** Its list has this animal alone. */
  record: StockRecord;
  /** `followed`: it was of all the stock that the animal was with. `maybe`: of some of them. */
  how: 'listed' | 'followed' | 'maybe';
  weightMilli?: number;
}

export interface AnimalLife extends AnimalNow {
  /** The newest first. */
  events: LifeEvent[];
  weights: OwnWeight[];
  /** A day, from its first weight to its last. */
  lifeGainMilli?: number;
  weight205Milli?: number;
  dam?: Animal;
  sire?: Animal;
  offspring: AnimalNow[];
}

/** None of these need be in order. */
export interface LifeSource {
  listings(animalId: string): Promise<StockRecord[]>;
  passages(stockTypeId: string, range: DayRange): Promise<Passage[]>;
  records(ids: string[]): Promise<StockRecord[]>;
}

/** Takes one animal the way that the ledger took its lots. Gives the unlisted records that reached it. */
async function retrace(
  listings: readonly StockRecord[],
  passagesOf: (stockTypeId: string) => Promise<Passage[]>,
): Promise<Map<string, LifeEvent['how']>> {
  const reached = new Map<string, LifeEvent['how']>();
  const walk = async (where: Whereabouts, from: Position, to?: Position): Promise<void> => {
    for (const passage of await passagesOf(where.stockTypeId)) {
      if (to && comparePositions(passage, to) >= 0) return;
      const reach = comparePositions(passage, from) > 0 && reachOf(where, passage);
      if (!reach) continue;
      const { doubt } = where;
      Object.assign(where, followed(where, passage, reach));
      if (reach === 'all' && !doubt) reached.set(passage.id, 'followed');
      // Once it is in doubt, each further death or sale among its mob is no news.
      else if (reach === 'all' || passage.kind === 'treatment' || where.doubt !== doubt)
        if (reach !== 'lost') reached.set(passage.id, 'maybe');
      if (where.stockTypeId !== passage.stockTypeId) return walk(where, passage, to);
    }
  };
  let where: Whereabouts | undefined;
  for (const [at, record] of listings.entries()) {
    const own = (await passagesOf(record.stockTypeId)).find(({ id }) => id === record.id);
    where = listed(where, own ?? passageOf(record, record, {}));
    await walk(where, record, listings[at + 1]);
  }
  return reached;
}

async function eventsOf({ animal, goneOn }: AnimalNow, source: LifeSource): Promise<LifeEvent[]> {
  const listings = (await source.listings(animal.id)).sort(comparePositions);
  const range = { from: listings[0]?.date ?? LAST_DAY, to: goneOn ?? LAST_DAY };
  const passages = new MapOf(async (stockTypeId: string) =>
    (await source.passages(stockTypeId, range)).sort(comparePositions),
  );
  const reached = await retrace(listings, (stockTypeId) => passages.at(stockTypeId));
  return [...listings, ...(await source.records([...reached.keys()]))]
    .sort(comparePositions)
    .map((whole) => {
      const record = listingOnly(whole, animal.id);
      const how = reached.get(record.id) ?? 'listed';
      return { record, how, weightMilli: weighedReadings(record)[0]?.weightMilli };
    });
}

export async function lifeOf(
  id: string,
  herd: Herd,
  source: LifeSource,
): Promise<AnimalLife | undefined> {
  const now = herd.get(id);
  if (!now) return undefined;
  const events = await eventsOf(now, source);
  const byDate = new Map(
    events.flatMap(({ record, weightMilli }) => (weightMilli ? [[record.date, weightMilli]] : [])),
  );
  const weights = [...byDate].map(([date, weightMilli]) => ({ date, weightMilli }));
  const birth = events.find(({ record }) => record.kind === 'birth' && !record.ageMonths);
  const bornOn = now.animal.bornOn ?? birth?.record.date;
  return {
    ...now,
    events: events.reverse(),
    weights,
    lifeGainMilli: gainBetween(weights[0], weights[weights.length - 1]),
    weight205Milli: bornOn ? weightAt205Days(weights, bornOn) : undefined,
    dam: herd.get(now.animal.damId)?.animal,
    sire: herd.get(now.animal.sireId)?.animal,
    offspring: herd.all.filter(({ animal }) => animal.damId === id || animal.sireId === id),
  };
}
