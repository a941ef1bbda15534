import { boxOf, centreOf, contains, labelPoint } from '@stockbook/domain/map/geometry';
import { sumOf } from '@stockbook/domain/values/decimal';
import RBush, { type BBox } from 'rbush';
import { thinnedTo } from './measure';
import type { FoundPaddock } from './read';

const NAMED_AS_OUTER = /(boundary|boundaries|bdy|outline|perimeter|property|farm|station|title)$/i;
/** A shape nearly as large is the same paddock, drawn twice. */
const MOST_SHARE_OF_ONE = 0.95;
/** Enough to tell which side of a fence the middle of a paddock is on. */
const POINTS_COMPARED = 200;

/** Yards, dams and woodlots lie inside a paddock too, but they leave most of it open. */
function goesRound(shape: FoundPaddock, inside: readonly FoundPaddock[], others: number): boolean {
  const covered = sumOf(inside, (each) => each.areaSquareMetres) / shape.areaSquareMetres;
  const named = NAMED_AS_OUTER.test(shape.name ?? '');
  if (inside.length < 2) return named && covered >= 0.5;
  const holdsTheRest = inside.length > 2 && inside.length >= others * 0.9 && covered >= 0.1;
  return named || covered >= 0.5 || holdsTheRest;
}

/** The shapes that go round paddocks, as a farm's or a block's does, with how many each holds. */
export function outerBoundaries(
  shapes: readonly FoundPaddock[],
  alreadyOnMap: readonly FoundPaddock[],
): Map<FoundPaddock, number> {
  const boxed = [...shapes, ...alreadyOnMap].flatMap((shape) => {
    const box = boxOf(shape.boundary.flat(2));
    return box ? { shape, box } : [];
  });
  const centres = new RBush<BBox & { shape: FoundPaddock }>().load(
    boxed.map(({ shape, box }) => {
      const [x, y] = centreOf(box);
      return { shape, minX: x, minY: y, maxX: x, maxY: y };
    }),
  );

  const outer = new Map<FoundPaddock, number>();
  for (const { shape, box } of boxed.slice(0, shapes.length)) {
    const inBox = centres
      .search({ minX: box.min[0], minY: box.min[1], maxX: box.max[0], maxY: box.max[1] })
      .map((each) => each.shape)
      .filter((each) => each.areaSquareMetres < shape.areaSquareMetres * MOST_SHARE_OF_ONE);
    if (!goesRound(shape, inBox, boxed.length - 1)) continue;
    const fence = thinnedTo(shape.boundary, POINTS_COMPARED) ?? shape.boundary;
    const inside = inBox.filter(({ boundary }) => {
      const middle = labelPoint(boundary);
      return middle && contains(fence, middle);
    });
    if (goesRound(shape, inside, boxed.length - 1)) outer.set(shape, inside.length);
  }
  return outer;
}
