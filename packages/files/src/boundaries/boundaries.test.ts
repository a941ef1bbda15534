import { MOST_BOUNDARY_POINTS } from '@stockbook/domain/model/location';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  kmlFile,
  kmlPaddock,
  kmlPolygon,
  shapefileOf,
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

const NZGD =
  'GEOGCS["GCS_NZGD_2000",DATUM["D_NZGD_2000",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const NZTM = `PROJCS["NZGD_2000_New_Zealand_Transverse_Mercator",${NZGD},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",1600000.0],PARAMETER["False_Northing",10000000.0],PARAMETER["Central_Meridian",173.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]`;
/** On the grid's own meridian, 40° of latitude is 4,427,757 m from the equator. */
const IN_NZTM = shapefileOf(
  ['Kōwhai Flat', 1_600_000, 10_000_000 - 4_427_757, 200],
  ['Yards', 1_857_000, 5_570_000, 100],
);
const zipped = ({ shp, dbf }, prj = NZTM) =>
  zipSync({
    'Map/Farm.SHP': shp,
    'Map/farm.dbf': dbf,
    '__MACOSX/Map/._Farm.shp': new Uint8Array(9),
    ...(prj && { 'Map/Farm.prj': strToU8(`${prj}\r\n`) }),
  });

describe('reading', () => {
  test('80 paddocks in nested folders, among troughs and tracks, are the same as KML and KMZ', async () => {
    const file = await read(stationKml(80));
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
    expect(await readBoundaryFile(kmz)).toEqual(file);
  });

  test('a hole comes off the area, and the pieces of a paddock add up', async () => {
    const pond = [square(0, 0), square(50, 50, 100)];
    const pieces = [[square(300, 0)], [square(600, 0, 100)]];
    const kml = kmlFile(
      kmlPaddock('Pond', ...pond),
      `<Placemark><name>Split</name><MultiGeometry><Point><coordinates>176,-40</coordinates></Point>
        ${pieces.map((rings) => kmlPolygon(...rings)).join('')}</MultiGeometry></Placemark>`,
    );
    expect(hectares(await read(kml))).toEqual([
      ['Pond', 3],
      ['Split', 5],
    ]);
    expect(
      await read(
        geoJson(
          feature({ name: 'Pond' }, pond),
          feature({ name: 'Split' }, pieces, 'MultiPolygon'),
        ),
      ),
    ).toEqual(await read(kml));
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
  ])('a file with %s reads as the clean one does', async (_, text) => {
    expect(await read(text)).toEqual(await read(NORTH));
  });

  test('names stay text, and Google Earth’s default is no name', async () => {
    const names = ['<![CDATA[<b>Top</b>]]>', 'Hill & Gully', 'Untitled Polygon'];
    const { paddocks } = await read(
      kmlFile(...names.map((name) => kmlPaddock(name, square(0, 0)))),
    );
    expect(paddocks.map(({ name }) => name)).toEqual(['<b>Top</b>', 'Hill & Gully', undefined]);
  });

  test('a picture laid over the map is not a paddock', async () => {
    const overlay =
      '<GroundOverlay><LatLonBox><north>-39</north><south>-40</south><east>177</east><west>176</west></LatLonBox></GroundOverlay>';
    expect(await read(NORTH.replace('</Document>', `${overlay}</Document>`))).toMatchObject({
      paddocks: [{ name: 'North' }],
      strays: 1,
    });
  });

  test('a fence traced by GPS is thinned to fit, and keeps its area', async () => {
    const ring = Array.from({ length: 30_000 }, (_, at) => {
      const angle = (at / 30_000) * 2 * Math.PI;
      return [176 + Math.cos(angle) / 100, -40 + Math.sin(angle) / 100];
    });
    const [{ boundary, areaSquareMetres }] = (await read(geoJson(feature({}, [ring])))).paddocks;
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
    ['Farm.SHP has no projection', () => zipped(IN_NZTM, '')],
    ['projection of Farm.SHP cannot be read', () => zipped(IN_NZTM, 'LOCAL_CS["Survey"]')],
    ['Farm.SHP is damaged', () => zipped({ ...IN_NZTM, shp: IN_NZTM.shp.subarray(0, 300) })],
    ['Farm.SHP is damaged', () => zipped({ ...IN_NZTM, shp: new Uint8Array(9) })],
    ['one part of a shapefile', () => IN_NZTM.shp],
    ['UTF-8', () => zipped(shapefileOf([Buffer.from('Côte', 'latin1'), 1_600_000, 5e6, 200]))],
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
  ])('a file is refused with “%s”', async (message, make) => {
    const file = make();
    await expect(readBoundaryFile(typeof file === 'string' ? strToU8(file) : file)).rejects.toThrow(
      message,
    );
  });
});

describe('shapefiles', () => {
  const nearest = ({ boundary }, [x, y]) =>
    Math.min(...boundary.flat(2).map((at) => Math.hypot(at[0] - x, at[1] - y)));

  test('paddocks in NZTM have their names, areas and place on earth', async () => {
    const file = await readBoundaryFile(zipped(IN_NZTM));
    expect(hectares(file)).toEqual([
      ['Kōwhai Flat', 4],
      ['Yards', 1],
    ]);
    expect(nearest(file.paddocks[0], [173, -40])).toBeLessThan(1e-5);
  });

  test('a file in degrees stays where it is', async () => {
    const { paddocks } = await readBoundaryFile(zipped(shapefileOf(['Top', 176, -40, 0.01]), NZGD));
    expect(nearest(paddocks[0], [176, -40])).toBe(0);
  });
});

describe('outer boundaries', () => {
  const four = [0, 1, 2, 3].map((at) => [`P${at}`, square((at % 2) * 200, (at >> 1) * 200)]);
  const shapesOf = async (shapes) =>
    (await read(kmlFile(...shapes.map((shape) => kmlPaddock(...shape))))).paddocks;
  const leftOut = async (shapes, locations = []) =>
    matchPaddocks(await shapesOf(shapes), locations).flatMap(({ paddock, target, surrounds }) =>
      target ? [] : [`${paddock.name} ${surrounds}`],
    );

  test.each([
    ['along the same fences', [['Glenbrae', square(0, 0, 400)], ...four], ['Glenbrae 4']],
    ['drawn a little inside them', [...four, ['Glenbrae', square(9, 9, 380)]], ['Glenbrae 4']],
    [
      'round a farm that is partly drawn',
      [['Glenbrae', square(0, 0, 900)], ...four],
      ['Glenbrae 4'],
    ],
    [
      'round a block, and round the farm',
      [['Farm boundary', square(0, 0, 5000)], ['River Block', square(0, 0, 400)], ...four],
      ['Farm boundary 5', 'River Block 4'],
    ],
  ])('one %s is left out', async (_, shapes, expected) => {
    expect(await leftOut(shapes)).toEqual(expected);
  });

  test.each([
    ['yards and a dam in it', [...four, ['Yards', square(9, 9, 40)], ['Dam', square(99, 99, 60)]]],
    [
      '“Boundary” for a name',
      [
        ['Boundary', square(0, 0)],
        ['Dam', square(99, 99, 60)],
      ],
    ],
    ['others in its hole', [['Hill', square(-99, -99, 600), square(0, 0, 400)], ...four]],
    ['copies of itself', [four[0], four[0], four[0]]],
  ])('a paddock with %s stays', async (_, shapes) => {
    expect(await leftOut(shapes)).toEqual([]);
  });

  test('one in a file of its own is known by the paddocks that the farm has', async () => {
    const locations = (await shapesOf(four)).map((each) => ({ ...each, id: each.name }));
    expect(await leftOut([['Lot 1', square(0, 0, 400)]], locations)).toEqual(['Lot 1 4']);
  });
});

describe('matching', () => {
  const found = async (...names) =>
    (await read(geoJson(...names.map((name, at) => feature({ name }, [square(at * 200, 0)])))))
      .paddocks;
  const targets = (matches) => matches.map(({ target }) => target.id ?? `new ${target.name}`);

  test('names match whatever their case, spacing or macrons, and the exact one wins', async () => {
    const locations = ['North', 'Kōwhai Flat', 'Pā', 'Pa'].map((name) => ({ id: name, name }));
    expect(
      targets(matchPaddocks(await found('NORTH ', 'Kowhai_Flat', 'Pa', 12), locations)),
    ).toEqual(['North', 'Kōwhai Flat', 'Pa', 'new 12']);
  });

  test('missing and repeated names get names that nothing else has', async () => {
    const matches = matchPaddocks(await found(null, 'Creek', 'creek', 'Paddock 2', ''), [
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

  test('the same paddocks in another order find the locations that they made', async () => {
    const paddocks = await found(null, 'Creek', 'Creek', 'Long '.repeat(20));
    const made = fencedLocations(matchPaddocks(paddocks, []), []).map((each, at) => ({
      ...each,
      id: `${at}`,
    }));
    expect(targets(matchPaddocks(paddocks.reverse(), made))).toEqual(['3', '2', '1', '0']);
  });

  test('a typed area stays, a measured one follows the fence, and pieces can be joined', async () => {
    const [a, b, c, d] = await found('A', 'B', 'C', 'D');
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
