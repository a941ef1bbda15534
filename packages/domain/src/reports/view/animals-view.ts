import { STATUS_LABELS } from '../../animals/herd';
import { animalName, showEid } from '../../animals/tags';
import { compareNames, type Setup } from '../../model/setup';
import { MILLI, multiplyDivide, sumOf, toNumber } from '../../values/decimal';
import { groupBy } from '../../values/group-by';
import type { AnimalGain } from '../animal-gains';
import type { ReportLine, RowReader } from './report-line';
import {
  type Cell,
  cell,
  type Chart,
  type Column,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Table,
  withoutBlankColumns,
} from './report-view';
import { weightSpread } from './weight-spread';

const RANKED = 10;
const MOST_CHARTS = 12;
const FEWEST_CHARTED = 3;

const ANIMAL_COLUMNS: Column[] = [
  { key: 'name', label: 'Animal', type: 'text' },
  { key: 'eid', label: 'EID', type: 'text' },
  { key: 'stock', label: 'Stock type', type: 'text' },
  { key: 'where', label: 'Where', type: 'text' },
  { key: 'first', label: 'First weight', type: 'weight' },
  { key: 'firstOn', label: 'First weighed', type: 'day' },
  { key: 'last', label: 'Last weight', type: 'weight' },
  { key: 'lastOn', label: 'Last weighed', type: 'day' },
  { key: 'gain', label: 'Gain', type: 'gain' },
];

const MOB_COLUMNS: Column[] = [
  { key: 'name', label: 'Mob', type: 'text' },
  { key: 'head', label: 'Head weighed', type: 'count' },
  { key: 'lightest', label: 'Lightest', type: 'weight' },
  { key: 'average', label: 'Average', type: 'weight' },
  { key: 'heaviest', label: 'Heaviest', type: 'weight' },
  { key: 'gain', label: 'Average gain', type: 'gain' },
];

const NOTES = [
  'An animal’s gain is from its first weight in the range to its last. Only weights that name the animal count.',
  'A mob’s spread is of each animal’s last weight in the range, among those on hand as it ends.',
];

function weightCell(totalMilli: number | undefined, head = 1): Cell | undefined {
  return cell(totalMilli && multiplyDivide(totalMilli, 1, head * 100) / 10);
}

function meanGain(gains: readonly AnimalGain[]): number | undefined {
  const head = gains.filter(({ gainMilli }) => gainMilli !== undefined).length;
  const totalMilli = sumOf(gains, ({ gainMilli = 0 }) => gainMilli);
  return head > 0 ? toNumber(multiplyDivide(totalMilli, 1, head), MILLI) : undefined;
}

function animalRow({ now, first, last, gainMilli }: AnimalGain, setup: Setup): ReportRow {
  const { animal, status, mob, locationId } = now;
  const earlier = gainMilli === undefined ? undefined : first;
  const place = [mob, setup.location(locationId)?.name].filter(Boolean).join(', ') || undefined;
  return {
    name: { value: animalName(animal), animalId: animal.id },
    eid: cell(animal.vid && animal.eid && showEid(animal.eid)),
    stock: cell(setup.stockTypeName(now.stockTypeId)),
    where: cell(status === 'onHand' ? place : STATUS_LABELS[status]),
    first: weightCell(earlier?.weightMilli),
    firstOn: cell(earlier?.date),
    last: weightCell(last?.weightMilli),
    lastOn: cell(last?.date),
    gain: cell(gainMilli === undefined ? undefined : toNumber(gainMilli, MILLI)),
  };
}

interface Mob {
  name: string;
  gains: AnimalGain[];
  /** Lightest first. */
  weightsMilli: number[];
}

/** Animals in no mob go by their paddock. */
function mobsOf(weighed: readonly AnimalGain[], setup: Setup): Mob[] {
  const nameOf = ({ now: { mob, stockTypeId, locationId } }: AnimalGain): string =>
    [setup.stockTypeName(stockTypeId), mob ?? setup.location(locationId)?.name]
      .filter(Boolean)
      .join(' · ');
  const onHand = weighed.filter(({ now }) => now.status === 'onHand');
  return [...groupBy(onHand, nameOf)]
    .map(([name, gains]) => {
      const weightsMilli = gains.map(({ last }) => last?.weightMilli ?? 0).sort((a, b) => a - b);
      return { name, gains, weightsMilli };
    })
    .sort((a, b) => compareNames(a.name, b.name));
}

function mobRow({ name, gains, weightsMilli }: Mob): ReportRow {
  return {
    name: cell(name),
    head: cell(gains.length),
    lightest: weightCell(weightsMilli[0]),
    average: weightCell(
      sumOf(weightsMilli, (milli) => milli),
      gains.length,
    ),
    heaviest: weightCell(weightsMilli[gains.length - 1]),
    gain: cell(meanGain(gains)),
  };
}

function spreadChart({ name, weightsMilli }: Mob, { farm }: Setup): Chart {
  const { bands, heads } = weightSpread(weightsMilli);
  return {
    key: name,
    title: `${name}, head at each weight (${farm.weightUnit})`,
    kind: 'bars',
    type: 'count',
    days: [],
    bands,
    series: [{ label: name, tone: 'green', values: heads }],
  };
}

export function animalsView(report: AnimalGain[], setup: Setup): ReportBody {
  const weighed = report.filter(({ last }) => last);
  if (weighed.length === 0) return NOTHING;
  const table = (key: string, title: string, gains: readonly AnimalGain[]): Table => {
    const rows = gains.map((gain) => animalRow(gain, setup));
    return withoutBlankColumns({ key, title, columns: ANIMAL_COLUMNS, rows });
  };
  const ranked = weighed
    .filter(({ gainMilli }) => gainMilli !== undefined)
    .sort((a, b) => (b.gainMilli ?? 0) - (a.gainMilli ?? 0));
  const ends = Math.min(RANKED, ranked.length >> 1);
  const best = table('best', 'Best gains', ranked.slice(0, ends));
  const worst = table('worst', 'Worst gains', ranked.slice(-ends).reverse());
  const mobs = mobsOf(weighed, setup);
  const byMob = {
    key: 'mobs',
    title: 'Weights by mob',
    columns: MOB_COLUMNS,
    rows: mobs.map(mobRow),
  };
  const gain = meanGain(weighed);
  return {
    ...NOTHING,
    headlines: [
      { label: 'Animals weighed', type: 'count', value: weighed.length },
      ...(gain === undefined
        ? []
        : [{ label: 'Average gain', type: 'gain', value: gain } as const]),
    ],
    charts: mobs
      .filter(({ gains }) => gains.length >= FEWEST_CHARTED)
      .sort((a, b) => b.gains.length - a.gains.length)
      .slice(0, MOST_CHARTS)
      .map((mob) => spreadChart(mob, setup)),
    sections: [
      ...(ends > 0 ? [{ key: 'ranked', label: 'Best and worst', tables: [best, worst] }] : []),
      ...(mobs.length > 0
        ? [{ key: 'mob', label: 'By mob', tables: [withoutBlankColumns(byMob)] }]
        : []),
      { key: 'animal', label: 'Each animal', tables: [table('animals', 'Each animal', weighed)] },
    ],
    notes: NOTES,
  };
}

export function animalsLine(row: RowReader): ReportLine {
  if (row.table.key === 'mobs') {
    const facts = row.facts('lightest', 'heaviest', 'gain');
    return {
      title: row.name,
      detail: `${row.text('head') ?? ''} weighed`,
      figure: row.fact('average'),
      facts,
    };
  }
  const { animalId } = row.fact('name');
  const detail = [row.text('stock'), row.text('where')].filter(Boolean).join(' · ');
  if (!row.text('gain'))
    return { title: row.name, detail, figure: { ...row.fact('last'), animalId } };
  const facts = ['first', 'last'].map((end) => ({
    ...row.fact(end),
    label: row.text(`${end}On`) ?? '',
  }));
  return { title: row.name, detail, figure: { ...row.fact('gain'), animalId }, facts };
}
