import RBush, { type BBox } from 'rbush';
import type { Point } from './geometry';
import { type Marker, MOST_CAPTION_LETTERS } from './scene';

/** In points, about the marker's own spot on the map. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Part extends Frame {
  text: string;
  baseline: number;
}

/** An ear tag with its count, then lines of words, each centred under the last. */
export type MarkerPart =
  | (Part & { kind: 'tag'; path: string; fill: string; ink: string })
  | (Part & { kind: 'name' | 'note' | 'warning' });

export const FIGURE_SIZE = 16;
export const CAPTION_SIZE = 14;
export const DOT_RADIUS = 5;

const TAG_HEIGHT = 40;
const LINE_HEIGHT = 15;

/** A neck with a hole in it, on shoulders as wide as the figure needs. */
function earTagPath(width: number, top: number): string {
  const side = width / 2;
  const y = (down: number): number => top + down;
  const shoulder = (sign: number): string => `${sign * (side - 4)} ${y(15)}`;
  return [
    `M-7 ${y(8)} a7 7 0 0 1 14 0 Q7 ${y(12)} ${shoulder(1)} q4 1 4 5 V${y(34)} q0 5 -5 5`,
    `H${5 - side} q-5 0 -5 -5 V${y(20)} Q${-side} ${y(16)} ${shoulder(-1)} Q-7 ${y(12)} -7 ${y(8)}Z`,
    `M-2.2 ${y(8)} a2.2 2.2 0 1 0 4.4 0 a2.2 2.2 0 1 0 -4.4 0Z`,
  ].join(' ');
}

function caption(kind: 'name' | 'note' | 'warning', words: string, top: number): MarkerPart {
  const letters = Array.from(words);
  const text =
    letters.length > MOST_CAPTION_LETTERS
      ? `${letters.slice(0, MOST_CAPTION_LETTERS - 1).join('')}…`
      : words;
  const width = text.length * 6.8 + 4;
  return { kind, text, left: -width / 2, top, width, height: LINE_HEIGHT, baseline: top + 12 };
}

export function markerParts({ tag, name, note, warning }: Marker): MarkerPart[] {
  const tagHeight = tag ? TAG_HEIGHT : 0;
  const top = tag ? -28 : -(note ? 2 : 1) * (LINE_HEIGHT / 2);
  const parts = [caption('name', name, top + tagHeight)];
  if (note) parts.push(caption('note', note, top + tagHeight + LINE_HEIGHT));
  if (warning)
    parts.push(caption('warning', warning, top + tagHeight + parts.length * LINE_HEIGHT));
  if (!tag) return parts;
  const { figure: text, fill, ink } = tag;
  const width = Math.max(34, text.length * 9 - (text.match(/[\s.,]/g)?.length ?? 0) * 4 + 15);
  const frame = { left: -width / 2, top, width, height: TAG_HEIGHT };
  return [
    { kind: 'tag', text, fill, ink, path: earTagPath(width, top), baseline: top + 32.5, ...frame },
    ...parts,
  ];
}

/** A frame centred on the spot that holds these parts, with room for letters wider than usual. */
export function frameOf(parts: readonly MarkerPart[]): Frame {
  const reach = (extent: (part: MarkerPart) => number): number =>
    Math.ceil(Math.max(DOT_RADIUS, ...parts.map(extent))) + 4;
  const across = reach(({ kind, width }) => width * (kind === 'tag' ? 0.5 : 0.7));
  const down = reach(({ top, height }) => Math.max(-top, top + height));
  return { left: -across, top: -down, width: across * 2, height: down * 2 };
}

export interface PlacedMarker {
  marker: Marker;
  /** The parts that there is room for. With none, its tag is drawn as a dot. */
  parts: MarkerPart[];
}

/** Keeps labels from covering each other. The chosen place gets room first, then counts, names and notes. */
export function placeMarkers(
  markers: readonly Marker[],
  toScreen: (at: Point) => Point,
  chosenId?: string,
): PlacedMarker[] {
  const taken = new RBush<BBox & { marker: Marker }>();
  const placing = markers.map((marker) => ({
    marker,
    spot: toScreen(marker.at),
    wanted: markerParts(marker),
    parts: [] as MarkerPart[],
  }));
  const chosen = placing.filter(({ marker }) => chosenId && marker.placeId === chosenId);
  const rounds = [chosen, placing].flatMap((group) =>
    ['tag', 'name', 'note', 'warning'].map((kind) => ({ group, kind })),
  );
  for (const { group, kind } of rounds) {
    for (const { marker, spot, wanted, parts } of group) {
      const part = wanted[parts.length];
      if (part?.kind !== kind) continue;
      const [minX, minY] = [part.left + spot[0], part.top + spot[1]];
      const room = { marker, minX, minY, maxX: minX + part.width, maxY: minY + part.height };
      if (taken.search(room).some((other) => other.marker !== marker)) continue;
      taken.insert(room);
      parts.push(part);
    }
  }
  return placing.filter(({ marker, parts }) => marker.tag ?? parts.length > 0);
}
