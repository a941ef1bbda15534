import type { Herd } from '../animals/herd';
import { packReadings, readingsOf } from '../animals/readings';
import { TagIndex } from '../animals/tag-index';
import { animalName, idOfEid, readTag, showEid } from '../animals/tags';
import { type Animal, type AnimalFields, MOST_ANIMALS, TOO_MANY_ANIMALS } from '../model/animal';
import { KINDS } from '../records/kinds';
import type { Day } from '../values/day';
import { groupBy } from '../values/group-by';
import { merged } from '../values/merged';
import { refuse } from '../values/refusal';
import { filterInSteps, inSteps } from '../values/steps';
import { withoutUndefined } from '../values/without-undefined';
import { type Answers, answerTo, type FileQuestion } from './file-question';
import type { ImportedAnimal, ImportedRow } from './imported-row';

export type PlannedAnimal = AnimalFields & Pick<Animal, 'id'>;

interface Entry {
  animal: PlannedAnimal;
  stockTypeId?: string;
  goneOn?: Day;
  /** An earlier row of the file meant it. */
  inFile?: boolean;
}

interface Context {
  answers: Answers;
  /** The same for one key on every device. */
  idFor: (key: string) => string;
  stockTypeIdOf: (name: string) => string;
  describe: (animalId: string) => string | undefined;
}

const SAME_ANIMALS: FileQuestion = {
  key: 'same tags',
  text: 'Some of the stock that arrives in this file has the visual tags of animals that are on the farm now. Are they the same animals?',
  answer: [
    { value: 'same', label: 'The same animals' },
    { value: 'others', label: 'Others with the same numbers' },
  ],
};

/** Says which animal each tag in a file means, on its row's date. */
export class AnimalBook {
  readonly questions = new Map<string, FileQuestion>();
  private readonly byId = new Map<string | undefined, Entry>();
  private readonly byTag: TagIndex<Entry>;
  private readonly meant = new Map<ImportedAnimal, Entry>();

  constructor(
    private readonly herd: Herd,
    private readonly context: Context,
  ) {
    for (const { animal, stockTypeId, goneOn } of herd.all)
      this.byId.set(animal.id, { animal, stockTypeId, goneOn });
    this.byTag = new TagIndex([...this.byId.values()]);
  }

  async read(rows: readonly ImportedRow[]): Promise<void> {
    const tagged = await filterInSteps(rows, ({ animals }) => animals);
    const byDay = groupBy(tagged, ({ fields }) => fields.date);
    function* oldestFirst(): Generator<[ImportedAnimal, ImportedRow]> {
      for (const day of [...byDay.keys()].sort())
        for (const row of byDay.get(day) ?? [])
          for (const read of row.animals ?? []) yield [read, row];
    }
    await inSteps(oldestFirst(), ([read, row]) => {
      if (read.eid ?? read.vid) this.note(read, row);
    });
    await inSteps(oldestFirst(), ([read, row]) => {
      if (read.dam ?? read.sire) this.noteParents(read, row.fields.date);
    });
  }

  /** For a row's record. */
  listOf({ animals = [], fields }: ImportedRow): string | undefined {
    const rowOf = new Map<Entry, number>();
    const readings = animals.flatMap((read) => {
      const entry = this.meant.get(read);
      if (!entry) return [];
      if (rowOf.has(entry))
        refuse(
          '',
          `${animalName(entry.animal)} is in rows ${rowOf.get(entry) ?? ''} and ${read.row} of one record.`,
        );
      rowOf.set(entry, read.row);
      const bornOn = KINDS[fields.kind].effect === 'in' ? entry.animal.bornOn : undefined;
      return { id: entry.animal.id, weightMilli: read.weightMilli, bornOn };
    });
    return packReadings(readings);
  }

  /** The animals of these records, and their parents, that are new or that the file says more about. */
  async changedBy(records: readonly { animals?: string }[]): Promise<PlannedAnimal[]> {
    const wanted = new Set<Entry | undefined>();
    await inSteps(records, (record) => {
      for (const { id } of readingsOf(record)) wanted.add(this.byId.get(id));
    });
    const changed: PlannedAnimal[] = [];
    await inSteps(wanted, (entry) => {
      if (!entry || entry.animal === this.herd.get(entry.animal.id)?.animal) return;
      wanted.add(this.byId.get(entry.animal.damId)).add(this.byId.get(entry.animal.sireId));
      changed.push(entry.animal);
    });
    return changed;
  }

  private note(read: ImportedAnimal, row: ImportedRow): void {
    const { kind, date } = row.fields;
    const entry = this.find(read, row);
    this.fillIn(entry, { eid: read.eid, vid: read.vid, ...read.traits });
    entry.inFile = true;
    entry.stockTypeId = this.context.stockTypeIdOf(row.names.toStockTypeId ?? row.stockType);
    if (KINDS[kind].effect === 'out') entry.goneOn = date;
    else if (date > (entry.goneOn ?? date)) entry.goneOn = undefined;
    this.meant.set(read, entry);
  }

  /** A file fills an animal's blanks, and changes nothing that the farm has entered. */
  private fillIn(entry: Entry, fields: AnimalFields): void {
    const given = withoutUndefined(fields);
    if (Object.keys(given).every((field) => field in entry.animal)) return;
    entry.animal = merged(given, entry.animal);
    this.byTag.add(entry);
  }

  private find(read: ImportedAnimal, row: ImportedRow): Entry {
    const { key, eid, vid, traits } = read;
    const [byEid] = this.byTag.match({ eid }, () => true);
    if (key) return this.byId.get(key) ?? (byEid?.inFile ? undefined : byEid) ?? this.make(key);
    if (byEid) return byEid;

    const { kind, date } = row.fields;
    const tags = { eid, vid, vidColour: traits?.vidColour };
    const isNewcomer = KINDS[kind].effect === 'in' && kind !== 'opening';
    const wearers = this.byTag.match(
      tags,
      ({ goneOn, animal: { bornOn = date } }) =>
        bornOn <= date && (!goneOn || date < goneOn || (date === goneOn && !isNewcomer)),
    );
    const inFile = wearers.filter((each) => each.inFile);
    if (!isNewcomer && inFile.length > 0) return this.choose(inFile, row);
    // The same row, imported again, finds the animal that it made.
    const id = this.context.idFor(`animal ${eid ?? animalName(tags).toLowerCase()} ${date}`);
    const made = this.byId.get(id);
    if (made) return made;
    const known = wearers.filter(
      (each) =>
        !each.inFile && (!isNewcomer || !each.stockTypeId || this.ask(SAME_ANIMALS) === 'same'),
    );
    if (known.length > 0) return this.choose(known, row);
    return this.make(eid && !this.byId.has(idOfEid(eid)) ? idOfEid(eid) : id);
  }

  /** Of several that wear one VID, the only one of the row's stock type, or else the user's choice. */
  private choose(wearers: readonly Entry[], row: ImportedRow): Entry {
    if (wearers.length === 1) return wearers[0] as Entry;
    const stockTypeId = this.context.stockTypeIdOf(row.stockType);
    const ofType = wearers.filter((each) => each.stockTypeId === stockTypeId);
    const first = (ofType[0] ?? wearers[0]) as Entry;
    if (ofType.length === 1) return first;
    const { vid = '' } = first.animal;
    const answer = wearers.map(({ animal }, at) => ({
      value: animal.id,
      label: [
        `${at + 1}. ${animalName(animal)}`,
        animal.eid && showEid(animal.eid),
        this.context.describe(animal.id),
      ]
        .filter(Boolean)
        .join(', '),
    }));
    const text = `More than one animal wears ${vid}. Which does row ${row.row} mean?`;
    return this.byId.get(this.ask({ key: `tag ${vid.toLowerCase()}`, text, answer })) ?? first;
  }

  private make(id: string): Entry {
    if (this.byId.size - this.herd.all.length >= MOST_ANIMALS) refuse('', TOO_MANY_ANIMALS);
    const entry = { animal: { id } };
    this.byId.set(id, entry);
    return entry;
  }

  /** A parent that is not plainly one animal of the farm's is kept as a name. */
  private noteParents(read: ImportedAnimal, date: Day): void {
    const entry = this.meant.get(read);
    if (!entry) return;
    const { bornOn = date } = entry.animal;
    for (const parent of ['dam', 'sire'] as const) {
      const name = read[parent];
      if (!name || (entry.animal[`${parent}Id`] ?? entry.animal[`${parent}Name`])) continue;
      const tag = readTag(name);
      const any = 'problem' in tag ? [] : this.byTag.match(tag, (each) => each !== entry);
      const [only, other] =
        any.length > 1 ? any.filter(({ goneOn = bornOn }) => goneOn >= bornOn) : any;
      this.fillIn(
        entry,
        only && !other ? { [`${parent}Id`]: only.animal.id } : { [`${parent}Name`]: name },
      );
    }
  }

  private ask(question: FileQuestion): string | undefined {
    if (!this.questions.has(question.key)) this.questions.set(question.key, question);
    return answerTo(question, this.context.answers);
  }
}
