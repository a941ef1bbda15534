import type { Device } from '@stockbook/device/device';
import { saveBoundaries } from '@stockbook/device/map/boundaries';
import { addPin } from '@stockbook/device/map/pins';
import type { Point } from '@stockbook/domain/map/geometry';
import { boundaryArea } from '@stockbook/files/boundaries/measure';
import { type Random, seededRandom } from '../seeded-random';
import type { DemoFarm, LocationName } from './demo-setup';

/** Strainer posts, in metres east and north of the ford. The river is the southern boundary. */
// prettier-ignore
const POSTS: readonly Point[] = [
  [420, 2760], [980, 3080], [1420, 2920], [2040, 3020], [2300, 2480],
  [90, 2180], [1260, 2130], [2180, 1900], [200, 1780],
  [20, 1260], [760, 1300], [1160, 1480], [1560, 1330], [2330, 1330],
  [170, 640], [840, 740], [1500, 640], [2170, 720],
  [420, 90], [1040, 20], [1420, 170], [1960, 150],
];

/** Each paddock's posts, clockwise. */
const PADDOCKS: [LocationName, number[]][] = [
  ['Back Block', [5, 0, 1, 2, 6, 8]],
  ['Top Hill', [2, 3, 4, 7, 6]],
  ['Long Gully', [8, 6, 11, 10, 9]],
  ['Tōtara Ridge', [6, 7, 13, 12, 11]],
  ['Cabbage Tree', [9, 10, 15, 14]],
  ['Airstrip', [10, 11, 12, 16, 15]],
  ['Kōwhai Flat', [12, 13, 17, 16]],
  ['River Terrace', [14, 15, 19, 18]],
  ['House Paddock', [15, 16, 20, 19]],
  ['Lucerne', [16, 17, 21, 20]],
];

const SHEDS: [LocationName, Point][] = [
  ['Woolshed', [640, -170]],
  ['Workshop', [1300, -170]],
  ['Hay Barn', [1900, -90]],
];

function onTheGlobe([east, north]: Point): [number, number] {
  return [
    Number((176.28 + east / 84_900).toFixed(6)),
    Number((-40.25 + north / 111_200).toFixed(6)),
  ];
}

/** Bends a straight line the way a fence follows a spur or a creek. It leaves out its last point. */
function wander(from: Point, to: Point, bends: number, random: Random): Point[] {
  if (bends === 0) return [from];
  const [across, up] = [to[0] - from[0], to[1] - from[1]];
  const along = random.between(35, 65) / 100;
  const aside = random.between(-10, 10) / 100;
  const bend: Point = [
    from[0] + across * along - up * aside,
    from[1] + up * along + across * aside,
  ];
  return [...wander(from, bend, bends - 1, random), ...wander(bend, to, bends - 1, random)];
}

/** The same line from either side, so that neighbouring paddocks meet exactly. */
function fence(fromPost: number, toPost: number): Point[] {
  const [low, high] = [Math.min(fromPost, toPost), Math.max(fromPost, toPost)];
  const [from, to] = [POSTS[low], POSTS[high]];
  if (!from || !to) return [];
  const onTheFlats = low >= 10 && low < 18;
  const line = [
    ...wander(from, to, onTheFlats ? 1 : 3, seededRandom(low * POSTS.length + high)),
    to,
  ];
  return fromPost === low ? line : line.reverse();
}

export async function mapDemoFarm(device: Device, { farmId, locations }: DemoFarm): Promise<void> {
  const fenced = PADDOCKS.map(([name, posts]) => {
    const ring = posts.flatMap((post, at) =>
      fence(posts.at(at - 1) ?? post, post).slice(at ? 1 : 0),
    );
    const boundary = [[ring.map(onTheGlobe)]];
    return { id: locations[name], name, boundary, areaSquareMetres: boundaryArea(boundary) };
  });
  await saveBoundaries(device, farmId, fenced);
  for (const [name, at] of SHEDS)
    await addPin(device, farmId, locations[name], 'provider', onTheGlobe(at));
}
