import { usualBreedingStock } from '@stockbook/domain/breeding/usual-stock';
import { readingsOf } from '@stockbook/domain/animals/readings';
import { id } from '@stockbook/domain/model/fields';
import { fieldsReferringTo, type RecordKind } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { defaultPlace, type DefaultSources } from '@stockbook/domain/records/defaults';
import { NONE } from '@stockbook/domain/records/filter';
import type { Day } from '@stockbook/domain/values/day';
import { E4 } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { typedFigure } from '@stockbook/domain/values/typed-number';
import { handedOver } from '../../animals/handed-over';
import { listedValues } from '../../animals/listed-values';
import { BLANK_VALUES, type RecordValues } from './record-values';

/** What the screen that opened the form already knows. */
export interface Given {
  stockTypeId?: string;
  locationId?: string;
  toLocationId?: string;
  mob?: string;
  /** The key that they were handed over under. */
  animals?: string;
  /** The record that a treatment is started from. */
  startedFromId?: string;
  /** Saving returns to the screen that opened the form, as it does when stock is given. */
  then?: string;
}

function inUse(setup: Setup, locationId: string | undefined): string | undefined {
  return setup.locations.find((each) => each.id === locationId && !each.archived)?.id;
}

/** Started from a stock type it is of all that stock, and from a paddock of all that is there. */
function treatedStock(
  { stockTypeId, locationId, startedFromId = '' }: Given,
  { setup }: DefaultSources,
): Partial<RecordValues> {
  if (locationId && !stockTypeId) return { stockTypeId: ALL_LIVESTOCK };
  const everywhere = stockTypeId && !locationId && setup.locations.length > 0;
  return everywhere ? { everywhere: 'true', locationId: NONE } : { startedFromId };
}

export function startValues(
  kind: RecordKind,
  given: Given,
  today: Day,
  sources: DefaultSources,
  format: Format,
): RecordValues {
  const { setup, recent, balances } = sources;
  const known = {
    stockTypeId: setup.stockType(given.stockTypeId)?.id ?? usualBreedingStock(kind, sources),
    locationId: inUse(setup, given.locationId),
  };
  const { stockTypeId = '', locationId } = defaultPlace(kind, known, sources);
  const unplaced =
    setup.locations.every(({ archived }) => archived) ||
    balances.some((held) => held.stockTypeId === stockTypeId && !held.locationId);
  const lastPriced = recent.find(
    (record) => record.kind === kind && record.stockTypeId === stockTypeId && record.priceMode,
  );
  const lastByWeight = recent.find((record) => record.pricePerWeightE4 !== undefined);
  return {
    ...BLANK_VALUES,
    date: today,
    stockTypeId,
    locationId: given.locationId === NONE ? NONE : (locationId ?? (unplaced ? NONE : '')),
    toLocationId: inUse(setup, given.toLocationId) ?? '',
    priceMode: lastPriced?.priceMode ?? BLANK_VALUES.priceMode,
    pricedPer: lastByWeight?.perHundredweight ? 'hundred' : 'one',
    taxRate: typedFigure(setup.farm.taxRateE4, E4, format),
    ...(given.animals && listedValues(readingsOf({ animals: handedOver(given.animals) }), format)),
    ...(given.mob && { mob: given.mob, whichChosen: true }),
    ...(kind === 'treatment' && treatedStock(given, sources)),
  };
}

/** An unfinished form, without the choices that have since been deleted or archived. */
export function resumedValues(draft: RecordValues, setup: Setup): RecordValues {
  const values = { ...BLANK_VALUES, ...draft };
  for (const table of ['stockTypes', 'locations', 'contacts'] as const) {
    for (const field of fieldsReferringTo(table)) {
      const chosen: unknown = Reflect.get(values, field);
      const rows: readonly { id: string; archived?: boolean }[] = setup[table];
      const gone = id.allows(chosen) && !rows.some((row) => row.id === chosen && !row.archived);
      if (gone && chosen !== ALL_LIVESTOCK) Reflect.set(values, field, '');
    }
  }
  return values;
}

const KEPT_IN_A_RUN = [
  ...(['date', 'stockTypeId', 'locationId', 'toLocationId', 'everywhere'] as const),
  ...(['priceMode', 'pricedPer', 'weightBasis', 'contactId', 'reference'] as const),
  ...(['taxRate', 'pricesIncludeTax', 'buyerFarmId', 'buyerLocationId'] as const),
  ...(['product', 'reason', 'dose', 'batch', 'expiresOn', 'givenBy', 'alarm'] as const),
  ...(['meatDays', 'esiDays', 'milkDays', 'lastDoseOn'] as const),
];

/** The next record of a run keeps its day, its places and its docket or product, and no head or price. */
export function valuesAfter(saved: RecordValues): RecordValues {
  return {
    ...BLANK_VALUES,
    ...Object.fromEntries(KEPT_IN_A_RUN.map((name) => [name, saved[name]])),
  };
}
