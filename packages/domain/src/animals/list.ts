import { PERIODS } from '../ledger/placement';
import { withheldMilli } from '../ledger/withheld';
import type { Animal, Sex } from '../model/animal';
import { nameKey, type Setup } from '../model/setup';
import { type Day, daysBetween } from '../values/day';
import type { AnimalNow, AnimalStatus, Herd } from './herd';
import { readTag } from './tags';

export const ANIMAL_SORTS = ['tag', 'weight', 'gain', 'age', 'location'] as const;

export type AnimalSort = (typeof ANIMAL_SORTS)[number];

export interface AnimalQuery {
  /** Any part of either tag, or of one that it used to wear. */
  search?: string;
  status?: AnimalStatus;
  stockTypeId?: string;
  locationId?: string;
  mob?: string;
  sex?: Sex;
  withheld?: boolean;
  sort?: AnimalSort;
  descending?: boolean;
}

interface Line {
  now: AnimalNow;
  /** Each tag between two bars. */
  tags: string;
  order: string;
}

function bare(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

/** Sorts as text, with 2 before 10. A collator is too slow for thousands on a phone. */
export function tagOrder({ vid, eid = '' }: Pick<Animal, 'vid' | 'eid'>): string {
  return `${vid?.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(15, '0')) ?? '~'} ${eid}`;
}

const linesOfHerds = new WeakMap<Herd, Line[]>();

function inTagOrder(herd: Herd): Line[] {
  const lines =
    linesOfHerds.get(herd) ??
    herd.all
      .map((now) => {
        const { eid, vid = '', vidColour = '', formerEids = [], formerVids = [], id } = now.animal;
        const tags = ['', eid, vid, ...formerEids, ...formerVids, ''].join('|');
        return { now, tags: bare(`${tags}\0${vidColour}${vid}`), order: tagOrder(now.animal) + id };
      })
      .sort((a, b) => (a.order < b.order ? -1 : 1));
  linesOfHerds.set(herd, lines);
  return lines;
}

/** Those that wear just that tag come first. */
function found(lines: readonly Line[], search: string): readonly Line[] {
  const read = readTag(search);
  const part = 'eid' in read ? read.eid : bare(search);
  if (part === '') return lines;
  const matching = lines.filter(({ tags }) => tags.includes(part));
  const whole = new Set(matching.filter(({ tags }) => tags.includes(`|${part}|`)));
  return [...whole, ...matching.filter((line) => !whole.has(line))];
}

/** Those with no figure to sort by come last, whichever way it is. */
export function listAnimals(herd: Herd, query: AnimalQuery, setup: Setup, today: Day): AnimalNow[] {
  const { search = '', status, stockTypeId, locationId, sex, sort = 'tag', descending } = query;
  const mob = query.mob && nameKey(query.mob);
  const animals = found(inTagOrder(herd), search)
    .map(({ now }) => now)
    .filter(
      (now) =>
        (!status || now.status === status) &&
        (!stockTypeId || now.stockTypeId === stockTypeId) &&
        (!locationId || now.locationId === locationId) &&
        (!mob || nameKey(now.mob ?? '') === mob) &&
        (!sex || now.animal.sex === sex) &&
        (!query.withheld || PERIODS.some((period) => withheldMilli(now.withheld, today, period))),
    );
  if (sort === 'tag') return descending ? animals.reverse() : animals;

  const places = new Map(setup.locations.map(({ id }, place) => [id, place]));
  const figureOf = {
    weight: (now: AnimalNow) => now.weightMilli,
    gain: (now: AnimalNow) => now.gainMilli,
    age: ({ animal: { bornOn } }: AnimalNow) => (bornOn ? daysBetween(bornOn, today) : undefined),
    location: (now: AnimalNow) => places.get(now.locationId ?? ''),
  }[sort];
  const sign = descending ? -1 : 1;
  return animals
    .map((now, at) => ({
      now,
      at,
      figure: sign * (figureOf(now) ?? sign * Number.MAX_SAFE_INTEGER),
    }))
    .sort((a, b) => a.figure - b.figure || a.at - b.at)
    .map(({ now }) => now);
}
