import { readTag } from '@stockbook/domain/animals/tags';
import { noteRefusal } from '@stockbook/domain/import/imported-row';
import { looseKey } from '@stockbook/domain/import/name-keys';
import { MILLI, toNumber } from '@stockbook/domain/values/decimal';
import { MapOf } from '@stockbook/domain/values/map-of';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps } from '@stockbook/domain/values/steps';
import { CellReader } from '../cell-reader';
import { ANIMAL_TRAITS, type Field } from '../fields';
import { columnOf, type Grid, rewrite, textIn, type Values } from '../grid';
import { cutToMilli, toWeightMicro } from '../read-weight';
import type { Reading, Step } from '../reading';
import type { TableRow } from '../table';
import { eidDigits, vidDigits } from '../tag-cells';
import { kindsOf } from './whole-file';

const HEAVIEST_ANIMAL_MICRO = { kg: 2000e6, lb: 4400e6 };

/** A reading this many times above or below the day's middle one is a slip, or half an animal. */
const STRAY_FACTOR = 3;
const FEWEST_FOR_A_MIDDLE = 3;

/** Excel turns a long tag into 9.82E+14 and then 982000000000000, the same for every animal. */
const SPOILT_TAG = /^(\d([.,]\d+)?E\+\d+|\d{6}0{9})$/i;
const NO_TAG =
  /^(0+|\?+|NT|NONE|NO ?(TAG|ID|EID|VID|READ)|LOST( ?TAG)?|MISSING|UNTAGGED|UNK(NOWN)?)$/i;

const TAGS = ['eid', 'vid', 'oldTags', 'dam', 'sire'] as const;
const OF_THE_EVENT: Field[] = ['date', 'kind', 'stockType', 'location', 'fromLocation', 'mob'];
/** A remark on one animal would part it from the rest, and the last part would stand for the mob. */
const OF_A_WHOLE_MOB = ['weighing', 'count', 'weaning'] as const;
const KEPT_FOR_A_MOB: Field[] = [...OF_THE_EVENT, 'eid', 'vid', 'averageWeight', ...ANIMAL_TRAITS];

function withLikelyWeights(rows: TableRow[], reader: CellReader, reading: Reading): TableRow[] {
  const { leftOut, problems, setup } = reading;
  const unit = setup.farm.weightUnit;
  const weights = rows.map((row) =>
    noteRefusal(leftOut, row.row, () => {
      const figure = reader.figure(row, 'averageWeight') ?? refuse('', 'There is no weight.');
      const message = 'A carcass weight is not a weighing. Enter it on the sale.';
      if (figure.basis === 'carcass') problems.push({ row: row.row, message });
      return toWeightMicro(figure, unit) || refuse('', 'The weight is zero.');
    }),
  );
  const possible = weights
    .flatMap((micro) => (micro && micro <= HEAVIEST_ANIMAL_MICRO[unit] ? micro : []))
    .sort((a, b) => a - b);
  const middle =
    possible.length >= FEWEST_FOR_A_MIDDLE ? possible[possible.length >> 1] : undefined;
  return rows.filter(({ row }, at) => {
    const micro = weights[at];
    if (!micro) return false;
    const strays = middle && Math.max(micro / middle, middle / micro) > STRAY_FACTOR;
    if (!strays && micro <= HEAVIEST_ANIMAL_MICRO[unit]) return true;
    const weight = toNumber(cutToMilli(micro), MILLI);
    leftOut.push({ row, message: `${weight} ${unit} is not a likely weight for this mob.` });
    return false;
  });
}

/** The last row of each animal, since a second reading is usually taken to correct the first. */
function oncePerAnimal(
  rows: TableRow[],
  grid: Grid,
  { leftOut }: Reading,
  done: string,
): TableRow[] {
  const columns = (['eid', 'vid', 'tagColour'] as const).map((field) => columnOf(grid, field));
  const tagged = rows.map((row) => {
    const [eid, vid, colour] = columns.map((each) =>
      textIn(row, each).replace(/\s/g, '').toUpperCase(),
    );
    const read = readTag(textIn(row, columns[0]));
    return {
      row,
      eid: 'eid' in read ? read.eid : eid,
      vid,
      visual: vid && `${colour ?? ''} ${vid}`,
    };
  });
  const eidOf = new Map(
    tagged.filter((each) => each.eid && each.vid).map((each) => [each.visual, each.eid]),
  );
  const latest = new Map<string | TableRow, TableRow>();
  for (const { row, eid, vid, visual } of tagged) {
    const animal = [eid, eidOf.get(visual), visual].find(Boolean) ?? row;
    const earlier = latest.get(animal);
    const message = `${[vid, eid].find(Boolean) ?? ''} was ${done} again in row ${row.row}.`;
    if (earlier) leftOut.push({ row: earlier.row, message });
    latest.set(animal, row);
  }
  return [...latest.values()];
}

/** A dash for a visual tag marks one head with no tag. */
function withRealTags(grid: Grid, { leftOut }: Reading, blankIsAll: boolean): Promise<Grid> {
  const columns = TAGS.flatMap((field) => columnOf(grid, field) ?? []);
  const [eid, vid] = [columnOf(grid, 'eid'), columnOf(grid, 'vid')];
  return rewrite(grid, ['vid'], (row) => {
    const values: Values = {};
    let isTagged = false;
    for (const column of columns) {
      const written = textIn(row, column);
      const tag = column === eid ? eidDigits(written) : vidDigits(written);
      const spoilt = SPOILT_TAG.test(tag);
      const message = `A spreadsheet has spoilt the tag “${tag}”, so the animal goes without it.`;
      if (spoilt) leftOut.push({ row: row.row, message });
      const real = spoilt || NO_TAG.test(tag) ? '' : tag;
      if (column.field && real !== row.cell(column.index)) values[column.field] = real;
      if (real && (column === eid || column === vid)) isTagged = true;
    }
    const meansAll = blankIsAll && !textIn(row, eid) && !textIn(row, vid);
    if (!isTagged && !meansAll) values.vid = '-';
    return values;
  });
}

/** Puts the animals of each record together, without repeats and without readings that cannot be right. */
export const sortOutAnimals: Step = async (whole, reading) => {
  const kinds = await kindsOf(whole, reading);
  const weighed = kinds.size === 1 && kinds.has('weighing');
  const together = kinds.size === 1 && OF_A_WHOLE_MOB.some((kind) => kinds.has(kind));
  const kept = whole.columns.filter(
    ({ field }) => !together || (field && KEPT_FOR_A_MOB.includes(field)),
  );
  for (const { header } of whole.columns.filter(
    (each) => (each.field ?? each.custom) && each.sample && !kept.includes(each),
  )) {
    reading.remarks.push(`${header} is left out, since the animals make one record.`);
  }
  const grid = await withRealTags({ ...whole, columns: kept }, reading, kinds.has('treatment'));

  const event = [...OF_THE_EVENT, 'toLocation', 'product'] as const;
  const telling = event.flatMap((field) => columnOf(grid, field) ?? []);
  const keys = new MapOf(looseKey);
  const records = new MapOf<string, TableRow[]>(() => []);
  await mapInSteps(grid.rows, (row) => {
    const parts = telling.map((column) => {
      const text = textIn(row, column);
      return (
        (column.field === 'date' ? reading.notation.dates.value(text) : undefined) ?? keys.at(text)
      );
    });
    records.at(parts.join('\n')).push(row);
  });

  const reader = new CellReader(grid.columns, reading.notation);
  const sorted = await mapInSteps([...records.made.values()], (rows) =>
    weighed
      ? oncePerAnimal(withLikelyWeights(rows, reader, reading), grid, reading, 'weighed')
      : oncePerAnimal(rows, grid, reading, 'listed'),
  );
  // Where several things happen, the file's order says which came first.
  const rows = kinds.size > 1 ? sorted.flat().sort((a, b) => a.row - b.row) : sorted.flat();
  return { ...grid, rows };
};
