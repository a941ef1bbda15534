import type { ColourName } from '../../look/colours';
import type { Setup } from '../../model/setup';
import { groupBySpecies, speciesKey } from '../../species/species';
import { toDayNumber } from '../../values/day';
import type { GrazingReport } from '../grazing';
import type { Rotation } from './report-view';

const TONES: ColourName[] = ['green', 'soil', 'sky', 'tag', 'nearHill', 'outline'];
/** A longer range is drawn several days to a step, since no screen could show more. */
const MOST_STEPS = 400;

type Spells = Rotation['paddocks'][number]['spells'];

/** `steps` has a bit for each place in the key. */
function spellsOf(steps: Uint8Array, stepDays: number, days: number): Spells {
  const spells: Spells = [];
  steps.forEach((bits, at) => {
    if (bits === 0) return;
    const last = spells[spells.length - 1];
    const end = Math.min(days, (at + 1) * stepDays);
    if (last && bits === steps[at - 1]) last.end = end;
    else {
      const by = [...TONES.keys()].filter((entry) => bits & (1 << entry));
      spells.push({ start: at * stepDays, end, by });
    }
  });
  return spells;
}

export function rotationOf(
  { range, days, paddocks }: GrazingReport,
  setup: Setup,
): Rotation | undefined {
  const grazed = paddocks.flatMap(({ places }) => places.filter(({ headDays }) => headDays > 0));
  if (days < 2 || paddocks.length < 2 || grazed.length === 0) return undefined;
  const species = groupBySpecies(grazed, ({ stockTypeId }) => setup.stockType(stockTypeId));
  const lastTone = TONES.length - 1;
  const entries = new Map(species.map(({ key }, at) => [key, Math.min(at, lastTone)]));
  const [first, stepDays] = [toDayNumber(range.from), Math.ceil(days / MOST_STEPS)];
  return {
    title: 'Rotation',
    range,
    key: TONES.slice(0, species.length).map((tone, at) => ({
      label: at === lastTone && species[at + 1] ? 'The rest' : (species[at]?.name ?? ''),
      tone,
    })),
    paddocks: paddocks.map(({ locationId, places }) => {
      const steps = new Uint8Array(Math.ceil(days / stepDays));
      for (const { stockTypeId, spells } of places) {
        const bit = 1 << (entries.get(speciesKey(setup.stockType(stockTypeId))) ?? 0);
        for (const [start, end] of spells) {
          for (let at = Math.floor((start - first) / stepDays); at * stepDays < end - first; at++)
            steps[at] = (steps[at] ?? 0) | bit;
        }
      }
      return { name: setup.locationName(locationId), spells: spellsOf(steps, stepDays, days) };
    }),
  };
}
