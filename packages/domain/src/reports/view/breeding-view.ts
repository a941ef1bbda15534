import { MATING_DAYS } from '../../breeding/seasons';
import type { Setup } from '../../model/setup';
import { groupBySpecies, speciesKey } from '../../species/species';
import { plural } from '../../values/format';
import { groupBy } from '../../values/group-by';
import type { BreedingReport, SeasonFigures } from '../breeding';
import { deathsLine, deathTables } from './deaths-view';
import { percentOf } from './percent-of';
import type { Fact, ReportLine, RowReader } from './report-line';
import {
  cell,
  type Column,
  NOTHING,
  type ReportBody,
  type ReportRow,
  withoutBlankColumns,
} from './report-view';

const COLUMNS: Column[] = [
  { key: 'name', label: 'Mating', type: 'month' },
  { key: 'joined', label: 'Joined', type: 'count' },
  { key: 'bought', label: 'Bought pregnant', type: 'count' },
  { key: 'sold', label: 'Sold pregnant', type: 'count' },
  { key: 'mated', label: 'Females mated', type: 'count' },
  { key: 'matedAtScanning', label: 'Mated, as at scanning', type: 'count' },
  { key: 'scanned', label: 'Head scanned', type: 'count' },
  { key: 'pregnant', label: 'Pregnant', type: 'count' },
  { key: 'pregnantRate', label: 'Pregnancy rate', type: 'percent' },
  { key: 'foetuses', label: 'Foetuses', type: 'count' },
  { key: 'foetusesRate', label: 'Scanning rate', type: 'percent' },
  { key: 'born', label: 'Born', type: 'count' },
  { key: 'bornRate', label: 'Birth rate', type: 'percent' },
  { key: 'lost', label: 'Lost before counting', type: 'count' },
  { key: 'weaned', label: 'Weaned', type: 'count' },
  { key: 'weanedRate', label: 'Weaning rate', type: 'percent' },
  { key: 'weaningWeight', label: 'Weaning weight', type: 'weight' },
];

const STAGES = { pregnant: 'Pregnant', foetuses: 'Scanned', born: 'Born', weaned: 'Weaned' };

const SEASON_NOTES = [
  `A season is one species’ matings within ${MATING_DAYS} days of its first. Each that began in these dates, or in the three years up to the last of them, is shown with all that has come of it.`,
  'Each rate is of the females mated: those joined, with any bought pregnant and without any sold so. The scanning rate counts foetuses. Born leaves out those lost before they were counted.',
];
const DEATH_NOTE =
  'The death rate is of the head carried: those that the year began with, and all that were born or bought. A year is cut to these dates. Stock missing at a count is not among the deaths.';

function seasonRow(season: SeasonFigures): ReportRow {
  const { begunOn, bought, sold, mated, matedAtScanning } = season;
  return {
    name: cell(begunOn),
    joined: cell((bought ?? sold) && season.joined),
    bought: cell(bought),
    sold: cell(sold),
    mated: cell(mated),
    matedAtScanning: cell(matedAtScanning === mated ? undefined : matedAtScanning),
    scanned: cell(season.scanned),
    pregnant: cell(season.pregnant),
    pregnantRate: percentOf(season.pregnant, matedAtScanning),
    foetuses: cell(season.foetuses),
    foetusesRate: percentOf(season.foetuses, matedAtScanning),
    born: cell(season.born),
    bornRate: percentOf(season.born, mated),
    lost: cell(season.lost),
    weaned: cell(season.weaned),
    weanedRate: percentOf(season.weaned, mated),
    weaningWeight: cell(season.weaningWeight),
  };
}

function warningsOf({ seasons, unplaced }: BreedingReport, setup: Setup): string[] {
  const bred = new Set(seasons.map(({ species }) => species));
  // Many farms count births and record no matings.
  const strays = unplaced.filter(
    ({ kind, stockTypeId }) =>
      kind !== 'birth' || bred.has(speciesKey(setup.stockType(stockTypeId))),
  );
  const warnings = [...groupBy(strays, ({ kind }) => kind)].map(
    ([kind, { length }]) =>
      `${length} ${plural(length, `${kind} belongs`, `${kind}s belong`)} to no season. Record the mating that ${plural(length, 'it', 'they')} came from.`,
  );
  if (bred.has(''))
    warnings.push(
      'Give your stock types their species under Setup, so that each birth finds the right mating.',
    );
  return warnings;
}

export function breedingView(report: BreedingReport, setup: Setup): ReportBody {
  const seasons = groupBySpecies(report.seasons, ({ stockTypeId }) =>
    setup.stockType(stockTypeId),
  ).map(({ key, name, items }) =>
    withoutBlankColumns({
      key: `seasons ${key}`,
      title: name,
      columns: COLUMNS,
      rows: items.map(seasonRow).reverse(),
    }),
  );
  const sections = [
    { key: 'seasons', label: 'Seasons', tables: seasons },
    { key: 'deaths', label: 'Deaths', tables: deathTables(report.deaths, setup) },
  ];
  return {
    ...NOTHING,
    sections: sections.filter(({ tables }) => tables.length > 0),
    warnings: warningsOf(report, setup),
    notes: [
      ...(seasons.length > 0 ? SEASON_NOTES : []),
      ...(report.deaths.length > 0 ? [DEATH_NOTE] : []),
    ],
  };
}

/** A season leads with the latest stage that it has reached. */
export function breedingLine(row: RowReader): ReportLine {
  if (!row.table.key.startsWith('seasons')) return deathsLine(row);
  const reached = Object.entries(STAGES).flatMap(([key, label]) => {
    const head = row.text(key);
    return head ? { label, head, rate: row.text(`${key}Rate`) } : [];
  });
  const latest = reached.at(-1);
  return {
    title: `${row.name} mating`,
    detail: `${row.text('mated') ?? ''} mated`,
    figure: latest && { label: latest.label, text: latest.rate, unit: latest.label.toLowerCase() },
    facts: [
      ...reached.map(({ label, head, rate }): Fact => ({
        label,
        text: rate ? `${rate} · ${head}` : head,
      })),
      ...row.facts('weaningWeight', 'lost', 'bought', 'sold', 'matedAtScanning'),
    ],
  };
}
