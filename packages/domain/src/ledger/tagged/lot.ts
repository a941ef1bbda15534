import { ID_LENGTH } from '../../animals/readings';
import type { Cohort } from '../cohort';
import type { Place } from '../placement';
import type { Weight } from '../weight';
import { NONE_WITHHELD, type Withheld } from '../withheld';
import type { Whereabouts } from './passage';

/** An animal's last two weights, each with its day number, the later first: "=330000,20100=300000,20070". */
export type Weights = string;

export function weightIn(weights: Weights, start = 0): Weight | undefined {
  const comma = start < 0 ? -1 : weights.indexOf(',', start);
  if (comma < 0) return undefined;
  const totalMilli = Number(weights.slice(start + 1, comma));
  return { totalMilli, head: 1, dayNumber: parseInt(weights.slice(comma + 1), 10) };
}

export function weightsIn(weights: Weights): [last?: Weight, before?: Weight] {
  return [weightIn(weights), weightIn(weights, weights.indexOf('=', 1))];
}

/** A second weight on one day replaces the first. */
export function withWeight(weights: Weights, weightMilli: number, dayNumber: number): Weights {
  const second = weights.indexOf('=', 1);
  const last = second < 0 ? weights : weights.slice(0, second);
  const day = `,${dayNumber}`;
  return `=${weightMilli}${day}${last.endsWith(day) ? weights.slice(last.length) : last}`;
}

/** Each animal's id and weights. They stay as stored text until a record names one of them. */
export class Members {
  constructor(private held: string | Map<string, Weights> = new Map()) {}

  get byId(): Map<string, Weights> {
    if (typeof this.held !== 'string') return this.held;
    const byId = new Map<string, Weights>();
    for (const text of this.held.split(' '))
      byId.set(text.slice(0, ID_LENGTH), text.slice(ID_LENGTH));
    return (this.held = byId);
  }

  has(id: string): boolean {
    return typeof this.held === 'string' ? this.held.includes(id) : this.held.has(id);
  }

  isEmpty(): boolean {
    return typeof this.held !== 'string' && this.held.size === 0;
  }

  encode(): string {
    if (typeof this.held === 'string') return this.held;
    const texts: string[] = [];
    this.held.forEach((weights, id) => texts.push(id + weights));
    return texts.join(' ');
  }
}

/** The withholding of one head: what it certainly has, and what else it could. */
export interface Marks {
  treated: Withheld;
  maybe: Withheld;
}

/** Tagged animals that nothing but their weights tells apart, so that a mob's move visits none singly. */
export interface Lot extends Whereabouts, Marks {
  /** With `weight`, this finds the part of a cohort that they are counted in. */
  cohort?: string;
  weight?: Weight;
  members: Members;
}

export function cohortKey({ bornOn, madeOn, madeOrder }: Cohort): string {
  return `${bornOn} ${madeOn} ${madeOrder}`;
}

export type EncodedLot = Omit<Lot, keyof Place | keyof Marks | 'members'> &
  Partial<Marks> & { members: string };

/** In the stored text of every holding that has a lot. */
export const ANY_LOT = '"members":';

export function encodeLot(lot: Lot): EncodedLot {
  const { group, mob, doubt, seen, gone, cohort, weight } = lot;
  const [treated, maybe] = [lot.treated, lot.maybe].map((withheld) =>
    withheld === NONE_WITHHELD ? undefined : withheld,
  );
  const members = lot.members.encode();
  return { group, mob, doubt, seen, gone, cohort, weight, treated, maybe, members };
}

export function decodeLot(encoded: EncodedLot, { stockTypeId, locationId }: Place): Lot {
  const { treated = NONE_WITHHELD, maybe = NONE_WITHHELD, members } = encoded;
  return { ...encoded, stockTypeId, locationId, treated, maybe, members: new Members(members) };
}
