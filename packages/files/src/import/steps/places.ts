import { looseKey, nameStem } from '@stockbook/domain/import/name-keys';
import { nameAnswerKey } from '@stockbook/domain/import/new-names';
import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import { MapOf } from '@stockbook/domain/values/map-of';
import { columnOf, type Grid, rewrite, textIn, type Values } from '../grid';
import { answerKey } from '../questions';
import { ask, type Reading, type Step } from '../reading';

const KEY = answerKey.wholeFile('location');

/** A Mob column stands for the stock type, unless it names one of the farm's own mobs. */
export const findMobs: Step = (grid, { setup, balances }) => {
  const column = columnOf(grid, 'stockType');
  if (!column || !/^(mob|group)\b/.test(column.units.rest)) return grid;
  const mobs = new Map<string, Values>();
  for (const { stockTypeId, mobs: named = [] } of balances) {
    const stockType = setup.stockTypeName(stockTypeId);
    for (const { mob } of named) {
      const other = mobs.get(looseKey(mob));
      mobs.set(looseKey(mob), other && other.stockType !== stockType ? {} : { stockType, mob });
    }
  }
  for (const { name } of setup.stockTypes) mobs.delete(looseKey(name));
  if (mobs.size === 0) return grid;
  return rewrite(grid, ['mob'], (row) => mobs.get(looseKey(textIn(row, column))) ?? {});
};

function placesOf(stock: string, mob: string, { setup, balances, answers }: Reading): string[] {
  const stem = nameStem(answers[nameAnswerKey('stockTypes', stock)] ?? stock);
  const held = balances.filter(
    ({ stockTypeId }) => nameStem(setup.stockTypeName(stockTypeId)) === stem,
  );
  const ofMob = held.filter(({ mobs }) =>
    mobs?.some((each) => looseKey(each.mob) === looseKey(mob)),
  );
  return (ofMob.length > 0 ? ofMob : held).map(({ locationId }) => setup.locationName(locationId));
}

/**
 * Places the rows of a file that names no place. Each stock type is where the farm has it, and the
 * user is asked where that is several places. `asWritten` keeps to the implicit place until told.
 */
export function fillPlaces(grid: Grid, reading: Reading, asWritten: boolean): Grid | Promise<Grid> {
  const { setup, answers, facts } = reading;
  if (columnOf(grid, 'location', 'fromLocation')) return grid;
  facts.locationGiven = 'assumed';
  if (setup.locations.length === 0 && !answers[KEY]) return grid;

  const [stockColumn, mobColumn] = [columnOf(grid, 'stockType'), columnOf(grid, 'mob')];
  const places = new MapOf((entry: string): Values => {
    const [stock = '', mob = ''] = entry.split('\n');
    const [place, other] = asWritten ? [] : placesOf(stock, mob, reading);
    const forAll = !place || (facts.stockTypeGiven && !mob);
    const key = forAll ? KEY : `${KEY}:${looseKey(entry)}`;
    if (answers[key]) facts.locationGiven = 'answered';
    const location = ask(reading, {
      key,
      text: forAll ? 'Where are they kept?' : `Where are the ${mob || stock} kept?`,
      answer: 'location',
      assumed: other ? undefined : (place ?? IMPLICIT_PLACE),
    });
    return { location: location === IMPLICIT_PLACE ? '' : location };
  });
  if (asWritten && !places.at('').location) return grid;
  return rewrite(grid, ['location'], (row) => {
    const stock = textIn(row, stockColumn);
    return stock ? places.at(`${stock}\n${textIn(row, mobColumn)}`) : {};
  });
}
