import { type ImportedRow, noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import type { WeightUnit } from '@stockbook/domain/model/farm';
import type { Day } from '@stockbook/domain/values/day';
import { MILLI, ONE_MILLI, sumOf, toNumber } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import type { CellReader } from './cell-reader';
import { toWeightMilli } from './read-weight';
import type { TableRow } from './table';

export interface Reading {
  row: number;
  date: Day;
  eid?: string;
  vid?: string;
  weightMilli: number;
}

const HEAVIEST_ANIMAL_MILLI = { kg: 2_000_000, lb: 4_400_000 };

/** A reading this many times above or below the day's middle one is a slip, or half an animal. */
const STRAY_FACTOR = 3;
const FEWEST_FOR_A_MIDDLE = 3;

/** Excel turns a long tag into 9.82E+14, which is the same for every animal. */
const MANGLED_TAG = /^\d[.,]\d+e\+\d+$/i;

function tagOf(text: string | undefined): string | undefined {
  return text && !MANGLED_TAG.test(text) ? text.replace(/\s/g, '').toUpperCase() : undefined;
}

export function readReading(
  reader: CellReader,
  row: TableRow,
  farmUnit: WeightUnit,
  leftOut: RowNote[],
): Reading | undefined {
  const weightMilli = noteRefusal(leftOut, row.row, () => {
    const figure = reader.figure(row, 'averageWeight') ?? refuse('', 'There is no weight.');
    return toWeightMilli(figure, farmUnit) || refuse('', 'The weight is zero.');
  });
  if (!weightMilli) return undefined;
  const [eid, vid] = [tagOf(reader.text(row, 'eid')), tagOf(reader.text(row, 'vid'))];
  return { row: row.row, date: reader.day(row), eid, vid, weightMilli };
}

function plausible(readings: Reading[], unit: WeightUnit, leftOut: RowNote[]): Reading[] {
  const weights = readings.map(({ weightMilli }) => weightMilli);
  const possible = weights
    .filter((milli) => milli <= HEAVIEST_ANIMAL_MILLI[unit])
    .sort((a, b) => a - b);
  const middle =
    possible.length >= FEWEST_FOR_A_MIDDLE ? possible[possible.length >> 1] : undefined;
  return readings.filter(({ row, weightMilli }) => {
    const strays = middle && Math.max(weightMilli / middle, middle / weightMilli) > STRAY_FACTOR;
    if (!strays && weightMilli <= HEAVIEST_ANIMAL_MILLI[unit]) return true;
    leftOut.push({
      row,
      message: `${toNumber(weightMilli, MILLI)} ${unit} is not a likely weight for this mob.`,
    });
    return false;
  });
}

/** The last reading of each animal, since a second is usually taken to correct the first. */
function oncePerAnimal(readings: Reading[], leftOut: RowNote[]): Reading[] {
  const eidByVid = new Map(
    readings.filter(({ eid, vid }) => eid && vid).map(({ eid, vid }) => [vid, eid]),
  );
  const latest = new Map<string | number, Reading>();
  for (const reading of readings) {
    const { row, vid, eid = eidByVid.get(vid) } = reading;
    const animal = eid ?? (vid ? `visual ${vid}` : row);
    const earlier = latest.get(animal);
    if (earlier)
      leftOut.push({
        row: earlier.row,
        message: `${vid ?? animal} was weighed again in row ${row}.`,
      });
    latest.set(animal, reading);
  }
  return [...latest.values()];
}

/** One weighing for each date. The readings that it leaves out are added to `leftOut`. */
export function toWeighings(
  readings: readonly Reading[],
  mob: Pick<ImportedRow, 'stockType' | 'location'>,
  unit: WeightUnit,
  leftOut: RowNote[],
): ImportedRow[] {
  return [...groupBy(readings, ({ date }) => date)].flatMap(([date, ofDay]): ImportedRow[] => {
    const counted = oncePerAnimal(plausible(ofDay, unit, leftOut), leftOut);
    const quantityMilli = counted.length * ONE_MILLI;
    const totalWeightMilli = sumOf(counted, ({ weightMilli }) => weightMilli);
    const fields = { kind: 'weighing', date, quantityMilli, totalWeightMilli } as const;
    return counted[0] ? [{ row: counted[0].row, ...mob, fields }] : [];
  });
}
