import { expect, test } from 'vitest';
import { usualRange } from '../corrections/usual-range';
import { createSetup } from '../model/setup';
import { bornAs } from '../records/young';
import { usualSettings } from '../setup/usual-settings';
import { createFormat } from '../values/format';
import { describeCarried } from './carried-words';
import { unitsInScheme, withLikelyTraits } from './propose';
import { groupStock } from './stock-groups';
import { stockingOf } from './stock-units';

const named = (names, fields = {}) =>
  names.split(', ').map((name) => ({ id: name, name, category: 'livestock', ...fields }));
const proposed = (names, scheme = 'SU') =>
  Object.fromEntries(withLikelyTraits(named(names), scheme).map((type) => [type.name, type]));
const setupOf = (stockTypes, locations = []) =>
  createSetup({
    farm: { currency: 'NZD', weightUnit: 'kg' },
    stockTypes: withLikelyTraits(stockTypes, 'SU'),
    locations,
    contacts: [{ id: 'smith', name: 'Smith' }],
  });
const held = (stockTypeId, head, locationId?) => ({
  stockTypeId,
  locationId,
  quantityMilli: head * 1000,
});

test('2,677 ewes, 200 hoggets and 9 rams are 2,824.2 SU', () => {
  const flock = [held('Ewes', 2677), held('Hoggets', 200), held('Rams', 9)];
  expect(stockingOf(flock, setupOf(named('Ewes, Hoggets, Rams'))).units).toBe(2824.2);
});

test.each([
  ['SU', { Ewes: 1, Hoggets: 0.7, Wethers: 0.7, Rams: 0.8, Cows: 5.5, Heifers: 4.5, Steers: 5 }],
  ['SU', { Bulls: 5.5, 'R1 heifers': 3.5, 'Dairy cows': 7.5, Hinds: 1.9, Stags: 2.2 }],
  ['DSE', { Wethers: 1, Ewes: 1.5, Cows: 8 }],
  ['AE', { Steers: 1, Wethers: 0.12 }],
  ['LU', { Calves: 0.4, Heifers: 0.7, 'Dairy cows': 1, Bulls: 1, 'Suckler cows': 0.8, Goats: 0.1 }],
  ['AU', { 'Cow-calf pairs': 1, Yearlings: 0.8, Weaners: 0.55, Bulls: 1.25, Sheep: 0.2 }],
])('%s factors come from the names', (scheme, factors) => {
  const types = Object.values(proposed(Object.keys(factors).join(', '), scheme));
  expect(types.map((type) => type.stockUnitsMilli / 1000)).toEqual(Object.values(factors));
});

test.each([
  ['MA ewes in lamb', 'sheep', 1],
  ['Ewe lambs', 'sheep', 0.5],
  ['Two-tooths', 'sheep', 1],
  ['In-calf heifers', 'beef', 4.5],
  ['Bull calves', 'beef', 2],
  ['Milking ewes', 'sheep', 1],
  ['Dairy goats', 'goats', 0.8],
  ['Fallow does', 'deer', 1.9],
  ['Sows', 'pigs', 1.6],
  ['Alpacas', undefined, NaN],
])('%s are %s, at %d SU', (name, species, units) => {
  const type = proposed(name)[name];
  expect([type.species, type.stockUnitsMilli / 1000]).toEqual([species, units]);
});

test('a name that could be of two species goes by the rest of the farm', () => {
  expect(proposed('Milking cows, Heifers').Heifers.species).toBe('dairy');
  expect(proposed('Milking cows, Heifers, Steers').Heifers.species).toBe('beef');
  expect(proposed('Ewes, Weaners').Weaners.species).toBe('sheep');
  expect(proposed('Ewes, Cows, Weaners').Weaners.species).toBe('beef');
});

test('young stock grows into the next age of its own sex and species', () => {
  const types = proposed(
    'Lambs, Ram lambs, Ewe hoggets, Ram hoggets, Ewes, Rams, Calves, Heifers, Steers, Cows',
  );
  const of = (field) =>
    Object.fromEntries(
      Object.values(types).flatMap((type) => (type[field] ? [[type.name, type[field]]] : [])),
    );
  expect(of('growsIntoId')).toEqual({
    Lambs: 'Ewe hoggets',
    'Ram lambs': 'Ram hoggets',
    'Ewe hoggets': 'Ewes',
    'Ram hoggets': 'Rams',
    Calves: 'Heifers',
    Heifers: 'Cows',
  });
  expect(of('bornAsId')).toEqual({
    'Ewe hoggets': 'Lambs',
    Ewes: 'Lambs',
    Heifers: 'Calves',
    Cows: 'Calves',
  });
});

test('what a farm has set is never proposed over', () => {
  const set = named('Ewes', { species: 'Stud', stockUnitsMilli: 1200 });
  expect(withLikelyTraits(set, 'SU')).toEqual(set);
});

test('a change of scheme keeps the proportion of a factor that the farm changed', () => {
  const ewes = { name: 'Ewes', species: 'sheep', stockUnitsMilli: 1200 };
  expect(unitsInScheme(ewes, 'SU', 'DSE')).toBe(1800);
  expect(unitsInScheme({ name: 'Alpacas', stockUnitsMilli: 900 }, 'SU', 'AU')).toBeUndefined();
});

test('a birth is of the born-as type, whatever the names suggest', () => {
  const [ewes, ...young] = named('Ewes, Lambs, Stud progeny');
  expect(bornAs(ewes, young).name).toBe('Lambs');
  expect(bornAs({ ...ewes, bornAsId: 'Stud progeny' }, young).name).toBe('Stud progeny');
});

test.each([
  ['NZD', 'kg', 7, 'SU'],
  ['AUD', 'kg', 7, 'DSE'],
  ['USD', 'lb', 1, 'AU'],
  ['GBP', 'kg', 4, 'LU'],
  ['EUR', 'kg', 1, 'LU'],
])('%s proposes %s, month %d and %s', (currency, weightUnit, yearStartMonth, scheme) => {
  expect(usualSettings(currency)).toEqual({ weightUnit, yearStartMonth, scheme });
});

test('a weight that is usual for a steer is not for a lamb', () => {
  const { Lambs, Steers } = proposed('Lambs, Steers');
  const heaviest = (type) => usualRange(type, { currency: 'NZD', weightUnit: 'kg' }).weight[1];
  expect(heaviest(Lambs)).toBeLessThan(380);
  expect(heaviest(Steers)).toBeGreaterThan(380);
});

test('other people’s stock is grouped apart and carried, and own stock off the farm is not carried', () => {
  const setup = setupOf(
    [...named('Steers, Ewes, Alpacas'), ...named('Dairy heifers', { ownerId: 'smith' })],
    [
      { id: 'home', name: 'Home', areaSquareMetres: 100_000 },
      { id: 'away', name: 'Away', areaSquareMetres: 900_000, offFarm: true },
    ],
  );
  const stock = [
    held('Dairy heifers', 10, 'home'),
    held('Steers', 20, 'away'),
    held('Ewes', 55, 'home'),
  ];
  expect(groupStock([held('Alpacas', 2), ...stock], setup).map(({ name }) => name)).toEqual([
    'Sheep',
    'Beef cattle',
    'Other livestock',
    'Grazing for Smith',
  ]);
  expect(describeCarried(stock, setup, createFormat('en-NZ'))).toEqual([
    '20 of them off the farm',
    '10 more grazing for others',
    'Carrying 100 SU, at 10 per ha',
  ]);
});

test('a farm that only counts sheep is told nothing more than its head', () => {
  const setup = setupOf(named('Ewes, Lambs'));
  expect(
    describeCarried([held('Ewes', 50), held('Lambs', 60)], setup, createFormat('en-NZ')),
  ).toEqual([]);
});
