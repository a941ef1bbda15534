import type { StockType } from '../model/stock-type';

const FAMILIES = [
  { grown: /\b(ewes?|hoggets?|tooths?|gimmers?|rams?|wethers?)\b/i, young: /\blambs?\b/i },
  { grown: /\b(cows?|heifers?|bulls?|steers?)\b/i, young: /\b(calf|calves)\b/i },
  { grown: /\b(does?|nann(y|ies)|bucks?)\b/i, young: /\bkids?\b/i },
  { grown: /\b(sows?|gilts?|boars?)\b/i, young: /\bpiglets?\b/i },
  { grown: /\b(hinds?|stags?)\b/i, young: /\bfawns?\b/i },
  { grown: /\b(mares?|stallions?)\b/i, young: /\bfoals?\b/i },
];

/**
 * What the young of this stock are born as. Where its type does not say, it goes by the farm's names:
 * Lambs for Ewes. A name that says nothing of age, such as Sheep, is its own. The likeliest of
 * `offered` comes first.
 */
export function bornAs(stock: StockType, offered: readonly StockType[]): StockType | undefined {
  const chosen = offered.find(({ id }) => id === stock.bornAsId);
  if (chosen) return chosen;
  if (FAMILIES.some(({ young }) => young.test(stock.name))) return stock;
  const family = FAMILIES.find(({ grown }) => grown.test(stock.name));
  return family
    ? offered.find(({ name, ownerId }) => ownerId === stock.ownerId && family.young.test(name))
    : stock;
}
