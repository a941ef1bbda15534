/** In the accountant's order: what there was, what came, what went, and what is left. */
export const RECONCILIATION_LINES = [
  'opening',
  'born',
  'purchased',
  'produced',
  'reclassedIn',
  'found',
  'sold',
  'died',
  'used',
  'reclassedOut',
  'missing',
  'closing',
] as const;

export type ReconciliationLine = (typeof RECONCILIATION_LINES)[number];

export interface Kind<Icon extends string = string> {
  label: string;
  hint: string;
  /** A Material Community icon's name. */
  icon: Icon;
  /** A record's title, with # for "20 Ewes". */
  title: string;
  /** What else people call it, in a sheet or a search, with | between. */
  words: string;
  /** What it does to the balance at its location. `move` also adds to another. */
  effect: 'in' | 'out' | 'move' | 'set' | 'none';
  /** Where the stock reconciliation counts its quantity. */
  line: ReconciliationLine | 'none';
  /** The one category of stock that it suits. Absent suits both. */
  onlyFor?: 'livestock' | 'other';
  /** Whose stock it suits. Absent suits the farm's own and other people's. */
  whose?: 'own' | 'others';
  priced?: true;
  takesAge?: true;
  /** It says nothing of what stock there is, or of its weight. */
  offLedger?: true;
}

const DESCRIBED = {
  purchase: {
    label: 'Purchase',
    hint: 'Stock or supplies bought',
    icon: 'cart-outline',
    title: 'Bought #',
    words: 'purchases|purchased|bought|bought in|buy',
    effect: 'in',
    line: 'purchased',
    whose: 'own',
    priced: true,
    takesAge: true,
  },
  sale: {
    label: 'Sale',
    hint: 'Stock or produce sold',
    icon: 'gavel',
    title: 'Sold #',
    words: 'sales|sold|sell',
    effect: 'out',
    line: 'sold',
    whose: 'own',
    priced: true,
  },
  birth: {
    label: 'Birth',
    hint: 'Lambs, calves and other young',
    icon: 'baby-bottle-outline',
    title: '# born',
    words: 'births|born|lambed|calved|kidded|farrowed|natural increase',
    effect: 'in',
    line: 'born',
    onlyFor: 'livestock',
    takesAge: true,
  },
  death: {
    label: 'Death',
    hint: 'Stock that died',
    icon: 'grave-stone',
    title: '# died',
    words: 'deaths|died|dead',
    effect: 'out',
    line: 'died',
    onlyFor: 'livestock',
  },
  transfer: {
    label: 'Transfer',
    hint: 'From one paddock to another',
    icon: 'swap-horizontal',
    title: 'Moved #',
    words: 'transfers|transferred|moved|move|movement|shifted|shift',
    effect: 'move',
    line: 'none',
  },
  weighing: {
    label: 'Weighing',
    hint: 'A mob, or a sample of it',
    icon: 'weight',
    title: 'Weighed #',
    words: 'weighings|weighed|weigh|weight',
    effect: 'none',
    line: 'none',
    onlyFor: 'livestock',
  },
  opening: {
    label: 'Opening stock',
    hint: 'What you had on the first day',
    icon: 'book-open-outline',
    title: 'Started with #',
    words: 'opening stock|opening balance',
    effect: 'in',
    line: 'opening',
    takesAge: true,
  },
  reclass: {
    label: 'Reclass',
    hint: 'Lambs become hoggets',
    icon: 'tag-arrow-right-outline',
    title: 'Reclassed #',
    words: 'reclassed|reclassified|reclassify|class change',
    effect: 'move',
    line: 'reclassedOut',
  },
  count: {
    label: 'Count',
    hint: 'A muster or a stocktake',
    icon: 'tally-mark-5',
    title: 'Counted #',
    words: 'counted|stocktake|stock take|muster|tally',
    effect: 'set',
    line: 'none',
  },
  produced: {
    label: 'Produced',
    hint: 'Hay made, wool shorn',
    icon: 'barley',
    title: 'Produced #',
    words: 'made|harvested|baled',
    effect: 'in',
    line: 'produced',
    onlyFor: 'other',
  },
  used: {
    label: 'Used',
    hint: 'Hay fed out, diesel, home kill',
    icon: 'pail-minus-outline',
    title: 'Used #',
    words: 'use|fed|fed out|consumed|home kill|homekill|rations',
    effect: 'out',
    line: 'used',
    whose: 'own',
  },
  treatment: {
    label: 'Treatment',
    hint: 'A drench, a dip or an injection',
    icon: 'needle',
    title: 'Treated #',
    words: 'treatments|treated|drenched|dipped|vaccinated|injected',
    effect: 'none',
    line: 'none',
    onlyFor: 'livestock',
  },
  mating: {
    label: 'Mating',
    hint: 'Females put to the ram or bull',
    icon: 'gender-male-female',
    title: 'Mated #',
    words: 'matings|mated|joining|joined|tupping|tupped|bred|inseminated',
    effect: 'none',
    line: 'none',
    onlyFor: 'livestock',
    offLedger: true,
  },
  scanning: {
    label: 'Scanning',
    hint: 'How many are pregnant',
    icon: 'radar',
    title: 'Scanned #',
    words: 'scanned|scan|pregnancy test|pregnancy scan|preg test|preg tested|preg check',
    effect: 'none',
    line: 'none',
    onlyFor: 'livestock',
    offLedger: true,
  },
  weaning: {
    label: 'Weaning',
    hint: 'Young taken off their mothers',
    icon: 'arrow-split-vertical',
    title: 'Weaned #',
    words: 'weanings|weaned|wean',
    effect: 'none',
    line: 'none',
    onlyFor: 'livestock',
  },
  valuation: {
    label: 'Valuation',
    hint: 'What each head is worth',
    icon: 'tag-text-outline',
    title: 'Valued #',
    words: 'valuations|valued|revalued|revaluation',
    effect: 'none',
    line: 'none',
    whose: 'own',
    offLedger: true,
  },
  arrived: {
    label: 'Arrived',
    hint: 'Other people’s stock, here to graze',
    icon: 'truck-plus-outline',
    title: '# arrived',
    words: 'arrival|arrivals|agisted',
    effect: 'in',
    // Only for a type that another phone made the farm's own meanwhile. Others' stock is not reconciled.
    line: 'found',
    onlyFor: 'livestock',
    whose: 'others',
    takesAge: true,
  },
  left: {
    label: 'Left',
    hint: 'Other people’s stock, gone home',
    icon: 'truck-minus-outline',
    title: '# left',
    words: 'departed|departure|departures',
    effect: 'out',
    line: 'missing',
    onlyFor: 'livestock',
    whose: 'others',
  },
} as const satisfies Record<string, Kind>;

export type RecordKind = keyof typeof DESCRIBED;

/** Every kind of record. */
export const KINDS: Record<RecordKind, Kind<(typeof DESCRIBED)[RecordKind]['icon']>> = DESCRIBED;

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

/** Purchases and sales: what trading reports, Reconcile and Xero deal in. */
export function isTrade(kind: RecordKind): kind is 'purchase' | 'sale' {
  return KINDS[kind].priced === true;
}

export function takesStock(kind: RecordKind): boolean {
  const { effect } = KINDS[kind];
  return effect === 'out' || effect === 'move';
}

export const TRADES = RECORD_KINDS.filter(isTrade);
export const MOVES = RECORD_KINDS.filter((kind) => KINDS[kind].effect === 'move');
