import { type } from 'arktype';
import { day, id, NOTE_LENGTH, requiredText, text } from './fields';
import { type Fields, rowSchema } from './row';

export const MOST_ANIMALS = 50_000;
export const TOO_MANY_ANIMALS = 'A farm can have up to 50,000 tagged animals.';
export const MOST_VID_LENGTH = 30;
export const MOST_FORMER_TAGS = 20;

export const TAG_COLOURS = [
  'white',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'blue',
  'green',
  'black',
] as const;

export const SEXES = { female: 'Female', male: 'Male', castrate: 'Castrated male' } as const;

const eid = type(/^\d{15}$/).configure({ message: 'An EID has 15 digits.' });
const vid = requiredText(MOST_VID_LENGTH, 'Enter the tag’s number.');

/** Who an animal is. Where it is, what it weighs and what became of it follow from the records. */
export const animalSchema = rowSchema.merge({
  'eid?': eid,
  'vid?': vid,
  'vidColour?': type.enumerated(...TAG_COLOURS),
  'formerEids?': eid.array().atMostLength(MOST_FORMER_TAGS),
  'formerVids?': vid.array().atMostLength(MOST_FORMER_TAGS),
  'sex?': "'female' | 'male' | 'castrate'",
  'breed?': text(60),
  'bornOn?': day,
  'damId?': id,
  /** For a parent that is not in the book. */
  'damName?': text(60),
  'sireId?': id,
  'sireName?': text(60),
  'notes?': text(NOTE_LENGTH),
  'mergedIntoId?': id,
});

export type Animal = typeof animalSchema.infer;
export type AnimalFields = Omit<Fields<Animal>, 'mergedIntoId'>;
export type Sex = keyof typeof SEXES;
export type TagColour = (typeof TAG_COLOURS)[number];
