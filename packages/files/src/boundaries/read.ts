import { MOST_BOUNDARY_POINTS } from '@stockbook/domain/model/location';
import { refuse } from '@stockbook/domain/values/refusal';
import { collectInSteps, mapInSteps } from '@stockbook/domain/values/steps';
import type { Unzipped } from 'fflate';
import { MEGABYTE, readUtf8, startsWith } from '../bytes';
import { isZip, unzipWithin } from '../zip';
import { type Outline, OutlineCollector } from './geojson';
import { checkTagCount, kmlFeatures } from './kml';
import {
  MOST_FILE_MEGABYTES,
  MOST_POINTS_KEPT,
  MOST_UNPACKED_MEGABYTES,
  TOO_LARGE,
} from './limits';
import { boundaryArea, thinnedTo } from './measure';
import type { Layer } from './shapefile';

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
  'This is not a KML, KMZ or GeoJSON file, or a zipped shapefile. Export the paddocks as one of those.';
const NOT_UTF8 = 'This is not a map file in UTF-8. Export it again, with UTF-8 as its encoding.';
const LONE_SHP =
  'This is one part of a shapefile. Zip it together with its .dbf and .prj files, and choose the zip.';
const SHP_START = [0, 0, 0x27, 0x0a];

function layersIn(files: Unzipped): Layer[] {
  const byPath = new Map(Object.entries(files).map(([path, file]) => [path.toLowerCase(), file]));
  return Object.entries(files).flatMap(([path, shp]) => {
    if (!/\.shp$/i.test(path)) return [];
    const [dbf, prj] = ['dbf', 'prj'].map((end) =>
      byPath.get(path.toLowerCase().slice(0, -3) + end),
    );
    const projection = prj && readUtf8(prj, NOT_UTF8).trim();
    return { name: path.slice(path.lastIndexOf('/') + 1), shp, dbf, projection };
  });
}

function contentsOf(bytes: Uint8Array): { documents: Uint8Array[]; layers: Layer[] } {
  if (startsWith(bytes, SHP_START)) refuse('', LONE_SHP);
  if (!isZip(bytes)) return { documents: [bytes], layers: [] };
  const unzip = (ending: RegExp): Unzipped =>
    unzipWithin(
      bytes,
      MOST_UNPACKED_MEGABYTES,
      (path) => ending.test(path) && !/(^|\/)\._/.test(path),
    );
  const documents = Object.values(unzip(/\.(kml|geojson)$/i));
  // An archive with both has the same paddocks in each.
  const layers = documents.length > 0 ? [] : layersIn(unzip(/\.(shp|dbf|prj)$/i));
  return documents.length + layers.length > 0 ? { documents, layers } : refuse('', NOT_BOUNDARIES);
}

async function featuresOf(text: string): Promise<Iterable<unknown>> {
  if (text === '') refuse('', 'This file is empty.');
  if (text.startsWith('<') && /<(kml|Document|Folder|Placemark)\b/.test(text))
    return kmlFeatures(text);
  if (!/^[[{]/.test(text)) refuse('', NOT_BOUNDARIES);
  try {
    return [JSON.parse(text) as unknown];
  } catch {
    return refuse(
      '',
      'This GeoJSON is not valid JSON: it is damaged or cut short. Export it again.',
    );
  }
}

function fitted(paddocks: readonly FoundPaddock[]): Promise<FoundPaddock[]> {
  const share = Math.min(MOST_BOUNDARY_POINTS, MOST_POINTS_KEPT / paddocks.length);
  return mapInSteps(paddocks, (paddock) => {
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

/** The formats are told apart by content, since phones lose a file's extension. */
export async function readBoundaryFile(bytes: Uint8Array): Promise<BoundaryFile> {
  if (bytes.length > MOST_FILE_MEGABYTES * MEGABYTE) refuse('', TOO_LARGE);
  const { documents, layers } = contentsOf(bytes);
  const texts = documents.map((file) => readUtf8(file, NOT_UTF8).trim());
  checkTagCount(texts);
  const found = new OutlineCollector();
  for (const text of texts) await found.addAll(await featuresOf(text));
  if (layers.length > 0) {
    const { shapefileToGeoJson } = await import('./shapefile');
    for (const layer of layers) await found.addAll([shapefileToGeoJson(layer)]);
    if (found.outlines.some(({ name }) => name?.includes('\ufffd'))) refuse('', NOT_UTF8);
  }

  const paddocks = await collectInSteps(found.outlines, (outline) => {
    const areaSquareMetres = boundaryArea(outline.boundary);
    return areaSquareMetres > 0 ? { areaSquareMetres, ...outline } : undefined;
  });
  if (paddocks.length === 0) {
    refuse(
      '',
      texts.some((text) => text.includes('<NetworkLink'))
        ? 'This file only links to a map online. Export it again, without the network link.'
        : 'This file has no paddocks in it. Each must be drawn as a polygon, not as a line or a point.',
    );
  }
  return {
    paddocks: await fitted(paddocks),
    strays: found.strays + found.outlines.length - paddocks.length,
  };
}
