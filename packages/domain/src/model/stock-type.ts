import { type } from 'arktype';
import { id, requiredText, text, wholeNumber } from './fields';
import { rowSchema } from './row';

export const MOST_CUSTOM_FIELDS = 50;

export const customFieldSchema = type({
  /** Values are stored by key, so a field can be renamed or archived without losing them. */
  key: id,
  label: requiredText(60),
  type: "'text' | 'number' | 'date'",
  'archived?': 'boolean',
});

export const stockTypeSchema = rowSchema.merge({
  name: requiredText(60),
  category: "'livestock' | 'other'",
  /** What stock of category `other` is measured in: bales, L, t. */
  'unit?': requiredText(20, 'Enter a unit, such as bales or L.'),
  /** A key of `SPECIES`, or the user's own word. */
  'species?': requiredText(30, 'Enter a species.'),
  /** Of one head, in the farm's scheme. */
  'stockUnitsMilli?': wholeNumber(0, 100_000, 'Enter stock units from 0 to 100.'),
  'bornAsId?': id,
  'growsIntoId?': id,
  /** The contact whose stock this is. Absent for the farm's own. */
  'ownerId?': id,
  'archived?': 'boolean',
  'customFields?': customFieldSchema.array().atMostLength(MOST_CUSTOM_FIELDS),
  /** On a deleted row: the one that took its records. */
  'mergedIntoId?': id,
  'xeroSalesAccount?': text(10),
  'xeroPurchasesAccount?': text(10),
});

export type StockType = typeof stockTypeSchema.infer;
export type CustomField = typeof customFieldSchema.infer;

/** In place of a treatment's stock type, when it was of every kind of livestock there. */
export const ALL_LIVESTOCK = '00000000-0000-0000-0000-000000000000';

export function isLivestock(stockType: Pick<StockType, 'category'> | undefined): boolean {
  return stockType?.category === 'livestock';
}

/** False for other people's stock, which is never traded or valued. */
export function isOwnStock(stockType: Pick<StockType, 'ownerId'> | undefined): boolean {
  return !stockType?.ownerId;
}

/** What the farm's head count is of. */
export function isOwnLivestock(stockType: StockType | undefined): boolean {
  return isLivestock(stockType) && isOwnStock(stockType);
}

/** The unit that marks livestock in a records sheet, so no other stock may have it. */
export function meansHead(unit: string): boolean {
  return unit === 'head' || /^(heads?|hds?)\.?$/i.test(unit.normalize('NFKC').trim());
}

export function unitOf(stockType: Pick<StockType, 'category' | 'unit'> | undefined): string {
  return stockType?.category === 'other' ? (stockType.unit ?? 'units') : 'head';
}
