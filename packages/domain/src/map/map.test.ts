import { expect, test } from 'vitest';
import { square } from '../../../../test/support/boundary-files';
import { chooseBase, tileUrlTemplate } from './base';
import { contains, labelPoint } from './geometry';
import { placeMarkers } from './marker-drawing';

test('a name goes on the grass of the largest piece, not in the pond at its centre', () => {
  const large = [square(0, 0, 600), square(150, 150, 300)];
  expect(contains([large], square(300, 300)[0])).toBe(false);
  expect(contains([large], labelPoint([[square(900, 0, 50)], large]))).toBe(true);
});

test('crowded markers give up notes, names and then counts, the least important first', () => {
  const tag = { figure: '20', fill: '', ink: '' };
  const markers = [0, 1].map((row) => ({ at: [0, row], tag, name: 'North', note: 'Ewes' }));
  const shownAt = (apart) =>
    placeMarkers(markers, ([x, y]) => [x, y * apart]).map(({ parts }) => parts.length);
  expect([100, 60, 45, 10].map(shownAt)).toEqual([
    [3, 3],
    [2, 3],
    [1, 3],
    [3, 0],
  ]);
});

test('without tiles the map falls back to the image, and without that to the grid', () => {
  const [tiles, image] = [{ kind: 'tiles' }, { kind: 'image' }];
  expect(chooseBase(undefined, tiles, image)).toBe(tiles);
  expect(chooseBase(undefined, undefined, image)).toBe(image);
  expect(chooseBase('image', tiles, image)).toBe(image);
  expect(chooseBase('image', tiles, undefined)).toBe(tiles);
  expect(chooseBase('provider', undefined, image).kind).toBe('grid');
  expect(chooseBase(undefined, undefined, undefined).kind).toBe('grid');
});

test('tiles need a token', () => {
  expect(tileUrlTemplate({})).toBeUndefined();
  expect(tileUrlTemplate({ token: 'pk.a' })).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/satellite-streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=pk.a',
  );
});
