import type { FarmImage, MapPin } from '../model/map';
import type { Point } from './geometry';

export type Layer = MapPin['baseLayer'];

export function pinPoint({ baseLayer, longitude, latitude, x, y }: MapPin): Point | undefined {
  const [across, down] = baseLayer === 'image' ? [x, y] : [longitude, latitude];
  return across === undefined || down === undefined ? undefined : [across, down];
}

/** The fields that put a pin at a point. A press just off the image lands on its edge. */
export function pinPosition(
  baseLayer: Layer,
  [across, down]: Point,
): Pick<MapPin, 'baseLayer' | 'longitude' | 'latitude' | 'x' | 'y'> {
  const onImage = (fraction: number): number => Math.max(0, Math.min(1, fraction));
  if (baseLayer === 'image') return { baseLayer, x: onImage(across), y: onImage(down) };
  // A map that is dragged past the date line counts on beyond 180.
  return { baseLayer, longitude: across - 360 * Math.round(across / 360), latitude: down };
}

/** A farm has one image. If two devices each added one, the later counts. */
export function currentImage(images: readonly FarmImage[]): FarmImage | undefined {
  return images.filter((image) => !image.deletedAt).sort((a, b) => b.updatedAt - a.updatedAt)[0];
}
