import { id } from './fields';
import { latitude, longitude } from './location';
import { rowSchema } from './row';

export const mapPinSchema = rowSchema.merge({
  baseLayer: "'provider' | 'image'",
  'latitude?': latitude,
  'longitude?': longitude,
  /** Fractions of the farm image's width and height. */
  'x?': '0 <= number <= 1',
  'y?': '0 <= number <= 1',
  linkType: "'location' | 'stockType'",
  linkId: id,
});

export const farmImageSchema = rowSchema.merge({
  mediaId: id,
  width: '1 <= number.integer <= 100000',
  height: '1 <= number.integer <= 100000',
});

export type MapPin = typeof mapPinSchema.infer;
export type FarmImage = typeof farmImageSchema.infer;
