import { type FieldWith, fieldsWith, RECORD_FIELDS } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';

type Heading = readonly [label: string, headers: string];

/** The columns that are not simply one field of a record. */
const OWN_COLUMNS = {
  date: [
    'Date',
    'date|transaction date|event date|sale date|kill date|weigh date|date weighed|session date|date time|date per time|timestamp|when|acquired|date acquired|acquisition date|date added|on farm since|day',
  ],
  kind: [
    'Kind',
    'kind|transaction type|record type|event type|transaction|event|action|movement|activity',
  ],
  stockType: [
    'Stock type',
    'stock type|stock class|class|stock|livestock|animal type|category|item|class of stock|type of stock|livestock class|livestock type|animal class',
  ],
  quantity: [
    'Quantity',
    'quantity|head|qty|hd|head count|no of head|no head|number of head|total head|number|no|count|tally|#',
  ],
  unit: ['Unit', 'unit|units|uom'],
  location: ['Location', 'location|paddock|field|pasture|pen|place'],
  fromLocation: ['From location', 'from location|from paddock|moved from|from'],
  toLocation: ['To location', 'to location|to paddock|moved to|new paddock|destination|to'],
  ageMonths: ['Age in months', 'age in months|age months|age mths|age mo|months old'],
  totalWeight: ['Total weight', 'total weight|weight total'],
  averageWeight: ['Average weight', 'average weight|weight per head|weight average|weight each'],
  weightBasis: ['Weight basis', 'weight basis|basis|weight type'],
  pricedOn: ['Priced on', 'priced on'],
  totalPrice: ['Total price', 'total price|price total|gross price|gross|total'],
  netPrice: ['Total after fees', 'total after fees'],
  pricePerHead: ['Price per head', 'price per head|price per unit|unit price|price each|per head'],
  pricePerWeight: ['Price per weight', 'price per weight'],
  fees: [
    'Fees',
    'fees|total fees|total charges|total deductions|fee|charges|deductions|commission|comm|freight|cartage|transport|trucking|haulage|levies|levy|checkoff|yard fees|yard dues|yardage|insurance',
  ],
  namedFees: ['Fees by name', 'fees by name'],
  docket: ['Docket', 'docket|docket no|docket number'],
  docketId: ['Docket id', 'docket id'],
  docketLine: ['Docket line', 'docket line'],
  docketFees: ['Docket fees', 'docket fees|docket fee'],
  untaxedDocketFees: ['Untaxed docket fees', 'untaxed docket fees|untaxed docket fee'],
  namedDocketFees: ['Docket fees by name', 'docket fees by name'],
  taxRate: ['Tax rate', 'tax rate|tax rate %|tax %|gst rate|gst %|vat rate|vat %'],
  amountPaid: ['Docket amount paid', 'docket amount paid'],
  reconciled: ['Reconciled', 'reconciled'],
  species: ['Species', 'species'],
  stockUnits: [
    'Stock units',
    'stock units|stock units per head|su per head|dse per head|dse rating',
  ],
  owner: ['Owner', 'owner|owned by|grazed for'],
  farmSetup: ['Farm setup', 'farm setup'],
  shortfall: ['Left a shortfall', 'left a shortfall'],
  id: ['Id', 'id|record id'],
  groupId: ['Group id', 'group id'],
  startedFromId: ['Started from id', 'started from id'],
  productUseId: ['Product used id', 'product used id'],
  eid: ['EID', 'eid|rfid|electronic id|electronic tag|eid tag|eid number|nlis|nlis id|nait'],
  vid: [
    'VID',
    'vid|visual id|visual tag|tag|tag no|tag number|tag id|tag #|ear tag|animal|animal id|animal no|animal tag',
  ],
  tagColour: ['Tag colour', 'tag colour|tag color'],
  oldTags: ['Old tags', 'old tags|former tags'],
  sex: ['Sex', 'sex|gender|calf sex|lamb sex'],
  breed: ['Breed', 'breed'],
  birthDate: ['Birth date', 'birth date|date of birth|dob|birthday'],
  dam: ['Dam', 'dam'],
  sire: ['Sire', 'sire'],
  ownWeight: ['Own weight', 'own weight'],
  animalNotes: ['Animal notes', 'animal notes'],
  animalKey: ['Animal key', 'animal key'],
} satisfies Record<string, Heading>;

/** Columns that a layout turns into those of the records sheet. Most are known by a pattern. */
const LAYOUT_COLUMNS = {
  openingTally: ['Opening number', ''],
  purchaseTally: ['Number bought', ''],
  birthTally: ['Number born', ''],
  producedTally: ['Number produced', ''],
  saleTally: ['Number sold', ''],
  deathTally: ['Number that died', ''],
  usedTally: ['Number used or killed', ''],
  countTally: ['Number counted', ''],
  stockNumber: ['Number of the stock that it names', ''],
  in: ['Number in', 'in|stock in|ins|additions|added|incoming'],
  out: ['Number out', 'out|stock out|outs|removals|disposals|outgoing'],
  change: ['Number in or out', 'change|in per out|+ per'],
  balance: [
    'Running balance',
    'balance|bal|on hand|stock on hand|total on hand|head on hand|remaining',
  ],
  datedWeight: ['One weighing', ''],
  status: ['Here or gone', 'status|active|alive|on farm|current|present'],
  gone: ['Date sold or died', ''],
  clearOn: ['Withheld until', ''],
} satisfies Record<string, Heading>;

type PlainField = FieldWith<{ sheet: 'plain' }>;
type ColumnOf<Name> = Name extends `${infer Stem}Id` ? Stem : Name;

export type Field = keyof typeof OWN_COLUMNS | keyof typeof LAYOUT_COLUMNS | ColumnOf<PlainField>;

/** Each record field that is one column. A column has a name where the field has an id. */
export const PLAIN_COLUMNS = fieldsWith({ sheet: 'plain' }).map((field) => ({
  ...RECORD_FIELDS[field],
  field,
  column: field.replace(/Id$/, '') as Field,
}));

/**
 * What a column can hold: its name on screen, and the headers that farmers give it. When two
 * columns claim one field, the header that comes earlier in its list wins.
 */
export const FIELDS = { ...OWN_COLUMNS } as unknown as Record<Field, Heading>;
for (const { column, label, headers } of PLAIN_COLUMNS) {
  FIELDS[column] = [label, [label.toLowerCase(), headers].filter(Boolean).join('|')];
}

Object.assign(FIELDS, LAYOUT_COLUMNS);

export const FIELD_NAMES = Object.keys(FIELDS) as Field[];

export const PRICE_FIELDS: readonly Field[] = ['totalPrice', 'pricePerHead', 'pricePerWeight'];
export const FEE_FIELDS: readonly Field[] = ['fees', 'docketFees', 'untaxedDocketFees'];
export const WEIGHT_FIELDS: readonly Field[] = ['totalWeight', 'averageWeight'];

export const ANIMAL_TRAITS: readonly Field[] = [
  'tagColour',
  'oldTags',
  'sex',
  'breed',
  'birthDate',
  'dam',
  'sire',
  'animalNotes',
];

/** In the order that the numbers of one row apply. */
export const TALLIED_KINDS = [
  'opening',
  'purchase',
  'birth',
  'produced',
  'sale',
  'death',
  'used',
  'count',
] as const;
export const TALLY_FIELDS = TALLIED_KINDS.map((kind): Field => `${kind}Tally`);

/** Whether a column's number adds to the stock, takes from it, or does neither. */
export function signOf(field: Field | undefined): number {
  const kind = TALLIED_KINDS.find((each) => field === `${each}Tally`);
  const way = kind ? KINDS[kind].effect : field;
  return way === 'out' ? -1 : Number(way === 'in' || way === 'change' || way === 'quantity');
}

/** Several columns may each hold a part: commission and freight, or a price per lb and per 100 lb. */
export const SHARED_FIELDS: readonly Field[] = [
  ...WEIGHT_FIELDS,
  'pricePerHead',
  'pricePerWeight',
  ...FEE_FIELDS,
  'contact',
  'reference',
  'notes',
  ...TALLY_FIELDS,
  'stockNumber',
  'in',
  'out',
  'datedWeight',
  'gone',
  'oldTags',
];

export const NUMBER_FIELDS: readonly Field[] = [
  'quantity',
  'ageMonths',
  'totalWeight',
  'averageWeight',
  'totalPrice',
  'pricePerHead',
  'pricePerWeight',
  ...FEE_FIELDS,
  'docketLine',
  'ownWeight',
  'stockUnits',
  'taxRate',
  'amountPaid',
  'netPrice',
  ...TALLY_FIELDS,
  ...(['stockNumber', 'in', 'out', 'change', 'balance', 'datedWeight'] as const),
  ...PLAIN_COLUMNS.flatMap(({ holds, column }) => (holds === 'figure' ? column : [])),
];

export const DATE_FIELDS: readonly Field[] = [
  'date',
  'birthDate',
  'clearOn',
  ...PLAIN_COLUMNS.flatMap(({ holds, column }) => (holds === 'day' ? column : [])),
];

export function labelOf(field: Field): string {
  return FIELDS[field][0];
}
