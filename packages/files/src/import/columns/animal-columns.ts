import { soundsLike } from '@stockbook/domain/import/stock-words';
import { id } from '@stockbook/domain/model/fields';
import { wordsOf } from '../../sheet/sheet';
import { ANIMAL_TRAITS, type Field, TALLY_FIELDS } from '../fields';
import { columnOf, type Grid } from '../grid';
import { kindOf } from '../kind-words';
import type { Column } from '../table';
import { dateInHeader, isDate, namesMonth } from './dated-header';
import { meaningOf, recognise } from './recognise';

const MOTHERS = /^(cow|ewe|doe|sow|hind|mare)\b/;
const AN_EID = /^\d{3} ?\d{12}$/;
const ONE_OF_SEVERAL = /^(\w+ )?(weight|wt) ?\w*$/;
const NO_WEIGHING =
  /birth|prev|last|prior|average|total|gain|change|diff|target|predict|est|min|max|adj|unit|range|date/;
const OWN_WEIGHT = /^((birth|current|last|sale|body|animal) )?weight$|^bw$/;

const holdsDates = ({ sample }: Column): boolean => isDate(sample);

/** "Tag", and with no head count beside them also "ID" and "Calf". */
function mayBeTag({ field, header, sample, units }: Column): boolean {
  if (field === 'id') return !id.allows(String(sample).toLowerCase());
  const isAnimal = !field && /^[a-z]+[^s]$/.test(units.rest) && !/herd|flock/.test(units.rest);
  return (
    field === 'vid' ||
    recognise(header)?.field === 'vid' ||
    (isAnimal && soundsLike(units.rest) === 'livestock')
  );
}

/** Of several tag columns, a cow's beside a calf's is the dam, and the other beside a new one is old. */
function mapTags(grid: Grid, tags: Column[]): void {
  for (const tag of tags) tag.field = undefined;
  const take = (field: Field, fits: (column: Column) => boolean): Column | undefined => {
    const tag = columnOf(grid, field) ? undefined : tags.find((each) => !each.field && fits(each));
    if (tag) tag.field = field;
    return tag;
  };
  const isId = ({ units }: Column): boolean => units.rest === 'id';
  take('eid', ({ sample }) => AN_EID.test(String(sample)));
  if (tags.filter((each) => !each.field && !isId(each)).length > 1)
    take('dam', ({ units }) => MOTHERS.test(units.rest));
  if (take('vid', ({ units }) => /^(new|current) /.test(units.rest)))
    take('oldTags', (each) => !isId(each));
  take('vid', (each) => !isId(each) && each.sample !== undefined);
  take('vid', () => true);
}

/** "Born", "Bought" and "Sold" are then the days that it happened, and no numbers of head. */
function lifeEvent(column: Column, several: boolean): Field | undefined {
  const { field, units } = column;
  const kind = kindOf(units.rest.replace(/^date (of )?| date$/, ''));
  if (kind === 'birth') return holdsDates(column) ? 'birthDate' : undefined;
  if ((kind === 'sale' || kind === 'death') && (several || !holdsDates(column))) return 'gone';
  return field === 'date' || holdsDates(column) ? 'date' : undefined;
}

function mapLifeEvents(grid: Grid, open: readonly Column[]): void {
  const events = open.filter(({ field, header }) =>
    field ? field === 'date' || TALLY_FIELDS.includes(field) : recognise(header)?.field === 'date',
  );
  const meanings = events.map((column) => {
    const { index } = column;
    // A list of deaths gives every animal a date. A herd list gives one only to those that have gone.
    const dated = grid.rows.filter((row) => row.cell(index)).length;
    return lifeEvent(column, dated < grid.rows.length);
  });
  const plain = events.find(({ field }, at) => field === 'date' && meanings[at] === 'date');
  const dating = plain ?? events[meanings.indexOf('date')];
  events.forEach((column, at) => {
    column.field = meanings[at] === 'date' && column !== dating ? undefined : meanings[at];
  });
}

function mapWeights(grid: Grid, open: readonly Column[]): void {
  const own = open.filter(({ units }) => OWN_WEIGHT.test(meaningOf(units)));
  const live = own.filter(({ units }) => units.basis !== 'carcass');
  const weight = live.find(({ units }) => meaningOf(units) === 'weight') ?? live[0];
  for (const column of open) {
    if (weight && column.field === 'averageWeight') column.field = undefined;
    if (column === weight || (own.includes(column) && !live.includes(column)))
      column.field = 'averageWeight';
    if (!column.field && (dateInHeader(column.header) ?? namesMonth(column.header)))
      column.field = 'datedWeight';
    if (!column.field && /^(sale )?price$/.test(meaningOf(column.units))) column.unclear = true;
  }
  // A scale's "Action" is which way it drafted.
  const kind = open.find(({ field }) => field === 'kind');
  const drafts =
    kind?.units.rest === 'action' && (kindOf(wordsOf(kind.sample ?? '')) ?? 'left') === 'left';
  if (drafts && columnOf(grid, 'averageWeight')) kind.field = undefined;
}

/** "Weight 1, Weight 2" or "Weaning weight, Yearling weight", each with or without a date of its own. */
function mapSeveralWeighings(open: readonly Column[]): void {
  const weights = open.filter(
    ({ units: { rest, basis }, sample }) =>
      ONE_OF_SEVERAL.test(rest) &&
      !NO_WEIGHING.test(rest) &&
      basis !== 'carcass' &&
      /^\d/.test(String(sample)),
  );
  // One reading may be given in two units.
  if (weights.length < 2 || new Set(weights.map(({ units }) => units.weight)).size > 1) return;
  for (const column of weights) column.field = 'datedWeight';
  const dates = open.filter(
    (column) =>
      (column.field ?? 'date') === 'date' &&
      column.units.rest.includes('date') &&
      holdsDates(column),
  );
  for (const column of dates) column.field = dates.length === weights.length ? 'date' : undefined;
}

/** In a file with a row for each animal, several headers mean something else. */
export function mapAnimalColumns(grid: Grid, open: readonly Column[]): void {
  const tagged = Boolean(columnOf(grid, 'eid', 'vid'));
  const countsHead = grid.columns.some(
    (column) =>
      column.field === 'quantity' ||
      (!tagged &&
        ['in', 'out', ...TALLY_FIELDS].includes(column.field ?? '') &&
        column.sample !== undefined &&
        !holdsDates(column)),
  );
  const tags = open.filter(mayBeTag);
  const byName = tags.length === 0 && !tagged && columnOf(grid, ...ANIMAL_TRAITS);
  if (!countsHead) mapTags(grid, byName ? open.filter(({ units }) => units.rest === 'name') : tags);
  if (!columnOf(grid, 'eid', 'vid')) {
    const mayHaveMatings = columnOf(grid, 'kind') && !columnOf(grid, 'matedTo');
    for (const column of open) {
      if (column.field === 'birthDate' && !columnOf(grid, 'date')) column.field = 'date';
      if (column.field === 'sire' && mayHaveMatings) column.field = 'matedTo';
      if ([...ANIMAL_TRAITS, 'status'].includes(column.field ?? '')) column.field = undefined;
    }
  } else if (!countsHead) {
    mapLifeEvents(grid, open);
    mapWeights(grid, open);
    mapSeveralWeighings(open);
  }
}

export function hasRowPerAnimal(grid: Pick<Grid, 'columns'>): boolean {
  return Boolean(columnOf(grid, 'eid', 'vid')) && !columnOf(grid, 'quantity');
}
