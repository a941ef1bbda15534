import { type Animal, type AnimalFields, MOST_FORMER_TAGS } from '../model/animal';
import { NOTE_LENGTH } from '../model/fields';
import type { Day } from '../values/day';
import { refuse } from '../values/refusal';
import { withoutUndefined } from '../values/without-undefined';
import type { Herd } from './herd';
import { packReadings, type Reading, readingsOf } from './readings';
import { animalName, readTag, type Tags } from './tags';

export function readEid(typed: string): string {
  const read = readTag(typed);
  if ('eid' in read) return read.eid;
  return refuse('eid', 'problem' in read ? read.problem : 'An electronic tag has 15 digits.');
}

/** What a user entered for an animal, with its tags as they are stored. It throws a Refusal. */
export function checkedFields(
  typed: AnimalFields,
  before: Animal | undefined,
  herd: Herd,
  today: Day,
): AnimalFields {
  const { eid: typedEid, vid: typedVid, bornOn = today, damId, sireId } = { ...before, ...typed };
  const eid = typedEid?.trim() ? readEid(typedEid) : undefined;
  const vid = typedVid?.trim() ? typedVid.trim() : undefined;
  if (!eid && !vid) refuse('vid', 'Enter an EID, a visual tag or both.');
  const wearer = eid === before?.eid ? undefined : herd.match({ eid })[0]?.animal;
  if (wearer && wearer.id !== before?.id)
    refuse('eid', `${animalName(wearer)} has that EID. If they are one animal, merge them.`);
  if (bornOn > today) refuse('bornOn', 'The date cannot be later than today.');
  if (before && damId === before.id) refuse('damId', 'An animal cannot be its own dam.');
  if (before && sireId === before.id) refuse('sireId', 'An animal cannot be its own sire.');
  return { ...typed, eid, vid };
}

/** Every tag that these have had, but for those that are worn now. */
export function formerTags(animals: readonly AnimalFields[], worn: Tags): AnimalFields {
  const former = (tag: 'eid' | 'vid', list: 'formerEids' | 'formerVids'): string[] | undefined => {
    const had = new Set(
      animals.flatMap((animal) => [...(animal[list] ?? []), animal[tag] ?? []].flat()),
    );
    had.delete(worn[tag] ?? '');
    return had.size > 0 ? [...had].slice(-MOST_FORMER_TAGS) : undefined;
  };
  return { formerEids: former('eid', 'formerEids'), formerVids: former('vid', 'formerVids') };
}

/** `into` takes whatever it had left blank, and the other's tags stay findable. */
export function mergedAnimal(from: Animal, into: Animal): Animal {
  const merged = { ...from, ...into };
  const notes = [...new Set([into.notes, from.notes])].filter(Boolean).join('\n');
  const parent = (id?: string): string | undefined =>
    id === from.id || id === into.id ? undefined : id;
  return {
    ...merged,
    ...formerTags([from, into], merged),
    damId: parent(merged.damId),
    sireId: parent(merged.sireId),
    notes: notes.slice(0, NOTE_LENGTH) || undefined,
  };
}

/** A record's list with each reading changed. Two that are then of one animal become one. */
export function relisted(
  record: { animals?: string },
  change: (reading: Reading) => Reading,
): string | undefined {
  const byId = new Map<string, Reading>();
  for (const reading of readingsOf(record).map(change))
    byId.set(reading.id, { ...byId.get(reading.id), ...withoutUndefined(reading) });
  return packReadings([...byId.values()]);
}
