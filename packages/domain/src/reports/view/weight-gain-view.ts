import type { Setup } from '../../model/setup';
import type { DayRange } from '../../values/day';
import type { WeightGainOfType } from '../weight-gain';
import type { WeightGain, WeightOnDay } from '../weight-series';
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
import { rowsBySpecies } from './species-rows';

export const NOT_ENOUGH_WEIGHINGS = 'Not enough weighings';
const NONE_WEIGHED_TWICE = 'No animals weighed twice';

const GAIN_COLUMNS: Column[] = [
  { key: 'name', label: 'Stock type', type: 'text' },
  { key: 'mob', label: 'Mob', type: 'text' },
  { key: 'gain', label: 'Gain per head', type: 'gain' },
  { key: 'change', label: 'Change in average', type: 'gain' },
  { key: 'first', label: 'First average', type: 'weight' },
  { key: 'firstOn', label: 'First weighed', type: 'day' },
  { key: 'last', label: 'Last average', type: 'weight' },
  { key: 'lastOn', label: 'Last weighed', type: 'day' },
  { key: 'remark', label: 'Note', type: 'text' },
];

const WEIGHT_COLUMNS: Column[] = [
  { key: 'name', label: 'Stock type', type: 'text' },
  { key: 'day', label: 'Date', type: 'day' },
  { key: 'head', label: 'Head weighed', type: 'count' },
  { key: 'weight', label: 'Average weight', type: 'weight' },
];

const NOTES = [
  'Gain per head compares animals with their own last weight, so buying light stock or selling the heaviest does not distort it.',
  'Change in average is the last average less the first, over the days between them. Both use only live weights dated inside the range.',
];

function weightCell(stockTypeId: string, on: WeightOnDay | undefined): Cell | undefined {
  return on && cell(on.weight, { stockTypeId, from: on.day, to: on.day });
}

function gainRow(
  gain: WeightGain & { stockTypeId: string; mob?: string },
  setup: Setup,
  range: DayRange,
): ReportRow {
  const { stockTypeId, gainPerDay, averageChangePerDay, weights } = gain;
  const first = weights[0];
  const last = weights.length > 1 ? weights[weights.length - 1] : undefined;
  const records = { ...range, stockTypeId };
  const remark =
    (gainPerDay ?? averageChangePerDay) === undefined ? NOT_ENOUGH_WEIGHINGS : undefined;
  return {
    name: cell(setup.stockTypeName(stockTypeId)),
    mob: cell(gain.mob),
    gain: cell(gainPerDay, records),
    change: cell(averageChangePerDay, records),
    first: weightCell(stockTypeId, first),
    firstOn: cell(first?.day),
    last: weightCell(stockTypeId, last),
    lastOn: cell(last?.day),
    remark: cell(gain.noneWeighedTwice ? NONE_WEIGHED_TWICE : remark),
  };
}

function weightRows({ stockTypeId, weights }: WeightGainOfType, setup: Setup): ReportRow[] {
  const name = cell(setup.stockTypeName(stockTypeId));
  return weights.map((on) => ({
    name,
    day: cell(on.day),
    head: cell(on.head),
    weight: weightCell(stockTypeId, on),
  }));
}

/** One to a stock type, since lambs would be a flat line on the steers' scale. */
function weightChart({ stockTypeId, weights }: WeightGainOfType, setup: Setup): Chart {
  const label = setup.stockTypeName(stockTypeId);
  return {
    key: stockTypeId,
    title: `${label}, average weight (${setup.farm.weightUnit})`,
    kind: 'line',
    type: 'weight',
    days: weights.map(({ day }) => day),
    series: [{ label, tone: 'green', values: weights.map(({ weight }) => weight) }],
  };
}

export function weightGainView(
  report: WeightGainOfType[],
  setup: Setup,
  range: DayRange,
): ReportBody {
  if (!report.some(({ weights }) => weights.length > 0)) return NOTHING;
  const rows = report.map((gain) => ({
    stockTypeId: gain.stockTypeId,
    row: gainRow(gain, setup, range),
  }));
  const knownFirst = [
    ...rows.filter(({ row }) => !row.remark),
    ...rows.filter(({ row }) => row.remark),
  ];
  const ofMobs = report.flatMap(({ stockTypeId, mobs }) =>
    mobs.map((gain) => ({ ...gain, stockTypeId })),
  );
  const gains = withoutBlankColumns({
    key: 'gain',
    title: 'Gain by type',
    columns: GAIN_COLUMNS,
    ...rowsBySpecies(knownFirst, setup, ({ row }) => row),
  });
  const mobs = withoutBlankColumns({
    key: 'mobs',
    title: 'Gain by mob',
    columns: GAIN_COLUMNS,
    ...rowsBySpecies(ofMobs, setup, (gain) => gainRow(gain, setup, range)),
  });
  const weights: Table = {
    key: 'weights',
    title: 'Weights by date',
    columns: WEIGHT_COLUMNS,
    ...rowsBySpecies(
      report.flatMap((gain) =>
        weightRows(gain, setup).map((row) => ({ stockTypeId: gain.stockTypeId, row })),
      ),
      setup,
      ({ row }) => row,
    ),
  };
  return {
    ...NOTHING,
    charts: report
      .filter((gain) => gain.weights.length > 1)
      .map((gain) => weightChart(gain, setup)),
    sections: [
      { key: 'type', label: 'By type', tables: [gains] },
      ...(mobs.rows.length > 0 ? [{ key: 'mob', label: 'By mob', tables: [mobs] }] : []),
      { key: 'date', label: 'By date', tables: [weights] },
    ],
    notes: NOTES,
  };
}

export function weightGainLine(row: RowReader): ReportLine {
  const title = [row.text('mob'), row.name].filter(Boolean).join(' · ');
  const day = row.text('day');
  if (day) {
    return { title, detail: `${day} · ${row.text('head') ?? ''} head`, figure: row.fact('weight') };
  }
  // Gain per head leads when there is one.
  const [figure, ...other] = row.facts('gain', 'change').filter(({ text }) => text);
  if (!figure) return { title, remark: row.text('remark') };
  const ends = ['first', 'last'].map((end) => ({
    label: row.text(`${end}On`) ?? '',
    text: row.text(end),
  }));
  if (row.text('remark')) return { title, remark: row.text('remark'), facts: [...ends, figure] };
  return { title, detail: figure.label, figure, facts: [...ends, ...other] };
}
