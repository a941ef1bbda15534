import { type } from 'arktype';
import { farmSchema } from '../model/farm';
import { locationSchema } from '../model/location';
import type { NamedTable } from '../model/record-fields/description';
import type { Setup } from '../model/setup';
import { isLivestock, stockTypeSchema } from '../model/stock-type';
import { countsStockUnits, schemeOf } from '../species/stock-units';

const entrySchema = type({
  'farm?': farmSchema.pick('scheme', 'areaUnit', 'yearStartMonth'),
  'stockType?': stockTypeSchema
    .pick('name', 'species', 'stockUnitsMilli', 'archived')
    .merge({ 'bornAs?': 'string', 'growsInto?': 'string', 'owner?': 'string' }),
  'location?': locationSchema.pick('name', 'areaSquareMetres', 'offFarm', 'archived'),
});

export const setupEntriesSchema = entrySchema.array();

/** What a sheet says of the farm, a stock type or a location, with names in place of ids. */
export type SetupEntry = typeof entrySchema.infer;

export type NameOf = Record<NamedTable, (id: string | undefined) => string | undefined>;

/** All that a report's figures take from the setup, whether or not a record names it. */
export function setupEntries(setup: Setup, nameOf: NameOf): SetupEntry[] {
  const { areaUnit, yearStartMonth } = setup.farm;
  const scheme = countsStockUnits(setup) ? schemeOf(setup.farm) : undefined;
  const isSaid = (facts: object): boolean =>
    Object.values(facts).some((fact) => fact !== undefined);
  const farm = { scheme, areaUnit, yearStartMonth };
  return [
    ...(isSaid(farm) ? [{ farm }] : []),
    ...setup.stockTypes.filter(isLivestock).flatMap((stockType) => {
      const { id, species, stockUnitsMilli, archived } = stockType;
      const facts = {
        species,
        stockUnitsMilli,
        bornAs: nameOf.stockTypes(stockType.bornAsId),
        growsInto: nameOf.stockTypes(stockType.growsIntoId),
        owner: nameOf.contacts(stockType.ownerId),
      };
      return isSaid(facts)
        ? { stockType: { name: nameOf.stockTypes(id) ?? '', ...facts, archived } }
        : [];
    }),
    ...setup.locations.flatMap(({ id, areaSquareMetres, offFarm, archived }) => {
      const facts = { areaSquareMetres, offFarm, archived };
      return isSaid(facts) ? { location: { name: nameOf.locations(id) ?? '', ...facts } } : [];
    }),
  ];
}
