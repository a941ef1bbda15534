import type { MapPalette } from '@stockbook/domain/look/map-colours';
import {
  CAPTION_SIZE,
  DOT_RADIUS,
  FIGURE_SIZE,
  type MarkerPart,
  type PlacedMarker,
} from '@stockbook/domain/map/marker-drawing';
import { type DivIcon, divIcon } from 'leaflet';
import { svg } from './svg';

/** As the page has loaded them: the bold slab for counts, and the semibold sans for names. */
export type MapFonts = Record<'figure' | 'caption', { family: string; weight?: number }>;

interface MarkerLook {
  palette: MapPalette;
  fonts: MapFonts;
  chosen: boolean;
}

const TAG_TARGET = 48;
/** A bare name or a dot is small, so that it takes no taps meant for the paddock next door. */
const LABEL_TARGET = 24;

function drawPart(part: MarkerPart, { palette, fonts, chosen }: MarkerLook): SVGElement[] {
  const { family, weight = 400 } = part.kind === 'tag' ? fonts.figure : fonts.caption;
  const words = { y: part.baseline, 'font-family': family, 'font-weight': weight };
  if (part.kind !== 'tag') {
    const halo = { stroke: palette.halo, 'stroke-width': 3.5, 'paint-order': 'stroke' };
    return [
      svg('text', { ...words, ...halo, 'font-size': CAPTION_SIZE, fill: palette.ink }, part.text),
    ];
  }
  const edge = { stroke: part.ink, 'stroke-width': chosen ? 3 : 1.25, 'fill-rule': 'evenodd' };
  return [
    svg('path', { d: part.path, fill: part.fill, ...edge }),
    svg('text', { ...words, 'font-size': FIGURE_SIZE, fill: part.ink }, part.text),
  ];
}

export function markerIcon({ marker: { tag }, parts }: PlacedMarker, look: MarkerLook): DivIcon {
  const size = parts[0]?.kind === 'tag' ? TAG_TARGET : LABEL_TARGET;
  const drawing = svg(
    'svg',
    {
      viewBox: `${-size / 2} ${-size / 2} ${size} ${size}`,
      overflow: 'visible',
      'aria-hidden': 'true',
      'pointer-events': 'none',
      'text-anchor': 'middle',
      'stroke-linejoin': 'round',
    },
    ...parts.flatMap((part) => drawPart(part, look)),
  );
  if (tag && parts.length === 0)
    drawing.append(
      svg('circle', { r: DOT_RADIUS, fill: tag.fill, stroke: tag.ink, 'stroke-width': 2 }),
    );
  const html = document.createElement('div');
  html.append(drawing);
  return divIcon({ html, className: '', iconSize: [size, size] });
}
