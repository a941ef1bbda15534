const METRES_PER_DEGREE = 111_195;

/** A ring whose south-west corner is so many metres east and north of 176° E, 40° S. */
export function square(east, north, side = 200) {
  const point = (x, y) => [
    176 + (east + x) / (METRES_PER_DEGREE * Math.cos((40 * Math.PI) / 180)),
    -40 + (north + y) / METRES_PER_DEGREE,
  ];
  return [point(0, 0), point(side, 0), point(side, side), point(0, side), point(0, 0)];
}

export function kmlPolygon(outer, ...holes) {
  const ring = (points, side) =>
    `<${side}BoundaryIs><LinearRing><coordinates>
      ${points.map((point) => `${point},312.5`).join('\n')}
    </coordinates></LinearRing></${side}BoundaryIs>`;
  return `<Polygon>${ring(outer, 'outer')}${holes.map((hole) => ring(hole, 'inner')).join('')}</Polygon>`;
}

export const kmlPaddock = (name, ...rings) =>
  `<Placemark><name>${name}</name>${kmlPolygon(...rings)}</Placemark>`;

export const kmlFile = (...contents) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${contents.join('\n')}</Document></kml>`;

/** Paddocks of 4 ha, eight to a row, in folders, with a trough and a track. */
export function stationKml(count, names = []) {
  const paddocks = Array.from({ length: count }, (_, at) =>
    kmlPaddock(names[at] ?? `Run ${at + 1}`, square((at % 8) * 200, Math.floor(at / 8) * 200)),
  );
  return kmlFile(
    `<Folder><name>Station</name><Folder><name>Paddocks</name>${paddocks.join('\n')}</Folder></Folder>`,
    '<Placemark><name>Trough</name><Point><coordinates>176,-40,0</coordinates></Point></Placemark>',
    '<Placemark><LineString><coordinates>176,-40 176.01,-40</coordinates></LineString></Placemark>',
  );
}

/** The .shp and .dbf of named squares, each [name, west, south, side] in the projection's units. */
export function shapefileOf(...squares) {
  const shp = Buffer.alloc(100 + squares.length * 136);
  shp.writeInt32BE(9994);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(5, 32);
  const dbf = Buffer.alloc(65 + squares.length * 41, ' ').fill(0, 0, 64);
  dbf.set([3]);
  dbf.writeUInt32LE(squares.length, 4);
  dbf.set([65, 0, 41], 8);
  dbf.write('PADDOCK', 32);
  dbf.write('C', 43);
  dbf.set([40], 48);
  dbf.set([13], 64);

  squares.forEach(([name, west, south, side], at) => {
    const [start, east, north] = [100 + at * 136, west + side, south + side];
    const writeFrom = (offset) => (value, n) => shp.writeDoubleLE(value, start + offset + n * 8);
    shp.writeInt32BE(at + 1, start);
    shp.writeInt32BE(64, start + 4);
    shp.writeInt32LE(5, start + 8);
    [west, south, east, north].forEach(writeFrom(12));
    shp.set([1, 0, 0, 0, 5], start + 44);
    [west, south, west, north, east, north, east, south, west, south].forEach(writeFrom(56));
    dbf.set(Buffer.from(name), 66 + at * 41);
  });
  return { shp, dbf };
}
