import type { Farm } from '../model/farm';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { unitsInScheme } from '../species/propose';
import { countsStockUnits, schemeOf } from '../species/stock-units';
import { refuse } from '../values/refusal';
import { withoutUndefined } from '../values/without-undefined';
import { type ImportedRow, noteRefusal, type RowNote } from './imported-row';
import type { NameBook } from './name-book';
import { looseKey } from './name-keys';
import type { SetupEntry } from './setup-entries';

export type FarmSettings = Pick<Farm, 'scheme' | 'areaUnit' | 'yearStartMonth'>;

interface Taking {
  names: NameBook;
  setup: Setup;
  /** A farm with no records takes all that the file says. Any other only has its blanks filled. */
  isEmpty: boolean;
}

function news<Facts extends object>(row: object, told: Facts, overrule: boolean): Partial<Facts> {
  const isNews = ([field, value]: [string, unknown]): boolean => {
    const held: unknown = Reflect.get(row, field);
    return value !== undefined && value !== held && (overrule || held === undefined);
  };
  return Object.fromEntries(Object.entries(told).filter(isNews)) as Partial<Facts>;
}

function takeStockType(
  told: NonNullable<SetupEntry['stockType']>,
  { names, setup, isEmpty }: Taking,
): void {
  const { name, species, stockUnitsMilli, archived, owner } = told;
  if (!isEmpty && !names.isInFile('stockTypes', name)) return;
  const stockType = names.livestock(name);
  if (!isLivestock(stockType)) return;
  const ownerId = owner && names.contactId(owner);
  const isSettled = stockType.ownerId ?? (!isEmpty && setup.stockType(stockType.id));
  if (ownerId && ownerId !== stockType.ownerId && isSettled) {
    refuse(
      'owner',
      `${name} already have another owner. Give the stock of ${owner} a name of its own.`,
    );
  }
  const idOf = (relative?: string): string | undefined => relative && names.livestock(relative).id;
  const whole = isEmpty && {
    archived,
    bornAsId: idOf(told.bornAs),
    growsIntoId: idOf(told.growsInto),
  };
  names.amend(
    'stockTypes',
    stockType,
    news(stockType, { species, stockUnitsMilli, ownerId, ...whole }, isEmpty),
  );
}

function takeLocation(
  told: NonNullable<SetupEntry['location']>,
  { names, setup, isEmpty }: Taking,
): void {
  const { name, areaSquareMetres, offFarm, archived } = told;
  if (!isEmpty && !names.isInFile('locations', name)) return;
  const location = names.location(name);
  const facts = {
    areaSquareMetres,
    ...((isEmpty || !setup.location(location.id)) && { offFarm, archived }),
  };
  names.amend('locations', location, news(location, facts, isEmpty));
}

/** Or a later row's owner would silently be given the stock that the farm opened with. */
function refuseOwnOpening(row: ImportedRow, openedAsOwn: Set<string>): void {
  const key = looseKey(row.stockType);
  const owner = row.setup?.find(({ stockType }) => stockType?.name === row.stockType)?.stockType
    ?.owner;
  if (!owner && !row.id && row.fields.kind === 'opening') openedAsOwn.add(key);
  if (owner && openedAsOwn.delete(key)) {
    refuse(
      'owner',
      `${row.stockType} opened as your own stock. Give the stock of ${owner} a name of its own.`,
    );
  }
}

/** Gives `names` what the file says of stock types and locations, and returns what it says of the farm. */
export function takeSetup(
  rows: readonly ImportedRow[],
  taking: Taking,
  problems: RowNote[],
): FarmSettings {
  const { setup, isEmpty } = taking;
  const telling = rows.filter((row) => row.setup ?? row.fields.kind === 'opening');
  const { scheme, areaUnit, yearStartMonth } =
    telling.flatMap((row) => row.setup ?? []).find(({ farm }) => farm)?.farm ?? {};
  const counted = (!countsStockUnits(setup) && scheme) || schemeOf(setup.farm);
  const [openedAsOwn, owned] = [new Set<string>(), new Set<string>()];
  const firstTold = new Map<string, object>();

  const take = (row: ImportedRow): void => {
    if (!owned.has(looseKey(row.stockType))) refuseOwnOpening(row, openedAsOwn);
    for (const { stockType, location } of row.setup ?? []) {
      if (location) takeLocation(location, taking);
      if (!stockType) continue;
      const key = looseKey(stockType.name);
      const told = {
        ...withoutUndefined(stockType),
        ...firstTold.get(key),
        owner: stockType.owner,
      };
      firstTold.set(key, told);
      if (told.owner) owned.add(key);
      const stockUnitsMilli =
        told.stockUnitsMilli === undefined
          ? undefined
          : unitsInScheme(told, scheme ?? counted, counted);
      takeStockType({ ...told, stockUnitsMilli }, taking);
    }
  };
  for (const row of telling) noteRefusal(problems, row.row, () => take(row));
  const settings = { scheme: scheme && counted, ...(isEmpty && { areaUnit, yearStartMonth }) };
  return news(setup.farm, settings, true);
}
