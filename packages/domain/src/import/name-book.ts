import type { Contact } from '../model/contact';
import { IMPLICIT_PLACE, type Location } from '../model/location';
import { fieldsReferringTo, fieldsWith, type RecordInput } from '../model/record';
import type { Row } from '../model/row';
import { createSetup, nameKey, type Setup } from '../model/setup';
import { type StockType, unitOf } from '../model/stock-type';
import { TABLES } from '../model/tables';
import type { LookUps } from '../records/check-record';
import { KINDS } from '../records/kinds';
import { refuse, schemaProblems } from '../values/refusal';
import type { ImportedRow } from './imported-row';
import { looseKey, unitKey, usualSpellings } from './name-keys';

interface Named {
  stockTypes: StockType;
  locations: Location;
  contacts: Contact;
}

const REFERRING = {
  stockTypes: fieldsReferringTo('stockTypes'),
  locations: fieldsReferringTo('locations'),
  contacts: fieldsReferringTo('contacts'),
};

type NamedMaps = { [Table in keyof Named]: Map<string | undefined, Named[Table]> };

/** New rows, and stock types that gain a custom field. */
export type SetupChanges = { [Table in keyof Named]: Named[Table][] };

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
  private readonly spellings: Record<keyof Named, Map<string, string>>;
  private readonly units = new Map<string, string>();

  constructor(
    private readonly before: Setup,
    rows: readonly ImportedRow[],
    private readonly newRow: () => Row,
  ) {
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
    const spellings = (
      table: keyof Named,
      own: (row: ImportedRow) => (string | undefined)[] = () => [],
    ): Map<string, string> =>
      usualSpellings(
        rows.flatMap((row) => own(row).concat(REFERRING[table].map((field) => row.names[field]))),
      );
    this.spellings = {
      stockTypes: spellings('stockTypes', (row) => [row.stockType]),
      locations: spellings('locations', (row) => [row.location, row.toLocation]),
      contacts: spellings('contacts'),
    };
    // One row that names the unit is enough, wherever in the file it is.
    for (const { stockType, names, unit } of [...rows].reverse()) {
      const toStockType = names.toStockTypeId ?? stockType;
      if (unit) this.units.set(looseKey(stockType), unit).set(looseKey(toStockType), unit);
    }
  }

  /** The changes that these records need, and the farm's setup with them. Skipped rows need none. */
  neededBy(records: readonly RecordInput[]): { setup: Setup; setupChanges: SetupChanges } {
    const used = new Set<string | undefined>();
    for (const field of fieldsWith({ holds: 'reference' })) {
      for (const record of records) used.add(record[field]);
    }
    const needed = <Table extends keyof Named>(table: Table): Named[Table][] =>
      [...this.changed[table].values()].filter(({ id }) => used.has(id));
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

  /** Refuses a row whose names cannot be used. */
  resolve(row: ImportedRow): RecordInput {
    const { fields, unit, names } = row;
    const stockType = this.stockType(row.stockType);
    if (unit && unitKey(unit) !== unitKey(unitOf(stockType))) {
      refuse('', `${stockType.name} is counted in ${unitOf(stockType)}, not ${unit}.`);
    }
    const locationId = this.locationId(row.location);
    const staysPut = KINDS[fields.kind].effect === 'move' && !row.toLocation;
    const role = fields.kind === 'sale' ? 'buyer' : fields.kind === 'purchase' ? 'seller' : 'other';
    const custom = row.custom?.map(
      ([label, value]) => [this.customKey(stockType, label), value] as const,
    );
    const input: RecordInput = {
      ...fields,
      stockTypeId: stockType.id,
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
    refer('contacts', (name) => this.find('contacts', name, (named) => ({ ...named, role })).id);
    return input;
  }

  private stockType(name: string): StockType {
    return this.find('stockTypes', name, (named) => {
      const unit = this.units.get(looseKey(name));
      return unit ? { ...named, category: 'other', unit } : { ...named, category: 'livestock' };
    });
  }

  private locationId(name: string | undefined): string | undefined {
    if (!name || (name === IMPLICIT_PLACE && !this.byName.locations.has(name))) return undefined;
    return this.find('locations', name, (named) => named).id;
  }

  private customKey(stockType: StockType, label: string): string {
    const fields = stockType.customFields ?? [];
    let field = fields.find((each) => nameKey(each.label) === nameKey(label));
    if (!field) {
      field = { key: this.newRow().id, label, type: 'text' };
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
      const usual = this.spellings[table].get(looseKey(name)) ?? name;
      row = make({ ...this.newRow(), name: usual.replace(/\s+/g, ' ') });
      this.check(table, row, name);
      this.changed[table].set(row.id, row);
      known.set(looseKey(name), row);
    }
    known.set(name, row);
    return row;
  }

  private check(table: keyof Named, row: Named[keyof Named], name: string): void {
    const [problem] = schemaProblems(TABLES[table].schema, row);
    if (problem) refuse('', `“${name.slice(0, 40)}”: ${problem.message}`);
  }
}
