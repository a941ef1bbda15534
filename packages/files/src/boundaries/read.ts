import { MOST_BOUNDARY_POINTS } from '@stockbook/domain/model/location';
import { refuse } from '@stockbook/domain/values/refusal';
import { isZip, MEGABYTE, readUtf8, unzipWithin } from '../bytes';
import { type Outline, OutlineCollector } from './geojson';
import { checkTagCount, kmlToGeoJson } from './kml';
import {
  MOST_FILE_MEGABYTES,
  MOST_POINTS_KEPT,
  MOST_UNPACKED_MEGABYTES,
  TOO_LARGE,
} from './limits';
import { boundaryArea, thinnedTo } from './measure';

export interface FoundPaddock extends Outline {
  areaSquareMetres: number;
}

export interface BoundaryFile {
  /** In the file's order. */
  paddocks: FoundPaddock[];
  /** How many points, lines and other things without an area were left out. */
  strays: number;
}

const NOT_BOUNDARIES =
  'This is not a KML, KMZ or GeoJSON file. Export the paddocks as one of those.';
const NOT_UTF8 =
  'This is not a KML, KMZ or GeoJSON file in UTF-8. Export it again, with UTF-8 as its encoding.';

function filesIn(bytes: Uint8Array): Uint8Array[] {
  if (!isZip(bytes)) return [bytes];
  const names: string[] = [];
  const files = Object.values(
    unzipWithin(bytes, MOST_UNPACKED_MEGABYTES, (name) => {
      names.push(name);
      return /\.(kml|geojson)$/i.test(name) && !name.startsWith('__MACOSX/');
    }),
  );
  if (files.length > 0) return files;
  const shapefile = names.some((name) => /\.shp$/i.test(name));
  return refuse(
    '',
    shapefile ? 'This is a shapefile. Export it as KML or GeoJSON instead.' : NOT_BOUNDARIES,
  );
}

function geoJsonOf(text: string): unknown {
  if (text === '') refuse('', 'This file is empty.');
  if (text.startsWith('<') && /<(kml|Document|Folder|Placemark)\b/.test(text))
    return kmlToGeoJson(text);
  if (!/^[[{]/.test(text)) refuse('', NOT_BOUNDARIES);
  try {
    return JSON.parse(text);
  } catch {
    return refuse(
      '',
      'This GeoJSON is not valid JSON: it is damaged or cut short. Export it again.',
    );
  }
}

function fitted(paddocks: readonly FoundPaddock[]): FoundPaddock[] {
  const share = Math.min(MOST_BOUNDARY_POINTS, MOST_POINTS_KEPT / paddocks.length);
  return paddocks.map((paddock) => {
    const boundary =
      thinnedTo(paddock.boundary, share) ?? thinnedTo(paddock.boundary, MOST_BOUNDARY_POINTS);
    if (boundary) return { ...paddock, boundary };
    const most = MOST_BOUNDARY_POINTS.toLocaleString('en');
    return refuse(
      '',
      `${paddock.name ?? 'A paddock'} has too many pieces to fit the limit of ${most} points.`,
    );
  });
}

/** Reads KML, KMZ or GeoJSON, told apart by content, since phones lose a file's extension. */
export function readBoundaryFile(bytes: Uint8Array): BoundaryFile {
  if (bytes.length > MOST_FILE_MEGABYTES * MEGABYTE) refuse('', TOO_LARGE);
  const texts = filesIn(bytes).map((file) => readUtf8(file, NOT_UTF8).trim());
  checkTagCount(texts);
  const found = new OutlineCollector();
  for (const text of texts) found.add(geoJsonOf(text));

  const paddocks = found.outlines
    .map((outline) => ({ ...outline, areaSquareMetres: boundaryArea(outline.boundary) }))
    .filter((paddock) => paddock.areaSquareMetres > 0);
  if (paddocks.length === 0) {
    refuse(
      '',
      texts.some((text) => text.includes('<NetworkLink'))
        ? 'This file only links to a map online. Export it again, without the network link.'
        : 'This file has no paddocks in it. Each must be drawn as a polygon, not as a line or a point.',
    );
  }
  return {
    paddocks: fitted(paddocks),
    strays: found.strays + found.outlines.length - paddocks.length,
  };
}
