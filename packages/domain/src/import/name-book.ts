import type { Contact } from '../model/contact';
import { IMPLICIT_PLACE, type Location } from '../model/location';
import type { RecordInput } from '../model/record';
import type { Row, Stamp } from '../model/row';
import { createSetup, NAMED_TABLES, nameIn, nameKey, type Setup } from '../model/setup';
import { ALL_LIVESTOCK, meansHead, type StockType, unitOf } from '../model/stock-type';
import { TABLES } from '../model/tables';
import type { LookUps } from '../records/check-record';
import { KINDS } from '../records/kinds';
import { MapOf } from '../values/map-of';
import { refuse, schemaProblems } from '../values/refusal';
import type { Answers } from './file-question';
import type { FileFacts, ImportedRow } from './imported-row';
import { looseKey, unitKey } from './name-keys';
import type { NameUses } from './name-uses';
import { type NamesInFile, REFERRING } from './names-in-file';
import { IS_NEW, mayBeSupplies, nameAnswerKey, type NewName, unitAnswerKey } from './new-names';

interface Named {
  stockTypes: StockType;
  locations: Location;
  contacts: Contact;
}

type NamedMaps = { [Table in keyof Named]: Map<string | undefined, Named[Table]> };

/** New rows, and those that the file tells more of. */
export type SetupChanges = { [Table in keyof Named]: Named[Table][] };

/** The unit of supplies while it is being asked, so that their rows are not checked as livestock. */
const UNTIL_TOLD = 'units';

interface Naming {
  answers: Answers;
  facts: FileFacts;
  stamp: Stamp;
  /** The same on every device, so that two which import one file make one row. */
  idFor: (key: string) => string;
}

/** Finds the farm's rows by a file's names, and makes those that it lacks. */
export class NameBook {
  readonly lookUps: LookUps = {
    stockType: (id) => this.before.stockType(id) ?? this.changed.stockTypes.get(id),
    location: (id) => this.before.location(id) ?? this.changed.locations.get(id),
    contact: (id) => this.before.contact(id) ?? this.changed.contacts.get(id),
  };
  private readonly changed: NamedMaps = {
    stockTypes: new Map(),
    locations: new Map(),
    contacts: new Map(),
  };
  private readonly byName: NamedMaps;
  private readonly spellings = new MapOf((table: keyof Named) => this.inFile.spellingsOf(table));
  private readonly units: Map<string, string>;
  private readonly listsSupplies: boolean;
  /** Each name that the farm lacks, with the row that it was taken to mean. */
  private readonly unknown: (NewName & { id: string })[] = [];

  constructor(
    private readonly before: Setup,
    private readonly inFile: NamesInFile,
    private readonly naming: Naming,
  ) {
    this.units = new Map(inFile.units);
    this.listsSupplies = Boolean(naming.facts.listsItems) || inFile.hasBareSupplies();
    const index = <Each extends Named[keyof Named]>(all: readonly Each[]): Map<string, Each> => {
      const copies = all.map((row) => ({ ...row }));
      return new Map(
        [looseKey, String].flatMap((key) => copies.map((row) => [key(row.name), row] as const)),
      );
    };
    const { stockTypes, locations, contacts } = before;
    this.byName = {
      stockTypes: index(stockTypes),
      locations: index(locations),
      contacts: index(contacts),
    };
  }

  /** The changes that the added records need, and the farm's setup with them. */
  neededBy(uses: NameUses, unusedToo: boolean): { setup: Setup; setupChanges: SetupChanges } {
    const used = new Set(uses.byAdded);
    for (const { id, ownerId } of this.changed.stockTypes.values())
      if (used.has(id)) used.add(ownerId);
    const needed = <Table extends keyof Named>(table: Table): Named[Table][] =>
      [...this.changed[table].values()].filter(({ id }) => unusedToo || used.has(id));
    const all = <Table extends keyof Named>(table: Table): Named[Table][] => {
      const rows = [...(this.before[table] as Named[Table][]), ...needed(table)];
      return [...new Map(rows.map((row) => [row.id, row])).values()];
    };
    const ofEach = (rowsOf: typeof all): SetupChanges => ({
      stockTypes: rowsOf('stockTypes'),
      locations: rowsOf('locations'),
      contacts: rowsOf('contacts'),
    });
    return {
      setup: createSetup({ farm: this.before.farm, ...ofEach(all) }),
      setupChanges: ofEach(needed),
    };
  }

  /** The new names, but for those only in rows that are skipped. */
  newNames({ byAdded, became }: NameUses): NewName[] {
    return NAMED_TABLES.flatMap((table) =>
      this.unknown
        .filter((each) => each.table === table && (byAdded.has(each.id) || !became.has(each.id)))
        .map(({ id, ...name }) => {
          const now = became.get(id);
          return { ...name, nowCalled: now && nameIn(this.before, table, now) };
        }),
    );
  }

  stockTypeIdOf(name: string): string {
    return this.byName.stockTypes.get(looseKey(name))?.id ?? this.freeId('stockTypes', name);
  }

  /** Refuses a row whose names cannot be used. */
  resolve(row: ImportedRow): RecordInput {
    const { fields, unit, names } = row;
    const stockType = this.everyType(row) ?? this.stockType(row.stockType);
    if (unit && unitKey(unit) !== unitKey(unitOf(stockType))) {
      refuse('', `${stockType.name} is counted in ${unitOf(stockType)}, not ${unit}.`);
    }
    const locationId = this.locationId(row.location);
    const staysPut = KINDS[fields.kind].effect === 'move' && !row.toLocation;
    const role = fields.kind === 'sale' ? 'buyer' : fields.kind === 'purchase' ? 'seller' : 'other';
    const custom = (stockType.id === ALL_LIVESTOCK ? [] : row.custom)?.map(
      ([label, value]) => [this.customKey(stockType, label), value] as const,
    );
    const input: RecordInput = {
      stockTypeId: stockType.id,
      ...fields,
      locationId,
      toLocationId: staysPut ? locationId : this.locationId(row.toLocation),
      customValues: custom?.length ? Object.fromEntries(custom) : undefined,
    };
    const refer = (table: keyof Named, idOf: (name: string) => string | undefined): void => {
      for (const field of REFERRING[table]) {
        if (names[field]) Object.assign(input, { [field]: idOf(names[field]) });
      }
    };
    refer('stockTypes', (name) => this.stockType(name).id);
    refer('locations', (name) => this.locationId(name));
    refer('contacts', (name) => this.contactId(name, role));
    return input;
  }

  isInFile(table: keyof Named, name: string): boolean {
    return this.spellings.at(table).has(looseKey(name));
  }

  /** A new type is counted in head, unless a row gives it another unit. */
  livestock(name: string): StockType {
    if (!this.units.has(looseKey(name))) this.units.set(looseKey(name), 'head');
    return this.stockType(name);
  }

  location(name: string): Location {
    return this.find('locations', name, (named) => named);
  }

  contactId(name: string, role: Contact['role'] = 'other'): string {
    return this.find('contacts', name, (named) => ({ ...named, role })).id;
  }

  amend<Of extends keyof Named>(table: Of, row: Named[Of], patch: Partial<Named[Of]>): void {
    if (Object.keys(patch).length === 0) return;
    this.check(table, { ...row, ...patch }, row.name);
    this.changed[table].set(row.id, Object.assign(row, patch));
  }

  private everyType({ stockType, fields }: ImportedRow): StockType | undefined {
    const every = fields.kind === 'treatment' ? this.before.stockType(ALL_LIVESTOCK) : undefined;
    return every && looseKey(every.name) === looseKey(stockType) ? { ...every } : undefined;
  }

  private stockType(name: string): StockType {
    return this.find('stockTypes', name, (named) => {
      const unit =
        this.units.get(looseKey(name)) ??
        this.naming.answers[unitAnswerKey(name)] ??
        (this.unitDoubt('stockTypes', name) === 'doubted' ? UNTIL_TOLD : undefined);
      return unit && !meansHead(unit)
        ? { ...named, category: 'other', unit }
        : { ...named, category: 'livestock' };
    });
  }

  private locationId(name: string | undefined): string | undefined {
    if (!name || (name === IMPLICIT_PLACE && !this.byName.locations.has(name))) return undefined;
    return this.location(name).id;
  }

  private customKey(stockType: StockType, label: string): string {
    const fields = stockType.customFields ?? [];
    let field = fields.find((each) => nameKey(each.label) === nameKey(label));
    if (!field) {
      const key = this.naming.idFor(`${stockType.id} ${fields.length} ${nameKey(label)}`);
      field = { key, label, type: 'text' };
      this.check('stockTypes', { ...stockType, customFields: [...fields, field] }, label);
      stockType.customFields = [...fields, field];
      this.changed.stockTypes.set(stockType.id, stockType);
    }
    return field.key;
  }

  private find<Table extends keyof Named>(
    table: Table,
    name: string,
    make: (named: Row & { name: string }) => Named[Table],
  ): Named[Table] {
    const known = this.byName[table];
    let row = known.get(name) ?? known.get(looseKey(name));
    if (!row) {
      const own = (this.spellings.at(table).get(looseKey(name)) ?? name).replace(/\s+/g, ' ');
      const meant = this.naming.answers[nameAnswerKey(table, name)] ?? name;
      row = meant === IS_NEW ? undefined : known.get(looseKey(meant));
      if (!row) {
        row = make({ ...this.naming.stamp, id: this.freeId(table, name), name: own });
        this.check(table, row, name);
        this.changed[table].set(row.id, row);
      }
      known.set(looseKey(name), row);
      this.unknown.push({ table, name: own, id: row.id, unit: this.unitDoubt(table, name) });
    }
    known.set(name, row);
    return row;
  }

  private unitDoubt(table: keyof Named, name: string): NewName['unit'] {
    if (table !== 'stockTypes' || this.units.has(looseKey(name))) return undefined;
    const rows = this.inFile.examples.get(name) ?? [];
    return mayBeSupplies(rows, this.listsSupplies) ? 'doubted' : 'head';
  }

  /** A row made for this name before may since have been renamed or deleted. */
  private freeId(table: keyof Named, name: string): string {
    const { before, naming } = this;
    let id = naming.idFor(`${table} ${looseKey(name)}`);
    while (before.stockType(id) ?? before.location(id) ?? before.contact(id)) id = naming.idFor(id);
    return id;
  }

  private check(table: keyof Named, row: Named[keyof Named], name: string): void {
    const [problem] = schemaProblems(TABLES[table].schema, row);
    if (problem) refuse('', `“${name.slice(0, 40)}”: ${problem.message}`);
  }
}
