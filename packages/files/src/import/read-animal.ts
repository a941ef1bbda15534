import { readTag } from '@stockbook/domain/animals/tags';
import {
  type ImportedAnimal,
  noteRefusal,
  type RowNote,
} from '@stockbook/domain/import/imported-row';
import {
  type AnimalFields,
  animalSchema,
  type Sex,
  TAG_COLOURS,
} from '@stockbook/domain/model/animal';
import type { Farm } from '@stockbook/domain/model/farm';
import { id } from '@stockbook/domain/model/fields';
import { refuse, refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import type { CellReader } from './cell-reader';
import type { Field } from './fields';
import { cutToMilli, toWeightMicro } from './read-weight';
import type { TableRow } from './table';
import { eidIn, unmarked, vidIn } from './tag-cells';

const SEX_WORDS: [Sex, RegExp][] = [
  ['female', /^(f|female|h|heifer|cow|e|ewe|doe|hind|sow|gilt|nanny|mare|filly)\b/i],
  ['castrate', /^(s|steer|bullock|w|wether|barrow|gelding|castrated?)\b/i],
  ['male', /^(m|male|b|bull|r|ram|buck|stag|boar|billy|colt|entire)\b/i],
];

const anyOfAnAnimal = animalSchema.partial();

function sexIn(text: string): Sex {
  const [sex] = SEX_WORDS.find(([, words]) => words.test(text)) ?? [];
  return sex ?? refuse('sex', `“${text}” is not a sex, and is left out.`);
}

function colourIn(text: string): AnimalFields['vidColour'] {
  const colour = TAG_COLOURS.find((each) => each === text.toLowerCase());
  return colour ?? refuse('tagColour', `“${text}” is not a tag colour, and is left out.`);
}

function formerTagsIn(texts: readonly string[]): AnimalFields {
  const former: AnimalFields = {};
  for (const text of texts.flatMap((each) => each.split(';'))) {
    const tag = readTag(unmarked(text.trim()));
    if ('eid' in tag) (former.formerEids ??= []).push(tag.eid);
    if ('vid' in tag && /\w/.test(tag.vid)) (former.formerVids ??= []).push(tag.vid);
  }
  return former;
}

export function hasTag(reader: CellReader, row: TableRow): boolean {
  return Boolean(reader.text(row, 'eid') ?? reader.text(row, 'vid'));
}

/** Undefined for a row with no tag. One whose tag is a dash, or cannot be read, is one head with none. */
export function readAnimal(
  reader: CellReader,
  row: TableRow,
  { weightUnit }: Farm,
  leftOut: RowNote[],
): ImportedAnimal | undefined {
  if (!hasTag(reader, row)) return undefined;
  const read = <Value>(field: Field, valueIn: (text: string) => Value): Value | undefined => {
    const text = reader.name(row, field);
    return text === undefined ? text : noteRefusal(leftOut, row.row, () => valueIn(text));
  };
  const [born, key] = [reader.name(row, 'birthDate'), reader.text(row, 'animalKey')];
  const traits = withoutUndefined({
    vidColour: read('tagColour', colourIn),
    ...formerTagsIn(reader.texts(row, 'oldTags')),
    sex: read('sex', sexIn),
    breed: reader.name(row, 'breed'),
    bornOn: born && reader.dayIn(born, 'birthDate'),
    notes: reader.text(row, 'animalNotes'),
  });
  const [vid, dam, sire] = [read('vid', vidIn), read('dam', unmarked), read('sire', unmarked)];
  const texts = withoutUndefined({ vid, damName: dam, sireName: sire, ...traits });
  refuseAny(schemaProblems(anyOfAnAnimal, texts));
  const weight = reader.figure(row, 'ownWeight');
  return {
    row: row.row,
    ...{ vid, dam, sire },
    traits: Object.keys(traits).length > 0 ? traits : undefined,
    eid: read('eid', (text) => reader.names.at(eidIn(text))),
    key: id.allows(key) ? key : undefined,
    weightMilli: weight?.value ? cutToMilli(toWeightMicro(weight, weightUnit)) : undefined,
  };
}
