import { MOST_LISTED, MOST_WEIGHT_MILLI } from '@stockbook/domain/animals/readings';
import { readTag, type Tags } from '@stockbook/domain/animals/tags';
import { describeRowNote, noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import type { WeightUnit } from '@stockbook/domain/model/farm';
import { convertedWeight } from '@stockbook/domain/setup/farm-units';
import { MILLI } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import {
  DECIMAL_MARKS,
  type DecimalMark,
  type NumberReadings,
  numberReadings,
  toScaled,
} from '../sheet/numbers';
import { readSheets } from '../sheet/read-sheets';
import { type Cell, cellsOf, NOTHING, type SheetRow, wordsOf } from '../sheet/sheet';
import { TwoWays } from '../sheet/two-ways';
import { eidDigits, eidIn, vidIn } from './tag-cells';
import { unitsIn } from './units';

export type ReadTags = Tags & { weightMilli?: number };

/** Tru-Test's field codes are among them. */
const HEADINGS = {
  eid: /\b(eid|rfid|nlis|electronic|transponder)\b|^f\d\d?eid/,
  vid: /\b(vid|visual)\b|^((ear|management|animal) )?(tag|id)( (id|no|number|#))?$|^f\d\d?vid/,
  weight: /^(live ?)?(weight|wt|kg|lbs?)( (kg|lbs?))?$|^dw\d/,
};

type Columns = Record<keyof typeof HEADINGS, number>;

const HEADING_ROWS = 30;

/** A file with no heading is taken to have just EIDs. */
function findColumns(rows: readonly SheetRow[]): { columns: Columns; first: number; unit: string } {
  let found: ReturnType<typeof findColumns> | undefined;
  for (const [at, row] of rows.slice(0, HEADING_ROWS).entries()) {
    const cells = cellsOf(row);
    const eid = cells.findIndex((cell) => 'eid' in readTag(eidDigits(String(cell))));
    if (eid >= 0) return found ?? { columns: { eid, vid: -1, weight: -1 }, first: at, unit: '' };
    const words = cells.map(wordsOf);
    const find = (pattern: RegExp): number => words.findIndex((each) => pattern.test(each));
    const columns = {
      eid: find(HEADINGS.eid),
      vid: find(HEADINGS.vid),
      weight: find(HEADINGS.weight),
    };
    if (Math.max(columns.eid, columns.vid) >= 0)
      found = { columns, first: at + 1, unit: words[columns.weight] ?? '' };
  }
  return found ?? refuse('', 'This file has no column of tags. Head one EID or VID.');
}

type Weights = TwoWays<DecimalMark, number, NumberReadings>;

function weightIn(
  cell: Cell,
  weights: Weights,
  heading: string,
  to: WeightUnit,
): number | undefined {
  const { point, comma, unit } = weights.see(cell);
  if (point && comma && point !== comma && weights.openCell())
    refuse('', `“${cell}” could be ${point} or ${comma}. Write it with no mark for thousands.`);
  const milli = toScaled(weights.value(cell) ?? -1, MILLI);
  if (milli < 0) refuse('', `“${cell}” is not a weight.`);
  const from = unitsIn(unit).weight ?? unitsIn(heading).weight ?? to;
  if ((from !== 'kg' && from !== 'lb') || milli > MOST_WEIGHT_MILLI / 3)
    refuse('', `“${cell}” is not one animal’s weight.`);
  return milli > 0 ? convertedWeight(milli, from, to) : undefined;
}

/** The animals in a stick reader's or a scale's file. A repeat replaces its earlier reading. */
export async function readTagFile(
  bytes: Uint8Array,
  weightUnit: WeightUnit,
): Promise<{ tags: ReadTags[]; problems: string[] }> {
  const [{ rows } = { rows: [] }] = await readSheets(bytes);
  const { columns, first, unit } = findColumns(rows);
  const byTag = new Map<string, ReadTags>();
  const problems: RowNote[] = [];
  const weights: Weights = new TwoWays(DECIMAL_MARKS, numberReadings, undefined);
  for (const row of rows.slice(first)) weights.see(row.cell(columns.weight));
  rows.slice(first).forEach((row) => {
    const read = <Value>(column: number, value: (text: string) => Value): Value | undefined => {
      const text = String(row.cell(column));
      return NOTHING.test(text) ? undefined : noteRefusal(problems, row.row, () => value(text));
    };
    const tags = { eid: read(columns.eid, eidIn), vid: read(columns.vid, vidIn) };
    const key = tags.eid ?? tags.vid;
    if (key === undefined) return;
    const weightMilli = read(columns.weight, () =>
      weightIn(row.cell(columns.weight), weights, unit, weightUnit),
    );
    byTag.set(key, { ...byTag.get(key), ...withoutUndefined({ ...tags, weightMilli }) });
    if (byTag.size > MOST_LISTED)
      refuse('', 'A record can list up to 5,000 animals. Split the file.');
  });
  return { tags: [...byTag.values()], problems: problems.map(describeRowNote) };
}
