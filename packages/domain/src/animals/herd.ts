import type { Holding } from '../ledger/holding';
import { ledgerAsAt, type LedgerSource } from '../ledger/source';
import { type Lot, weightsIn } from '../ledger/tagged/lot';
import { either } from '../ledger/tagged/marks';
import { isFollowed, type Whereabouts } from '../ledger/tagged/passage';
import { lesser, NONE_WITHHELD, ofAnyOne, type Withheld } from '../ledger/withheld';
import type { Animal } from '../model/animal';
import { type Day, fromDayNumber } from '../values/day';
import { multiplyDivide } from '../values/decimal';
import { MapOf } from '../values/map-of';
import { TagIndex } from './tag-index';
import type { Tags } from './tags';

export const STATUS_LABELS = {
  onHand: 'On hand',
  sold: 'Sold',
  dead: 'Dead',
  left: 'Left',
  unplaced: 'On no record',
} as const;

export type AnimalStatus = keyof typeof STATUS_LABELS;

/** An animal, and what the ledger derives for it. */
export interface AnimalNow {
  animal: Animal;
  status: AnimalStatus;
  stockTypeId?: string;
  locationId?: string;
  mob?: string;
  goneOn?: Day;
  /** Only while the book is unsure where it is. */
  lastSeen?: Whereabouts['seen'];
  /** The head count of its place may not include it. */
  strayed?: boolean;
  weightMilli?: number;
  weighedOn?: Day;
  /** A day, between its last two weights. */
  gainMilli?: number;
  withheld: Withheld;
}

export function unplaced(animal: Animal): AnimalNow {
  return { animal, status: 'unplaced', withheld: NONE_WITHHELD };
}

/** Every tagged animal of a farm, living or not. */
export class Herd {
  private byTag: TagIndex<AnimalNow> | undefined;

  private constructor(
    readonly all: readonly AnimalNow[],
    private readonly byId: Map<string | undefined, AnimalNow>,
  ) {}

  /** `holdings` must include the emptied ones. */
  static of(animals: readonly Animal[], holdings: readonly Holding[]): Herd {
    const byId = new Map<string | undefined, AnimalNow>();
    for (const animal of animals) if (!animal.deletedAt) byId.set(animal.id, unplaced(animal));
    const days = new MapOf(fromDayNumber);
    const withheldOf = withheldFinder(holdings);
    for (const holding of holdings) {
      for (const lot of holding.tagged ?? []) {
        const shared = { ...standingOf(lot), withheld: withheldOf(lot, holding) };
        lot.members.byId.forEach((weights, id) => {
          const now = byId.get(id);
          if (!now) return;
          const [last, before] = weightsIn(weights);
          Object.assign(now, shared);
          if (!last) return;
          now.weightMilli = last.totalMilli;
          now.weighedOn = days.at(last.dayNumber);
          now.gainMilli =
            before &&
            multiplyDivide(
              last.totalMilli - before.totalMilli,
              1,
              last.dayNumber - before.dayNumber,
            );
        });
      }
    }
    return new Herd([...byId.values()], byId);
  }

  get(id: string | undefined): AnimalNow | undefined {
    return this.byId.get(id);
  }

  /** None is a new animal, and several are a question for the user. */
  match(tags: Tags): AnimalNow[] {
    return (this.byTag ??= new TagIndex(this.all)).match(tags, ({ goneOn }) => !goneOn);
  }

  /** With new animals too. This one is not to be used again. */
  adding(animals: readonly Animal[]): Herd {
    const added = animals.map(unplaced);
    for (const now of added) {
      this.byId.set(now.animal.id, now);
      this.byTag?.add(now);
    }
    const herd = new Herd(this.all.concat(added), this.byId);
    herd.byTag = this.byTag;
    return herd;
  }
}

/** As `day` ends. */
export async function herdAsAt(source: LedgerSource, day: Day): Promise<Herd> {
  return Herd.of(await source.animals(), (await ledgerAsAt(source, day)).everHeld());
}

function standingOf(lot: Lot): Omit<AnimalNow, 'animal' | 'withheld'> {
  const { stockTypeId, locationId, mob, gone, doubt, seen } = lot;
  const status = gone?.status ?? 'onHand';
  const unsure = doubt && { lastSeen: seen, strayed: doubt !== 'gone' };
  return { status, stockTypeId, locationId, mob, goneOn: gone?.date, ...unsure };
}

/** One that the book has lost track of could have had whatever any of its stock type had. */
function withheldFinder(holdings: readonly Holding[]): (lot: Lot, holding: Holding) => Withheld {
  const ofType = new MapOf((stockTypeId: string) =>
    holdings
      .filter((held) => held.stockTypeId === stockTypeId)
      .map(({ withholding }) => ofAnyOne(withholding?.all ?? NONE_WITHHELD))
      .reduce(either, NONE_WITHHELD),
  );
  return (lot, { withholding }) => {
    const { treated, maybe, gone, stockTypeId } = lot;
    if (isFollowed(lot)) return either(treated, lesser(maybe, withholding?.all ?? NONE_WITHHELD));
    return either(either(treated, maybe), gone ? NONE_WITHHELD : ofType.at(stockTypeId));
  };
}
