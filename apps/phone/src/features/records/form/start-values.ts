import { id } from '@stockbook/domain/model/fields';
import { fieldsReferringTo, type RecordKind } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { defaultPlace, type DefaultSources } from '@stockbook/domain/records/defaults';
import { NONE } from '@stockbook/domain/records/filter';
import type { Day } from '@stockbook/domain/values/day';
import { BLANK_VALUES, type RecordValues } from './record-values';

/** What the screen that opened the form already knows. */
export interface Given {
  stockTypeId?: string;
  locationId?: string;
  toLocationId?: string;
}

function inUse(setup: Setup, locationId: string | undefined): string | undefined {
  return setup.locations.find((each) => each.id === locationId && !each.archived)?.id;
}

export function startValues(
  kind: RecordKind,
  given: Given,
  today: Day,
  sources: DefaultSources,
): RecordValues {
  const { setup, recent, balances } = sources;
  const known = {
    stockTypeId: setup.stockType(given.stockTypeId)?.id,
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
      if (gone) Reflect.set(values, field, '');
    }
  }
  return values;
}

/** The next record of a run keeps its day, its places and its docket, and none of its figures. */
export function valuesAfter(saved: RecordValues): RecordValues {
  const { date, stockTypeId, locationId, toLocationId, priceMode, pricedPer, weightBasis } = saved;
  const { contactId, reference } = saved;
  return {
    ...BLANK_VALUES,
    ...{ date, stockTypeId, locationId, toLocationId },
    ...{ priceMode, pricedPer, weightBasis, contactId, reference },
  };
}
