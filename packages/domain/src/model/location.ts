import { type } from 'arktype';
import { id, requiredText, wholeNumber } from './fields';
import { rowSchema } from './row';

export const MOST_BOUNDARY_POINTS = 5000;

export const longitude = type('-180 <= number <= 180');
export const latitude = type('-90 <= number <= 90');

/** The coordinates of a GeoJSON MultiPolygon: polygons, each an outer ring and then its holes. */
const boundarySchema = type([longitude, latitude])
  .array()
  .array()
  .array()
  .narrow(
    (polygons, context) =>
      polygons.flat(2).length <= MOST_BOUNDARY_POINTS ||
      context.reject({ message: `A boundary can have at most ${MOST_BOUNDARY_POINTS} points.` }),
  );

export const locationSchema = rowSchema.merge({
  name: requiredText(60),
  'archived?': 'boolean',
  'mergedIntoId?': id,
  'areaSquareMetres?': wholeNumber(1, 1e11, 'Enter an area above zero.'),
  'boundary?': boundarySchema,
  /** Stock here is on hand, but not in the farm's stocking rate. */
  'offFarm?': 'boolean',
});

export type Location = typeof locationSchema.infer;
export type Boundary = typeof boundarySchema.infer;

/** What an import of boundaries saves for one location. A new one has no id yet. */
export type FencedLocation = Pick<Location, 'name' | 'boundary' | 'areaSquareMetres'> & {
  id?: string;
};

/** What screens call the implicit place, where a record with no location happens. */
export const IMPLICIT_PLACE = 'On farm';
