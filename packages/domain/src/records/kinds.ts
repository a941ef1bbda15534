import type { RecordKind } from '../model/record';

export interface KindRules {
  label: string;
  /** What it does to the balance at its location. `move` also adds to another. */
  effect: 'in' | 'out' | 'move' | 'set' | 'none';
  /** The one category of stock that it suits. Absent suits both. */
  onlyFor?: 'livestock' | 'other';
  priced?: true;
  takesAge?: true;
}

export const KINDS: Record<RecordKind, KindRules> = {
  purchase: { label: 'Purchase', effect: 'in', priced: true, takesAge: true },
  sale: { label: 'Sale', effect: 'out', priced: true },
  birth: { label: 'Birth', effect: 'in', onlyFor: 'livestock', takesAge: true },
  death: { label: 'Death', effect: 'out', onlyFor: 'livestock' },
  transfer: { label: 'Transfer', effect: 'move' },
  weighing: { label: 'Weighing', effect: 'none', onlyFor: 'livestock' },
  opening: { label: 'Opening stock', effect: 'in', takesAge: true },
  reclass: { label: 'Reclass', effect: 'move' },
  count: { label: 'Count', effect: 'set' },
  produced: { label: 'Produced', effect: 'in', onlyFor: 'other' },
  used: { label: 'Used', effect: 'out' },
};

/** Purchases and sales: what trading reports, Reconcile and Xero deal in. */
export function isTrade(kind: RecordKind): kind is 'purchase' | 'sale' {
  return KINDS[kind].priced === true;
}

export function takesStock(kind: RecordKind): boolean {
  const { effect } = KINDS[kind];
  return effect === 'out' || effect === 'move';
}
