import { refuse } from '@stockbook/domain/values/refusal';
import proj4 from 'proj4';
import { combine, parseDbf, parseShp } from 'shpjs';

/** One layer of a shapefile: its shapes, their names, and the text of its .prj. */
export interface Layer {
  name: string;
  shp: Uint8Array;
  dbf: Uint8Array | undefined;
  projection: string | undefined;
}

const ROW_COUNT_AT = 4;

/** shpjs would go on without a projection that it cannot read. */
function checkedProjection({ name, projection }: Layer): string {
  if (!projection) {
    refuse(
      '',
      `${name} has no projection, so nothing says where on earth it is. Zip it again with its .prj file, or export it as KML.`,
    );
  }
  try {
    proj4(projection);
  } catch {
    refuse('', `The projection of ${name} cannot be read. Export it again in WGS 84 (EPSG:4326).`);
  }
  return projection;
}

/** Gives GeoJSON, in longitude and latitude. */
export function shapefileToGeoJson(layer: Layer): unknown {
  const { name, shp, dbf } = layer;
  const projection = checkedProjection(layer);
  const damaged = `${name} is damaged or cut short. Export it again.`;
  try {
    const shapes = parseShp(shp, projection);
    const listed = dbf && new DataView(dbf.buffer, dbf.byteOffset).getUint32(ROW_COUNT_AT, true);
    // Otherwise paddocks would be lost, or take each other's names.
    if (dbf && listed !== shapes.length) refuse('', damaged);
    return combine([shapes, dbf && parseDbf(dbf)]);
  } catch {
    return refuse('', damaged);
  }
}
