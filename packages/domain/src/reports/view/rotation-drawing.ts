import type { ColourName } from '../../look/colours';
import { addDays, daysBetween } from '../../values/day';
import type { Format } from '../../values/format';
import { dateTicks, type Tick } from './chart-axes';
import type { Rotation } from './report-view';

type Paddock = Rotation['paddocks'][number];

/** In shares of one paddock's strip, from 0 to 1. */
export interface Bar {
  left: number;
  top: number;
  width: number;
  height: number;
  tone: ColourName;
}

const daysIn = ({ range }: Rotation): number => daysBetween(range.from, range.to) + 1;

/** Species that graze together share the strip's height. */
export function rotationBars(rotation: Rotation, { spells }: Paddock): Bar[] {
  const days = daysIn(rotation);
  return spells.flatMap(({ start, end, by }) =>
    by.map((entry, lane) => ({
      left: start / days,
      top: lane / by.length,
      width: (end - start) / days,
      height: 1 / by.length,
      tone: rotation.key[entry]?.tone ?? 'green',
    })),
  );
}

/** One SVG path to a colour, in a box of 1 by 1. */
export function rotationPaths(
  rotation: Rotation,
  paddock: Paddock,
): { tone: ColourName; path: string }[] {
  const paths = new Map<ColourName, string>();
  for (const { left, top, width, height, tone } of rotationBars(rotation, paddock)) {
    paths.set(tone, `${paths.get(tone) ?? ''}M${left} ${top}h${width}v${height}H${left}Z`);
  }
  return [...paths].map(([tone, path]) => ({ tone, path }));
}

/** Each date starts at its share of the width, and is left out if there is no room after that. */
export function rotationTicks(rotation: Rotation, format: Format, most: number): Tick[] {
  return dateTicks(rotation.range.from, rotation.range.to, format, most)
    .map(({ at, label }) => ({ at: at / daysIn(rotation), label }))
    .filter(({ at }) => at <= 1 - 0.85 / most);
}

/** What a strip shows, for someone who cannot see it. */
export function describeStrip(
  { range }: Rotation,
  { name, spells }: Paddock,
  format: Format,
): string {
  const [first, last] = [spells[0], spells[spells.length - 1]];
  if (!first || !last) return `${name} was not grazed.`;
  const day = (days: number): string => format.day(addDays(range.from, days));
  return `${name} was first grazed about ${day(first.start)}, and last about ${day(last.end - 1)}.`;
}
