/** Hundred-millionths of a kilogram in each, which is exact for the pound. */
export const WEIGHT_SIZES = { kg: 100_000_000, lb: 45_359_237, cwt: 4_535_923_700, t: 1e11 };

export type SheetWeightUnit = keyof typeof WEIGHT_SIZES;

export type WeightBasis = 'live' | 'carcass';

/** What a header or a cell says about its figure, and the words that are left. */
export interface Units {
  weight?: SheetWeightUnit;
  money?: 'whole' | 'cents';
  currency?: string;
  basis?: WeightBasis;
  rest: string;
}

const WEIGHT_WORDS: [SheetWeightUnit, RegExp][] = [
  ['cwt', / (100 ?lbs?|cwt|hundredweight) /],
  ['kg', / (kgs?|kilos?|kilograms?) /],
  ['lb', / (lbs?|pounds?) /],
  ['t', / (t|tonnes?) /],
];

const SPELLINGS: [RegExp, string][] = [
  [/ (live|carcass|carcase|dead)weight /, ' $1 weight '],
  [/ lwt /, ' live weight '],
  [/ (wt|wgt) /, ' weight '],
  [/ (ex|exc|excl|excluding|before) (gst|vat|tax) /, ' '],
  [/ (avg|ave|av|mean) /, ' average '],
  [/ (cost|value) /, ' price '],
  [/ per hd /, ' per head '],
];

/** `words` is as `wordsOf` gives it. */
export function unitsIn(words: string): Units {
  if (words === '') return { rest: '' };
  let rest = SPELLINGS.reduce((text, spelling) => text.replace(...spelling), ` ${words} `);
  const take = (pattern: RegExp): string | undefined => {
    const found = pattern.exec(rest)?.[1];
    rest = rest.replace(pattern, ' ');
    return found;
  };
  // Beside kg, "cwt" is the Australian short form of carcass weight.
  const carcass =
    take(/ (carcass|carcase|dressed|hscw|hcw|cw|dw|dwt) /) ??
    (/ kg /.test(rest) ? take(/ (cwt) /) : undefined) ??
    take(/ (dead) (?=weight)/);
  const live = take(/ (live|lw) /);
  const currency = take(/ (nzd|aud|usd|cad|gbp|eur|zar) /)?.toUpperCase();
  const sign = take(/ (?:nz |au |us )?(\$) /) ?? currency;
  const money = take(/ (c|¢|cents?|p(?= per )|pence) /) ? 'cents' : sign ? 'whole' : undefined;
  const weight = WEIGHT_WORDS.find(([, pattern]) => take(pattern))?.[0];
  return {
    weight,
    money,
    currency,
    basis: carcass ? 'carcass' : live ? 'live' : undefined,
    rest: ((weight ?? money) ? rest.replace(/ in $/, '') : rest).trim(),
  };
}
