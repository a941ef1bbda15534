import { type ImportedRow, noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import type { WeightUnit } from '@stockbook/domain/model/farm';
import type { Day } from '@stockbook/domain/values/day';
import { MILLI, ONE_MILLI, sumOf, toNumber } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import type { CellReader } from './cell-reader';
import { cutToMilli, toWeightMicro } from './read-weight';
import type { TableRow } from './table';

export interface Reading {
  row: number;
  date: Day;
  eid?: string;
  vid?: string;
  weightMicro: number;
}

const HEAVIEST_ANIMAL_MICRO = { kg: 2000e6, lb: 4400e6 };

/** A reading this many times above or below the day's middle one is a slip, or half an animal. */
const STRAY_FACTOR = 3;
const FEWEST_FOR_A_MIDDLE = 3;

/** Excel turns a long tag into 9.82E+14 and then 982000000000000, the same for every animal. */
const MANGLED_TAG = /^(\d([.,]\d+)?E\+\d+|\d{6}0{9})$/;
const NO_TAG =
  /^(0+|[-–—?]+|N\/?A|NT|NONE|NO(TAG|ID|EID|VID|READ)|LOST(TAG)?|MISSING|UNTAGGED|UNKNOWN)$/;

function tagOf(text = ''): string | undefined {
  const tag = text.replace(/\s/g, '').toUpperCase();
  return tag && !MANGLED_TAG.test(tag) && !NO_TAG.test(tag) ? tag : undefined;
}

export function readReading(
  reader: CellReader,
  row: TableRow,
  farmUnit: WeightUnit,
  leftOut: RowNote[],
): Reading | undefined {
  const weightMicro = noteRefusal(leftOut, row.row, () => {
    const figure = reader.figure(row, 'averageWeight') ?? refuse('', 'There is no weight.');
    return toWeightMicro(figure, farmUnit) || refuse('', 'The weight is zero.');
  });
  if (!weightMicro) return undefined;
  if (reader.figure(row, 'averageWeight')?.basis === 'carcass') {
    refuse('', 'A carcass weight is not a weighing. Enter it on the sale.');
  }
  const [eid, vid] = [tagOf(reader.text(row, 'eid')), tagOf(reader.text(row, 'vid'))];
  return { row: row.row, date: reader.day(row), eid, vid, weightMicro };
}

function plausible(readings: Reading[], unit: WeightUnit, leftOut: RowNote[]): Reading[] {
  const weights = readings.map(({ weightMicro }) => weightMicro);
  const possible = weights
    .filter((micro) => micro <= HEAVIEST_ANIMAL_MICRO[unit])
    .sort((a, b) => a - b);
  const middle =
    possible.length >= FEWEST_FOR_A_MIDDLE ? possible[possible.length >> 1] : undefined;
  return readings.filter(({ row, weightMicro }) => {
    const strays = middle && Math.max(weightMicro / middle, middle / weightMicro) > STRAY_FACTOR;
    if (!strays && weightMicro <= HEAVIEST_ANIMAL_MICRO[unit]) return true;
    leftOut.push({
      row,
      message: `${toNumber(cutToMilli(weightMicro), MILLI)} ${unit} is not a likely weight for this mob.`,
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
    const totalWeightMilli = cutToMilli(sumOf(counted, ({ weightMicro }) => weightMicro));
    const fields = { kind: 'weighing', date, quantityMilli, totalWeightMilli } as const;
    return counted[0] ? [{ row: counted[0].row, ...mob, names: {}, fields }] : [];
  });
}
