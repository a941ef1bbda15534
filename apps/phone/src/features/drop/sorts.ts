export type DropSort = 'attachment' | 'sheet' | 'map';

const ENDINGS: [DropSort, RegExp][] = [
  ['attachment', /\.(jpe?g|jfif|png|webp|gif|avif|bmp|hei[cf]|tiff?|pdf)$/i],
  // Import itself says what to do with a kind of spreadsheet that it cannot read.
  ['sheet', /\.(csv|tsv|txt|xlsx|xlsm|xls|ods|numbers)$/i],
  ['map', /\.(kml|kmz|geojson|json|zip|shp)$/i],
];

export const WHERE_FILES_GO = {
  attachment: 'A photo or PDF attaches to the record, docket, stock type or location that is open.',
  sheet: 'A CSV or Excel file goes to Import.',
  map: 'A KML, KMZ, GeoJSON or zipped shapefile goes to the map.',
} satisfies Record<DropSort, string>;

/** What the files of one drop are, by their names, or why they cannot be taken. */
export function sortDrop(
  names: readonly string[],
): { sort: DropSort } | { title: string; message: string } {
  const sorts = names.map((name) => ENDINGS.find(([, ending]) => ending.test(name))?.[0]);
  const [sort] = sorts;
  if (!sort || sorts.includes(undefined)) {
    const name = names[sorts.indexOf(undefined)] ?? 'That';
    const others = 'To attach any other file, open its record and choose File.';
    return {
      title: `${name} cannot be dropped here`,
      message: [...Object.values(WHERE_FILES_GO), others].join('\n\n'),
    };
  }
  if (sorts.length === 1 || sorts.every((each) => each === 'attachment')) return { sort };
  return {
    title: 'Drop one file at a time',
    message: 'Only photos and PDFs can be dropped together.',
  };
}
