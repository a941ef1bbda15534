import { MOST_BOUNDARY_POINTS } from '@stockbook/domain/model/location';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  kmlFile,
  kmlPaddock,
  kmlPolygon,
  square,
  stationKml,
} from '../../../../test/support/boundary-files';
import { fencedLocations, matchPaddocks } from './match';
import { boundaryArea } from './measure';
import { readBoundaryFile } from './read';

const read = (text) => readBoundaryFile(strToU8(text));
const feature = (properties, coordinates, type = 'Polygon') => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const geoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const hectares = ({ paddocks }) =>
  paddocks.map(({ name, areaSquareMetres }) => [name, Math.round(areaSquareMetres / 1000) / 10]);
const NORTH = kmlFile(kmlPaddock('North', square(0, 0)));

describe('reading', () => {
  test('80 paddocks in nested folders, among troughs and tracks, are the same as KML and KMZ', () => {
    const file = read(stationKml(80));
    expect(file.paddocks).toHaveLength(80);
    expect(file.strays).toBe(2);
    expect(
      new Set(
        file.paddocks.flatMap(({ boundary }) => boundary.flat(2).map((point) => point.length)),
      ),
    ).toEqual(new Set([2]));
    const kmz = zipSync({
      'files/photo.jpg': new Uint8Array(9),
      'doc.kml': strToU8(stationKml(80)),
      '__MACOSX/._doc.kml': Uint8Array.of(0, 255),
    });
    expect(readBoundaryFile(kmz)).toEqual(file);
  });

  test('a hole comes off the area, and the pieces of a paddock add up', () => {
    const pond = [square(0, 0), square(50, 50, 100)];
    const pieces = [[square(300, 0)], [square(600, 0, 100)]];
    const kml = kmlFile(
      kmlPaddock('Pond', ...pond),
      `<Placemark><name>Split</name><MultiGeometry><Point><coordinates>176,-40</coordinates></Point>
        ${pieces.map((rings) => kmlPolygon(...rings)).join('')}</MultiGeometry></Placemark>`,
    );
    expect(hectares(read(kml))).toEqual([
      ['Pond', 3],
      ['Split', 5],
    ]);
    expect(
      read(
        geoJson(
          feature({ name: 'Pond' }, pond),
          feature({ name: 'Split' }, pieces, 'MultiPolygon'),
        ),
      ),
    ).toEqual(read(kml));
  });

  test.each([
    ['a byte-order mark and a blank line', `\ufeff\r\n${NORTH}`],
    ['spaces after its commas', NORTH.replaceAll(',', ', ')],
    ['an undeclared prefix', NORTH.replace('<Document>', '<Document xsi:schemaLocation="a b">')],
    [
      'a prefix on every tag',
      NORTH.replace(/<(\/?)(?=\w)/g, '<$1kml:').replace('xmlns', 'xmlns:kml'),
    ],
    [
      'the name in extended data',
      NORTH.replace(
        '<name>North</name>',
        '<ExtendedData><SchemaData><SimpleData name="PADDOCK_NA">North</SimpleData></SchemaData></ExtendedData>',
      ),
    ],
    ['a ring left open', geoJson(feature({ Name: ' North\u00a0' }, [square(0, 0).slice(0, 4)]))],
    ['one bare feature', JSON.stringify(feature({ title: 'North' }, [square(0, 0)]))],
  ])('a file with %s reads as the clean one does', (_, text) => {
    expect(read(text)).toEqual(read(NORTH));
  });

  test('names stay text, and Google Earth’s default is no name', () => {
    const names = ['<![CDATA[<b>Top</b>]]>', 'Hill & Gully', 'Untitled Polygon'];
    const { paddocks } = read(kmlFile(...names.map((name) => kmlPaddock(name, square(0, 0)))));
    expect(paddocks.map(({ name }) => name)).toEqual(['<b>Top</b>', 'Hill & Gully', undefined]);
  });

  test('a picture laid over the map is not a paddock', () => {
    const overlay =
      '<GroundOverlay><LatLonBox><north>-39</north><south>-40</south><east>177</east><west>176</west></LatLonBox></GroundOverlay>';
    expect(read(NORTH.replace('</Document>', `${overlay}</Document>`))).toMatchObject({
      paddocks: [{ name: 'North' }],
      strays: 1,
    });
  });

  test('a fence traced by GPS is thinned to fit, and keeps its area', () => {
    const ring = Array.from({ length: 30_000 }, (_, at) => {
      const angle = (at / 30_000) * 2 * Math.PI;
      return [176 + Math.cos(angle) / 100, -40 + Math.sin(angle) / 100];
    });
    const [{ boundary, areaSquareMetres }] = read(geoJson(feature({}, [ring]))).paddocks;
    expect(boundary.flat(2).length).toBeLessThanOrEqual(MOST_BOUNDARY_POINTS);
    expect(boundaryArea(boundary) / areaSquareMetres).toBeCloseTo(1, 3);
  });

  const nested = (geometry, depth) =>
    depth ? nested({ type: 'GeometryCollection', geometries: [geometry] }, depth - 1) : geometry;
  const triangle = (x, y) => [
    [
      [x, y],
      [x + 1, y],
      [x, y + 1],
    ],
  ];
  test.each([
    [
      'projected coordinates (1857000, 5570000)',
      () => geoJson(feature({}, triangle(1_857_000, 5_570_000))),
    ],
    ['latitude before longitude', () => geoJson(feature({}, triangle(-40, 176)))],
    ['not numbers', () => geoJson(feature({}, triangle('176', '-40')))],
    ['shape in this file is damaged', () => geoJson(feature({}, [1, 2]))],
    ['of type “polygon”', () => geoJson(feature({}, triangle(1, 1), 'polygon'))],
    ['drawn as a polygon', () => geoJson(feature({}, square(0, 0), 'LineString'))],
    [
      'only links to a map online',
      () => kmlFile('<NetworkLink><Link><href>farm.kml</href></Link></NetworkLink>'),
    ],
    ['KML is damaged or cut short', () => stationKml(9).slice(0, 2000)],
    ['KML is damaged or cut short', () => NORTH.replace('</Document></kml>', '')],
    ['not valid JSON', () => geoJson().slice(0, -1)],
    ['is empty', () => ''],
    ['not a KML, KMZ or GeoJSON', () => 'date,kind'],
    ['UTF-8', () => Buffer.from(NORTH.replace('North', 'Côte'), 'latin1')],
    ['is a shapefile', () => zipSync({ 'farm.shp': new Uint8Array(9) })],
    ['over the limit of 20 MB', () => new Uint8Array(20_000_001)],
    [
      'unpacks to more than the limit',
      () => zipSync({ 'doc.kml': new Uint8Array(20_000_001) }, { level: 1 }),
    ],
    ['64 deep', () => kmlFile('<Folder>'.repeat(20_000) + '</Folder>'.repeat(20_000))],
    ['64 deep', () => geoJson({ type: 'Feature', geometry: nested(null, 70) })],
    ['300,000 KML tags', () => kmlFile('<a/>'.repeat(300_000))],
    ['2,000 paddocks', () => geoJson(...Array(2001).fill(feature({}, triangle(1, 1))))],
    ['500,000 boundary points', () => geoJson(feature({}, [Array(500_001).fill([1, 1])]))],
  ])('a file is refused with “%s”', (message, make) => {
    const file = make();
    expect(() => readBoundaryFile(typeof file === 'string' ? strToU8(file) : file)).toThrow(
      message,
    );
  });
});

describe('matching', () => {
  const found = (...names) =>
    read(geoJson(...names.map((name, at) => feature({ name }, [square(at * 200, 0)])))).paddocks;
  const targets = (matches) => matches.map(({ target }) => target.id ?? `new ${target.name}`);

  test('names match whatever their case, spacing or macrons, and the exact one wins', () => {
    const locations = ['North', 'Kōwhai Flat', 'Pā', 'Pa'].map((name) => ({ id: name, name }));
    expect(targets(matchPaddocks(found('NORTH ', 'Kowhai_Flat', 'Pa', 12), locations))).toEqual([
      'North',
      'Kōwhai Flat',
      'Pa',
      'new 12',
    ]);
  });

  test('missing and repeated names get names that nothing else has', () => {
    const matches = matchPaddocks(found(null, 'Creek', 'creek', 'Paddock 2', ''), [
      { id: 'old', name: 'Paddock 1' },
    ]);
    expect(targets(matches)).toEqual([
      'new Paddock 3',
      'new Creek',
      'new creek (2)',
      'new Paddock 2',
      'new Paddock 4',
    ]);
    expect(matches.map(({ renamed }) => renamed)).toEqual([
      'missing',
      undefined,
      'repeated',
      undefined,
      'missing',
    ]);
  });

  test('the same paddocks in another order find the locations that they made', () => {
    const paddocks = found(null, 'Creek', 'Creek', 'Long '.repeat(20));
    const made = fencedLocations(matchPaddocks(paddocks, []), []).map((each, at) => ({
      ...each,
      id: `${at}`,
    }));
    expect(targets(matchPaddocks(paddocks.reverse(), made))).toEqual(['3', '2', '1', '0']);
  });

  test('a typed area stays, a measured one follows the fence, and pieces can be joined', () => {
    const [a, b, c, d] = found('A', 'B', 'C', 'D');
    const typed = { id: 'typed', name: 'A', areaSquareMetres: 35_000 };
    const measured = { id: 'measured', ...b };
    const saved = fencedLocations(
      [
        { paddock: a, target: typed },
        { paddock: b, target: measured },
        { paddock: c, target: measured },
        { paddock: d },
      ],
      [typed, measured],
    );
    expect(hectares({ paddocks: saved })).toEqual([
      ['A', 3.5],
      ['B', 8],
    ]);
  });
});
