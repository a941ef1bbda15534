import { soundsLike } from '@stockbook/domain/import/stock-words';
import { wordsOf } from '../../sheet/sheet';
import {
  FEE_FIELDS,
  type Field,
  FIELD_NAMES,
  FIELDS,
  PRICE_FIELDS,
  TALLIED_KINDS,
} from '../fields';
import { kindOf } from '../kind-words';
import { type Units, unitsIn } from '../units';

export interface Recognised {
  field: Field;
  /** Of two columns that claim one field, the lower wins. */
  rank: number;
}

/** The rank of a header that is known by its pattern, and not word for word. */
export const BY_PATTERN = 50;

const BY_HEADER = new Map<string, Recognised>(
  FIELD_NAMES.flatMap((field) =>
    FIELDS[field][1]
      .split('|')
      .filter(Boolean)
      .map((words, rank) => [words.replace(/ /g, ''), { field, rank }] as const),
  ),
);

const TAG = '(tag|id|vid|no|number|#|tag no|tag number|tag #)';
const withTag = (words: string): RegExp => new RegExp(`^(tag )?(${words})( s)?( ?${TAG}| name)?$`);

/** The first that fits is taken. */
const PATTERNS: [Field, RegExp][] = [
  ['date', /^(month|(week|month|period) (end(ing|ed)?|beginning|starting))$/],
  ['quantity', /^(no|number|#) (of )?(stock|animals|cattle|sheep)$/],
  ['usedTally', /^killed$/],
  ['dam', withTag('dam|mother|mum|mom')],
  ['sire', withTag('sire|father')],
  ['oldTags', new RegExp(`^(old|former|previous|prev|original) (ear )?${TAG}$`)],
  ['eid', /^(eid|rfid|nlis|nait|electronic)\b.*\b(tag|id|no|number)$/],
  ['vid', new RegExp(`^(new|current|ear|visual|management|farm|animal) ${TAG}$`)],
  ['birthDate', /^(date )?(calved|lambed|born)$|^(calving|lambing|kidding) date$/],
  ['clearOn', /\b(clear|safe|withh[eo]ld\w*|withdrawal|whp)\b.*\b(date|on|until|ends?|expiry)$/],
  ['esiDays', /\b(esi|export slaughter)\b/],
  ['milkDays', /\bmilk\b.*\b(whp|withh|withd)|\b(whp|withh|withd).*\bmilk\b/],
  ['meatDays', /\b(whp|withhold(ing)?|withdrawal)\b/],
  [
    'givenBy',
    /^(applied|administered|done|dosed) by$|^(operator|applicator|administrator|initials)$/,
  ],
  [
    'product',
    /^(product|drug|medicine|medication|chemical|vaccine|drench|remedy)( name| used| given)?$/,
  ],
  ['dose', /^(dose|dosage)\b/],
  ['batch', /^batch\b/],
  ['cause', /\bcause\b/],
  ['netPrice', /^(total )?nett?( (price|total|amount|proceeds|payment|paid))?$/],
  [
    'balance',
    /^(running|cumulative|closing|ending)( (total|balance|tally|count|stock|number|head|inventory))?$/,
  ],
];

const COUNT_OF = /^(no of|number of|no|number|#|head|hd|qty) | (no|number|head|hd|qty)$/;

function byPattern(words: string): Field | undefined {
  const patterned = PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  const counted = words.replace(COUNT_OF, '');
  const tallied = TALLIED_KINDS.find((kind) => kind === kindOf(counted));
  if (tallied) return `${tallied}Tally`;
  if (patterned) return patterned;
  if (counted === 'in' || counted === 'out') return counted;
  const dated = words.replace(/^date (of )?| date$/, '');
  if (dated !== words && kindOf(dated)) return 'date';
  const animal = new RegExp(`^(\\w+) ?${TAG}$`).exec(words)?.[1];
  return animal && !/mob|herd|flock/.test(animal) && soundsLike(animal) === 'livestock'
    ? 'vid'
    : undefined;
}

/** The header in the words of FIELDS: "c/kg" is "price per weight", and "Avg kg" "average weight". */
export function meaningOf({ rest, money, weight, basis }: Units): string {
  if (weight && /^(price |rate )?per( weight)?$/.test(rest)) return 'price per weight';
  const noun = money ? 'price' : (weight ?? basis) && 'weight';
  if (!noun || rest.includes(noun)) return rest;
  if (/^(head|hd)$/.test(rest)) return `${noun} per head`;
  if (/^(per head|each|)$/.test(rest)) return `${noun} ${rest}`.trim();
  return /^(total|average|unit)$/.test(rest) ? `${rest} ${noun}` : rest;
}

export function recognise(header: string): Recognised | undefined {
  if (/^[-−+]$/.test(header)) return { field: header === '+' ? 'in' : 'out', rank: BY_PATTERN };
  const units = unitsIn(wordsOf(header));
  const meaning = meaningOf(units).replace(/ /g, '');
  const fee = BY_HEADER.get(meaning.replace(/(price|amount)?(%|perhead)?$/, ''));
  if (fee && FEE_FIELDS.includes(fee.field)) return fee;
  if (meaning === 'weight' && /^carcas[se] ?weight/i.test(header))
    return BY_HEADER.get('totalweight');
  const field = units.rest.endsWith(' custom') ? undefined : byPattern(units.rest);
  const known = BY_HEADER.get(meaning) ?? (field && { field, rank: BY_PATTERN });
  // "Stock $" is money, whatever "Stock" alone would be.
  const isMoney = known && [...PRICE_FIELDS, 'netPrice'].includes(known.field);
  return units.money && !isMoney ? undefined : known;
}
