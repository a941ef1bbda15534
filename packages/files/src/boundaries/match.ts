import type { FencedLocation, Location } from '@stockbook/domain/model/location';
import { nameKey } from '@stockbook/domain/model/setup';
import { groupBy } from '@stockbook/domain/values/group-by';
import { boundaryArea } from './measure';
import { outerBoundaries } from './outer';
import type { FoundPaddock } from './read';

/** One line of the preview, which the user can change. */
export interface Match {
  paddock: FoundPaddock;
  /** An existing location, or with no id a new one. Undefined leaves the paddock out. */
  target?: { id?: string; name: string };
  /** Why the name is not the file's own. */
  renamed?: 'missing' | 'repeated';
  /** How many paddocks it goes round. Such a shape is left out, or their area would count twice. */
  surrounds?: number;
}

/** Leaves room for " (2000)" within a name's 60 characters. */
const MOST_NAME_LENGTH = 53;

/** GIS files often lose macrons and punctuation: "Kowhai_Flat" is Kōwhai Flat. */
function looseKey(name: string): string {
  return nameKey(
    name
      .normalize('NFD')
      .replace(/[\p{M}'’]/gu, '')
      .replace(/[_-]/g, ' '),
  );
}

function shortened(name: string): string {
  return name
    .slice(0, MOST_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Gives each paddock a location of its own. Importing a file a second time creates none. */
export function matchPaddocks(
  paddocks: readonly FoundPaddock[],
  locations: readonly Location[],
): Match[] {
  const matches: Match[] = paddocks.map((paddock) => ({ paddock }));
  const free = new Set(locations);
  const pairBy = (keyOf: (side: Partial<FencedLocation>) => string | undefined): void => {
    const waiting = groupBy(free, keyOf);
    for (const match of matches.filter(({ target }) => !target)) {
      const key = keyOf(match.paddock);
      const location = key ? waiting.get(key)?.shift() : undefined;
      if (!location) continue;
      free.delete(location);
      match.target = { id: location.id, name: location.name };
    }
  };
  const byName = groupBy(paddocks, ({ name = '' }) => nameKey(name));
  const isRepeated = (name: string): boolean => (byName.get(nameKey(name))?.length ?? 0) > 1;
  pairBy(({ name }) => (name && !isRepeated(name) ? nameKey(name) : undefined));
  // The fence itself tells apart paddocks whose names are missing or repeated.
  pairBy(({ boundary }) => boundary && String(boundary));
  pairBy(({ name }) => name && looseKey(name));

  const outer = outerBoundaries(paddocks, [...free].flatMap(shapeOf));
  const sorted = matches.map((match): Match => {
    const surrounds = outer.get(match.paddock);
    return surrounds ? { paddock: match.paddock, surrounds } : match;
  });
  nameTheRest(
    sorted.filter(({ surrounds }) => !surrounds),
    locations,
  );
  return sorted;
}

function shapeOf({ name, boundary, archived }: Location): FoundPaddock[] {
  return boundary && !archived
    ? [{ name, boundary, areaSquareMetres: boundaryArea(boundary) }]
    : [];
}

function nameTheRest(matches: readonly Match[], locations: readonly Location[]): void {
  const taken = new Set(locations.map(({ name }) => nameKey(name)));
  const claim = (match: Match, name: string): void => {
    if (taken.has(nameKey(name))) return;
    taken.add(nameKey(name));
    match.target = { name };
  };
  // Real names go first, so that a made-up "Paddock 1" never takes the file's own.
  for (const match of matches) {
    if (!match.target && match.paddock.name) claim(match, shortened(match.paddock.name));
  }
  const unplaced = matches.filter(({ target }) => !target);
  for (const [name, alike] of groupBy(unplaced, ({ paddock }) => paddock.name)) {
    let number = name ? 2 : 1;
    for (const match of alike) {
      match.renamed = name ? 'repeated' : 'missing';
      while (!match.target)
        claim(match, name ? `${shortened(name)} (${number++})` : `Paddock ${number++}`);
    }
  }
}

/** An area that the user typed, such as the part that can be grazed, outlasts an import. */
export function typedArea(location: Location | undefined): number | undefined {
  const { areaSquareMetres, boundary } = location ?? {};
  if (!areaSquareMetres || !boundary) return areaSquareMetres;
  return areaSquareMetres === boundaryArea(boundary) ? undefined : areaSquareMetres;
}

/** What to save. Paddocks that were pointed at one location become its pieces. */
export function fencedLocations(
  matches: readonly Match[],
  locations: readonly Location[],
): FencedLocation[] {
  const byId = new Map<string | undefined, Location>(locations.map((each) => [each.id, each]));
  const byTarget = groupBy(matches, ({ target }) => target && (target.id ?? nameKey(target.name)));
  return [...byTarget.values()].flatMap((pieces) => {
    const [first, second] = pieces;
    const target = first?.target;
    if (!target) return [];
    // The map remembers where the label goes for as long as it is given the same boundary.
    const boundary = second
      ? pieces.flatMap(({ paddock }) => paddock.boundary)
      : first.paddock.boundary;
    return {
      ...target,
      boundary,
      areaSquareMetres: typedArea(byId.get(target.id)) ?? boundaryArea(boundary),
    };
  });
}
